import { createBackupContent } from '../../../../test/support/createBackupContent';
import { computeAxisOutput } from '../../rates/rateCurve';
import { getRateProfile } from '../../rates/rateProfile';
import { convertValues } from './convertValues';

function convertToVersion(apiVersion, values, targetVersion) {
  return convertValues(createBackupContent({ apiVersion, values }), targetVersion);
}

test.each([
  ['STANDARD becomes ELECTRIC', '12.8', { gov_mode: 2 }, '12.9', { gov_mode: 3 }],
  ['PASSTHROUGH becomes DIRECT', '12.8', { gov_mode: 1 }, '12.9', { gov_mode: 2 }],
  ['DIRECT becomes PASSTHROUGH', '12.9', { gov_mode: 2 }, '12.8', { gov_mode: 1 }],
  ['NITRO becomes MODE1', '12.9', { gov_mode: 4 }, '12.8', { gov_mode: 3 }],
  [
    '30 s stay 30 s',
    '12.8',
    { gov_autorotation_timeout: 300 },
    '12.9',
    { gov_autorotation_timeout: 30 },
  ],
  [
    'a renamed timeout keeps its value',
    '12.8',
    { gov_zero_throttle_timeout: 77 },
    '12.9',
    { gov_throttle_hold_timeout: 77 },
  ],
  [
    'motor 1 stays motor 1',
    '12.8',
    { 'mixer_rule.0.output': 9 },
    '12.9',
    { 'mixer_rule.0.output': 27 },
  ],
  [
    'a disabled ESC signal stays disabled',
    '12.9',
    { motor_pwm_protocol: 10 },
    '12.10',
    { motor_pwm_protocol: 11 },
  ],
  [
    'a renamed adjustment keeps its id',
    '12.8',
    { 'adjfunc.0.function': 5 },
    '12.9',
    { 'adjfunc.0.function': 5 },
  ],
  [
    'the default Actual rates stay Actual',
    '12.8',
    {},
    '12.9',
    { 'rates_type@0': 4, 'roll_srate@0': 24 },
  ],
  [
    'a capacity reaches the battery profiles',
    '12.8',
    { bat_capacity: 5000 },
    '12.9',
    { 'bat_capacity[0]': 5000 },
  ],
  [
    'the active battery profile is kept',
    '12.9',
    { bat_profile: 2, 'bat_capacity[2]': 1800 },
    '12.8',
    { bat_capacity: 1800 },
  ],
  [
    'an automatic throttle range becomes pulses',
    '12.9',
    { rc_center: 1500, rc_deflection: 500 },
    '12.8',
    { rc_min_throttle: 1050, rc_max_throttle: 1950 },
  ],
  [
    '5.0 Hz in PID mode 4 stay 5 Hz',
    '12.9',
    { 'pid_mode@0': 4, 'yaw_precomp_cutoff@0': 50 },
    '12.8',
    { 'yaw_precomp_cutoff@0': 5 },
  ],
])('%s from API %s', (_rule, apiVersion, values, targetVersion, expectedValues) => {
  expect(convertToVersion(apiVersion, values, targetVersion).values).toMatchObject(expectedValues);
});

test('Rotorflight rates become Actual rates with the same full-stick speeds on 2.2', () => {
  const profile = getRateProfile(convertToVersion('12.9', {}, '12.8').values, 0);

  expect(profile.type).toBe('ACTUAL');
  expect(computeAxisOutput(profile, 'roll', 1)).toBeCloseTo(250);
  expect(computeAxisOutput(profile, 'collective', 1)).toBeCloseTo(12.5);
});

test.each([
  ['12.8', {}, '12.9', 'rc_arm_throttle', 'unknownKey'],
  ['12.8', {}, '12.9', 'pid_process_denom', 'meaningChanged'],
  ['12.9', { 'mixer_rule.0.output': 9 }, '12.8', 'mixer_rule.0.output', 'unsupportedValue'],
  [
    '12.9',
    { 'serial.1.function_mask': 1 << 19 },
    '12.8',
    'serial.1.function_mask',
    'unsupportedValue',
  ],
])(
  'from API %s with %j to %s, %s is skipped as %s',
  (apiVersion, values, targetVersion, key, reason) => {
    const converted = convertToVersion(apiVersion, values, targetVersion);

    expect(converted.skipped).toContainEqual({ key, bank: null, reason });
    expect(converted.values[key]).toBeUndefined();
  },
);
