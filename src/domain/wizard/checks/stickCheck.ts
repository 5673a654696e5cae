import { difference, meanBy, range } from 'es-toolkit';
import { CHANNEL_MAP_LETTERS } from '../../settings/identifiers/channels';
import type { SettingValues } from '../../settings/settingValues';
import { isVersion23, requireNumber, type WizardContext } from '../wizardContext';
import { findChannelMove, type ChannelMove } from './channelMove';
import { createGestureStage } from './liveCheck';
import type { Gesture, LiveCheck, Recording, StageInput, Verdict } from './liveCheck';

/** In the order of `CHANNEL_MAP_LETTERS`. */
const CONTROLS = ['rollStick', 'pitchStick', 'yawStick', 'collectiveStick', 'throttle'] as const;
const SPRUNG_STICK_COUNT = 3;
const MAPPED_CHANNEL_INDEXES = range(CHANNEL_MAP_LETTERS.length);

const NOMINAL_CENTRE_US = 1500;
const MAX_CENTRE_ERROR_US = 30;
const MIN_FULL_STICK_US = 1880;
const MAX_THROTTLE_HOLD_US = 1200;
/** The firmware stops 5 µs below the minimum throttle, and the hold must be 10 µs below that. */
const THROTTLE_STOP_MARGIN_US = 20;
/** 2.2 needs its minimum throttle above its arming throttle. */
const ARM_THROTTLE_GAP_US = 50;
const AUTOMATIC_THROTTLE_FRACTION = 0.9;

function listMoves([restRecording, ...recordings]: readonly Recording[]): ChannelMove[] {
  return recordings.flatMap(
    (recording) => findChannelMove(restRecording, recording, MAPPED_CHANNEL_INDEXES) ?? [],
  );
}

function evaluateControl(control: Gesture, { recording, passedRecordings }: StageInput): Verdict {
  const move = findChannelMove(passedRecordings[0], recording, MAPPED_CHANNEL_INDEXES);
  if (!move) return 'waiting';

  const { channelIndex, restUs, peakUs } = move;
  if (listMoves(passedRecordings).some((earlier) => earlier.channelIndex === channelIndex)) {
    return { failureId: 'sharedChannel' };
  }
  if (peakUs < restUs) return { failureId: 'reversedChannel' };
  if (peakUs < MIN_FULL_STICK_US) return { failureId: 'shortTravel' };
  if (control === 'throttle') {
    return restUs > MAX_THROTTLE_HOLD_US ? { failureId: 'highThrottleHold' } : 'passed';
  }
  const isOffCentre = Math.abs(restUs - NOMINAL_CENTRE_US) > MAX_CENTRE_ERROR_US;
  return isOffCentre && control !== 'collectiveStick' ? { failureId: 'offCentre' } : 'passed';
}

/** The receiver channels that no control uses become AUX1 to AUX3, in their own order. */
function getMapValues(context: WizardContext, moves: readonly ChannelMove[]): SettingValues {
  const oldChannels = CHANNEL_MAP_LETTERS.map((letter) => requireNumber(context, `map.${letter}`));
  const controlChannels = moves.flatMap(({ channelIndex }) => oldChannels[channelIndex] ?? []);
  const channels = [...controlChannels, ...difference(MAPPED_CHANNEL_INDEXES, controlChannels)];
  return Object.fromEntries(
    CHANNEL_MAP_LETTERS.map((letter, index) => [`map.${letter}`, channels[index] ?? index]),
  );
}

function getThrottleValues(
  context: WizardContext,
  { restUs, peakUs }: ChannelMove,
  sticks: { readonly centreUs: number; readonly deflectionUs: number },
): SettingValues {
  const stopUs = restUs + THROTTLE_STOP_MARGIN_US;
  if (!isVersion23(context)) {
    const armUs = Math.max(requireNumber(context, 'rc_arm_throttle'), stopUs);
    const minUs = Math.max(requireNumber(context, 'rc_min_throttle'), armUs + ARM_THROTTLE_GAP_US);
    const maxUs = Math.min(requireNumber(context, 'rc_max_throttle'), peakUs);
    return { rc_arm_throttle: armUs, rc_min_throttle: minUs, rc_max_throttle: maxUs };
  }
  // From 2.3, 0 selects an automatic limit.
  const automaticRangeUs = AUTOMATIC_THROTTLE_FRACTION * sticks.deflectionUs;
  return {
    rc_min_throttle: stopUs <= sticks.centreUs - automaticRangeUs ? 0 : stopUs,
    rc_max_throttle: peakUs >= sticks.centreUs + automaticRangeUs ? 0 : peakUs,
  };
}

function getStickValues(context: WizardContext, recordings: readonly Recording[]): SettingValues {
  const moves = listMoves(recordings);
  const stickMoves = moves.slice(0, SPRUNG_STICK_COUNT);
  const centreUs = Math.round(meanBy(stickMoves, ({ restUs }) => restUs));
  const deflectionUs = Math.min(...stickMoves.map(({ peakUs }) => peakUs)) - centreUs;
  const throttleMove = moves[CONTROLS.indexOf('throttle')];
  if (!throttleMove) throw new Error(`The stick check has only moveCount=${moves.length}`);
  return {
    ...getMapValues(context, moves),
    rc_center: centreUs,
    rc_deflection: deflectionUs,
    ...getThrottleValues(context, throttleMove, { centreUs, deflectionUs }),
  };
}

/** Finds the channel, the direction and the travel of each control. */
export function createStickCheck(context: WizardContext): LiveCheck {
  return {
    stages: [
      { id: 'sticksCentred', needsConfirmation: true, evaluate: () => 'passed' },
      ...CONTROLS.map((control) =>
        createGestureStage(control, (input) => evaluateControl(control, input)),
      ),
    ],
    getValues: (recordings) => getStickValues(context, recordings),
  };
}
