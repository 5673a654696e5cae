import { useIsTransmitterOff } from '../../components/live/useIsTransmitterOff';
import {
  listArmingDisableFlags,
  type ArmingDisableFlag,
} from '../../domain/settings/identifiers/armingDisableFlags';
import { liveStatusSource } from '../../state/controller/liveData';
import { useLiveSelection } from '../../state/controller/useLiveData';
import { useOpenModel } from '../../state/useWorkspace';

/** Returns what blocks arming now, or null without a live reading. */
export function useArmingFlags(): ArmingDisableFlag[] | null {
  const { apiVersion } = useOpenModel().model;
  const isTransmitterOff = useIsTransmitterOff();
  const mask = useLiveSelection(
    liveStatusSource,
    ({ value }) => value?.status.armingDisableFlags ?? null,
  );
  if (mask === null) return null;

  const flags = listArmingDisableFlags(mask, apiVersion);
  // Until it first hears a transmitter, the receiver sends resting channels that pass for a signal.
  return isTransmitterOff && !flags.includes('RX_FAILSAFE') ? ['RX_FAILSAFE', ...flags] : flags;
}
