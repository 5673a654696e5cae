import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { LiveSource } from '../../state/controller/liveData';
import { getSaveFlowStore } from '../../state/edits/saveFlow';
import { canReadController } from '../../state/session/sessionState';
import { useIsInForeground, useServices } from '../../state/useAppState';
import { useOptionalStore } from '../../state/useOptionalStore';
import { useSessionState, useWorkspace } from '../../state/useWorkspace';

function useIsSaving(): boolean {
  const { openModel } = useWorkspace();
  const store = openModel && getSaveFlowStore(openModel);
  return useOptionalStore(store, (state) => state?.isRunning ?? false);
}

/** Polls `source` while the calling screen is in view and the link has no save to make. */
export function useLivePolling<Value>(source: LiveSource<Value>, isNeeded = true): void {
  const { clock } = useServices();
  const link = useWorkspace().session?.link;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isSaving = useIsSaving();
  const isLinkAvailable = useSessionState(canReadController);
  const isEnabled = isNeeded && isFocused && isInForeground && isLinkAvailable && !isSaving;

  useEffect(
    () => (isEnabled && link ? source(link).startPolling(clock) : undefined),
    [clock, isEnabled, link, source],
  );
}
