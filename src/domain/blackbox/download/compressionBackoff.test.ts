import { withCompressionBackoff } from './compressionBackoff';

/** Returns `C` for each compressed read and `u` for each uncompressed one. */
async function listReads(readCount: number, getCompressedBytes: (readIndex: number) => number) {
  let reads = '';
  const readChunk = withCompressionBackoff(async (readIndex, allowCompression) => {
    reads += allowCompression ? 'C' : 'u';
    return new Uint8Array(allowCompression ? getCompressedBytes(readIndex) : 304);
  });
  for (let readIndex = 0; readIndex < readCount; readIndex++) await readChunk(readIndex);
  return reads;
}

test('keeps compressing after a single short reply', async () => {
  expect(await listReads(5, (index) => (index === 1 ? 256 : 512))).toBe('CCCCC');
});

test('compresses ever more rarely while the replies are short', async () => {
  expect(await listReads(11, () => 256)).toBe('CCuCuuCuuuC');
});

test('compresses every read again after a long reply', async () => {
  expect(await listReads(10, (index) => (index < 5 ? 256 : 768))).toBe('CCuCuuCCCC');
});
