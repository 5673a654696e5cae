import fc from 'fast-check';
import { actualProfile, rotorflightProfile } from '../../../test/fixtures/rateProfiles';
import { computeMaxDifference, convertEditedRates, convertRates } from './convertRates';
import { computeAxisOutput } from './rateCurve';
import { mapAxes, type RateProfile } from './rateProfile';

test.each(['BETAFLIGHT', 'RACEFLIGHT', 'KISS', 'ACTUAL', 'QUICK'] as const)(
  'the 2.3 defaults convert to %s within 5 °/s and 0.1° at every stick position',
  (type) => {
    const converted = convertRates(rotorflightProfile, type, '12.9');

    const differences = mapAxes((axis) =>
      computeMaxDifference(rotorflightProfile, converted, axis),
    );

    expect(Math.max(differences.roll, differences.pitch, differences.yaw)).toBeLessThan(5);
    expect(differences.collective).toBeLessThan(0.1);
  },
);

test('a straight collective line converts to equal Actual rates', () => {
  const { collective } = convertRates(rotorflightProfile, 'ACTUAL', '12.9').axes;

  expect(collective).toEqual({ rcRate: 50, superRate: 50, expo: 0 });
});

test('a rate beyond the target type stops at its limit', () => {
  const yaw = { rcRate: 50, superRate: 150, expo: 0 };
  const source = { ...actualProfile, axes: { ...actualProfile.axes, yaw } };

  const converted = convertRates(source, 'ROTORFLIGHT', '12.9');

  expect(computeAxisOutput(converted, 'yaw', 1)).toBe(1000);
});

test('any Actual rates convert to values within the Betaflight limits of 2.3', () => {
  const ratesArbitrary = fc.record({
    rcRate: fc.integer({ min: 1, max: 200 }),
    superRate: fc.integer({ min: 0, max: 200 }),
    expo: fc.integer({ min: 0, max: 100 }),
  });

  fc.assert(
    fc.property(ratesArbitrary, (rates) => {
      const source: RateProfile = { type: 'ACTUAL', axes: mapAxes(() => rates) };
      const { rcRate, superRate, expo } = convertRates(source, 'BETAFLIGHT', '12.9').axes.roll;
      return rcRate >= 1 && rcRate <= 255 && superRate <= 90 && expo <= 100;
    }),
    { numRuns: 25 },
  );
});

test('converting back to the saved type restores the saved values', () => {
  const edited = convertRates(actualProfile, 'KISS', '12.9');

  const converted = convertEditedRates({ saved: actualProfile, edited }, 'ACTUAL', '12.9');

  expect(converted).toEqual(actualProfile);
});

test('a conversion keeps an unsaved change of speed', () => {
  const roll = { rcRate: 18, superRate: 42, expo: 20 };
  const edited = { ...actualProfile, axes: { ...actualProfile.axes, roll } };

  const converted = convertEditedRates({ saved: actualProfile, edited }, 'ROTORFLIGHT', '12.9');

  expect(computeAxisOutput(converted, 'roll', 1)).toBe(420);
});
