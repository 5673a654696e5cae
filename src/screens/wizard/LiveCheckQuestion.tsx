import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Checklist, type ChecklistStatus } from '../../components/Checklist';
import { LevelCalibrationButton } from '../../components/live/LevelCalibrationButton';
import { showToast } from '../../components/toast';
import type { SettingValues } from '../../domain/settings/settingValues';
import { getCurrentStage, type LiveCheck } from '../../domain/wizard/checks/liveCheck';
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
  const { startAction, isBusy, isDisabled } = useWizard();
  const { state, isLive, confirmPosition, resetCheck } = useLiveCheck(check);
  const { passedRecordings, failure } = state;
  const stage = getCurrentStage(check, state);
  const canKeepSwitch = check.isOptional === true && passedRecordings.length === 0;
  const statusIfSound = !stage || canKeepSwitch ? 'done' : 'open';
  const correction = failure?.correction;

  function getStageStatus(index: number): ChecklistStatus {
    if (index === passedRecordings.length) return failure ? 'failed' : 'active';
    return index < passedRecordings.length ? 'done' : 'pending';
  }

  async function submitCheck(openModel: OpenModel) {
    await completeQuestion(openModel, stage ? {} : check.getValues?.(passedRecordings));
  }

  async function correctMounting(openModel: OpenModel, values: SettingValues) {
    const isSaved = await saveCorrection(openModel, values);
    resetCheck();
    if (isSaved) showToast(t('wizard.check.corrected'));
  }

  return (
    <QuestionFrame
      {...props}
      status={failure ? 'failed' : statusIfSound}
      drawing={<LiveReadings {...props} />}
      onNext={() => startAction(submitCheck)}
    >
      {canKeepSwitch && <Banner message={t('wizard.check.optional')} />}
      {failure && (
        <Banner tone="warning" message={t(`wizard.check.failures.${failure.failureId}`)} />
      )}
      {correction && (
        <Button
          label={t('wizard.check.correct')}
          isBusy={isBusy}
          isDisabled={isDisabled && !isBusy}
          onPress={() => startAction((openModel) => correctMounting(openModel, correction))}
        />
      )}
      {failure && (
        <Button
          variant="secondary"
          label={t('wizard.check.retry')}
          isDisabled={isDisabled}
          onPress={resetCheck}
        />
      )}
      {!failure && stage?.needsConfirmation && (
        <Button
          variant="secondary"
          icon="check"
          label={t('wizard.check.ready')}
          isDisabled={isDisabled || !isLive}
          onPress={confirmPosition}
        />
      )}
      {props.question.name === 'level' && <LevelCalibrationButton onCalibrated={resetCheck} />}
      {!failure && stage?.gesture && <DemoGestureButton gesture={stage.gesture} />}
      <Checklist
        items={check.stages.map(({ id }, index) => ({
          label: t(`wizard.check.stages.${id}`),
          status: getStageStatus(index),
        }))}
      />
    </QuestionFrame>
  );
}
