import type { Clock } from '../../../src/domain/clock';
import type { DeviceRole } from '../../../src/domain/hardware';
import type { ControllerClient } from './controllerClient';

/** `accessPoint` is the board's own network; `joined` is a saved one. */
export type WifiMode = 'off' | 'accessPoint' | 'joined';

/** The state that the board's routes share. */
export interface Board {
  readonly clock: Clock;
  readonly name: string;
  /** 12 hexadecimal digits. */
  readonly macAddress: string;
  readonly role: DeviceRole;
  readonly controller: ControllerClient;
  firmwareVersion: string;
  wifiMode: WifiMode;
  bootTimeMs: number;
  /** True once the board has noticed that the controller is armed. */
  isArmed: boolean;
  isArmSwitchOn: boolean;
  /** When the transmitter was last switched off; null if it is on or has never been heard. */
  transmitterOffTimeMs: number | null;
  /** Returns the transmitter's pulses in µs, or null while it is off. */
  getTransmitterChannels(): readonly number[] | null;
}

/** Only a receiver hears the transmitter. */
export function isTransmitterLive(board: Board): boolean {
  return board.role === 'receiver' && board.getTransmitterChannels() !== null;
}

/** Returns the age of the last radio packet, or −1 if there has been none. */
export function getPacketAgeMs(board: Board): number {
  if (isTransmitterLive(board)) return 2;
  if (board.role !== 'receiver' || board.transmitterOffTimeMs === null) return -1;
  return board.clock.getTimeMs() - board.transmitterOffTimeMs;
}

export function wasTransmitterHeardWithin(board: Board, durationMs: number): boolean {
  const ageMs = getPacketAgeMs(board);
  return ageMs >= 0 && ageMs < durationMs;
}

export function getWifiAddress({ wifiMode }: Board): string | null {
  if (wifiMode === 'off') return null;
  return wifiMode === 'joined' ? '192.168.1.57' : '192.168.4.1';
}

/** Compares the last number of a version such as `RXV2-0.9.933`. Any version from 0.10 is later. */
export function isFirmwareBefore({ firmwareVersion }: Board, patchNumber: number): boolean {
  return Number(/-0\.9\.(\d+)/.exec(firmwareVersion)?.[1] ?? Infinity) < patchNumber;
}
