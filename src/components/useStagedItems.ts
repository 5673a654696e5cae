import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` items on mount, and all of them in a later, interruptible
 * render, so that a long list appears at once.
 */
export function useStagedItems<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  const isComplete = useDeferredValue(true, items.length <= initialCount);
  return isComplete ? items : items.slice(0, initialCount);
}
