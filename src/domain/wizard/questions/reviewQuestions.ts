import { getRecordingChanges } from '../../blackbox/recordingSettings';
import { mergeChanges, type SettingValues } from '../../settings/settingValues';
import type { Gesture } from '../checks/liveCheck';
import { createConfirmations } from '../field';
import { hasMotorTail, hasServoTail, isElectric } from '../helicopter';
import type { ObservationId, Question, QuestionName } from '../question';
import { getCurrentOption, toOptionValues, type WizardContext } from '../wizardContext';
import { isGoverned, usesDshot } from './motorValues';

function getRecordingValues(context: WizardContext): SettingValues {
  const hasDevice = getCurrentOption(context, 'blackbox_device') !== 'NONE';
  return {
    ...mergeChanges({}, getRecordingChanges(context.values, context.pidLoopRateHz)),
    ...toOptionValues(context, {
      blackbox_mode: 'ARMED',
      ...(!hasDevice && { blackbox_device: 'SPIFLASH' }),
    }),
    blackbox_rolling_erase: 1,
  };
}

/** A movement that the builder causes. No setting is changed here if it is wrong. */
function createGestureQuestion(
  name: QuestionName,
  gestures: readonly Gesture[],
  [expected, opposite]: readonly [ObservationId, ObservationId],
  questionId: QuestionName,
): Question {
  return {
    name,
    getTask: () => ({
      kind: 'observation',
      expected,
      opposite,
      cause: { gestures },
      remedy: { questionId },
    }),
  };
}

export const REVIEW_QUESTIONS: readonly Question[] = [
  { name: 'recording', getValues: getRecordingValues },
  createGestureQuestion(
    'swashSticks',
    ['rollStick', 'pitchStick', 'collectiveStick'],
    ['follows', 'differs'],
    'rollDirection',
  ),
  {
    ...createGestureQuestion('tailStick', ['yawStick'], ['left', 'right'], 'tailDirection'),
    isAsked: hasServoTail,
  },
  createGestureQuestion('pitchGyro', ['noseDown'], ['back', 'forward'], 'boardMounting'),
  createGestureQuestion('rollGyro', ['rollRight'], ['left', 'right'], 'boardMounting'),
  {
    ...createGestureQuestion('yawGyro', ['noseRight'], ['right', 'left'], 'boardMounting'),
    isAsked: hasServoTail,
  },
  {
    name: 'escRange',
    isAsked: (context) => isElectric(context) && !usesDshot(context),
    listFields: () => createConfirmations('escTaught'),
  },
  {
    name: 'motorRun',
    listFields: (context) => [
      ...createConfirmations('runBladesOff', 'motorStill', 'rotorTurns'),
      ...(isGoverned(context) ? createConfirmations('headSpeedAgrees') : []),
      ...(hasMotorTail(context) ? createConfirmations('tailMotorResponds') : []),
    ],
  },
  { name: 'motorFailsafe', listFields: () => createConfirmations('motorStops') },
  { name: 'finish' },
];
