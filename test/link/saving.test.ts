import { restartAndVerify } from '../../src/operations/applyChanges/restartAndVerify';
import { findHistoryEntry } from '../../src/storage/historyRepository';
import { listWriteJournals } from '../../src/storage/writeJournalRepository';
import { connectForSaving, HARDWARE_SETUPS, listStates, MSP_IDS } from './linkFixtures';

describe.each(HARDWARE_SETUPS)('$apiVersion on $linkType', (setup) => {
  test('saves and verifies a rate in the active bank in 6 requests', async () => {
    const { runSave, createChange, simulator } = await connectForSaving(setup);

    const result = await runSave([createChange('roll_srate', 0, 33)]);

    expect(listStates(result)).toEqual(['verified']);
    expect(simulator.getStoredValue('roll_srate', 0)).toBe(33);
    expect(simulator.requests.map(({ msp }) => msp.id)).toEqual([101, 230, 204, 230, 250, 230]);
  });

  test.each([true, false])(
    'changes only the requested global, table and bank values, with isTransmitterOn=%s',
    async (isTransmitterOn) => {
      const { runSave, createChange, simulator, clock, getWarnings } = await connectForSaving({
        ...setup,
        isTransmitterOn,
        bankSwitchPosition: 1,
      });
      const expectedValues = {
        ...simulator.getStoredValues(),
        'roll_p_gain@1': 71,
        'roll_p_gain@4': 74,
        'roll_srate@2': 32,
        acc_trim_roll: 7,
        'servo.2.speed': 80,
      };

      const result = await runSave([
        createChange('roll_p_gain', 1, 71),
        createChange('roll_p_gain', 4, 74),
        createChange('roll_srate', 2, 32),
        createChange('acc_trim_roll', null, 7),
        createChange('servo.2.speed', null, 80),
      ]);
      await clock.advanceBy(20_000);

      expect(listStates(result)).toEqual(Array(5).fill('verified'));
      expect(simulator.getStoredValues()).toEqual(expectedValues);
      expect(simulator.getActiveBanks()).toEqual({ pid: 1, rate: 1 });
      expect(simulator.getStoredBanks()).toEqual({ pid: 1, rate: 1 });
      expect(simulator.isArmingBlocked()).toBe(false);
      expect(getWarnings()).toEqual([]);
    },
  );

  test('saves on a controller with factory defaults', async () => {
    const { runSave, createChange } = await connectForSaving({ ...setup, isControllerEmpty: true });

    const result = await runSave([createChange('roll_p_gain', 0, 61)]);

    expect(listStates(result)).toEqual(['verified']);
  });
});

test('scenario 9: a double tap runs one write sequence', async () => {
  const { runSave, createChange, simulator } = await connectForSaving();
  const changes = [createChange('roll_srate', 0, 33)];

  const results = await Promise.all([runSave(changes), runSave(changes)]);

  expect(results.map(listStates)).toEqual([['verified'], ['verified']]);
  expect(simulator.listRequests(MSP_IDS.store)).toHaveLength(1);
});

test('scenario 9: a save without edits sends nothing and reports no error', async () => {
  const { runSave, simulator } = await connectForSaving();

  expect((await runSave([])).error).toBeNull();
  expect(simulator.requests).toEqual([]);
});

test('scenario 12: unknown trailing bytes of a newer firmware survive', async () => {
  const { runSave, createChange, simulator } = await connectForSaving({ apiVersion: '12.11' });
  const getTrailingBytes = () => [...simulator.controller.state.flash.getPayload(111, 0).slice(-3)];
  const expectedBytes = getTrailingBytes();

  await runSave([createChange('roll_srate', 0, 33)]);

  expect([...simulator.listRequests(MSP_IDS.setRates)[0].msp.payload.slice(-3)]).toEqual(
    expectedBytes,
  );
});

test('clamps a value to the limit of the catalog', async () => {
  const { runSave, createChange, simulator } = await connectForSaving();

  await runSave([createChange('roll_p_gain', 0, 5000)]);

  expect(simulator.getStoredValue('roll_p_gain', 0)).toBe(1000);
});

test.each([
  ['roll_p_gain', 0, Number.NaN],
  ['roll_p_gain', 0, ''],
  ['rates_type', 0, 99],
  ['no_such_setting', null, 1],
])('sends nothing for %s in bank %s with the value %j', async (key, bank, newValue) => {
  const { runSave, simulator } = await connectForSaving();

  const result = await runSave([{ key, bank, oldValue: 0, newValue }]);

  expect(result.error.code).toBe('invalidValue');
  expect(simulator.requests).toEqual([]);
});

test.each([6, -1, null])('writes nothing to bank %s', async (bank) => {
  const { runSave, simulator } = await connectForSaving();

  const result = await runSave([{ key: 'roll_p_gain', bank, oldValue: 0, newValue: 61 }]);

  expect(result.error.code).toBe('settingUnavailable');
  expect(simulator.listWrites()).toEqual([]);
});

test('reports both values when the firmware corrects a value on storing', async () => {
  const { runSave, createChange, simulator } = await connectForSaving();

  const result = await runSave([createChange('swash_pitch_limit', null, 1000)]);

  const expectedValue = simulator.getValue('mixer_input.SC.max') + 500;
  expect(result.changeResults).toMatchObject([
    { state: 'mismatch', change: { newValue: 1000 }, actualValue: expectedValue },
  ]);
});

test('reports a linked value that the firmware changed, and records it for undo', async () => {
  const { runSave, createChange, context } = await connectForSaving({
    values: { swash_pitch_limit: 1750 },
  });

  const result = await runSave([createChange('mixer_input.SC.max', null, 1400)]);

  const linkedChange = { key: 'swash_pitch_limit', bank: null, oldValue: 1750, newValue: 1900 };
  expect(result.otherChanges).toEqual([linkedChange]);
  const { changes } = await findHistoryEntry(context.database, result.historyEntryId);
  expect(changes).toContainEqual(linkedChange);
});

test('records the old value of the controller in the history, not a stale one', async () => {
  const { runSave, context } = await connectForSaving({ values: { 'roll_p_gain@0': 48 } });

  const result = await runSave([{ key: 'roll_p_gain', bank: 0, oldValue: 10, newValue: 61 }]);

  const { changes } = await findHistoryEntry(context.database, result.historyEntryId);
  expect(changes).toEqual([{ key: 'roll_p_gain', bank: 0, oldValue: 48, newValue: 61 }]);
  expect(await listWriteJournals(context.database, context.model.id)).toEqual([]);
});

test('verifies the edited bank when the store makes the switch select another', async () => {
  const { runSave, createChange, simulator, link, runUntilSettled } = await connectForSaving();
  simulator.controller.state.ram.activeBanks = { pid: 3, rate: 3 };
  await runUntilSettled(link.readStatus());

  const result = await runSave([createChange('roll_p_gain', 3, 61)]);

  expect(listStates(result)).toEqual(['verified']);
  expect(simulator.getActiveBanks()).toEqual({ pid: 0, rate: 0 });
});

test('writes the preset before the notches, whatever the order of the changes', async () => {
  const { runSave, createChange } = await connectForSaving({
    values: { gyro_rpm_notch_preset: 2 },
  });

  const result = await runSave([
    createChange('gyro_rpm_notch_q_roll[0]', null, 77),
    createChange('gyro_rpm_notch_preset', null, 0),
  ]);

  expect(listStates(result)).toEqual(['verified', 'verified']);
});

test('an undo returns to a value beyond the limit of the editor', async () => {
  const { runSave, createChange, simulator } = await connectForSaving();

  await runSave([createChange('collective_srate', 0, 150)], { source: 'undo' });

  expect(simulator.getStoredValue('collective_srate', 0)).toBe(150);
});

test('clears the name', async () => {
  const { runSave, createChange } = await connectForSaving();

  expect(listStates(await runSave([createChange('name', null, '')]))).toEqual(['verified']);
});

test('refuses a channel map that puts two controls on one channel', async () => {
  const { runSave, createChange, simulator } = await connectForSaving();

  const result = await runSave([createChange('map.A', null, 1)]);

  expect(result.error.code).toBe('invalidChannelMap');
  expect(simulator.listWrites()).toEqual([]);
});

describe('ports', () => {
  test('refuses a change that would cut the link', async () => {
    const { runSave, createChange, simulator } = await connectForSaving();

    const result = await runSave([createChange('feature.TELEMETRY', null, 0)]);

    expect(result.error.code).toBe('cutsLink');
    expect(simulator.listWrites()).toEqual([]);
  });

  test('refuses a combination that would reset every port', async () => {
    const { runSave, createChange, simulator } = await connectForSaving();

    const result = await runSave([createChange('serial.20.function_mask', null, 0)]);

    expect(result.error.code).toBe('invalidPorts');
    expect(simulator.listWrites()).toEqual([]);
  });
});

describe('restart', () => {
  test('is offered, not made, by default', async () => {
    const { runSave, createChange, simulator } = await connectForSaving();

    const result = await runSave([createChange('gov_spoolup_time', null, 123)]);

    expect(result.needsRestart).toBe(true);
    expect(simulator.listRequests(MSP_IDS.reboot)).toEqual([]);
  });

  test('verifies the change again', async () => {
    const { runSave, createChange, runUntilSettled, context } = await connectForSaving();
    const changes = [createChange('gov_spoolup_time', null, 123)];
    await runSave(changes);

    const result = await runUntilSettled(restartAndVerify(context, changes));

    expect(result).toMatchObject({ changeResults: [{ state: 'verified' }], needsRestart: false });
  });

  test('comes between the governor configuration and the governor profile', async () => {
    const { runSave, createChange, simulator } = await connectForSaving();
    const changes = [
      createChange('gov_headspeed', 0, 1600),
      createChange('gov_spoolup_time', null, 123),
    ];

    const result = await runSave(changes, { shouldRestart: true });

    const ids = simulator.requests.map(({ msp }) => msp?.id);
    expect(ids.filter((id) => [143, 149, 68, 250].includes(id))).toEqual([143, 250, 68, 149, 250]);
    expect(listStates(result)).toEqual(['verified', 'verified']);
  });
});
