import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import { useIsCompact } from '../theme/useIsCompact';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Row } from './Stack';
import { Text } from './Text';
import { TONE_COLORS, TONE_ICONS, type Tone } from './tone';
import { Touchable } from './Touchable';

/** A longer action label leaves too little width for the message beside it. */
const MAX_INLINE_ACTION_LENGTH = 10;

export interface BannerProps {
  readonly tone?: Tone;
  readonly title?: string;
  readonly message?: string;
  readonly icon?: IconName;
  /** Shows a spinner instead of the icon. */
  readonly isBusy?: boolean;
  readonly action?: ButtonAction;
  readonly style?: StyleProp<ViewStyle>;
}

/** A `danger` banner is filled with its colour; the other tones sit on a card. */
export function Banner({
  tone = 'info',
  title,
  message,
  icon,
  isBusy,
  action,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isFilled = tone === 'danger';
  const toneColor = isFilled ? 'onAccent' : TONE_COLORS[tone];
  const textColor = isFilled ? 'onAccent' : 'text';
  const isActionInline = !isCompact && (action?.label.length ?? 0) <= MAX_INLINE_ACTION_LENGTH;

  const actionButton = action && (
    <Touchable onPress={action.onPress} style={[styles.action, !isActionInline && styles.below]}>
      <Text variant="button" color={isFilled ? 'onAccent' : 'accent'}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <View
      style={[styles.banner, { backgroundColor: isFilled ? colors.danger : colors.card }, style]}
    >
      <Row>
        <Row accessible role="alert" gap="md" isFlexible style={styles.content}>
          {isBusy ? (
            <Spinner color={toneColor} />
          ) : (
            <Icon name={icon ?? TONE_ICONS[tone]} color={toneColor} />
          )}
          <View style={styles.texts}>
            {title !== undefined && (
              <Text variant={isFilled ? 'button' : 'label'} color={textColor}>
                {title}
              </Text>
            )}
            {message !== undefined && (
              <Text
                variant={title === undefined ? 'body' : 'caption'}
                color={title === undefined || isFilled ? textColor : 'textSecondary'}
              >
                {message}
              </Text>
            )}
          </View>
        </Row>
        {isActionInline && actionButton}
      </Row>
      {!isActionInline && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card },
  content: { padding: spacing.md },
  texts: { flex: 1 },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  below: { alignSelf: 'flex-end', marginTop: -spacing.md },
});
