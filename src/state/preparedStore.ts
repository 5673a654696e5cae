import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';
import type { PreparedChange } from '../domain/prepare/preparedChange';
import type { ModelContext } from '../operations/operationContext';
import { loadPreparedChanges, replacePreparedChanges } from '../storage/preparedChangeRepository';

interface PreparedState {
  readonly changes: readonly PreparedChange[];
  /** Set while `changes` could not be written to the phone's storage. */
  readonly storageError: unknown;
}

export type PreparedStore = StoreApi<PreparedState>;

/** Loads the model's prepared changes, and from then on writes every update back to storage. */
export async function createPreparedStore({
  database,
  model,
}: ModelContext): Promise<PreparedStore> {
  let storedChanges: readonly PreparedChange[] = await loadPreparedChanges(database, model.id);
  const store = createStore<PreparedState>(() => ({ changes: storedChanges, storageError: null }));
  const mutex = new Mutex();

  async function persistChanges(): Promise<void> {
    const { changes } = store.getState();
    if (changes === storedChanges) return;
    try {
      await replacePreparedChanges(database, model.id, changes);
      storedChanges = changes;
      store.setState({ storageError: null });
    } catch (storageError) {
      store.setState({ storageError });
    }
  }

  store.subscribe((state, previousState) => {
    if (state.changes !== previousState.changes) void mutex.runExclusive(persistChanges);
  });
  return store;
}
