import type { DeviceStatus } from '../../domain/hardware';
import type { BankPair } from '../../domain/settings/settingValues';

export interface SessionState {
  readonly connectionState: 'connected' | 'reconnecting' | 'disconnected';
  /** Why the last reconnection attempt failed. */
  readonly connectionError: unknown;
  /** Counts connections; whatever was read under an earlier count may be outdated. */
  readonly connectionCount: number;
  /** `armed` stays through a drop, because arming switches the board's Bluetooth off. */
  readonly armedState: 'armed' | 'disarmed' | 'unknown';
  readonly device: DeviceStatus;
  /** The pilot's banks. Null without a flight controller. */
  readonly activeBanks: BankPair | null;
  /** While true, the firmware update handles drops itself. */
  readonly isUpdatingFirmware: boolean;
}

/** Unlike a write, a read does not wait until the armed state is known. */
export function canReadController(state: SessionState | null): state is SessionState {
  return (
    state?.connectionState === 'connected' &&
    state.armedState !== 'armed' &&
    !state.isUpdatingFirmware
  );
}

/** Why the open model cannot be changed now. */
export type WriteLock = 'review' | 'armed' | 'updating' | 'disconnected' | 'armedStateUnknown';

/** `state` is null in Review. Returns null when writing is allowed. */
export function getWriteLock(state: SessionState | null): WriteLock | null {
  if (!state) return 'review';
  if (state.armedState === 'armed') return 'armed';
  if (state.isUpdatingFirmware) return 'updating';
  if (state.connectionState !== 'connected') return 'disconnected';
  if (state.armedState === 'unknown') return 'armedStateUnknown';
  return null;
}
