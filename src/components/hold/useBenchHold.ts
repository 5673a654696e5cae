import { useFocusEffect } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { HoldTarget } from '../../domain/bench/holdTarget';
import { getBenchHold, type HoldState } from '../../state/controller/benchHold';
import { useHaptics } from '../../state/phone/preferences';
import { useAppState } from '../../state/useAppState';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { showErrorToast } from '../toast';

export function useHoldState(): HoldState {
  return useStore(getBenchHold(useOpenModel()).store);
}

/** True while the controller has confirmed a hold of exactly `target`. */
export function useIsHeld(target: HoldTarget): boolean {
  const hold = useHoldState();
  return hold.status === 'holding' && isEqual(hold.target, target);
}

/** The hold ends when the calling component unmounts or its screen loses the focus. */
export function useBenchHold() {
  const app = useAppState();
  const benchHold = getBenchHold(useOpenModel());
  const state = useHoldState();
  const isLocked = useWriteLock() !== null;
  const triggerHaptic = useHaptics();

  useFocusEffect(
    useCallback(
      () => () => {
        if (benchHold.store.getState().status !== 'idle') void benchHold.releaseHold();
      },
      [benchHold],
    ),
  );

  /** Never rejects. Resolves with true once the controller confirms the hold. */
  async function startHold(target: HoldTarget): Promise<boolean> {
    try {
      const isHolding = await benchHold.startHold(app, target);
      if (isHolding) triggerHaptic('tap');
      return isHolding;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return {
    ...state,
    canHold: state.isSafetyConfirmed && !isLocked,
    canRelease: state.status !== 'idle' || (state.lastEnd?.isConfirmed === false && !isLocked),
    startHold,
    releaseHold: () => benchHold.releaseHold(),
  };
}
