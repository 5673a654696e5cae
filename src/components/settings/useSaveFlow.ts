import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ApplyResult } from '../../operations/applyChanges/applyResult';
import { useHaptics } from '../../state/phone/preferences';
import {
  getSaveFlowStore,
  runRestartFlow,
  runSaveFlow,
  type SaveRequest,
} from '../../state/edits/saveFlow';
import { useOpenModel } from '../../state/useWorkspace';
import { showErrorToast, showToast } from '../toast';

/** The way a screen changes the controller. `SaveFlowPrompts` shows the dialogs and the result. */
export function useSaveFlow() {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const triggerHaptic = useHaptics();
  const store = getSaveFlowStore(openModel);
  const isSaving = useStore(store, (state) => state.isRunning);
  const progress = useStore(store, (state) => state.progress);

  function announceSuccess(message: string) {
    triggerHaptic('success');
    showToast(message);
  }

  /** Never rejects. Resolves with null if nothing was attempted. */
  async function saveWithPrompts(
    request: SaveRequest,
    successMessage: string = t('saveFlow.verified'),
  ): Promise<ApplyResult | null> {
    try {
      return await runSaveFlow(openModel, request, (isRestart) =>
        announceSuccess(isRestart ? t('saveFlow.restartVerified') : successMessage),
      );
    } catch (error) {
      showErrorToast(error);
      return null;
    }
  }

  function offerRestart() {
    const onVerified = () => announceSuccess(t('saveFlow.restartVerified'));
    runRestartFlow(openModel, onVerified).catch(showErrorToast);
  }

  return { saveWithPrompts, offerRestart, isSaving, progress };
}
