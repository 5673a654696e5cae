import { clamp } from 'es-toolkit';

import type { Flight } from './flight';

const MIN_WINDOW_SIZE = 64;
const MAX_WINDOW_SIZE = 8192;

/** The power of two nearest to one second of frames. */
export function getWindowSize(sampleRateHz: number): number {
  return clamp(2 ** Math.round(Math.log2(sampleRateHz)), MIN_WINDOW_SIZE, MAX_WINDOW_SIZE);
}

/** Returns the first frames of windows that span no gap, every `hop` frames. */
export function listWindowStarts(flight: Flight, size: number, hop: number): number[] {
  const { mainFrameCount, gapIndexes, isComplete } = flight;
  const starts: number[] = [];
  let start = 0;
  for (const end of [...gapIndexes, mainFrameCount]) {
    for (; start + size <= end; start += hop) starts.push(start);
    // Each range of a partial download starts its own grid, so that none of it is wasted.
    start = isComplete ? start + Math.ceil((end - start) / hop) * hop : end;
  }
  return starts;
}

export function computeMean(column: Int16Array, start: number, end: number): number {
  let sum = 0;
  for (let index = start; index < end; index++) sum += column[index] ?? 0;
  return sum / (end - start);
}

export function computeDeviation(column: Int16Array, start: number, end: number): number {
  const mean = computeMean(column, start, end);
  let sum = 0;
  for (let index = start; index < end; index++) {
    const difference = (column[index] ?? 0) - mean;
    sum += difference * difference;
  }
  return Math.sqrt(sum / (end - start));
}
