import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { showErrorToast } from '../../components/toast';
import { formatAddressId } from '../../domain/settings/settingValues';
import type { TuningTrial } from '../../domain/tuning/tuningTrial';
import { findOpenTrial, finishTrial, useTuningState } from '../../state/tuningTrials';
import { useOpenModel } from '../../state/useWorkspace';

/** The step that awaits the pilot's answer. One that History or a restore reverted is closed. */
export function useOpenTrial(): TuningTrial | undefined {
  const openModel = useOpenModel();
  const trial = findOpenTrial(useTuningState());
  const { isSaving } = useSaveFlow();
  const isReverted = useStore(openModel.valuesStore, ({ values }) =>
    trial?.changes.every((change) => values[formatAddressId(change)] === change.oldValue),
  );

  useEffect(() => {
    if (trial && isReverted && !isSaving) {
      finishTrial(openModel, trial, 'undone').catch(showErrorToast);
    }
  }, [openModel, trial, isReverted, isSaving]);

  return trial;
}
