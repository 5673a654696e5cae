import { useTranslation } from 'react-i18next';
import type { BackupSummary } from '../../domain/backup/backup';
import { pickAndImportBackup } from '../../state/backup/backupActions';
import { useServices } from '../../state/useAppState';
import { useOpenModel } from '../../state/useWorkspace';
import { useFileImport } from '../useFileImport';

export function useBackupImport(onImported: (backup: BackupSummary) => void) {
  const { t } = useTranslation();
  const services = useServices();
  const openModel = useOpenModel();

  async function pickAndImportFile() {
    const backup = await pickAndImportBackup(services, openModel);
    if (backup) onImported(backup);
  }

  return useFileImport(pickAndImportFile, t('backups.importFailed'));
}
