import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { createElement } from 'react';
import { Linking } from 'react-native';
import { createDemo } from './dev/fakeLink';
import { App } from './src/App';
import { systemClock } from './src/domain/clock';
import { ReceiverLink } from './src/link/receiverLink';
import { createNativeBleTransport } from './src/platform/nativeBleTransport';
import { createDiskFileStore } from './src/platform/diskFileStore';
import { pickFile, shareFile } from './src/platform/documents';
import { keepScreenAwake, observeForeground, triggerHaptic } from './src/platform/phoneFeatures';
import { openSqliteConnection } from './src/platform/sqliteConnection';
import type { Services } from './src/services';

const services: Services = {
  clock: systemClock,
  hardware: {
    link: new ReceiverLink({ transport: createNativeBleTransport(), clock: systemClock }),
    fetch,
    getSimulationControls: () => null,
  },
  files: createDiskFileStore(),
  phoneModelName: modelName,
  appVersion: Constants.expoConfig?.version ?? '',
  createDemo: (role) => createDemo(role, systemClock),
  createId: randomUUID,
  openDatabase: openSqliteConnection,
  pickFile,
  shareFile,
  triggerHaptic,
  openSystemSettings: () => void Linking.openSettings(),
  keepScreenAwake,
  observeForeground,
};

registerRootComponent(() => createElement(App, { services }));
