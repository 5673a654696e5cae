import type { CalibrationKind } from '../bench/calibration';
import type { HoldTarget } from '../bench/holdTarget';
import type { SettingValues } from '../settings/settingValues';
import type { Adjustment } from './adjustment';
import type { Gesture, LiveCheck } from './checks/liveCheck';
import type { Field } from './field';
import type { WizardContext } from './wizardContext';

export const STEP_IDS = [
  'frame',
  'servos',
  'swash',
  'motor',
  'receiver',
  'rates',
  'rescue',
  'review',
] as const;

export type StepId = (typeof STEP_IDS)[number];

export type QuestionName =
  | ('start' | 'model' | 'boardMounting' | 'tiltCheck' | 'level')
  | ('swashLayout' | 'rotorDirection' | 'tailType')
  | ('swashServoType' | 'tailServoType' | 'servoMotion' | 'plugServos' | 'servoDirection')
  | ('servoCentre' | 'tailLever' | 'measuresThrow' | 'servoThrow')
  | ('rollDirection' | 'pitchDirection' | 'bladesOn' | 'collectiveDirection' | 'swashLevel')
  | ('collectiveCalibration' | 'cyclicCalibration' | 'limits' | 'collectiveLimit')
  | ('cyclicLimit' | 'totalLimit' | 'tailDirection' | 'tailCentre' | 'tailCalibration')
  | ('tailLimit' | 'tailIdle')
  | ('bladesOff' | 'escSignal' | 'rpmSource' | 'gearing' | 'escTelemetry' | 'battery')
  | ('governor' | 'headSpeeds' | 'motorSummary' | 'motorCheck')
  | ('receiverWiring' | 'radioLink' | 'sticks' | 'throttleHold' | 'armSwitch' | 'bankSwitch')
  | ('existingBankSwitch' | 'bankChannel' | 'bankCheck' | 'failsafe')
  | ('flyingStyle' | 'bladePitch' | 'rescue' | 'rescueSwitch' | 'rescuePhases')
  | ('recording' | 'swashSticks' | 'tailStick' | 'pitchGyro' | 'rollGyro' | 'yawGyro')
  | ('escRange' | 'motorRun' | 'motorFailsafe' | 'finish');

/** Why valid answers cannot be accepted together, or on this controller. */
export type ProblemId =
  | ('arrowAlongTop' | 'noTailMotorOutput' | 'tooFewServoOutputs' | 'servoTypeMismatch')
  | ('totalLimitLow' | 'oddPoleCount' | 'gearOrder' | 'noFreePort');

export type ObservationId =
  ('up' | 'down' | 'right' | 'left' | 'forward' | 'back') | ('follows' | 'differs');

/** The builder reports which way something moves. */
export interface ObservationTask {
  readonly kind: 'observation';
  readonly expected: ObservationId;
  readonly opposite: ObservationId;
  /** What causes the movement: a hold by the app, or the builder's hands. */
  readonly cause: { readonly target: HoldTarget } | { readonly gestures: readonly Gesture[] };
  /** What the opposite answer leads to: values that reverse the movement, or an earlier question. */
  readonly remedy: { readonly values: SettingValues } | { readonly questionId: QuestionName };
}

/** The work on the helicopter that a question needs before it can be completed. */
export type Task =
  | ObservationTask
  | { readonly kind: 'adjustment'; readonly adjustments: readonly Adjustment[] }
  | { readonly kind: 'calibration'; readonly calibrationKind: CalibrationKind }
  | { readonly kind: 'liveCheck'; readonly check: LiveCheck };

/** One screen of the wizard. It has fields or a task, never both. */
export interface Question {
  readonly name: QuestionName;
  /** For a question that is asked once per servo. */
  readonly servoNumber?: number;
  readonly isAsked?: (context: WizardContext) => boolean;
  readonly listFields?: (context: WizardContext) => Field[];
  readonly getTask?: (context: WizardContext) => Task;
  /** Called only with valid answers to the fields, as is `getValues`. */
  readonly findProblem?: (context: WizardContext) => ProblemId | null;
  /** The values that the controller must hold before the next question. */
  readonly getValues?: (context: WizardContext) => SettingValues;
}

export function getQuestionId({ name, servoNumber }: Question): string {
  return servoNumber === undefined ? name : `${name}.${servoNumber}`;
}
