import { computeFilterResponse } from './filterResponse';
import { computeNotchHz } from './rpmNotches';

const DRIVETRAIN = { headSpeedRpm: 1800, mainRatio: 9, tailRatio: 4.5 };
const MEDIUM_PRESET = { 'feature.RPM_FILTER': 1, gyro_rpm_notch_preset: 2 };

function getGain(values, frequencyHz) {
  const points = computeFilterResponse(values, {
    axis: 'roll',
    drivetrain: DRIVETRAIN,
    apiVersion: '12.9',
  });
  return points.find((point) => point.frequencyHz === frequencyHz).gain;
}

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('low-pass type %i passes 71 %% at its cutoff', (type) => {
  expect(getGain({ gyro_lpf1_type: type, gyro_lpf1_static_hz: 100 }, 100)).toBeCloseTo(0.707);
});

test('a fixed notch passes 71 % at its cutoff', () => {
  expect(getGain({ gyro_notch1_hz: 200, gyro_notch1_cutoff: 150 }, 150)).toBeCloseTo(0.707);
});

test('the medium preset removes the second harmonic of the main rotor', () => {
  expect(getGain(MEDIUM_PRESET, 60)).toBe(0);
});

test('a preset removes nothing while the RPM filter is off', () => {
  expect(getGain({ ...MEDIUM_PRESET, 'feature.RPM_FILTER': 0 }, 60)).toBe(1);
});

test.each([
  ['main rotor', { source: 11, centre: 0 }, 30],
  ['motor', { source: 10, centre: 0 }, 270],
  ['second tail harmonic', { source: 22, centre: 0 }, 270],
  ['main rotor shifted by 10 %', { source: 11, centre: 1000 }, 33],
])('computes the notch frequency of the %s', (_name, notch, expectedHz) => {
  expect(computeNotchHz({ ...notch, q: 50 }, DRIVETRAIN)).toBeCloseTo(expectedHz);
});

test('a tail notch has no known frequency with a motorised tail', () => {
  const drivetrain = { ...DRIVETRAIN, tailRatio: undefined };

  expect(computeNotchHz({ source: 21, q: 50, centre: 0 }, drivetrain)).toBeUndefined();
});
