import type { ApiVersion } from './domain/apiVersion';
import type { BackupContent } from './domain/backup/backup';
import type { BladeAxis } from './domain/bench/holdTarget';
import type { NamedByteSource } from './domain/byteSource';
import type { Clock, Unsubscribe } from './domain/clock';
import type { DeviceRole } from './domain/hardware';
import type { Gesture } from './domain/wizard/checks/liveCheck';
import type { FcLink } from './link/fcLink';
import type { SqlConnection } from './storage/database';
import type { FileStore } from './storage/fileStore';

export interface SimulationState {
  readonly isArmSwitchOn: boolean;
  /** 0-based position of the transmitter's bank switch. */
  readonly bankSwitchPosition: number;
  readonly bankSwitchPositionCount: number;
  readonly isTransmitterOn: boolean;
  readonly isInRange: boolean;
  readonly apiVersion: ApiVersion;
  /** True for a controller with factory defaults. */
  readonly isControllerEmpty: boolean;
}

/** What a builder would see or measure on the simulated helicopter. */
export interface AirframeReadings {
  /** Positive is climb, roll right, nose down and, for the tail, nose left. */
  readonly bladeDegrees: Readonly<Record<BladeAxis, number>>;
  /** From square, by servo; positive is up. */
  readonly armDegrees: readonly number[];
  readonly servoCentresUs: readonly number[];
}

/** What the "Demo controls" sheet can do to simulated hardware. */
export interface SimulationControls {
  /** Returns the same object until the state changes. */
  getState(): SimulationState;
  updateState(changes: Partial<Omit<SimulationState, 'bankSwitchPositionCount'>>): void;
  subscribe(listener: () => void): Unsubscribe;
  /** A stick, a switch or a tilt returns to rest after a few seconds. */
  performGesture(gesture: Gesture): void;
  readAirframe(): AirframeReadings;
  /** Returns an image of the version after the board's. */
  createSampleFirmware(): NamedByteSource;
}

/** The hardware that a session talks to: real on a phone, simulated in a demo. */
export interface Hardware {
  readonly link: FcLink;
  /** Used only for the firmware upload over the board's WiFi. */
  readonly fetch: typeof fetch;
  /** Null for real hardware. */
  getSimulationControls(deviceId: string): SimulationControls | null;
}

export interface Demo extends Hardware {
  readonly deviceId: string;
  /** Returns the backup of a second model, to compare with. */
  createOtherBackup(): BackupContent;
}

export interface SharedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

export type SystemSettingsPage = 'app' | 'bluetooth' | 'wifi';

/** Everything outside JavaScript. Each entry point builds its own and hands it to `App`. */
export interface Services {
  readonly clock: Clock;
  readonly hardware: Hardware;
  readonly files: FileStore;
  readonly phoneModelName: string | null;
  readonly appVersion: string;
  createDemo(role: DeviceRole): Demo;
  createId(): string;
  openDatabase(location: 'disk' | 'memory'): Promise<SqlConnection>;
  /** Null when the user cancels. */
  pickFile(): Promise<NamedByteSource | null>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that picking and sharing leave behind. */
  deleteTemporaryFiles(): Promise<void>;
  triggerHaptic(kind: 'tap' | 'success'): void;
  openSystemSettings(page: SystemSettingsPage): void;
  hideSplashScreen(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** Reports each move between foreground and background. */
  observeForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}
