import { decodeFlight } from '../../domain/blackbox/decodeFlight';
import { countRemainingBytes } from '../../domain/blackbox/download/downloadPlan';
import { surveyFlight } from '../../domain/blackbox/download/flightSurvey';
import type { Flight } from '../../domain/blackbox/flight';
import { isWhollyDownloaded, type StoredLog } from '../../domain/blackbox/storedLog';
import { createTimeSlicer } from '../../domain/timeSlicer';
import { computeSpectra, type Spectrum } from '../../domain/blackbox/vibration/spectrum';
import { openStoredLog } from '../../storage/logFileStore';
import type { StorageContext } from '../operationContext';

export interface VibrationAnalysis {
  readonly flight: Flight;
  readonly spectra: readonly Spectrum[];
  /** False while the download still lacks bytes that a first verdict needs. */
  readonly isReadyForVerdict: boolean;
}

/** Decodes the downloaded ranges. A log without any gives a flight without frames. */
export function decodeStoredLog(
  { files, clock }: StorageContext,
  log: StoredLog,
  signal?: AbortSignal,
): Promise<Flight> {
  return decodeFlight(openStoredLog(files, log), createTimeSlicer(clock, signal));
}

export async function analyzeVibration(
  { clock }: StorageContext,
  log: StoredLog,
  flight: Flight,
): Promise<VibrationAnalysis> {
  const yieldIfDue = createTimeSlicer(clock);
  const spectra = await computeSpectra(flight, yieldIfDue);
  const isReadyForVerdict =
    isWhollyDownloaded(log) ||
    countRemainingBytes(log, await surveyFlight(flight, yieldIfDue)).verdict === 0;
  return { flight, spectra, isReadyForVerdict };
}
