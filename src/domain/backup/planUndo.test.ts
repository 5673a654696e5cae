import { planUndo } from './planUndo';

const createEntry = (...changes) => ({
  changes: changes.map(([key, oldValue, newValue]) => ({ key, bank: 0, oldValue, newValue })),
});

/** ACTUAL is 4 and ROTORFLIGHT is 6. */
const rateEntry = createEntry(['roll_srate', 24, 30]);
const typeEntry = createEntry(
  ['rates_type', 4, 6],
  ['roll_rc_rate', 18, 60],
  ['roll_srate', 30, 12],
);
const currentValues = { 'rates_type@0': 6, 'roll_rc_rate@0': 60, 'roll_srate@0': 12 };

test('undoing a rate from before a change of rates type takes the type back too', () => {
  const { changes } = planUndo(rateEntry, [typeEntry], currentValues);

  expect(Object.fromEntries(changes.map(({ key, newValue }) => [key, newValue]))).toEqual({
    rates_type: 4,
    roll_rc_rate: 18,
    roll_srate: 24,
  });
});

test('undoing the latest entry overwrites nothing', () => {
  expect(planUndo(typeEntry, [], currentValues).overwritingChanges).toEqual([]);
});
