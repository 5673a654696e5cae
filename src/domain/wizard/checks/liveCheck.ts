import type { ControllerStatus } from '../../hardware';
import type { SettingValues } from '../../settings/settingValues';

/** Something that the builder does to the helicopter or the transmitter. */
export type Gesture =
  | ('noseDown' | 'rollRight' | 'noseRight')
  | ('rollStick' | 'pitchStick' | 'yawStick' | 'collectiveStick' | 'throttle')
  | ('armSwitch' | 'rescueSwitch' | 'bankSweep' | 'bank1' | 'bank2' | 'bank3')
  | ('transmitterOn' | 'transmitterOff');

export type StageId =
  | Gesture
  | ('upright' | 'calibrated' | 'level' | 'escReady' | 'rpmReady' | 'sticksCentred')
  | ('throttleStopped' | 'switchOff' | 'switchAtEnd' | 'transmitterOnAgain');

export type FailureId =
  | ('notUpright' | 'wrongTilt' | 'oppositeMove' | 'escProtocol' | 'rpmSource')
  | ('reversedChannel' | 'sharedChannel' | 'shortTravel' | 'offCentre' | 'highThrottleHold')
  | 'switchInUse';

export interface LiveSample {
  readonly status: ControllerStatus;
  /** Positive is roll right, nose down and nose right. */
  readonly attitudeDegrees: Readonly<Record<'roll' | 'pitch' | 'yaw', number>>;
  /** After the channel map: roll, pitch, yaw, collective, throttle, AUX1 and up. */
  readonly channelsUs: readonly number[];
  readonly isTransmitterOff: boolean;
}

/** The samples of one stage, oldest first. */
export type Recording = readonly LiveSample[];

export interface Failure {
  readonly failureId: FailureId;
  /** Values that remove the cause, where the samples show it. */
  readonly correction?: SettingValues;
}

export type Verdict = 'waiting' | 'passed' | Failure;

export interface StageInput {
  readonly sample: LiveSample;
  /** This stage's samples, which end with `sample`. */
  readonly recording: Recording;
  readonly passedRecordings: readonly Recording[];
}

export interface Stage {
  readonly id: StageId;
  readonly gesture?: Gesture;
  /** True for a starting position, which live data cannot confirm. */
  readonly needsConfirmation?: boolean;
  readonly evaluate: (input: StageInput) => Verdict;
}

/** Stages that live data must show, in order. */
export interface LiveCheck {
  readonly stages: readonly Stage[];
  /** True if the controller already has what the check would set, so that it can be skipped. */
  readonly isOptional?: boolean;
  /** Returns the settings that follow from the recordings of all stages. */
  readonly getValues?: (recordings: readonly Recording[]) => SettingValues;
}

interface LiveCheckState {
  readonly passedRecordings: readonly Recording[];
  readonly recording: Recording;
  readonly failure: Failure | null;
}

export const INITIAL_CHECK_STATE: LiveCheckState = {
  passedRecordings: [],
  recording: [],
  failure: null,
};

const MAX_RECORDING_LENGTH = 200;

export function createGestureStage(gesture: Gesture, evaluate: Stage['evaluate']): Stage {
  return { id: gesture, gesture, evaluate };
}

export function passWhen(isMet: boolean): Verdict {
  return isMet ? 'passed' : 'waiting';
}

/** Returns undefined once every stage has passed. */
export function getCurrentStage(check: LiveCheck, state: LiveCheckState): Stage | undefined {
  return check.stages[state.passedRecordings.length];
}

/** A failure is final: the check starts again from `INITIAL_CHECK_STATE`. */
export function addSample(
  check: LiveCheck,
  state: LiveCheckState,
  sample: LiveSample,
  isConfirmed = false,
): LiveCheckState {
  const stage = getCurrentStage(check, state);
  if (!stage || state.failure || (stage.needsConfirmation && !isConfirmed)) return state;

  const { passedRecordings } = state;
  const recording = [...state.recording, sample].slice(-MAX_RECORDING_LENGTH);
  const verdict = stage.evaluate({ sample, recording, passedRecordings });
  if (verdict === 'waiting') return { ...state, recording };
  if (verdict !== 'passed') return { ...state, failure: verdict };
  return { ...INITIAL_CHECK_STATE, passedRecordings: [...passedRecordings, recording] };
}
