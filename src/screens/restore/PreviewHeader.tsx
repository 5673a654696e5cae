import { useTranslation } from 'react-i18next';
import { BackupContents } from '../../components/backup/BackupContents';
import { BackupRow } from '../../components/backup/BackupRow';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { isPartialBackup, type BackupSummary } from '../../domain/backup/backup';
import type { RestorePlan } from '../../domain/backup/restore/planRestore';
import { getBackupTitle } from '../../i18n/backupText';
import type { RestoreSource } from '../../state/backup/restoreSource';
import { RestoreWarnings } from './RestoreWarnings';

interface PreviewHeaderProps {
  readonly source: RestoreSource;
  readonly backup: BackupSummary | null;
  readonly plan: RestorePlan;
  readonly hasDifferences: boolean;
  readonly onReplacementChange: (isReplacement: boolean) => void;
}

export function PreviewHeader({
  source,
  backup,
  plan,
  hasDifferences,
  onReplacementChange,
}: PreviewHeaderProps) {
  const { t } = useTranslation();

  return (
    <Stack gap="md">
      {backup && <BackupRow backup={backup} title={getBackupTitle(backup)} />}
      {backup && isPartialBackup(backup) && <BackupContents backup={backup} />}
      {source.kind !== 'backup' && (
        <ListRow
          icon="backup-restore"
          title={source.kind === 'values' ? source.title : t(`restore.sources.${source.kind}`)}
        />
      )}
      {plan.origin === 'otherHelicopter' && (
        <Banner
          title={t('restore.otherHelicopter.title')}
          message={t('restore.otherHelicopter.message')}
        />
      )}
      {plan.origin !== 'sameController' && (
        <SwitchRow
          title={t('restore.replacement.title')}
          subtitle={t('restore.replacement.hint')}
          isOn={plan.origin === 'replacedController'}
          onChange={onReplacementChange}
        />
      )}
      <RestoreWarnings plan={plan} />
      {hasDifferences && (
        <Text variant="caption" color="textSecondary">
          {t('restore.legend')}
        </Text>
      )}
    </Stack>
  );
}
