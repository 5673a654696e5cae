import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ProgressBar } from '../../components/ProgressBar';
import { ProgressCard } from '../../components/ProgressCard';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { formatByteCount } from '../../i18n/flightText';
import { eraseControllerLogs } from '../../state/logs/logActions';
import { useLogState } from '../../state/logs/logStore';
import { useOpenModel } from '../../state/useWorkspace';

/** The flash summary is cleared by every write lock, so Erase exists only while it is allowed. */
export function FlashCard() {
  const { t } = useTranslation();
  const isErasing = useLogState((state) => state.isErasing);
  const summary = useLogState((state) => state.flashSummary);

  if (isErasing) {
    const detail = t('blackBox.flash.erasingDetail');
    return <ProgressCard title={t('blackBox.flash.erasing')} fraction={null} detail={detail} />;
  }
  if (!summary?.isSupported || summary.totalBytes === 0) return null;

  const { usedBytes, totalBytes } = summary;
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="label">{t('blackBox.flash.title')}</Text>
        <Text color="textSecondary">
          {t('blackBox.flash.usage', {
            used: formatByteCount(usedBytes),
            total: formatByteCount(totalBytes),
          })}
        </Text>
      </Row>
      <ProgressBar label={t('blackBox.flash.title')} fraction={usedBytes / totalBytes} />
      {usedBytes > 0 && <EraseButton />}
    </Card>
  );
}

function EraseButton() {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmErase() {
    setIsConfirming(false);
    eraseControllerLogs(openModel).then(
      () => showToast(t('blackBox.flash.erased')),
      showErrorToast,
    );
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('blackBox.flash.erase')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('blackBox.flash.confirmTitle')}
        message={t('blackBox.flash.confirmMessage')}
        confirmLabel={t('blackBox.flash.confirm')}
        cancelLabel={t('blackBox.flash.keep')}
        onConfirm={confirmErase}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
