import type { YieldIfDue } from '../../timeSlicer';

/** An empty bucket has a minimum above its maximum, so merging buckets needs no special case. */
const EMPTY_MINIMUM = 32_767;
const EMPTY_MAXIMUM = -32_768;
const ITEMS_PER_YIELD = 8192;
const MIN_BUCKET_COUNT = 16;

/** The extremes of a column in consecutive time buckets, in the column's units. */
export interface TraceLevel {
  readonly bucketUs: number;
  readonly minima: Int16Array;
  readonly maxima: Int16Array;
}

export function createLevel(bucketUs: number, bucketCount: number): TraceLevel {
  return {
    bucketUs,
    minima: new Int16Array(bucketCount).fill(EMPTY_MINIMUM),
    maxima: new Int16Array(bucketCount).fill(EMPTY_MAXIMUM),
  };
}

export interface LineOptions {
  /** Lower values are missing readings. */
  readonly minValidValue: number;
  /** A larger step between two frames is an angle that wraps. */
  readonly maxStep: number;
}

/**
 * Fills the finest levels of two lines. A wrap switches to the other line, so no bucket spans one,
 * and a heading that wavers around north stays two thin lines at any zoom.
 */
export async function fillLevels(
  levels: readonly [TraceLevel, TraceLevel],
  timesUs: Uint32Array,
  column: Int16Array,
  { minValidValue, maxStep }: LineOptions,
  yieldIfDue: YieldIfDue,
): Promise<void> {
  const { bucketUs } = levels[0];
  let { minima, maxima } = levels[0];
  let previous = column[0] ?? 0;
  for (let start = 0; start < column.length; start += ITEMS_PER_YIELD) {
    const end = Math.min(start + ITEMS_PER_YIELD, column.length);
    for (let index = start; index < end; index++) {
      const value = column[index] ?? 0;
      if (value < minValidValue) continue;
      if (value - previous > maxStep || previous - value > maxStep) {
        ({ minima, maxima } = minima === levels[0].minima ? levels[1] : levels[0]);
      }
      previous = value;
      const bucket = ((timesUs[index] ?? 0) / bucketUs) | 0;
      if (value < (minima[bucket] ?? 0)) minima[bucket] = value;
      if (value > (maxima[bucket] ?? 0)) maxima[bucket] = value;
    }
    await yieldIfDue();
  }
}

async function halveLevel(
  { bucketUs, minima, maxima }: TraceLevel,
  yieldIfDue: YieldIfDue,
): Promise<TraceLevel> {
  const level = createLevel(2 * bucketUs, Math.ceil(minima.length / 2));
  for (let start = 0; start < minima.length; start += ITEMS_PER_YIELD) {
    const end = Math.min(start + ITEMS_PER_YIELD, minima.length);
    for (let bucket = start; bucket < end; bucket += 2) {
      level.minima[bucket >> 1] = Math.min(
        minima[bucket] ?? 0,
        minima[bucket + 1] ?? EMPTY_MINIMUM,
      );
      level.maxima[bucket >> 1] = Math.max(
        maxima[bucket] ?? 0,
        maxima[bucket + 1] ?? EMPTY_MAXIMUM,
      );
    }
    await yieldIfDue();
  }
  return level;
}

/** Returns `finestLevel` and the levels above it, each with buckets of twice the duration. */
export async function buildLevels(
  finestLevel: TraceLevel,
  yieldIfDue: YieldIfDue,
): Promise<TraceLevel[]> {
  const levels = [finestLevel];
  for (let level = finestLevel; level.minima.length > MIN_BUCKET_COUNT; levels.push(level)) {
    level = await halveLevel(level, yieldIfDue);
  }
  return levels;
}
