import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describeError';
import { Banner } from './Banner';

/** `errorBanner` explains the last rejection of `importFile` until the pilot closes it. */
export function useFileImport(importFile: () => Promise<void>, failureTitle: string) {
  const { t } = useTranslation();
  const [isImporting, setIsImporting] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  function startImport() {
    setErrorText(null);
    setIsImporting(true);
    importFile()
      .catch((error: unknown) => setErrorText(describeError(error)))
      .finally(() => setIsImporting(false));
  }

  const errorBanner = errorText !== null && (
    <Banner
      tone="warning"
      title={failureTitle}
      message={errorText}
      action={{ label: t('common.close'), onPress: () => setErrorText(null) }}
    />
  );
  return { startImport, isImporting, errorBanner };
}
