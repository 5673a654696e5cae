import type { ApiVersion } from '../../domain/apiVersion';
import { getCatalog } from '../../domain/settings/catalog';
import {
  formatAddressId,
  type BankPair,
  type SettingAddress,
  type SettingKey,
  type SettingValues,
} from '../../domain/settings/settingValues';
import { getOptionName } from '../../domain/settings/valueConversion';
import { formatSettingValue } from '../../i18n/settingValueText';

/** Returns the addresses in `banks` of those `keys` that `apiVersion` has. */
export function resolveAddresses(
  keys: readonly SettingKey[],
  apiVersion: ApiVersion,
  banks: BankPair,
): SettingAddress[] {
  return keys.flatMap((key) => {
    const def = getCatalog(apiVersion).get(key);
    return def ? [{ key, bank: def.bankKind && banks[def.bankKind] }] : [];
  });
}

/** Reads the values of one pair of banks. A key that is unread or unknown yields undefined. */
export class SummaryReader {
  constructor(
    readonly values: SettingValues,
    private readonly apiVersion: ApiVersion,
    readonly banks: BankPair,
  ) {}

  getNumber(key: SettingKey): number | undefined {
    const [address] = resolveAddresses([key], this.apiVersion, this.banks);
    const value = address && this.values[formatAddressId(address)];
    return typeof value === 'number' ? value : undefined;
  }

  /** Returns the firmware's name for the value of an enum. */
  getOptionName(key: SettingKey): string | undefined {
    const def = getCatalog(this.apiVersion).get(key);
    const value = this.getNumber(key);
    return def && value !== undefined ? getOptionName(def, value) : undefined;
  }

  formatValue(key: SettingKey, format?: { decimalCount: number }): string | undefined {
    const def = getCatalog(this.apiVersion).get(key);
    const value = this.getNumber(key);
    return def && value !== undefined
      ? formatSettingValue({ ...def, ...format }, value)
      : undefined;
  }

  countNonZero(keys: readonly SettingKey[]): number | undefined {
    const numbers = keys.map((key) => this.getNumber(key)).filter((value) => value !== undefined);
    return numbers.length === 0 ? undefined : numbers.filter((value) => value !== 0).length;
  }
}
