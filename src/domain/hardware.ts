import type { ApiVersion } from './apiVersion';
import type { BankPair } from './settings/settingValues';

export type DeviceRole = 'receiver' | 'dongle' | 'simInterface';

/** The wire between the board and the flight controller. */
export type LinkType = 'crsfStandard' | 'crsfFast' | 'uart' | 'usb';

export type TransmitterState = 'on' | 'off' | 'unknown';

/** The Bluetooth board, as it describes itself. */
export interface DeviceStatus {
  readonly id: string;
  readonly name: string;
  /** Identifies the board on any transport; on iOS `id` is the phone's own alias. */
  readonly macAddress: string;
  readonly role: DeviceRole;
  readonly firmwareVersion: string;
  /** Null when the board has no wire to a flight controller. */
  readonly linkType: LinkType | null;
  /** Null while the board's WiFi is down. */
  readonly wifi: { readonly networkName: string; readonly address: string } | null;
  readonly transmitter: TransmitterState;
  readonly isArmed: boolean;
}

export interface ControllerIdentity {
  /** 24 hexadecimal digits, as the CLI prints `mcu_id`. */
  readonly uid: string;
  /** The craft name; can be empty. */
  readonly name: string;
  readonly apiVersion: ApiVersion;
  /** The Rotorflight release, such as `2.3`. */
  readonly firmwareVersion: string;
}

/** The content of MSP_STATUS. */
export interface ControllerStatus {
  readonly isArmed: boolean;
  readonly armingDisableFlags: number;
  readonly activeBanks: BankPair;
  readonly bankCounts: BankPair;
  readonly motorCount: number;
  readonly servoCount: number;
}
