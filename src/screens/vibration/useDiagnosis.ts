import { useMemo } from 'react';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { diagnoseVibration } from '../../domain/blackbox/vibration/diagnosis';
import { listDiagnosisAddresses } from '../../domain/blackbox/vibration/diagnosisSettings';
import {
  type FilterSuggestion,
  resolveSuggestion,
} from '../../domain/blackbox/vibration/filterSuggestion';
import type { Verdict } from '../../domain/blackbox/vibration/verdict';
import { useSavedValues } from '../../state/edits/edits';
import { useStoredSuggestion } from '../../state/logs/filterSuggestions';
import { type FlightData, useFlightData } from '../../state/logs/flightData';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useOpenModel } from '../../state/useWorkspace';

export interface Finding {
  /** The suggestion's verdict, if there is a suggestion. */
  readonly verdict: Verdict;
  readonly suggestion: FilterSuggestion | null;
  readonly shouldCheckTracking: boolean;
}

const loadVibration = (data: FlightData) => data.loadVibration();

/** Judges the log against the controller's present settings. `finding` awaits enough data. */
export function useDiagnosis(log: StoredLog) {
  const { apiVersion } = useOpenModel().model;
  const values = useSavedValues();
  const analysis = useFlightData(log, loadVibration);
  const storedSuggestion = useStoredSuggestion(log.id).data;
  const { header } = log;
  const addresses = useMemo(() => listDiagnosisAddresses(header, apiVersion), [header, apiVersion]);
  const refresh = useValuesRefresh(addresses);

  const { data } = analysis;
  const diagnosis = useMemo(
    () => data && diagnoseVibration(data.flight, data.spectra, values),
    [data, values],
  );

  function getFinding(): Finding | null {
    if (!diagnosis || !data?.isReadyForVerdict) return null;
    const { verdict, shouldCheckTracking } = diagnosis;
    const suggestion = resolveSuggestion(log.id, verdict, storedSuggestion ?? null, values);
    return { verdict: suggestion?.verdict ?? verdict, suggestion, shouldCheckTracking };
  }

  return { analysis, peaks: diagnosis?.peaks ?? [], finding: getFinding(), refresh };
}
