import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { describeError } from '../../i18n/describeError';
import type { ValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { Banner } from '../Banner';
import { EmptyState, ErrorState, LoadingState } from '../StateViews';

interface RefreshProps {
  readonly refresh: ValuesRefresh;
}

/** Replaces a page's body while it has no values to show. */
export function MissingValues({ refresh }: RefreshProps) {
  const { t } = useTranslation();
  const isConnected = useWriteLock() === null;
  const retryAction = { label: t('common.retry'), onPress: refresh.retry };

  switch (refresh.status) {
    case 'reading':
      return <LoadingState message={t('settingsPage.values.loading')} />;
    case 'failed':
      return (
        <ErrorState
          title={t('settingsPage.values.readFailed')}
          message={describeError(refresh.error)}
          onRetry={refresh.retry}
        />
      );
    case 'cached':
      return (
        <EmptyState
          icon="tray-arrow-down"
          title={t('settingsPage.values.notRead')}
          message={t('settingsPage.values.notReadMessage')}
          action={isConnected ? retryAction : undefined}
        />
      );
    case 'confirmed':
      return (
        <EmptyState
          icon="cancel"
          title={t('settingsPage.values.unavailable')}
          message={t('settingsPage.values.unavailableMessage')}
        />
      );
  }
}

/** The banners above a page's values. */
export function PageNotices({ refresh }: RefreshProps) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const isConnected = useWriteLock() === null;
  const hasStorageError = useStore(openModel.editsStore, (state) => state.storageError !== null);
  const isOutdated = refresh.status === 'failed' || (refresh.status === 'cached' && isConnected);

  return (
    <>
      {isOutdated && (
        <Banner
          tone="warning"
          title={t('settingsPage.values.refreshFailed')}
          message={refresh.error ? describeError(refresh.error) : undefined}
          action={{ label: t('common.retry'), onPress: refresh.retry }}
        />
      )}
      {hasStorageError && (
        <Banner
          tone="warning"
          title={t('settingsPage.values.storageFailed')}
          message={t('settingsPage.values.storageFailedMessage')}
        />
      )}
    </>
  );
}
