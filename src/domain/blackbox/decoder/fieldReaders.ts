import { readInt32, readVariableByte, skipVariableByte } from './byteReading';
import { ENCODING } from './logFormat';

/** Field `f` of the frame in row `r` is at `values[f * ROW_CAPACITY + r]`. */
export const ROW_CAPACITY = 2048;

export interface FrameBuffers {
  readonly bytes: Uint8Array;
  /** Zero-filled in advance, so a reader can omit zeros, which most numbers are. */
  readonly values: Int32Array;
}

/**
 * Decodes adjacent fields at `offset` into `row` and returns the offset after them. Hermes has no
 * JIT, so these functions make no calls on their common paths.
 */
export type FieldReader = (offset: number, row: number) => number;

/** Adjacent fields that share one encoding. */
export interface FieldGroup {
  readonly encoding: number;
  readonly firstIndex: number;
  readonly fieldCount: number;
}

type ReaderFactory = (group: FieldGroup, buffers: FrameBuffers) => FieldReader;

/** The nibble count of a `tag8Quad` field, by its 2-bit selector. */
export const QUAD_NIBBLE_COUNTS = [0, 1, 2, 4];

const createSignedReader: ReaderFactory = ({ firstIndex, fieldCount }, { bytes, values }) => {
  const start = firstIndex * ROW_CAPACITY;
  const end = start + fieldCount * ROW_CAPACITY;
  return (offset, row) => {
    for (let index = start + row; index < end; index += ROW_CAPACITY) {
      let zigzag = bytes[offset++] ?? 0;
      if (!zigzag) continue;
      if (zigzag >= 0x80) {
        zigzag = readVariableByte(bytes, offset - 1);
        offset = skipVariableByte(bytes, offset);
      }
      values[index] = (zigzag >>> 1) ^ -(zigzag & 1);
    }
    return offset;
  };
};

const createUnsignedReader: ReaderFactory = (group, { bytes, values }) => {
  const start = group.firstIndex * ROW_CAPACITY;
  const isNegative14Bit = group.encoding === ENCODING.negative14Bit;
  return (offset, row) => {
    const value = readVariableByte(bytes, offset);
    values[start + row] = isNegative14Bit ? -((value << 18) >> 18) : value;
    return skipVariableByte(bytes, offset);
  };
};

/** A mask byte says which of up to 8 signed numbers follow. */
const createMaskedReader: ReaderFactory = ({ firstIndex, fieldCount }, { bytes, values }) => {
  const start = firstIndex * ROW_CAPACITY;
  const validBits = (1 << fieldCount) - 1;
  return (offset, row) => {
    let mask = (bytes[offset++] ?? 0) & validBits;
    for (let index = start + row; mask; mask >>= 1, index += ROW_CAPACITY) {
      if (!(mask & 1)) continue;
      const zigzag = readVariableByte(bytes, offset);
      values[index] = (zigzag >>> 1) ^ -(zigzag & 1);
      offset = skipVariableByte(bytes, offset);
    }
    return offset;
  };
};

/** The top two bits select 2, 4 or 6 bits per field, or a byte count for each field. */
const createTripleReader: ReaderFactory = ({ firstIndex }, { bytes, values }) => {
  const start = firstIndex * ROW_CAPACITY;
  return (offset, row) => {
    const tag = bytes[offset++] ?? 0;
    if (!tag) return offset;
    const first = start + row;
    const second = first + ROW_CAPACITY;
    const third = second + ROW_CAPACITY;
    if (tag < 0x40) {
      values[first] = (tag << 26) >> 30;
      values[second] = (tag << 28) >> 30;
      values[third] = (tag << 30) >> 30;
    } else if (tag < 0x80) {
      const nibbles = bytes[offset++] ?? 0;
      values[first] = (tag << 28) >> 28;
      values[second] = (nibbles << 24) >> 28;
      values[third] = (nibbles << 28) >> 28;
    } else if (tag < 0xc0) {
      values[first] = (tag << 26) >> 26;
      values[second] = ((bytes[offset++] ?? 0) << 26) >> 26;
      values[third] = ((bytes[offset++] ?? 0) << 26) >> 26;
    } else {
      for (let index = first, sizes = tag; index <= third; index += ROW_CAPACITY, sizes >>= 2) {
        const unusedBitCount = 24 - 8 * (sizes & 3);
        values[index] = (readInt32(bytes, offset) << unusedBitCount) >> unusedBitCount;
        offset += (sizes & 3) + 1;
      }
    }
    return offset;
  };
};

/** A selector byte gives the sizes of 4 numbers in a stream of nibbles. */
const createQuadReader: ReaderFactory = ({ firstIndex }, { bytes, values }) => {
  const start = firstIndex * ROW_CAPACITY;
  return (offset, row) => {
    let selector = bytes[offset++] ?? 0;
    if (!selector) return offset;
    let nibbleOffset = offset * 2;
    for (let index = start + row; selector; selector >>= 2, index += ROW_CAPACITY) {
      const nibbleCount = QUAD_NIBBLE_COUNTS[selector & 3];
      if (!nibbleCount) continue;
      const byteOffset = nibbleOffset >> 1;
      const bits =
        ((bytes[byteOffset] ?? 0) << 24) |
        ((bytes[byteOffset + 1] ?? 0) << 16) |
        ((bytes[byteOffset + 2] ?? 0) << 8);
      values[index] = (bits << (4 * (nibbleOffset & 1))) >> (32 - 4 * nibbleCount);
      nibbleOffset += nibbleCount;
    }
    return (nibbleOffset + 1) >> 1;
  };
};

export function createFieldReader(group: FieldGroup, buffers: FrameBuffers): FieldReader {
  switch (group.encoding) {
    case ENCODING.signed:
      return createSignedReader(group, buffers);
    case ENCODING.tag8Signed:
      return createMaskedReader(group, buffers);
    case ENCODING.tag2Triple:
      return createTripleReader(group, buffers);
    case ENCODING.tag8Quad:
      return createQuadReader(group, buffers);
    default:
      return createUnsignedReader(group, buffers);
  }
}
