import { range } from 'es-toolkit';
import { isApiVersionAtLeast } from '../domain/apiVersion';
import type { BankPair, SettingAddress, SettingKey } from '../domain/settings/settingValues';
import type { Message } from './message';
import { filterConfigMessage, rpmNotchesMessage } from './messages/filters';
import { governorConfigMessage, governorProfileMessage } from './messages/governor';
import { mixerConfigMessage, mixerInputsMessage } from './messages/mixer';
import { featuresMessage, serialPortsMessage } from './messages/ports';
import { rxConfigMessage } from './messages/receiver';
import { advancedConfigMessage } from './messages/system';
import { getRecordIndex } from './recordIndex';
import type { MspContext } from './requests';

/** The other messages whose values the firmware can change when a message is written or stored. */
const AFFECTED_MESSAGES = new Map<Message, readonly Message[]>([
  // An RPM preset overwrites the notch tables.
  [filterConfigMessage, [rpmNotchesMessage]],
  // The loop rate limits the filter frequencies.
  [advancedConfigMessage, [filterConfigMessage]],
  // The collective limit raises `swash_pitch_limit`.
  [mixerInputsMessage, [mixerConfigMessage]],
  // The mode clears profile flags, and the handover throttle raises `gov_max_throttle`.
  [governorConfigMessage, [governorProfileMessage]],
  // A feature without its port is cleared.
  [serialPortsMessage, [featuresMessage]],
  // The protocol decides whether the receiver can share its port; an invalid set resets all ports.
  [rxConfigMessage, [serialPortsMessage]],
]);

/** Returns the keys outside the written messages that the firmware can change as a result. */
export function listSideEffectKeys(
  writtenKeys: readonly SettingKey[],
  context: MspContext,
): SettingKey[] {
  const affectedMessages = listMessages(writtenKeys, context).flatMap(
    (message) => AFFECTED_MESSAGES.get(message) ?? [],
  );
  return getRecordIndex(context)
    .records.filter((record) => affectedMessages.includes(record.message))
    .flatMap((record) => record.keys);
}

/** From 12.9 the firmware corrects a governor profile whenever its bank is selected. */
export function listCorrectedBankAddresses(
  writtenKeys: readonly SettingKey[],
  context: MspContext,
  bankCounts: BankPair,
): SettingAddress[] {
  const isAffected =
    isApiVersionAtLeast(context.apiVersion, '12.9') &&
    writtenKeys.some((key) => key === 'gov_mode' || key === 'gov_handover_throttle');
  return range(isAffected ? bankCounts.pid : 0).map((bank) => ({ key: 'gov_max_throttle', bank }));
}

/**
 * Returns those of `keys` that the firmware checks against the governor settings it booted with,
 * if `keys` also changes these. They hold only when written after a store and a restart.
 */
export function listKeysToWriteAfterRestart(
  keys: readonly SettingKey[],
  context: MspContext,
): SettingKey[] {
  if (!listMessages(keys, context).includes(governorConfigMessage)) return [];
  const { writeRecordByKey } = getRecordIndex(context);
  return keys.filter((key) => writeRecordByKey.get(key)?.message === governorProfileMessage);
}

function listMessages(keys: readonly SettingKey[], context: MspContext): Message[] {
  const { writeRecordByKey } = getRecordIndex(context);
  return keys.flatMap((key) => writeRecordByKey.get(key)?.message ?? []);
}
