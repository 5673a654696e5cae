import { mapKeys, pickBy, range } from 'es-toolkit';
import type { ApiVersion } from '../../apiVersion';
import { getDefaultValues } from '../../settings/catalog';
import { formatAddressId, parseAddressId, type SettingValues } from '../../settings/settingValues';
import type { CliSettings } from '../backup';
import { mayHaveBoardDefault } from '../boardSettings';
import { CLI_ONLY_DEFAULTS } from './cliOnlyDefaults';

const BANK_COUNT = 6;

/** The values that a diff implies by not naming them. */
export function getImpliedValues(apiVersion: ApiVersion): SettingValues {
  return pickBy(
    getDefaultValues(apiVersion),
    (_value, addressId) => !mayHaveBoardDefault(parseAddressId(addressId).key),
  ) as SettingValues;
}

export function getImpliedCliSettings(apiVersion: ApiVersion): CliSettings {
  const { global, pid, rate } = CLI_ONLY_DEFAULTS[apiVersion];
  const bankEntries = range(BANK_COUNT).flatMap((bank) =>
    Object.entries(mapKeys({ ...pid, ...rate }, (_text, key) => formatAddressId({ key, bank }))),
  );
  return { ...global, ...Object.fromEntries(bankEntries) };
}

/**
 * Firmware older than 2.2 has other defaults, so its diffs imply almost nothing. The rates type
 * and the expos are the same in every 2.x release before 2.3, and a curve cannot be drawn without.
 */
export function getImpliedLegacyValues(): SettingValues {
  return pickBy(getDefaultValues('12.8'), (_value, addressId) =>
    /^(rates_type|\w+_expo)@/.test(addressId),
  ) as SettingValues;
}
