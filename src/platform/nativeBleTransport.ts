import { once } from 'es-toolkit';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import type { Unsubscribe } from '../domain/clock';
import type { BleTransport } from '../link/bleTransport';
import { createBleTransport } from './bleTransport';
import { hasAndroidBluetoothPermission, requestAndroidBluetoothPermission } from './bluetoothPermission';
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
export function createNativeBleTransport(): BleTransport {
  return createBleTransport({
    getManager: once(() => new BleManager()),
    requestPermission: () =>
      Platform.OS === 'android'
        ? requestAndroidBluetoothPermission(PermissionsAndroid, Platform.Version)
        : Promise.resolve('granted'),
    observePermissionGrant,
  });
}
