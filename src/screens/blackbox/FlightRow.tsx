import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import {
  hasDownloadedBytes,
  isOnController,
  isWhollyDownloaded,
  type StoredLog,
} from '../../domain/blackbox/storedLog';
import {
  describeFlightNote,
  formatByteCount,
  formatFlightDuration,
  formatFlightMoment,
  getFlightTitle,
} from '../../i18n/flightText';
import { useFlightNote } from '../../state/logs/flightNotes';
import { type ActiveDownload, useLogState } from '../../state/logs/logStore';
import { useServices } from '../../state/useAppState';

const STATUS_ICONS = {
  notDownloaded: 'tray-arrow-down',
  settingsOnly: 'tune-variant',
  partial: 'circle-half-full',
  whole: 'check-circle',
  waiting: 'progress-clock',
  downloading: 'progress-download',
} satisfies Record<string, IconName>;

interface FlightRowProps {
  readonly log: StoredLog;
  readonly onPress: () => void;
  readonly onPressOptions: () => void;
}

function getStatus(log: StoredLog, download: ActiveDownload | null): keyof typeof STATUS_ICONS {
  if (download) return download.progress ? 'downloading' : 'waiting';
  if (isWhollyDownloaded(log)) return 'whole';
  if (hasDownloadedBytes(log)) return 'partial';
  return isOnController(log) ? 'notDownloaded' : 'settingsOnly';
}

export function FlightRow({ log, onPress, onPressOptions }: FlightRowProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const download = useLogState((state) =>
    state.download?.logId === log.id ? state.download : null,
  );
  const note = useFlightNote(log.id);
  const status = getStatus(log, download);
  const statusColor = status === 'whole' ? 'success' : 'accent';
  const title = getFlightTitle(log);
  const percent = Math.floor(100 * (download?.progress?.fraction ?? 0));
  const moment = formatFlightMoment(log, clock.getTimeMs());
  const duration = formatFlightDuration(log.durationMs);
  // Without a date, the duration takes its position on the first line.
  const subtitleLines = [
    [moment ?? duration, formatByteCount(log.sizeBytes)],
    [moment && duration, t(`blackBox.row.${status}`, { percent })],
    [describeFlightNote(note)],
  ].map((parts) => compact(parts).join(' · '));

  return (
    <ListRow
      icon={note.isGood ? 'star' : STATUS_ICONS[status]}
      iconColor={note.isGood ? 'warning' : statusColor}
      title={title}
      subtitle={compact(subtitleLines).join('\n')}
      accessory={
        <IconButton
          icon="dots-vertical"
          label={t('blackBox.row.options', { title })}
          onPress={onPressOptions}
        />
      }
      onPress={onPress}
    />
  );
}
