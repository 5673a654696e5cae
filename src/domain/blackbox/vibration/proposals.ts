import { clamp } from 'es-toolkit';

import { CUSTOM_PRESET } from '../../filters/rpmNotches';
import { getNumber, type SettingKey, type SettingValues } from '../../settings/settingValues';
import { getHeaderNumbers, type LogHeader } from '../decoder/logHeader';
import { HEADER_FEATURE_BITS } from '../headerSettings';
import type { Preset } from './notchCoverage';
import type { Proposal, WithheldReason } from './verdict';

const MEDIUM_PRESET = 2;
const HIGHEST_PRESET = 3;
const MIN_RPM_NOTCH_HZ = 10;
const RPM_NOTCH_MARGIN = 0.8;
/** Below this log rate, a peak can be an alias of a line that a fixed filter would miss. */
const MIN_LOG_RATE_HZ = 900;
const MIN_STATIC_NOTCH_HZ = 60;
const MAX_STATIC_NOTCH_RATE_RATIO = 0.45;
/** Cutoff ÷ centre for a Q of 3.1, and for the lowest advised Q of 2.0. */
const STATIC_NOTCH_CUTOFF_RATIO = 0.85;
const MIN_STATIC_NOTCH_CUTOFF_RATIO = 0.79;
const MAX_DYNAMIC_NOTCH_LOOP_PERIOD_US = 1000;
const MIN_DYNAMIC_NOTCH_Q = 20;
const MIN_LOW_PASS_HZ = 80;
const LOW_PASS_STEP_RATIO = 0.9;
const MAX_FILTER_HZ = 1000;

type Target = readonly [key: SettingKey, value: number, limitMin: number, limitMax: number];

function withholdProposal(withheldReason: WithheldReason): Proposal {
  return { changes: [], withheldReason };
}

function proposeTargets(values: SettingValues, targets: readonly Target[]): Proposal {
  const changes = [];
  for (const [key, value, limitMin, limitMax] of targets) {
    const oldValue = getNumber(values, key);
    if (oldValue === undefined) return withholdProposal('settingsUnknown');
    const newValue = clamp(value, limitMin, limitMax);
    if (newValue === oldValue) continue;
    changes.push({ key, bank: null, oldValue, newValue, limitMin, limitMax });
  }
  return changes.length > 0 ? { changes, withheldReason: null } : withholdProposal('atLimit');
}

export function isRpmFilterEnabled(values: SettingValues): boolean {
  return getNumber(values, 'feature.RPM_FILTER') === 1;
}

/** With only serial ESC telemetry as the RPM source, the RPM filter blocks arming. */
function hasFastRpmSource(header: LogHeader, values: SettingValues): boolean {
  const [features = 0] = getHeaderNumbers(header, 'features');
  const frequencySensor =
    getNumber(values, 'feature.FREQ_SENSOR') ??
    (features >>> HEADER_FEATURE_BITS['feature.FREQ_SENSOR']) & 1;
  const dshot = getNumber(values, 'dshot_bidir') ?? getHeaderNumbers(header, 'dshot_bidir')[0];
  return frequencySensor === 1 || dshot === 1;
}

export function proposeRpmFilter(header: LogHeader, values: SettingValues): Proposal {
  if (!hasFastRpmSource(header, values)) return withholdProposal('noFastRpmSource');
  return proposeTargets(values, [
    ['feature.RPM_FILTER', 1, 0, 1],
    ['gyro_rpm_notch_preset', MEDIUM_PRESET, 1, HIGHEST_PRESET],
  ]);
}

export function proposeNotchMinimum(values: SettingValues, lowestHeadSpeedRpm: number): Proposal {
  const currentHz = getNumber(values, 'gyro_rpm_notch_min_hz') ?? 0;
  if (currentHz <= MIN_RPM_NOTCH_HZ) return withholdProposal('atLimit');
  const proposedHz = Math.floor((RPM_NOTCH_MARGIN * lowestHeadSpeedRpm) / 60);
  return proposeTargets(values, [
    ['gyro_rpm_notch_min_hz', proposedHz, MIN_RPM_NOTCH_HZ, currentHz],
  ]);
}

export function proposePreset(values: SettingValues, preset: Preset): Proposal {
  const currentPreset = getNumber(values, 'gyro_rpm_notch_preset') ?? CUSTOM_PRESET;
  if (currentPreset === CUSTOM_PRESET) return withholdProposal('customNotchTable');
  return proposeTargets(values, [['gyro_rpm_notch_preset', preset, currentPreset, HIGHEST_PRESET]]);
}

export function proposeStaticNotch(
  values: SettingValues,
  frequencyHz: number,
  logRateHz: number,
): Proposal {
  if (logRateHz < MIN_LOG_RATE_HZ) return withholdProposal('logRateTooLow');
  const centerHz = Math.round(frequencyHz);
  const maxHz = Math.min(Math.floor(MAX_STATIC_NOTCH_RATE_RATIO * logRateHz), MAX_FILTER_HZ);
  if (centerHz < MIN_STATIC_NOTCH_HZ || centerHz > maxHz) {
    return withholdProposal('frequencyOutOfRange');
  }
  const notch = ['gyro_notch1', 'gyro_notch2'].find((name) => values[`${name}_hz`] === 0);
  if (!notch) return withholdProposal('noFreeNotch');

  const cutoffHz = Math.round(STATIC_NOTCH_CUTOFF_RATIO * centerHz);
  const minCutoffHz = Math.ceil(MIN_STATIC_NOTCH_CUTOFF_RATIO * centerHz);
  return proposeTargets(values, [
    [`${notch}_hz`, centerHz, MIN_STATIC_NOTCH_HZ, maxHz],
    [`${notch}_cutoff`, cutoffHz, minCutoffHz, centerHz - 1],
  ]);
}

export function proposeDynamicNotch(
  { loopPeriodUs }: LogHeader,
  values: SettingValues,
  frequencyHz: number,
): Proposal {
  const minHz = getNumber(values, 'dyn_notch_min_hz');
  const maxHz = getNumber(values, 'dyn_notch_max_hz');
  const notchQ = getNumber(values, 'dyn_notch_q');
  if (minHz === undefined || maxHz === undefined || notchQ === undefined || loopPeriodUs === 0) {
    return withholdProposal('settingsUnknown');
  }
  if (loopPeriodUs > MAX_DYNAMIC_NOTCH_LOOP_PERIOD_US) return withholdProposal('loopRateTooLow');
  if (frequencyHz < minHz || frequencyHz > maxHz) return withholdProposal('frequencyOutOfRange');
  if (notchQ < MIN_DYNAMIC_NOTCH_Q) return withholdProposal('notchTooWide');
  return proposeTargets(values, [
    ['feature.DYN_NOTCH', 1, 0, 1],
    isRpmFilterEnabled(values) ? ['dyn_notch_count', 2, 2, 4] : ['dyn_notch_count', 4, 4, 6],
  ]);
}

export function proposeLowPass(values: SettingValues, logRateHz: number): Proposal {
  if (logRateHz < MIN_LOG_RATE_HZ) return withholdProposal('logRateTooLow');
  if (getNumber(values, 'gyro_lpf1_dyn_min_hz')) return withholdProposal('dynamicLowPass');
  const currentHz = getNumber(values, 'gyro_lpf1_static_hz') ?? 0;
  const isOff = getNumber(values, 'gyro_lpf1_type') === 0;
  if (isOff || currentHz <= MIN_LOW_PASS_HZ) return withholdProposal('atLimit');
  const proposedHz = Math.round(LOW_PASS_STEP_RATIO * currentHz);
  return proposeTargets(values, [['gyro_lpf1_static_hz', proposedHz, MIN_LOW_PASS_HZ, currentHz]]);
}
