import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { ModelScreen } from '../ModelScreen';
import { EmptyState } from '../StateViews';
import { LogGate } from './LogGate';

interface FlightGateProps {
  readonly title: string;
  readonly logId: string;
  /** Renders the whole screen, anew for each log. */
  readonly children: (log: StoredLog) => ReactNode;
}

/** A `LogGate` for one flight, which an erase of the flash can remove. */
export function FlightGate({ title, logId, children }: FlightGateProps) {
  const { t } = useTranslation();

  function renderFlight(logs: readonly StoredLog[]) {
    const log = logs.find(({ id }) => id === logId);
    if (log) return <Fragment key={log.id}>{children(log)}</Fragment>;
    return (
      <ModelScreen title={title} backLabel={t('common.back')}>
        <EmptyState icon="waveform" title={t('flights.gone')} />
      </ModelScreen>
    );
  }

  return <LogGate title={title}>{renderFlight}</LogGate>;
}
