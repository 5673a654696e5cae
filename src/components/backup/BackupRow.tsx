import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { isPartialBackup, type BackupKind, type BackupSummary } from '../../domain/backup/backup';
import { formatBackupDetails } from '../../i18n/backupText';
import { useServices } from '../../state/useAppState';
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
  const isPartial = isPartialBackup(backup);
  const firstLine = compact([isPartial && t('backups.partial'), description]).join(' · ');
  const subtitle = compact([firstLine, details]).join('\n');

  return (
    <ListRow
      aria-label={title}
      aria-valuetext={subtitle}
      icon={isPartial ? 'circle-half-full' : (icon ?? KIND_ICONS[backup.kind])}
      iconColor={isPartial ? 'warning' : 'accent'}
      title={title}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
