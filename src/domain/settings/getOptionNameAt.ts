import type { ApiVersion } from '../apiVersion';
import { getSettingDef } from './catalog';
import { formatAddressId, type SettingAddress, type SettingValues } from './settingValues';
import { getOptionName } from './valueConversion';

/** Returns the firmware's name for an enum's value, or undefined if it is unread or unknown. */
export function getOptionNameAt(
  values: SettingValues,
  address: SettingAddress,
  apiVersion: ApiVersion,
): string | undefined {
  const value = values[formatAddressId(address)];
  if (value === undefined) return undefined;
  return getOptionName(getSettingDef(apiVersion, address.key), value);
}
