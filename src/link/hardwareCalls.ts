import type { ControllerStatus } from '../domain/hardware';
import type { SafetyRecordStore } from '../domain/safetyRecord';
import type { FlashSummary } from '../msp/logStorage';
import type { RequestPriority } from './settingCalls';

export type MixerAxis = 'roll' | 'pitch' | 'yaw' | 'collective';

/** The overrides that are set, in wire units. An absent entry is off. */
export interface Overrides {
  readonly mixer: Readonly<Partial<Record<MixerAxis, number>>>;
  /** By servo number, from 1. */
  readonly servos: Readonly<Record<number, number>>;
  /** True if any mixer input or servo is overridden, including inputs that are not an axis. */
  readonly isAnyActive: boolean;
}

export interface SwashAngles {
  readonly collectiveDegrees: number;
  readonly rollDegrees: number;
  readonly pitchDegrees: number;
}

/**
 * Each hold is recorded first, writes each override once, and is confirmed by a read. On 2.2 it
 * blocks arming until `release`. The link releases it when a status shows the arm switch on.
 */
export interface OverrideCalls {
  holdSwash(angles: SwashAngles): Promise<void>;
  /** Rejects with `holdMotorTail` unless a fresh read shows that a servo drives the tail. */
  holdTail(angleDegrees: number): Promise<void>;
  /** `position` is -2000 to 2000; 0 is the centre and 1000 one full `rpos`. */
  holdServo(servoNumber: number, position: number): Promise<void>;
  readOverrides(): Promise<Overrides>;
  /** Whether another tool has left a motor running. The link never writes a motor override. */
  detectMotorOverride(): Promise<boolean>;
}

export interface LiveStatus {
  readonly status: ControllerStatus;
  readonly attitudeDegrees: Readonly<Record<'roll' | 'pitch' | 'yaw', number>>;
  /** In the firmware's raw units; use the signs and relative sizes. */
  readonly gyroRates: Readonly<Record<'roll' | 'pitch' | 'yaw', number>>;
  readonly battery: {
    readonly state: 'ok' | 'warning' | 'critical' | 'absent' | 'starting' | 'unknown';
    readonly cellCount: number;
    readonly voltageVolts: number;
    readonly currentAmps: number;
    readonly usedCapacityMah: number;
  };
  /** After the channel map: roll, pitch, yaw, collective, throttle, AUX1 and up. */
  readonly channelsUs: readonly number[];
  readonly servoPulsesUs: readonly number[];
  readonly motorRpms: readonly number[];
}

export interface RadioInput {
  /** Without a signal, `channelsUs` holds failsafe or resting positions. */
  readonly hasSignal: boolean;
  /** In the order of `LiveStatus.channelsUs`. */
  readonly channelsUs: readonly number[];
  /** In the receiver's order, before the channel map. */
  readonly receiverChannelsUs: readonly number[];
}

export interface ControllerCalls {
  /** Restarts the controller and resolves once it answers again. Unstored writes are lost. */
  restartController(): Promise<void>;
  /** The firmware stores every setting when the calibration ends. */
  calibrateAccelerometer(): Promise<void>;
  readGyroRateHz(priority: RequestPriority): Promise<number>;
  readLiveStatus(): Promise<LiveStatus>;
  readRadioInput(): Promise<RadioInput>;
}

export interface FlashReadOptions {
  readonly allowCompression?: boolean;
  /** The default is `background`. */
  readonly priority?: RequestPriority;
}

export interface FlashCalls {
  readFlashSummary(): Promise<FlashSummary>;
  /**
   * One read, of at most `maxReplyBytes` or the link's limit. Returns decoded bytes from
   * `address`: fewer than requested at the end of the flash, and more if they were compressed.
   */
  readFlash(
    address: number,
    maxReplyBytes: number,
    options?: FlashReadOptions,
  ): Promise<Uint8Array>;
  /** Resolves once the flash is empty and ready. */
  eraseFlash(): Promise<void>;
}

/** USB only. The first command opens the CLI, which blocks MSP until `leaveCli`. */
export interface CliCalls {
  runCliCommand(command: string): Promise<string>;
  /** Leaving restarts the controller; resolves once it answers again. */
  leaveCli(options: { readonly shouldSave: boolean }): Promise<void>;
}

export interface BoardChannels {
  readonly channelsUs: readonly number[];
  /** Null if the board has never received channels. */
  readonly ageMs: number | null;
}

export interface BoardCalls {
  /** The board's own 16 channels. Works in every role. */
  readBoardChannels(): Promise<BoardChannels>;
  /** Needs 2.3, CRSF and the transmitter off. Stores, and restarts the controller. */
  setTelemetrySpeed(speed: 'fast' | 'standard'): Promise<void>;
}

export interface FirmwarePushStatus {
  readonly isActive: boolean;
  readonly receivedBytes: number;
  readonly sizeBytes: number;
}

export interface FirmwareCalls {
  /** Whether the board accepts an image by `POST /api/firmware/upload` over WiFi. */
  probeUploadRoute(): Promise<boolean>;
  beginPush(sizeBytes: number): Promise<void>;
  /** Sends unacknowledged chunks; `readPushStatus` tells how many bytes arrived. */
  sendPushData(offset: number, bytes: Uint8Array): Promise<void>;
  readPushStatus(): Promise<FirmwarePushStatus>;
  endPush(): Promise<void>;
  /** The connection drops afterwards. */
  restartBoard(): Promise<void>;
}

export interface SafetyCalls {
  /**
   * Loads the connected controller's record and keeps it in `store` from then on. Then releases
   * the app's own hold, returns to the pilot's banks and clears the app's own arming block.
   */
  recoverSafetyState(store: SafetyRecordStore): Promise<void>;
  /** The pilot says that they have moved the bank switch or cycled the power. */
  dismissWarning(warning: 'bankUnconfirmed' | 'unstoredWrites' | 'wrongBankWritten'): Promise<void>;
}
