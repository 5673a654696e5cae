import type { SimulationControls } from '../../services';
import { useWorkspace } from '../../state/useWorkspace';

/** Null for real hardware. */
export function useSimulationControls(): SimulationControls | null {
  const { session } = useWorkspace();
  return session?.hardware.getSimulationControls(session.deviceId) ?? null;
}
