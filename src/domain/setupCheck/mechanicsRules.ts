import { range } from 'es-toolkit';
import { FACTORY_MIXER_RATE } from '../bench/calibration';
import { SWASH_DEGREES_PER_COUNT } from '../bench/holdTarget';
import {
  isPulseSuitable,
  MAX_CENTRE_TRIM_US,
  SERVO_FLAGS,
  SERVO_TYPES,
  SWASH_SERVO_NUMBERS,
} from '../bench/servoTypes';
import { computeAxisOutput } from '../rates/rateCurve';
import { getRateProfile } from '../rates/rateProfile';
import { MAX_PWM_SERVO_COUNT } from '../settings/identifiers/servos';
import { requireData, type SetupReader } from './setupReader';
import type { Problem, SetupRule } from './setupRule';

const SWASH_RATE_KEYS = ['mixer_input.SC.rate', 'mixer_input.SR.rate', 'mixer_input.SP.rate'];
const RESCUE_COLLECTIVE_KEYS = [
  'rescue_pull_up_collective',
  'rescue_climb_collective',
  'rescue_hover_collective',
];
/** At boot the firmware lowers a servo's rate until its longest pulse fills 95 % of the period. */
const MAX_PULSE_US_PER_SECOND = 950_000;
const ROUNDING_MARGIN_DEGREES = 0.05;

/** Every board has servo 1, so its absence means that the servos have not been read. */
function listServoNumbers({ input }: SetupReader): number[] {
  return range(1, MAX_PWM_SERVO_COUNT + 1).filter(
    (servoNumber) => servoNumber === 1 || `servo.${servoNumber}.mid` in input.values,
  );
}

/** Returns the servos that lift the swashplate together. */
function listSwashServoNumbers(reader: SetupReader): number[] {
  return reader.hasOption('swash_type', 'CP120', 'CP135', 'CP140') ? SWASH_SERVO_NUMBERS : [];
}

function createServoProblem(servoNumber: number | undefined, column: string): Problem | null {
  if (servoNumber === undefined) return null;
  return { settingKey: `servo.${servoNumber}.${column}`, servoNumber };
}

function findNarrowBandOvertravel(reader: SetupReader): Problem | null {
  const { narrowBand, standard } = SERVO_TYPES;
  const servoNumber = listServoNumbers(reader).find((candidate) => {
    const getSize = (column: string) => Math.abs(reader.getNumber(`servo.${candidate}.${column}`));
    const hasStandardTravel =
      Math.max(getSize('min'), getSize('max')) >= standard.travelUs ||
      Math.max(getSize('rneg'), getSize('rpos')) >= standard.scaleUs;
    return (
      Math.abs(getSize('mid') - narrowBand.centreUs) <= MAX_CENTRE_TRIM_US && hasStandardTravel
    );
  });
  return createServoProblem(servoNumber, 'max');
}

function findServoTypeMismatch(reader: SetupReader): Problem | null {
  const declaredTypes = requireData(reader.input.declaredServoTypes, 'dataSheet');
  const servoNumber = listServoNumbers(reader).find((candidate) => {
    const typeId = declaredTypes[candidate];
    if (!typeId) return false;
    const getValue = (column: string) => reader.getNumber(`servo.${candidate}.${column}`);
    return !isPulseSuitable(typeId, getValue('mid'), getValue('rate'));
  });
  return createServoProblem(servoNumber, 'mid');
}

/** MSP does not report the timers. The swashplate servos share one on the common boards. */
function findLoweredServoRate(reader: SetupReader): Problem | null {
  const getRate = (servoNumber: number) => reader.getNumber(`servo.${servoNumber}.rate`);
  const getLongestPulseUs = (servoNumber: number) =>
    reader.getNumber(`servo.${servoNumber}.mid`) + reader.getNumber(`servo.${servoNumber}.max`);
  const swashServoNumbers = listSwashServoNumbers(reader);
  const lowestSwashRate = Math.min(...swashServoNumbers.map(getRate));

  const servoNumber = listServoNumbers(reader).find(
    (candidate) =>
      (swashServoNumbers.includes(candidate) && getRate(candidate) > lowestSwashRate) ||
      getRate(candidate) * getLongestPulseUs(candidate) > MAX_PULSE_US_PER_SECOND,
  );
  return createServoProblem(servoNumber, 'rate');
}

function findGeometryMismatch(reader: SetupReader): Problem | null {
  const servoNumbers = listSwashServoNumbers(reader);
  const uncorrectedNumbers = servoNumbers.filter(
    (candidate) =>
      (reader.getNumber(`servo.${candidate}.flags`) & SERVO_FLAGS.geometryCorrection) === 0,
  );
  const isUniform = uncorrectedNumbers.length === servoNumbers.length;
  return isUniform ? null : createServoProblem(uncorrectedNumbers[0], 'flags');
}

function listCollectiveLimits(reader: SetupReader): number[] {
  return [reader.getNumber('mixer_input.SC.max'), -reader.getNumber('mixer_input.SC.min')];
}

function findClippedStickCollective(reader: SetupReader): Problem | null {
  const profile = requireData(getRateProfile(reader.input.values, reader.bank), 'values');
  const limitDegrees = Math.min(...listCollectiveLimits(reader)) * SWASH_DEGREES_PER_COUNT;
  if (computeAxisOutput(profile, 'collective', 1) <= limitDegrees + ROUNDING_MARGIN_DEGREES) {
    return null;
  }
  return { settingKey: profile.type === 'ACTUAL' ? 'collective_srate' : 'collective_rc_rate' };
}

/** Rescue collective has the scale of the mixer input. */
function findClippedRescueCollective(reader: SetupReader): Problem | null {
  if (reader.hasOption('rescue_mode', 'OFF')) return null;
  const limit = reader.getNumber('mixer_input.SC.max');
  const settingKey = RESCUE_COLLECTIVE_KEYS.find((key) => reader.getNumber(key) > limit);
  return settingKey ? { settingKey } : null;
}

export const MECHANICS_RULES = [
  {
    id: 'override',
    level: 'stop',
    findProblem: ({ input }) =>
      requireData(input.hasOverride, 'connection') ? { settingKey: null } : null,
  },
  { id: 'narrowBandTravel', level: 'stop', findProblem: findNarrowBandOvertravel },
  { id: 'servoType', level: 'stop', findProblem: findServoTypeMismatch },
  {
    id: 'swashCalibration',
    level: 'stop',
    findProblem: (reader) => {
      const settingKey = SWASH_RATE_KEYS.find(
        (key) => Math.abs(reader.getNumber(key)) === FACTORY_MIXER_RATE,
      );
      return settingKey ? { settingKey } : null;
    },
  },
  {
    id: 'levelCalibration',
    level: 'stop',
    findProblem: (reader) =>
      reader.hasArmingFlag('ACC_CALIBRATION') ? { settingKey: 'acc_trim_roll' } : null,
  },
  { id: 'servoRate', level: 'warn', findProblem: findLoweredServoRate },
  { id: 'geometryFlags', level: 'warn', findProblem: findGeometryMismatch },
  {
    id: 'stickCollective',
    level: 'warn',
    bankKind: 'rate',
    findProblem: findClippedStickCollective,
  },
  {
    id: 'rescueCollective',
    level: 'warn',
    bankKind: 'pid',
    findProblem: findClippedRescueCollective,
  },
  {
    id: 'totalLimitOff',
    level: 'warn',
    findProblem: (reader) =>
      reader.isOn('swash_pitch_limit') ? null : { settingKey: 'swash_pitch_limit' },
  },
  {
    id: 'totalLimitLow',
    level: 'warn',
    findProblem: (reader) =>
      reader.isOn('swash_pitch_limit') &&
      reader.getNumber('swash_pitch_limit') <= Math.max(...listCollectiveLimits(reader))
        ? { settingKey: 'swash_pitch_limit' }
        : null,
  },
] as const satisfies readonly SetupRule[];
