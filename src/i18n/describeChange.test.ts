import { describeChange } from './describeChange';

const ACTUAL_RATES = { 'rates_type@1': 4 };
const ROTORFLIGHT_RATES = { 'rates_type@1': 6 };

test('a change has its label, its 1-based bank and both values in display units', () => {
  const description = describeChange(
    { key: 'roll_srate', bank: 1, oldValue: 36, newValue: 42 },
    { apiVersion: '12.9', oldValues: ACTUAL_RATES, newValues: ACTUAL_RATES },
  );

  expect(description).toEqual({
    label: 'Roll speed at full stick',
    term: 'max rate',
    bankLabel: 'Rate bank 2',
    oldText: '360 °/s',
    newText: '420 °/s',
  });
});

describe('when the rates type changes too', () => {
  const description = describeChange(
    { key: 'roll_rc_rate', bank: 1, oldValue: 18, newValue: 50 },
    { apiVersion: '12.9', oldValues: ACTUAL_RATES, newValues: ROTORFLIGHT_RATES },
  );

  test('each value has the scale of its own type', () => {
    expect(description).toMatchObject({ oldText: '180 °/s', newText: '250 °/s' });
  });

  test('the label fits both types', () => {
    expect(description.label).toBe('Roll curve strength');
  });
});

test('a global setting has no bank', () => {
  const description = describeChange(
    { key: 'gov_mode', bank: null, oldValue: 0, newValue: 3 },
    { apiVersion: '12.9', oldValues: {}, newValues: {} },
  );

  expect(description.bankLabel).toBeNull();
});

test('a key that the version lacks shows its wire values', () => {
  const description = describeChange(
    { key: 'gov_idle_throttle', bank: null, oldValue: 0, newValue: 50 },
    { apiVersion: '12.8', oldValues: {}, newValues: {} },
  );

  expect(description).toMatchObject({ oldText: '0', newText: '50' });
});
