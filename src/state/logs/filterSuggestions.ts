import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';
import type { UndoPlan } from '../../domain/backup/planUndo';
import { LogError } from '../../domain/blackbox/logError';
import type { FilterSuggestion } from '../../domain/blackbox/vibration/filterSuggestion';
import { prepareUndo } from '../../operations/backup/prepareUndo';
import {
  findFilterSuggestion,
  saveFilterSuggestion,
} from '../../storage/filterSuggestionRepository';
import { findHistoryEntry } from '../../storage/historyRepository';
import { useStoredData } from '../useStoredData';
import { defineModelState, getOperationContext, type OpenModel } from '../openModel';
import { useOpenModel } from '../useWorkspace';

const getRevisionStore = defineModelState(() => createStore(() => ({ revision: 0 })));

/** `data` is null if the pilot has not decided on a suggestion of this log. */
export function useStoredSuggestion(logId: string) {
  const openModel = useOpenModel();
  const { revision } = useStore(getRevisionStore(openModel));
  const { database } = openModel;
  const loadSuggestion = useCallback(
    () => findFilterSuggestion(database, logId),
    [database, logId],
  );
  return useStoredData(loadSuggestion, revision);
}

export async function recordSuggestion(openModel: OpenModel, suggestion: FilterSuggestion) {
  await saveFilterSuggestion(openModel.database, suggestion);
  getRevisionStore(openModel).setState(({ revision }) => ({ revision: revision + 1 }));
}

/** The write's history entry also holds what the firmware changed with it, such as custom notches. */
export async function prepareSuggestionUndo(
  openModel: OpenModel,
  { historyEntryId }: FilterSuggestion,
): Promise<UndoPlan> {
  const entry = await findHistoryEntry(openModel.database, historyEntryId ?? '');
  if (entry?.apiVersion !== openModel.model.apiVersion) {
    const message = `No history entry with id=${historyEntryId ?? 'null'} for this firmware`;
    throw new LogError('suggestionNotUndoable', message);
  }
  return prepareUndo(getOperationContext(openModel), entry);
}
