import { compact } from 'es-toolkit';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import {
  describeFlightNote,
  formatFlightDuration,
  formatFlightMoment,
  getFlightTitle,
} from '../../i18n/flightText';
import { useLogState } from '../../state/logs/logStore';
import { useServices } from '../../state/useAppState';
import { PickerSheet } from '../settings/PickerSheet';

interface FlightPickerProps {
  readonly title: string;
  readonly logs: readonly StoredLog[];
  readonly logId: string;
  readonly onChange: (logId: string) => void;
  readonly onClose: () => void;
}

/** An open sheet, so render it only while the pilot chooses. */
export function FlightPicker({ logs, logId, ...sheetProps }: FlightPickerProps) {
  const nowMs = useServices().clock.getTimeMs();
  const notes = useLogState((state) => state.notes);
  const options = logs.map((log) => ({
    value: log.id,
    label: getFlightTitle(log),
    description: compact([
      formatFlightMoment(log, nowMs),
      formatFlightDuration(log.durationMs),
      describeFlightNote(notes[log.id]),
    ]).join(' · '),
  }));
  return <PickerSheet isVisible options={options} value={logId} {...sheetProps} />;
}
