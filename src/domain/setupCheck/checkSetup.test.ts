import { RED_700 } from '../../../dev/simulator/helicopter/red700';
import { TRAINER_380 } from '../../../dev/simulator/helicopter/trainer380';
import {
  ARMING_FLAGS,
  createSetupInput,
  createStatus,
  findFinding,
  omitValues,
  STATUS,
} from '../../../test/support/setupCheck';
import { diffValues } from '../settings/settingValues';
import { checkSetup, isStop, listIntroducedStops, SETUP_RULES } from './checkSetup';

test.each([
  ['Red 700', '12.8', RED_700],
  ['Red 700', '12.9', RED_700],
  ['Trainer 380', '12.8', TRAINER_380],
  ['Trainer 380', '12.9', TRAINER_380],
])('the demo helicopter %s has no finding on %s', (_name, apiVersion, helicopter) => {
  expect(checkSetup(createSetupInput({ apiVersion, helicopter })).findings).toEqual([]);
});

test('lists "Stop" findings before warnings', () => {
  const input = createSetupInput({ values: { swash_pitch_limit: 0, 'feature.GOVERNOR': 0 } });

  expect(checkSetup(input).findings.map(isStop)).toEqual([true, false]);
});

describe('missing data', () => {
  test('no rule passes on 2.2 when nothing has been read', () => {
    const report = checkSetup({ values: {}, apiVersion: '12.8', bankCounts: STATUS.bankCounts });

    expect(report).toMatchObject({ findings: [], passedRuleIds: [] });
    expect(report.uncheckedRules).toHaveLength(SETUP_RULES.length);
  });

  test('an unread bank is named as not checked', () => {
    const { uncheckedRules } = checkSetup(omitValues(createSetupInput(), /@2$/));

    expect(uncheckedRules).toContainEqual({
      ruleId: 'rescueOff',
      missingData: 'values',
      banks: [2],
    });
  });

  test('a finding in one bank is reported while another bank is unread', () => {
    const input = omitValues(createSetupInput({ values: { 'rescue_mode@1': 0 } }), /@2$/);

    expect(findFinding(input, 'rescueOff').banks).toEqual([1]);
  });

  test('throttle hold is not checked while the transmitter is off', () => {
    const { uncheckedRules } = checkSetup(
      createSetupInput({ status: createStatus(ARMING_FLAGS.noSignal) }),
    );

    expect(uncheckedRules).toEqual([
      { ruleId: 'throttleHold', missingData: 'transmitter', banks: [] },
    ]);
  });
});

describe('reachable banks', () => {
  const rescueOffInBanks = Object.fromEntries([2, 3, 4].map((bank) => [`rescue_mode@${bank}`, 0]));

  test('follow the range of the bank switch', () => {
    const input = createSetupInput({ values: { ...rescueOffInBanks, 'adjfunc.0.max': 4 } });

    expect(findFinding(input, 'rescueOff').banks).toEqual([2, 3]);
  });

  test('are the first three and the active one when the switch is unreadable', () => {
    const status = { ...STATUS, activeBanks: { pid: 4, rate: 0 } };
    const input = omitValues(createSetupInput({ values: rescueOffInBanks, status }), /^adjfunc/);

    expect(findFinding(input, 'rescueOff').banks).toEqual([2, 4]);
    expect(checkSetup(input).isBankSwitchKnown).toBe(false);
  });
});

describe('listIntroducedStops', () => {
  function listRuleIds(newValues, { values, origin } = {}) {
    const input = createSetupInput({ values });
    const changes = diffValues(input.values, newValues);
    return listIntroducedStops(input, changes, origin).map(({ ruleId }) => ruleId);
  }

  test('reports a new "Stop" finding', () => {
    expect(listRuleIds({ 'rescue_mode@2': 0 })).toEqual(['rescueOff']);
  });

  test('reports an existing finding that spreads to another bank', () => {
    const values = { 'rescue_mode@1': 0 };

    expect(listRuleIds({ 'rescue_mode@2': 0 }, { values })).toEqual(['rescueOff']);
  });

  test('omits a finding that the model already has', () => {
    expect(listRuleIds({ 'roll_p_gain@0': 70 }, { values: { 'rescue_mode@1': 0 } })).toEqual([]);
  });

  test('omits a new warning', () => {
    expect(listRuleIds({ swash_pitch_limit: 0 })).toEqual([]);
  });

  const origin22 = { apiVersion: '12.8', values: {}, isOtherController: false };
  const origin23 = { ...origin22, apiVersion: '12.9' };

  describe.each([
    [
      'restoredRatesType',
      { 'roll_srate@0': 27 },
      origin22,
      { ...origin22, values: { 'rates_type@0': 4 } },
    ],
    ['restoredGovernor', { 'gov_gain@0': 55 }, origin22, origin23],
    [
      'restoredMechanics',
      { 'servo.1.flags': 3 },
      { ...origin23, isOtherController: true },
      origin23,
    ],
  ])('%s', (ruleId, newValues, unsafeOrigin, safeOrigin) => {
    test('is reported for values of an unsafe origin', () => {
      expect(listRuleIds(newValues, { origin: unsafeOrigin })).toEqual([ruleId]);
    });

    test('is not reported for the same values of a safe origin', () => {
      expect(listRuleIds(newValues, { origin: safeOrigin })).toEqual([]);
    });
  });
});
