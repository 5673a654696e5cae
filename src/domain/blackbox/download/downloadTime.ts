import type { LinkType } from '../../hardware';

/** Uncompressed flash bytes per second, from the receiver's timing model. */
const RAW_BYTES_PER_SECOND: Readonly<Record<LinkType, number>> = {
  crsfStandard: 100,
  crsfFast: 1800,
  uart: 2800,
  usb: 5100,
};
/** Real logs shrink to between 41 and 75 %. */
const TYPICAL_COMPRESSION_RATIO = 0.6;
/** The model's rate counts as a measurement of this duration, which steadies the first estimates. */
const MODEL_WEIGHT_MS = 5000;
const MAX_PRACTICAL_DURATION_MS = 10 * 60_000;

export interface TransferMeasurement {
  readonly byteCount: number;
  readonly elapsedMs: number;
}

/** Pass `measurement` during a download, so that the estimate follows the real rate. */
export function estimateDownloadMs(
  byteCount: number,
  linkType: LinkType,
  measurement: TransferMeasurement = { byteCount: 0, elapsedMs: 0 },
): number {
  const modelBytesPerMs = RAW_BYTES_PER_SECOND[linkType] / TYPICAL_COMPRESSION_RATIO / 1000;
  const bytesPerMs =
    (measurement.byteCount + modelBytesPerMs * MODEL_WEIGHT_MS) /
    (measurement.elapsedMs + MODEL_WEIGHT_MS);
  return byteCount / bytesPerMs;
}

/** Whether a pilot at the field would wait for it. */
export function isDownloadPractical(byteCount: number, linkType: LinkType): boolean {
  return estimateDownloadMs(byteCount, linkType) <= MAX_PRACTICAL_DURATION_MS;
}
