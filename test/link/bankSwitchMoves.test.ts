import { recoverAfterConnect } from '../../src/operations/applyChanges/recoverAfterConnect';
import { connectAppState } from '../support/connectAppState';
import { connectForSaving, HARDWARE_SETUPS, MSP_IDS } from './linkFixtures';

const SECOND_BANKS = { pid: 1, rate: 1 };
const UID_ID = 160;
const OLD_BOARD_VERSION = 'RXV2-0.9.931';
const canReadSwitch = ({ apiVersion, linkType }) => apiVersion !== '12.8' || linkType === 'usb';

/** The app's select request overrides the move, and the switch does not apply itself again. */
async function moveSwitchBeforeSelection(setup) {
  const fixture = await connectForSaving({
    ...setup,
    isTransmitterOn: true,
    isPollingEnabled: true,
  });
  const { simulator, link, runUntilSettled } = fixture;
  simulator.onNextRequest(MSP_IDS.selectBank, () => void simulator.moveBankSwitch(1));
  await runUntilSettled(link.readSetting('roll_p_gain', 3)).catch(() => undefined);
  return fixture;
}

test.each(HARDWARE_SETUPS.filter(canReadSwitch))(
  'on $apiVersion and $linkType the app selects the bank of a switch move that it overrode',
  async (setup) => {
    const { simulator, events } = await moveSwitchBeforeSelection(setup);

    expect(simulator.getActiveBanks()).toEqual(SECOND_BANKS);
    expect(simulator.isArmingBlocked()).toBe(false);
    expect(events.safety.flat()).toEqual([]);
  },
);

test.each(HARDWARE_SETUPS.filter((setup) => !canReadSwitch(setup)))(
  'on $apiVersion and $linkType an overridden switch move warns until the switch moves again',
  async (setup) => {
    const { clock, simulator, getWarnings } = await moveSwitchBeforeSelection(setup);
    await clock.advanceBy(10_000);
    expect(getWarnings()).toEqual(['bankUnconfirmed', 'armingBlocked']);

    simulator.moveBankSwitch(2);
    await clock.advanceBy(10_000);

    expect(getWarnings()).toEqual([]);
    expect(simulator.isArmingBlocked()).toBe(false);
  },
);

test('on 2.2 a switch move that a status shows raises no warning', async () => {
  const { link, runUntilSettled, simulator, events } = await connectForSaving({
    apiVersion: '12.8',
    isTransmitterOn: true,
  });
  const isBankRead = ({ msp }) => msp?.id === MSP_IDS.batch && simulator.getActiveBanks().pid === 3;
  simulator.onNextRequest(isBankRead, () => void simulator.moveBankSwitch(1));

  await runUntilSettled(link.readSetting('roll_p_gain', 3)).catch(() => undefined);

  expect(simulator.getActiveBanks()).toEqual(SECOND_BANKS);
  expect(events.safety.flat()).toEqual([]);
});

describe.each(['receiver', 'dongle'])('on a %s', (role) => {
  test.each([1, 2])(
    'a move to position %i during the bank reads of the automatic backup raises no warning',
    async (position) => {
      for (let requestIndex = 12; requestIndex < 26; requestIndex += 1) {
        const { simulator, openModel, clock } = await connectAppState({
          role,
          waitsForBackup: false,
        });
        const warnings = [];
        openModel.store.subscribe(({ safetyWarnings }) => warnings.push(...safetyWarnings));
        const isDue = () => simulator.requests.length >= requestIndex;
        simulator.onNextRequest(isDue, () => void simulator.moveBankSwitch(position));

        await clock.advanceBy(8000);

        expect([requestIndex, warnings, simulator.getActiveBanks()]).toEqual([
          requestIndex,
          [],
          { pid: position, rate: position },
        ]);
      }
    },
  );
});

test.each(['12.8', '12.9'])(
  'on %s a dongle ends on the bank of a switch that moved before a write whose reply was lost',
  async (apiVersion) => {
    const { runSave, createChange, simulator, clock, getWarnings } = await connectForSaving({
      apiVersion,
      linkType: 'uart',
      isTransmitterOn: true,
      isPollingEnabled: true,
    });
    simulator.onNextRequest(MSP_IDS.setPidGains, () => {
      simulator.moveBankSwitch(1);
      return { kind: 'lostReply' };
    });

    await runSave([createChange('roll_p_gain', 0, 61)]);
    await clock.advanceBy(10_000);

    expect(simulator.getActiveBanks()).toEqual(SECOND_BANKS);
    expect(getWarnings()).toEqual(['unstoredWrites']);
  },
);

test('a receiver keeps the banks of the pilot if the transmitter goes off during a selection', async () => {
  const { link, runUntilSettled, simulator, clock } = await connectForSaving({
    linkType: 'crsfStandard',
    isTransmitterOn: true,
    isPollingEnabled: true,
  });
  simulator.onNextRequest(MSP_IDS.selectBank, () => void simulator.setTransmitterOn(false));
  await runUntilSettled(link.readAllSettings());
  await clock.advanceBy(20_000);

  await runUntilSettled(link.disconnect());
  await clock.advanceBy(20_000);

  expect(simulator.getActiveBanks()).toEqual({ pid: 0, rate: 0 });
});

describe('a board without the bank guard', () => {
  async function connectOldBoard(options = {}) {
    const fixture = await connectForSaving(options);
    fixture.simulator.receiver.board.firmwareVersion = OLD_BOARD_VERSION;
    await fixture.runUntilSettled(fixture.link.readDeviceStatus());
    return fixture;
  }

  test('saves to another bank and returns', async () => {
    const { runSave, createChange, simulator } = await connectOldBoard();

    await runSave([createChange('roll_p_gain', 3, 61)]);

    expect(simulator.getStoredValue('roll_p_gain', 3)).toBe(61);
    expect(simulator.getStoredBanks()).toEqual({ pid: 0, rate: 0 });
  });

  test('selects no further bank once the transmitter is on', async () => {
    const { link, runUntilSettled, simulator } = await connectOldBoard();
    simulator.onNextRequest(MSP_IDS.selectBank, () => void simulator.setTransmitterOn(true));

    const { values } = await runUntilSettled(link.readAllSettings({ priority: 'background' }));

    expect(values['roll_p_gain@2']).toBeUndefined();
    expect(simulator.getActiveBanks()).toEqual({ pid: 0, rate: 0 });
  });

  test('has a write to the wrong bank found after a drop', async () => {
    const { runSave, createChange, simulator, reconnect, runUntilSettled, context, getWarnings } =
      await connectOldBoard({ isTransmitterOn: true });
    simulator.onNextRequest(MSP_IDS.setPidGains, () => {
      simulator.moveBankSwitch(1);
      return { kind: 'dropBeforeReply' };
    });
    await runSave([createChange('roll_p_gain', 0, 61)]);

    await reconnect();
    await runUntilSettled(recoverAfterConnect(context));

    expect(getWarnings()).toContain('wrongBankWritten');
  });
});

test("a dongle does not store the app's bank as the boot bank after a move of the switch", async () => {
  const { runSave, createChange, simulator } = await connectForSaving({
    linkType: 'uart',
    isTransmitterOn: true,
  });
  const isReturnRead = ({ msp }) =>
    simulator.listWrites().length > 0 && msp?.id === MSP_IDS.batch && msp.payload.includes(UID_ID);
  simulator.onNextRequest(isReturnRead, () => void simulator.moveBankSwitch(1));

  await runSave([createChange('roll_p_gain', 3, 61)]);

  expect(simulator.getStoredBanks()).toEqual(SECOND_BANKS);
});

describe('on a dongle, a save that turns the failsafe mode on', () => {
  async function saveFailsafeSwitch() {
    const { simulator, createChange, runSave } = await connectForSaving({ linkType: 'uart' });
    const result = await runSave([
      createChange('aux.9.mode_id', null, 27),
      createChange('aux.9.range_start', null, -120),
      createChange('aux.9.range_end', null, 120),
      createChange('roll_p_gain', 3, 77),
      createChange('roll_p_gain', 4, 78),
    ]);
    return { simulator, result };
  }

  test('still writes the other banks', async () => {
    const { simulator, result } = await saveFailsafeSwitch();

    expect(result.error).toBeNull();
    expect(simulator.getStoredValue('roll_p_gain', 4)).toBe(78);
  });

  test("ends on the pilot's banks with arming unblocked", async () => {
    const { simulator } = await saveFailsafeSwitch();

    expect(simulator.getActiveBanks()).toEqual({ pid: 0, rate: 0 });
    expect(simulator.isArmingBlocked()).toBe(false);
  });
});
