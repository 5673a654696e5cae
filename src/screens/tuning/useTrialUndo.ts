import { useTranslation } from 'react-i18next';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { showErrorToast } from '../../components/toast';
import { invertChange } from '../../domain/settings/settingValues';
import type { TuningTrial } from '../../domain/tuning/tuningTrial';
import { isFullyVerified } from '../../state/edits/saveFlow';
import { finishTrial } from '../../state/tuningTrials';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';

/** Returns the properties of a button that writes the step's old values back. */
export function useTrialUndo(trial: TuningTrial) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const isLocked = useWriteLock() !== null;
  const { saveWithPrompts, progress } = useSaveFlow();

  async function undoTrial() {
    const request = { changes: trial.changes.map(invertChange), source: 'undo' } as const;
    const result = await saveWithPrompts(request, t('history.undone'));
    if (result && isFullyVerified(result)) await finishTrial(openModel, trial, 'undone');
  }

  return {
    isBusy: progress !== null,
    isDisabled: isLocked,
    onPress: () => void undoTrial().catch(showErrorToast),
  };
}
