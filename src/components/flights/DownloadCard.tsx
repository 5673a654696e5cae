import { useTranslation } from 'react-i18next';
import {
  hasDownloadedBytes,
  isOnController,
  isWhollyDownloaded,
  type StoredLog,
} from '../../domain/blackbox/storedLog';
import { describeError } from '../../i18n/describeError';
import { useLogState } from '../../state/logs/logStore';
import { useSessionState } from '../../state/useWorkspace';
import { Banner } from '../Banner';
import { DownloadOffer } from './DownloadOffer';
import { FastTelemetryOffer } from './FastTelemetryOffer';
import { RunningDownload } from './RunningDownload';

interface DownloadCardProps {
  readonly log: StoredLog;
  /** Shows the time until the vibration verdict instead of the time left. */
  readonly isAwaitingVerdict?: boolean;
}

function getUnavailableReason(log: StoredLog) {
  if (isOnController(log)) return hasDownloadedBytes(log) ? 'restOffline' : 'offline';
  return hasDownloadedBytes(log) ? 'restErased' : 'erased';
}

/** The running download of a log, or the offer of the next one. Null for a whole log. */
export function DownloadCard({ log, isAwaitingVerdict = false }: DownloadCardProps) {
  const { t } = useTranslation();
  const linkType = useSessionState((state) => state?.device.linkType ?? null);
  const download = useLogState((state) =>
    state.download?.logId === log.id ? state.download : null,
  );
  const failure = useLogState(({ downloadFailure }) =>
    downloadFailure?.logId === log.id ? downloadFailure : null,
  );

  if (download)
    return <RunningDownload download={download} isAwaitingVerdict={isAwaitingVerdict} />;
  if (isWhollyDownloaded(log)) return null;
  if (!isOnController(log) || linkType === null) {
    const reason = getUnavailableReason(log);
    return (
      <Banner
        title={t(`flights.download.unavailable.${reason}.title`)}
        message={t(`flights.download.unavailable.${reason}.message`)}
      />
    );
  }
  return (
    <>
      {failure && (
        <Banner
          tone="warning"
          title={t('flights.download.failed')}
          message={describeError(failure.error)}
        />
      )}
      <DownloadOffer log={log} linkType={linkType} />
      <FastTelemetryOffer />
    </>
  );
}
