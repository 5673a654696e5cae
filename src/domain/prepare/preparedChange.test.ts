import { getDefaultValues } from '../settings/catalog';
import { diffValues } from '../settings/settingValues';
import { createPreparedChange, listRequiredAddresses, planPreparedChanges } from './preparedChange';

const ACTUAL = 4;
const ROTORFLIGHT = 6;
const VALUES = {
  ...getDefaultValues('12.9'),
  'rates_type@0': ACTUAL,
  'roll_srate@0': 24,
  'gov_gain@1': 40,
};

function prepareChanges(newValues) {
  return diffValues(VALUES, newValues).map((change) =>
    createPreparedChange(change, { ...VALUES, ...newValues }, '12.9'),
  );
}

function planAgainst(changes, controllerValues) {
  return planPreparedChanges(changes, { ...VALUES, ...controllerValues }, '12.9');
}

test('a change whose starting value still holds has no conflict', () => {
  const plan = planAgainst(prepareChanges({ 'gov_gain@1': 50 }), {});

  expect(plan.writableChanges).toMatchObject([
    { hasConflict: false, change: { key: 'gov_gain', bank: 1, oldValue: 40, newValue: 50 } },
  ]);
});

test('a value that changed meanwhile is a conflict that starts from the controller value', () => {
  const plan = planAgainst(prepareChanges({ 'gov_gain@1': 50 }), { 'gov_gain@1': 45 });

  expect(plan.writableChanges).toMatchObject([
    { hasConflict: true, change: { oldValue: 45, newValue: 50 } },
  ]);
});

test('a value that already equals the prepared one is no conflict', () => {
  const plan = planAgainst(prepareChanges({ 'gov_gain@1': 50 }), { 'gov_gain@1': 50 });

  expect(plan.writableChanges).toMatchObject([{ hasConflict: false }]);
});

test('a changed rates type blocks a rate value whose number is unchanged', () => {
  const plan = planAgainst(prepareChanges({ 'roll_srate@0': 30 }), { 'rates_type@0': ROTORFLIGHT });

  expect(plan).toMatchObject({
    writableChanges: [],
    blockedChanges: [
      { reason: { kind: 'dependencyChanged', dependency: { key: 'rates_type', bank: 0 } } },
    ],
  });
});

test('a changed rates type in another bank blocks nothing', () => {
  const plan = planAgainst(prepareChanges({ 'roll_srate@0': 30 }), { 'rates_type@1': ACTUAL });

  expect(plan.blockedChanges).toEqual([]);
});

test('a prepared rates type is writable together with its values', () => {
  const plan = planAgainst(prepareChanges({ 'rates_type@0': ROTORFLIGHT, 'roll_srate@0': 12 }), {});

  expect(plan.writableChanges).toHaveLength(2);
});

test('rate values are blocked without the rates type that they were prepared with', () => {
  const [, rateChange] = prepareChanges({ 'rates_type@0': ROTORFLIGHT, 'roll_srate@0': 12 });

  expect(planAgainst([rateChange], {}).writableChanges).toEqual([]);
});

test('a blocked rates type also blocks the values that were converted for it', () => {
  const changes = prepareChanges({ 'rates_type@0': ROTORFLIGHT, 'roll_srate@0': 12 });

  const plan = planAgainst(changes, { 'yaw_srate@0': 77 });

  expect(plan.blockedChanges.map(({ prepared }) => prepared.key)).toEqual([
    'rates_type',
    'roll_srate',
  ]);
});

test('a changed servo centre blocks the prepared travel of that servo', () => {
  const plan = planAgainst(prepareChanges({ 'servo.1.max': 650 }), { 'servo.1.mid': 760 });

  expect(plan.writableChanges).toEqual([]);
});

test('another firmware version blocks every change', () => {
  const plan = planPreparedChanges(prepareChanges({ gov_mode: 3 }), VALUES, '12.8');

  expect(plan).toMatchObject({
    writableChanges: [],
    blockedChanges: [{ reason: { kind: 'firmwareChanged' } }],
  });
});

test('a setting that the controller does not report is blocked', () => {
  const plan = planPreparedChanges(prepareChanges({ 'gov_gain@1': 50 }), {}, '12.9');

  expect(plan.blockedChanges).toMatchObject([{ reason: { kind: 'unavailable' } }]);
});

test('the required addresses include the dependencies', () => {
  expect(listRequiredAddresses(prepareChanges({ 'roll_srate@0': 30 }), '12.9')).toEqual([
    { key: 'roll_srate', bank: 0 },
    { key: 'rates_type', bank: 0 },
  ]);
});
