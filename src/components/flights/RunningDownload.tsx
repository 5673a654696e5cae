import { useTranslation } from 'react-i18next';
import { formatEstimate } from '../../i18n/flightText';
import type { ActiveDownload } from '../../state/logs/logStore';
import { getLogTransfers } from '../../state/logs/logTransfers';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { Banner } from '../Banner';
import { ProgressCard } from '../ProgressCard';

interface RunningDownloadProps {
  readonly download: ActiveDownload;
  readonly isAwaitingVerdict: boolean;
}

export function RunningDownload({
  download: { progress },
  isAwaitingVerdict,
}: RunningDownloadProps) {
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
  const showsVerdictTime = isAwaitingVerdict && progress.stage === 'spectrum';
  const duration = formatEstimate(progress.verdictRemainingMs);
  return (
    <ProgressCard
      title={t(`flights.download.stages.${progress.stage}`)}
      fraction={progress.fraction}
      detail={showsVerdictTime ? t('flights.download.verdictIn', { duration }) : undefined}
      remainingMs={showsVerdictTime ? null : progress.remainingMs}
      onCancel={cancelDownload}
    />
  );
}
