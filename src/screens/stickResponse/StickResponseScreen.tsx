import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AxisSelector } from '../../components/flights/AxisSelector';
import { DownloadCard } from '../../components/flights/DownloadCard';
import { FlightGate } from '../../components/flights/FlightGate';
import { FlightHeading } from '../../components/flights/FlightHeading';
import { ModelScreen } from '../../components/ModelScreen';
import { ErrorState, LoadingState } from '../../components/StateViews';
import type { Axis } from '../../domain/blackbox/flight';
import { isWhollyDownloaded, type StoredLog } from '../../domain/blackbox/storedLog';
import { describeError } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { type FlightData, useFlightData } from '../../state/logs/flightData';
import { AxisReading } from './AxisReading';
import { NoReading } from './NoReading';

const loadResponses = (data: FlightData) => data.loadResponses();

export function StickResponseScreen({ route }: ScreenProps<'StickResponse'>) {
  const { t } = useTranslation();
  return (
    <FlightGate title={t('stickResponse.shortTitle')} logId={route.params.logId}>
      {(log) => <FlightResponse log={log} />}
    </FlightGate>
  );
}

function FlightResponse({ log }: { readonly log: StoredLog }) {
  const { t } = useTranslation();
  const [axis, setAxis] = useState<Axis>('roll');
  const { data: responses, failure, retry } = useFlightData(log, loadResponses);
  const response = responses?.[axis];
  const hasReading = response !== undefined && response.reading !== 'tooLittleData';
  const isPartial = !isWhollyDownloaded(log);

  return (
    <ModelScreen title={t('stickResponse.shortTitle')} backLabel={t('common.back')}>
      <FlightHeading
        log={log}
        detail={isPartial && hasReading ? t('stickResponse.partial') : undefined}
      />
      <AxisSelector axis={axis} onChange={setAxis} />
      {failure && <ErrorState message={describeError(failure.error)} onRetry={retry} />}
      {!response && !failure && <LoadingState message={t('stickResponse.analysing')} />}
      {hasReading && <AxisReading axis={axis} response={response} />}
      {response?.reading === 'tooLittleData' && <NoReading log={log} reason={response.reason} />}
      <DownloadCard log={log} />
    </ModelScreen>
  );
}
