import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getSaveFlowStore } from '../../state/edits/saveFlow';
import { useIsWriting } from '../../state/edits/useIsWriting';
import { useServices } from '../../state/useAppState';
import { useOpenModel } from '../../state/useWorkspace';
import { ConfirmDialog } from '../ConfirmDialog';
import { FindingsDialog } from './FindingsDialog';
import { SaveResultSheet } from './SaveResultSheet';

/** A save with a restart can outlast the phone's auto-lock, which suspends the app. */
function useKeepAwakeWhileWriting() {
  const services = useServices();
  const isWriting = useIsWriting();
  useEffect(() => (isWriting ? services.keepScreenAwake() : undefined), [isWriting, services]);
}

/** Rendered once per open model, so that a result appears even if the pilot has left the page. */
export function SaveFlowPrompts() {
  const { t } = useTranslation();
  const prompt = useStore(getSaveFlowStore(useOpenModel()), (state) => state.prompt);
  useKeepAwakeWhileWriting();
  if (!prompt) return null;

  if (prompt.kind === 'result') {
    const { result, isRestart, answer } = prompt;
    return <SaveResultSheet result={result} isRestart={isRestart} onClose={() => answer(true)} />;
  }

  if (prompt.kind === 'findings') {
    return <FindingsDialog findings={prompt.findings} onAnswer={prompt.answer} />;
  }

  const { confirmation, answer } = prompt;
  return (
    <ConfirmDialog
      key={confirmation}
      isVisible
      title={t(`saveFlow.confirmations.${confirmation}.title`)}
      message={t(`saveFlow.confirmations.${confirmation}.message`)}
      confirmLabel={t(`saveFlow.confirmations.${confirmation}.confirm`)}
      cancelLabel={t(`saveFlow.confirmations.${confirmation}.cancel`)}
      onConfirm={() => answer(true)}
      onCancel={() => answer(false)}
    />
  );
}
