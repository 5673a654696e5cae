import { range } from 'es-toolkit';

import { type ByteRange, getMissingRanges, mergeRanges } from '../byteRanges';
import { MAX_FRAME_BYTES } from '../decoder/logFormat';
import { getLogRates, type PartialLog } from './logRates';

/** A range of this many intra periods nearly always holds a whole intra frame. */
const SAMPLE_INTRA_PERIOD_COUNT = 1.1;
const MAX_PADDING_BYTES = 2048;

/** Returns what is missing of `sampleCount` short ranges that are spread evenly over the log. */
export function listMissingSamples(log: PartialLog, sampleCount: number): ByteRange[] {
  const { sizeBytes, downloadedRanges } = log;
  const { bytesPerIntraPeriod } = getLogRates(log);
  const sampleBytes = Math.ceil(SAMPLE_INTRA_PERIOD_COUNT * bytesPerIntraPeriod) + MAX_FRAME_BYTES;
  const samples = range(1, sampleCount + 1).map((index) => {
    const end = Math.round((index * sizeBytes) / sampleCount);
    // The log's end can be a page of padding, so its last sample is larger.
    const length = index === sampleCount ? sampleBytes + MAX_PADDING_BYTES : sampleBytes;
    return { start: Math.max(end - length, 0), end };
  });
  return mergeRanges(samples).flatMap((sample) => getMissingRanges(sample, downloadedRanges));
}

/** Returns the first unfinished pass. A pass of twice the count includes the earlier samples. */
export function planSamplePass(log: PartialLog, sampleCounts: readonly number[]): ByteRange[] {
  const passes = sampleCounts.map((sampleCount) => listMissingSamples(log, sampleCount));
  return passes.find((ranges) => ranges.length > 0) ?? [];
}
