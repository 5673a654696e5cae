import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ROLE_ICONS } from '../../components/roleIcons';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { NearbyDevice } from '../../state/session/useNearbyDevices';
import type { ColorName } from '../../theme/colors';
import { sizes } from '../../theme/tokens';

const MIN_STRONG_RSSI_DBM = -65;
const MIN_FAIR_RSSI_DBM = -80;

const SIGNAL_ICONS = {
  strong: { name: 'signal-cellular-3', color: 'success' },
  fair: { name: 'signal-cellular-2', color: 'warning' },
  weak: { name: 'signal-cellular-1', color: 'danger' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

function getSignalLevel(rssiDbm: number): keyof typeof SIGNAL_ICONS {
  if (rssiDbm >= MIN_STRONG_RSSI_DBM) return 'strong';
  return rssiDbm >= MIN_FAIR_RSSI_DBM ? 'fair' : 'weak';
}

interface NearbyDeviceListProps {
  readonly devices: readonly NearbyDevice[];
  readonly onConnect: (device: NearbyDevice) => void;
}

export function NearbyDeviceList({ devices, onConnect }: NearbyDeviceListProps) {
  const { t } = useTranslation();
  if (devices.length === 0) {
    return <Banner isBusy title={t('front.nearby.none')} message={t('front.nearby.noneHint')} />;
  }
  return (
    <Stack>
      {devices.map((device) => (
        <DeviceRow key={device.deviceId} device={device} onPress={() => onConnect(device)} />
      ))}
    </Stack>
  );
}

interface DeviceRowProps {
  readonly device: NearbyDevice;
  readonly onPress: () => void;
}

function DeviceRow({ device: { name, rssiDbm, knownDevice }, onPress }: DeviceRowProps) {
  const { t } = useTranslation();
  const roleName = knownDevice
    ? t(`session.roles.${knownDevice.role}`)
    : t('front.nearby.newDevice');
  const signalLevel = getSignalLevel(rssiDbm);

  return (
    <ListRow
      aria-label={t('front.nearby.connectTo', { name })}
      aria-valuetext={`${roleName}, ${t(`front.nearby.signalLevels.${signalLevel}`)}`}
      icon={knownDevice ? ROLE_ICONS[knownDevice.role] : 'bluetooth'}
      title={name}
      subtitle={roleName}
      trailing={
        <Row>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('front.nearby.signal', { level: String(rssiDbm).replace('-', '−') })}
          </Text>
          <Icon {...SIGNAL_ICONS[signalLevel]} size={sizes.iconSmall} />
        </Row>
      }
      onPress={onPress}
    />
  );
}
