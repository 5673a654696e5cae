import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChannelBar } from '../../components/live/ChannelBar';
import { LiveNotice } from '../../components/live/LiveNotice';
import { useLivePolling } from '../../components/live/useLivePolling';
import { ModelScreen } from '../../components/ModelScreen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getReceiverChannelName } from '../../i18n/radioText';
import { getChannelName } from '../../i18n/rowNames';
import type { BoardChannels } from '../../link/hardwareCalls';
import { boardChannelsSource } from '../../state/controller/liveData';
import { useLiveData } from '../../state/controller/useLiveData';
import { useSessionState } from '../../state/useWorkspace';

const BOARD_CHANNEL_COUNT = 16;
/** The board keeps reporting the last channels after the transmitter has gone. */
const MAX_CHANNEL_AGE_MS = 1000;

function hasSignal({ ageMs }: BoardChannels): boolean {
  return ageMs !== null && ageMs <= MAX_CHANNEL_AGE_MS;
}

/** The board's own channels, which need no flight controller. */
export function ChannelMonitorScreen() {
  const { t } = useTranslation();
  const role = useSessionState((state) => state?.device.role);
  const { value } = useLiveData(boardChannelsSource);
  useLivePolling(boardChannelsSource);
  const channelsUs = value && hasSignal(value) ? value.channelsUs : [];
  // A dongle has no radio. It reports the controller's channels, after the channel map.
  const isMapped = role === 'dongle';

  return (
    <ModelScreen title={t('liveStatus.monitor.title')}>
      <LiveNotice source={boardChannelsSource} hasSignal={hasSignal} />
      <Card>
        <Stack gap="md">
          {range(BOARD_CHANNEL_COUNT).map((index) => (
            <ChannelBar
              key={index}
              label={isMapped ? getChannelName(index) : getReceiverChannelName(index)}
              channelIndex={isMapped ? index : undefined}
              pulseUs={channelsUs[index] ?? null}
            />
          ))}
        </Stack>
      </Card>
      {role && <Text color="textSecondary">{t(`liveStatus.monitor.sources.${role}`)}</Text>}
    </ModelScreen>
  );
}
