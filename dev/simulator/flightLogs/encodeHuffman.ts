import { HUFFMAN_TABLE } from '../../../src/domain/blackbox/huffman';

const BLOCK_BYTES = 256;
const DECODED_LENGTH_BYTES = 2;

/**
 * Builds the data of a compressed MSP_DATAFLASH_READ reply from the flash content that starts at the
 * requested address. As in the firmware, only whole 256-byte blocks count as encoded, and the block
 * that overflows `maxStreamBytes` still fills the stream.
 */
export function encodeHuffman(bytes: Uint8Array, maxStreamBytes: number): Uint8Array {
  const stream = new Uint8Array(maxStreamBytes);
  let bitOffset = 0;
  let encodedCount = 0;
  for (; encodedCount < bytes.length; encodedCount++) {
    const symbol = bytes[encodedCount] ?? 0;
    const bitCount = HUFFMAN_TABLE.bitCounts[symbol] ?? 0;
    if (bitOffset + bitCount > maxStreamBytes * 8) break;
    const bits = (HUFFMAN_TABLE.codes[symbol] ?? 0) << (24 - bitCount - (bitOffset & 7));
    const offset = bitOffset >> 3;
    stream[offset] = (stream[offset] ?? 0) | (bits >> 16);
    stream[offset + 1] = bits >> 8;
    stream[offset + 2] = bits;
    bitOffset += bitCount;
  }

  const hasOverflowed = encodedCount < bytes.length;
  const decodedLength = hasOverflowed ? encodedCount - (encodedCount % BLOCK_BYTES) : encodedCount;
  const streamLength = hasOverflowed ? maxStreamBytes : Math.ceil(bitOffset / 8);
  const payload = new Uint8Array(DECODED_LENGTH_BYTES + streamLength);
  new DataView(payload.buffer).setUint16(0, decodedLength, true);
  payload.set(stream.subarray(0, streamLength), DECODED_LENGTH_BYTES);
  return payload;
}
