import { orderBy } from 'es-toolkit';

import { diffValues, type SettingValues } from '../../settings/settingValues';
import type { LogHeader } from '../decoder/logHeader';
import type { Flight } from '../flight';
import { getHeaderFilterSettings } from '../headerSettings';
import { applyRules, isMainHarmonic, PASSING_AMPLITUDE_DPS } from './diagnosisRules';
import { type NamedPeak, namePeaks } from './peakNames';
import { type Spectrum, VERDICT_SEGMENT_COUNT } from './spectrum';
import { type InsufficientDataReason, RULE_NUMBERS, type Verdict } from './verdict';

const MIN_SAMPLES_PER_REVOLUTION = 8;
const TRACKING_NOTE_AMPLITUDE_DPS = 25;
/** Twice the spread of head speeds that a spectrum's segments can have. */
const BROAD_PEAK_WIDTH_RATIO = 0.12;
const MIN_BROAD_PEAK_WIDTH_HZ = 4;

export interface Diagnosis {
  readonly verdict: Verdict;
  readonly ruleNumber: number;
  /** Every peak of every spectrum and axis, largest first. */
  readonly peaks: readonly NamedPeak[];
  /** Adds "check blade tracking and balance" to any verdict. */
  readonly shouldCheckTracking: boolean;
}

type FlightFields = Pick<Flight, 'header' | 'columns'>;

function findInsufficientData(
  { columns }: FlightFields,
  spectrum: Spectrum | undefined,
): InsufficientDataReason | undefined {
  if (!columns.rollRawGyro || !columns.rollGyro) return 'gyro';
  if (!columns.headSpeed) return 'headSpeed';
  if (!spectrum || spectrum.segmentCount < VERDICT_SEGMENT_COUNT) return 'steadyFlight';
  const rotorHz = (spectrum.headSpeedRpm ?? 0) / 60;
  return spectrum.sampleRateHz < MIN_SAMPLES_PER_REVOLUTION * rotorHz ? 'logRate' : undefined;
}

function decideVerdict(
  header: LogHeader,
  spectra: readonly Spectrum[],
  allPeaks: readonly NamedPeak[],
  controllerValues: SettingValues,
): Verdict {
  const [primarySpectrum] = spectra;
  if (!primarySpectrum) return { kind: 'insufficientData', reason: 'steadyFlight' };
  const flownValues = getHeaderFilterSettings(header);
  const differences = diffValues(flownValues, controllerValues);
  if (differences.length > 0) return { kind: 'settingsChanged', differences };

  const peaks = allPeaks.filter(
    ({ spectrumIndex }) => (spectra[spectrumIndex]?.segmentCount ?? 0) >= VERDICT_SEGMENT_COUNT,
  );
  const passingPeaks = orderBy(
    peaks.filter((peak) => (peak.filteredAmplitudeDps ?? 0) >= PASSING_AMPLITUDE_DPS),
    ['filteredAmplitudeDps'],
    ['desc'],
  );
  const values = { ...controllerValues, ...flownValues };
  return applyRules({ header, values, primarySpectrum, spectra, peaks, passingPeaks });
}

function suggestsBadTracking(peak: NamedPeak): boolean {
  const isBroad =
    peak.amplitudeDps >= PASSING_AMPLITUDE_DPS &&
    peak.widthHz > Math.max(MIN_BROAD_PEAK_WIDTH_HZ, peak.frequencyHz * BROAD_PEAK_WIDTH_RATIO);
  if (isMainHarmonic(peak, 1)) return isBroad || peak.amplitudeDps >= TRACKING_NOTE_AMPLITUDE_DPS;
  return isMainHarmonic(peak, 2) && isBroad;
}

/**
 * `controllerValues` supplies the gear ratios, which a log lacks, and the current filter settings.
 * A filter setting that it lacks counts as unchanged since the flight.
 */
export function diagnoseVibration(
  flight: FlightFields,
  spectra: readonly Spectrum[],
  controllerValues: SettingValues,
): Diagnosis {
  const peaks = namePeaks(spectra, controllerValues);
  const reason = findInsufficientData(flight, spectra[0]);
  const verdict: Verdict = reason
    ? { kind: 'insufficientData', reason }
    : decideVerdict(flight.header, spectra, peaks, controllerValues);
  return {
    verdict,
    ruleNumber: RULE_NUMBERS[verdict.kind],
    peaks,
    shouldCheckTracking: peaks.some(suggestsBadTracking),
  };
}
