import { range } from 'es-toolkit';
import { MODE_RANGE_COUNT } from '../settings/identifiers/modes';
import { MissingDataError, type SetupReader } from './setupReader';
import type { Problem, SetupRule } from './setupRule';

const THROTTLE_FAILSAFE = 'rxfail.4';
const THROTTLE_DEADBAND_US = 5;
const AUTOMATIC_THROTTLE_RANGE = 0.9;
/** A range boundary counts 5 µs steps from 1500 µs; a switch sends about 1000 to 2000 µs. */
const SWITCH_END_STEP = 100;

function listModeRanges(reader: SetupReader, modeName: string) {
  return range(MODE_RANGE_COUNT)
    .map((index) => `aux.${index}`)
    .map((row) => ({
      row,
      start: reader.getNumber(`${row}.range_start`),
      end: reader.getNumber(`${row}.range_end`),
      channel: reader.getNumber(`${row}.aux_channel`),
      isLinked: reader.isOn(`${row}.linked_mode_id`),
    }))
    .filter(({ start, end, isLinked }) => start < end || isLinked)
    .filter(({ row }) => reader.hasOption(`${row}.mode_id`, modeName));
}

function hasSwitch(reader: SetupReader, modeName: string): boolean {
  return listModeRanges(reader, modeName).length > 0;
}

function findPermanentArmRange(reader: SetupReader): Problem | null {
  const armRange = listModeRanges(reader, 'ARM').find(
    ({ start, end }) => start <= -SWITCH_END_STEP && end >= SWITCH_END_STEP,
  );
  return armRange ? { settingKey: `${armRange.row}.range_start` } : null;
}

function findRescueOverlap(reader: SetupReader): Problem | null {
  const armRanges = listModeRanges(reader, 'ARM');
  const rescueRange = listModeRanges(reader, 'RESCUE').find((rescue) =>
    armRanges.some(
      (arm) => arm.channel === rescue.channel && arm.start < rescue.end && rescue.start < arm.end,
    ),
  );
  return rescueRange ? { settingKey: `${rescueRange.row}.range_start` } : null;
}

/** Returns the pulse below which the firmware takes the throttle as off. */
function getThrottleStopUs(reader: SetupReader): number {
  if (reader.isVersion22) return reader.getNumber('rc_arm_throttle') + THROTTLE_DEADBAND_US;
  const minThrottleUs = reader.isOn('rc_min_throttle')
    ? reader.getNumber('rc_min_throttle')
    : reader.getNumber('rc_center') - AUTOMATIC_THROTTLE_RANGE * reader.getNumber('rc_deflection');
  return minThrottleUs - THROTTLE_DEADBAND_US;
}

function findRunningFailsafe(reader: SetupReader): Problem | null {
  const modeKey = `${THROTTLE_FAILSAFE}.mode`;
  const valueKey = `${THROTTLE_FAILSAFE}.value`;
  if (reader.hasOption(modeKey, 'h')) return { settingKey: modeKey };
  return reader.hasOption(modeKey, 's') && reader.getNumber(valueKey) >= getThrottleStopUs(reader)
    ? { settingKey: valueKey }
    : null;
}

function findHighThrottle(reader: SetupReader): Problem | null {
  // With the transmitter off, the receiver sends channels of its own and the flag stays clear.
  const hasNoSignal = reader.hasArmingFlag('RX_FAILSAFE') || reader.input.transmitter === 'off';
  if (hasNoSignal) throw new MissingDataError('transmitter');
  if (!reader.hasArmingFlag('THROTTLE')) return null;
  return { settingKey: reader.isVersion22 ? 'rc_arm_throttle' : 'rc_min_throttle' };
}

export const RADIO_RULES = [
  { id: 'throttleFailsafe', level: 'stop', findProblem: findRunningFailsafe },
  {
    id: 'armSwitch',
    level: 'stop',
    findProblem: (reader) => (hasSwitch(reader, 'ARM') ? null : { settingKey: 'aux.0.mode_id' }),
  },
  { id: 'armRange', level: 'stop', findProblem: findPermanentArmRange },
  { id: 'rescueOverlap', level: 'stop', findProblem: findRescueOverlap },
  { id: 'throttleHold', level: 'stop', findProblem: findHighThrottle },
  {
    id: 'rescueOff',
    level: 'stop',
    bankKind: 'pid',
    findProblem: (reader) =>
      hasSwitch(reader, 'RESCUE') && reader.hasOption('rescue_mode', 'OFF')
        ? { settingKey: 'rescue_mode' }
        : null,
  },
  {
    id: 'rescueSwitch',
    level: 'warn',
    bankKind: 'pid',
    findProblem: (reader) =>
      !hasSwitch(reader, 'RESCUE') && !reader.hasOption('rescue_mode', 'OFF')
        ? { settingKey: 'aux.0.mode_id' }
        : null,
  },
  {
    id: 'loggingSwitch',
    level: 'warn',
    findProblem: (reader) =>
      reader.hasOption('blackbox_mode', 'NORMAL', 'SWITCH') && !hasSwitch(reader, 'BLACKBOX')
        ? { settingKey: 'blackbox_mode' }
        : null,
  },
] as const satisfies readonly SetupRule[];
