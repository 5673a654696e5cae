import { useTranslation } from 'react-i18next';
import { hasDownloadedBytes } from '../../domain/blackbox/storedLog';
import { formatFlightDuration } from '../../i18n/flightText';
import { useLogs, useLogState } from '../../state/logs/logStore';

export function useBlackBoxSummary(): string {
  const { t } = useTranslation();
  const count = useLogs()?.length ?? 0;
  const fraction = useLogState((state) => state.download?.progress?.fraction);
  if (fraction !== undefined) {
    return t('blackBox.tile.downloading', { percent: Math.floor(100 * fraction) });
  }
  return count > 0 ? t('blackBox.tile.flights', { count }) : t('blackBox.tile.none');
}

export function useTracesSummary(): string {
  const { t } = useTranslation();
  const log = useLogs()?.find(hasDownloadedBytes);
  if (!log) return t('traces.tile.none');
  return t('traces.tile.latest', { duration: formatFlightDuration(log.durationMs) });
}
