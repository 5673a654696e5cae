import { sumBy, uniq } from 'es-toolkit';

import { createLogBytes, openLog, skipYield } from '../../../../test/support/flightLogs';
import { countBytes, mergeRanges } from '../byteRanges';
import { decodeFlight } from '../decodeFlight';
import { computeSpectra } from '../vibration/spectrum';
import { planDownloadStep } from './downloadPlan';

const DURATION_S = 120;

/** Follows the plan to its end, and returns each step with the state after it. */
async function followPlan(headspeed: (timeS: number) => number) {
  const signals = { headspeed, 'gyroRAW[0]': () => 0 };
  const log = await openLog(createLogBytes(signals, { durationS: DURATION_S }));
  const { sizeBytes } = log.source;
  const durationMs = 1000 * DURATION_S;
  let state = { ...log, sizeBytes, durationMs, downloadedRanges: [], steadySegmentCount: 0 };
  const steps = [];
  for (let step = planDownloadStep(state); step; step = planDownloadStep(state)) {
    const ranges = mergeRanges([...state.downloadedRanges, ...step.ranges]);
    const flight = await decodeFlight({ ...log, ranges }, skipYield);
    const [spectrum] = await computeSpectra(flight, skipYield);
    state = { ...state, downloadedRanges: ranges, steadySegmentCount: spectrum?.segmentCount ?? 0 };
    steps.push({ ...step, ...state, flight, share: countBytes(ranges) / sizeBytes });
  }
  return { steps, sizeBytes, getLastStep: (stage) => steps.findLast((s) => s.stage === stage) };
}

test('downloads the most useful ranges first', async () => {
  const { steps } = await followPlan(() => 2000);

  const stages = uniq(steps.map(({ stage }) => stage));

  expect(stages).toEqual(['header', 'spectrum', 'overview', 'remainder']);
});

test('reaches enough steady flight for a verdict in 12 seconds of the log', async () => {
  const step = (await followPlan(() => 2000)).getLastStep('spectrum');

  expect(step.steadySegmentCount).toBeGreaterThanOrEqual(20);
  expect(step.share * DURATION_S).toBeLessThan(12);
});

test('downloads more when the middle of the flight is not steady', async () => {
  const plan = await followPlan((timeS) => (timeS < 62 ? 2000 + 200 * Math.sin(9 * timeS) : 2000));

  expect(plan.getLastStep('spectrum').steadySegmentCount).toBeGreaterThanOrEqual(20);
});

test('stops looking for steady flight in a log that has none', async () => {
  const plan = await followPlan((timeS) => 2000 + 200 * Math.sin(9 * timeS));

  expect(plan.getLastStep('spectrum').share).toBeLessThan(0.5);
});

test('covers the whole flight with the overview', async () => {
  const { flight } = (await followPlan(() => 2000)).getLastStep('overview');

  expect(flight.durationUs / 1e6).toBeCloseTo(DURATION_S, 1);
  expect(flight.gapIndexes.length).toBeGreaterThan(100);
});

test('downloads every byte exactly once', async () => {
  const { steps, sizeBytes } = await followPlan(() => 2000);

  expect(sumBy(steps, ({ ranges }) => countBytes(ranges))).toBe(sizeBytes);
  expect(steps.at(-1).flight.isComplete).toBe(true);
});
