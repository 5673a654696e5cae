import { getSafetyWarnings } from '../../src/domain/safetyRecord';
import { ReceiverLink } from '../../src/link/receiverLink';
import { recoverAfterConnect } from '../../src/operations/applyChanges/recoverAfterConnect';
import { createSafetyRecordRepository } from '../../src/storage/safetyRecordRepository';
import { connectTestModel, HARDWARE_SETUPS, MSP_IDS } from './linkFixtures';

const FIRST_BANKS = { pid: 0, rate: 0 };

async function dropWhileViewingBank4(options) {
  const fixture = await connectTestModel(options);
  fixture.simulator.injectFault({ kind: 'dropAfterReply' }, MSP_IDS.selectBank);
  await expect(
    fixture.runUntilSettled(fixture.link.readSetting('roll_p_gain', 3)),
  ).rejects.toMatchObject({
    code: 'disconnected',
  });
  return fixture;
}

describe.each(HARDWARE_SETUPS)('$apiVersion on $linkType', (setup) => {
  test('scenario 2: a drop on a viewed bank leaves arming blocked, and a warning', async () => {
    const { simulator, getWarnings } = await dropWhileViewingBank4({
      ...setup,
      isTransmitterOn: true,
    });

    expect(simulator.isArmingBlocked()).toBe(true);
    expect(getWarnings()).toEqual(['bankUnconfirmed', 'armingBlocked']);
  });

  test.each([true, false])(
    'scenario 2: reconnecting restores bank 1 for good, with isTransmitterOn=%s',
    async (isTransmitterOn) => {
      const { context, runUntilSettled, clock, simulator, reconnect, getWarnings } =
        await dropWhileViewingBank4({ ...setup, isTransmitterOn });

      await reconnect();
      await runUntilSettled(recoverAfterConnect(context));
      await clock.advanceBy(20_000);

      expect(simulator.getActiveBanks()).toEqual(FIRST_BANKS);
      expect(simulator.isArmingBlocked()).toBe(false);
      expect(getWarnings()).toEqual([]);
    },
  );
});

test('the warning survives an app restart', async () => {
  const { context } = await dropWhileViewingBank4({ isTransmitterOn: true });

  const repository = createSafetyRecordRepository(context.database);
  const record = await repository.loadRecord(context.model.controllerUid);

  expect(getSafetyWarnings(record)).toEqual(['bankUnconfirmed', 'armingBlocked']);
});

test('a restarted app restores the banks from its stored record', async () => {
  const { context, runUntilSettled, clock, transport, deviceId, simulator } =
    await dropWhileViewingBank4({
      isTransmitterOn: true,
    });
  const link = new ReceiverLink({ transport, clock });

  await runUntilSettled(link.connect(deviceId));
  await runUntilSettled(recoverAfterConnect({ ...context, link }));

  expect(simulator.getActiveBanks()).toEqual(FIRST_BANKS);
});

test('a bank that the switch selected after the drop is kept', async () => {
  const { context, runUntilSettled, simulator, reconnect } = await dropWhileViewingBank4({
    isTransmitterOn: true,
  });
  simulator.moveBankSwitch(2);

  await reconnect();
  await runUntilSettled(recoverAfterConnect(context));

  expect(simulator.getActiveBanks()).toEqual({ pid: 2, rate: 2 });
});

test('a lost select reply still ends on the banks of the pilot', async () => {
  const { link, runUntilSettled, simulator, getWarnings } = await connectTestModel({
    isTransmitterOn: true,
  });
  simulator.injectFault({ kind: 'lostReply' }, MSP_IDS.selectBank);

  await expect(runUntilSettled(link.readSetting('roll_p_gain', 3))).rejects.toMatchObject({
    code: 'timeout',
  });

  expect(simulator.getActiveBanks()).toEqual(FIRST_BANKS);
  expect(getWarnings()).toEqual([]);
});

test('polling repeats a return that failed', async () => {
  const { link, runUntilSettled, clock, simulator, getWarnings } = await connectTestModel({
    isTransmitterOn: true,
    isPollingEnabled: true,
  });
  simulator.injectFault(
    { kind: 'lostRequest' },
    ({ msp }) => msp?.id === MSP_IDS.selectBank && msp.payload[0] === 0,
  );
  await runUntilSettled(link.readSetting('roll_p_gain', 3)).catch(() => undefined);

  await clock.advanceBy(20_000);

  expect(simulator.getActiveBanks()).toEqual(FIRST_BANKS);
  expect(getWarnings()).toEqual([]);
});

test('the arming block is never sent to a model that armed just before', async () => {
  const { link, runUntilSettled, simulator } = await connectTestModel({ isTransmitterOn: true });
  simulator.onNextRequest('/api/banks.json', () => void simulator.arm());

  await expect(runUntilSettled(link.readSetting('roll_p_gain', 3))).rejects.toMatchObject({
    code: 'armed',
  });

  expect(simulator.listRequests(MSP_IDS.blockArming)).toEqual([]);
});

test('no bank is selected if the safety record cannot be stored', async () => {
  const { link, runUntilSettled, simulator, context } = await connectTestModel();
  await context.database.executeScript('DROP TABLE safety_records');

  const reading = runUntilSettled(link.readSetting('roll_p_gain', 3));

  await expect(reading).rejects.toMatchObject({ code: 'storageFailed' });
  expect(simulator.listRequests(MSP_IDS.selectBank)).toEqual([]);
});

test('a record that could not be cleared on the phone is cleared by a later poll', async () => {
  const { link, runUntilSettled, clock, simulator, context } = await connectTestModel({
    isPollingEnabled: true,
  });
  const { database, model } = context;
  const isReturn = ({ msp }) => msp?.id === MSP_IDS.selectBank && msp.payload[0] === 0;
  simulator.onNextRequest(isReturn, () => void database.executeScript('PRAGMA query_only = ON'));
  await runUntilSettled(link.readSetting('roll_p_gain', 3));

  await database.executeScript('PRAGMA query_only = OFF');
  await clock.advanceBy(5000);

  const record = await createSafetyRecordRepository(database).loadRecord(model.controllerUid);
  expect(getSafetyWarnings(record)).toEqual([]);
});

test('a restart of the controller during a selection does not mix two banks', async () => {
  const { link, runUntilSettled, clock, simulator } = await connectTestModel({
    bankSwitchPosition: 1,
    isPollingEnabled: true,
  });
  const isReturn = ({ msp }) => msp?.id === MSP_IDS.selectBank && msp.payload[0] === 1;
  simulator.onNextRequest(isReturn, () => void simulator.controller.restartFirmware());
  await runUntilSettled(link.readSetting('roll_p_gain', 0)).catch(() => undefined);

  await clock.advanceBy(40_000);

  expect(simulator.getActiveBanks()).toEqual({ pid: 1, rate: 1 });
});
