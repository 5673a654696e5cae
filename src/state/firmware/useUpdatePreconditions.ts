import { useStore } from 'zustand';
import { getPreconditions, type UpdatePreconditions } from '../../domain/firmware/preconditions';
import { listArmingDisableFlags } from '../../domain/settings/identifiers/armingDisableFlags';
import type { Session } from '../session/session';
import { getSetupCheckStore } from '../controller/setupCheck';
import { useOptionalStore } from '../useOptionalStore';
import { useWorkspace } from '../useWorkspace';

/** Follows the polled state. The update itself reads the state again before it starts. */
export function useUpdatePreconditions(session: Session): UpdatePreconditions {
  const { openModel } = useWorkspace();
  const { device, armedState } = useStore(session.store);
  const statusStore = openModel && getSetupCheckStore(openModel);
  const flagMask = useOptionalStore(
    statusStore,
    (state) => state?.liveFacts.status?.armingDisableFlags,
  );
  const controllerFlags =
    openModel && flagMask !== undefined
      ? listArmingDisableFlags(flagMask, openModel.model.apiVersion)
      : null;
  const isArmed = device.isArmed || armedState === 'armed';
  return getPreconditions({ ...device, isArmed }, controllerFlags);
}
