import {
  diffValues,
  getNumber,
  type SettingChange,
  type SettingValues,
} from '../settings/settingValues';

/** 1 kHz, with a margin for loops that run below their nominal rate. */
const MIN_LOG_RATE_HZ = 950;
const ARMED_MODE = 2;
/** Off, and normal, which records only with a black box switch. */
const UNRELIABLE_MODES = [0, 1];
const NEEDED_FIELD_GROUPS = [
  'command',
  'setpoint',
  'attitude',
  'gyro_raw',
  'gyro',
  'battery',
  'rpm',
  'motors',
  'governor',
];

/** Returns the changes that make the next flight's log usable for every analysis. */
export function getRecordingChanges(values: SettingValues, pidLoopRateHz: number): SettingChange[] {
  const targets: Record<string, number> = Object.fromEntries(
    NEEDED_FIELD_GROUPS.map((group) => [`blackbox_log_${group}`, 1]),
  );
  if (UNRELIABLE_MODES.includes(getNumber(values, 'blackbox_mode') ?? ARMED_MODE)) {
    targets.blackbox_mode = ARMED_MODE;
  }
  if (pidLoopRateHz / (getNumber(values, 'blackbox_rate_denom') ?? 1) < MIN_LOG_RATE_HZ) {
    targets.blackbox_rate_denom = Math.max(Math.floor(pidLoopRateHz / MIN_LOG_RATE_HZ), 1);
  }
  return diffValues(values, targets);
}
