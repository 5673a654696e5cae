import {
  isReportComplete,
  listTuningAddresses,
  proposeChange,
} from '../../domain/tuning/proposeChange';
import type { SymptomReport } from '../../domain/tuning/tuningTrial';
import { useSavedValues } from '../../state/edits/edits';
import { useTuningState } from '../../state/tuningTrials';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useOpenModel } from '../../state/useWorkspace';

/** Reads the values that the report concerns, and derives the proposal from them. */
export function useProposal(report: SymptomReport) {
  const { apiVersion } = useOpenModel().model;
  const values = useSavedValues();
  const { trials } = useTuningState();
  const isComplete = isReportComplete(report);
  const refresh = useValuesRefresh(isComplete ? listTuningAddresses(report, apiVersion) : []);
  const proposal =
    isComplete && trials ? proposeChange(report, { apiVersion, values, trials }) : undefined;
  return { isComplete, refresh, proposal };
}
