import { useOptionalStore } from '../useOptionalStore';
import { useWorkspace } from '../useWorkspace';
import { getSaveFlowStore } from './saveFlow';

/** True while a save or a restart is talking to the controller, on whichever screen it began. */
export function useIsWriting(): boolean {
  const { openModel } = useWorkspace();
  return useOptionalStore(openModel && getSaveFlowStore(openModel), (state) =>
    Boolean(state?.progress),
  );
}
