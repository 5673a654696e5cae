import { useSessionState } from '../../state/useWorkspace';

/** False on a dongle, which cannot hear the transmitter. */
export function useIsTransmitterOff(): boolean {
  return useSessionState((state) => state?.device.transmitter === 'off');
}
