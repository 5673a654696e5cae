import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  convertStepToPulse,
  isRangeEmpty,
  type ChannelRange,
} from '../../domain/radio/channelRange';
import { formatChannelRange, formatPulse } from '../../i18n/radioText';
import { applyOpacity, type ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { getPulseOffset, getPulseSpan } from './pulseScale';

const TICKS_US = [1000, 1500, 2000];
const TICK_LABEL_WIDTH = 64;
const BAND_OPACITY = 0.3;

export interface RangeBand extends ChannelRange {
  readonly label?: string;
  readonly color?: ColorName;
}

interface RangeBarProps {
  /** The accessible name. */
  readonly label: string;
  readonly isLabelShown?: boolean;
  readonly bands: readonly RangeBand[];
  /** Drawn as a dashed outline. */
  readonly savedRange?: ChannelRange;
  /** The channel's live position. */
  readonly pulseUs: number | null;
}

function getRangeSpan({ start, end }: ChannelRange) {
  return getPulseSpan(convertStepToPulse(start), convertStepToPulse(end));
}

/** Ranges of one channel, with a marker at its live position. */
export function RangeBar({ label, isLabelShown, bands, savedRange, pulseUs }: RangeBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const visibleBands = bands.filter((band) => !isRangeEmpty(band));
  const ranges = visibleBands.map(formatChannelRange).join(t('settingWords.listSeparator'));
  const valueText =
    pulseUs === null ? ranges : t('radio.rangeWithPulse', { ranges, pulse: formatPulse(pulseUs) });

  return (
    <View accessible role="progressbar" aria-label={label} aria-valuetext={valueText}>
      {isLabelShown && (
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={styles.track}>
        {savedRange && !isRangeEmpty(savedRange) && (
          <View style={[styles.band, styles.savedBand, getRangeSpan(savedRange)]} />
        )}
        {visibleBands.map((band, index) => (
          <Band key={index} band={band} />
        ))}
        {pulseUs !== null && <View style={[styles.marker, { left: getPulseOffset(pulseUs) }]} />}
      </View>
      <View style={styles.ticks}>
        {TICKS_US.map((tickUs) => (
          <Text
            key={tickUs}
            variant="axis"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={[styles.tick, { left: getPulseOffset(tickUs) }]}
          >
            {tickUs}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Band({ band }: { readonly band: RangeBand }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = colors[band.color ?? 'accent'];
  const paint = { borderColor: color, backgroundColor: applyOpacity(color, BAND_OPACITY) };
  return (
    <View style={[styles.band, getRangeSpan(band), paint]}>
      <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {band.label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { marginBottom: spacing.xs },
  track: {
    height: spacing.xl + spacing.sm,
    marginVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
  savedBand: { borderStyle: 'dashed', borderColor: colors.textSecondary },
  marker: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: spacing.xs,
    marginLeft: -spacing.xs / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  ticks: { height: spacing.lg },
  tick: { position: 'absolute', width: TICK_LABEL_WIDTH, marginLeft: -TICK_LABEL_WIDTH / 2 },
}));
