import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showErrorToast } from '../../components/toast';
import { INITIAL_PROGRESS } from '../../domain/wizard/progress';
import { getQuestion } from '../../domain/wizard/sequence';
import { useOpenModel } from '../../state/useWorkspace';
import { getWizardStore, loadProgress } from '../../state/wizard/wizardStore';

/** The summary of the tile on Model home. */
export function useWizardSummary(): string {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { questionId, isComplete } =
    useStore(getWizardStore(openModel), (state) => state.progress) ?? INITIAL_PROGRESS;

  useEffect(() => {
    loadProgress(openModel).catch(showErrorToast);
  }, [openModel]);

  if (isComplete) return t('wizard.tile.complete');
  if (questionId === INITIAL_PROGRESS.questionId) return t('wizard.tile.new');
  return t('wizard.tile.resume', { stepNumber: getQuestion(questionId).stepNumber });
}
