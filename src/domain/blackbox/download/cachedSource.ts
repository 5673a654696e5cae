import type { ByteSource } from '../../byteSource';
import { type ByteRange, getMissingRanges } from '../byteRanges';

interface CachedPart extends ByteRange {
  readonly bytes: Uint8Array;
}

/** Reads each byte of `source` once. Create a new one after arming, which can move every address. */
export function createCachedSource(source: ByteSource): ByteSource {
  const parts: CachedPart[] = [];
  return {
    sizeBytes: source.sizeBytes,
    async readRange(offset, length) {
      const range = { start: offset, end: Math.min(offset + length, source.sizeBytes) };
      const overlapsRange = ({ start, end }: ByteRange) => start < range.end && end > range.start;
      for (const missing of getMissingRanges(range, parts.filter(overlapsRange))) {
        const bytes = await source.readRange(missing.start, missing.end - missing.start);
        parts.push({ ...missing, bytes });
      }

      const result = new Uint8Array(range.end - range.start);
      for (const part of parts.filter(overlapsRange)) {
        const start = Math.max(part.start, range.start);
        result.set(part.bytes.subarray(start - part.start, range.end - part.start), start - offset);
      }
      return result;
    },
  };
}
