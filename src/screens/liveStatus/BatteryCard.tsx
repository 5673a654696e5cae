import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { liveStatusSource } from '../../state/controller/liveData';
import { useLiveData } from '../../state/controller/useLiveData';
import { useIsCompact } from '../../theme/useIsCompact';

const APPEARANCES = {
  ok: { icon: 'battery-high', color: 'success' },
  warning: { icon: 'battery-low', color: 'warning' },
  critical: { icon: 'battery-alert', color: 'danger' },
  absent: { icon: 'battery-off-outline', color: 'textSecondary' },
  starting: { icon: 'battery-sync', color: 'textSecondary' },
  unknown: { icon: 'battery-unknown', color: 'textSecondary' },
} as const;

export function BatteryCard() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const battery = useLiveData(liveStatusSource).value?.battery;
  const pack = battery?.state === 'absent' ? undefined : battery;
  const cellVolts = pack && pack.cellCount > 0 ? pack.voltageVolts / pack.cellCount : undefined;
  const readings = [
    { id: 'voltage', value: pack?.voltageVolts.toFixed(1), unit: 'V' },
    { id: 'cell', value: cellVolts?.toFixed(2), unit: 'V' },
    { id: 'current', value: pack?.currentAmps.toFixed(1), unit: 'A' },
    { id: 'used', value: pack?.usedCapacityMah.toFixed(0), unit: 'mAh' },
  ] as const;

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="label">
          {pack?.cellCount
            ? t('liveStatus.battery.titleWithCells', { cellCount: pack.cellCount })
            : t('liveStatus.battery.title')}
        </Text>
        {battery && (
          <Chip
            isOnCard
            {...APPEARANCES[battery.state]}
            label={t(`liveStatus.battery.states.${battery.state}`)}
          />
        )}
      </Row>
      <Row justify="space-between" isWrapping>
        {readings.map(({ id, value, unit }) => (
          <View key={id} accessible style={isCompact && styles.halfWidth}>
            <Text variant="value">{value ? `${value} ${unit}` : t('radio.noValue')}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`liveStatus.battery.readings.${id}`)}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ halfWidth: { width: '48%' } });
