import { range } from 'es-toolkit';

import { type ByteRange, countBytes, getMissingRanges, mergeRanges } from '../byteRanges';
import { getWindowSize } from '../columnWindows';
import type { LogHeader } from '../decoder/logHeader';
import { MAX_FRAME_BYTES } from '../decoder/logFormat';
import { getIdentityByteCount } from '../logIdentity';
import { VERDICT_SEGMENT_COUNT } from '../vibration/spectrum';

const TYPICAL_LOOP_PERIOD_US = 1000;
const TYPICAL_BYTES_PER_SECOND = 45_000;
/** Covers the frames before the first intra frame, and frames larger than the average. */
const SPECTRUM_MARGIN_HOPS = 0.25;
/** A flight that is never steady stops this stage at so many times its ideal size. */
const MAX_SPECTRUM_SIZE_RATIO = 4;
/** Each pass doubles the sampled points and keeps the earlier ones, so the charts sharpen. */
const OVERVIEW_POINT_COUNTS = [32, 64, 128];
/** A range of this many intra periods nearly always holds a whole intra frame. */
const OVERVIEW_INTRA_PERIOD_COUNT = 1.1;

export type DownloadStage = 'header' | 'spectrum' | 'overview' | 'remainder';

/** Offsets are relative to the start of the log, so they survive an erase of older logs. */
export interface DownloadState {
  readonly header: LogHeader;
  readonly sizeBytes: number;
  readonly durationMs: number;
  readonly downloadedRanges: readonly ByteRange[];
  /** The `segmentCount` of the first spectrum of the downloaded ranges; 0 without one. */
  readonly steadySegmentCount: number;
}

export interface DownloadStep {
  readonly stage: DownloadStage;
  /** Ascending; none of their bytes has been downloaded. */
  readonly ranges: readonly ByteRange[];
}

function getLogRates({ header, sizeBytes, durationMs }: DownloadState) {
  const loopRateHz = 1e6 / (header.loopPeriodUs || TYPICAL_LOOP_PERIOD_US);
  const bytesPerSecond =
    durationMs > 0
      ? (1000 * (sizeBytes - header.sizeBytes)) / durationMs
      : TYPICAL_BYTES_PER_SECOND;
  const frameRateHz = loopRateHz / header.frameInterval;
  return {
    bytesPerIntraPeriod: (bytesPerSecond * header.intraInterval) / loopRateHz,
    // Spectrum segments overlap by half, so each hop of half a window adds one.
    bytesPerHop: (bytesPerSecond * getWindowSize(frameRateHz)) / (2 * frameRateHz),
  };
}

function takeBytes(ranges: readonly ByteRange[], byteCount: number): ByteRange[] {
  let remaining = Math.ceil(byteCount);
  return mergeRanges(
    ranges.map(({ start, end }) => {
      const length = Math.min(end - start, remaining);
      remaining -= length;
      return { start, end: start + length };
    }),
  );
}

function planHeader({ header, sizeBytes, downloadedRanges }: DownloadState): ByteRange[] {
  const end = getIdentityByteCount(header.sizeBytes, sizeBytes);
  return getMissingRanges({ start: 0, end }, downloadedRanges);
}

/** Starts around the middle, which is the most likely to be airborne, and extends from there. */
function planSpectrum(state: DownloadState): ByteRange[] {
  const { header, sizeBytes, downloadedRanges, steadySegmentCount } = state;
  const hasGyro = ['gyroRAW[0]', 'gyroADC[0]'].some((name) => header.fieldNames.includes(name));
  const missingCount = VERDICT_SEGMENT_COUNT - steadySegmentCount;
  const { bytesPerHop } = getLogRates(state);
  const idealBytes = (VERDICT_SEGMENT_COUNT + 1) * bytesPerHop;
  const isOverBudget = countBytes(downloadedRanges) >= MAX_SPECTRUM_SIZE_RATIO * idealBytes;
  if (!hasGyro || missingCount <= 0 || isOverBudget) return [];

  const start = Math.max(Math.round((sizeBytes - idealBytes) / 2), 0);
  const hopCount = missingCount + (steadySegmentCount === 0 ? 1 : 0) + SPECTRUM_MARGIN_HOPS;
  const byteCount = Math.ceil(hopCount * bytesPerHop);
  const laterRanges = getMissingRanges({ start, end: sizeBytes }, downloadedRanges);
  if (laterRanges.length > 0) return takeBytes(laterRanges, byteCount);

  const end = getMissingRanges({ start: 0, end: start }, downloadedRanges).at(-1)?.end ?? 0;
  return getMissingRanges({ start: Math.max(end - byteCount, 0), end }, downloadedRanges);
}

function planOverviewPass(state: DownloadState, pointCount: number): ByteRange[] {
  const { sizeBytes, downloadedRanges } = state;
  const { bytesPerIntraPeriod } = getLogRates(state);
  const pointBytes = Math.ceil(OVERVIEW_INTRA_PERIOD_COUNT * bytesPerIntraPeriod) + MAX_FRAME_BYTES;
  const points = range(1, pointCount + 1).map((index) => {
    const end = Math.round((index * sizeBytes) / pointCount);
    // The log's end can be a page of padding, so its last point is larger.
    const length = index === pointCount ? pointBytes + 2048 : pointBytes;
    return { start: Math.max(end - length, 0), end };
  });
  return mergeRanges(points).flatMap((point) => getMissingRanges(point, downloadedRanges));
}

function planOverview(state: DownloadState): ByteRange[] {
  const passes = OVERVIEW_POINT_COUNTS.map((pointCount) => planOverviewPass(state, pointCount));
  return passes.find((ranges) => ranges.length > 0) ?? [];
}

function planRemainder({ sizeBytes, downloadedRanges }: DownloadState): ByteRange[] {
  return getMissingRanges({ start: 0, end: sizeBytes }, downloadedRanges);
}

const STAGE_PLANNERS = [
  ['header', planHeader],
  ['spectrum', planSpectrum],
  ['overview', planOverview],
  ['remainder', planRemainder],
] as const;

/**
 * Returns the most useful ranges that are still missing, or null for a whole log. Download them,
 * analyse the result and ask again; a stage can take several steps. The plan has no state of its
 * own, so it resumes after any interruption.
 */
export function planDownloadStep(state: DownloadState): DownloadStep | null {
  for (const [stage, planRanges] of STAGE_PLANNERS) {
    const ranges = planRanges(state);
    if (ranges.length > 0) return { stage, ranges };
  }
  return null;
}

/** The bytes still to download for each goal, if the middle of the flight is steady. */
export function countRemainingBytes(state: DownloadState) {
  const verdictRanges = [...planHeader(state), ...planSpectrum(state)];
  const overviewRanges = OVERVIEW_POINT_COUNTS.flatMap((count) => planOverviewPass(state, count));
  return {
    verdict: countBytes(mergeRanges(verdictRanges)),
    overview: countBytes(mergeRanges([...verdictRanges, ...overviewRanges])),
    wholeLog: countBytes(planRemainder(state)),
  };
}
