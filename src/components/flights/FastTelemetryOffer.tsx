import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiVersionAtLeast } from '../../domain/apiVersion';
import { enableFastTelemetry } from '../../state/controller/fastTelemetry';
import { useOpenModel, useSessionState, useWriteLock } from '../../state/useWorkspace';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { NoticeCard } from '../NoticeCard';
import { Text } from '../Text';
import { showErrorToast, showToast } from '../toast';

interface FastTelemetryOfferProps {
  /** What the slow link means for the task on screen. */
  readonly consequence?: string;
}

/** Renders only while the board talks to the controller over standard-speed CRSF. */
export function FastTelemetryOffer({ consequence }: FastTelemetryOfferProps) {
  const { t } = useTranslation();
  const { model } = useOpenModel();
  const isSlow = useSessionState((state) => state?.device.linkType === 'crsfStandard');
  const canSwitch = isApiVersionAtLeast(model.apiVersion, '12.9');
  if (!isSlow) return null;

  const remedy = t(canSwitch ? 'flights.fastTelemetry.offer' : 'flights.fastTelemetry.needsUsb');
  return (
    <NoticeCard
      icon="speedometer-slow"
      color="warning"
      title={t('flights.fastTelemetry.title')}
      message={consequence ? `${consequence} ${remedy}` : remedy}
    >
      {canSwitch && <SwitchButton />}
    </NoticeCard>
  );
}

function SwitchButton() {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const isLocked = useWriteLock() !== null;
  const isTransmitterOn = useSessionState((state) => state?.device.transmitter === 'on');
  const [step, setStep] = useState<'offered' | 'confirming' | 'switching'>('offered');

  function switchSpeed() {
    setStep('switching');
    enableFastTelemetry(openModel)
      .then(() => showToast(t('flights.fastTelemetry.done')), showErrorToast)
      .finally(() => setStep('offered'));
  }

  return (
    <>
      {isTransmitterOn && (
        <Text variant="bodyStrong">{t('flights.fastTelemetry.needsTransmitterOff')}</Text>
      )}
      <Button
        label={t('flights.fastTelemetry.action')}
        isBusy={step === 'switching'}
        isDisabled={isLocked || isTransmitterOn}
        onPress={() => setStep('confirming')}
      />
      <ConfirmDialog
        isVisible={step === 'confirming'}
        title={t('flights.fastTelemetry.confirmTitle')}
        message={t('flights.fastTelemetry.confirmMessage')}
        confirmLabel={t('flights.fastTelemetry.confirm')}
        onConfirm={switchSpeed}
        onCancel={() => setStep('offered')}
      />
    </>
  );
}
