import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupContents } from '../../components/backup/BackupContents';
import { BackupRow } from '../../components/backup/BackupRow';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { isPartialBackup, type BackupSummary } from '../../domain/backup/backup';
import type { RestorePlan } from '../../domain/backup/restore/planRestore';
import { getBackupTitle } from '../../i18n/backupText';
import type { RestoreSource } from '../../state/backup/restoreSource';
import { RestoreWarnings } from './RestoreWarnings';

interface PreviewHeaderProps {
  readonly source: RestoreSource;
  readonly backup: BackupSummary | null;
  readonly plan: RestorePlan;
  readonly onReplacementChange: (isReplacement: boolean) => void;
  /** The heading of the list. */
  readonly children: ReactNode;
}

export function PreviewHeader({
  source,
  backup,
  plan,
  onReplacementChange,
  children,
}: PreviewHeaderProps) {
  const { t } = useTranslation();
  const isForeign = plan.origin !== 'sameController';
  const origin =
    isForeign && backup?.modelName ? t('backups.from', { name: backup.modelName }) : undefined;

  return (
    <Stack gap="md">
      {backup && <BackupRow backup={backup} title={getBackupTitle(backup)} description={origin} />}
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
      {isForeign && (
        <SwitchRow
          title={t('restore.replacement.title')}
          subtitle={t('restore.replacement.hint')}
          isOn={plan.origin === 'replacedController'}
          onChange={onReplacementChange}
        />
      )}
      <RestoreWarnings plan={plan} />
      {children}
    </Stack>
  );
}
