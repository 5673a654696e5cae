import { Mutex } from 'async-mutex';
import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { PendingEdit } from '../domain/settings/pendingEdit';
import { formatAddressId, type AddressId } from '../domain/settings/settingValues';
import type { ModelContext } from '../operations/operationContext';
import { loadPendingEdits, replacePendingEdits } from '../storage/pendingEditRepository';

export interface EditsState {
  readonly edits: Readonly<Record<AddressId, PendingEdit>>;
  /** Set while the edits on screen could not be written to the phone's storage. */
  readonly storageError: unknown;
}

export type EditsStore = StoreApi<EditsState>;

function indexEdits(edits: readonly PendingEdit[]): EditsState['edits'] {
  return Object.fromEntries(edits.map((edit) => [formatAddressId(edit), edit]));
}

export function putEdits(store: EditsStore, edits: readonly PendingEdit[]): void {
  store.setState((state) => ({ edits: { ...state.edits, ...indexEdits(edits) } }));
}

export function removeEdits(store: EditsStore, addressIds: readonly AddressId[]): void {
  store.setState((state) => ({ edits: omit(state.edits, addressIds) }));
}

/** Loads the model's edits, and from then on writes every change back to storage. */
export async function createEditsStore({ database, model }: ModelContext): Promise<EditsStore> {
  let storedEdits = indexEdits(await loadPendingEdits(database, model.id));
  const store = createStore<EditsState>(() => ({ edits: storedEdits, storageError: null }));
  const mutex = new Mutex();

  // A slider drag queues many calls; the first to run writes the latest edits and the rest skip.
  async function persistEdits(): Promise<void> {
    const { edits } = store.getState();
    if (edits === storedEdits) return;
    try {
      await replacePendingEdits(database, model.id, Object.values(edits));
      storedEdits = edits;
      if (store.getState().storageError) store.setState({ storageError: null });
    } catch (storageError) {
      store.setState({ storageError });
    }
  }

  store.subscribe((state, previousState) => {
    if (state.edits !== previousState.edits) void mutex.runExclusive(persistEdits);
  });
  return store;
}
