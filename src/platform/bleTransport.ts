import { noop } from 'es-toolkit';
import base64 from 'react-native-base64';
import type { BleManager, Device, ScanOptions, Subscription } from 'react-native-ble-plx';
import type { Clock, Unsubscribe } from '../domain/clock';
import type {
  Advertisement,
  BleConnection,
  BleConnectionListener,
  BleTransport,
  BluetoothState,
} from '../link/bleTransport';
import type { BluetoothPermission } from './bluetoothPermission';

const SERVICE_UUID = '8e400001-f315-4f60-9fb8-838830daea50';
const REQUEST_UUID = '8e400002-f315-4f60-9fb8-838830daea50';
const RESPONSE_UUID = '8e400003-f315-4f60-9fb8-838830daea50';

const CONNECT_TIMEOUT_MS = 12_000;
const SCAN_RETRY_DELAY_MS = 3000;
const PREFERRED_MTU = 517;
const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;
const UNKNOWN_RSSI_DBM = -100;

/** The adapter's other states are transient, and another state follows them. */
const BLUETOOTH_STATES: Readonly<Partial<Record<string, BluetoothState>>> = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Unauthorized: 'blocked',
  Unsupported: 'unsupported',
};

export type BleManagerCalls = Pick<
  BleManager,
  | 'onStateChange'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'connectToDevice'
  | 'requestMTUForDevice'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'monitorCharacteristicForDevice'
  | 'onDeviceDisconnected'
  | 'writeCharacteristicWithResponseForDevice'
  | 'writeCharacteristicWithoutResponseForDevice'
  | 'cancelDeviceConnection'
>;

interface TransportOptions {
  readonly clock: Clock;
  /** Called on first use: on iOS, creating the manager shows the permission prompt. */
  readonly getManager: () => BleManagerCalls;
  readonly scanOptions: ScanOptions;
  readonly requestPermission: () => Promise<BluetoothPermission>;
  /** Reports that the user has granted a refused permission in the phone's settings. */
  readonly observePermissionGrant: (listener: () => void) => Unsubscribe;
}

/** react-native-base64 encodes no bytes as one zero byte. */
function encodeBase64(bytes: Uint8Array): string {
  return bytes.length === 0 ? '' : base64.encodeFromByteArray(bytes);
}

/** react-native-base64 decodes the empty string as three zero bytes. */
function decodeBase64(text: string): Uint8Array {
  const characters = text === '' ? '' : base64.decode(text);
  return Uint8Array.from(characters, (character) => character.charCodeAt(0));
}

function observeState(
  { getManager, requestPermission, observePermissionGrant }: TransportOptions,
  listener: (state: BluetoothState) => void,
): Unsubscribe {
  let isObserving = true;
  let subscription: Subscription | undefined;
  let stopObservingGrant: Unsubscribe | undefined;

  function observeAdapter(): void {
    if (!isObserving) return;
    subscription ??= getManager().onStateChange((adapterState) => {
      const state = BLUETOOTH_STATES[adapterState];
      if (state !== undefined) listener(state);
    }, true);
  }

  void requestPermission().then((permission) => {
    if (permission === 'granted') {
      observeAdapter();
    } else if (isObserving) {
      listener(permission);
      stopObservingGrant = observePermissionGrant(observeAdapter);
    }
  });
  return () => {
    isObserving = false;
    subscription?.remove();
    stopObservingGrant?.();
  };
}

/** The manager runs one scan at a time, so all listeners share it. */
function createScanner({ clock, getManager, scanOptions }: TransportOptions): BleTransport['scan'] {
  const listeners = new Set<(advertisement: Advertisement) => void>();
  let cancelRetry: Unsubscribe | undefined;

  function reportDevice(device: Device): void {
    const advertisement = {
      deviceId: device.id,
      // iOS caches `name`; `localName` is from the latest scan response.
      name: device.localName ?? device.name ?? '',
      rssiDbm: device.rssi ?? UNKNOWN_RSSI_DBM,
    };
    for (const listener of listeners) listener(advertisement);
  }

  function startScan(): void {
    getManager()
      .startDeviceScan([SERVICE_UUID], scanOptions, (_error, device) => {
        if (device === null) restartScanLater();
        else reportDevice(device);
      })
      .catch(restartScanLater);
  }

  function stopScan(): void {
    cancelRetry?.();
    getManager().stopDeviceScan().catch(noop);
  }

  /** A scan ends when Bluetooth goes off, and Android refuses a sixth scan within 30 s. */
  function restartScanLater(): void {
    if (listeners.size === 0) return;
    stopScan();
    cancelRetry = clock.setTimer(startScan, SCAN_RETRY_DELAY_MS);
  }

  return (listener) => {
    if (listeners.size === 0) startScan();
    listeners.add(listener);
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) stopScan();
    };
  };
}

/** Android exchanges the MTU only on request. iOS does so by itself and only reports it. */
async function prepareDevice(
  manager: BleManagerCalls,
  deviceId: string,
  signal: AbortSignal,
): Promise<number> {
  if (signal.aborted) throw new Error(`The connection to deviceId=${deviceId} was aborted`);
  // This also makes a pending `connectToDevice` reject.
  const cancelConnection = () => manager.cancelDeviceConnection(deviceId).catch(noop);
  const handleAbort = () => void cancelConnection();
  signal.addEventListener('abort', handleAbort);
  try {
    await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const { mtu } = await manager.requestMTUForDevice(deviceId, PREFERRED_MTU);
    return Math.max(mtu, DEFAULT_MTU);
  } catch (error) {
    // A board stops advertising while it is connected, so it must not stay half connected.
    await cancelConnection();
    throw error;
  } finally {
    signal.removeEventListener('abort', handleAbort);
  }
}

async function connectDevice(
  manager: BleManagerCalls,
  deviceId: string,
  listener: BleConnectionListener,
  signal: AbortSignal,
): Promise<BleConnection> {
  const mtu = await prepareDevice(manager, deviceId, signal);

  let isConnected = true;
  const removeSubscriptions = () => {
    isConnected = false;
    for (const subscription of subscriptions) subscription.remove();
  };
  const handleDisconnect = () => {
    if (!isConnected) return;
    removeSubscriptions();
    listener.onDisconnect();
  };
  const subscriptions = [
    manager.onDeviceDisconnected(deviceId, handleDisconnect),
    // The library does not report when notifications are on; this is issued before any write.
    manager.monitorCharacteristicForDevice(
      deviceId,
      SERVICE_UUID,
      RESPONSE_UUID,
      (error, value) => {
        if (error !== null) handleDisconnect();
        else listener.onNotification(decodeBase64(value?.value ?? ''));
      },
    ),
  ];

  return {
    // An attribute holds at most 512 bytes, which Android enforces.
    maxWriteBytes: Math.min(mtu - ATT_HEADER_BYTES, 512),
    async write(bytes, mode) {
      const target = [deviceId, SERVICE_UUID, REQUEST_UUID, encodeBase64(bytes)] as const;
      await (mode === 'withResponse'
        ? manager.writeCharacteristicWithResponseForDevice(...target)
        : manager.writeCharacteristicWithoutResponseForDevice(...target));
    },
    async disconnect() {
      removeSubscriptions();
      await manager.cancelDeviceConnection(deviceId);
    },
  };
}

export function createBleTransport(options: TransportOptions): BleTransport {
  return {
    observeState: (listener) => observeState(options, listener),
    scan: createScanner(options),
    connect: (deviceId, listener, signal) =>
      connectDevice(options.getManager(), deviceId, listener, signal),
  };
}
