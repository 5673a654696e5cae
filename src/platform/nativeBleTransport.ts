import { once } from 'es-toolkit';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ScanMode } from 'react-native-ble-plx';
import type { Clock, Unsubscribe } from '../domain/clock';
import type { BleTransport } from '../link/bleTransport';
import { createBleTransport } from './bleTransport';
import {
  hasAndroidBluetoothPermission,
  requestAndroidBluetoothPermission,
} from './bluetoothPermission';
import { observeForeground } from './phoneFeatures';

/** Android sends no event for a grant, so it is checked on each return from another app. */
function observePermissionGrant(listener: () => void): Unsubscribe {
  return observeForeground((isInForeground) => {
    if (!isInForeground || Platform.OS !== 'android') return;
    void hasAndroidBluetoothPermission(PermissionsAndroid, Platform.Version).then((isGranted) => {
      if (isGranted) listener();
    });
  });
}

/** iOS asks for permission by itself, and reports a refusal as the adapter's state. */
export function createNativeBleTransport(clock: Clock): BleTransport {
  return createBleTransport({
    clock,
    getManager: once(() => new BleManager()),
    // A board stays listed only while its advertisements keep arriving. By default iOS reports each
    // board once, and Android listens for 0.5 s in every 5 s.
    scanOptions: { allowDuplicates: true, scanMode: ScanMode.LowLatency },
    requestPermission: () =>
      Platform.OS === 'android'
        ? requestAndroidBluetoothPermission(PermissionsAndroid, Platform.Version)
        : Promise.resolve('granted'),
    observePermissionGrant,
  });
}
