import { useTranslation } from 'react-i18next';
import { formatDay } from '../../i18n/formatMoment';
import { useLatestWholeBackup } from '../../state/backup/backupQueries';
import { useBackupState } from '../../state/backup/backupStore';
import { useServices } from '../../state/useAppState';

export function useBackupSummary(): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const backup = useLatestWholeBackup();
  const isRunning = useBackupState((state) => state.activity !== null);
  if (!backup) return t(isRunning ? 'backups.tile.running' : 'backups.tile.none');
  return t('backups.tile.latest', { day: formatDay(backup.createdAtMs, clock.getTimeMs()) });
}
