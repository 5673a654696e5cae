import type { ApiVersion } from '../apiVersion';
import { getSettingDef } from './catalog';
import { resolveSettingDef } from './resolveSettingDef';
import type { SettingValues } from './settingValues';

function resolveKey(key: string, values: SettingValues, apiVersion: ApiVersion = '12.9') {
  const def = getSettingDef(apiVersion, key);
  return resolveSettingDef(def, values, def.bankKind === null ? null : 1, apiVersion);
}

test.each([
  ['roll_rc_rate', 6, { scale: 5, unit: '°/s', min: 1, max: 200 }],
  ['collective_rc_rate', 6, { scale: 0.125, unit: '°' }],
  ['yaw_srate', 4, { scale: 10, unit: '°/s', max: 200 }],
  ['collective_srate', 4, { scale: 0.25, unit: '°' }],
  ['pitch_expo', 4, { scale: 0.01, unit: '', decimalCount: 2 }],
  ['collective_rc_rate', 5, { scale: 0.01, unit: '', max: 255 }],
])('%s follows rates type %i', (key, ratesType, expected) => {
  expect(resolveKey(key, { 'rates_type@0': 1, 'rates_type@1': ratesType })).toMatchObject(expected);
});

test('the Betaflight super rate limit falls from 100 to 90 in 12.9', () => {
  expect(resolveKey('roll_srate', { 'rates_type@1': 1 }, '12.8').max).toBe(100);
  expect(resolveKey('roll_srate', { 'rates_type@1': 1 }, '12.9').max).toBe(90);
});

test.each([
  [0, { scale: 0.024, unit: '°' }],
  [1, { scale: 0.1, unit: '%' }],
])('tail travel follows tail mode %i', (tailMode, expected) => {
  expect(resolveKey('mixer_input.SY.max', { tail_rotor_mode: tailMode })).toMatchObject(expected);
});

test('the precompensation cutoff is in 0.1 Hz in PID mode 4', () => {
  expect(resolveKey('yaw_precomp_cutoff', { 'pid_mode@1': 4 }).scale).toBe(0.1);
});

test('a bank switch ranges from 1 to 6', () => {
  expect(resolveKey('adjfunc.3.max', { 'adjfunc.3.function': 2 })).toMatchObject({
    min: 1,
    max: 6,
  });
});

test('keeps the definition while the rates type is unread', () => {
  expect(resolveKey('roll_srate', {})).toBe(getSettingDef('12.9', 'roll_srate'));
});
