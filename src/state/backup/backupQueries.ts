import { useCallback } from 'react';
import {
  findLatestWholeBackup,
  listBackups,
  listForeignBackups,
  loadBackup,
} from '../../storage/backupRepository';
import type { PageRange } from '../../storage/database';
import { listHistoryEntries } from '../../storage/historyRepository';
import { findUnfinishedRestore } from '../../storage/unfinishedRestoreRepository';
import { useOpenModel } from '../useWorkspace';
import { useBackupState } from './backupStore';
import { usePagedList, useStoredData } from '../useStoredData';

function useRevision(): number {
  return useBackupState((state) => state.revision);
}

export function useBackups() {
  const { database, model } = useOpenModel();
  const loadPage = useCallback(
    (page: PageRange) => listBackups(database, model.id, page),
    [database, model.id],
  );
  return usePagedList(loadPage, useRevision());
}

export function useForeignBackups() {
  const { database, model } = useOpenModel();
  const loadPage = useCallback(
    (page: PageRange) => listForeignBackups(database, model.id, page),
    [database, model.id],
  );
  return usePagedList(loadPage, useRevision());
}

export function useBackup(backupId: string) {
  const { database } = useOpenModel();
  const load = useCallback(() => loadBackup(database, backupId), [database, backupId]);
  return useStoredData(load, 0);
}

export function useLatestWholeBackup() {
  const { database, model } = useOpenModel();
  const load = useCallback(() => findLatestWholeBackup(database, model.id), [database, model.id]);
  return useStoredData(load, useRevision()).data;
}

/** False while a restore runs, although its record exists then too. */
export function useHasUnfinishedRestore(): boolean {
  const { database, model } = useOpenModel();
  const load = useCallback(() => findUnfinishedRestore(database, model.id), [database, model.id]);
  const { data } = useStoredData(load, useRevision());
  const isRestoring = useBackupState((state) => state.activity?.kind === 'restore');
  return data !== undefined && !isRestoring;
}

/** Reloads when `refreshKey` changes, as it must after a save from any screen. */
export function useHistoryEntries(refreshKey: string) {
  const { database, model } = useOpenModel();
  const loadPage = useCallback(
    (page: PageRange) => listHistoryEntries(database, model.id, page),
    [database, model.id],
  );
  return usePagedList(loadPage, `${useRevision()} ${refreshKey}`);
}
