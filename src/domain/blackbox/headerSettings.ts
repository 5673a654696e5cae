import { minBy, range } from 'es-toolkit';

import type { ApiVersion } from '../apiVersion';
import { NOTCH_INDEXES } from '../filters/rpmNotches';
import { getCatalog } from '../settings/catalog';
import {
  type BankKind,
  type BankPair,
  diffValues,
  formatAddressId,
  type SettingKey,
  type SettingValues,
} from '../settings/settingValues';
import { getHeaderNumbers, type LogHeader } from './decoder/logHeader';
import { AXES } from './flight';

/** The setting keys of each header line, in the order of the line's numbers. */
export type HeaderKeys = Readonly<Record<string, readonly SettingKey[]>>;

const listAxisKeys = (suffix: string) => AXES.map((axis) => `${axis}_${suffix}`);
const listArrayKeys = (name: string, length: number) =>
  range(length).map((index) => `${name}[${index}]`);
const listGainKeys = (prefix: string, terms: string[]) => terms.map((term) => `${prefix}_${term}`);
const mapNamesToThemselves = (names: string[]) =>
  Object.fromEntries(names.map((name) => [name, [name]]));

const PID_TERMS = ['p_gain', 'i_gain', 'd_gain', 'f_gain', 'b_gain'];
const CUTOFF_TERMS = ['gyro_cutoff', 'd_cutoff', 'b_cutoff'];
const RPM_NOTCH_ARRAYS = ['source', 'center', 'q'].flatMap((property) =>
  AXES.map((axis) => `gyro_rpm_notch_${property}_${axis}`),
);

const RATE_KEYS: HeaderKeys = {
  rates_type: ['rates_type'],
  rc_rates: listAxisKeys('rc_rate'),
  rc_expo: listAxisKeys('expo'),
  rates: listAxisKeys('srate'),
  response_time: listAxisKeys('response'),
  accel_limit: listAxisKeys('accel_limit'),
};

const PID_KEYS: HeaderKeys = {
  ...Object.fromEntries(AXES.map((axis) => [`${axis}PID`, listGainKeys(axis, PID_TERMS)])),
  ...Object.fromEntries(AXES.map((axis) => [`${axis}BW`, listGainKeys(axis, CUTOFF_TERMS)])),
  levelPID: ['angle_level_strength', 'angle_level_limit', 'horizon_level_strength'],
  govPID: ['gov_p_gain', 'gov_i_gain', 'gov_d_gain', 'gov_f_gain', 'gov_gain'],
  iterm_relax_type: ['iterm_relax_type'],
  iterm_relax_cutoff: listArrayKeys('iterm_relax_cutoff', 3),
  error_limit: listArrayKeys('error_limit', 3),
  error_decay: ['error_decay_time_cyclic', 'error_decay_limit_cyclic'],
  error_decay_ground: ['error_decay_time_ground'],
  cyclic_coupling: listGainKeys('cyclic_cross_coupling', ['gain', 'ratio', 'cutoff']),
  yaw_stop_gain: ['yaw_cw_stop_gain', 'yaw_ccw_stop_gain'],
  master_gain: ['cyclic_master_gain', 'yaw_master_gain'],
  yaw_precomp: ['yaw_precomp_cutoff', 'yaw_cyclic_ff_gain', 'yaw_collective_ff_gain'],
  yaw_inertia_precomp: ['yaw_inertia_precomp_gain', 'yaw_inertia_precomp_cutoff'],
  yaw_tta: ['gov_tta_gain', 'gov_tta_limit'],
  hsi_gain: ['roll_o_gain', 'pitch_o_gain'],
  hsi_limit: listArrayKeys('offset_limit', 2),
  piro_compensation: ['error_rotation'],
  pitch_compensation: ['pitch_collective_ff_gain'],
};

const FILTER_KEYS: HeaderKeys = {
  ...mapNamesToThemselves([
    'gyro_hardware_lpf',
    'gyro_lpf1_type',
    'gyro_lpf1_static_hz',
    'gyro_lpf2_type',
    'gyro_lpf2_static_hz',
    'dyn_notch_count',
    'dyn_notch_q',
    'dyn_notch_min_hz',
    'dyn_notch_max_hz',
    'gyro_rpm_notch_preset',
    'gyro_rpm_notch_min_hz',
  ]),
  gyro_lpf1_dyn_hz: ['gyro_lpf1_dyn_min_hz', 'gyro_lpf1_dyn_max_hz'],
  gyro_notch_hz: ['gyro_notch1_hz', 'gyro_notch2_hz'],
  gyro_notch_cutoff: ['gyro_notch1_cutoff', 'gyro_notch2_cutoff'],
  ...Object.fromEntries(
    RPM_NOTCH_ARRAYS.map((name) => [name, listArrayKeys(name, NOTCH_INDEXES.length)]),
  ),
};

const STICK_KEYS = mapNamesToThemselves(['deadband', 'yaw_deadband']);

const SETUP_KEYS: HeaderKeys = {
  ...mapNamesToThemselves([
    'pid_process_denom',
    'gyro_to_use',
    'dshot_bidir',
    'serialrx_provider',
    'use_unsynced_pwm',
    'motor_pwm_protocol',
    'motor_pwm_rate',
  ]),
  minthrottle: ['min_throttle'],
  maxthrottle: ['max_throttle'],
  collectiveRange: ['mixer_input.SC.min', 'mixer_input.SC.max'],
  vbatcellvoltage: ['vbat_min_cell_voltage', 'vbat_warning_cell_voltage', 'vbat_max_cell_voltage'],
};

const TUNE_KEYS = { ...RATE_KEYS, ...PID_KEYS, ...FILTER_KEYS, ...STICK_KEYS };

export const HEADER_KEYS: HeaderKeys = { ...TUNE_KEYS, ...SETUP_KEYS };

const FILTER_FEATURE_BITS = { 'feature.DYN_NOTCH': 29, 'feature.RPM_FILTER': 30 };

export const HEADER_FEATURE_BITS = {
  ...FILTER_FEATURE_BITS,
  'feature.GOVERNOR': 26,
  'feature.ESC_SENSOR': 27,
  'feature.FREQ_SENSOR': 28,
};

/** A header names neither its banks nor the API version, so the caller supplies them. */
export interface HeaderContext {
  readonly apiVersion: ApiVersion;
  readonly banks: BankPair;
}

/** Returns values by key, without banks. */
function readLines(
  header: LogHeader,
  headerKeys: HeaderKeys,
  featureBits: Record<SettingKey, number>,
): Record<SettingKey, number> {
  const lineEntries = Object.entries(headerKeys).flatMap(([name, keys]) => {
    const numbers = getHeaderNumbers(header, name);
    return keys.map((key, index) => [key, numbers[index] ?? NaN] as const);
  });
  const featureEntries = getHeaderNumbers(header, 'features').flatMap((mask) =>
    Object.entries(featureBits).map(([key, bit]) => [key, (mask >>> bit) & 1] as const),
  );
  return Object.fromEntries(
    [...lineEntries, ...featureEntries].filter(([, value]) => Number.isInteger(value)),
  );
}

function addressValues(
  valuesByKey: Record<SettingKey, number>,
  { apiVersion, banks }: HeaderContext,
): SettingValues {
  const catalog = getCatalog(apiVersion);
  const entries = Object.entries(valuesByKey).flatMap(([key, value]) => {
    const def = catalog.get(key);
    if (!def) return [];
    return [[formatAddressId({ key, bank: def.bankKind && banks[def.bankKind] }), value] as const];
  });
  return Object.fromEntries(entries);
}

/** Every catalog setting that the header holds, for comparing two flights. */
export function getHeaderSettings(header: LogHeader, context: HeaderContext): SettingValues {
  return addressValues(readLines(header, HEADER_KEYS, HEADER_FEATURE_BITS), context);
}

/** The settings to restore for an earlier tune. Leaves out motor, receiver and travel setup. */
export function getHeaderTune(header: LogHeader, context: HeaderContext): SettingValues {
  return addressValues(readLines(header, TUNE_KEYS, FILTER_FEATURE_BITS), context);
}

/** The filter settings, which are all global. */
export function getHeaderFilterSettings(header: LogHeader): SettingValues {
  return readLines(header, FILTER_KEYS, FILTER_FEATURE_BITS);
}

/** Guesses the flown banks: those of `values` that differ least from the header, lowest first. */
export function findClosestBanks(
  header: LogHeader,
  values: SettingValues,
  apiVersion: ApiVersion,
  bankCounts: BankPair,
): BankPair {
  const findBank = (bankKind: BankKind, headerKeys: HeaderKeys) => {
    const valuesByKey = readLines(header, headerKeys, {});
    const countDifferences = (bank: number) => {
      const flown = addressValues(valuesByKey, { apiVersion, banks: { pid: bank, rate: bank } });
      const unreadCount = Object.keys(flown).filter((addressId) => !(addressId in values)).length;
      return unreadCount + diffValues(values, flown).length;
    };
    return minBy(range(bankCounts[bankKind]), countDifferences) ?? 0;
  };
  return { pid: findBank('pid', PID_KEYS), rate: findBank('rate', RATE_KEYS) };
}
