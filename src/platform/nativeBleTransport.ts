import { once } from 'es-toolkit';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import type { BleTransport } from '../link/bleTransport';
import { createBleTransport } from './bleTransport';
import { requestAndroidBluetoothPermission } from './bluetoothPermission';

/** iOS asks for permission by itself, and reports a refusal as the adapter's state. */
export function createNativeBleTransport(): BleTransport {
  return createBleTransport({
    getManager: once(() => new BleManager()),
    requestPermission: () =>
      Platform.OS === 'android'
        ? requestAndroidBluetoothPermission(PermissionsAndroid, Platform.Version)
        : Promise.resolve('granted'),
  });
}
