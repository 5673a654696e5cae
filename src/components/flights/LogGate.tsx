import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { describeError } from '../../i18n/describeError';
import { reloadLogs, useLogs, useLogState } from '../../state/logs/logStore';
import { useOpenModel } from '../../state/useWorkspace';
import { ModelScreen } from '../ModelScreen';
import { ErrorState, LoadingState } from '../StateViews';

interface LogGateProps {
  readonly title: string;
  /** Renders the whole screen. */
  readonly children: (logs: readonly StoredLog[]) => ReactNode;
}

/** Shows a loading or error screen until the model's flights have been loaded. */
export function LogGate({ title, children }: LogGateProps) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const logs = useLogs();
  const failure = useLogState((state) => state.loadFailure);
  if (logs) return children(logs);

  return (
    <ModelScreen title={title}>
      {failure ? (
        <ErrorState
          message={describeError(failure.error)}
          onRetry={() => void reloadLogs(openModel)}
        />
      ) : (
        <LoadingState message={t('blackBox.loading')} />
      )}
    </ModelScreen>
  );
}
