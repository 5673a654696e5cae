import { connectAppState } from '../../../test/support/connectAppState';
import { loadPendingEdits } from '../../storage/pendingEditRepository';
import { listEdits, setEdits } from './edits';
import { saveChanges } from './saveChanges';
import { refreshValues } from '../controller/refreshValues';

const ROLL_P = { key: 'roll_p_gain', bank: 0 };
const WRITE_PID_TUNING = 202;

async function editRollGain() {
  const state = await connectAppState({ values: { 'roll_p_gain@0': 50 } });
  const { openModel, runUntilSettled } = state;
  await runUntilSettled(refreshValues(openModel, [ROLL_P]));
  setEdits(openModel, [{ ...ROLL_P, value: 58 }]);
  const getEdits = () => listEdits(openModel.editsStore.getState());
  const saveEdits = () =>
    runUntilSettled(saveChanges(openModel, { changes: getEdits(), source: 'save' }));
  return { ...state, getEdits, saveEdits };
}

test('a verified edit is in flash and no longer pending', async () => {
  const { simulator, getEdits, saveEdits } = await editRollGain();

  await saveEdits();

  expect(simulator.getStoredValue('roll_p_gain', 0)).toBe(58);
  expect(getEdits()).toEqual([]);
});

test('a refused edit becomes a mismatch and keeps its old value', async () => {
  const { simulator, getEdits, saveEdits } = await editRollGain();
  simulator.injectFault({ kind: 'refuseOutOfRange' }, WRITE_PID_TUNING);

  await saveEdits();

  expect(getEdits()).toMatchObject([{ state: 'mismatch', oldValue: 50, newValue: 58 }]);
});

test('an edit stays dirty in storage when the link drops during its write', async () => {
  const { simulator, openModel, clock, saveEdits } = await editRollGain();
  simulator.injectFault({ kind: 'dropBeforeReply' }, WRITE_PID_TUNING);

  await saveEdits();
  await clock.advanceBy(10_000);

  const storedEdits = await loadPendingEdits(openModel.database, openModel.model.id);
  expect(storedEdits).toMatchObject([{ state: 'dirty', newValue: 58 }]);
});

test('nothing is written while the armed state is unknown', async () => {
  const { simulator, phone, saveEdits } = await editRollGain();
  phone.setForeground(false);

  const { error } = await saveEdits();

  expect(error.code).toBe('armedStateUnknown');
  expect(simulator.listWrites()).toEqual([]);
});

test("returning to the controller's value removes the edit", async () => {
  const { openModel, getEdits } = await editRollGain();

  setEdits(openModel, [{ ...ROLL_P, value: 50 }]);

  expect(getEdits()).toEqual([]);
});
