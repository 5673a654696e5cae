import { backUpNow } from '../../src/state/backup/backupActions';
import { getBackupStore } from '../../src/state/backup/backupStore';
import { saveChanges } from '../../src/state/edits/saveChanges';
import { loadBackup } from '../../src/storage/backupRepository';
import { connectBackupContext } from '../support/connectBackupContext';

const SELECT_BANK_ID = 210;
const HOUR_MS = 60 * 60 * 1000;

const listKindsAndGaps = (backups) => backups.map(({ kind, gaps }) => ({ kind, gaps }));

test('a connect stores a backup of every bank', async () => {
  const { context, loadBackups } = await connectBackupContext();

  const [summary] = await loadBackups();

  const backup = await loadBackup(context.database, summary.id);
  expect(backup).toMatchObject({ kind: 'automatic', gaps: ['cliSettings'] });
  expect(backup.values).toMatchObject({ 'roll_p_gain@0': 60, 'gov_headspeed@2': 2000 });
  expect(backup.values).toHaveProperty(['rates_type@5']);
});

test('a second connect within 24 h stores no backup', async () => {
  const { context, reconnect, loadBackups } = await connectBackupContext();
  await context.database.executeStatement('UPDATE backups SET created_at_ms = created_at_ms - ?', [
    23 * HOUR_MS,
  ]);

  await reconnect();

  expect(await loadBackups()).toHaveLength(1);
});

test('a connect after 24 h stores another backup', async () => {
  const { context, reconnect, loadBackups } = await connectBackupContext();
  await context.database.executeStatement('UPDATE backups SET created_at_ms = created_at_ms - ?', [
    24 * HOUR_MS,
  ]);

  await reconnect();

  expect(await loadBackups()).toHaveLength(2);
});

test("a backup holds fresh values after the phone's clock was set back", async () => {
  const { context, openModel, simulator, runUntilSettled, loadBackups } =
    await connectBackupContext();
  await context.database.executeStatement('UPDATE setting_values SET read_at_ms = read_at_ms + ?', [
    HOUR_MS,
  ]);
  simulator.setValue('roll_p_gain', 0, 77);

  await runUntilSettled(backUpNow(openModel, false));

  const [summary] = await loadBackups();
  expect((await loadBackup(context.database, summary.id)).values['roll_p_gain@0']).toBe(77);
});

test('with the transmitter on, the backup is partial and selects no bank', async () => {
  const { simulator, loadBackups } = await connectBackupContext({ isTransmitterOn: true });

  expect(listKindsAndGaps(await loadBackups())).toEqual([
    { kind: 'automatic', gaps: ['otherBanks', 'cliSettings'] },
  ]);
  expect(simulator.listRequests(SELECT_BANK_ID)).toEqual([]);
});

test.each(['receiver', 'dongle'])(
  'on a %s a whole backup follows the partial one when the transmitter goes off',
  async (role) => {
    const { simulator, clock, loadBackups } = await connectBackupContext({
      role,
      isTransmitterOn: true,
    });

    simulator.setTransmitterOn(false);
    await clock.advanceBy(30_000);

    expect((await loadBackups()).map(({ gaps }) => gaps)).toEqual([
      ['cliSettings'],
      ['otherBanks', 'cliSettings'],
    ]);
  },
);

test('on 2.2 without USB the backup says that it lacks the adjustments', async () => {
  const { loadBackups } = await connectBackupContext({ apiVersion: '12.8' });

  expect((await loadBackups())[0].gaps).toEqual(['adjustments', 'cliSettings']);
});

test('a firmware update pauses the automatic backup', async () => {
  const { session, clock, loadBackups } = await connectBackupContext({ waitsForBackup: false });

  session.store.setState({ isUpdatingFirmware: true });
  await clock.advanceBy(30_000);

  expect(await loadBackups()).toEqual([]);
});

test('the automatic backup resumes after a firmware update', async () => {
  const { session, clock, loadBackups } = await connectBackupContext({ waitsForBackup: false });
  session.store.setState({ isUpdatingFirmware: true });
  await clock.advanceBy(30_000);

  session.store.setState({ isUpdatingFirmware: false });
  await clock.advanceBy(30_000);

  expect(await loadBackups()).toHaveLength(1);
});

describe('scenario 1: a save while the automatic backup visits the banks', () => {
  async function saveDuringBackup() {
    const connection = await connectBackupContext({ bankSwitchPosition: 1, waitsForBackup: false });
    const { simulator, session, openModel, clock, runUntilSettled } = connection;
    const reportedBanks = new Set();
    session.store.subscribe((state) => reportedBanks.add(state.activeBanks.pid));
    await clock.advanceUntil(() => simulator.getActiveBanks().pid === 3);

    const change = { key: 'roll_p_gain', bank: 1, oldValue: 55, newValue: 70 };
    await runUntilSettled(saveChanges(openModel, { changes: [change], source: 'save' }));
    await clock.advanceBy(30_000);
    return { ...connection, reportedBanks };
  }

  test('changes only bank 2', async () => {
    const { simulator } = await saveDuringBackup();

    const gains = [0, 1, 2].map((bank) => simulator.getStoredValue('roll_p_gain', bank));

    expect(gains).toEqual([60, 70, 50]);
    expect(simulator.getStoredValue('roll_p_gain', 3)).not.toBe(70);
  });

  test("does not move the pages to the backup's banks", async () => {
    const { reportedBanks, session } = await saveDuringBackup();

    reportedBanks.add(session.store.getState().activeBanks.pid);

    expect([...reportedBanks]).toEqual([1]);
  });

  test('is not overwritten on screen by the older value that the backup read', async () => {
    const { openModel, loadHistory } = await saveDuringBackup();

    expect(openModel.valuesStore.getState().values['roll_p_gain@1']).toBe(70);
    expect((await loadHistory()).map(({ source }) => source)).toEqual(['save']);
  });
});

test('scenario 15: a drop in the middle of a backup stores nothing and keeps the good one', async () => {
  const { simulator, openModel, runUntilSettled, loadBackups } = await connectBackupContext();
  const goodBackups = await loadBackups();
  simulator.dropAfterRequestCount(12);

  const isStored = await runUntilSettled(backUpNow(openModel, false));

  expect(isStored).toBe(false);
  expect(getBackupStore(openModel).getState().failure).toMatchObject({
    error: { code: 'disconnected' },
  });
  expect(await loadBackups()).toEqual(goodBackups);
});

test('a cancelled backup stores nothing and is no failure', async () => {
  const { openModel, runUntilSettled, loadBackups } = await connectBackupContext();
  const store = getBackupStore(openModel);

  const backup = backUpNow(openModel, false);
  store.getState().activity.abortController.abort();
  await runUntilSettled(backup);

  expect(store.getState().failure).toBeNull();
  expect(await loadBackups()).toHaveLength(1);
});
