import { mean, meanBy, range, sumBy } from 'es-toolkit';

import { getWindowSize, listWindowStarts } from '../columnWindows';
import { type Axis, type Flight, getStateAt, isPossiblyAirborne } from '../flight';
import type { YieldIfDue } from '../../timeSlicer';
import { WindowedFft } from '../windowedFft';
import { type AxisSignals, estimateStepResponse, type StepResponse } from './stepResponse';

const MIN_LOG_RATE_HZ = 200;
const MIN_SETPOINT_SPAN_DPS = 20;
const MIN_WINDOW_COUNT = 10;
/** Bounds the work on a long flight; more windows do not change the result. */
const MAX_WINDOW_COUNT = 240;
const OUTLIER_DEVIATION_COUNT = 2;
const MAX_LAG_MS = 200;
/** Stick movement is slow, so the tracking figures use every n-th frame at about this rate. */
const TRACKING_RATE_HZ = 100;
const RESCUE_MODE_BIT = 1 << 5;
const SELF_LEVEL_MODE_BITS = (1 << 1) | (1 << 2);

/** Outside these, the gyro has too little to do with the setpoint for a reading. */
const PLAUSIBLE_GAIN = { min: 0.5, max: 1.5 };
const MAX_PLAUSIBLE_ERROR_PERCENT = 70;
// These limits are guides, and are not flight-tested.
const MAX_GOOD_OVERSHOOT_PERCENT = 25;
const MAX_GOOD_DELAY_MS = 80;
const MAX_GOOD_ERROR_PERCENT = 35;

export type ResponseReading = 'good' | 'overshoots' | 'slow' | 'loose';

export type NoReadingReason = 'notRecorded' | 'logRate' | 'stickMovement' | 'unclearResponse';

export type AxisResponse =
  | { readonly reading: 'tooLittleData'; readonly reason: NoReadingReason }
  | {
      readonly reading: ResponseReading;
      readonly step: StepResponse;
      /** The shift of the gyro that best fits the setpoint. */
      readonly lagMs: number;
      /** RMS of the difference after that shift, relative to the RMS of the setpoint. */
      readonly trackingErrorPercent: number;
      readonly windowCount: number;
    };

/** The setpoint is the pilot's demand only in the air, outside rescue and self-levelling. */
function isPilotInControl(flight: Flight, axis: Axis, frameIndex: number): boolean {
  const excludedModes = RESCUE_MODE_BIT | (axis === 'yaw' ? 0 : SELF_LEVEL_MODE_BITS);
  return (
    isPossiblyAirborne(flight, frameIndex) &&
    getStateAt(flight, 'rescue', frameIndex) === 0 &&
    (getStateAt(flight, 'flightMode', frameIndex) & excludedModes) === 0
  );
}

function getTrackingStride({ sampleRateHz }: AxisSignals): number {
  return Math.round(sampleRateHz / TRACKING_RATE_HZ);
}

function getMaxLag({ sampleRateHz }: AxisSignals): number {
  return Math.round((MAX_LAG_MS * sampleRateHz) / 1000);
}

function measureSetpointSpan(signals: AxisSignals, start: number, size: number): number {
  const indexes = range(start, start + size, getTrackingStride(signals));
  const values = indexes.map((index) => signals.setpoint[index] ?? 0);
  return Math.max(...values) - Math.min(...values);
}

async function selectWindows(
  flight: Flight,
  axis: Axis,
  signals: AxisSignals,
  size: number,
  yieldIfDue: YieldIfDue,
): Promise<number[]> {
  const starts: number[] = [];
  for (const start of listWindowStarts(flight, size + getMaxLag(signals), size / 4)) {
    const isUsable =
      [start, start + size - 1].every((index) => isPilotInControl(flight, axis, index)) &&
      measureSetpointSpan(signals, start, size) >= MIN_SETPOINT_SPAN_DPS;
    if (isUsable) starts.push(start);
    await yieldIfDue();
  }
  const count = Math.min(starts.length, MAX_WINDOW_COUNT);
  return range(count).map((index) => starts[Math.floor((index * starts.length) / count)] ?? 0);
}

/** Returns each window's sums of squares, with the gyro shifted by `lag` frames. */
async function measureWindows(
  signals: AxisSignals,
  starts: readonly number[],
  length: number,
  lag: number,
  yieldIfDue: YieldIfDue,
) {
  const { setpoint, gyro } = signals;
  const stride = getTrackingStride(signals);
  const windows = starts.map((start) => {
    let errorSum = 0;
    let setpointSum = 0;
    for (let index = start; index < start + length; index += stride) {
      const demand = setpoint[index] ?? 0;
      const error = (gyro[index + lag] ?? 0) - demand;
      errorSum += error * error;
      setpointSum += demand * demand;
    }
    return { start, errorSum, setpointSum };
  });
  await yieldIfDue();
  return windows;
}

function sumErrors(windows: readonly { errorSum: number }[]): number {
  return sumBy(windows, ({ errorSum }) => errorSum);
}

/** Finds the best lag, and drops the windows that fit far worse, such as gusts and touchdowns. */
async function measureTracking(
  signals: AxisSignals,
  starts: readonly number[],
  size: number,
  yieldIfDue: YieldIfDue,
) {
  const lagStep = Math.ceil(getTrackingStride(signals) / 2);
  let lag = 0;
  let windows = await measureWindows(signals, starts, size, lag, yieldIfDue);
  for (const candidateLag of range(lagStep, getMaxLag(signals) + 1, lagStep)) {
    const candidate = await measureWindows(signals, starts, size, candidateLag, yieldIfDue);
    if (sumErrors(candidate) >= sumErrors(windows)) continue;
    lag = candidateLag;
    windows = candidate;
  }

  const errors = windows.map(({ errorSum }) => Math.sqrt(errorSum));
  const meanError = mean(errors);
  const deviation = Math.sqrt(meanBy(errors, (error) => (error - meanError) ** 2));
  const maxError = meanError + OUTLIER_DEVIATION_COUNT * deviation;
  const errorRatio = sumErrors(windows) / sumBy(windows, ({ setpointSum }) => setpointSum);
  return {
    lagMs: (1000 * lag) / signals.sampleRateHz,
    trackingErrorPercent: 100 * Math.sqrt(errorRatio),
    windows: { lag, starts: starts.filter((_, index) => (errors[index] ?? 0) <= maxError) },
  };
}

function classifyResponse(step: StepResponse, trackingErrorPercent: number): ResponseReading {
  if (step.overshootPercent > MAX_GOOD_OVERSHOOT_PERCENT) return 'overshoots';
  if (step.delayMs > MAX_GOOD_DELAY_MS) return 'slow';
  return trackingErrorPercent > MAX_GOOD_ERROR_PERCENT ? 'loose' : 'good';
}

/** How closely one axis follows the sticks. */
export async function analyzeStickResponse(
  flight: Flight,
  axis: Axis,
  yieldIfDue: YieldIfDue,
): Promise<AxisResponse> {
  const { columns, sampleRateHz } = flight;
  const setpoint = columns[`${axis}Setpoint`];
  const gyro = columns[`${axis}Gyro`];
  if (!setpoint || !gyro) return { reading: 'tooLittleData', reason: 'notRecorded' };
  if (sampleRateHz < MIN_LOG_RATE_HZ) return { reading: 'tooLittleData', reason: 'logRate' };

  const signals = { setpoint, gyro, sampleRateHz };
  const fft = new WindowedFft(getWindowSize(sampleRateHz));
  const starts = await selectWindows(flight, axis, signals, fft.size, yieldIfDue);
  const { windows, ...tracking } = await measureTracking(signals, starts, fft.size, yieldIfDue);
  const windowCount = windows.starts.length;
  if (windowCount < MIN_WINDOW_COUNT) return { reading: 'tooLittleData', reason: 'stickMovement' };

  const step = await estimateStepResponse(signals, windows, fft, yieldIfDue);
  const isPlausible =
    step.settledGain >= PLAUSIBLE_GAIN.min &&
    step.settledGain <= PLAUSIBLE_GAIN.max &&
    tracking.trackingErrorPercent <= MAX_PLAUSIBLE_ERROR_PERCENT;
  if (!isPlausible) return { reading: 'tooLittleData', reason: 'unclearResponse' };
  const reading = classifyResponse(step, tracking.trackingErrorPercent);
  return { reading, step, windowCount, ...tracking };
}

export async function analyzeAllAxes(
  flight: Flight,
  yieldIfDue: YieldIfDue,
): Promise<Record<Axis, AxisResponse>> {
  return {
    roll: await analyzeStickResponse(flight, 'roll', yieldIfDue),
    pitch: await analyzeStickResponse(flight, 'pitch', yieldIfDue),
    yaw: await analyzeStickResponse(flight, 'yaw', yieldIfDue),
  };
}
