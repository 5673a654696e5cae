import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { DemoGauge } from '../../components/hold/DemoGauge';
import { HoldSafetyGate } from '../../components/hold/HoldSafetyGate';
import type { IconName } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { SettingValues } from '../../domain/settings/settingValues';
import type { ObservationId, ObservationTask } from '../../domain/wizard/question';
import { getQuestion } from '../../domain/wizard/sequence';
import type { OpenModel } from '../../state/openModel';
import { returnToQuestion, saveReversal } from '../../state/wizard/wizardActions';
import { DemoGestureButton } from './DemoHelpers';
import { HoldControls } from './HoldControls';
import { LiveReadings } from './LiveReadings';
import { getExpectedTarget, ObservationDrawing } from './ObservationDrawing';
import { QuestionFrame } from './QuestionFrame';
import { useHeldTargets } from './useHeldTargets';
import { useWizard, type QuestionProps } from './useWizard';

/** In the order of the answers on screen. */
const ANSWERS: readonly { readonly id: ObservationId; readonly icon: IconName }[] = [
  { id: 'up', icon: 'arrow-up' },
  { id: 'down', icon: 'arrow-down' },
  { id: 'left', icon: 'arrow-left' },
  { id: 'right', icon: 'arrow-right' },
  { id: 'forward', icon: 'arrow-up' },
  { id: 'back', icon: 'arrow-down' },
  { id: 'follows', icon: 'check' },
  { id: 'differs', icon: 'close' },
];

export function ObservationQuestion({
  task,
  ...props
}: QuestionProps & { readonly task: ObservationTask }) {
  const { t } = useTranslation();
  const { startAction, isDisabled } = useWizard();
  const { wasHeld, clearHeldTargets } = useHeldTargets();
  const [answer, setAnswer] = useState<ObservationId | null>(null);
  const [isReversed, setIsReversed] = useState(false);
  const { cause, remedy, expected, opposite } = task;
  const isWrong = answer === opposite;
  const verdict = 'values' in remedy ? 'reversed' : 'unsafe';

  async function reverseMovement(openModel: OpenModel, values: SettingValues) {
    // Even a save that fails can have taken effect, so the movement must be observed again.
    setAnswer(null);
    clearHeldTargets();
    setIsReversed(await saveReversal(openModel, values));
  }

  /** After a wrong movement, the remedy replaces Next. */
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
      options={ANSWERS.filter(({ id }) => id === expected || id === opposite).map(
        ({ id, icon }) => ({
          value: id,
          label: t(`wizard.observation.answers.${id}`),
          icon,
        }),
      )}
      value={answer}
      isDisabled={isDisabled || ('target' in cause && !wasHeld(cause.target))}
      onChange={setAnswer}
    />
  );

  return (
    <QuestionFrame
      {...props}
      {...(isWrong && remedyProps)}
      isDone={answer !== null}
      hasFailed={isWrong}
      footer={
        isWrong && (
          <Banner
            tone={verdict === 'reversed' ? 'warning' : 'danger'}
            title={t(`wizard.observation.${verdict}.title`)}
            message={t(`wizard.observation.${verdict}.message`)}
          />
        )
      }
      drawing={<ObservationDrawing {...props} task={task} />}
    >
      {'target' in cause ? (
        <HoldSafetyGate>
          <HoldControls target={cause.target} />
          {isReversed && !wasHeld(cause.target) ? (
            <Banner tone="success" message={t('wizard.observation.reverseSaved')} />
          ) : (
            answerControl
          )}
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
      {'gestures' in cause && <LiveReadings {...props} />}
    </QuestionFrame>
  );
}
