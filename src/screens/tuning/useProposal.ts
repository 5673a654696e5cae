import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { showErrorToast } from '../../components/toast';
import {
  isReportComplete,
  listTuningAddresses,
  proposeChange,
  type Proposal,
} from '../../domain/tuning/proposeChange';
import type { SymptomReport } from '../../domain/tuning/tuningTrial';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useSavedValues } from '../../state/edits/edits';
import { isFullyVerified } from '../../state/edits/saveFlow';
import { startTrial, useTuningState } from '../../state/tuningTrials';
import { useOpenModel } from '../../state/useWorkspace';

export type ProposalState = ReturnType<typeof useProposal>;

/** Reads the values that the report concerns, and derives the proposal from them. */
export function useProposal(report: SymptomReport) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { apiVersion } = openModel.model;
  const values = useSavedValues();
  const { trials } = useTuningState();
  const { saveWithPrompts } = useSaveFlow();
  // The written value yields the next step before the trial is stored, so the screen holds this one.
  const [busyProposal, setBusyProposal] = useState<Proposal | null>(null);

  const isComplete = isReportComplete(report);
  const refresh = useValuesRefresh(isComplete ? listTuningAddresses(report, apiVersion) : []);
  const proposal =
    busyProposal ??
    (isComplete && trials ? proposeChange(report, { apiVersion, values, trials }) : undefined);

  async function applyProposal() {
    if (proposal?.kind !== 'change') return;
    const { changes } = proposal;
    setBusyProposal(proposal);
    const result = await saveWithPrompts({ changes, source: 'tuning' }, t('tuning.applied'));
    if (result && isFullyVerified(result)) {
      await startTrial(openModel, report, changes).catch(showErrorToast);
    }
    setBusyProposal(null);
  }

  return { isComplete, refresh, proposal, isBusy: busyProposal !== null, applyProposal };
}
