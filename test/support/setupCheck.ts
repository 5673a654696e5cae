import { omitBy } from 'es-toolkit';
import { VirtualClock } from '../../dev/fakes/virtualClock';
import { RED_700 } from '../../dev/simulator/helicopter/red700';
import { Simulator } from '../../dev/simulator/simulator';
import { checkSetup } from '../../src/domain/setupCheck/checkSetup';

export const STATUS = {
  isArmed: false,
  armingDisableFlags: 0,
  activeBanks: { pid: 0, rate: 0 },
  bankCounts: { pid: 6, rate: 6 },
  motorCount: 1,
  servoCount: 4,
};

export const ARMING_FLAGS = { noSignal: 2 ** 2, throttle: 2 ** 7, accelerometer: 2 ** 23 };

export function createStatus(armingDisableFlags) {
  return { ...STATUS, armingDisableFlags };
}

/** A helicopter that is fully set up, with every fact known, and then `values` and `facts` changed. */
export function createSetupInput({
  apiVersion = '12.9',
  helicopter = RED_700,
  values = {},
  ...facts
} = {}) {
  const simulator = new Simulator(new VirtualClock(), { helicopter, apiVersion });
  return {
    apiVersion,
    values: { ...simulator.getStoredValues(), ...values },
    bankCounts: STATUS.bankCounts,
    status: STATUS,
    hasOverride: false,
    hasMotorOverride: false,
    gyroRateHz: 4000,
    declaredServoTypes: {},
    ...facts,
  };
}

export function omitValues(input, pattern) {
  return { ...input, values: omitBy(input.values, (_value, addressId) => pattern.test(addressId)) };
}

export function findFinding(input, ruleId) {
  return checkSetup(input).findings.find((finding) => finding.ruleId === ruleId);
}

/**
 * Declares the tests of `rules`. In a case, `failing` and `passing` are the options of
 * `createSetupInput`, and `settingKey` is the setting that fixes the problem.
 */
export function describeRules(rules, cases) {
  test('every rule has a case', () => {
    expect(new Set(cases.map(({ ruleId }) => ruleId))).toEqual(new Set(rules.map(({ id }) => id)));
  });

  describe.each(cases)(
    '$ruleId ($settingKey)',
    ({ ruleId, level, settingKey, failing, passing }) => {
      test('reports the problem and the setting that fixes it', () => {
        expect(findFinding(createSetupInput(failing), ruleId)).toMatchObject({ level, settingKey });
      });

      test('passes without the problem', () => {
        expect(checkSetup(createSetupInput(passing)).passedRuleIds).toContain(ruleId);
      });
    },
  );
}
