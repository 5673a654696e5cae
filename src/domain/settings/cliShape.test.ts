import { fromCliShape, toCliShape } from './cliShape';

const VALUES = {
  name: '',
  gov_mode: 3,
  dshot_bidir: 1,
  'main_rotor_gear_ratio[0]': 11,
  'main_rotor_gear_ratio[1]': 110,
  'roll_p_gain@0': 55,
  'rates_type@0': 4,
  'aux.0.mode_id': 53,
  'aux.0.range_start': 40,
  'serial.20.msp_baud': 5,
};

const CLI = {
  master: { name: '-', gov_mode: 'ELECTRIC', dshot_bidir: 'ON', main_rotor_gear_ratio: [11, 110] },
  profiles: [{ roll_p_gain: 55 }],
  rate_profiles: [{ rates_type: 'ACTUAL' }],
  aux: { 0: { mode_id: 53, range_start: 1700 } },
  serial: { 20: { msp_baud: 115200 } },
};

test('prints wire values as the CLI does', () => {
  expect(toCliShape(VALUES, '12.9')).toMatchObject(CLI);
});

test('parses CLI values to wire values', () => {
  expect(fromCliShape(CLI, '12.9')).toEqual({ values: VALUES, skippedKeys: [] });
});

test('turns off the features that are not listed', () => {
  expect(fromCliShape({ features: ['GPS'] }, '12.9').values).toMatchObject({
    'feature.GPS': 1,
    'feature.DYN_NOTCH': 0,
  });
});

test('clears the mixer rules that are not listed', () => {
  expect(fromCliShape({ mixer_rule: {} }, '12.9').values['mixer_rule.31.operation']).toBe(0);
});

test("gives each channel letter its position in the receiver's order", () => {
  expect(fromCliShape({ map: 'AECR1T23' }, '12.9').values).toMatchObject({
    'map.C': 2,
    'map.T': 5,
  });
});

test('skips unknown names, unknown labels, non-integers and values in the wrong section', () => {
  const master = { wiggle_strength: 50, gov_mode: 'STANDARD', deadband: '', roll_p_gain: 50 };

  expect(fromCliShape({ master }, '12.9')).toEqual({
    values: {},
    skippedKeys: Object.keys(master),
  });
});
