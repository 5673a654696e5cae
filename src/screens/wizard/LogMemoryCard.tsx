import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { findStorageProblem } from '../../domain/blackbox/storageProblem';
import { describeError } from '../../i18n/describeError';
import { formatByteCount } from '../../i18n/flightText';
import { getOperationContext } from '../../state/openModel';
import { useStoredData } from '../../state/useStoredData';
import { useOpenModel, useSessionState } from '../../state/useWorkspace';
import type { QuestionProps } from './useWizard';

/** The free space of the onboard flash, or why flights are not recorded there. */
export function LogMemoryCard({ context }: QuestionProps) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const connectionCount = useSessionState((state) => state?.connectionCount ?? 0);
  const readSummary = useCallback(
    () => getOperationContext(openModel).link.flash.readFlashSummary(),
    [openModel],
  );
  const { data: summary, failure, retry } = useStoredData(readSummary, connectionCount);
  const problem = findStorageProblem(context.values, summary ?? null);

  // This question's save removes the other problems.
  if (problem === 'sdCard' || problem === 'serial' || problem === 'noFlash') {
    return (
      <Banner
        tone={problem === 'noFlash' ? 'warning' : 'info'}
        title={t(`blackBox.storage.${problem}.title`)}
        message={t(`wizard.logMemory.${problem === 'noFlash' ? 'absent' : 'external'}`)}
      />
    );
  }
  if (failure) {
    const action = { label: t('common.retry'), onPress: retry };
    return <Banner tone="warning" message={describeError(failure.error)} action={action} />;
  }
  if (!summary) return <Banner isBusy message={t('wizard.logMemory.reading')} />;

  const { usedBytes, totalBytes } = summary;
  return (
    <Card>
      <Row accessible justify="space-between" isWrapping>
        <Text variant="label">{t('wizard.logMemory.title')}</Text>
        <Text variant="value">
          {t('wizard.logMemory.free', { size: formatByteCount(totalBytes - usedBytes) })}
        </Text>
      </Row>
      <ProgressBar label={t('wizard.logMemory.title')} fraction={usedBytes / totalBytes} />
      <Text variant="caption" color="textSecondary">
        {t('wizard.logMemory.rollingErase')}
      </Text>
    </Card>
  );
}
