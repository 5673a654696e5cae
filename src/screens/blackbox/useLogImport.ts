import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useFileImport } from '../../components/useFileImport';
import { importLogFile } from '../../state/logs/logActions';
import { useServices } from '../../state/useAppState';
import { useOpenModel } from '../../state/useWorkspace';

export function useLogImport() {
  const { t } = useTranslation();
  const services = useServices();
  const openModel = useOpenModel();

  async function pickAndImportFile() {
    const file = await services.pickFile();
    if (!file) return;
    const count = await importLogFile(openModel, file);
    if (count > 0) showToast(t('blackBox.import.added', { count }));
    else showToast(t('blackBox.import.alreadyStored'), 'info');
  }

  return useFileImport(pickAndImportFile, t('blackBox.import.failed'));
}
