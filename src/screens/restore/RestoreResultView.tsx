import { useTranslation } from 'react-i18next';
import { CliChangeRows } from '../../components/backup/CliChangeRows';
import { UnfinishedRestoreCard } from '../../components/backup/UnfinishedRestoreCard';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { ChangeList } from '../../components/settings/ChangeList';
import { UnverifiedChanges } from '../../components/settings/UnverifiedChanges';
import { EmptyState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { countCliChanges, type RestorePlan } from '../../domain/backup/restore/planRestore';
import { describeError } from '../../i18n/describeError';
import type { RestoreResult } from '../../operations/backup/runRestore';
import type { RestorePreview } from '../../state/backup/restoreFlow';
import { RestoreFrame } from './RestoreFrame';
import { RestoreWarnings } from './RestoreWarnings';
import { SkippedSettings } from './SkippedSettings';

const OUTCOME_STYLES = {
  restored: { icon: 'check-circle-outline', color: 'success' },
  partial: { icon: 'alert-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

interface RestoreResultViewProps {
  readonly preview: RestorePreview;
  readonly plan: RestorePlan;
  readonly result: RestoreResult;
  readonly onLeave: () => void;
}

function getOutcome(restoredCount: number, count: number) {
  if (restoredCount === count) return 'restored';
  return restoredCount > 0 ? 'partial' : 'failed';
}

export function RestoreResultView({ preview, plan, result, onLeave }: RestoreResultViewProps) {
  const { t } = useTranslation();
  const { changeResults, otherChanges, cli, error } = result;
  const { apiVersion, values } = preview.current;
  const restoredChanges = changeResults
    .filter(({ state }) => state === 'verified')
    .map(({ change }) => change);
  const restoredCliCount = cli.restoredChanges.length + cli.restoredCommands.length;
  const restoredCount = restoredChanges.length + restoredCliCount;
  const count = changeResults.length + countCliChanges(plan);
  const outcome = getOutcome(restoredCount, count);

  return (
    <RestoreFrame
      toolbar={
        <Toolbar>
          <Button
            variant={result.isUnfinished ? 'secondary' : 'primary'}
            label={t(result.isUnfinished ? 'restore.result.later' : 'restore.result.done')}
            isFlexible
            onPress={onLeave}
          />
        </Toolbar>
      }
    >
      {result.isUnfinished ? (
        <UnfinishedRestoreCard />
      ) : (
        <Card>
          <EmptyState
            {...OUTCOME_STYLES[outcome]}
            title={t(`restore.result.${outcome}`)}
            message={t('restore.result.count', { restoredCount, count })}
          />
        </Card>
      )}
      {error !== null && <Banner tone="warning" message={describeError(error)} />}
      {restoredCount > 0 && <RestoreWarnings plan={plan} />}
      <UnverifiedChanges changeResults={changeResults} otherChanges={otherChanges} />
      {cli.refusedCommands.length > 0 && (
        <Section title={t('restore.result.refusedCommands')}>
          <Card>
            <Text>{cli.refusedCommands.join('\n')}</Text>
          </Card>
        </Section>
      )}
      <SkippedSettings skipped={plan.skipped} />
      {restoredCount > 0 && (
        <Section title={t('restore.result.restoredSection')}>
          <ChangeList changes={restoredChanges} apiVersion={apiVersion} values={values} />
          {restoredCliCount > 0 && (
            <Card>
              <Text role="heading" variant="captionStrong" color="textSecondary">
                {t('restore.cli.title')}
              </Text>
              <CliChangeRows changes={cli.restoredChanges} commands={cli.restoredCommands} />
            </Card>
          )}
        </Section>
      )}
    </RestoreFrame>
  );
}
