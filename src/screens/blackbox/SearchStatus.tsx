import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/StateViews';
import { describeError } from '../../i18n/describeError';
import { useLogState } from '../../state/logs/logStore';
import { getLogTransfers } from '../../state/logs/logTransfers';
import { useOpenModel, useSessionState, useWriteLock } from '../../state/useWorkspace';
import { useStorageProblem } from './useStorageProblem';

/** Starts the search for the controller's flights, and shows how it is going. */
export function SearchStatus({ hasLogs }: { readonly hasLogs: boolean }) {
  const { t } = useTranslation();
  const transfers = getLogTransfers(useOpenModel());
  const writeLock = useWriteLock();
  const isSlowLink = useSessionState((state) => state?.device.linkType === 'crsfStandard');
  const status = useLogState((state) => state.searchStatus);
  const failure = useLogState((state) => state.searchFailure);
  const isOtherWorkRunning = useLogState((state) => state.isErasing || state.download !== null);
  const startSearch = () => transfers.startSearch();

  // On a slow link each read would delay the pilot's requests by seconds, so the pilot decides.
  const shouldSearch = writeLock === null && !isSlowLink;
  useEffect(() => {
    if (shouldSearch) transfers.startSearch();
  }, [shouldSearch, transfers]);

  if (writeLock !== null || status === 'finished') return !hasLogs && <NoFlights />;
  if (isOtherWorkRunning) return null;
  if (failure) {
    return (
      <Banner
        tone="warning"
        title={t('blackBox.search.failed')}
        message={describeError(failure.error)}
        action={{ label: t('common.retry'), onPress: startSearch }}
      />
    );
  }
  if (status === 'idle') {
    const label = t('blackBox.search.start');
    return <Button variant="secondary" icon="magnify" label={label} onPress={startSearch} />;
  }
  return (
    <Banner
      isBusy
      title={t(hasLogs ? 'blackBox.search.runningOlder' : 'blackBox.search.running')}
      action={{ label: t('common.cancel'), onPress: () => transfers.cancelSearch() }}
    />
  );
}

function NoFlights() {
  const { t } = useTranslation();
  const isFlashSearched = useLogState((state) => state.searchStatus === 'finished');
  const hasStorageProblem = useStorageProblem() !== null;
  const searchedMessage = hasStorageProblem ? 'importOnly' : 'connected';
  return (
    <EmptyState
      icon="waveform"
      title={t('blackBox.empty.title')}
      message={t(`blackBox.empty.${isFlashSearched ? searchedMessage : 'review'}`)}
    />
  );
}
