import { View } from 'react-native';
import { MIN_PULSE_US } from '../../domain/radio/channelRange';
import { formatPulse } from '../../i18n/radioText';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { getPulseSpan } from './pulseScale';

const CENTRE_US = 1500;

/** By channel index after the channel map. The other channels are not self-centring sticks. */
const STICK_COLORS: readonly ColorName[] = ['roll', 'pitch', 'yaw', 'collective'];

interface ChannelTrackProps {
  /** Null draws an empty track. */
  readonly pulseUs: number | null;
  /** After the channel map. A stick has its own colour and fills from the centre. */
  readonly channelIndex?: number;
}

export function ChannelTrack({ pulseUs, channelIndex }: ChannelTrackProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const stickColor = channelIndex === undefined ? undefined : STICK_COLORS[channelIndex];
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.centreMark} />
      {pulseUs !== null && (
        <View
          style={[
            styles.fill,
            getPulseSpan(stickColor ? CENTRE_US : MIN_PULSE_US, pulseUs),
            { backgroundColor: colors[stickColor ?? 'accent'] },
          ]}
        />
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
  track: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.divider },
  centreMark: {
    position: 'absolute',
    left: '50%',
    top: -2,
    bottom: -2,
    width: 1,
    backgroundColor: colors.outline,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: radii.pill },
}));
