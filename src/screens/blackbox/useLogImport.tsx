import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { showToast } from '../../components/toast';
import { describeError } from '../../i18n/describeError';
import { importLogFile } from '../../state/logs/logActions';
import { useServices } from '../../state/useAppState';
import { useOpenModel } from '../../state/useWorkspace';

/** `errorBanner` explains the last failed import until the pilot closes it. */
export function useLogImport() {
  const { t } = useTranslation();
  const services = useServices();
  const openModel = useOpenModel();
  const [isImporting, setIsImporting] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function pickAndImportFile() {
    const file = await services.pickFile();
    if (!file) return;
    const count = await importLogFile(openModel, file);
    if (count > 0) showToast(t('blackBox.import.added', { count }));
    else showToast(t('blackBox.import.alreadyStored'), 'info');
  }

  function startImport() {
    setErrorText(null);
    setIsImporting(true);
    pickAndImportFile()
      .catch((error: unknown) => setErrorText(describeError(error)))
      .finally(() => setIsImporting(false));
  }

  const errorBanner = errorText !== null && (
    <Banner
      tone="warning"
      title={t('blackBox.import.failed')}
      message={errorText}
      action={{ label: t('common.close'), onPress: () => setErrorText(null) }}
    />
  );
  return { startImport, isImporting, errorBanner };
}
