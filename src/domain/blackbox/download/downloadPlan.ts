import { type ByteRange, countBytes, getMissingRanges } from '../byteRanges';
import { getIdentityByteCount } from '../logIdentity';
import type { FlightSurvey } from './flightSurvey';
import type { PartialLog } from './logRates';
import { listMissingSamples, planSamplePass } from './sampleRanges';
import { estimateSteadyBytes, planSpectrum } from './spectrumPlan';

/** Each pass doubles the samples, so the charts sharpen. */
const OVERVIEW_SAMPLE_COUNTS = [32, 64, 128];

export type DownloadStage = 'header' | 'spectrum' | 'overview' | 'remainder';

export interface DownloadStep {
  readonly stage: DownloadStage;
  /** Ascending; none of their bytes has been downloaded. */
  readonly ranges: readonly ByteRange[];
}

function planHeader({ header, sizeBytes, downloadedRanges }: PartialLog): ByteRange[] {
  const end = getIdentityByteCount(header.sizeBytes, sizeBytes);
  return getMissingRanges({ start: 0, end }, downloadedRanges);
}

function planOverview(log: PartialLog): ByteRange[] {
  return planSamplePass(log, OVERVIEW_SAMPLE_COUNTS);
}

function planRemainder({ sizeBytes, downloadedRanges }: PartialLog): ByteRange[] {
  return getMissingRanges({ start: 0, end: sizeBytes }, downloadedRanges);
}

const STAGE_PLANNERS = [
  ['header', planHeader],
  ['spectrum', planSpectrum],
  ['overview', planOverview],
  ['remainder', planRemainder],
] as const;

/**
 * Returns the most useful ranges that are still missing, or null for a whole log. Download them,
 * survey the result and ask again; a stage can take several steps. The plan has no state of its
 * own, so it resumes after any interruption.
 */
export function planDownloadStep(log: PartialLog, survey: FlightSurvey): DownloadStep | null {
  for (const [stage, planRanges] of STAGE_PLANNERS) {
    const ranges = planRanges(log, survey);
    if (ranges.length > 0) return { stage, ranges };
  }
  return null;
}

export function countMissingOverviewBytes(log: PartialLog): number {
  return countBytes(listMissingSamples(log, Math.max(...OVERVIEW_SAMPLE_COUNTS)));
}

/** The bytes still to download for each goal, if the next ranges turn out to be steady. */
export function countRemainingBytes(log: PartialLog, survey: FlightSurvey) {
  const wholeLog = countBytes(planRemainder(log));
  const stepBytes = countBytes(planSpectrum(log, survey));
  const spectrumBytes = stepBytes > 0 ? Math.max(stepBytes, estimateSteadyBytes(log, survey)) : 0;
  const verdict = Math.min(countBytes(planHeader(log)) + spectrumBytes, wholeLog);
  const overview = Math.min(verdict + countMissingOverviewBytes(log), wholeLog);
  return { verdict, overview, wholeLog };
}
