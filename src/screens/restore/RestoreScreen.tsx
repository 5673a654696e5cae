import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ErrorState } from '../../components/StateViews';
import { showToast } from '../../components/toast';
import { describeError } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { RestoreFlow } from '../../state/backup/restoreFlow';
import type { RestoreSource } from '../../state/backup/restoreSource';
import { useOpenModel } from '../../state/useWorkspace';
import { RestoreFrame } from './RestoreFrame';
import { RestorePreviewView } from './RestorePreviewView';
import { RestoreProgress } from './RestoreProgress';
import { RestoreResultView } from './RestoreResultView';

export function RestoreScreen({ route, navigation }: ScreenProps<'Restore'>) {
  const { source } = route.params;
  // Finish and Roll back navigate here from this screen's own result.
  const [visit, setVisit] = useState({ source, count: 0 });
  if (visit.source !== source) setVisit({ source, count: visit.count + 1 });
  return <RestoreSteps key={visit.count} source={source} onLeave={() => navigation.goBack()} />;
}

interface RestoreStepsProps {
  readonly source: RestoreSource;
  readonly onLeave: () => void;
}

function RestoreSteps({ source, onLeave }: RestoreStepsProps) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const [flow] = useState(() => new RestoreFlow(openModel, source));
  const step = useStore(flow.store, (state) => state.step);
  const isWriting = step.name === 'writing' || step.name === 'restarting';

  useEffect(() => {
    void flow.readPreview();
    return () => flow.cancelRead();
  }, [flow]);
  usePreventRemove(isWriting, () => showToast(t('restore.stayHere'), 'info'));

  if (step.name === 'preview') {
    return (
      <RestorePreviewView flow={flow} source={source} preview={step.preview} onLeave={onLeave} />
    );
  }
  if (step.name === 'result') return <RestoreResultView {...step} onLeave={onLeave} />;
  return (
    <RestoreFrame>
      {step.name === 'failed' ? (
        <ErrorState
          title={t('restore.result.failed')}
          message={describeError(step.error)}
          onRetry={() => void flow.readPreview()}
        />
      ) : (
        <RestoreProgress stepName={step.name} onCancel={onLeave} />
      )}
    </RestoreFrame>
  );
}
