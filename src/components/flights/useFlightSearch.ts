import { useEffect } from 'react';
import { useLogState } from '../../state/logs/logStore';
import { getLogTransfers } from '../../state/logs/logTransfers';
import { useOpenModel, useSessionState, useWriteLock } from '../../state/useWorkspace';

/**
 * - `unavailable`: the model is locked, or a download or an erase uses the flash.
 * - `findingLatest`: the controller can hold a newer flight than any that is listed.
 */
export type SearchPhase = 'unavailable' | 'idle' | 'findingLatest' | 'findingOlder' | 'finished';

/** Starts the search for the controller's flights, and returns its phase. */
export function useFlightSearch(): SearchPhase {
  const transfers = getLogTransfers(useOpenModel());
  const isLocked = useWriteLock() !== null;
  const isSlowLink = useSessionState((state) => state?.device.linkType === 'crsfStandard');

  // On a slow link each read would delay the pilot's requests by seconds, so the pilot decides.
  const shouldSearch = !isLocked && !isSlowLink;
  useEffect(() => {
    if (shouldSearch) transfers.startSearch();
  }, [shouldSearch, transfers]);

  return useLogState(({ searchStatus, isErasing, download, logs }) => {
    if (searchStatus === 'finished') return 'finished';
    if (isLocked || isErasing || download !== null) return 'unavailable';
    if (searchStatus === 'idle') return 'idle';
    // The search goes from newest to oldest, and numbers its flights when it finishes.
    return logs?.[0]?.flightNumber === null ? 'findingOlder' : 'findingLatest';
  });
}
