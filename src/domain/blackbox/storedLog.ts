import { type ByteRange, countBytes } from './byteRanges';
import type { LogHeader } from './decoder/logHeader';

/** A flight that the app knows of. Its bytes can be on the phone wholly, partly or not at all. */
export interface StoredLog {
  readonly id: string;
  readonly modelId: string;
  /** See `computeLogIdentity`. */
  readonly identity: string;
  /** From 1, oldest first. Null until a search of the flash has counted the older flights. */
  readonly flightNumber: number | null;
  readonly header: LogHeader;
  readonly sizeBytes: number;
  readonly durationMs: number;
  readonly downloadedRanges: readonly ByteRange[];
  /** Where the last finished search found the log. Arming can move it, so it is only a hint. */
  readonly lastFlashAddress: number | null;
  readonly addedAtMs: number;
}

export function hasDownloadedBytes(log: StoredLog): boolean {
  return log.downloadedRanges.length > 0;
}

export function isWhollyDownloaded(log: StoredLog): boolean {
  return countBytes(log.downloadedRanges) >= log.sizeBytes;
}

/** A log without a number was found by a search that has not finished. */
export function isOnController(log: StoredLog): boolean {
  return log.lastFlashAddress !== null || log.flightNumber === null;
}
