import { useCallback } from 'react';
import { isDownloadPractical } from '../../domain/blackbox/download/downloadTime';
import { getNextDownload } from '../../domain/blackbox/download/nextDownload';
import { isOnController, type StoredLog } from '../../domain/blackbox/storedLog';
import { useServices } from '../useAppState';
import { useOpenModel, useSessionState } from '../useWorkspace';
import { startLogDownload } from './logActions';
import { getLogStore } from './logStore';

/** Returns a function that starts a log's first download, if it is due and practical. */
export function useOverviewDownload(): (log: StoredLog) => void {
  const services = useServices();
  const openModel = useOpenModel();
  const linkType = useSessionState((state) => state?.device.linkType ?? null);

  return useCallback(
    (log) => {
      const isRunning = getLogStore(openModel).getState().download?.logId === log.id;
      if (isRunning || linkType === null || !isOnController(log)) return;
      const download = getNextDownload(log);
      if (download?.goal === 'overview' && isDownloadPractical(download.byteCount, linkType)) {
        startLogDownload(services, openModel, log.id, 'overview');
      }
    },
    [services, openModel, linkType],
  );
}
