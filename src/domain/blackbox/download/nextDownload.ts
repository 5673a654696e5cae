import { countBytes } from '../byteRanges';
import { isWhollyDownloaded, type StoredLog } from '../storedLog';
import { countMissingOverviewBytes, countRemainingBytes } from './downloadPlan';
import type { DownloadGoal } from './downloadProgress';
import { EMPTY_SURVEY } from './flightSurvey';

export interface NextDownload {
  readonly goal: DownloadGoal;
  /** An estimate: the size of the spectrum stage depends on the flight. */
  readonly byteCount: number;
}

/** Returns the goal to offer for a log, without decoding it; null for a whole log. */
export function getNextDownload(log: StoredLog): NextDownload | null {
  if (isWhollyDownloaded(log)) return null;
  const downloadedBytes = countBytes(log.downloadedRanges);
  // The overview follows the spectrum stage, so a finished overview implies a finished spectrum.
  const overviewBytes = countMissingOverviewBytes(log);
  if (overviewBytes === 0) return { goal: 'wholeLog', byteCount: log.sizeBytes - downloadedBytes };

  const totalBytes = countRemainingBytes({ ...log, downloadedRanges: [] }, EMPTY_SURVEY).overview;
  return { goal: 'overview', byteCount: Math.max(totalBytes - downloadedBytes, overviewBytes) };
}
