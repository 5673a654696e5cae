import { readFileSync } from 'node:fs';
import { computeRate } from '../../src/domain/rates/rateCurve';
import type { RatesType } from '../../src/domain/rates/rateProfile';
import { getReferencePath } from './referenceFiles';

interface RateVector {
  rates_type: RatesType;
  axis: 'roll' | 'collective';
  rc_rate: number;
  srate: number;
  expo: number;
  quickrates_rc_expo?: unknown;
  expected: number[];
}

const { sticks, versions } = JSON.parse(
  readFileSync(getReferencePath('firmware', 'rate-vectors.json'), 'utf8'),
) as { sticks: number[]; versions: Record<string, RateVector[]> };

const COLLECTIVE_COUNTS_PER_RATE = 25 / 12;

// The firmware approximates powers, and the vectors have three decimals.
const RELATIVE_TOLERANCE = 0.0002;
const ROUNDING_TOLERANCE = 0.005;

test.each(Object.entries(versions))('the curves match the firmware of API %s', (_, vectors) => {
  // MSP does not report `quickrates_rc_expo`, so the app draws its default, which is off.
  for (const vector of vectors.filter((vector) => !vector.quickrates_rc_expo)) {
    const rates = { rcRate: vector.rc_rate, superRate: vector.srate, expo: vector.expo };
    const scale = vector.axis === 'collective' ? COLLECTIVE_COUNTS_PER_RATE : 1;

    const outputs = sticks.map((stick) => scale * computeRate(vector.rates_type, rates, stick));

    vector.expected.forEach((expected, index) => {
      const tolerance = ROUNDING_TOLERANCE + RELATIVE_TOLERANCE * Math.abs(expected);
      expect(Math.abs(outputs[index] - expected)).toBeLessThanOrEqual(tolerance);
    });
  }
});
