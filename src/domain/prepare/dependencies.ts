import type { ApiVersion } from '../apiVersion';
import { RATE_PROFILE_KEYS, RATES_TYPE_KEY } from '../rates/rateProfile';
import { getCatalog } from '../settings/catalog';
import type { SettingAddress, SettingKey } from '../settings/settingValues';

const TAIL_MODE_KEYS = ['mixer_input.SY.min', 'mixer_input.SY.max', 'tail_center_trim'];
const NOTCH_KEY = /^gyro_rpm_notch_(?:source|center|q)_(\w+\[\d+\])$/;

/** Matches the key prefix of settings that are valid only as a set, such as one table row. */
const SET_PREFIX = /^(?:(?:servo|aux|adjfunc|mixer_rule|rxfail)\.\d+\.|map\.|\w+_gear_ratio\[)/;

function listRelatedKeys(key: SettingKey, apiVersion: ApiVersion): readonly SettingKey[] {
  if (key === RATES_TYPE_KEY) return RATE_PROFILE_KEYS;
  if (RATE_PROFILE_KEYS.includes(key)) return [RATES_TYPE_KEY];
  if (key === 'yaw_precomp_cutoff') return ['pid_mode'];
  if (TAIL_MODE_KEYS.includes(key)) return ['tail_rotor_mode'];

  const notchSuffix = NOTCH_KEY.exec(key)?.[1];
  if (notchSuffix) return ['gyro_rpm_notch_preset', `gyro_rpm_notch_source_${notchSuffix}`];

  const prefix = SET_PREFIX.exec(key)?.[0];
  if (!prefix) return [];
  return [...getCatalog(apiVersion).keys()].filter((otherKey) => otherKey.startsWith(prefix));
}

/** Returns the other settings whose values decide what a value at `address` means. */
export function listDependencies(
  { key, bank }: SettingAddress,
  apiVersion: ApiVersion,
): SettingAddress[] {
  return listRelatedKeys(key, apiVersion)
    .filter((relatedKey) => relatedKey !== key)
    .map((relatedKey) => ({ key: relatedKey, bank }));
}
