import { randomUUID } from 'node:crypto';
import { openSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { systemClock } from '../../src/domain/clock';
import { createMemoryFileStore } from '../../src/storage/memoryFileStore';
import { saveModel } from '../../src/storage/modelRepository';
import { openDatabase } from '../../src/storage/openDatabase';

/** Returns a `StorageContext` with an empty database and no files. */
export async function createTestStorage(clock = systemClock) {
  const database = await openDatabase(await openSqlJsConnection());
  return { database, files: createMemoryFileStore(), clock, createId: () => randomUUID() };
}

export async function saveTestModel(storage, overrides = {}) {
  const model = {
    id: storage.createId(),
    controllerUid: storage.createId(),
    name: 'Red 700',
    firmwareVersion: '2.3',
    apiVersion: '12.9',
    bankCounts: { pid: 6, rate: 6 },
    lastConnectedMs: 1000,
    isDemo: false,
    ...overrides,
  };
  await saveModel(storage.database, model);
  return model;
}
