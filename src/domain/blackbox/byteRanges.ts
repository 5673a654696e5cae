import { sortBy, sumBy } from 'es-toolkit';

import type { ByteSource } from '../byteSource';

/** `end` is exclusive. */
export interface ByteRange {
  readonly start: number;
  readonly end: number;
}

/** Returns the same bytes as sorted ranges that neither overlap nor touch. */
export function mergeRanges(ranges: readonly ByteRange[]): ByteRange[] {
  const merged: ByteRange[] = [];
  for (const range of sortBy(ranges, ['start'])) {
    if (range.end <= range.start) continue;
    const last = merged.at(-1);
    if (last && range.start <= last.end) {
      merged[merged.length - 1] = { start: last.start, end: Math.max(last.end, range.end) };
    } else {
      merged.push(range);
    }
  }
  return merged;
}

/** Returns the parts of `range` that `presentRanges` do not cover. */
export function getMissingRanges(
  range: ByteRange,
  presentRanges: readonly ByteRange[],
): ByteRange[] {
  const missingRanges: ByteRange[] = [];
  let start = range.start;
  for (const present of mergeRanges(presentRanges)) {
    if (present.start >= range.end) break;
    if (present.start > start) missingRanges.push({ start, end: present.start });
    start = Math.max(start, present.end);
  }
  return start < range.end ? [...missingRanges, { start, end: range.end }] : missingRanges;
}

export function countBytes(ranges: readonly ByteRange[]): number {
  return sumBy(ranges, ({ start, end }) => end - start);
}

/** Returns a source whose offset 0 is `start`. */
export function sliceByteSource(source: ByteSource, { start, end }: ByteRange): ByteSource {
  return {
    sizeBytes: end - start,
    readRange: (offset, length) =>
      source.readRange(start + offset, Math.min(length, end - start - offset)),
  };
}
