import type { Unsubscribe } from '../domain/clock';

/** `blocked` is a denied permission that only the phone's settings can grant. */
export type BluetoothState = 'ready' | 'off' | 'denied' | 'blocked' | 'unsupported';

export interface Advertisement {
  readonly deviceId: string;
  readonly name: string;
  readonly rssiDbm: number;
}

export interface BleConnectionListener {
  onNotification(bytes: Uint8Array): void;
  onDisconnect(): void;
}

export type BleWriteMode = 'withResponse' | 'withoutResponse';

export interface BleConnection {
  /** The negotiated MTU minus 3. */
  readonly maxWriteBytes: number;
  write(bytes: Uint8Array, mode: BleWriteMode): Promise<void>;
  disconnect(): Promise<void>;
}

/** The receiver's GATT service: a request characteristic and a response characteristic. */
export interface BleTransport {
  /** Asks for permission where needed, then reports the current state and every change. */
  observeState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** The scan continues by itself after a failure, such as Bluetooth being switched off. */
  scan(listener: (advertisement: Advertisement) => void): Unsubscribe;
  /** Rejects if the device does not answer in 12 s, or if `signal` aborts before it has. */
  connect(
    deviceId: string,
    listener: BleConnectionListener,
    signal: AbortSignal,
  ): Promise<BleConnection>;
}
