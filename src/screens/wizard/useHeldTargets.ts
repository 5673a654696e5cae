import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { HoldTarget } from '../../domain/bench/holdTarget';
import { getBenchHold } from '../../state/controller/benchHold';
import { useOpenModel } from '../../state/useWorkspace';

/** Remembers the holds that the controller has confirmed since the component mounted. */
export function useHeldTargets() {
  const { store } = getBenchHold(useOpenModel());
  const [heldTargets, setHeldTargets] = useState<readonly HoldTarget[]>([]);

  useEffect(
    () =>
      store.subscribe(({ status, target }) => {
        if (status === 'holding' && target) setHeldTargets((targets) => [...targets, target]);
      }),
    [store],
  );

  return {
    wasHeld: (target: HoldTarget) => heldTargets.some((held) => isEqual(held, target)),
    clearHeldTargets: () => setHeldTargets([]),
  };
}
