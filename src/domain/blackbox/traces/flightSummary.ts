import { groupBy, maxBy, minBy } from 'es-toolkit';

import { type Flight, getFrameTimeMs, isPossiblyAirborne } from '../flight';
import type { YieldIfDue } from '../../timeSlicer';
import {
  type FlightSample,
  type GovernedSample,
  SAMPLE_PERIOD_MS,
  sampleFlight,
  selectGovernedSamples,
} from './flightSamples';

const MIN_SAMPLE_COUNT = 20;
const HOLD_PERCENTILE = 0.95;
const MIN_DROOP_PERCENT = 2;
const RECOVERED_DROOP_PERCENT = 1;
/** In 0.1 %. */
const MOTOR_OUTPUT_LIMIT = 980;
const DROOP_CAUSE_WINDOW_MS = 300;
/** A reading below this share of the median is the supply collapsing at power-off. */
const MIN_VOLTAGE_RATIO = 0.6;
const SAG_WINDOW_MS = 5000;
const REST_SAMPLE_COUNT = 10;
const RESCUE_OFF_STATE = 0;

export interface HeadSpeedHold {
  /** The target that was flown longest. */
  readonly targetRpm: number;
  /** The head speed stayed this close to its target for 95 % of the time. */
  readonly deviationPercent: number;
}

export interface Droop {
  readonly timeMs: number;
  readonly percent: number;
  readonly lowestRpm: number;
  /** Until the head speed is back within 1 %; null if it never is. */
  readonly recoveryMs: number | null;
  /** `power`: the motor output was at its limit. `tuning`: it had reserve. */
  readonly cause: 'power' | 'tuning' | 'unknown';
}

export interface BatterySag {
  readonly lowestVolts: number;
  readonly timeMs: number;
  /** The lowest voltage's distance below the highest within five seconds of it. */
  readonly sagVolts: number;
}

/** What only a whole log can show. */
export interface FlightExtremes {
  /** Null when the head speed never fell 2 % below its target, or is unknown. */
  readonly worstDroop: Droop | null;
  readonly throttle: { readonly reservePercent: number; readonly timeAtLimitMs: number } | null;
  readonly batterySag: BatterySag | null;
  readonly rescueTimesMs: readonly number[];
}

/** A null part was not recorded, or has too few samples. */
export interface FlightSummary {
  readonly durationMs: number;
  readonly headSpeedHold: HeadSpeedHold | null;
  /** The median motor output under power. */
  readonly typicalThrottlePercent: number | null;
  readonly battery: { readonly startVolts: number; readonly endVolts: number } | null;
  /** Null for a partial download. */
  readonly extremes: FlightExtremes | null;
}

interface VoltageSample {
  readonly timeMs: number;
  readonly volts: number;
}

function getPercentile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor(fraction * (values.length - 1))] ?? 0;
}

function getMedianVolts(samples: readonly VoltageSample[]): number {
  return getPercentile(
    samples.map(({ volts }) => volts),
    0.5,
  );
}

function getDroopPercent({ headSpeed, targetRpm }: GovernedSample): number {
  return (100 * (targetRpm - headSpeed)) / targetRpm;
}

function measureHold(samples: readonly GovernedSample[]): HeadSpeedHold | null {
  const samplesByTarget = groupBy(samples, ({ targetRpm }) => Math.round(targetRpm));
  const longestSamples = maxBy(Object.values(samplesByTarget), ({ length }) => length);
  if (!longestSamples?.[0] || samples.length < MIN_SAMPLE_COUNT) return null;
  const deviations = samples.map((sample) => Math.abs(getDroopPercent(sample)));
  return {
    targetRpm: Math.round(longestSamples[0].targetRpm),
    deviationPercent: getPercentile(deviations, HOLD_PERCENTILE),
  };
}

function isAtLimit({ motorOutput = 0 }: FlightSample): boolean {
  return motorOutput >= MOTOR_OUTPUT_LIMIT;
}

function findWorstDroop(samples: readonly GovernedSample[]): Droop | null {
  const worst = maxBy(samples, getDroopPercent);
  if (!worst || getDroopPercent(worst) < MIN_DROOP_PERCENT) return null;
  const recovered = samples.find(
    (sample) => sample.timeMs > worst.timeMs && getDroopPercent(sample) <= RECOVERED_DROOP_PERCENT,
  );
  const wasAtLimit = samples.some(
    (sample) =>
      Math.abs(sample.timeMs - worst.timeMs) <= DROOP_CAUSE_WINDOW_MS && isAtLimit(sample),
  );
  const knownCause = wasAtLimit ? 'power' : 'tuning';
  return {
    timeMs: worst.timeMs,
    percent: getDroopPercent(worst),
    lowestRpm: Math.round(worst.headSpeed),
    recoveryMs: recovered ? recovered.timeMs - worst.timeMs : null,
    cause: worst.motorOutput === undefined ? 'unknown' : knownCause,
  };
}

function measureThrottleReserve(samples: readonly FlightSample[]): FlightExtremes['throttle'] {
  const peakOutput = maxBy(samples, ({ motorOutput = 0 }) => motorOutput)?.motorOutput;
  if (peakOutput === undefined) return null;
  return {
    reservePercent: Math.max(100 - peakOutput / 10, 0),
    timeAtLimitMs: samples.filter(isAtLimit).length * SAMPLE_PERIOD_MS,
  };
}

function selectVoltageSamples(samples: readonly FlightSample[]): VoltageSample[] {
  const readings = samples.flatMap(({ timeMs, batteryVoltage }) =>
    batteryVoltage ? [{ timeMs, volts: batteryVoltage / 100 }] : [],
  );
  const minVolts = MIN_VOLTAGE_RATIO * getMedianVolts(readings);
  const collapseIndex = readings.map(({ volts }) => volts >= minVolts).lastIndexOf(true) + 1;
  // The second before a collapse already holds its beginning.
  const end = collapseIndex < readings.length ? collapseIndex - REST_SAMPLE_COUNT : collapseIndex;
  return readings.slice(0, end).filter(({ volts }) => volts >= minVolts);
}

function findBatterySag(
  voltages: readonly VoltageSample[],
  poweredSamples: readonly FlightSample[],
): BatterySag | null {
  const startMs = poweredSamples[0]?.timeMs ?? 0;
  const endMs = poweredSamples.at(-1)?.timeMs ?? Infinity;
  const underPower = voltages.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
  const lowest = minBy(underPower, ({ volts }) => volts);
  if (!lowest) return null;
  const nearby = voltages.filter(({ timeMs }) => Math.abs(timeMs - lowest.timeMs) <= SAG_WINDOW_MS);
  return {
    lowestVolts: lowest.volts,
    timeMs: lowest.timeMs,
    sagVolts: Math.max(...nearby.map(({ volts }) => volts)) - lowest.volts,
  };
}

function listRescueTimes(flight: Flight): number[] {
  return flight.stateChanges.rescue
    .filter(
      ({ value }, index, changes) =>
        value !== RESCUE_OFF_STATE &&
        (changes[index - 1]?.value ?? RESCUE_OFF_STATE) === RESCUE_OFF_STATE,
    )
    .map(({ frameIndex }) => getFrameTimeMs(flight, frameIndex));
}

export async function summarizeFlight(
  flight: Flight,
  yieldIfDue: YieldIfDue,
): Promise<FlightSummary> {
  const samples = await sampleFlight(flight, yieldIfDue);
  const governedSamples = await selectGovernedSamples(flight, samples, yieldIfDue);
  const poweredSamples = samples.filter(
    ({ motorOutput = 0, frameIndex }) => motorOutput > 0 && isPossiblyAirborne(flight, frameIndex),
  );
  const outputs = poweredSamples.map(({ motorOutput = 0 }) => motorOutput);
  await yieldIfDue();
  const voltages = selectVoltageSamples(samples);
  const battery = {
    startVolts: getMedianVolts(voltages.slice(0, REST_SAMPLE_COUNT)),
    endVolts: getMedianVolts(voltages.slice(-REST_SAMPLE_COUNT)),
  };
  await yieldIfDue();

  const findExtremes = (): FlightExtremes => ({
    worstDroop: findWorstDroop(governedSamples),
    throttle: measureThrottleReserve(poweredSamples),
    batterySag: findBatterySag(voltages, poweredSamples),
    rescueTimesMs: listRescueTimes(flight),
  });
  return {
    durationMs: flight.durationUs / 1000,
    headSpeedHold: measureHold(governedSamples),
    typicalThrottlePercent:
      outputs.length >= MIN_SAMPLE_COUNT ? getPercentile(outputs, 0.5) / 10 : null,
    battery: voltages.length >= MIN_SAMPLE_COUNT ? battery : null,
    extremes: flight.isComplete ? findExtremes() : null,
  };
}
