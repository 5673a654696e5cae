import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DownloadCard } from '../../components/flights/DownloadCard';
import { SymptomLink } from '../../components/flights/SymptomLink';
import { needsOverview } from '../../components/flights/useQueuedDownloads';
import { ModelScreen } from '../../components/ModelScreen';
import { EmptyState, ErrorState, LoadingState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { isWhollyDownloaded, type StoredLog } from '../../domain/blackbox/storedLog';
import type { FlightSummary } from '../../domain/blackbox/traces/flightSummary';
import { describeError } from '../../i18n/describeError';
import { describeFlight } from '../../i18n/flightSummaryText';
import { type FlightData, useFlightData } from '../../state/logs/flightData';
import { createTimeline, type Timeline } from './timeline';
import { TimelineBar } from './TimelineBar';
import { TraceCharts } from './TraceCharts';

/** The first bytes of a download hold only the moment of arming, which gives no chart. */
const MIN_CHARTED_FRACTION = 0.25;
const DROOP_REPORT = { symptomId: 'headSpeedSags', answers: { headSpeedChange: 'sags' } } as const;

interface FlightTracesProps {
  readonly log: StoredLog;
  readonly heading: ReactNode;
  readonly backLabel: string;
}

async function loadTraceData(data: FlightData) {
  return {
    flight: await data.loadFlight(),
    traces: await data.loadTraces(),
    summary: await data.loadSummary(),
  };
}

export function FlightTraces({ log, heading, backLabel }: FlightTracesProps) {
  const { t } = useTranslation();
  const { data, failure, retry } = useFlightData(log, loadTraceData);
  const [movedTimeline, setMovedTimeline] = useState<Timeline | null>(null);
  const isOverviewDue = useMemo(() => needsOverview(log), [log]);
  const minDurationMs = isWhollyDownloaded(log) ? 0 : MIN_CHARTED_FRACTION * log.durationMs;
  const hasFrames = data !== undefined && data.traces.durationMs > minDurationMs;
  const durationMs = Math.max(log.durationMs, data?.traces.durationMs ?? 0);
  const initialTimeline = createTimeline(durationMs, data?.summary.extremes?.worstDroop?.timeMs);
  const timeline = movedTimeline ?? initialTimeline;
  const updateTimeline = (update: (timeline: Timeline) => Timeline) =>
    setMovedTimeline((current) => update(current ?? initialTimeline));

  return (
    <ModelScreen
      title={t('traces.title')}
      backLabel={backLabel}
      toolbar={hasFrames && <TimelineBar timeline={timeline} onUpdate={updateTimeline} />}
    >
      {heading}
      {isOverviewDue && <DownloadCard log={log} />}
      {failure && <ErrorState message={describeError(failure.error)} onRetry={retry} />}
      {!data && !failure && <LoadingState message={t('flights.loading')} />}
      {data && !hasFrames && isWhollyDownloaded(log) && (
        <EmptyState icon="chart-line-variant" title={t('traces.noFrames')} />
      )}
      {hasFrames && (
        <>
          {!isOverviewDue && <SummaryCard summary={data.summary} durationMs={durationMs} />}
          <TraceCharts {...data} timeline={timeline} onUpdate={updateTimeline} />
          {data.summary.extremes?.worstDroop?.cause === 'tuning' && (
            <SymptomLink report={DROOP_REPORT} />
          )}
        </>
      )}
      {!isOverviewDue && <DownloadCard log={log} />}
    </ModelScreen>
  );
}

interface SummaryCardProps {
  readonly summary: FlightSummary;
  readonly durationMs: number;
}

function SummaryCard({ summary, durationMs }: SummaryCardProps) {
  const { headline, details } = describeFlight(summary, durationMs);
  return (
    <Card>
      <Text color="textSecondary">
        <Text variant="bodyStrong">{headline}</Text> {details}
      </Text>
    </Card>
  );
}
