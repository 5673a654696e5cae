import { omit, range } from 'es-toolkit';
import type { ApiVersion } from '../../apiVersion';
import { getThrottleRange } from '../../radio/throttleRange';
import { convertRates } from '../../rates/convertRates';
import { getProfileValues, getRateProfile } from '../../rates/rateProfile';
import { getCatalog } from '../../settings/catalog';
import { formatAddressId, getNumber } from '../../settings/settingValues';
import type { AddressId, SettingKey, SettingValues } from '../../settings/settingValues';
import type { BackupContent } from '../backup';

const BANKS = range(6);
const BATTERY_PROFILES = range(6);
const FINE_PRECOMP_PID_MODE = 4;
const DEFAULT_PID_MODE = 3;

/** Between 2.2 and later versions, these keep their name but have no equivalent value. */
const REDEFINED_KEYS = ['cyclic_ring', 'pid_process_denom', 'filter_process_denom'];

const RENAMED_KEYS: Readonly<Record<SettingKey, SettingKey>> = {
  gov_zero_throttle_timeout: 'gov_throttle_hold_timeout',
  gov_throttle_hold_timeout: 'gov_zero_throttle_timeout',
};

/** Each mode maps to the other version's mode that leaves head speed to the same device. */
const RENAMED_OPTIONS: Readonly<Record<SettingKey, Readonly<Record<string, string>>>> = {
  gov_mode: {
    PASSTHROUGH: 'DIRECT',
    STANDARD: 'ELECTRIC',
    MODE1: 'ELECTRIC',
    MODE2: 'ELECTRIC',
    LIMIT: 'PASSTHROUGH',
    DIRECT: 'PASSTHROUGH',
    ELECTRIC: 'MODE1',
    NITRO: 'MODE1',
  },
};

/** Most meanings changed between API 12.8 and 12.9. */
export function crossesRedesign(sourceVersion: ApiVersion, targetVersion: ApiVersion): boolean {
  return (sourceVersion === '12.8') !== (targetVersion === '12.8');
}

export function isRedefinedKey(key: SettingKey): boolean {
  return REDEFINED_KEYS.includes(key);
}

export function findRenamedKey(key: SettingKey): SettingKey | undefined {
  return RENAMED_KEYS[key];
}

export function findRenamedOption(key: SettingKey, optionName: string): string | undefined {
  return RENAMED_OPTIONS[key]?.[optionName];
}

export function hasRotorflightRates(values: SettingValues): boolean {
  return BANKS.some((bank) => getRateProfile(values, bank)?.type === 'ROTORFLIGHT');
}

/** 2.2 lacks the Rotorflight rates type. Actual rates come nearest to its curves. */
function convertRotorflightRates(values: SettingValues): SettingValues {
  const entries = BANKS.flatMap((bank) => {
    const profile = getRateProfile(values, bank);
    if (profile?.type !== 'ROTORFLIGHT') return [];
    return Object.entries(getProfileValues(convertRates(profile, 'ACTUAL', '12.8'), bank));
  });
  return Object.fromEntries(entries);
}

/** From 2.3, an end of 0 follows from the stick's centre and deflection. 2.2 needs the pulse. */
function resolveAutomaticThrottleRange(values: SettingValues): SettingValues {
  const throttleRange = getThrottleRange(values);
  if (!throttleRange) return {};
  return { rc_min_throttle: throttleRange.minUs, rc_max_throttle: throttleRange.maxUs };
}

/** PID mode 4, which 2.2 lacks, counts this cutoff in 0.1 Hz instead of 1 Hz. */
function convertPrecompCutoffs(values: SettingValues): SettingValues {
  const entries = BANKS.flatMap((bank) => {
    const cutoff = getNumber(values, 'yaw_precomp_cutoff', bank);
    const isFine = getNumber(values, 'pid_mode', bank) === FINE_PRECOMP_PID_MODE;
    if (cutoff === undefined || !isFine) return [];
    return [
      [formatAddressId({ key: 'yaw_precomp_cutoff', bank }), Math.round(cutoff / 10)] as const,
    ];
  });
  return Object.fromEntries(entries);
}

/** On 2.2 only the CLI reaches the PID mode, and it decides what the other PID values mean. */
function getPidModes({ values, cliSettings }: BackupContent): SettingValues {
  const entries = BANKS.filter((bank) => getNumber(values, 'roll_p_gain', bank) !== undefined)
    .map((bank) => formatAddressId({ key: 'pid_mode', bank }))
    .map((addressId) => [addressId, Number(cliSettings[addressId] ?? DEFAULT_PID_MODE)] as const);
  return Object.fromEntries(entries);
}

/** Returns the values that replace the source's own, in the target version's terms. */
export function getRedesignedValues(source: BackupContent, targetVersion: ApiVersion) {
  if (!crossesRedesign(source.apiVersion, targetVersion)) return {};
  if (targetVersion !== '12.8') return getPidModes(source);
  return {
    ...convertRotorflightRates(source.values),
    ...resolveAutomaticThrottleRange(source.values),
    ...convertPrecompCutoffs(source.values),
  };
}

/**
 * Successive versions turn single battery values into one per battery profile. A single value
 * applies to every profile; in the other direction the active profile's value is kept.
 */
export function reshapeBatteryValues(source: BackupContent, targetVersion: ApiVersion) {
  const targetCatalog = getCatalog(targetVersion);
  const activeSuffix = `[${getNumber(source.values, 'bat_profile') ?? 0}]`;
  const reshapedValues: Record<AddressId, number> = {};
  const replacedKeys: SettingKey[] = [];
  for (const { key, page } of getCatalog(source.apiVersion).values()) {
    const value = getNumber(source.values, key);
    if (page !== 'battery' || value === undefined || targetCatalog.has(key)) continue;
    if (targetCatalog.has(`${key}[0]`)) {
      for (const profile of BATTERY_PROFILES) reshapedValues[`${key}[${profile}]`] = value;
      replacedKeys.push(key);
    } else if (key.endsWith(activeSuffix)) {
      reshapedValues[key.slice(0, -activeSuffix.length)] = value;
      replacedKeys.push(key);
    }
  }
  return { reshapedValues, otherValues: omit(source.values, replacedKeys) as SettingValues };
}
