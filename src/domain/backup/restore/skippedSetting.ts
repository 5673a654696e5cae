import type { SettingAddress } from '../../settings/settingValues';

/** Why a restore leaves a value as it is, in the order that a result lists the reasons. */
export const SKIP_REASONS = [
  'leftOut',
  'otherHelicopter',
  'boardSpecific',
  'link',
  'invalidPorts',
  'emptyTelemetry',
  'flightCounter',
  'incompleteRates',
  'meaningChanged',
  'unsupportedValue',
  'unknownKey',
  'notOnController',
  'needsCli',
  'commandTooLong',
  'boardDefault',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

/** For a CLI command, `key` is the command's first word. */
export interface SkippedSetting extends SettingAddress {
  readonly reason: SkipReason;
}

export function skipSettings(
  addresses: readonly SettingAddress[],
  reason: SkipReason,
): SkippedSetting[] {
  return addresses.map(({ key, bank }) => ({ key, bank, reason }));
}
