import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { FlightHeading } from '../../components/flights/FlightHeading';
import { FlightPicker } from '../../components/flights/FlightPicker';
import { LogGate } from '../../components/flights/LogGate';
import { SearchStatus } from '../../components/flights/SearchStatus';
import { useFlightSearch } from '../../components/flights/useFlightSearch';
import { useQueuedDownloads } from '../../components/flights/useQueuedDownloads';
import { ModelScreen } from '../../components/ModelScreen';
import { EmptyState } from '../../components/StateViews';
import {
  hasDownloadedBytes,
  isOnController,
  type StoredLog,
} from '../../domain/blackbox/storedLog';
import type { ScreenProps } from '../../navigation/routes';
import { useWriteLock } from '../../state/useWorkspace';
import { FlightTraces } from './FlightTraces';

/** Without a `logId` it shows the newest flight, and downloads it if it can. */
export function TracesScreen({ route }: ScreenProps<'Traces'>) {
  const { t } = useTranslation();
  return (
    <LogGate title={t('traces.title')}>
      {(logs) => <SelectedTraces logs={logs} initialLogId={route.params?.logId} />}
    </LogGate>
  );
}

interface SelectedTracesProps {
  readonly logs: readonly StoredLog[];
  readonly initialLogId: string | undefined;
}

function SelectedTraces({ logs, initialLogId }: SelectedTracesProps) {
  const { t } = useTranslation();
  const canDownload = useWriteLock() !== 'review';
  const phase = useFlightSearch();
  const [logId, setLogId] = useState(initialLogId);
  const [isChoosing, setIsChoosing] = useState(false);

  const availableLogs = logs.filter(
    (log) => hasDownloadedBytes(log) || (canDownload && isOnController(log)),
  );
  const log = logs.find(({ id }) => id === logId) ?? availableLogs[0];
  const isAwaitingLatest = logId === undefined && (phase === 'idle' || phase === 'findingLatest');
  useQueuedDownloads(log && !isAwaitingLatest ? [log] : []);

  const backLabel = t(initialLogId ? 'common.back' : 'controls.home');
  const searchStatus = isAwaitingLatest && <SearchStatus phase={phase} />;
  if (!log) {
    return (
      <ModelScreen title={t('traces.title')} backLabel={backLabel}>
        {searchStatus}
        {phase !== 'findingLatest' && <NoTraces />}
      </ModelScreen>
    );
  }

  const heading = (
    <>
      {searchStatus}
      <FlightHeading log={log}>
        {availableLogs.some(({ id }) => id !== log.id) && (
          <Chip
            label={t('flights.choose')}
            trailingIcon="chevron-down"
            onPress={() => setIsChoosing(true)}
          />
        )}
      </FlightHeading>
      {isChoosing && (
        <FlightPicker
          title={t('flights.choose')}
          logs={availableLogs}
          logId={log.id}
          onChange={setLogId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
  return <FlightTraces key={log.id} log={log} heading={heading} backLabel={backLabel} />;
}

function NoTraces() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="chart-line-variant"
      title={t('traces.empty.title')}
      message={t('traces.empty.message')}
      action={{ label: t('traces.empty.action'), onPress: () => navigation.navigate('BlackBox') }}
    />
  );
}
