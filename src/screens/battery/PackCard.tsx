import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatQuantity } from '../../i18n/formatQuantity';
import {
  CELL_LEVELS,
  getActivePack,
  hasAscendingLevels,
  type BatteryPack,
  type CellLevel,
  type CellVoltages,
} from '../../domain/power/battery';
import { useEditedValues } from '../../state/edits/useEditedValues';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

/** The width of the critical band below the empty voltage. */
const CRITICAL_BAND_VOLTS = 0.15;
const GAUGE_HEIGHT = 40;

/** The colour of the band that ends at each level. */
const BAND_COLORS: Record<CellLevel, ColorName> = {
  min: 'danger',
  warning: 'warning',
  full: 'success',
  max: 'divider',
};

export function PackCard() {
  const { t } = useTranslation();
  const pack = useEditedValues(getActivePack);
  if (!pack) return null;

  const { cellCount, capacityMah, cellVoltages } = pack;
  const summaries = [
    cellCount > 0 && t('battery.cellCount', { count: cellCount }),
    capacityMah > 0 && t('battery.capacity', { capacity: formatQuantity(capacityMah) }),
  ];

  return (
    <Card>
      <Row isWrapping justify="space-between">
        <Text role="heading" variant="label">
          {t('battery.title')}
        </Text>
        <Text variant="bodyStrong">{summaries.filter(Boolean).join(' · ')}</Text>
      </Row>
      {hasAscendingLevels(cellVoltages) ? (
        <VoltageGauge cellVoltages={cellVoltages} />
      ) : (
        <Text role="alert" variant="bodyStrong" color="warning">
          {t('battery.unordered')}
        </Text>
      )}
      <Row isWrapping justify="space-between">
        {CELL_LEVELS.map((level) => (
          <LevelColumn key={level} level={level} pack={pack} />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {cellCount > 0 ? t('battery.caption') : t('battery.cellCaption')}
      </Text>
    </Card>
  );
}

/** A battery whose bands are as wide as the voltage ranges between the levels. */
function VoltageGauge({ cellVoltages }: { readonly cellVoltages: CellVoltages }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { min, warning, full, max } = cellVoltages;
  const bandVolts = {
    min: CRITICAL_BAND_VOLTS,
    warning: warning - min,
    full: full - warning,
    max: max - full,
  };

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.body}>
        {CELL_LEVELS.map((level) => (
          <View
            key={level}
            style={[
              styles.band,
              { flex: 100 * bandVolts[level], backgroundColor: colors[BAND_COLORS[level]] },
            ]}
          />
        ))}
      </View>
      <View style={styles.terminal} />
    </View>
  );
}

function LevelColumn({ level, pack }: { readonly level: CellLevel; readonly pack: BatteryPack }) {
  const { t } = useTranslation();
  const cellVolts = pack.cellVoltages[level];
  const cellText = t('battery.volts', { value: cellVolts.toFixed(2) });
  const hasCellCount = pack.cellCount > 0;

  return (
    <Stack accessible gap="xs" align="center">
      <Text variant="captionStrong" color={level === 'max' ? 'textSecondary' : BAND_COLORS[level]}>
        {t(`battery.levels.${level}`)}
      </Text>
      <Text variant="button">
        {hasCellCount
          ? t('battery.volts', { value: (cellVolts * pack.cellCount).toFixed(1) })
          : cellText}
      </Text>
      {hasCellCount && (
        <Text variant="caption" color="textSecondary">
          {cellText}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  gauge: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs / 2,
    height: GAUGE_HEIGHT,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  band: { borderRadius: spacing.xs / 2 },
  terminal: {
    width: spacing.xs,
    height: spacing.lg,
    borderTopRightRadius: spacing.xs,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.outline,
  },
}));
