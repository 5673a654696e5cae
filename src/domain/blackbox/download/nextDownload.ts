import { countBytes } from '../byteRanges';
import type { StoredLog } from '../storedLog';
import { VERDICT_SEGMENT_COUNT } from '../vibration/spectrum';
import { countRemainingBytes } from './downloadPlan';
import type { DownloadGoal } from './downloadProgress';

export interface NextDownload {
  readonly goal: DownloadGoal;
  /** An estimate: the size of the spectrum stage depends on the flight. */
  readonly byteCount: number;
}

/** Returns the goal to offer for a log, without decoding it; null for a whole log. */
export function getNextDownload(log: StoredLog): NextDownload | null {
  // The overview follows the spectrum stage, so a finished overview implies enough segments.
  const remaining = countRemainingBytes({ ...log, steadySegmentCount: VERDICT_SEGMENT_COUNT });
  if (remaining.wholeLog === 0) return null;
  if (remaining.overview === 0) return { goal: 'wholeLog', byteCount: remaining.wholeLog };

  const total = countRemainingBytes({ ...log, downloadedRanges: [], steadySegmentCount: 0 });
  const byteCount = Math.max(total.overview - countBytes(log.downloadedRanges), remaining.overview);
  return { goal: 'overview', byteCount };
}
