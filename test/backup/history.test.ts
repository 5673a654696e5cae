import { prepareUndo } from '../../src/operations/backup/prepareUndo';
import { saveChanges } from '../../src/state/edits/saveChanges';
import { connectBackupContext } from '../support/connectBackupContext';

const GAIN_CHANGE = { key: 'roll_p_gain', bank: 0, oldValue: 60, newValue: 70 };

async function saveGain() {
  const connection = await connectBackupContext();
  await connection.runUntilSettled(
    saveChanges(connection.openModel, { changes: [GAIN_CHANGE], source: 'save' }),
  );
  const [entry] = await connection.loadHistory();
  return { ...connection, entry };
}

test('a change made elsewhere appears at the next connect', async () => {
  const { simulator, reconnect, loadHistory } = await connectBackupContext();
  simulator.setValue('gov_headspeed', 2, 2100);

  await reconnect();

  expect(await loadHistory()).toMatchObject([
    {
      source: 'external',
      changes: [{ key: 'gov_headspeed', bank: 2, oldValue: 2000, newValue: 2100 }],
    },
  ]);
});

test('a change made elsewhere appears once', async () => {
  const { simulator, reconnect, loadHistory } = await connectBackupContext();
  simulator.setValue('gov_headspeed', 2, 2100);

  await reconnect();
  await reconnect();

  expect(await loadHistory()).toHaveLength(1);
});

test("the app's own save does not appear as made elsewhere", async () => {
  const { reconnect, loadHistory } = await saveGain();

  await reconnect();

  expect((await loadHistory()).map(({ source }) => source)).toEqual(['save']);
});

test('an undo goes back to the old value without a warning', async () => {
  const { context, runUntilSettled, entry } = await saveGain();

  expect(await runUntilSettled(prepareUndo(context, entry))).toEqual({
    changes: [{ ...GAIN_CHANGE, oldValue: 70, newValue: 60 }],
    overwritingChanges: [],
  });
});

test('an undo warns when the value has changed again since', async () => {
  const { simulator, context, runUntilSettled, entry } = await saveGain();
  simulator.setValue('roll_p_gain', 0, 85);

  const plan = await runUntilSettled(prepareUndo(context, entry));

  expect(plan.overwritingChanges).toEqual([{ ...GAIN_CHANGE, oldValue: 85, newValue: 60 }]);
});
