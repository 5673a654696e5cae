import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { LogGate } from '../../components/flights/LogGate';
import { ListRow } from '../../components/ListRow';
import { ModelScreen } from '../../components/ModelScreen';
import { screenContentStyle } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Toolbar } from '../../components/Toolbar';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { ControllerNotices } from './ControllerNotices';
import { FlightOptions } from './FlightOptions';
import { FlightRow } from './FlightRow';
import { RecordingSection } from './RecordingSection';
import { SearchStatus } from './SearchStatus';
import { useLogImport } from './useLogImport';
import { useOpenFlight } from './useOpenFlight';

export function BlackBoxScreen() {
  const { t } = useTranslation();
  return <LogGate title={t('blackBox.title')}>{(logs) => <FlightList logs={logs} />}</LogGate>;
}

function FlightList({ logs }: { readonly logs: readonly StoredLog[] }) {
  const { t } = useTranslation();
  const openFlight = useOpenFlight();
  const { startImport, isImporting, errorBanner } = useLogImport();
  const [selectedLogId, setSelectedLogId] = useState<string | null>(null);
  const selectedLog = logs.find(({ id }) => id === selectedLogId);
  const [latestLog] = logs;

  return (
    <ModelScreen
      title={t('blackBox.title')}
      isScrollable={false}
      pinned={errorBanner}
      toolbar={
        <Toolbar>
          <Button
            variant="secondary"
            icon="file-import-outline"
            label={t('blackBox.import.action')}
            isBusy={isImporting}
            isFlexible={!latestLog}
            onPress={startImport}
          />
          {latestLog && (
            <Button
              label={t('blackBox.latest')}
              isFlexible
              onPress={() => openFlight(latestLog, 'Vibration')}
            />
          )}
        </Toolbar>
      }
    >
      <FlatList
        data={logs}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          latestLog && logs.length > 1 ? (
            <ListRow
              icon="compare-horizontal"
              title={t('flightCompare.title')}
              subtitle={t('flightCompare.summary')}
              onPress={() => openFlight(latestLog, 'FlightComparison')}
            />
          ) : null
        }
        renderItem={({ item: log }) => (
          <FlightRow
            log={log}
            onPress={() => openFlight(log, 'Vibration')}
            onPressOptions={() => setSelectedLogId(log.id)}
          />
        )}
        ListFooterComponent={
          <Stack gap="md">
            <ControllerNotices />
            <SearchStatus hasLogs={logs.length > 0} />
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
    </ModelScreen>
  );
}
