import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { calibrateLevel, findCalibrationBlocker } from '../../state/controller/levelCalibration';
import { useHaptics } from '../../state/phone/preferences';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { showErrorToast, showToast } from '../toast';

/** Confirms, calibrates the accelerometer and reports the outcome. */
export function LevelCalibrationButton({ onCalibrated }: { readonly onCalibrated?: () => void }) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const triggerHaptic = useHaptics();
  const isLocked = useWriteLock() !== null;
  const [stage, setStage] = useState<'idle' | 'confirming' | 'running'>('idle');

  function requestCalibration() {
    const blocker = findCalibrationBlocker(openModel);
    if (blocker) showToast(t(`radio.calibration.blockers.${blocker}`), 'warning');
    else setStage('confirming');
  }

  async function runCalibration() {
    setStage('running');
    try {
      const blocker = await calibrateLevel(openModel);
      if (blocker) {
        showToast(t(`radio.calibration.blockers.${blocker}`), 'warning');
        return;
      }
      showToast(t('radio.calibration.done'));
      triggerHaptic('success');
      onCalibrated?.();
    } catch (error) {
      showErrorToast(error);
    } finally {
      setStage('idle');
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={isLocked ? 'lock' : 'spirit-level'}
        label={t(stage === 'running' ? 'radio.calibration.running' : 'radio.calibration.start')}
        isBusy={stage === 'running'}
        isDisabled={isLocked}
        onPress={requestCalibration}
      />
      <ConfirmDialog
        isVisible={stage === 'confirming'}
        title={t('radio.calibration.confirmTitle')}
        message={t('radio.calibration.confirmMessage')}
        confirmLabel={t('radio.calibration.confirm')}
        onConfirm={() => void runCalibration()}
        onCancel={() => setStage('idle')}
      />
    </>
  );
}
