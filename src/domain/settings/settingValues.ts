/**
 * The firmware's CLI name, or a path for what the CLI prints as a table:
 *
 * - `roll_p_gain`, `iterm_relax_cutoff[0]`, `blackbox_log_gyro`, `name`
 * - `feature.RPM_FILTER`, `map.A`
 * - `servo.1.mid` (numbered from 1), `mixer_input.SC.rate`, `mixer_rule.0.weight`
 * - `aux.0.mode_id`, `adjfunc.0.function`, `rxfail.0.mode`, `serial.20.function_mask`
 */
export type SettingKey = string;

/** Always in wire units: an enum is its wire index, a flag is 0 or 1. Only `name` is a string. */
export type SettingValue = number | string;

export type BankKind = 'pid' | 'rate';

/** A controller reports its own counts, which can be lower. */
export const MAX_BANK_COUNT = 6;

/** PID and rate banks are independent. Holds 0-based bank indexes, or bank counts. */
export type BankPair = Readonly<Record<BankKind, number>>;

export interface SettingAddress {
  readonly key: SettingKey;
  /** 0-based; null for a global setting. */
  readonly bank: number | null;
}

/** An address as one string: `gov_mode` or `roll_p_gain@2`. */
export type AddressId = string;

/** A missing entry is a value that has not been read. Never substitute a default for it. */
export type SettingValues = Readonly<Record<AddressId, SettingValue>>;

export interface SettingChange extends SettingAddress {
  readonly oldValue: SettingValue;
  readonly newValue: SettingValue;
}

export function formatAddressId({ key, bank }: SettingAddress): AddressId {
  return bank === null ? key : `${key}@${bank}`;
}

export function parseAddressId(addressId: AddressId): SettingAddress {
  const [key = '', bank] = addressId.split('@');
  return { key, bank: bank === undefined ? null : Number(bank) };
}

export function getNumber(
  values: SettingValues,
  key: SettingKey,
  bank: number | null = null,
): number | undefined {
  const value = values[formatAddressId({ key, bank })];
  return typeof value === 'number' ? value : undefined;
}

/** Returns the values as they would be after the changes. */
export function mergeChanges(
  values: SettingValues,
  changes: readonly SettingChange[],
): SettingValues {
  const entries = changes.map((change) => [formatAddressId(change), change.newValue] as const);
  return { ...values, ...Object.fromEntries(entries) };
}

/** Returns a change for each address that both sets hold with different values. */
export function diffValues(oldValues: SettingValues, newValues: SettingValues): SettingChange[] {
  return Object.entries(newValues).flatMap(([addressId, newValue]) => {
    const oldValue = oldValues[addressId];
    if (oldValue === undefined || oldValue === newValue) return [];
    return [{ ...parseAddressId(addressId), oldValue, newValue }];
  });
}

export function invertChange(change: SettingChange): SettingChange {
  const { key, bank, oldValue, newValue } = change;
  return { key, bank, oldValue: newValue, newValue: oldValue };
}
