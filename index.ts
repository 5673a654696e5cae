import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createDemo } from './dev/fakeLink';
import { App } from './src/App';
import { systemClock } from './src/domain/clock';
import { ReceiverLink } from './src/link/receiverLink';
import { createNativeBleTransport } from './src/platform/nativeBleTransport';
import { createDiskFileStore } from './src/platform/diskFileStore';
import { deleteTemporaryFiles, pickFile, shareFile } from './src/platform/documents';
import {
  keepScreenAwake,
  observeForeground,
  openSystemSettings,
  triggerHaptic,
} from './src/platform/phoneFeatures';
import { openSqliteConnection } from './src/platform/sqliteConnection';
import type { Services } from './src/services';

const services: Services = {
  clock: systemClock,
  hardware: {
    link: new ReceiverLink({
      transport: createNativeBleTransport(systemClock),
      clock: systemClock,
    }),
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
  deleteTemporaryFiles,
  triggerHaptic,
  openSystemSettings,
  hideSplashScreen,
  keepScreenAwake,
  observeForeground,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
