import { useTranslation } from 'react-i18next';
import type { SearchPhase } from '../../components/flights/useFlightSearch';
import { EmptyState } from '../../components/StateViews';
import { useStorageProblem } from './useStorageProblem';

/** Renders nothing while a search can still find a flight. */
export function NoFlights({ phase }: { readonly phase: SearchPhase }) {
  const { t } = useTranslation();
  const searchedMessage = useStorageProblem() === null ? 'connected' : 'importOnly';
  if (phase !== 'finished' && phase !== 'unavailable') return null;
  return (
    <EmptyState
      icon="waveform"
      title={t('blackBox.empty.title')}
      message={t(`blackBox.empty.${phase === 'finished' ? searchedMessage : 'review'}`)}
    />
  );
}
