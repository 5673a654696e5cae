/** Little-endian payload access. It shares no code with src/msp, so that it can check that codec. */

export const EMPTY_BYTES = new Uint8Array();

export function getU8(bytes: Uint8Array, offset: number): number {
  return bytes[offset] ?? 0;
}

export function getS8(bytes: Uint8Array, offset: number): number {
  return (getU8(bytes, offset) << 24) >> 24;
}

export function getU16(bytes: Uint8Array, offset: number): number {
  return getU8(bytes, offset) | (getU8(bytes, offset + 1) << 8);
}

export function getS16(bytes: Uint8Array, offset: number): number {
  return (getU16(bytes, offset) << 16) >> 16;
}

export function getU32(bytes: Uint8Array, offset: number): number {
  return getU16(bytes, offset) + getU16(bytes, offset + 2) * 0x10000;
}

/** Takes signed and unsigned values alike, as do the other encoders. */
export function encode16(value: number): number[] {
  return [value & 0xff, (value >> 8) & 0xff];
}

export function encode32(value: number): number[] {
  return [...encode16(value), ...encode16(value >>> 16)];
}

export function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

export function decodeAscii(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

export function set16(bytes: Uint8Array, offset: number, value: number): void {
  bytes.set(encode16(value), offset);
}

/** Returns writable views of the fixed-size records of a table. */
export function getRecords(table: Uint8Array, recordSize: number): Uint8Array[] {
  const records: Uint8Array[] = [];
  for (let offset = 0; offset + recordSize <= table.length; offset += recordSize) {
    records.push(table.subarray(offset, offset + recordSize));
  }
  return records;
}

export function hasBit(mask: number, bit: number): boolean {
  return ((mask >>> bit) & 1) === 1;
}
