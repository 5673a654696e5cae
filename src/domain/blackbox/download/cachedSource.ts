import type { ByteSource } from '../../byteSource';
import { type ByteRange, getMissingRanges } from '../byteRanges';

/** Resolves to any number of bytes from `offset`, as one compressed flash read does. */
export type ChunkReader = (offset: number) => Promise<Uint8Array>;

interface Chunk extends ByteRange {
  readonly bytes: Uint8Array;
}

/** Keeps every chunk that it reads. Create a new one after arming, which can move every address. */
export function createCachedSource(sizeBytes: number, readChunk: ChunkReader): ByteSource {
  const chunks: Chunk[] = [];
  const listChunksIn = (range: ByteRange) =>
    chunks.filter(({ start, end }) => start < range.end && end > range.start);

  async function loadRange(range: ByteRange): Promise<void> {
    for (;;) {
      const [missing] = getMissingRanges(range, listChunksIn(range));
      if (!missing) return;
      const bytes = await readChunk(missing.start);
      if (bytes.length === 0) throw new RangeError(`No bytes at offset=${missing.start}`);
      chunks.push({ start: missing.start, end: missing.start + bytes.length, bytes });
    }
  }

  return {
    sizeBytes,
    async readRange(offset, length) {
      const range = { start: offset, end: Math.min(offset + length, sizeBytes) };
      await loadRange(range);
      const bytes = new Uint8Array(range.end - range.start);
      for (const chunk of listChunksIn(range)) {
        const start = Math.max(chunk.start, range.start);
        bytes.set(
          chunk.bytes.subarray(start - chunk.start, range.end - chunk.start),
          start - offset,
        );
      }
      return bytes;
    },
  };
}
