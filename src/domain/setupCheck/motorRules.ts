import { range } from 'es-toolkit';
import { HEAD_SPEED_MODES } from '../power/governor';
import { getNumber } from '../settings/settingValues';
import { requireData, type SetupReader } from './setupReader';
import type { Problem, SetupRule } from './setupRule';

const DEFAULT_HEAD_SPEED = 1000;
const PULSE_PROTOCOLS = ['PWM', 'ONESHOT125', 'ONESHOT42', 'MULTISHOT', 'CASTLE'];
const DSHOT_PROTOCOLS = ['DSHOT150', 'DSHOT300', 'DSHOT600', 'PROSHOT1000'];

export function holdsHeadSpeed(reader: SetupReader): boolean {
  return reader.isOn('feature.GOVERNOR') && reader.hasOption('gov_mode', ...HEAD_SPEED_MODES);
}

/** Serial ESC telemetry is too slow to count as a source. */
function findRpmSourceProblem(reader: SetupReader): Problem | null {
  const hasSignal =
    reader.isOn('feature.FREQ_SENSOR') ||
    (reader.isOn('dshot_bidir') && reader.hasOption('motor_pwm_protocol', ...DSHOT_PROTOCOLS));
  if (!hasSignal) return { settingKey: 'feature.FREQ_SENSOR' };
  return reader.isOn('motor_poles[0]') ? null : { settingKey: 'motor_poles[0]' };
}

function findUnsetHeadSpeed(reader: SetupReader): Problem | null {
  if (!holdsHeadSpeed(reader) || reader.getNumber('gov_headspeed') !== DEFAULT_HEAD_SPEED) {
    return null;
  }
  const { values, bankCounts } = reader.input;
  const headSpeeds = range(bankCounts.pid).map((bank) => getNumber(values, 'gov_headspeed', bank));
  const isSetElsewhere = headSpeeds.some((rpm) => rpm !== undefined && rpm !== DEFAULT_HEAD_SPEED);
  if (isSetElsewhere) return { settingKey: 'gov_headspeed' };
  for (const rpm of headSpeeds) requireData(rpm, 'values');
  return null;
}

/** The tail ratio applies only to a tail that the main rotor drives. */
function listGearRatios(reader: SetupReader) {
  const keys = reader.hasOption('tail_rotor_mode', 'VARIABLE')
    ? ['main_rotor_gear_ratio', 'tail_rotor_gear_ratio']
    : ['main_rotor_gear_ratio'];
  return keys.map((key) => ({
    settingKey: `${key}[0]`,
    smallToothCount: reader.getNumber(`${key}[0]`),
    largeToothCount: reader.getNumber(`${key}[1]`),
  }));
}

export const MOTOR_RULES = [
  {
    id: 'governorRpmSource',
    level: 'stop',
    findProblem: (reader) => (holdsHeadSpeed(reader) ? findRpmSourceProblem(reader) : null),
  },
  {
    id: 'rpmFilterSource',
    level: 'stop',
    findProblem: (reader) =>
      reader.isOn('feature.RPM_FILTER') ? findRpmSourceProblem(reader) : null,
  },
  {
    id: 'governorVoltageSource',
    level: 'stop',
    findProblem: (reader) =>
      holdsHeadSpeed(reader) &&
      reader.hasOption('gov_mode', 'MODE2') &&
      reader.hasOption('battery_meter', 'NONE')
        ? { settingKey: 'battery_meter' }
        : null,
  },
  {
    id: 'governorFeature',
    level: 'stop',
    findProblem: (reader) =>
      !reader.hasOption('gov_mode', 'OFF') && !reader.isOn('feature.GOVERNOR')
        ? { settingKey: 'feature.GOVERNOR' }
        : null,
  },
  { id: 'headSpeed', level: 'stop', bankKind: 'pid', findProblem: findUnsetHeadSpeed },
  {
    id: 'tailMotorPin',
    level: 'stop',
    findProblem: (reader) =>
      !reader.hasOption('tail_rotor_mode', 'VARIABLE') &&
      requireData(reader.input.status, 'connection').motorCount < 2
        ? { settingKey: 'tail_rotor_mode' }
        : null,
  },
  {
    id: 'motorStopPulse',
    level: 'stop',
    // `min_throttle` is the pulse at which the ESC starts the motor.
    findProblem: (reader) =>
      reader.hasOption('motor_pwm_protocol', ...PULSE_PROTOCOLS) &&
      reader.getNumber('min_command') >= reader.getNumber('min_throttle')
        ? { settingKey: 'min_command' }
        : null,
  },
  {
    id: 'motorOverride',
    level: 'stop',
    // From 2.3 a motor override expires after 1 s.
    findProblem: ({ isVersion22, input }) =>
      isVersion22 && requireData(input.hasMotorOverride, 'connection')
        ? { settingKey: null }
        : null,
  },
  {
    id: 'gearRatioUnset',
    level: 'warn',
    findProblem: (reader) =>
      listGearRatios(reader).find(
        (ratio) => ratio.smallToothCount === 1 && ratio.largeToothCount === 1,
      ) ?? null,
  },
  {
    id: 'gearRatioOrder',
    level: 'warn',
    findProblem: (reader) =>
      listGearRatios(reader).find((ratio) => ratio.smallToothCount > ratio.largeToothCount) ?? null,
  },
  {
    id: 'tailAssist',
    level: 'warn',
    bankKind: 'pid',
    findProblem: (reader) =>
      (!reader.isOn('feature.GOVERNOR') || reader.hasOption('gov_mode', 'OFF')) &&
      reader.isOn('gov_tta_gain')
        ? { settingKey: 'gov_tta_gain' }
        : null,
  },
] as const satisfies readonly SetupRule[];
