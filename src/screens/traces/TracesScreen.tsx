import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChoiceList } from '../../components/ChoiceList';
import { FlightHeading } from '../../components/flights/FlightHeading';
import { LogGate } from '../../components/flights/LogGate';
import { ModelScreen } from '../../components/ModelScreen';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/StateViews';
import { hasDownloadedBytes, type StoredLog } from '../../domain/blackbox/storedLog';
import { formatFlightDuration, getFlightTitle } from '../../i18n/flightText';
import type { ScreenProps } from '../../navigation/routes';
import { FlightTraces } from './FlightTraces';

/** Without a `logId` it shows the newest flight that is on the phone. */
export function TracesScreen({ route, navigation }: ScreenProps<'Traces'>) {
  const { t } = useTranslation();
  const [backLabel] = useState(t(route.params ? 'common.back' : 'controls.home'));

  function renderFlight(logs: readonly StoredLog[]) {
    const downloadedLogs = logs.filter(hasDownloadedBytes);
    const log = logs.find(({ id }) => id === route.params?.logId) ?? downloadedLogs[0];
    if (!log) {
      return (
        <ModelScreen title={t('traces.title')} backLabel={backLabel}>
          <EmptyState
            icon="chart-line-variant"
            title={t('traces.empty.title')}
            message={t('traces.empty.message')}
            action={{
              label: t('traces.empty.action'),
              onPress: () => navigation.replace('BlackBox'),
            }}
          />
        </ModelScreen>
      );
    }
    const heading = (
      <FlightHeading log={log}>
        {downloadedLogs.some(({ id }) => id !== log.id) && (
          <FlightPicker
            logs={downloadedLogs}
            logId={log.id}
            onChange={(logId) => navigation.setParams({ logId })}
          />
        )}
      </FlightHeading>
    );
    return <FlightTraces key={log.id} log={log} heading={heading} backLabel={backLabel} />;
  }

  return <LogGate title={t('traces.title')}>{renderFlight}</LogGate>;
}

interface FlightPickerProps {
  readonly logs: readonly StoredLog[];
  readonly logId: string;
  readonly onChange: (logId: string) => void;
}

function FlightPicker({ logs, logId, onChange }: FlightPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('traces.chooseFlight');

  function selectLog(selectedLogId: string) {
    setIsOpen(false);
    onChange(selectedLogId);
  }

  return (
    <>
      <Chip label={label} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ChoiceList
          label={label}
          options={logs.map((log) => ({
            value: log.id,
            label: getFlightTitle(log),
            description: formatFlightDuration(log.durationMs),
          }))}
          value={logId}
          onChange={selectLog}
        />
      </Sheet>
    </>
  );
}
