import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { AttitudeCard } from '../../components/live/AttitudeCard';
import { ChannelBars } from '../../components/live/ChannelBars';
import { useLivePolling } from '../../components/live/useLivePolling';
import { ModelScreen } from '../../components/ModelScreen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { hasRadioSignal } from '../../domain/settings/identifiers/armingDisableFlags';
import { liveStatusSource } from '../../state/controller/liveData';
import { useLiveData } from '../../state/controller/useLiveData';
import { useOpenModel } from '../../state/useWorkspace';
import { ArmingSection } from './ArmingSection';
import { BatteryCard } from './BatteryCard';
import { useArmingFlags } from './useArmingFlags';

export function LiveStatusScreen() {
  const { t } = useTranslation();
  const { session } = useOpenModel();
  useLivePolling(liveStatusSource);

  return (
    <ModelScreen title={t('liveStatus.title')}>
      {session ? (
        <>
          <ArmingSection />
          <Section title={t('liveStatus.sensors')}>
            <BatteryCard />
            <AttitudeCard />
          </Section>
          <ChannelsSection />
        </>
      ) : (
        <EmptyState icon="bluetooth-off" title={t('home.needsConnection')} />
      )}
    </ModelScreen>
  );
}

function ChannelsSection() {
  const { t } = useTranslation();
  const { value } = useLiveData(liveStatusSource);
  const flags = useArmingFlags();

  return (
    <Section title={t('liveStatus.channels')}>
      <Card>
        {flags && !hasRadioSignal(flags) && (
          <Text variant="captionStrong" color="warning">
            {t('liveStatus.failsafePositions')}
          </Text>
        )}
        <ChannelBars channelsUs={value?.channelsUs ?? null} />
      </Card>
    </Section>
  );
}
