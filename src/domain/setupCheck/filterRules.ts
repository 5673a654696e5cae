import { range } from 'es-toolkit';
import { holdsHeadSpeed } from './motorRules';
import { requireData, type SetupReader } from './setupReader';
import type { Problem, SetupRule } from './setupRule';

const MIN_LOW_PASS_HZ = 60;
const MIN_NOTCH_Q = 20;
const RPM_NOTCH_COUNT = 16;
const MAX_DYNAMIC_NOTCH_HZ = 250;
const SLOW_LOOP_RATE_HZ = 1000;
const SECONDS_PER_MINUTE = 60;

function findSlowLowPass(reader: SetupReader): Problem | null {
  const settingKey = ['gyro_lpf1', 'gyro_lpf2']
    .filter((filter) => !reader.hasOption(`${filter}_type`, 'NONE'))
    .map((filter) => `${filter}_static_hz`)
    .find((key) => reader.isOn(key) && reader.getNumber(key) < MIN_LOW_PASS_HZ);
  return settingKey ? { settingKey } : null;
}

function hasDynamicNotches(reader: SetupReader): boolean {
  return reader.isOn('feature.DYN_NOTCH') && reader.isOn('dyn_notch_count');
}

function listRpmNotchQKeys(reader: SetupReader): string[] {
  if (!reader.isOn('feature.RPM_FILTER')) return [];
  if (!reader.hasOption('gyro_rpm_notch_preset', 'CUSTOM')) return [];
  return ['roll', 'pitch', 'yaw']
    .flatMap((axis) => range(RPM_NOTCH_COUNT).map((index) => `${axis}[${index}]`))
    .filter((notch) => reader.isOn(`gyro_rpm_notch_source_${notch}`))
    .map((notch) => `gyro_rpm_notch_q_${notch}`);
}

function findWideNotch(reader: SetupReader): Problem | null {
  const qKeys = [
    ...(hasDynamicNotches(reader) ? ['dyn_notch_q'] : []),
    ...listRpmNotchQKeys(reader),
  ];
  const settingKey = qKeys.find((key) => reader.isOn(key) && reader.getNumber(key) < MIN_NOTCH_Q);
  return settingKey ? { settingKey } : null;
}

function findUnfilteredRotor(reader: SetupReader): Problem | null {
  if (!reader.isOn('feature.RPM_FILTER')) return null;
  const headSpeed = holdsHeadSpeed(reader) ? reader.getNumber('gov_headspeed') : undefined;
  const rotorHz = requireData(headSpeed, 'unreported') / SECONDS_PER_MINUTE;
  const settingKey = 'gyro_rpm_notch_min_hz';
  return reader.getNumber(settingKey) > rotorHz ? { settingKey } : null;
}

/** MSP does not report the filter rate, which is the PID loop's unless the CLI has changed it. */
function findHighDynamicNotch(reader: SetupReader): Problem | null {
  const settingKey = 'dyn_notch_max_hz';
  if (!hasDynamicNotches(reader) || reader.getNumber(settingKey) <= MAX_DYNAMIC_NOTCH_HZ) {
    return null;
  }
  const gyroRateHz = requireData(reader.input.gyroRateHz, 'connection');
  const loopRateHz = gyroRateHz / reader.getNumber('pid_process_denom');
  return loopRateHz <= SLOW_LOOP_RATE_HZ ? { settingKey } : null;
}

export const FILTER_RULES = [
  { id: 'lowPassCutoff', level: 'warn', findProblem: findSlowLowPass },
  { id: 'notchWidth', level: 'warn', findProblem: findWideNotch },
  { id: 'rpmNotchMinimum', level: 'warn', bankKind: 'pid', findProblem: findUnfilteredRotor },
  { id: 'dynamicNotchMaximum', level: 'warn', findProblem: findHighDynamicNotch },
] as const satisfies readonly SetupRule[];
