import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/StateViews';
import { useAppState } from '../../state/useAppState';
import { useWorkspace } from '../../state/useWorkspace';
import { closeWorkspace } from '../../state/session/workspace';
import { FailurePage } from './FailureScreen';

/** Catches a rendering error. The state lives above it, so the session and the edits survive. */
export function CrashBoundary({ children }: { readonly children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const app = useAppState();
  const { session, openModel } = useWorkspace();

  function returnToFront() {
    void closeWorkspace(app);
    resetErrorBoundary();
  }

  return (
    <FailurePage>
      <EmptyState
        icon="alert-circle-outline"
        color="danger"
        title={t('failure.title')}
        message={t('failure.message')}
      />
      <Button label={t('failure.continue')} onPress={() => resetErrorBoundary()} />
      {(session ?? openModel) && (
        <Button variant="secondary" label={t('home.leave')} onPress={returnToFront} />
      )}
    </FailurePage>
  );
}
