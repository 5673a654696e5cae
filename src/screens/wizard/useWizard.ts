import { useStore } from 'zustand';
import { showErrorToast } from '../../components/toast';
import type { SequencedQuestion } from '../../domain/wizard/sequence';
import type { WizardContext } from '../../domain/wizard/wizardContext';
import type { OpenModel } from '../../state/openModel';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { getWizardStore } from '../../state/wizard/wizardStore';

export interface QuestionProps {
  readonly question: SequencedQuestion;
  readonly context: WizardContext;
}

export function useWizard() {
  const openModel = useOpenModel();
  const isBusy = useStore(getWizardStore(openModel), (state) => state.isBusy);
  const isLocked = useWriteLock() !== null;

  /** Starts an action of the wizard's state, and shows its failure. */
  function startAction(action: (model: OpenModel) => Promise<unknown>): void {
    action(openModel).catch(showErrorToast);
  }

  return { startAction, isBusy, isDisabled: isLocked || isBusy };
}
