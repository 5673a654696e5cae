import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { once } from 'es-toolkit';
import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

function runJsonCommand(...commandArguments: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const options = { cwd: ROOT_DIRECTORY, env, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync('npx', ['--no', '--', ...commandArguments, '--json'], options));
}

describe('the resolved native configuration', () => {
  const loadNativeFiles = once(() => {
    const { ios, android } = runJsonCommand('expo', 'config', '--type', 'introspect')._internal
      .modResults;
    return { infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
  });

  function listAndroidPermissions() {
    const { manifest } = loadNativeFiles();
    return [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
      .map((element) => element.$)
      .filter((attributes) => attributes['tools:node'] !== 'remove');
  }

  const findAndroidPermission = (name: string) =>
    listAndroidPermissions().find(
      (entry) => entry['android:name'] === `android.permission.${name}`,
    );

  test('Android requests only the permissions that the app uses', () => {
    const names = listAndroidPermissions().map((entry) => entry['android:name'].split('.').at(-1));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('Android 12 and later scan without the location', () => {
    expect(findAndroidPermission('BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe(
      'neverForLocation',
    );
    expect(findAndroidPermission('ACCESS_FINE_LOCATION')['android:maxSdkVersion']).toBe('30');
    expect(findAndroidPermission('ACCESS_COARSE_LOCATION')['android:maxSdkVersion']).toBe('30');
  });

  test('Android allows plain HTTP in a release build', () => {
    expect(loadNativeFiles().manifest.application[0].$['android:usesCleartextTraffic']).toBe(
      'true',
    );
  });

  test('Android makes no cloud backup', () => {
    expect(loadNativeFiles().manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('iOS explains exactly Bluetooth and the local network', () => {
    const entries = Object.entries(loadNativeFiles().infoPlist);
    const purposes = Object.fromEntries(
      entries.filter(([key]) => key.endsWith('UsageDescription')),
    );

    expect(purposes).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringMatching(/^Swashlink .*receiver/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Swashlink .*firmware update/),
    });
  });

  test('iOS allows plain HTTP only on the local network', () => {
    expect(loadNativeFiles().infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('iOS links the module that excludes the data from iCloud backups', () => {
    const { modules } = runJsonCommand(
      'expo-modules-autolinking',
      'resolve',
      '--platform',
      'apple',
    );

    const subscribers = modules.flatMap((module) => module.appDelegateSubscribers);

    expect(subscribers).toContain('ExcludeFromBackupSubscriber');
  });
});

describe('the import graph of the phone entry', () => {
  const loadModules = once(
    () =>
      buildSync({
        absWorkingDir: ROOT_DIRECTORY,
        entryPoints: ['index.ts'],
        bundle: true,
        packages: 'external',
        metafile: true,
        write: false,
      }).metafile.inputs,
  );

  test('holds nothing outside src/ but the demos’ simulator', () => {
    const paths = Object.keys(loadModules());

    const otherPaths = paths.filter((file) => !/^(src|dev\/simulator)\//.test(file));

    expect(otherPaths.sort()).toEqual(['dev/fakeLink.ts', 'index.ts']);
  });

  test('imports no development dependency and no Node module', () => {
    const packageNames = Object.values(loadModules())
      .flatMap(({ imports }) => imports)
      .filter((entry) => entry.external && !entry.path.startsWith('.'))
      .map((entry) => /^(@[^/]+\/)?[^/]+/.exec(entry.path)[0]);

    expect(packageNames).toContain('react-native-ble-plx');
    expect(packageNames.filter((name) => !(name in dependencies))).toEqual([]);
  });
});
