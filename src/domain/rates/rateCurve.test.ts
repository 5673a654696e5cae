import { rotorflightProfile } from '../../../test/fixtures/rateProfiles';
import { computeAxisOutput, computeRate } from './rateCurve';

test('Actual rates of 180 and 240 °/s give 105 °/s at half stick', () => {
  expect(computeRate('ACTUAL', { rcRate: 18, superRate: 24, expo: 0 }, 0.5)).toBeCloseTo(105);
});

test('the rate takes the sign of the stick', () => {
  const rates = { rcRate: 180, superRate: 40, expo: 35 };

  expect(computeRate('BETAFLIGHT', rates, -0.5)).toBeCloseTo(-156.094, 2);
});

test('the rate is limited to 2000 °/s', () => {
  expect(computeRate('KISS', { rcRate: 255, superRate: 90, expo: 0 }, 1)).toBe(2000);
});

test('Quick rates with a centre rate of 0 give a number', () => {
  expect(computeRate('QUICK', { rcRate: 0, superRate: 0, expo: 0 }, 1)).toBe(0);
});

test('collective is in degrees of blade pitch', () => {
  expect(computeAxisOutput(rotorflightProfile, 'collective', 1)).toBe(12.5);
});
