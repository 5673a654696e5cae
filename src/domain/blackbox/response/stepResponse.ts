import { mean } from 'es-toolkit';

import type { YieldIfDue } from '../../timeSlicer';
import type { WindowedFft } from '../windowedFft';

/** Wiener regularisation, as a share of the mean input power. */
const REGULARIZATION = 0.01;
const RESPONSE_DURATION_S = 0.5;
const SETTLED_START_S = 0.3;
/** Regularisation smooths the impulse in both directions, so a part of it precedes time 0. */
const LEAD_DURATION_S = 0.1;

export interface AxisSignals {
  readonly setpoint: Int16Array;
  readonly gyro: Int16Array;
  readonly sampleRateHz: number;
}

export interface StepResponse {
  /** The rate after a unit step of the setpoint; sample `n` is at `n * samplePeriodMs`. */
  readonly curve: Float64Array;
  readonly samplePeriodMs: number;
  /** The curve's mean from 0.3 to 0.5 s; 1 when the model turns as fast as demanded. */
  readonly settledGain: number;
  /** Until half of the settled value. */
  readonly delayMs: number;
  /** From 10 % to 90 % of the settled value. */
  readonly riseTimeMs: number;
  readonly overshootPercent: number;
}

/** The first frames of the usable windows, and the frames by which the gyro lags the setpoint. */
export interface ResponseWindows {
  readonly starts: readonly number[];
  readonly lag: number;
}

/**
 * Averages the spectra before dividing, so that windows count by their stick movement. The gyro's
 * window follows the setpoint's by the lag; otherwise the window would shorten the measured delay.
 */
async function estimateImpulseResponse(
  { setpoint, gyro }: AxisSignals,
  { starts, lag }: ResponseWindows,
  fft: WindowedFft,
  yieldIfDue: YieldIfDue,
): Promise<Float64Array> {
  const input = fft.createOutput();
  const output = fft.createOutput();
  const crossPower = fft.createOutput();
  const inputPower = new Float64Array(fft.binCount);
  for (const start of starts) {
    fft.transformWindow(input, setpoint, start, 0);
    fft.transformWindow(output, gyro, start + lag, 0);
    for (let bin = 0; bin < fft.binCount; bin++) {
      const real = 2 * bin;
      const imaginary = real + 1;
      const inputReal = input[real] ?? 0;
      const inputImaginary = input[imaginary] ?? 0;
      const outputReal = output[real] ?? 0;
      const outputImaginary = output[imaginary] ?? 0;
      inputPower[bin] = (inputPower[bin] ?? 0) + inputReal ** 2 + inputImaginary ** 2;
      crossPower[real] =
        (crossPower[real] ?? 0) + outputReal * inputReal + outputImaginary * inputImaginary;
      crossPower[imaginary] =
        (crossPower[imaginary] ?? 0) + outputImaginary * inputReal - outputReal * inputImaginary;
    }
    await yieldIfDue();
  }
  const noisePower = REGULARIZATION * mean([...inputPower]);
  const impulse = fft.invertSpectrum(
    crossPower.map((value, index) => value / ((inputPower[index >> 1] ?? 0) + noisePower)),
  );
  return impulse.map((_, index) => impulse[(index - lag + fft.size) % fft.size] ?? 0);
}

function integrateImpulse(impulse: Float64Array, sampleRateHz: number): Float64Array {
  const leadCount = Math.round(LEAD_DURATION_S * sampleRateHz);
  const sampleCount = Math.min(
    Math.round(RESPONSE_DURATION_S * sampleRateHz),
    impulse.length - leadCount,
  );
  let sum = impulse.subarray(impulse.length - leadCount).reduce((a, b) => a + b, 0);
  return impulse.subarray(0, sampleCount).map((value) => (sum += value));
}

/** Returns the fractional index at which `curve` first reaches `level`. */
function findCrossing(curve: Float64Array, level: number): number {
  const index = curve.findIndex((value) => value >= level);
  if (index <= 0) return 0;
  const [before = 0, after = 0] = curve.subarray(index - 1, index + 1);
  return index - 1 + (level - before) / (after - before);
}

export async function estimateStepResponse(
  signals: AxisSignals,
  windows: ResponseWindows,
  fft: WindowedFft,
  yieldIfDue: YieldIfDue,
): Promise<StepResponse> {
  const { sampleRateHz } = signals;
  const impulse = await estimateImpulseResponse(signals, windows, fft, yieldIfDue);
  const curve = integrateImpulse(impulse, sampleRateHz);
  const samplePeriodMs = 1000 / sampleRateHz;
  const settledGain = mean([...curve.subarray(Math.round(SETTLED_START_S * sampleRateHz))]);
  const getCrossingMs = (share: number) =>
    findCrossing(curve, share * settledGain) * samplePeriodMs;
  return {
    curve,
    samplePeriodMs,
    settledGain,
    delayMs: getCrossingMs(0.5),
    riseTimeMs: getCrossingMs(0.9) - getCrossingMs(0.1),
    overshootPercent: 100 * (Math.max(...curve) / settledGain - 1),
  };
}
