import { range } from 'es-toolkit';

import { type ApiVersion, isApiVersionAtLeast } from '../domain/apiVersion';
import type { SettingKey, SettingValue } from '../domain/settings/settingValues';
import { filterByVersion, type VersionRange } from '../domain/versionRange';
import { encodeInteger, getIntegerSize, type IntegerType, readInteger } from './integers';
import { MspError } from './mspError';

/** Values by key, without a bank. */
export type KeyedValues = Readonly<Record<SettingKey, SettingValue>>;

interface BitField extends VersionRange {
  readonly key: SettingKey;
  readonly bit: number;
}

/** One integer on the wire. Outside its version range the field has no bytes. */
export interface Field extends VersionRange {
  readonly type: IntegerType;
  /** Absent for bytes that hold no setting. They are written back as they were read. */
  readonly key?: SettingKey;
  /** Flags within the integer. Undeclared bits are written back as they were read. */
  readonly bits?: readonly BitField[];
  /** From this version the bytes remain, but no longer hold the setting. */
  readonly reservedSince?: ApiVersion;
  /** The reply has these bytes, and the write request does not. */
  readonly omitOnWrite?: boolean;
}

interface Slot {
  readonly key: SettingKey;
  readonly type: IntegerType;
  readonly offset: number;
  readonly bit?: number;
}

/** The positions of a list of fields on one API version. */
export interface Layout {
  readonly size: number;
  readonly slots: readonly Slot[];
  readonly omittedOffsets: readonly number[];
}

/** Declares `key[0]` to `key[length - 1]`. */
export function defineArray(field: Field & { key: SettingKey; length: number }): Field[] {
  return range(field.length).map((index) => ({ ...field, key: `${field.key}[${index}]` }));
}

export function resolveLayout(fields: readonly Field[], apiVersion: ApiVersion): Layout {
  const slots: Slot[] = [];
  const omittedOffsets: number[] = [];
  let offset = 0;
  for (const field of filterByVersion(fields, apiVersion)) {
    const size = getIntegerSize(field.type);
    slots.push(...listSlots(field, offset, apiVersion));
    if (field.omitOnWrite) omittedOffsets.push(...range(offset, offset + size));
    offset += size;
  }
  return { size: offset, slots, omittedOffsets };
}

function listSlots(field: Field, offset: number, apiVersion: ApiVersion): Slot[] {
  const { key, type, bits = [], reservedSince } = field;
  if (reservedSince && isApiVersionAtLeast(apiVersion, reservedSince)) return [];
  if (key !== undefined) return [{ key, type, offset }];
  return filterByVersion(bits, apiVersion).map(({ key, bit }) => ({ key, type, offset, bit }));
}

export function decodeFields(layout: Layout, bytes: Uint8Array): KeyedValues {
  const entries = layout.slots.map(({ key, type, offset, bit }) => {
    const integer = readInteger(bytes, offset, type);
    return [key, bit === undefined ? integer : (integer >>> bit) & 1] as const;
  });
  return Object.fromEntries(entries);
}

/** Returns a copy of `bytes` in which only the fields named in `values` differ. */
export function patchFields(layout: Layout, bytes: Uint8Array, values: KeyedValues): Uint8Array {
  const patchedBytes = Uint8Array.from(bytes);
  for (const slot of layout.slots) {
    const value = values[slot.key];
    if (value === undefined) continue;
    if (typeof value !== 'number') {
      throw new MspError('valueNotEncodable', `key=${slot.key} needs a number, not "${value}"`);
    }
    const integer = mergeInteger(slot, readInteger(patchedBytes, slot.offset, slot.type), value);
    patchedBytes.set(encodeInteger(integer, slot.type), slot.offset);
  }
  return patchedBytes;
}

function mergeInteger({ key, bit }: Slot, oldInteger: number, value: number): number {
  if (bit === undefined) return value;
  if (value !== 0 && value !== 1) {
    throw new MspError('valueNotEncodable', `key=${key} needs 0 or 1, not value=${value}`);
  }
  return ((oldInteger & ~(1 << bit)) | (value << bit)) >>> 0;
}

/** Converts the bytes of a reply to those of the write request, unknown trailing bytes included. */
export function encodeFields(layout: Layout, bytes: Uint8Array, values: KeyedValues): Uint8Array {
  const patchedBytes = patchFields(layout, bytes, values);
  return patchedBytes.filter((_, offset) => !layout.omittedOffsets.includes(offset));
}
