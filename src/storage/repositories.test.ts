import { createTestStorage, saveTestModel } from '../../test/support/createTestStorage';
import { listModels, updateModelName } from './modelRepository';
import { loadPendingEdits, replacePendingEdits } from './pendingEditRepository';
import { loadPreferences, savePreferences } from './preferenceRepository';
import { loadSettingValues, saveSettingValues } from './settingValueRepository';

const rollEdit = { key: 'roll_p_gain', bank: 2, oldValue: 50, newValue: 55, actualValue: null };

let storage;
let model;

beforeEach(async () => {
  storage = await createTestStorage();
  model = await saveTestModel(storage);
});

test('a craft name made of digits stays text', async () => {
  await saveSettingValues(storage.database, model.id, { name: '700', gov_mode: 3 }, 5000);

  const { values } = await loadSettingValues(storage.database, model.id);

  expect(values).toEqual({ name: '700', gov_mode: 3 });
});

test("one model's values do not load for another model", async () => {
  const otherModel = await saveTestModel(storage);
  await saveSettingValues(storage.database, model.id, { gov_mode: 3 }, 5000);

  expect((await loadSettingValues(storage.database, otherModel.id)).values).toEqual({});
});

test('an edit that was being written loads as dirty', async () => {
  await replacePendingEdits(storage.database, model.id, [{ ...rollEdit, state: 'writing' }]);

  const edits = await loadPendingEdits(storage.database, model.id);

  expect(edits).toEqual([{ ...rollEdit, state: 'dirty' }]);
});

test('a model name that looks like SQL is stored as text', async () => {
  const name = "Goblin'); DROP TABLE models; --";

  await updateModelName(storage.database, model.id, name);

  expect(await listModels(storage.database)).toEqual([{ ...model, name }]);
});

test('preferences that were never saved have their defaults', async () => {
  await savePreferences(storage.database, { isHapticsEnabled: false });

  expect(await loadPreferences(storage.database)).toEqual({
    themeMode: 'system',
    accentName: 'orange',
    isHapticsEnabled: false,
  });
});
