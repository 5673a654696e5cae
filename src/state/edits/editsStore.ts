import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { PendingEdit } from '../../domain/settings/pendingEdit';
import { formatAddressId, type AddressId } from '../../domain/settings/settingValues';
import type { ModelContext } from '../../operations/operationContext';
import { loadPendingEdits, replacePendingEdits } from '../../storage/pendingEditRepository';
import { persistStore, type PersistedState } from './persistStore';

export interface EditsState extends PersistedState {
  readonly edits: Readonly<Record<AddressId, PendingEdit>>;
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
  const storedEdits = indexEdits(await loadPendingEdits(database, model.id));
  const store = createStore<EditsState>(() => ({ edits: storedEdits, storageError: null }));
  persistStore(
    store,
    (state) => state.edits,
    (edits) => replacePendingEdits(database, model.id, Object.values(edits)),
  );
  return store;
}
