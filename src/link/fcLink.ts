import type { Unsubscribe } from '../domain/clock';
import type { ControllerIdentity, ControllerStatus, DeviceStatus } from '../domain/hardware';
import type {
  BankPair,
  SettingAddress,
  SettingKey,
  SettingValue,
  SettingValues,
} from '../domain/settings/settingValues';
import type { Advertisement, BluetoothState } from './bleTransport';

export type ConnectStep = 'bluetooth' | 'device' | 'controller';

export interface Connection {
  readonly device: DeviceStatus;
  /** Null on the simulator interface, which has no flight controller. */
  readonly controller: {
    readonly identity: ControllerIdentity;
    readonly status: ControllerStatus;
  } | null;
}

export interface FcLinkEvents {
  armed: (isArmed: boolean) => void;
  /** The pilot's banks changed. Selections made inside a bank transaction are not reported. */
  bank: (activeBanks: BankPair) => void;
  device: (device: DeviceStatus) => void;
  /** The connection ended without a call of `disconnect`. */
  disconnected: () => void;
}

export interface ReadOptions {
  /** Background requests wait for the pilot's. The default is `pilot`. */
  readonly priority?: 'pilot' | 'background';
}

/** The app's only route to a board and its flight controller. Failures are `LinkError`s. */
export interface FcLink {
  observeBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe;
  scan(listener: (advertisement: Advertisement) => void): Unsubscribe;
  connect(deviceId: string, onStep?: (step: ConnectStep) => void): Promise<Connection>;
  disconnect(): Promise<void>;
  subscribe<Event extends keyof FcLinkEvents>(
    event: Event,
    listener: FcLinkEvents[Event],
  ): Unsubscribe;
  /** Status polling raises the events. It starts on connect. */
  setPollingEnabled(isEnabled: boolean): void;

  readDeviceStatus(): Promise<DeviceStatus>;
  readStatus(): Promise<ControllerStatus>;
  readSetting(key: SettingKey, bank: number | null): Promise<SettingValue>;
  /**
   * Returns every value of the messages that hold the addresses. Addresses that this controller
   * or link lacks are absent from the result.
   */
  readSettings(addresses: readonly SettingAddress[], options?: ReadOptions): Promise<SettingValues>;
}
