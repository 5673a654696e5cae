import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Checklist } from '../../components/Checklist';
import { getStepStatus } from '../../components/checklistStatus';
import { useSimulationControls } from '../../components/session/useSimulationControls';
import { LevelCalibrationButton } from '../../components/live/LevelCalibrationButton';
import type { SettingValues } from '../../domain/settings/settingValues';
import {
  getCurrentStage,
  type Failure,
  type LiveCheck,
} from '../../domain/wizard/checks/liveCheck';
import type { OpenModel } from '../../state/openModel';
import { completeQuestion, saveCorrection } from '../../state/wizard/wizardActions';
import { DemoGestureButton } from './DemoHelpers';
import { LiveReadings } from './LiveReadings';
import { QuestionFrame } from './QuestionFrame';
import { useLiveCheck } from './useLiveCheck';
import { useWizard, type QuestionProps } from './useWizard';

export function LiveCheckQuestion({
  check,
  ...props
}: QuestionProps & { readonly check: LiveCheck }) {
  const { t } = useTranslation();
  const { startAction, isDisabled } = useWizard();
  const isSimulated = useSimulationControls() !== null;
  const { state, isLive, confirmPosition, resetCheck } = useLiveCheck(check);
  const [isCorrected, setIsCorrected] = useState(false);
  const { passedRecordings, failure } = state;
  const stage = getCurrentStage(check, state);
  const isAtFirstStage = passedRecordings.length === 0;
  const isSkippable = check.isOptional === true && isAtFirstStage;

  async function submitCheck(openModel: OpenModel) {
    await completeQuestion(openModel, stage ? {} : check.getValues?.(passedRecordings));
  }

  async function correctMounting(openModel: OpenModel, values: SettingValues) {
    setIsCorrected(await saveCorrection(openModel, values));
    resetCheck();
  }

  /** After a failure, its remedy replaces Next. */
  function getFailureProps({ failureId, correction }: Failure) {
    const retryAction = { label: t('wizard.check.retry'), onPress: resetCheck };
    const message = t(`wizard.check.failures.${failureId}`);
    return {
      footer: <Banner tone="warning" message={message} action={correction && retryAction} />,
      nextLabel: correction ? t('wizard.check.correct') : retryAction.label,
      onNext: correction
        ? () => startAction((openModel) => correctMounting(openModel, correction))
        : resetCheck,
    };
  }

  function renderStageButton() {
    if (props.question.name === 'level') {
      return <LevelCalibrationButton onCalibrated={resetCheck} />;
    }
    if (isSimulated && stage?.gesture) return <DemoGestureButton gesture={stage.gesture} />;
    if (!stage?.needsConfirmation) return null;
    return (
      <Button
        variant={isSkippable ? 'secondary' : 'primary'}
        icon="check"
        label={t('wizard.check.ready')}
        isDisabled={isDisabled || !isLive}
        onPress={confirmPosition}
      />
    );
  }

  return (
    <QuestionFrame
      {...props}
      isDone={failure !== null || !stage || isSkippable}
      hasFailed={failure !== null}
      footer={renderStageButton()}
      onNext={() => startAction(submitCheck)}
      {...(failure && getFailureProps(failure))}
    >
      {isSkippable && <Banner message={t('wizard.check.optional')} />}
      {isCorrected && isAtFirstStage && !failure && (
        <Banner tone="success" message={t('wizard.check.corrected')} />
      )}
      <Checklist
        items={check.stages.map(({ id }, index) => ({
          label: t(`wizard.check.stages.${id}`),
          status: getStepStatus(index, passedRecordings.length, failure !== null),
        }))}
      />
      <LiveReadings {...props} />
    </QuestionFrame>
  );
}
