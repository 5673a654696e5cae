import { createTestStorage } from '../../test/support/createTestStorage';
import { listModels, updateModelName } from '../storage/modelRepository';
import { loadSettingValues, saveSettingValues } from '../storage/settingValueRepository';
import { listWriteJournals, saveWriteJournal } from '../storage/writeJournalRepository';
import { registerModel } from './registerModel';

function createController(identity = {}) {
  return {
    identity: {
      uid: 'A1',
      name: 'Red 700',
      apiVersion: '12.8',
      firmwareVersion: '2.2',
      ...identity,
    },
    bankCounts: { pid: 6, rate: 6 },
    deviceName: 'Workbench',
    isDemo: false,
  };
}

test('a known controller UID matches its model and keeps the name that the pilot gave', async () => {
  const storage = await createTestStorage();
  const { id } = await registerModel(storage, createController());
  await updateModelName(storage.database, id, 'Sunday flyer');

  await registerModel(storage, createController());

  expect(await listModels(storage.database)).toMatchObject([{ id, name: 'Sunday flyer' }]);
});

test('another controller UID with the same name is another model', async () => {
  const storage = await createTestStorage();
  await registerModel(storage, createController());

  await registerModel(storage, createController({ uid: 'B2' }));

  expect(await listModels(storage.database)).toHaveLength(2);
});

test("a controller without a craft name takes the board's name", async () => {
  const model = await registerModel(await createTestStorage(), createController({ name: '' }));

  expect(model.name).toBe('Workbench');
});

test('values read on 2.2 are not shown for the same controller on 2.3', async () => {
  const storage = await createTestStorage();
  const { id } = await registerModel(storage, createController());
  await saveSettingValues(storage.database, id, { gov_mode: 2 }, 5000);

  await registerModel(storage, createController({ apiVersion: '12.9', firmwareVersion: '2.3' }));

  expect((await loadSettingValues(storage.database, id)).values).toEqual({});
});

test('a save that was interrupted on 2.2 is not compared with the values of 2.3', async () => {
  const storage = await createTestStorage();
  const { id } = await registerModel(storage, createController());
  await saveWriteJournal(storage.database, {
    id: 'journal',
    modelId: id,
    source: 'save',
    changes: [{ key: 'gov_mode', bank: null, oldValue: 0, newValue: 2 }],
    payloads: [],
    isStored: false,
    createdAtMs: 5000,
  });

  await registerModel(storage, createController({ apiVersion: '12.9', firmwareVersion: '2.3' }));

  expect(await listWriteJournals(storage.database, id)).toEqual([]);
});
