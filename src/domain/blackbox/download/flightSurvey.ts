import type { YieldIfDue } from '../../timeSlicer';
import type { Flight } from '../flight';
import { selectSegmentGroups } from '../vibration/spectrum';

export interface SegmentTally {
  /** Null when the downloaded frames hold no head speed. */
  readonly headSpeedRpm: number | null;
  readonly segmentCount: number;
}

export interface HeadSpeedReading {
  /** From the start of the log. */
  readonly offset: number;
  readonly headSpeedRpm: number;
}

/** What the downloaded ranges reveal about where a log holds steady flight. */
export interface FlightSurvey {
  /** The spectrum segments at each head speed, the most first. */
  readonly tallies: readonly SegmentTally[];
  /** At both ends of each downloaded range, in ascending order. */
  readonly readings: readonly HeadSpeedReading[];
}

export const EMPTY_SURVEY: FlightSurvey = { tallies: [], readings: [] };

function listReadings({ decodedRanges, columns: { headSpeed } }: Flight): HeadSpeedReading[] {
  return decodedRanges
    .filter(({ startFrameIndex, endFrameIndex }) => endFrameIndex > startFrameIndex)
    .flatMap(({ start, end, startFrameIndex, endFrameIndex }) => [
      { offset: start, headSpeedRpm: headSpeed?.[startFrameIndex] ?? 0 },
      { offset: end, headSpeedRpm: headSpeed?.[endFrameIndex - 1] ?? 0 },
    ]);
}

export async function surveyFlight(flight: Flight, yieldIfDue: YieldIfDue): Promise<FlightSurvey> {
  const groups = await selectSegmentGroups(flight, yieldIfDue);
  return {
    tallies: groups.map(({ headSpeedRpm, starts }) => ({
      headSpeedRpm,
      segmentCount: starts.length,
    })),
    readings: listReadings(flight),
  };
}
