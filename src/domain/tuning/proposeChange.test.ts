import { getDefaultValues, getSettingDef } from '../settings/catalog';
import { mergeChanges } from '../settings/settingValues';
import { proposeChange } from './proposeChange';
import { QUESTIONS } from './questions';
import { SYMPTOM_IDS, SYMPTOMS } from './symptoms';

const GOVERNED_MODES = { '12.8': 3, '12.9': 3 };

function createValues(apiVersion, overrides = {}) {
  return {
    ...getDefaultValues(apiVersion),
    'feature.GOVERNOR': 1,
    gov_mode: GOVERNED_MODES[apiVersion],
    tail_rotor_mode: 1,
    'rescue_mode@1': 1,
    ...overrides,
  };
}

function proposeForSymptom(symptomId, answers, overrides = {}) {
  const context = { apiVersion: '12.9', values: createValues('12.9', overrides), trials: [] };
  return proposeChange({ symptomId, answers, bank: 1 }, context);
}

/** Applies steps until the app offers no more, and returns their changes. */
function applyAllSteps(report, apiVersion, overrides = {}) {
  const context = { apiVersion, values: createValues(apiVersion, overrides), trials: [] };
  const appliedChanges = [];
  for (let stepIndex = 0; stepIndex < 20; stepIndex += 1) {
    const { changes } = proposeChange(report, context);
    if (!changes) break;
    appliedChanges.push(...changes);
    context.values = mergeChanges(context.values, changes);
    context.trials.unshift({ changes, state: 'kept' });
  }
  return appliedChanges;
}

function listReports(symptomId) {
  const answerSets = SYMPTOMS[symptomId].questionIds.reduce(
    (sets, id) => sets.flatMap((set) => QUESTIONS[id].map((answer) => ({ ...set, [id]: answer }))),
    [{}],
  );
  return answerSets.map((answers) => ({ symptomId, answers, bank: 1 }));
}

describe.each(['12.8', '12.9'])('API %s', (apiVersion) => {
  test.each(SYMPTOM_IDS)('every step for %s is a change within the limits', (symptomId) => {
    const changes = listReports(symptomId).flatMap((report) => applyAllSteps(report, apiVersion));

    expect(changes).not.toHaveLength(0);
    for (const { key, bank, oldValue, newValue } of changes) {
      const { min, max, bankKind } = getSettingDef(apiVersion, key);
      expect(newValue).not.toBe(oldValue);
      expect(newValue).toBeGreaterThanOrEqual(min);
      expect(newValue).toBeLessThanOrEqual(max);
      expect(bank).toBe(bankKind ? 1 : null);
    }
  });
});

test('no symptom asks more than two questions', () => {
  const questionCounts = SYMPTOM_IDS.map((id) => SYMPTOMS[id].questionIds.length);

  expect(Math.max(...questionCounts)).toBe(2);
});

test('a fast tail wag lowers yaw P by 10 %', () => {
  const { changes } = proposeForSymptom(
    'tailWags',
    { oscillationSpeed: 'fast' },
    { 'yaw_p_gain@1': 80 },
  );

  expect(changes).toMatchObject([{ key: 'yaw_p_gain', bank: 1, oldValue: 80, newValue: 72 }]);
});

test('steps of 10 % end 30 % from the start', () => {
  const report = { symptomId: 'vague', answers: { axis: 'roll' }, bank: 1 };

  const changes = applyAllSteps(report, '12.9', { 'roll_p_gain@1': 50 });

  expect(changes.map((change) => change.newValue)).toEqual([55, 60, 65]);
});

test('steps of a third never reach zero', () => {
  const report = { symptomId: 'slowRocking', answers: { cyclicAxis: 'roll' }, bank: 1 };

  const changes = applyAllSteps(report, '12.9', { 'roll_i_gain@1': 90 });

  expect(changes.map((change) => change.newValue)).toEqual([60, 30]);
});

test('a bounce moves on to wind-up relief once feedforward is at its bound', () => {
  const report = { symptomId: 'flipBouncesBack', answers: { cyclicAxis: 'pitch' }, bank: 1 };

  const keys = applyAllSteps(report, '12.9').map((change) => change.key);

  expect(keys.slice(2, 4)).toEqual(['pitch_f_gain', 'iterm_relax_cutoff[1]']);
});

test.each([
  ['clockwise', 0, 65],
  ['anticlockwise', 1, 55],
])('a nose that swings left under a %s rotor', (_name, rotorDirection, expectedGain) => {
  const overrides = { main_rotor_dir: rotorDirection, 'yaw_collective_ff_gain@1': 60 };

  const { changes } = proposeForSymptom('tailKicksInClimb', { noseSwing: 'left' }, overrides);

  expect(changes[0].newValue).toBe(expectedGain);
});

test.each([
  ['headSpeedSags', { headSpeedChange: 'sags' }, { gov_mode: 2 }, 'governor'],
  ['tailLetsGo', {}, { tail_rotor_mode: 0 }, 'tailMotor'],
  ['rescueSinks', {}, { 'rescue_mode@1': 0 }, 'rescue'],
  ['hotServos', { axis: 'roll' }, { 'roll_d_gain@1': 0 }, 'boundReached'],
])('%s gets advice when a change would do nothing', (symptomId, answers, overrides, adviceId) => {
  expect(proposeForSymptom(symptomId, answers, overrides)).toEqual({ kind: 'advice', adviceId });
});

test('nothing is proposed from values that have not been read', () => {
  const report = { symptomId: 'vague', answers: { axis: 'roll' }, bank: 1 };

  const context = { apiVersion: '12.9', values: { 'roll_p_gain@0': 50 }, trials: [] };

  expect(proposeChange(report, context)).toBeUndefined();
});
