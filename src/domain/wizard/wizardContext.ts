import { isApiVersionAtLeast, type ApiVersion } from '../apiVersion';
import { CodedError } from '../codedError';
import type { ControllerStatus, DeviceRole } from '../hardware';
import { getSettingDef } from '../settings/catalog';
import {
  formatAddressId,
  getNumber,
  type SettingKey,
  type SettingValues,
} from '../settings/settingValues';
import { getOptionName, getOptionValue } from '../settings/valueConversion';

/** By answer id. A number is kept as typed until its question is completed. */
export type Answers = Readonly<Record<string, string>>;

/** Everything that a question can depend on. */
export interface WizardContext {
  readonly answers: Answers;
  /** The controller's values, as last read. */
  readonly values: SettingValues;
  readonly apiVersion: ApiVersion;
  readonly role: DeviceRole;
  readonly status: ControllerStatus;
  readonly pidLoopRateHz: number;
}

export class WizardError extends CodedError<'wizardValueMissing' | 'wizardTableFull'> {}

export function isVersion23({ apiVersion }: WizardContext): boolean {
  return isApiVersionAtLeast(apiVersion, '12.9');
}

/** Throws for a value that has not been read, so that no change is computed from a guess. */
export function requireNumber(
  { values }: WizardContext,
  key: SettingKey,
  bank: number | null = null,
): number {
  const value = getNumber(values, key, bank);
  if (value !== undefined) return value;
  const addressId = formatAddressId({ key, bank });
  throw new WizardError('wizardValueMissing', `No value has been read for address=${addressId}`);
}

export function getCurrentOption(context: WizardContext, key: SettingKey): string | undefined {
  return getOptionName(getSettingDef(context.apiVersion, key), requireNumber(context, key));
}

export function toOptionValue(context: WizardContext, key: SettingKey, name = ''): number {
  const value = getOptionValue(getSettingDef(context.apiVersion, key), name);
  if (value === undefined) throw new Error(`key=${key} has no option with name=${name}`);
  return value;
}

/** Returns the wire values of global enum settings, given the firmware's option names. */
export function toOptionValues(
  context: WizardContext,
  namesByKey: Readonly<Record<SettingKey, string | undefined>>,
): SettingValues {
  return Object.fromEntries(
    Object.entries(namesByKey).map(([key, name]) => [key, toOptionValue(context, key, name)]),
  );
}

export function repeatForBanks(banks: readonly number[], values: SettingValues): SettingValues {
  return Object.fromEntries(
    banks.flatMap((bank) =>
      Object.entries(values).map(([key, value]) => [formatAddressId({ key, bank }), value]),
    ),
  );
}

export function mergeValues(valueSets: readonly SettingValues[]): SettingValues {
  return Object.fromEntries(valueSets.flatMap((values) => Object.entries(values)));
}
