import { decodeHuffman } from './huffman';

test('decodes the three shortest codes', () => {
  // 11, 101 and 1001, most significant bit first.
  const payload = Uint8Array.of(3, 0, 0b11101100, 0b10000000);

  expect([...decodeHuffman(payload)]).toEqual([0, 1, 2]);
});

test('rejects a stream that is shorter than its count', () => {
  expect(() => decodeHuffman(Uint8Array.of(9, 0, 0xff))).toThrow('index=4');
});
