import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  formatAddressId,
  type BankPair,
  type SettingAddress,
} from '../../domain/settings/settingValues';
import type { OpenModel } from '../../state/openModel';
import { refreshValues } from '../../state/controller/refreshValues';
import { useSessionState, useWorkspace, useWriteLock } from '../../state/useWorkspace';
import { PAGE_SUMMARIES } from './pageSummaries';
import { resolveAddresses } from './summaryReader';

/** Reads one page at a time, so that tiles fill in early and the pilot's requests wait little. */
async function readSummaryValues(openModel: OpenModel, banks: BankPair, signal: AbortSignal) {
  for (const { keys } of Object.values(PAGE_SUMMARIES)) {
    const addresses = resolveAddresses(keys, openModel.model.apiVersion, banks);
    const { readTimesMs } = openModel.valuesStore.getState();
    const isRead = (address: SettingAddress) =>
      (readTimesMs[formatAddressId(address)] ?? 0) >= openModel.model.lastConnectedMs;
    if (signal.aborted) return;
    if (!addresses.every(isRead))
      await refreshValues(openModel, addresses, { priority: 'background', signal });
  }
}

/** While Model home is in view, reads the summaries' values that this session has not read yet. */
export function useSummaryRefresh(): void {
  const { openModel } = useWorkspace();
  const activeBanks = useSessionState((state) => state?.activeBanks ?? null);
  const isFocused = useIsFocused();
  const canRead = useWriteLock() === null && isFocused;

  useEffect(() => {
    if (!canRead || !openModel || !activeBanks) return;
    const abortController = new AbortController();
    // After a failure the tiles keep their earlier text, and each page reports its own read errors.
    readSummaryValues(openModel, activeBanks, abortController.signal).catch(() => undefined);
    return () => abortController.abort();
  }, [canRead, openModel, activeBanks]);
}
