import { LogError } from './logError';

/** The symbols of the firmware's flash compression by code length, as hexadecimal ranges. */
const SYMBOL_RANGES_BY_BIT_COUNT: readonly (readonly [bitCount: number, ranges: string])[] = [
  [2, '00'],
  [3, '01'],
  [4, '02'],
  [5, '03-04 50'],
  [6, '05-08 10'],
  [7, '09-0F 11-12'],
  [8, '13-24 30 40 F0'],
  [9, '25-2F 31-3F 41-49 4C 4F 51 80 E0 F1 FF'],
  [10, '4A-4B 4D-4E 52-7F 81-D4 D6-DC DE-DF E1-E2 E4 EF'],
  [11, 'D5 DD E3 E5-EE F2-F8 FA-FE'],
  [12, 'F9'],
];
const MAX_CODE_BIT_COUNT = 12;
const DECODED_LENGTH_BYTES = 2;

function parseSymbols(ranges: string): number[] {
  return ranges.split(' ').flatMap((text) => {
    const [first = 0, last = first] = text.split('-').map((digits) => parseInt(digits, 16));
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  });
}

/** The code is canonical and descending: it starts at all ones and counts down. */
function buildCodeTable() {
  const codes = new Uint16Array(256);
  const bitCounts = new Uint8Array(256);
  let code = 1;
  let previousBitCount = 0;
  for (const [bitCount, ranges] of SYMBOL_RANGES_BY_BIT_COUNT) {
    for (const symbol of parseSymbols(ranges)) {
      code = (code << (bitCount - previousBitCount)) - 1;
      previousBitCount = bitCount;
      codes[symbol] = code;
      bitCounts[symbol] = bitCount;
    }
  }
  return { codes, bitCounts };
}

/** Both arrays are indexed by symbol. */
export const HUFFMAN_TABLE = buildCodeTable();

/** Maps each 12-bit prefix to `bitCount << 8 | symbol`, and the unused end symbol to 0. */
function buildPrefixTable(): Uint16Array {
  const entries = new Uint16Array(1 << MAX_CODE_BIT_COUNT);
  HUFFMAN_TABLE.bitCounts.forEach((bitCount, symbol) => {
    const shift = MAX_CODE_BIT_COUNT - bitCount;
    const firstPrefix = (HUFFMAN_TABLE.codes[symbol] ?? 0) << shift;
    entries.fill((bitCount << 8) | symbol, firstPrefix, firstPrefix + (1 << shift));
  });
  return entries;
}

const PREFIX_TABLE = buildPrefixTable();

/**
 * Decodes the data of a compressed MSP_DATAFLASH_READ reply: a uint16 count of decoded bytes, then
 * the bit stream. The result is empty when the first 256 bytes did not fit the requested length.
 */
export function decodeHuffman(payload: Uint8Array): Uint8Array {
  const decoded = new Uint8Array((payload[0] ?? 0) | ((payload[1] ?? 0) << 8));
  let bitOffset = DECODED_LENGTH_BYTES * 8;
  for (let index = 0; index < decoded.length; index++) {
    const offset = bitOffset >> 3;
    const bits =
      ((payload[offset] ?? 0) << 16) |
      ((payload[offset + 1] ?? 0) << 8) |
      (payload[offset + 2] ?? 0);
    const entry = PREFIX_TABLE[(bits >> (MAX_CODE_BIT_COUNT - (bitOffset & 7))) & 0xfff] ?? 0;
    bitOffset += entry >> 8;
    if (entry === 0 || bitOffset > payload.length * 8) {
      const message = `Huffman stream ends at index=${index} of length=${decoded.length}`;
      throw new LogError('logUnreadable', message);
    }
    decoded[index] = entry;
  }
  return decoded;
}
