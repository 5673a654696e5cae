import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ModelScreen } from '../../components/ModelScreen';
import { EmptyState, ErrorState, LoadingState } from '../../components/StateViews';
import { getQuestion } from '../../domain/wizard/sequence';
import { describeError } from '../../i18n/describeError';
import { useStoredData } from '../../state/useStoredData';
import { useSavedValues } from '../../state/edits/edits';
import { useOpenModel, useSessionState, useWriteLock } from '../../state/useWorkspace';
import { getWizardStore, loadProgress, readController } from '../../state/wizard/wizardStore';
import { AdjustmentQuestion } from './AdjustmentQuestion';
import { CalibrationQuestion } from './CalibrationQuestion';
import { CompletedView } from './CompletedView';
import { FinishQuestion } from './FinishQuestion';
import { FormQuestion } from './FormQuestion';
import { LiveCheckQuestion } from './LiveCheckQuestion';
import { ObservationQuestion } from './ObservationQuestion';
import type { QuestionProps } from './useWizard';

export function WizardScreen() {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { progress, controller } = useStore(getWizardStore(openModel));
  const values = useSavedValues();
  const role = useSessionState((state) => state?.device.role);
  const connectionCount = useSessionState((state) => state?.connectionCount ?? 0);
  const isLocked = useWriteLock() !== null;

  const loadWizard = useCallback(async () => {
    await loadProgress(openModel);
    if (!isLocked) await readController(openModel);
  }, [openModel, isLocked]);
  const { failure, retry } = useStoredData(loadWizard, connectionCount);

  if (!progress || !controller || !role) {
    return (
      <ModelScreen title={t('wizard.title')}>
        {isLocked && (
          <EmptyState
            icon="auto-fix"
            title={t('wizard.waiting.title')}
            message={t('wizard.waiting.message')}
          />
        )}
        {!isLocked && !failure && <LoadingState message={t('wizard.loading')} />}
        {!isLocked && failure && (
          <ErrorState message={describeError(failure.error)} onRetry={retry} />
        )}
      </ModelScreen>
    );
  }
  if (progress.isComplete) return <CompletedView />;

  const { apiVersion } = openModel.model;
  const context = { ...controller, answers: progress.answers, values, apiVersion, role };
  const question = getQuestion(progress.questionId);
  // The key ends a question's hold and discards its readings when the next one opens.
  return <QuestionView key={question.id} question={question} context={context} />;
}

function QuestionView(props: QuestionProps) {
  if (props.question.name === 'finish') return <FinishQuestion {...props} />;
  const task = props.question.getTask?.(props.context);
  switch (task?.kind) {
    case 'observation':
      return <ObservationQuestion {...props} task={task} />;
    case 'adjustment':
      return <AdjustmentQuestion {...props} adjustments={task.adjustments} />;
    case 'calibration':
      return <CalibrationQuestion {...props} kind={task.calibrationKind} />;
    case 'liveCheck':
      return <LiveCheckQuestion {...props} check={task.check} />;
    case undefined:
      return <FormQuestion {...props} />;
  }
}
