import { noop } from 'es-toolkit';
import { version } from '../../package.json';
import { systemClock } from '../../src/domain/clock';
import type { Services } from '../../src/services';
import { createMemoryFileStore } from '../../src/storage/memoryFileStore';
import { createDemo, createSimulatedHardware } from '../fakeLink';
import { openSqlJsConnection } from './sqlJsConnection';

/** Stand-ins for every service, with simulated hardware nearby. Nothing outlives the process. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  const clock = overrides.clock ?? systemClock;
  return {
    clock,
    hardware: overrides.hardware ?? createSimulatedHardware(clock),
    files: createMemoryFileStore(),
    phoneModelName: null,
    appVersion: version,
    createDemo: (role) => createDemo(role, clock),
    createId: () => crypto.randomUUID(),
    openDatabase: () => openSqlJsConnection(),
    pickFile: () => Promise.resolve(null),
    shareFile: () => Promise.resolve(),
    deleteTemporaryFiles: () => Promise.resolve(),
    triggerHaptic: noop,
    openSystemSettings: noop,
    hideSplashScreen: noop,
    keepScreenAwake: () => noop,
    observeForeground: () => noop,
    ...overrides,
  };
}
