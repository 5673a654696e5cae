import { planRestore } from '../../src/domain/backup/restore/planRestore';
import { takeManualBackup } from '../../src/operations/backup/takeBackup';
import { RestoreFlow } from '../../src/state/backup/restoreFlow';
import { getSaveFlowStore } from '../../src/state/edits/saveFlow';
import { loadBackup } from '../../src/storage/backupRepository';
import { findUnfinishedRestore } from '../../src/storage/unfinishedRestoreRepository';
import { connectBackupContext } from '../support/connectBackupContext';

const RESTART_ID = 68;
const STORE_ID = 250;
const SET_PID_ID = 202;
/** Mixer, servo and motor overrides, and stick input. */
const MOTION_IDS = [191, 193, 195, 196, 200, 214];

async function backUpThenChange(values, options = {}) {
  const connection = await connectBackupContext(options);
  const backup = await connection.runUntilSettled(takeManualBackup(connection.context));
  connection.simulator.setValues(values);
  connection.simulator.clearLogs();
  return { ...connection, backup };
}

/** Runs the Restore screen's steps, and answers every safety confirmation with `isConfirmed`. */
async function runFlow({ openModel, runUntilSettled }, source, isConfirmed = true) {
  const confirmations = [];
  getSaveFlowStore(openModel).subscribe(({ prompt }) => {
    if (!prompt) return;
    confirmations.push(prompt.confirmation);
    prompt.answer(isConfirmed);
  });
  const flow = new RestoreFlow(openModel, source);
  await runUntilSettled(flow.readPreview());
  const { preview } = flow.store.getState().step;
  const plan = planRestore({ ...preview, source: preview.content, isReplacement: false });
  await runUntilSettled(flow.writePlan(preview, plan));
  return confirmations;
}

describe('request counts', () => {
  /** Red 700 has a PID bank switch and a rate bank switch. */
  const USED_ADJUSTMENT_COUNT = 2;

  test.each(['12.8', '12.9'])(
    'a backup on API %s takes at most 32 requests',
    async (apiVersion) => {
      const { link, simulator, context, runUntilSettled } = await connectBackupContext({
        apiVersion,
      });
      link.setPollingEnabled(false);
      simulator.clearLogs();

      await runUntilSettled(takeManualBackup(context));

      expect(simulator.requests.length).toBeLessThanOrEqual(32 + USED_ADJUSTMENT_COUNT);
    },
  );

  test.each(['12.8', '12.9'])(
    'restoring one value on API %s takes at most 40',
    async (apiVersion) => {
      const { link, simulator, backup, restoreContent } = await backUpThenChange(
        { 'roll_p_gain@0': 99 },
        { apiVersion },
      );
      link.setPollingEnabled(false);

      await restoreContent(backup);

      expect(simulator.getStoredValue('roll_p_gain', 0)).toBe(60);
      expect(simulator.requests.length).toBeLessThanOrEqual(40 + USED_ADJUSTMENT_COUNT);
    },
  );
});

test('writes only the message that differs, and does not restart', async () => {
  const { simulator, backup, restoreContent } = await backUpThenChange({ 'roll_p_gain@2': 99 });

  await restoreContent(backup);

  expect(simulator.listWrites().map(({ id }) => id)).toEqual([SET_PID_ID]);
  expect(simulator.listRequests(RESTART_ID)).toEqual([]);
});

test('restarts for a setting that needs it', async () => {
  const { simulator, backup, restoreContent } = await backUpThenChange({ gov_spoolup_time: 33 });

  await restoreContent(backup);

  expect(simulator.listRequests(RESTART_ID)).toHaveLength(1);
});

test('stores the values from before the restore as a backup', async () => {
  const { context, backup, restoreContent, loadBackups } = await backUpThenChange({
    'roll_p_gain@0': 99,
  });

  await restoreContent(backup);

  const [newest] = await loadBackups();
  expect(await loadBackup(context.database, newest.id)).toMatchObject({
    kind: 'beforeRestore',
    values: { 'roll_p_gain@0': 99 },
  });
});

test('restores an adjustment into a slot that is unused now', async () => {
  const { simulator, backup, restoreContent } = await backUpThenChange({
    'adjfunc.1.function': 0,
    'adjfunc.1.max': 100,
  });

  await restoreContent(backup);

  expect(simulator.getStoredValues()).toMatchObject({
    'adjfunc.1.function': 1,
    'adjfunc.1.max': 3,
  });
});

test('a 2.2 backup keeps its governor mode and rates on 2.3', async () => {
  const { backup } = await backUpThenChange({}, { apiVersion: '12.8' });
  const { simulator, restoreContent } = await connectBackupContext({ isControllerEmpty: true });

  const { result } = await restoreContent(backup, { isReplacement: true });

  expect(result.error).toBeNull();
  // ELECTRIC is 3 and ACTUAL is 4.
  expect(simulator.getStoredValues()).toMatchObject({
    gov_mode: 3,
    'rates_type@0': 4,
    'roll_srate@0': 22,
  });
});

describe('on USB', () => {
  async function backUpWithCli() {
    const connection = await connectBackupContext({ role: 'dongle' });
    connection.simulator.setCliSetting('gov_p_limit', 2, '33');
    const backup = await connection.runUntilSettled(
      takeManualBackup(connection.context, { includesCli: true }),
    );
    return { ...connection, backup };
  }

  test('a manual backup holds the CLI-only settings and lacks nothing', async () => {
    const { backup } = await backUpWithCli();

    expect(backup).toMatchObject({ gaps: [], cliSettings: { 'gov_p_limit@2': '33' } });
  });

  test('a restore writes a CLI-only setting to its bank and keeps the boot banks', async () => {
    const { simulator, backup, restoreContent } = await backUpWithCli();
    simulator.setCliSetting('gov_p_limit', 2, '44');

    const { result } = await restoreContent(backup, { includesCli: true });

    expect(result.cli.restoredChanges).toEqual([
      { key: 'gov_p_limit', bank: 2, oldValue: '44', newValue: '33' },
    ]);
    expect(simulator.getStoredCliSettings()).toMatchObject({
      'gov_p_limit@1': '20',
      'gov_p_limit@2': '33',
    });
    expect(simulator.getStoredBanks()).toEqual({ pid: 0, rate: 0 });
  });

  test('a restored CLI-only setting appears in the history', async () => {
    const { simulator, backup, restoreContent, loadHistory } = await backUpWithCli();
    simulator.setCliSetting('gov_p_limit', 2, '44');

    await restoreContent(backup, { includesCli: true });

    const changes = [{ key: 'gov_p_limit', bank: 2, oldValue: '44', newValue: '33' }];
    expect(await loadHistory()).toMatchObject([{ source: 'restore', cli: { changes } }]);
  });
});

describe('an interrupted restore', () => {
  const CHANGED_VALUES = { 'roll_p_gain@0': 91, 'roll_p_gain@1': 92, 'roll_p_gain@2': 93 };

  async function interruptRestore(requestId) {
    const connection = await backUpThenChange(CHANGED_VALUES);
    const { simulator, backup, restoreContent, clock, context } = connection;
    simulator.injectFault({ kind: 'dropBeforeRequest' }, requestId);
    const { result } = await restoreContent(backup);
    await clock.advanceBy(30_000);
    const findRecord = () => findUnfinishedRestore(context.database, context.model.id);
    return { ...connection, result, findRecord };
  }

  test('is recorded as unfinished', async () => {
    const { result, findRecord } = await interruptRestore(STORE_ID);

    expect(result.isUnfinished).toBe(true);
    expect(await findRecord()).toBeDefined();
  });

  test('can be finished, also when only the store was missing', async () => {
    const connection = await interruptRestore(STORE_ID);

    await runFlow(connection, { kind: 'finish' });

    expect(connection.simulator.getStoredValues()).toMatchObject({
      'roll_p_gain@0': 60,
      'roll_p_gain@1': 55,
      'roll_p_gain@2': 50,
    });
    expect(await connection.findRecord()).toBeUndefined();
  });

  test('can be rolled back after its values were stored', async () => {
    const connection = await backUpThenChange({ ...CHANGED_VALUES, gov_spoolup_time: 33 });
    connection.simulator.injectFault({ kind: 'dropBeforeRequest' }, RESTART_ID);
    await connection.restoreContent(connection.backup);
    await connection.clock.advanceBy(30_000);

    await runFlow(connection, { kind: 'rollBack' });

    expect(connection.simulator.getStoredValues()).toMatchObject({
      ...CHANGED_VALUES,
      gov_spoolup_time: 33,
    });
  });
});

test('a restore that arming stops before the first write is not unfinished', async () => {
  const { simulator, context, backup, restoreContent } = await backUpThenChange({
    'roll_p_gain@0': 99,
  });
  simulator.injectFault({ kind: 'refuseArmed' }, SET_PID_ID);

  const { result } = await restoreContent(backup);

  expect(result).toMatchObject({ isUnfinished: false, error: { code: 'armed' } });
  expect(await findUnfinishedRestore(context.database, context.model.id)).toBeUndefined();
});

describe('scenario 17: back up, restore and restart with the radio off and map AECR1T23', () => {
  const EXPRESSLRS_MAP = { 'map.C': 2, 'map.R': 3, 'map.1': 4, 'map.T': 5 };
  const changeRestartSetting = () =>
    backUpThenChange({ gov_spoolup_time: 33 }, { values: EXPRESSLRS_MAP });

  test('commands no motion', async () => {
    const connection = await changeRestartSetting();
    const { simulator, context, runUntilSettled, backup } = connection;

    await runUntilSettled(takeManualBackup(context));
    await runFlow(connection, { kind: 'backup', backupId: backup.id });

    expect(simulator.listRequests(RESTART_ID)).toHaveLength(1);
    expect(simulator.exchanges.filter(({ id }) => MOTION_IDS.includes(id))).toEqual([]);
  });

  test('warns that the servos can move, and writes nothing without consent', async () => {
    const connection = await changeRestartSetting();
    const source = { kind: 'backup', backupId: connection.backup.id };

    const confirmations = await runFlow(connection, source, false);

    expect(confirmations).toEqual(['restartIncluded']);
    expect(connection.simulator.listWrites()).toEqual([]);
  });
});

test('scenario 18: restoring a throttle endpoint first asks for the motor to be unplugged', async () => {
  const connection = await backUpThenChange({ min_command: 1100 });

  const confirmations = await runFlow(connection, {
    kind: 'backup',
    backupId: connection.backup.id,
  });

  expect(confirmations[0]).toBe('motor');
});

test('any set of values can be previewed and written', async () => {
  const connection = await connectBackupContext();

  await runFlow(connection, { kind: 'values', title: 'Tune', values: { 'yaw_p_gain@1': 123 } });

  expect(connection.simulator.getStoredValue('yaw_p_gain', 1)).toBe(123);
});
