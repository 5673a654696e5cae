import { meanBy, sortBy } from 'es-toolkit';

import { computeDeviation, computeMean, getWindowSize, listWindowStarts } from './columnWindows';
import type { Flight } from './flight';
import type { YieldIfDue } from '../timeSlicer';

export const MIN_HEAD_SPEED_RPM = 500;
const HEAD_SPEED_TOLERANCE = 0.015;
const MAX_GROUP_COUNT = 6;

/** About one second of frames; consecutive segments overlap by half. */
export interface SteadySegment {
  readonly start: number;
  readonly headSpeedRpm: number;
}

export interface HeadSpeedGroup<Member> {
  readonly headSpeedRpm: number;
  readonly members: readonly Member[];
}

export async function findSteadySegments(
  flight: Flight,
  yieldIfDue: YieldIfDue,
): Promise<SteadySegment[]> {
  const { headSpeed } = flight.columns;
  if (!headSpeed) return [];
  const size = getWindowSize(flight.sampleRateHz);
  const segments: SteadySegment[] = [];
  for (const start of listWindowStarts(flight, size, size / 2)) {
    const headSpeedRpm = computeMean(headSpeed, start, start + size);
    const isSteady =
      headSpeedRpm >= MIN_HEAD_SPEED_RPM &&
      computeDeviation(headSpeed, start, start + size) <= headSpeedRpm * HEAD_SPEED_TOLERANCE;
    if (isSteady) segments.push({ start, headSpeedRpm });
    await yieldIfDue();
  }
  return segments;
}

/** Returns the index range of the most speeds within the tolerance of one of them. */
function findLargestCluster(ascendingRpm: readonly number[]) {
  let largest = { start: 0, end: 0 };
  let start = 0;
  let end = 0;
  for (const centerRpm of ascendingRpm) {
    while ((ascendingRpm[start] ?? Infinity) < centerRpm * (1 - HEAD_SPEED_TOLERANCE)) start++;
    while ((ascendingRpm[end] ?? Infinity) <= centerRpm * (1 + HEAD_SPEED_TOLERANCE)) end++;
    if (end - start > largest.end - largest.start) largest = { start, end };
  }
  return largest;
}

/** Returns the groups largest first. */
export function groupByHeadSpeed<Member extends { readonly headSpeedRpm: number }>(
  items: readonly Member[],
): HeadSpeedGroup<Member>[] {
  const remaining = sortBy(items, ['headSpeedRpm']);
  const groups: HeadSpeedGroup<Member>[] = [];
  while (remaining.length > 0 && groups.length < MAX_GROUP_COUNT) {
    const { start, end } = findLargestCluster(remaining.map(({ headSpeedRpm }) => headSpeedRpm));
    const members = remaining.splice(start, end - start);
    groups.push({ headSpeedRpm: meanBy(members, (member) => member.headSpeedRpm), members });
  }
  return groups;
}
