import { getWindowSize } from '../columnWindows';
import type { StoredLog } from '../storedLog';

const TYPICAL_LOOP_PERIOD_US = 1000;
const TYPICAL_BYTES_PER_SECOND = 45_000;

/** Offsets are relative to the start of the log, so they survive an erase of older logs. */
export type PartialLog = Pick<
  StoredLog,
  'header' | 'sizeBytes' | 'durationMs' | 'downloadedRanges'
>;

/** Averages over the whole log. Frames in flight are larger than frames on the ground. */
export function getLogRates({ header, sizeBytes, durationMs }: PartialLog) {
  const loopRateHz = 1e6 / (header.loopPeriodUs || TYPICAL_LOOP_PERIOD_US);
  const bytesPerSecond =
    durationMs > 0
      ? (1000 * (sizeBytes - header.sizeBytes)) / durationMs
      : TYPICAL_BYTES_PER_SECOND;
  const frameRateHz = loopRateHz / header.frameInterval;
  return {
    bytesPerIntraPeriod: (bytesPerSecond * header.intraInterval) / loopRateHz,
    // Spectrum segments overlap by half, so each half window of frames adds one.
    bytesPerSegment: (bytesPerSecond * getWindowSize(frameRateHz)) / (2 * frameRateHz),
  };
}
