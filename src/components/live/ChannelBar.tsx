import { View } from 'react-native';
import { CENTRE_US, MIN_PULSE_US } from '../../domain/radio/channelRange';
import { formatPulse } from '../../i18n/radioText';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/theme';
import { opacities, radii, spacing } from '../../theme/tokens';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { getPulseOffset, getPulseSpan } from './pulseScale';

/** By channel index after the channel map. The other channels are not self-centring sticks. */
const STICK_COLORS: readonly ColorName[] = ['roll', 'pitch', 'yaw', 'collective'];

interface ChannelTrackProps {
  /** Null draws an empty track. */
  readonly pulseUs: number | null;
  /** After the channel map. A stick has its own colour and fills from the centre. */
  readonly channelIndex?: number;
}

function ChannelTrack({ pulseUs, channelIndex }: ChannelTrackProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const stickColor = channelIndex === undefined ? undefined : STICK_COLORS[channelIndex];
  const paint = { backgroundColor: colors[stickColor ?? 'accent'] };
  const originUs = stickColor ? CENTRE_US : MIN_PULSE_US;
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.centreMark} />
      {pulseUs !== null && (
        <>
          <View style={[styles.fill, getPulseSpan(originUs, pulseUs), paint]} />
          <View style={[styles.marker, { left: getPulseOffset(pulseUs) }, paint]} />
        </>
      )}
    </View>
  );
}

interface ChannelBarProps extends ChannelTrackProps {
  readonly label: string;
}

export function ChannelBar({ label, ...trackProps }: ChannelBarProps) {
  const pulseText = formatPulse(trackProps.pulseUs);
  return (
    <Stack accessible role="progressbar" aria-label={label} aria-valuetext={pulseText} gap="xs">
      <Row justify="space-between">
        <Text variant="captionStrong">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {pulseText}
        </Text>
      </Row>
      <ChannelTrack {...trackProps} />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: spacing.sm,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  centreMark: {
    position: 'absolute',
    left: '50%',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 1,
    backgroundColor: colors.outline,
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    opacity: opacities.disabled,
    borderRadius: radii.pill,
  },
  marker: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: spacing.xs,
    marginLeft: -spacing.xs / 2,
    borderRadius: radii.pill,
  },
}));
