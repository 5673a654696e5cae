import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Checklist } from '../../components/Checklist';
import { getStepStatus } from '../../components/checklistStatus';
import { ModelScreen } from '../../components/ModelScreen';
import { Toolbar } from '../../components/Toolbar';
import type { FirmwareImage } from '../../domain/firmware/firmwareImage';
import type { UpdateProgress } from '../../domain/firmware/updateProgress';
import type { FirmwareUpdate } from '../../state/firmware/firmwareUpdate';
import type { Session } from '../../state/session/session';
import { BoardCard } from './BoardCard';
import { StageCard } from './StageCard';

const STEPS = ['prepare', 'send', 'restart', 'confirm'] as const;

const STEP_BY_STAGE: Record<UpdateProgress['stage'], (typeof STEPS)[number]> = {
  checking: 'prepare',
  waitingForWifi: 'prepare',
  joiningWifi: 'prepare',
  uploading: 'send',
  pushing: 'send',
  resuming: 'send',
  verifying: 'send',
  restarting: 'restart',
  confirming: 'confirm',
};

const CANCELLABLE_STAGES: readonly UpdateProgress['stage'][] = [
  'checking',
  'waitingForWifi',
  'joiningWifi',
  'uploading',
  'pushing',
  'resuming',
];

interface UpdateProgressViewProps {
  readonly session: Session;
  readonly update: FirmwareUpdate;
  readonly image: FirmwareImage;
  readonly progress: UpdateProgress;
}

export function UpdateProgressView({ session, update, image, progress }: UpdateProgressViewProps) {
  const { t } = useTranslation();
  const startTimeMs = useStore(update.store, (state) => state.transferStartTimeMs);
  const activeStep = STEP_BY_STAGE[progress.stage];

  return (
    <ModelScreen
      title={t('firmware.screenTitle')}
      hasSearch={false}
      toolbar={
        <Toolbar>
          <Button
            isFlexible
            variant="secondary"
            label={t('common.cancel')}
            isDisabled={!CANCELLABLE_STAGES.includes(progress.stage)}
            onPress={() => update.cancelUpdate()}
          />
        </Toolbar>
      }
    >
      <StageCard progress={progress} totalBytes={image.bytes.length} startTimeMs={startTimeMs} />
      {activeStep !== 'prepare' && (
        <Banner icon="power-plug-outline" message={t('firmware.keepOpen')} />
      )}
      <Checklist
        items={STEPS.map((step, index) => ({
          label: t(`firmware.steps.${step}`),
          status: getStepStatus(index, STEPS.indexOf(activeStep)),
        }))}
      />
      <BoardCard session={session} image={image} />
    </ModelScreen>
  );
}
