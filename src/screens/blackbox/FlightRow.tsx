import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../../components/Icon';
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
  getFlightTitle,
} from '../../i18n/flightText';
import { formatMoment } from '../../i18n/formatMoment';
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
  const title = getFlightTitle(log);
  const { startTimeMs } = log.header;
  const percent = Math.floor(100 * (download?.progress?.fraction ?? 0));
  const moment = startTimeMs === null ? null : formatMoment(startTimeMs, clock.getTimeMs());
  const subtitleLines = [
    [moment, formatByteCount(log.sizeBytes)],
    [formatFlightDuration(log.durationMs), t(`blackBox.row.${status}`, { percent })],
  ].map((parts) => compact(parts).join(' · '));

  return (
    <ListRow
      icon={STATUS_ICONS[status]}
      iconColor={status === 'whole' ? 'success' : 'accent'}
      title={title}
      subtitle={compact([...subtitleLines, describeFlightNote(note)]).join('\n')}
      trailing={note.isGood && <Icon name="star" color="warning" />}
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
