import { API_VERSIONS } from '../apiVersion';
import {
  getCatalog,
  getDefaultValues,
  getMinimumApiVersion,
  getSettingDef,
  listAddresses,
} from './catalog';
import { clampValue, getOptionName, getOptionValue } from './valueConversion';

test.each(API_VERSIONS)('every default of API %s is a valid value', (apiVersion) => {
  const invalidDefs = [...getCatalog(apiVersion).values()].filter(
    (def) => clampValue(def, def.defaultValue) !== def.defaultValue,
  );

  expect(invalidDefs).toEqual([]);
});

test('the same governor mode number has a different name on each release', () => {
  expect(getOptionName(getSettingDef('12.8', 'gov_mode'), 2)).toBe('STANDARD');
  expect(getOptionName(getSettingDef('12.9', 'gov_mode'), 2)).toBe('DIRECT');
});

test('the first motor output follows the bus servos from 12.9', () => {
  expect(getOptionValue(getSettingDef('12.8', 'mixer_rule.0.output'), 'M1')).toBe(9);
  expect(getOptionValue(getSettingDef('12.9', 'mixer_rule.0.output'), 'M1')).toBe(27);
});

test('a revision also holds for later versions', () => {
  expect(getDefaultValues('12.10')['roll_rc_rate@5']).toBe(50);
});

test.each([
  ['roll_p_gain', '12.8'],
  ['cyclic_ring', '12.9'],
  ['yaw_master_gain', '12.10'],
  ['profile_name', undefined],
])('the minimum version of %s is %s', (key, expectedVersion) => {
  expect(getMinimumApiVersion(key)).toBe(expectedVersion);
});

test('lists a setting once for each bank of its kind', () => {
  const keys = ['rates_type', 'roll_p_gain', 'gov_mode'];

  expect(listAddresses('12.9', { pid: 2, rate: 1 }, ({ key }) => keys.includes(key))).toEqual([
    { key: 'rates_type', bank: 0 },
    { key: 'roll_p_gain', bank: 0 },
    { key: 'roll_p_gain', bank: 1 },
    { key: 'gov_mode', bank: null },
  ]);
});

test.each(['motor_pwm_protocol', 'min_throttle', 'max_throttle'])(
  'scenario 18: %s is a motor hazard',
  (key) => {
    expect(getSettingDef('12.9', key).hazard).toBe('motor');
  },
);
