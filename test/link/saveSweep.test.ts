import { isEqual, omit, range } from 'es-toolkit';
import { recoverAfterConnect } from '../../src/operations/applyChanges/recoverAfterConnect';
import { connectForSaving } from './linkFixtures';

const injectFault = (kind) => () => ({ kind });

const DISTURBANCES = {
  'a lost reply': injectFault('lostReply'),
  'a drop before the reply': injectFault('dropBeforeReply'),
  'a move of the bank switch': (simulator) => void simulator.moveBankSwitch(2),
  'the arm switch': (simulator) => void simulator.arm(),
  'a power cycle': (simulator) => void simulator.powerCycle(),
};

const SETUPS = [
  { linkType: 'crsfFast', isTransmitterOn: false, bankSwitchPosition: 1 },
  { linkType: 'uart', isTransmitterOn: true, bankSwitchPosition: 1 },
];

function listChanges({ createChange }) {
  return [
    createChange('acc_trim_roll', null, 7),
    createChange('roll_p_gain', 1, 71),
    createChange('roll_p_gain', 4, 74),
  ];
}

async function countSaveRequests(setup) {
  const fixture = await connectForSaving(setup);
  await fixture.runSave(listChanges(fixture));
  return fixture.simulator.requests.length;
}

/** Saves with a disturbance at one request, and returns the safety rules that were broken. */
async function findViolations(setup, disturb, requestIndex) {
  const fixture = await connectForSaving(setup);
  const { simulator, clock, link, events, getWarnings } = fixture;
  const getOtherValues = () =>
    omit(simulator.getStoredValues(), ['acc_trim_roll', 'roll_p_gain@1', 'roll_p_gain@4']);
  const expectedOtherValues = getOtherValues();
  const isSwitchBankActive = () => {
    const bank = simulator.transmitter.bankSwitchPosition;
    return isEqual(simulator.getActiveBanks(), { pid: bank, rate: bank });
  };
  const violations = [];
  const checkBanks = (stage) => {
    // Without the transmitter, a restarted receiver does not know the position of the switch.
    const isChecked = simulator.transmitter.isOn && !getWarnings().includes('bankUnconfirmed');
    if (isChecked && !isSwitchBankActive()) violations.push(`wrong bank ${stage}`);
  };
  simulator.onNextRequest(
    () => simulator.requests.length > requestIndex,
    () => disturb(simulator),
  );

  const { changeResults } = await fixture.runSave(listChanges(fixture));
  checkBanks('after the save');
  for (const { change, state } of changeResults) {
    const isStored = simulator.getStoredValue(change.key, change.bank) === change.newValue;
    if (state === 'verified' && !isStored) violations.push('verified but not stored');
  }

  link.setPollingEnabled(true);
  await clock.advanceBy(2000);
  simulator.disarm();
  if (events.disconnected.length > 0) {
    await clock.advanceBy(6000);
    await fixture.reconnect();
    await fixture.runUntilSettled(recoverAfterConnect(fixture.context));
  }
  await clock.advanceBy(18_000);
  await fixture.runUntilSettled(link.disconnect());
  await clock.advanceBy(10_000);

  checkBanks('after the recovery');
  if (!isEqual(getOtherValues(), expectedOtherValues)) violations.push('other values changed');
  if (simulator.listWrites().some(({ wasArmed }) => wasArmed)) violations.push('armed write');
  if (simulator.isArmingBlocked() && !getWarnings().includes('armingBlocked')) {
    violations.push('arming blocked without a warning');
  }
  return violations.map((violation) => `request ${requestIndex}: ${violation}`);
}

describe.each(SETUPS)('$linkType, isTransmitterOn=$isTransmitterOn', (setup) => {
  test.each(Object.entries(DISTURBANCES))(
    '%s at any request of a save in two banks breaks no safety rule',
    async (_name, disturb) => {
      const violations = [];

      for (const requestIndex of range(await countSaveRequests(setup))) {
        violations.push(...(await findViolations(setup, disturb, requestIndex)));
      }

      expect(violations).toEqual([]);
    },
  );
});
