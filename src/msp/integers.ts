import { MspError } from './mspError';

const INTEGER_TYPES = {
  uint8: { size: 1, min: 0, max: 0xff },
  int8: { size: 1, min: -0x80, max: 0x7f },
  uint16: { size: 2, min: 0, max: 0xffff },
  int16: { size: 2, min: -0x8000, max: 0x7fff },
  uint32: { size: 4, min: 0, max: 0xffffffff },
} as const;

/** All integers on the wire are little-endian. */
export type IntegerType = keyof typeof INTEGER_TYPES;

export function getIntegerSize(type: IntegerType): number {
  return INTEGER_TYPES[type].size;
}

export function readInteger(bytes: Uint8Array, offset: number, type: IntegerType): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  switch (type) {
    case 'uint8':
      return view.getUint8(offset);
    case 'int8':
      return view.getInt8(offset);
    case 'uint16':
      return view.getUint16(offset, true);
    case 'int16':
      return view.getInt16(offset, true);
    case 'uint32':
      return view.getUint32(offset, true);
  }
}

/** Throws for a value that the type cannot hold, instead of wrapping it. */
export function encodeInteger(value: number, type: IntegerType): Uint8Array {
  const { size, min, max } = INTEGER_TYPES[type];
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new MspError('valueNotEncodable', `value=${value} does not fit type=${type}`);
  }
  const view = new DataView(new ArrayBuffer(4));
  view.setInt32(0, value, true);
  return new Uint8Array(view.buffer).slice(0, size);
}
