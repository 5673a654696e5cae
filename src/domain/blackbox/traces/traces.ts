import { type ColumnName, findFrameIndex, type Flight, getFrameTimeMs } from '../flight';
import type { YieldIfDue } from '../../timeSlicer';
import { buildLevels, createLevel, fillLevels, type TraceLevel } from './traceLevels';

const MIN_BUCKET_US = 8000;
const HALF_TURN_DECIDEGREES = 1800;
const NO_LIMIT = 65_536;
const MAX_CURSOR_DISTANCE_MS = 500;

export const TRACE_CHANNELS = [
  'headRpm',
  'govPct',
  'throttlePct',
  'batteryV',
  'roll',
  'pitch',
  'yaw',
] as const;

export type TraceChannel = (typeof TRACE_CHANNELS)[number];

interface ChannelDef {
  readonly column: ColumnName;
  /** Column units per rpm, percent, volt or degree. */
  readonly divisor: number;
  readonly minValidValue?: number;
  readonly maxStep?: number;
}

const CHANNEL_DEFS: Readonly<Record<TraceChannel, ChannelDef>> = {
  headRpm: { column: 'headSpeed', divisor: 1 },
  govPct: { column: 'motorOutput', divisor: 10 },
  throttlePct: { column: 'throttleCommand', divisor: 10 },
  batteryV: { column: 'batteryVoltage', divisor: 100, minValidValue: 1 },
  roll: { column: 'rollAttitude', divisor: 10, maxStep: HALF_TURN_DECIDEGREES },
  pitch: { column: 'pitchAttitude', divisor: 10 },
  yaw: { column: 'yawAttitude', divisor: 10, maxStep: HALF_TURN_DECIDEGREES },
};

export interface ValueRange {
  readonly minimum: number;
  readonly maximum: number;
}

interface ChannelTrace {
  readonly range: ValueRange;
  /** One list of levels, finest first, for each of the channel's lines. */
  readonly lines: readonly (readonly TraceLevel[])[];
}

export interface Traces {
  readonly durationMs: number;
  readonly isComplete: boolean;
  /** An absent channel was not recorded. */
  readonly channels: Readonly<Partial<Record<TraceChannel, ChannelTrace>>>;
}

export interface TracePoint extends ValueRange {
  readonly timeMs: number;
}

export interface TraceWindow {
  readonly startMs: number;
  readonly endMs: number;
  /** Usually the chart's width in points. At least half as many are returned, if the log has them. */
  readonly maxPointCount: number;
}

async function buildChannel(
  { columns, timesUs, durationUs, sampleRateHz }: Flight,
  { column: columnName, divisor, minValidValue = -NO_LIMIT, maxStep = NO_LIMIT }: ChannelDef,
  yieldIfDue: YieldIfDue,
): Promise<ChannelTrace | undefined> {
  const column = columns[columnName];
  if (!column || sampleRateHz === 0) return undefined;
  // At least two frames per bucket, so that only a real gap leaves one empty.
  const bucketUs = Math.max(MIN_BUCKET_US, Math.ceil(2e6 / sampleRateHz));
  const bucketCount = Math.floor(durationUs / bucketUs) + 1;
  const first = createLevel(bucketUs, bucketCount);
  const second = maxStep === NO_LIMIT ? first : createLevel(bucketUs, bucketCount);
  await fillLevels([first, second], timesUs, column, { minValidValue, maxStep }, yieldIfDue);

  const lines: TraceLevel[][] = [];
  for (const level of new Set([first, second])) lines.push(await buildLevels(level, yieldIfDue));
  const coarsestLevels = lines.flatMap((levels) => levels.slice(-1));
  const minimum = Math.min(...coarsestLevels.flatMap(({ minima }) => [...minima])) / divisor;
  const maximum = Math.max(...coarsestLevels.flatMap(({ maxima }) => [...maxima])) / divisor;
  return minimum <= maximum ? { lines, range: { minimum, maximum } } : undefined;
}

export async function buildTraces(flight: Flight, yieldIfDue: YieldIfDue): Promise<Traces> {
  const channels: Partial<Record<TraceChannel, ChannelTrace>> = {};
  for (const channel of TRACE_CHANNELS) {
    const trace = await buildChannel(flight, CHANNEL_DEFS[channel], yieldIfDue);
    if (trace) channels[channel] = trace;
  }
  return { durationMs: flight.durationUs / 1000, isComplete: flight.isComplete, channels };
}

/** A partial download has a gap after nearly every point, so its line joins them instead. */
function readSegments(
  { bucketUs, minima, maxima }: TraceLevel,
  { divisor, maxStep = NO_LIMIT }: ChannelDef,
  { startMs, endMs }: TraceWindow,
  shouldJoinGaps: boolean,
): TracePoint[][] {
  const bucketMs = bucketUs / 1000;
  // One bucket beyond each edge carries the line out of the chart.
  const start = Math.max(Math.floor(startMs / bucketMs) - 1, 0);
  const end = Math.min(Math.ceil(endMs / bucketMs) + 1, minima.length);
  const segments: TracePoint[][] = [];
  let segment: TracePoint[] | undefined;
  let previousMinimum = 0;
  let previousMaximum = 0;
  for (let bucket = start; bucket < end; bucket++) {
    const minimum = minima[bucket] ?? 0;
    const maximum = maxima[bucket] ?? 0;
    if (minimum > maximum) {
      if (!shouldJoinGaps) segment = undefined;
      continue;
    }
    if (!segment || minimum - previousMaximum > maxStep || previousMinimum - maximum > maxStep) {
      segment = [];
      segments.push(segment);
    }
    const timeMs = (bucket + 0.5) * bucketMs;
    segment.push({ timeMs, minimum: minimum / divisor, maximum: maximum / divisor });
    previousMinimum = minimum;
    previousMaximum = maximum;
  }
  return segments;
}

/**
 * Returns the unbroken stretches of a channel's line within `window`. Its cost depends on the point
 * count only. Drawing each point from its minimum to its maximum keeps short dips visible.
 */
export function getTraceSegments(
  traces: Traces,
  channel: TraceChannel,
  window: TraceWindow,
): TracePoint[][] {
  const minBucketUs = (1000 * (window.endMs - window.startMs)) / window.maxPointCount;
  return (traces.channels[channel]?.lines ?? []).flatMap((levels) => {
    const level = levels.find(({ bucketUs }) => bucketUs >= minBucketUs) ?? levels.at(-1);
    return level ? readSegments(level, CHANNEL_DEFS[channel], window, !traces.isComplete) : [];
  });
}

/** The value under the cursor; null when the channel is absent or no frame is near. */
export function getTraceValue(
  flight: Flight,
  channel: TraceChannel,
  timeMs: number,
): number | null {
  const { column, divisor, minValidValue = -NO_LIMIT } = CHANNEL_DEFS[channel];
  const nextIndex = Math.min(findFrameIndex(flight, timeMs * 1000), flight.mainFrameCount - 1);
  const getDistanceMs = (index: number) => Math.abs(getFrameTimeMs(flight, index) - timeMs);
  const previousIndex = Math.max(nextIndex - 1, 0);
  const index = getDistanceMs(previousIndex) < getDistanceMs(nextIndex) ? previousIndex : nextIndex;
  const value = flight.columns[column]?.[index];
  if (value === undefined || value < minValidValue) return null;
  return getDistanceMs(index) <= MAX_CURSOR_DISTANCE_MS ? value / divisor : null;
}
