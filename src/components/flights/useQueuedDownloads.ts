import { useEffect, useRef } from 'react';
import { getNextDownload } from '../../domain/blackbox/download/nextDownload';
import { isOnController, type StoredLog } from '../../domain/blackbox/storedLog';
import { useLogState } from '../../state/logs/logStore';
import { useOverviewDownload } from '../../state/logs/useOverviewDownload';

export function needsOverview(log: StoredLog): boolean {
  return isOnController(log) && getNextDownload(log)?.goal === 'overview';
}

/**
 * Downloads the overview of each of `logs` in turn, and returns the log that is next.
 * Each starts once only, so a cancelled or failed download stops the sequence.
 */
export function useQueuedDownloads(logs: readonly StoredLog[]): StoredLog | undefined {
  const startOverviewDownload = useOverviewDownload();
  const runningLogId = useLogState((state) => state.download?.logId);
  const startedLogIds = useRef(new Set<string>());
  const pendingLog = logs.find(needsOverview);

  useEffect(() => {
    if (runningLogId !== undefined) {
      startedLogIds.current.add(runningLogId);
    } else if (pendingLog && !startedLogIds.current.has(pendingLog.id)) {
      startedLogIds.current.add(pendingLog.id);
      startOverviewDownload(pendingLog);
    }
  }, [pendingLog, runningLogId, startOverviewDownload]);

  return pendingLog;
}
