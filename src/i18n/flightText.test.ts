import { describeFlight } from './flightSummaryText';
import { formatEstimate, formatFlightTime } from './flightText';
import { describeVerdict, getPeakName } from './verdictText';

const tailPeak = {
  source: 'tail',
  axis: 'yaw',
  frequencyHz: 155.6,
  amplitudeDps: 81.2,
  order: 4.8,
  lines: [{ part: 'tail', harmonic: 1, isAlias: false }],
};

const summary = {
  headSpeedHold: { targetRpm: 1950, deviationPercent: 1.4 },
  typicalThrottlePercent: 71.6,
  extremes: {
    worstDroop: { timeMs: 146_000, percent: 6.2, cause: 'power' },
    throttle: { reservePercent: 0, timeAtLimitMs: 1200 },
    batterySag: { lowestVolts: 43.12, sagVolts: 2.44, timeMs: 147_000 },
    rescueTimesMs: [],
  },
};

test('carries a rounded second into the minutes', () => {
  expect(formatFlightTime(119_960, 1)).toBe('2:00.0');
});

test.each([
  [38_000, '40 s'],
  [540_000, '9 min'],
  [10_200_000, '2 h 50 min'],
])('rounds an estimate of %d ms to %s', (durationMs, expectedText) => {
  expect(formatEstimate(durationMs)).toBe(expectedText);
});

test('names a folded harmonic as an alias', () => {
  const lines = [{ part: 'tail', harmonic: 2, isAlias: true }];

  expect(getPeakName({ ...tailPeak, lines })).toBe('Tail ×2 (alias)');
});

test('a mechanical verdict names the peak and the parts to check', () => {
  expect(describeVerdict({ kind: 'mechanical', peak: tailPeak })).toMatch(
    /^Tail rotor vibration at 156 Hz reaches 81 °\/s on yaw\..* tail shaft and belt\.$/,
  );
});

test('a withheld change says why', () => {
  const verdict = {
    kind: 'enableRpmFilter',
    peak: tailPeak,
    changes: [],
    withheldReason: 'noFastRpmSource',
  };

  expect(describeVerdict(verdict)).toContain('the model would refuse to arm');
});

test('the summary of a whole flight names its extremes', () => {
  expect(describeFlight(summary, 252_000)).toEqual({
    headline: 'A steady flight of 4 min 12 s.',
    details:
      'Head speed mostly stayed within 2% of 1,950 rpm. The worst dip was 6% at 2:26, when the throttle ran out. The motor was at full power for 1.2 s. The battery sagged by 2.4 V, to 43.1 V at 2:27. No rescues.',
  });
});

test('the summary of a partial download says so and claims no extremes', () => {
  const { details } = describeFlight({ ...summary, extremes: null }, 252_000);

  expect(details).toMatch(/^Only part of it is downloaded/);
  expect(details).not.toMatch(/worst|sagged|No rescues/);
});
