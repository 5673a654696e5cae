import type { Permission, PermissionsAndroidStatic } from 'react-native';

/** `blocked` is Android's "never ask again": only the phone's settings can grant it. */
export type BluetoothPermission = 'granted' | 'denied' | 'blocked';

/** Android 12 gave Bluetooth its own permissions. Before, a scan needs the location permission. */
const BLUETOOTH_PERMISSIONS_API_LEVEL = 31;

function listPermissions(apiLevel: number): Permission[] {
  return apiLevel >= BLUETOOTH_PERMISSIONS_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function requestAndroidBluetoothPermission(
  permissionsApi: Pick<PermissionsAndroidStatic, 'requestMultiple'>,
  apiLevel: number,
): Promise<BluetoothPermission> {
  const permissions = listPermissions(apiLevel);
  const statusByPermission = await permissionsApi.requestMultiple(permissions);
  const statuses = permissions.map((permission) => statusByPermission[permission]);
  if (statuses.includes('never_ask_again')) return 'blocked';
  return statuses.every((status) => status === 'granted') ? 'granted' : 'denied';
}

/** Shows no prompt. */
export async function hasAndroidBluetoothPermission(
  permissionsApi: Pick<PermissionsAndroidStatic, 'check'>,
  apiLevel: number,
): Promise<boolean> {
  const checks = listPermissions(apiLevel).map((permission) => permissionsApi.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}
