import { connectAppState } from '../../../test/support/connectAppState';
import { listBackups, loadBackup } from '../../storage/backupRepository';
import { listEdits, setEdits } from './edits';
import { saveChanges } from './saveChanges';
import { refreshValues } from '../controller/refreshValues';

const ROLL_RATE = { key: 'roll_srate', bank: 0 };
const RATES_TYPES = { betaflight: 1, actual: 4 };

const getEdits = (openModel) => listEdits(openModel.editsStore.getState());

async function loadArchivedValues({ database, model }) {
  const backups = await listBackups(database, model.id, { offset: 0, limit: 10 });
  const { id } = backups.find(({ kind }) => kind === 'unsavedEdits');
  return (await loadBackup(database, id)).values;
}

async function editBeforeRatesTypeChange() {
  const state = await connectAppState();
  setEdits(state.openModel, [
    { ...ROLL_RATE, value: 70 },
    { key: 'roll_p_gain', bank: 0, value: 58 },
  ]);
  state.simulator.setValue('rates_type', 0, RATES_TYPES.betaflight);
  return state;
}

test('a rate is not written under another rates type than it was edited in', async () => {
  const { openModel, simulator, runUntilSettled } = await editBeforeRatesTypeChange();

  const { error } = await runUntilSettled(
    saveChanges(openModel, { changes: getEdits(openModel), source: 'save' }),
  );

  expect(error.code).toBe('changedElsewhere');
  expect(simulator.listWrites()).toEqual([]);
});

test('an edit whose rates type has changed is archived with its old type', async () => {
  const { openModel, runUntilSettled } = await editBeforeRatesTypeChange();

  await runUntilSettled(refreshValues(openModel, [ROLL_RATE]));

  expect(getEdits(openModel)).toMatchObject([{ key: 'roll_p_gain' }]);
  expect(await loadArchivedValues(openModel)).toMatchObject({
    'rates_type@0': RATES_TYPES.actual,
    'roll_srate@0': 70,
  });
  expect(openModel.store.getState().hasArchivedEdits).toBe(true);
});

test('edits made on 2.2 are archived when the controller returns with 2.3', async () => {
  const { app, openModel, simulator, clock } = await connectAppState({ apiVersion: '12.8' });
  setEdits(openModel, [{ key: 'gov_mode', bank: null, value: 2 }]);

  simulator.replaceController({ apiVersion: '12.9' });
  await clock.advanceBy(10_000);

  const updatedModel = app.workspaceStore.getState().openModel;
  expect(getEdits(updatedModel)).toEqual([]);
  expect(await loadArchivedValues(updatedModel)).toEqual({ gov_mode: 2 });
  expect(updatedModel.store.getState().hasArchivedEdits).toBe(true);
});
