import { requestAndroidBluetoothPermission } from './bluetoothPermission';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';

const createPermissionsApi = (statuses) => ({ requestMultiple: jest.fn(async () => statuses) });

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, [SCAN, CONNECT]],
])('on API level %i requests %j', async (apiLevel, expectedPermissions) => {
  const permissionsApi = createPermissionsApi({});

  await requestAndroidBluetoothPermission(permissionsApi, apiLevel);

  expect(permissionsApi.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['never_ask_again', 'blocked'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  const permissionsApi = createPermissionsApi({ [SCAN]: 'granted', [CONNECT]: status });

  expect(await requestAndroidBluetoothPermission(permissionsApi, 34)).toBe(expectedPermission);
});
