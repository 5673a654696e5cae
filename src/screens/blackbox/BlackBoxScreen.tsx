import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LogGate } from '../../components/flights/LogGate';
import { SearchStatus } from '../../components/flights/SearchStatus';
import { useFlightSearch } from '../../components/flights/useFlightSearch';
import { ListRow } from '../../components/ListRow';
import { ImportListScreen } from '../../components/lists/ImportListScreen';
import { ScreenList } from '../../components/lists/ScreenList';
import { Stack } from '../../components/Stack';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { ControllerNotices } from './ControllerNotices';
import { FlightOptions } from './FlightOptions';
import { FlightRow } from './FlightRow';
import { NoFlights } from './NoFlights';
import { RecordingSection } from './RecordingSection';
import { useLogImport } from './useLogImport';
import { useOpenFlight } from './useOpenFlight';

/** Keeps the recording settings and Erase, which follow the list, within reach. */
const INITIAL_FLIGHT_COUNT = 8;

export function BlackBoxScreen() {
  const { t } = useTranslation();
  return <LogGate title={t('blackBox.title')}>{(logs) => <FlightList logs={logs} />}</LogGate>;
}

function FlightList({ logs }: { readonly logs: readonly StoredLog[] }) {
  const { t } = useTranslation();
  const openFlight = useOpenFlight();
  const fileImport = useLogImport();
  const phase = useFlightSearch();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedLogId, setSelectedLogId] = useState<string | null>(null);
  const selectedLog = logs.find(({ id }) => id === selectedLogId);
  const visibleLogs = isExpanded ? logs : logs.slice(0, INITIAL_FLIGHT_COUNT);
  const latestLog = phase === 'findingLatest' ? undefined : logs[0];
  const canCompare = logs.length > 1 && phase !== 'findingOlder';

  return (
    <ImportListScreen
      title={t('blackBox.title')}
      fileImport={fileImport}
      action={
        <Button
          label={t('blackBox.latest')}
          isFlexible
          isDisabled={!latestLog}
          onPress={() => latestLog && openFlight(latestLog, 'Vibration')}
        />
      }
    >
      <ScreenList
        data={visibleLogs}
        ListHeaderComponent={
          <Stack gap="md">
            <ControllerNotices />
            <SearchStatus phase={phase} />
            {latestLog && canCompare && (
              <ListRow
                icon="compare-horizontal"
                title={t('flightCompare.title')}
                subtitle={t('flightCompare.summary')}
                onPress={() => openFlight(latestLog, 'FlightComparison')}
              />
            )}
          </Stack>
        }
        ListEmptyComponent={<NoFlights phase={phase} />}
        renderItem={({ item: log }) => (
          <FlightRow
            log={log}
            onPress={() => openFlight(log, 'Vibration')}
            onPressOptions={() => setSelectedLogId(log.id)}
          />
        )}
        ListFooterComponent={
          <Stack gap="md">
            {visibleLogs.length < logs.length && (
              <Button
                variant="text"
                label={t('blackBox.showAll', { count: logs.length })}
                onPress={() => setIsExpanded(true)}
              />
            )}
            <RecordingSection />
          </Stack>
        }
      />
      {selectedLog && (
        <FlightOptions
          log={selectedLog}
          onOpen={(routeName) => openFlight(selectedLog, routeName)}
          onClose={() => setSelectedLogId(null)}
        />
      )}
    </ImportListScreen>
  );
}
