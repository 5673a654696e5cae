import type { Unsubscribe } from '../domain/clock';
import type { ControllerIdentity, ControllerStatus, DeviceStatus } from '../domain/hardware';
import type { SafetyWarning } from '../domain/safetyRecord';
import type { BankPair } from '../domain/settings/settingValues';
import type { MspContext } from '../msp/requests';
import type { Advertisement, BluetoothState } from './bleTransport';
import type {
  BoardCalls,
  CliCalls,
  ControllerCalls,
  FirmwareCalls,
  FlashCalls,
  OverrideCalls,
  Overrides,
  SafetyCalls,
} from './hardwareCalls';
import type { LogCalls } from './logAccess';
import type { SettingCalls } from './settingCalls';

export type ConnectStep = 'bluetooth' | 'device' | 'controller';

export interface Connection {
  readonly device: DeviceStatus;
  /** Null on the simulator interface, which has no flight controller. */
  readonly controller: {
    readonly identity: ControllerIdentity;
    readonly status: ControllerStatus;
    /** Overrides that were already set, by this app before a drop or by another tool. */
    readonly overrides: Overrides;
  } | null;
}

export interface FcLinkEvents {
  armed: (isArmed: boolean) => void;
  /** The pilot's banks changed. Selections made inside a bank transaction are not reported. */
  bank: (activeBanks: BankPair) => void;
  /** Any field of the status changed, outside a bank transaction. */
  status: (status: ControllerStatus) => void;
  device: (device: DeviceStatus) => void;
  /** The overrides after a hold or a release, including a release that the link made itself. */
  overrides: (overrides: Overrides) => void;
  /** The warnings changed. After a drop this precedes `disconnected`. */
  safety: (warnings: readonly SafetyWarning[]) => void;
  /** The connection ended without a call of `disconnect`. */
  disconnected: () => void;
}

export interface DiagnosticEntry {
  readonly timeMs: number;
  readonly request: string;
  /** The status and the start of the body, or what happened instead. */
  readonly response: string;
  readonly durationMs: number;
}

/** The app's only route to a board and its flight controller. Failures are `LinkError`s. */
export interface FcLink extends SettingCalls, LogCalls {
  observeBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe;
  scan(listener: (advertisement: Advertisement) => void): Unsubscribe;
  connect(deviceId: string, onStep?: (step: ConnectStep) => void): Promise<Connection>;
  /** Connects without the flight controller, to update a board whose controller is silent. */
  connectBoard(deviceId: string): Promise<DeviceStatus>;
  /**
   * After `controllerSilent` on CRSF: has the receiver overwrite the controller's features with
   * serial receiver and telemetry, store and restart. Call `connect` afterwards.
   */
  wakeController(deviceId: string): Promise<void>;
  /**
   * Lets a running bank transaction return to the pilot's banks, and releases the app's hold. A
   * connect that is still waiting for its board rejects with `cancelled`.
   */
  disconnect(): Promise<void>;
  subscribe<Event extends keyof FcLinkEvents>(
    event: Event,
    listener: FcLinkEvents[Event],
  ): Unsubscribe;
  /** Status polling raises the events. It starts on connect. */
  setPollingEnabled(isEnabled: boolean): void;
  /**
   * Waits for the running operation. Controller calls then fail with `trafficPaused` until the
   * returned function is called, also across reconnections by `connectBoard`.
   */
  pauseControllerTraffic(): Promise<Unsubscribe>;
  /** The connected controller's version, link type and servo count. Throws without one. */
  getMspContext(): MspContext;
  /** The most recent requests, oldest first. */
  getDiagnostics(): readonly DiagnosticEntry[];

  readDeviceStatus(): Promise<DeviceStatus>;
  readStatus(): Promise<ControllerStatus>;
  /** Holds the collective at the angle, with roll and pitch at 0. */
  hold(angleDegrees: number): Promise<void>;
  /** Ends every override, the app's or not. Resolves only once a read confirms it. */
  release(): Promise<void>;

  readonly overrides: OverrideCalls;
  readonly controller: ControllerCalls;
  readonly flash: FlashCalls;
  readonly cli: CliCalls;
  readonly board: BoardCalls;
  readonly firmware: FirmwareCalls;
  readonly safety: SafetyCalls;
}
