import { pick, uniqBy } from 'es-toolkit';

import {
  type AddressId,
  type BankPair,
  formatAddressId,
  type SettingKey,
  type SettingValue,
  type SettingValues,
} from '../domain/settings/settingValues';
import type { KeyedValues } from './layout';
import type { GetReply } from './message';
import { MspError } from './mspError';
import { getRecordIndex } from './recordIndex';
import {
  formatRequestKey,
  type MspContext,
  type ReadRequest,
  type ReadResult,
  type WriteRequest,
} from './requests';

/** Returns the requests that read the keys, without those that the controller or link lacks. */
export function planReads(keys: readonly SettingKey[], context: MspContext): ReadRequest[] {
  const { readRecordByKey } = getRecordIndex(context);
  const reads = keys.flatMap((key) => readRecordByKey.get(key)?.reads ?? []);
  return uniqBy(reads, formatRequestKey);
}

/** Returns the requests whose replies `encodeWrites` needs to write the keys. */
export function planReadsForWrite(keys: readonly SettingKey[], context: MspContext): ReadRequest[] {
  const { writeRecordByKey } = getRecordIndex(context);
  const reads = keys.flatMap((key) => writeRecordByKey.get(key)?.reads ?? []);
  return uniqBy(reads, formatRequestKey);
}

/** Returns every value in the replies. `selectedBanks` were selected when they were read. */
export function decodeReplies(
  results: readonly ReadResult[],
  context: MspContext,
  selectedBanks: BankPair,
): SettingValues {
  const replies = indexReplies(results);
  const getReply = createReplyGetter(replies);
  const values: Record<AddressId, SettingValue> = {};
  for (const { reads, bankKind, decodeValues } of getRecordIndex(context).records) {
    if (!reads.every((read) => replies.has(formatRequestKey(read)))) continue;
    const bank = bankKind === null ? null : selectedBanks[bankKind];
    for (const [key, value] of Object.entries(decodeValues(getReply))) {
      values[formatAddressId({ key, bank })] = value;
    }
  }
  return values;
}

/**
 * Returns one request for each message or table row that holds a key of `newValues`, in the order
 * in which to send them. Every other byte is as in `results`, which must be freshly read.
 */
export function encodeWrites(
  newValues: KeyedValues,
  results: readonly ReadResult[],
  context: MspContext,
): WriteRequest[] {
  const { records, writeRecordByKey } = getRecordIndex(context);
  const unavailableKey = Object.keys(newValues).find((key) => !writeRecordByKey.has(key));
  if (unavailableKey !== undefined) {
    throw new MspError(
      'settingUnavailable',
      `No message writes key=${unavailableKey} on apiVersion=${context.apiVersion}, linkType=${context.linkType}`,
    );
  }
  const getReply = createReplyGetter(indexReplies(results));
  return records.flatMap(({ keys: recordKeys, bankKind, write }) => {
    const keys = recordKeys.filter((key) => key in newValues);
    if (!write || keys.length === 0) return [];
    const payload = write.encodePayload(getReply, pick(newValues, keys));
    return [
      { id: write.id, payload, keys, bankKind, oldPayload: write.encodePayload(getReply, {}) },
    ];
  });
}

function indexReplies(results: readonly ReadResult[]): ReadonlyMap<string, Uint8Array> {
  return new Map(results.map(({ request, reply }) => [formatRequestKey(request), reply]));
}

function createReplyGetter(replies: ReadonlyMap<string, Uint8Array>): GetReply {
  return (request) => {
    const requestKey = formatRequestKey(request);
    const reply = replies.get(requestKey);
    if (!reply) throw new MspError('settingUnavailable', `No reply to request=${requestKey}`);
    return reply;
  };
}
