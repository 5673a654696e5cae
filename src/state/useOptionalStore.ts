import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const subscribeToNothing = () => () => undefined;

/** `select` receives null while `store` is null. Its result must be a stable value. */
export function useOptionalStore<State, Selection>(
  store: StoreApi<State> | null,
  select: (state: State | null) => Selection,
): Selection {
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () =>
    select(store?.getState() ?? null),
  );
}
