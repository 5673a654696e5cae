import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  estimateDownloadMs,
  isDownloadPractical,
} from '../../domain/blackbox/download/downloadTime';
import { getNextDownload } from '../../domain/blackbox/download/nextDownload';
import {
  hasDownloadedBytes,
  isOnController,
  isWhollyDownloaded,
  type StoredLog,
} from '../../domain/blackbox/storedLog';
import type { LinkType } from '../../domain/hardware';
import { describeError } from '../../i18n/describeError';
import { formatByteCount, formatEstimate } from '../../i18n/flightText';
import { startLogDownload } from '../../state/logs/logActions';
import { type ActiveDownload, useLogState } from '../../state/logs/logStore';
import { getLogTransfers } from '../../state/logs/logTransfers';
import { useServices } from '../../state/useAppState';
import { useOpenModel, useSessionState, useWriteLock } from '../../state/useWorkspace';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressCard } from '../ProgressCard';
import { Text } from '../Text';
import { FastTelemetryOffer } from './FastTelemetryOffer';

/** The running download of a log, or the offer of the next one. Null for a whole log. */
export function DownloadCard({ log }: { readonly log: StoredLog }) {
  const { t } = useTranslation();
  const linkType = useSessionState((state) => state?.device.linkType ?? null);
  const download = useLogState((state) =>
    state.download?.logId === log.id ? state.download : null,
  );
  const failure = useLogState(({ downloadFailure }) =>
    downloadFailure?.logId === log.id ? downloadFailure : null,
  );

  if (download) return <RunningDownload download={download} />;
  if (isWhollyDownloaded(log)) return null;
  if (!isOnController(log) && !hasDownloadedBytes(log)) {
    return (
      <Banner
        title={t('flights.download.settingsOnly')}
        message={t('flights.download.settingsOnlyMessage')}
      />
    );
  }
  if (!isOnController(log) || linkType === null) {
    const title = hasDownloadedBytes(log) ? 'incomplete' : 'offers.start.title';
    const reason = isOnController(log) ? 'needsConnection' : 'erased';
    return (
      <Banner title={t(`flights.download.${title}`)} message={t(`flights.download.${reason}`)} />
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

function RunningDownload({ download: { progress } }: { readonly download: ActiveDownload }) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const isLocked = useWriteLock() !== null;
  const cancelDownload = () => getLogTransfers(openModel).cancelDownload();

  if (isLocked) {
    return (
      <Banner
        icon="pause-circle-outline"
        title={t('flights.download.paused')}
        message={t('flights.download.pausedMessage')}
        action={{ label: t('common.cancel'), onPress: cancelDownload }}
      />
    );
  }
  if (!progress) {
    const title = t('flights.download.locating');
    return <ProgressCard title={title} fraction={null} onCancel={cancelDownload} />;
  }
  const duration = formatEstimate(progress.verdictRemainingMs);
  return (
    <ProgressCard
      title={t(`flights.download.stages.${progress.stage}`)}
      fraction={progress.fraction}
      detail={
        progress.stage === 'spectrum' ? t('flights.download.verdictIn', { duration }) : undefined
      }
      remainingMs={progress.remainingMs}
      onCancel={cancelDownload}
    />
  );
}

interface DownloadOfferProps {
  readonly log: StoredLog;
  readonly linkType: LinkType;
}

function DownloadOffer({ log, linkType }: DownloadOfferProps) {
  const { t } = useTranslation();
  const services = useServices();
  const openModel = useOpenModel();
  const isLocked = useWriteLock() !== null;
  const measurement = useLogState((state) => state.measurement);
  const nextDownload = useMemo(() => getNextDownload(log), [log]);
  if (!nextDownload) return null;

  const { goal, byteCount } = nextDownload;
  const overviewOffer = hasDownloadedBytes(log) ? 'resume' : 'start';
  const offer = goal === 'wholeLog' ? goal : overviewOffer;
  const duration = formatEstimate(estimateDownloadMs(byteCount, linkType, measurement));
  const isPractical = isDownloadPractical(byteCount, linkType);

  return (
    <Card>
      <Text variant="label">{t(`flights.download.offers.${offer}.title`)}</Text>
      <Text color="textSecondary">
        {t(`flights.download.offers.${offer}.message`, {
          size: formatByteCount(byteCount),
          duration,
        })}
      </Text>
      {!isPractical && linkType !== 'usb' && (
        <Text color="textSecondary">{t('flights.download.fasterOptions')}</Text>
      )}
      <Button
        variant={goal === 'overview' && isPractical ? 'primary' : 'secondary'}
        icon="download"
        label={t(`flights.download.offers.${offer}.action`)}
        isDisabled={isLocked}
        onPress={() => startLogDownload(services, openModel, log.id, goal)}
      />
    </Card>
  );
}
