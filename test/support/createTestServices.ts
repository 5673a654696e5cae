import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { once } from 'es-toolkit';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { openSqlJsConnection } from '../../dev/fakes/sqlJsConnection';

/** Fake services whose disk survives an app restart, and which record what the app asks of them. */
export function createTestServices(overrides = {}) {
  const foregroundEvents = new EventEmitter();
  const openDiskConnection = once(() => openSqlJsConnection());
  const phone = {
    demos: [],
    haptics: [],
    sharedFiles: [],
    fileToPick: null,
    awakeRequestCount: 0,
    setForeground: (isInForeground) => foregroundEvents.emit('change', isInForeground),
  };

  const services = createFakeServices({
    createId: () => randomUUID(),
    openDatabase: (location) =>
      location === 'disk' ? openDiskConnection() : openSqlJsConnection(),
    pickFile: async () => phone.fileToPick,
    shareFile: async (file) => void phone.sharedFiles.push(file),
    triggerHaptic: (kind) => phone.haptics.push(kind),
    keepScreenAwake() {
      phone.awakeRequestCount += 1;
      return () => (phone.awakeRequestCount -= 1);
    },
    observeForeground(listener) {
      foregroundEvents.on('change', listener);
      return () => foregroundEvents.off('change', listener);
    },
    ...overrides,
  });

  function createRecordedDemo(role) {
    const demo = services.createDemo(role);
    phone.demos.push(demo);
    return demo;
  }

  return { services: { ...services, createDemo: createRecordedDemo }, phone };
}
