import type { BankKind, SettingKey } from '../domain/settings/settingValues';
import { isInVersionRange, type VersionRange } from '../domain/versionRange';
import {
  decodeFields,
  encodeFields,
  type Field,
  type KeyedValues,
  type Layout,
  resolveLayout,
} from './layout';
import { assertReplySize } from './mspError';
import { createReadRequest, type MspContext, type ReadRequest } from './requests';

/** Returns the reply to one of a record's `reads`. */
export type GetReply = (request: ReadRequest) => Uint8Array;

/** The settings that one write request carries: a whole message, or one row of a table. */
export interface SettingRecord {
  readonly keys: readonly SettingKey[];
  readonly reads: readonly ReadRequest[];
  /** Returns no values for a row that the controller lacks. */
  readonly decodeValues: (getReply: GetReply) => KeyedValues;
  /** Absent for a record that is only a cheaper way to read keys of other records. */
  readonly write?: {
    readonly id: number;
    readonly encodePayload: (getReply: GetReply, values: KeyedValues) => Uint8Array;
  };
}

export interface Message {
  readonly scope: 'global' | BankKind;
  /** A key is read through the first record that holds it. */
  readonly listRecords: (context: MspContext) => SettingRecord[];
}

interface MessageDeclaration extends VersionRange {
  readonly readId: number;
  readonly writeId: number;
  readonly scope: Message['scope'];
  readonly fields: readonly Field[];
}

/** Declares a message that is read and written as a whole. */
export function defineMessage(declaration: MessageDeclaration): Message {
  const { readId, writeId, scope, fields } = declaration;
  return {
    scope,
    listRecords: ({ apiVersion }) =>
      isInVersionRange(apiVersion, declaration)
        ? [createRecord({ readId, writeId, layout: resolveLayout(fields, apiVersion) })]
        : [],
  };
}

/** Creates a record that fills one reply. An `index` is the first byte of both requests. */
export function createRecord(options: {
  readId: number;
  writeId: number;
  layout: Layout;
  index?: number;
}): Required<SettingRecord> {
  const { readId, writeId, layout, index } = options;
  const read = createReadRequest(readId, layout.size, index);
  const getBytes = (getReply: GetReply) => {
    const reply = getReply(read);
    assertReplySize(readId, reply, layout.size);
    return reply;
  };
  return {
    keys: listLayoutKeys(layout),
    reads: [read],
    decodeValues: (getReply) => decodeFields(layout, getBytes(getReply)),
    write: {
      id: writeId,
      encodePayload: (getReply, values) =>
        Uint8Array.of(...read.payload, ...encodeFields(layout, getBytes(getReply), values)),
    },
  };
}

export function listLayoutKeys(layout: Layout): SettingKey[] {
  return [...new Set(layout.slots.map((slot) => slot.key))];
}
