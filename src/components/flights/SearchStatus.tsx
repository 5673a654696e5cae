import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { useLogState } from '../../state/logs/logStore';
import { getLogTransfers } from '../../state/logs/logTransfers';
import { useOpenModel } from '../../state/useWorkspace';
import { Banner } from '../Banner';
import { Button } from '../Button';
import type { SearchPhase } from './useFlightSearch';

/** The running search for the controller's flights, its failure, or the button that starts it. */
export function SearchStatus({ phase }: { readonly phase: SearchPhase }) {
  const { t } = useTranslation();
  const transfers = getLogTransfers(useOpenModel());
  const failure = useLogState((state) => state.searchFailure);
  const startSearch = () => transfers.startSearch();

  if (phase === 'unavailable' || phase === 'finished') return null;
  if (phase !== 'idle') {
    return (
      <Banner
        isBusy
        title={t(`blackBox.search.${phase}`)}
        action={{ label: t('common.cancel'), onPress: () => transfers.cancelSearch() }}
      />
    );
  }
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
  const label = t('blackBox.search.start');
  return <Button variant="secondary" icon="magnify" label={label} onPress={startSearch} />;
}
