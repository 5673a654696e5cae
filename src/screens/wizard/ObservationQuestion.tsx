import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { HoldSafetyGate } from '../../components/hold/HoldSafetyGate';
import type { IconName } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/toast';
import type { SettingValues } from '../../domain/settings/settingValues';
import type { ObservationId, ObservationTask } from '../../domain/wizard/question';
import { getQuestion } from '../../domain/wizard/sequence';
import type { OpenModel } from '../../state/openModel';
import { returnToQuestion, saveReversal } from '../../state/wizard/wizardActions';
import { DemoGauge, DemoGestureButton } from './DemoBench';
import { HoldControls } from './HoldControls';
import { getExpectedTarget, ObservationDrawing } from './ObservationDrawing';
import { QuestionFrame } from './QuestionFrame';
import { useHeldTargets } from './useHeldTargets';
import { useWizard, type QuestionProps } from './useWizard';

const ANSWER_ICONS: Record<ObservationId, IconName> = {
  up: 'arrow-up',
  down: 'arrow-down',
  right: 'arrow-right',
  left: 'arrow-left',
  forward: 'arrow-up',
  back: 'arrow-down',
  follows: 'check',
  differs: 'close',
};
const ANSWER_ORDER = [
  'up',
  'down',
  'left',
  'right',
  'forward',
  'back',
  'follows',
  'differs',
] as const;

export function ObservationQuestion({
  task,
  ...props
}: QuestionProps & { readonly task: ObservationTask }) {
  const { t } = useTranslation();
  const { startAction, isDisabled } = useWizard();
  const { wasHeld, forgetHolds } = useHeldTargets();
  const [answer, setAnswer] = useState<ObservationId | null>(null);
  const { cause, remedy, expected, opposite } = task;
  const isWrong = answer === opposite;
  const statusIfAnswered = isWrong ? 'failed' : 'done';

  async function reverseMovement(openModel: OpenModel, values: SettingValues) {
    // Even a save that fails can have taken effect, so the movement must be observed again.
    setAnswer(null);
    forgetHolds();
    if (await saveReversal(openModel, values)) showToast(t('wizard.observation.reverseSaved'));
  }

  const answerControl = (
    <SegmentedControl
      label={t('wizard.observation.label')}
      options={ANSWER_ORDER.filter((id) => id === expected || id === opposite).map((id) => ({
        value: id,
        label: t(`wizard.observation.answers.${id}`),
        icon: ANSWER_ICONS[id],
      }))}
      value={answer}
      isDisabled={isDisabled || ('target' in cause && !wasHeld(cause.target))}
      onChange={setAnswer}
    />
  );

  return (
    <QuestionFrame
      {...props}
      status={answer ? statusIfAnswered : 'open'}
      drawing={<ObservationDrawing {...props} task={task} />}
    >
      {'target' in cause ? (
        <HoldSafetyGate>
          <HoldControls target={cause.target} />
          {answerControl}
        </HoldSafetyGate>
      ) : (
        <>
          {cause.gestures.map((gesture) => (
            <DemoGestureButton key={gesture} gesture={gesture} />
          ))}
          <DemoGauge part={getExpectedTarget(task)?.kind === 'tail' ? 'tail' : 'swash'} />
          {answerControl}
        </>
      )}
      {isWrong && 'values' in remedy && (
        <Banner
          tone="warning"
          title={t('wizard.observation.reversed.title')}
          message={t('wizard.observation.reversed.message')}
          action={{
            label: t('wizard.observation.reverse'),
            onPress: () => startAction((openModel) => reverseMovement(openModel, remedy.values)),
          }}
        />
      )}
      {isWrong && 'questionId' in remedy && <ReturnBanner questionId={remedy.questionId} />}
    </QuestionFrame>
  );
}

function ReturnBanner({ questionId }: { readonly questionId: string }) {
  const { t } = useTranslation();
  const { startAction } = useWizard();
  return (
    <Banner
      tone="danger"
      title={t('wizard.observation.unsafe.title')}
      message={t('wizard.observation.unsafe.message')}
      action={{
        label: t('wizard.observation.goBack', { stepNumber: getQuestion(questionId).stepNumber }),
        onPress: () => startAction((openModel) => returnToQuestion(openModel, questionId)),
      }}
    />
  );
}
