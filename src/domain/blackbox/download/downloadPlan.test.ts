import { sumBy, uniq } from 'es-toolkit';

import { createLogBytes, openLog, skipYield } from '../../../../test/support/flightLogs';
import { countBytes, mergeRanges } from '../byteRanges';
import { decodeFlight } from '../decodeFlight';
import { computeSpectra } from '../vibration/spectrum';
import { planDownloadStep } from './downloadPlan';
import { EMPTY_SURVEY, surveyFlight } from './flightSurvey';

const DURATION_S = 120;

const getUnsteadyRpm = (timeS: number) => 2000 + 200 * Math.sin(9 * timeS);

/** The rotor turns steadily from `startS` to `endS`, and stands still otherwise. */
const createSteadyStretch = (startS: number, endS: number) => (timeS: number) =>
  timeS >= startS && timeS < endS ? 2000 : 0;

/** Follows the plan to its end, and returns each step with the state after it. */
async function followPlan(headspeed: (timeS: number) => number) {
  const signals = { headspeed, 'gyroRAW[0]': () => 0 };
  const file = await openLog(createLogBytes(signals, { durationS: DURATION_S }));
  const { sizeBytes } = file.source;
  const log = { ...file, sizeBytes, durationMs: 1000 * DURATION_S, downloadedRanges: [] };
  const steps = [];
  let step = planDownloadStep(log, EMPTY_SURVEY);
  while (step) {
    log.downloadedRanges = mergeRanges([...log.downloadedRanges, ...step.ranges]);
    const flight = await decodeFlight({ ...file, ranges: log.downloadedRanges }, skipYield);
    const downloadedS = (DURATION_S * countBytes(log.downloadedRanges)) / sizeBytes;
    steps.push({ ...step, flight, downloadedS });
    step = planDownloadStep(log, await surveyFlight(flight, skipYield));
  }
  return { steps, sizeBytes, getLastStep: (stage) => steps.findLast((s) => s.stage === stage) };
}

/** Returns the result of the spectrum stage, and its size in seconds of the log. */
async function downloadSpectrum(headspeed: (timeS: number) => number) {
  const { flight, downloadedS } = (await followPlan(headspeed)).getLastStep('spectrum');
  const [spectrum] = await computeSpectra(flight, skipYield);
  return { spectrum, downloadedS };
}

test('downloads the most useful ranges first', async () => {
  const { steps } = await followPlan(() => 2000);

  const stages = uniq(steps.map(({ stage }) => stage));

  expect(stages).toEqual(['header', 'spectrum', 'overview', 'remainder']);
});

test('reaches enough steady flight for a verdict in 12 seconds of the log', async () => {
  const { spectrum, downloadedS } = await downloadSpectrum(() => 2000);

  expect(spectrum.segmentCount).toBeGreaterThanOrEqual(20);
  expect(downloadedS).toBeLessThan(12);
});

test.each([
  ['after an unsteady first half', (timeS) => (timeS < 62 ? getUnsteadyRpm(timeS) : 2000)],
  ['before a long wait on the ground', createSteadyStretch(10, 35)],
  ['of barely enough length', createSteadyStretch(91, 102.5)],
  ['beside a short stretch at another speed', (timeS) => (Math.abs(timeS - 62) < 4 ? 2300 : 2000)],
])('finds steady flight %s', async (_position, headspeed) => {
  const { spectrum } = await downloadSpectrum(headspeed);

  expect(spectrum.headSpeedRpm).toBeCloseTo(2000, -1);
  expect(spectrum.segmentCount).toBeGreaterThanOrEqual(20);
});

test('only samples a log whose steady flight is far too short', async () => {
  expect((await downloadSpectrum(createSteadyStretch(60, 63))).downloadedS).toBeLessThan(11);
});

test('stops looking for steady flight in a log that has none', async () => {
  expect((await downloadSpectrum(getUnsteadyRpm)).downloadedS).toBeLessThan(DURATION_S / 2);
});

test('downloads a spectrum of a log without a head speed', async () => {
  const { spectrum } = await downloadSpectrum(() => 0);

  expect(spectrum.segmentCount).toBeGreaterThanOrEqual(20);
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
