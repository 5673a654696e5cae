import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AxisSelector } from '../../components/flights/AxisSelector';
import { DownloadCard } from '../../components/flights/DownloadCard';
import { useQueuedDownloads } from '../../components/flights/useQueuedDownloads';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { ErrorState, LoadingState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import type { Axis } from '../../domain/blackbox/flight';
import {
  hasDownloadedBytes,
  isWhollyDownloaded,
  type StoredLog,
} from '../../domain/blackbox/storedLog';
import { describeError } from '../../i18n/describeError';
import { getFlightTitle } from '../../i18n/flightText';
import { useFlightData } from '../../state/logs/flightData';
import { loadFlightAnalysis } from './flightAnalysis';
import type { Pair } from './flightPair';
import { HeadSpeedCard } from './HeadSpeedCard';
import { StickTrackingCard } from './StickTrackingCard';
import { VibrationCard } from './VibrationCard';

export function SideBySide({ logs }: { readonly logs: Pair<StoredLog> }) {
  const { t } = useTranslation();
  const pendingLog = useQueuedDownloads([logs.to, logs.from]);
  const partialLogs = [logs.from, logs.to].filter((log) => !isWhollyDownloaded(log));
  const hasBytes = [logs.from, logs.to].some(hasDownloadedBytes);
  const partialDescription = partialLogs.length > 0 ? t('flightCompare.partial') : undefined;

  return (
    <Section
      title={t('flightCompare.sideBySide')}
      description={hasBytes ? partialDescription : t('flightCompare.waiting')}
    >
      <Stack gap="md">
        {pendingLog && <FlightDownload log={pendingLog} />}
        {hasBytes && <AnalysisCards logs={logs} />}
        {!pendingLog && partialLogs.map((log) => <FlightDownload key={log.id} log={log} />)}
      </Stack>
    </Section>
  );
}

function FlightDownload({ log }: { readonly log: StoredLog }) {
  const { t } = useTranslation();
  return (
    <Stack>
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {t('flightCompare.downloadOf', { title: getFlightTitle(log) })}
      </Text>
      <DownloadCard log={log} />
    </Stack>
  );
}

function AnalysisCards({ logs }: { readonly logs: Pair<StoredLog> }) {
  const { t } = useTranslation();
  const [axis, setAxis] = useState<Axis>('roll');
  const from = useFlightData(logs.from, loadFlightAnalysis);
  const to = useFlightData(logs.to, loadFlightAnalysis);

  const { failure, retry } = from.failure ? from : to;
  if (failure) return <ErrorState message={describeError(failure.error)} onRetry={retry} />;
  if (!from.data || !to.data) return <LoadingState message={t('flights.loading')} />;

  const titles = { from: getFlightTitle(logs.from), to: getFlightTitle(logs.to) };
  const analyses = { from: from.data, to: to.data };
  return (
    <>
      <AxisSelector axis={axis} onChange={setAxis} />
      <StickTrackingCard titles={titles} analyses={analyses} axis={axis} />
      <VibrationCard titles={titles} analyses={analyses} axis={axis} />
      <HeadSpeedCard titles={titles} analyses={analyses} />
    </>
  );
}
