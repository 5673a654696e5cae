import { useSessionState } from '../../state/useWorkspace';

/** The board's version without its label, which is too long for a tile. */
export function useFirmwareSummary(): string {
  const version = useSessionState((state) => state?.device.firmwareVersion ?? '');
  return version.replace(/(\.\d+)-.*$/, '$1');
}
