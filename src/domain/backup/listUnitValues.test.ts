import { listUnitValues } from './listUnitValues';

const createEntry = (key, oldValue, newValue) => ({
  changes: [{ key, bank: 0, oldValue, newValue }],
});

test('an entry from before a change of rates type shows its numbers in the earlier type', () => {
  const newestFirst = [
    createEntry('roll_expo', 0, 10),
    createEntry('rates_type', 4, 6),
    createEntry('roll_srate', 24, 30),
  ];

  const unitValues = listUnitValues(newestFirst, { 'rates_type@0': 6 });

  expect(unitValues.map((values) => values['rates_type@0'])).toEqual([6, 4, 4]);
});
