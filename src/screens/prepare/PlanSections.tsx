import { partition } from 'es-toolkit';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { ChangeList } from '../../components/settings/ChangeList';
import type { PreparedChange, PreparedPlan } from '../../domain/prepare/preparedChange';
import { PAGE_IDS } from '../../domain/settings/pages/pageLayouts';
import { getSettingLocation } from '../../domain/settings/pages/settingLocation';
import { formatAddressId, mergeChanges } from '../../domain/settings/settingValues';
import { getPageTitle } from '../../i18n/settingText';
import { useSavedValues } from '../../state/edits/edits';
import { useOpenModel } from '../../state/useWorkspace';
import { spacing } from '../../theme/tokens';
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
  // The changes of one page can depend on each other, so a page is the least that can be discarded.
  const pages = PAGE_IDS.map((pageId) => ({
    pageId,
    pageChanges: readyChanges.filter(
      ({ change }) => getSettingLocation(change.key).pageId === pageId,
    ),
  })).filter(({ pageChanges }) => pageChanges.length > 0);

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
        <Section title={session ? t('prepare.ready.title') : t('prepare.ready.offlineTitle')}>
          {pages.map(({ pageId, pageChanges }) => (
            <Fragment key={pageId}>
              <ChangeList
                changes={pageChanges.map(({ change }) => change)}
                apiVersion={model.apiVersion}
                values={mergeChanges(
                  values,
                  conflicts.map(({ change }) => change),
                )}
              />
              {pageChanges.length < allChanges.length && (
                <Button
                  variant="text"
                  style={styles.discardButton}
                  label={t('prepare.discardPage', { page: getPageTitle(pageId) })}
                  isDisabled={isSaving}
                  onPress={() => onDiscard(pageChanges.map(({ prepared }) => prepared))}
                />
              )}
            </Fragment>
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  discardButton: { alignSelf: 'flex-end', marginTop: -spacing.sm, paddingHorizontal: spacing.md },
});
