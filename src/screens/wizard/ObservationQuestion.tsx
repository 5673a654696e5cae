import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DemoGauge } from '../../components/hold/DemoGauge';
import { HoldSafetyGate } from '../../components/hold/HoldSafetyGate';
import type { IconName } from '../../components/Icon';
import { useLivePolling } from '../../components/live/useLivePolling';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/toast';
import type { SettingValues } from '../../domain/settings/settingValues';
import type { ObservationId, ObservationTask } from '../../domain/wizard/question';
import { getQuestion } from '../../domain/wizard/sequence';
import { liveStatusSource } from '../../state/controller/liveData';
import type { OpenModel } from '../../state/openModel';
import { returnToQuestion, saveReversal } from '../../state/wizard/wizardActions';
import { DemoGestureButton } from './DemoHelpers';
import { HoldControls } from './HoldControls';
import { LiveReadings } from './LiveReadings';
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
  const verdict = 'values' in remedy ? 'reversed' : 'unsafe';

  async function reverseMovement(openModel: OpenModel, values: SettingValues) {
    // Even a save that fails can have taken effect, so the movement must be observed again.
    setAnswer(null);
    forgetHolds();
    if (await saveReversal(openModel, values)) showToast(t('wizard.observation.reverseSaved'));
  }

  /** After a wrong movement, the remedy takes the place of Next. */
  const remedyProps =
    'values' in remedy
      ? {
          nextLabel: t('wizard.observation.reverse'),
          onNext: () => startAction((openModel) => reverseMovement(openModel, remedy.values)),
        }
      : {
          nextLabel: t('wizard.observation.goBack', {
            stepNumber: getQuestion(remedy.questionId).stepNumber,
          }),
          onNext: () => startAction((openModel) => returnToQuestion(openModel, remedy.questionId)),
        };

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
      {...(isWrong && remedyProps)}
      status={answer ? 'done' : 'open'}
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
      {isWrong && (
        <Banner
          tone={verdict === 'reversed' ? 'warning' : 'danger'}
          title={t(`wizard.observation.${verdict}.title`)}
          message={t(`wizard.observation.${verdict}.message`)}
        />
      )}
      {'gestures' in cause && <GestureReadings {...props} />}
    </QuestionFrame>
  );
}

/** What the controller senses of the builder's gesture. */
function GestureReadings(props: QuestionProps) {
  useLivePolling(liveStatusSource);
  return (
    <Card>
      <LiveReadings {...props} />
    </Card>
  );
}
