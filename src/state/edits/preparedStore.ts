import { createStore, type StoreApi } from 'zustand';
import type { PreparedChange } from '../../domain/prepare/preparedChange';
import type { ModelContext } from '../../operations/operationContext';
import {
  loadPreparedChanges,
  replacePreparedChanges,
} from '../../storage/preparedChangeRepository';
import { persistStore, type PersistedState } from './persistStore';

interface PreparedState extends PersistedState {
  readonly changes: readonly PreparedChange[];
}

export type PreparedStore = StoreApi<PreparedState>;

/** Loads the model's prepared changes, and from then on writes every update back to storage. */
export async function createPreparedStore({
  database,
  model,
}: ModelContext): Promise<PreparedStore> {
  const storedChanges = await loadPreparedChanges(database, model.id);
  const store = createStore<PreparedState>(() => ({ changes: storedChanges, storageError: null }));
  persistStore(
    store,
    (state) => state.changes,
    (changes) => replacePreparedChanges(database, model.id, changes),
  );
  return store;
}
