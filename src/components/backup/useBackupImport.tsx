import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupSummary } from '../../domain/backup/backup';
import { describeError } from '../../i18n/describeError';
import { pickAndImportBackup } from '../../state/backup/backupActions';
import { useServices } from '../../state/useAppState';
import { useOpenModel } from '../../state/useWorkspace';
import { Banner } from '../Banner';

/** `errorBanner` explains the last failed import until the pilot closes it. */
export function useBackupImport(onImported: (backup: BackupSummary) => void) {
  const { t } = useTranslation();
  const services = useServices();
  const openModel = useOpenModel();
  const [isImporting, setIsImporting] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  function startImport() {
    setErrorText(null);
    setIsImporting(true);
    pickAndImportBackup(services, openModel)
      .then((backup) => backup && onImported(backup))
      .catch((error: unknown) => setErrorText(describeError(error)))
      .finally(() => setIsImporting(false));
  }

  const errorBanner = errorText !== null && (
    <Banner
      tone="warning"
      title={t('backups.importFailed')}
      message={errorText}
      action={{ label: t('common.close'), onPress: () => setErrorText(null) }}
    />
  );
  return { startImport, isImporting, errorBanner };
}
