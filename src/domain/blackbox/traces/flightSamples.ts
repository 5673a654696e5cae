import { sortBy } from 'es-toolkit';

import { findFirstInteger } from '../../binarySearch';
import { computeMean, getWindowSize } from '../columnWindows';
import {
  type ColumnName,
  findFrameIndex,
  type Flight,
  getFrameTimeMs,
  getStateAt,
} from '../flight';
import { findSteadySegments, groupByHeadSpeed } from '../steadyFlight';
import type { YieldIfDue } from '../../timeSlicer';

export const SAMPLE_PERIOD_MS = 100;
const GOVERNOR_ACTIVE_STATE = 4;
/** About five seconds; a shorter steady stretch can be a long droop. */
const MIN_TARGET_SEGMENT_COUNT = 10;
const SETTLED_ERROR_RATIO = 0.01;

/** Means over 0.1 s, in the columns' units; undefined for an absent column. */
export interface FlightSample {
  readonly timeMs: number;
  readonly frameIndex: number;
  readonly headSpeed: number | undefined;
  readonly motorOutput: number | undefined;
  readonly batteryVoltage: number | undefined;
  readonly loggedTarget: number | undefined;
}

/** A sample in which the head speed should be at `targetRpm`. */
export interface GovernedSample extends FlightSample {
  readonly headSpeed: number;
  readonly targetRpm: number;
}

export async function sampleFlight(
  flight: Flight,
  yieldIfDue: YieldIfDue,
): Promise<FlightSample[]> {
  const samples: FlightSample[] = [];
  for (let start = 0; start < flight.mainFrameCount;) {
    const timeMs = getFrameTimeMs(flight, start);
    const end = findFrameIndex(flight, 1000 * (timeMs + SAMPLE_PERIOD_MS));
    const getMean = (name: ColumnName) => {
      const column = flight.columns[name];
      return column && computeMean(column, start, end);
    };
    samples.push({
      timeMs,
      frameIndex: start,
      headSpeed: getMean('headSpeed'),
      motorOutput: getMean('motorOutput'),
      batteryVoltage: getMean('batteryVoltage'),
      loggedTarget: flight.columns.targetHeadSpeed?.[start],
    });
    start = end;
    await yieldIfDue();
  }
  return samples;
}

/** Without a logged target, it is the steady speed that the rotor holds both before and after. */
async function createTargetEstimator(flight: Flight, yieldIfDue: YieldIfDue) {
  const halfWindowSize = getWindowSize(flight.sampleRateHz) / 2;
  const anchors = sortBy(
    groupByHeadSpeed(await findSteadySegments(flight, yieldIfDue))
      .filter(({ members }) => members.length >= MIN_TARGET_SEGMENT_COUNT)
      .flatMap(({ headSpeedRpm, members }) =>
        members.map(({ start }) => ({ frameIndex: start + halfWindowSize, headSpeedRpm })),
      ),
    ['frameIndex'],
  );
  return ({ frameIndex }: FlightSample) => {
    const next = findFirstInteger(
      0,
      anchors.length,
      (index) => (anchors[index]?.frameIndex ?? 0) >= frameIndex,
    );
    const targetRpm = anchors[next]?.headSpeedRpm;
    return anchors[next - 1]?.headSpeedRpm === targetRpm ? targetRpm : undefined;
  };
}

function isPowered(flight: Flight, sample: FlightSample, nextSample: FlightSample): boolean {
  const hasGovernorStates =
    flight.isComplete &&
    flight.stateChanges.governor.some(({ value }) => value === GOVERNOR_ACTIVE_STATE);
  return [sample, nextSample].every(({ frameIndex, motorOutput }) =>
    hasGovernorStates
      ? getStateAt(flight, 'governor', frameIndex) === GOVERNOR_ACTIVE_STATE
      : motorOutput !== 0,
  );
}

/** Leaves out spool-up, throttle hold and changes of target, until the rotor has caught up. */
export async function selectGovernedSamples(
  flight: Flight,
  samples: readonly FlightSample[],
  yieldIfDue: YieldIfDue,
): Promise<GovernedSample[]> {
  const getTargetRpm = flight.columns.targetHeadSpeed
    ? ({ loggedTarget }: FlightSample) => loggedTarget
    : await createTargetEstimator(flight, yieldIfDue);

  const governedSamples: GovernedSample[] = [];
  let previousTargetRpm = 0;
  let hasSettled = false;
  for (const [index, sample] of samples.entries()) {
    const { headSpeed = 0 } = sample;
    const hasPower = isPowered(flight, sample, samples[index + 1] ?? sample);
    const targetRpm = hasPower ? (getTargetRpm(sample) ?? 0) : 0;
    const toleranceRpm = targetRpm * SETTLED_ERROR_RATIO;
    hasSettled =
      Math.abs(targetRpm - previousTargetRpm) < toleranceRpm &&
      (hasSettled || Math.abs(headSpeed - targetRpm) < toleranceRpm);
    if (hasSettled) governedSamples.push({ ...sample, headSpeed, targetRpm });
    previousTargetRpm = targetRpm;
    await yieldIfDue();
  }
  return governedSamples;
}
