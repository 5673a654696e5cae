import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import type { DownloadProgress } from '../../domain/blackbox/download/downloadProgress';
import type { TransferMeasurement } from '../../domain/blackbox/download/downloadTime';
import type { FlightNote } from '../../domain/blackbox/flightNote';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import type { FlashSummary } from '../../msp/logStorage';
import { listFlightNotes } from '../../storage/flightNoteRepository';
import { listStoredLogs } from '../../storage/logRepository';
import { defineModelState, type OpenModel } from '../openModel';
import { useOpenModel } from '../useWorkspace';

export interface ActiveDownload {
  readonly logId: string;
  /** Null while the download waits for the connection, or for the search to locate its log. */
  readonly progress: DownloadProgress | null;
}

interface LogState {
  /** Newest first; null until loaded. */
  readonly logs: readonly StoredLog[] | null;
  /** By log id. */
  readonly notes: Readonly<Record<string, FlightNote>>;
  readonly loadFailure: { readonly error: unknown } | null;
  /** Null until read in this connection. */
  readonly flashSummary: FlashSummary | null;
  readonly searchStatus: 'idle' | 'running' | 'finished';
  readonly searchFailure: { readonly error: unknown } | null;
  readonly download: ActiveDownload | null;
  readonly downloadFailure: { readonly logId: string; readonly error: unknown } | null;
  /** The rate of the latest download, for estimates. */
  readonly measurement: TransferMeasurement | undefined;
  readonly isErasing: boolean;
}

export const getLogStore = defineModelState(() =>
  createStore<LogState>(() => ({
    logs: null,
    notes: {},
    loadFailure: null,
    flashSummary: null,
    searchStatus: 'idle',
    searchFailure: null,
    download: null,
    downloadFailure: null,
    measurement: undefined,
    isErasing: false,
  })),
);

/** Never rejects: the store holds the failure. */
export async function reloadLogs(openModel: OpenModel): Promise<void> {
  const store = getLogStore(openModel);
  try {
    const notes = await listFlightNotes(openModel.database, openModel.model.id);
    const logs = await listStoredLogs(openModel.database, openModel.model.id);
    store.setState({ logs, notes, loadFailure: null });
  } catch (error) {
    store.setState({ loadFailure: { error } });
  }
}

export function findLog(openModel: OpenModel, logId: string): StoredLog | undefined {
  const { logs } = getLogStore(openModel).getState();
  return logs?.find(({ id }) => id === logId);
}

export function useLogState<Selection>(select: (state: LogState) => Selection): Selection {
  return useStore(getLogStore(useOpenModel()), select);
}

/** The model's flights, newest first; null until loaded. */
export function useLogs(): readonly StoredLog[] | null {
  const openModel = useOpenModel();
  useEffect(() => {
    if (getLogStore(openModel).getState().logs === null) void reloadLogs(openModel);
  }, [openModel]);
  return useLogState((state) => state.logs);
}
