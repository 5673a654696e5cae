import { useTranslation } from 'react-i18next';
import { isPartialBackup, type BackupKind, type BackupSummary } from '../../domain/backup/backup';
import { formatBackupDetails } from '../../i18n/backupText';
import { useServices } from '../../state/useAppState';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

const KIND_ICONS: Record<BackupKind, IconName> = {
  automatic: 'autorenew',
  manual: 'content-save-outline',
  beforeRestore: 'backup-restore',
  imported: 'file-import-outline',
  unsavedEdits: 'pencil-outline',
};

interface BackupRowProps {
  readonly backup: BackupSummary;
  readonly title: string;
  /** A line above the date. */
  readonly description?: string;
  readonly icon?: IconName;
  readonly onPress?: () => void;
}

export function BackupRow({ backup, title, description, icon, onPress }: BackupRowProps) {
  const { t } = useTranslation();
  const details = formatBackupDetails(backup, useServices().clock.getTimeMs());
  const subtitle = description === undefined ? details : `${description}\n${details}`;
  const isPartial = isPartialBackup(backup);

  return (
    <ListRow
      aria-label={title}
      aria-valuetext={isPartial ? `${t('backups.partial')}, ${subtitle}` : subtitle}
      icon={icon ?? KIND_ICONS[backup.kind]}
      title={title}
      subtitle={subtitle}
      trailing={
        isPartial ? <Chip label={t('backups.partial')} color="warning" isOnCard /> : undefined
      }
      onPress={onPress}
    />
  );
}
