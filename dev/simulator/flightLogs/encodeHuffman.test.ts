import fc from 'fast-check';

import { decodeHuffman } from '../../../src/domain/blackbox/huffman';
import { encodeHuffman } from './encodeHuffman';

test('decodes to the original bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 600, size: 'max' }), (bytes) => {
      expect(decodeHuffman(encodeHuffman(bytes, 1024))).toEqual(bytes);
    }),
  );
});

test('counts only whole blocks when the stream overflows', () => {
  // 150 bytes hold 600 two-bit codes.
  expect(decodeHuffman(encodeHuffman(new Uint8Array(2000), 150))).toHaveLength(512);
});

test('counts no bytes when the first block does not fit', () => {
  const tenBitSymbols = new Uint8Array(512).fill(0x61);

  expect(decodeHuffman(encodeHuffman(tenBitSymbols, 297))).toHaveLength(0);
});
