import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';

export interface PersistedState {
  /** Set while the state could not be written to the phone's storage. */
  readonly storageError: unknown;
}

/** Calls `saveData` after each change of the selected data, whose present value is already stored. */
export function persistStore<State extends PersistedState, Data>(
  store: StoreApi<State>,
  selectData: (state: State) => Data,
  saveData: (data: Data) => Promise<void>,
): void {
  const mutex = new Mutex();
  let storedData = selectData(store.getState());
  const setStorageError = (storageError: unknown) =>
    store.setState((state) => ({ ...state, storageError }));

  // A slider drag queues many calls; the first to run writes the latest data and the rest skip.
  async function saveLatestData(): Promise<void> {
    const data = selectData(store.getState());
    if (data === storedData) return;
    try {
      await saveData(data);
      storedData = data;
      if (store.getState().storageError) setStorageError(null);
    } catch (error) {
      setStorageError(error);
    }
  }

  store.subscribe((state, previousState) => {
    if (selectData(state) !== selectData(previousState)) void mutex.runExclusive(saveLatestData);
  });
}
