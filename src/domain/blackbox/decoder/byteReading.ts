const MAX_VARIABLE_BYTE_BITS = 35;

/** Reads a variable-byte number: 7 bits per byte, least significant first. */
export function readVariableByte(bytes: Uint8Array, offset: number): number {
  let value = 0;
  for (let shift = 0; shift < MAX_VARIABLE_BYTE_BITS; shift += 7) {
    const byte = bytes[offset++] ?? 0;
    value |= (byte & 0x7f) << shift;
    if (byte < 0x80) break;
  }
  return value >>> 0;
}

/** Returns the offset after the variable-byte number at `offset`. */
export function skipVariableByte(bytes: Uint8Array, offset: number): number {
  while ((bytes[offset] ?? 0) >= 0x80) offset++;
  return offset + 1;
}

export function hasTextAt(bytes: Uint8Array, offset: number, text: string): boolean {
  for (let index = 0; index < text.length; index++) {
    if (bytes[offset + index] !== text.charCodeAt(index)) return false;
  }
  return true;
}

/** Returns every offset at which the ASCII `text` starts. */
export function findText(bytes: Uint8Array, text: string): number[] {
  const offsets: number[] = [];
  const firstByte = text.charCodeAt(0);
  let offset = bytes.indexOf(firstByte);
  for (; offset >= 0; offset = bytes.indexOf(firstByte, offset + 1)) {
    if (hasTextAt(bytes, offset, text)) offsets.push(offset);
  }
  return offsets;
}

/** Little-endian. Unlike a DataView, it reads zeros past the end, where damaged frames can lead. */
export function readInt32(bytes: Uint8Array, offset: number): number {
  return bytes.subarray(offset, offset + 4).reduceRight((value, byte) => (value << 8) | byte, 0);
}
