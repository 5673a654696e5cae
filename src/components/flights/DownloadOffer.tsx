import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  estimateDownloadMs,
  isDownloadPractical,
} from '../../domain/blackbox/download/downloadTime';
import { getNextDownload } from '../../domain/blackbox/download/nextDownload';
import { hasDownloadedBytes, type StoredLog } from '../../domain/blackbox/storedLog';
import type { LinkType } from '../../domain/hardware';
import { formatByteCount, formatEstimate } from '../../i18n/flightText';
import { startLogDownload } from '../../state/logs/logActions';
import { useLogState } from '../../state/logs/logStore';
import { useServices } from '../../state/useAppState';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';

interface DownloadOfferProps {
  readonly log: StoredLog;
  readonly linkType: LinkType;
}

/** Offers the log's next download, with its size and duration on this link. */
export function DownloadOffer({ log, linkType }: DownloadOfferProps) {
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
