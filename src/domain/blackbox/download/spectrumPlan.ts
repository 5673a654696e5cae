import { partition, windowed } from 'es-toolkit';

import { type ByteRange, countBytes, getMissingRanges } from '../byteRanges';
import { groupByHeadSpeed, MIN_HEAD_SPEED_RPM } from '../steadyFlight';
import { VERDICT_SEGMENT_COUNT } from '../vibration/spectrum';
import type { FlightSurvey, HeadSpeedReading } from './flightSurvey';
import { getLogRates, type PartialLog } from './logRates';
import { planSamplePass } from './sampleRanges';

const SURVEY_SAMPLE_COUNTS = [4, 8, 16, 32, 64];
/** One reading of steady flight: 1.5 % between segments, and twice a deviation of 1.5 %. */
const READING_TOLERANCE = 0.045;
/** The head speed is checked again after this many segments, about three seconds of flight. */
const MAX_STEP_SEGMENT_COUNT = 6;
/** The downloaded frames can already hold most of the next segment. */
const MIN_STEP_SEGMENT_COUNT = 0.25;
/** A flight that only seems steady ends the stage at this multiple of the ideal size. */
const MAX_SIZE_RATIO = 4;

interface RangeCriteria {
  /** How many of the two readings around a missing range must be at the head speed. */
  readonly minReadingCount: number;
  /** The segments that the missing ranges must promise, together with those already found. */
  readonly minSegmentCount: number;
}

const LIKELY_STEADY: RangeCriteria = { minReadingCount: 2, minSegmentCount: VERDICT_SEGMENT_COUNT };
/** Applies before the search gives up. It allows for frames that are smaller than the average. */
const POSSIBLY_STEADY: RangeCriteria = {
  minReadingCount: 1,
  minSegmentCount: 0.8 * VERDICT_SEGMENT_COUNT,
};

/** The missing ranges that may be steady at one head speed. */
interface Candidate {
  readonly ranges: readonly ByteRange[];
  /** Found so far at that head speed. */
  readonly segmentCount: number;
}

function listRangesAtHeadSpeed(
  { downloadedRanges }: PartialLog,
  readings: readonly HeadSpeedReading[],
  headSpeedRpm: number,
  minReadingCount: number,
): ByteRange[] {
  const isAtHeadSpeed = (reading: HeadSpeedReading) =>
    Math.abs(reading.headSpeedRpm / headSpeedRpm - 1) <= READING_TOLERANCE;
  return windowed(readings, 2)
    .filter((pair) => pair.filter(isAtHeadSpeed).length >= minReadingCount)
    .flatMap(([first, second]) =>
      first && second
        ? getMissingRanges({ start: first.offset, end: second.offset }, downloadedRanges)
        : [],
    );
}

/** Prefers a head speed that has segments already, then the one with the most readings. */
function findCandidate(
  log: PartialLog,
  { tallies, readings }: FlightSurvey,
  { minReadingCount, minSegmentCount }: RangeCriteria,
): Candidate | undefined {
  const { bytesPerSegment } = getLogRates(log);
  const sampledSpeeds = groupByHeadSpeed(
    readings.filter(({ headSpeedRpm }) => headSpeedRpm >= MIN_HEAD_SPEED_RPM),
  ).map(({ headSpeedRpm }) => ({ headSpeedRpm, segmentCount: 0 }));

  for (const { headSpeedRpm, segmentCount } of [...tallies, ...sampledSpeeds]) {
    if (headSpeedRpm === null) continue;
    const ranges = listRangesAtHeadSpeed(log, readings, headSpeedRpm, minReadingCount);
    const possibleCount = segmentCount + countBytes(ranges) / bytesPerSegment;
    if (ranges.length > 0 && possibleCount >= minSegmentCount) return { ranges, segmentCount };
  }
  return undefined;
}

/** Without a head speed, any part of the log gives a spectrum. */
function findLastCandidate(log: PartialLog, survey: FlightSurvey): Candidate | undefined {
  const [tally] = survey.tallies;
  if (tally?.headSpeedRpm !== null) return findCandidate(log, survey, POSSIBLY_STEADY);
  const ranges = getMissingRanges({ start: 0, end: log.sizeBytes }, log.downloadedRanges);
  return { ranges, segmentCount: tally.segmentCount };
}

function takeFirstBytes(ranges: readonly ByteRange[], byteCount: number): ByteRange[] {
  let remaining = byteCount;
  return ranges.flatMap(({ start, end }) => {
    const length = Math.min(end - start, remaining);
    remaining -= length;
    return length > 0 ? [{ start, end: start + length }] : [];
  });
}

/** Continues forward from the middle, which is the most likely to be airborne, then backward. */
function planCandidateStep(log: PartialLog, { ranges, segmentCount }: Candidate): ByteRange[] {
  const missingCount = VERDICT_SEGMENT_COUNT - segmentCount - 1 + MIN_STEP_SEGMENT_COUNT;
  const stepCount = Math.min(missingCount, MAX_STEP_SEGMENT_COUNT);
  const byteCount = Math.ceil(stepCount * getLogRates(log).bytesPerSegment);

  const [laterRanges, earlierRanges] = partition(ranges, ({ end }) => end > log.sizeBytes / 2);
  if (laterRanges.length > 0) return takeFirstBytes(laterRanges, byteCount);
  return earlierRanges
    .slice(-1)
    .map(({ start, end }) => ({ start: Math.max(end - byteCount, start), end }));
}

function getSegmentCount({ tallies }: FlightSurvey): number {
  return tallies[0]?.segmentCount ?? 0;
}

/** The bytes of steady flight that a verdict still needs. The first segment is twice as long. */
export function estimateSteadyBytes(log: PartialLog, survey: FlightSurvey): number {
  const segmentCount = getSegmentCount(survey);
  const missingCount = VERDICT_SEGMENT_COUNT - segmentCount + (segmentCount === 0 ? 1 : 0);
  return Math.ceil(missingCount * getLogRates(log).bytesPerSegment);
}

/**
 * Samples the head speed ever more finely, until the ranges between equal readings are long enough
 * for a verdict, and then downloads those. Returns no range once there is enough steady flight, or
 * once the rest of the log cannot supply it.
 */
export function planSpectrum(log: PartialLog, survey: FlightSurvey): ByteRange[] {
  const hasGyro = ['gyroRAW[0]', 'gyroADC[0]'].some((name) => log.header.fieldNames.includes(name));
  const idealBytes = (VERDICT_SEGMENT_COUNT + 1) * getLogRates(log).bytesPerSegment;
  const isOverBudget = countBytes(log.downloadedRanges) >= MAX_SIZE_RATIO * idealBytes;
  if (!hasGyro || isOverBudget || getSegmentCount(survey) >= VERDICT_SEGMENT_COUNT) return [];

  const likelyCandidate = findCandidate(log, survey, LIKELY_STEADY);
  if (likelyCandidate) return planCandidateStep(log, likelyCandidate);

  const samples = planSamplePass(log, SURVEY_SAMPLE_COUNTS);
  if (samples.length > 0) return samples;

  const lastCandidate = findLastCandidate(log, survey);
  return lastCandidate ? planCandidateStep(log, lastCandidate) : [];
}
