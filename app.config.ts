import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.swashlink';

const config: ExpoConfig = {
  name: 'Swashlink',
  slug: 'swashlink',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Swashlink uses the local network only to send a firmware update to your receiver over its WiFi.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIcon.png',
      monochromeImage: './assets/adaptiveIcon.png',
      backgroundColor: '#ff8a3d',
    },
    // On iOS, modules/exclude-from-backup does the same.
    allowBackup: false,
    // Expo's template requests these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Swashlink uses Bluetooth to find your helicopter’s receiver and change its settings.',
      },
    ],
    // The receiver serves plain HTTP, at an address that is unknown at build time.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#f1f1f1',
        dark: { image: './assets/splash.png', backgroundColor: '#141414' },
      },
    ],
  ],
};

export default config;
