import { pick, range } from 'es-toolkit';
import { listAddresses } from '../../src/domain/settings/catalog';
import { connectObservedLink, HARDWARE_SETUPS, MSP_IDS } from './linkFixtures';

const FIRST_BANKS = { pid: 0, rate: 0 };
const SBUS_OUTPUT_MASK = 1 << 18;

function countUsedAdjustments(simulator) {
  return range(42).filter((index) => simulator.getValue(`adjfunc.${index}.function`) !== 0).length;
}

describe.each(HARDWARE_SETUPS)('$apiVersion on $linkType', (setup) => {
  test('opening Rates takes one request', async () => {
    const { link, runUntilSettled, simulator } = await connectObservedLink(setup);
    const addresses = listAddresses(
      setup.apiVersion,
      { pid: 1, rate: 1 },
      (def) => def.page === 'rates',
    );

    const values = await runUntilSettled(link.readSettings(addresses));

    expect(values['roll_srate@0']).toBe(simulator.getValue('roll_srate', 0));
    expect(simulator.requests).toHaveLength(1);
  });

  test('a whole read returns the values of the controller, in every bank', async () => {
    const { link, runUntilSettled, simulator } = await connectObservedLink(setup);

    const { values, hasAllBanks } = await runUntilSettled(
      link.readAllSettings({ priority: 'background' }),
    );

    expect(hasAllBanks).toBe(true);
    expect(values).toHaveProperty(['roll_p_gain@5']);
    expect(values).toEqual(pick(simulator.getValues(), Object.keys(values)));
    expect(simulator.getActiveBanks()).toEqual(FIRST_BANKS);
  });

  test('a whole read takes at most 32 requests, plus one per used adjustment', async () => {
    const { link, runUntilSettled, simulator } = await connectObservedLink(setup);

    await runUntilSettled(link.readAllSettings({ priority: 'background' }));

    expect(simulator.requests.length).toBeLessThanOrEqual(32 + countUsedAdjustments(simulator));
  });

  test('scenario 2: viewing bank 4 with the transmitter on blocks arming only meanwhile', async () => {
    const { link, runUntilSettled, simulator, events } = await connectObservedLink({
      ...setup,
      isTransmitterOn: true,
    });
    const blockStates = [];
    simulator.onRequest(({ msp }) => {
      if (msp?.id === MSP_IDS.selectBank) blockStates.push(simulator.isArmingBlocked());
    });

    const value = await runUntilSettled(link.readSetting('roll_p_gain', 3));

    expect(value).toBe(simulator.getValue('roll_p_gain', 3));
    expect(blockStates).toEqual([true, true]);
    expect(simulator.isArmingBlocked()).toBe(false);
    expect(simulator.getActiveBanks()).toEqual(FIRST_BANKS);
    expect(events.bank).toEqual([]);
  });

  test('a background read selects no bank while the transmitter is on', async () => {
    const { link, runUntilSettled, simulator } = await connectObservedLink({
      ...setup,
      isTransmitterOn: true,
    });

    const { values, hasAllBanks } = await runUntilSettled(
      link.readAllSettings({ priority: 'background' }),
    );

    expect(hasAllBanks).toBe(false);
    expect(values).toHaveProperty(['roll_p_gain@0']);
    expect(simulator.listRequests(MSP_IDS.selectBank)).toEqual([]);
    expect(simulator.listRequests(MSP_IDS.blockArming)).toEqual([]);
  });

  test('a background read stops and returns when the transmitter comes on', async () => {
    const { link, runUntilSettled, clock, simulator } = await connectObservedLink({
      ...setup,
      isPollingEnabled: true,
    });
    simulator.onNextRequest(
      ({ msp }) => msp?.id === MSP_IDS.batch && simulator.getActiveBanks().rate === 2,
      () => void simulator.setTransmitterOn(true),
    );

    const { values, hasAllBanks } = await runUntilSettled(
      link.readAllSettings({ priority: 'background' }),
    );
    await clock.advanceBy(1000);

    expect(hasAllBanks).toBe(false);
    expect(values).not.toHaveProperty(['roll_p_gain@3']);
    expect(simulator.getActiveBanks()).toEqual(FIRST_BANKS);
  });
});

test.each(['12.8', '12.9'])(
  'a whole read of %s takes at most 3 s on fast CRSF',
  async (apiVersion) => {
    const { link, runUntilSettled, clock } = await connectObservedLink({
      apiVersion,
      linkType: 'crsfFast',
    });
    const startTimeMs = clock.getTimeMs();

    await runUntilSettled(link.readAllSettings({ priority: 'background' }));

    expect(clock.getTimeMs() - startTimeMs).toBeLessThanOrEqual(3000);
  },
);

test('scenario 1: a save goes ahead of a background read and changes only its own bank', async () => {
  const { link, runUntilSettled, clock, simulator, events } = await connectObservedLink({
    bankSwitchPosition: 1,
  });
  const expectedValues = { ...simulator.getStoredValues(), 'roll_p_gain@1': 77 };
  let isReadDone = false;
  const reading = link.readAllSettings({ priority: 'background' }).finally(() => {
    isReadDone = true;
  });
  await clock.advanceUntil(() => simulator.getActiveBanks().pid === 2);

  await runUntilSettled(link.writeSetting('roll_p_gain', 1, 77));

  expect(isReadDone).toBe(false);
  expect((await runUntilSettled(reading)).hasAllBanks).toBe(true);
  expect(simulator.getStoredValues()).toEqual(expectedValues);
  expect(events.bank).toEqual([]);
});

test('scenario 3: a value belongs to the requested bank after an unseen move of the switch', async () => {
  const { link, runUntilSettled, simulator } = await connectObservedLink({ isTransmitterOn: true });
  simulator.moveBankSwitch(1);

  const value = await runUntilSettled(link.readSetting('roll_p_gain', 0));

  expect(value).toBe(simulator.getValue('roll_p_gain', 0));
  expect(simulator.getActiveBanks()).toEqual({ pid: 1, rate: 1 });
});

test.each(['12.8', '12.9'])(
  'scenario 13: on %s through the receiver, a backup, a save and a restart keep the telemetry',
  async (apiVersion) => {
    const { link, runUntilSettled, simulator } = await connectObservedLink({ apiVersion });
    const expectedValues = { ...simulator.getStoredValues(), 'roll_p_gain@0': 77 };

    await runUntilSettled(
      link.readSettings(
        listAddresses(apiVersion, FIRST_BANKS, (def) => def.page === 'adjustments'),
      ),
    );
    await runUntilSettled(link.readAllSettings());
    await runUntilSettled(link.writeSetting('roll_p_gain', 0, 77));
    await runUntilSettled(link.controller.restartController());

    expect(simulator.exchanges.filter(({ id }) => id === MSP_IDS.adjustmentTable)).toEqual([]);
    expect(simulator.getValues()).toEqual(expectedValues);
  },
);

test('does not read the servo table after a port write whose result is unknown', async () => {
  const { link, runUntilSettled, simulator } = await connectObservedLink();
  const [freePortKey] = Object.entries(simulator.getValues()).find(
    ([key, value]) => key.endsWith('.function_mask') && value === 0,
  );
  simulator.injectFault({ kind: 'controllerTimeout' }, 55);
  await runUntilSettled(link.writeSetting(freePortKey, null, SBUS_OUTPUT_MASK));
  simulator.clearLogs();

  const value = await runUntilSettled(link.readSetting('servo.1.mid', null));

  expect(value).toBe(simulator.getValue('servo.1.mid'));
  expect(simulator.requests.map(({ msp }) => msp.id)).toEqual([125]);
});

test('reads no bank beyond the counts that the controller reports', async () => {
  const { link, runUntilSettled } = await connectObservedLink({ bankCounts: { pid: 3, rate: 6 } });

  const { values } = await runUntilSettled(link.readAllSettings());

  expect(values).toHaveProperty(['roll_srate@5']);
  expect(values).not.toHaveProperty(['roll_p_gain@3']);
});

test('falls back to single reads when the controller rejects a batch', async () => {
  const { link, runUntilSettled, simulator } = await connectObservedLink();
  const { controller } = simulator;
  const handleRequest = controller.handleRequest.bind(controller);
  const unknownId = 254;
  controller.handleRequest = (id, ...parameters) =>
    handleRequest(id === MSP_IDS.batch ? unknownId : id, ...parameters);

  const value = await runUntilSettled(link.readSetting('roll_p_gain', 2));

  expect(value).toBe(simulator.getValue('roll_p_gain', 2));
});

test('an aborted read returns to the banks of the pilot', async () => {
  const { link, runUntilSettled, simulator } = await connectObservedLink();
  const abortController = new AbortController();
  simulator.onNextRequest(MSP_IDS.selectBank, () => void abortController.abort());

  const reading = runUntilSettled(link.readAllSettings({ signal: abortController.signal }));

  await expect(reading).rejects.toMatchObject({ code: 'cancelled' });
  expect(simulator.getActiveBanks()).toEqual(FIRST_BANKS);
});
