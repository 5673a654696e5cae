import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PointList } from '../../components/PointList';
import { ProgressCard } from '../../components/ProgressCard';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { UpdateProgress } from '../../domain/firmware/updateProgress';
import { formatByteCount, formatFlightTime } from '../../i18n/flightText';
import { useServices } from '../../state/useAppState';

const TICK_INTERVAL_MS = 1000;

function useElapsedMs(startTimeMs: number): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(
    () => clock.setTimer(() => setTimeMs(clock.getTimeMs()), TICK_INTERVAL_MS),
    [clock, timeMs],
  );
  return Math.max(0, timeMs - startTimeMs);
}

interface StageCardProps {
  readonly progress: UpdateProgress;
  readonly totalBytes: number;
  /** When the transfer began. */
  readonly startTimeMs: number;
}

export function StageCard({ progress, totalBytes, startTimeMs }: StageCardProps) {
  const { t } = useTranslation();
  const elapsedMs = useElapsedMs(startTimeMs);
  const total = formatByteCount(totalBytes);
  if (progress.stage === 'joiningWifi') return <JoinWifiCard networkName={progress.networkName} />;

  const title = t(`firmware.stages.${progress.stage}`);
  switch (progress.stage) {
    case 'waitingForWifi':
      return <ProgressCard title={title} fraction={null} detail={t('firmware.waitingHint')} />;
    case 'uploading': {
      const detail = t('firmware.elapsed', { total, time: formatFlightTime(elapsedMs) });
      return <ProgressCard title={title} fraction={null} detail={detail} />;
    }
    case 'pushing':
    case 'resuming': {
      const fraction = progress.sentBytes / totalBytes;
      const hasEstimate = progress.stage === 'pushing' && fraction > 0;
      return (
        <ProgressCard
          title={title}
          fraction={fraction}
          detail={t('firmware.sent', { sent: formatByteCount(progress.sentBytes), total })}
          remainingMs={hasEstimate ? elapsedMs / fraction - elapsedMs : null}
        />
      );
    }
    default:
      return <ProgressCard title={title} fraction={null} />;
  }
}

function JoinWifiCard({ networkName }: { readonly networkName: string }) {
  const { t } = useTranslation();
  const services = useServices();
  const steps = t('firmware.joinSteps', { returnObjects: true, networkName });
  return (
    <Card>
      <Stack gap="md">
        <Text role="heading" variant="section">
          {t('firmware.stages.joiningWifi', { networkName })}
        </Text>
        <PointList isNumbered points={Object.values(steps)} />
        <Button
          icon="wifi"
          label={t('firmware.openWifiSettings')}
          onPress={() => services.openSystemSettings('wifi')}
        />
      </Stack>
    </Card>
  );
}
