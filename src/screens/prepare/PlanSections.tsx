import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { ChangeList } from '../../components/settings/ChangeList';
import type { PreparedChange, PreparedPlan } from '../../domain/prepare/preparedChange';
import { formatAddressId, mergeChanges } from '../../domain/settings/settingValues';
import { useSavedValues } from '../../state/edits/edits';
import { useOpenModel } from '../../state/useWorkspace';
import { BlockedCards, ConflictCard } from './FlaggedChanges';

interface PlanSectionsProps {
  readonly plan: PreparedPlan;
  readonly allChanges: readonly PreparedChange[];
  readonly isSaving: boolean;
  readonly onDiscard: (changes: readonly PreparedChange[]) => void;
}

/** The diff of the prepared changes, with those that need attention first. */
export function PlanSections({ plan, allChanges, isSaving, onDiscard }: PlanSectionsProps) {
  const { t } = useTranslation();
  const { model, session } = useOpenModel();
  const values = useSavedValues();
  const { writableChanges, blockedChanges } = plan;
  const [conflicts, readyChanges] = partition(writableChanges, ({ hasConflict }) => hasConflict);

  return (
    <>
      {conflicts.length > 0 && (
        <Section
          title={t('prepare.conflicts.title')}
          description={t('prepare.conflicts.description')}
        >
          {conflicts.map((conflict) => (
            <ConflictCard
              key={formatAddressId(conflict.change)}
              conflict={conflict}
              allChanges={allChanges}
              isDisabled={isSaving}
            />
          ))}
        </Section>
      )}
      {blockedChanges.length > 0 && (
        <Section title={t('prepare.blocked.title')} description={t('prepare.blocked.description')}>
          <BlockedCards blockedChanges={blockedChanges} allChanges={allChanges} />
          {writableChanges.length > 0 && (
            <Button
              variant="secondary"
              label={t('prepare.blocked.discard')}
              isDisabled={isSaving}
              onPress={() => onDiscard(blockedChanges.map(({ prepared }) => prepared))}
            />
          )}
        </Section>
      )}
      {readyChanges.length > 0 && (
        <Section
          title={session ? t('prepare.ready.title') : t('prepare.ready.offlineTitle')}
          description={t('prepare.ready.description')}
        >
          <ChangeList
            changes={readyChanges.map(({ change }) => change)}
            apiVersion={model.apiVersion}
            values={mergeChanges(
              values,
              conflicts.map(({ change }) => change),
            )}
          />
        </Section>
      )}
    </>
  );
}
