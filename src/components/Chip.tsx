import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 30;
const HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
  /** The colour of the text, or of the fill when `isFilled` is true. */
  readonly color?: ColorName;
  readonly isFilled?: boolean;
  /** Uses the page colour as the background, to stand out from a card. */
  readonly isOnCard?: boolean;
  readonly onPress?: () => void;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  color = 'text',
  isFilled = false,
  isOnCard = false,
  onPress,
}: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = isFilled ? 'onAccent' : color;
  const style = [
    styles.chip,
    isOnCard && styles.onCard,
    isFilled && { backgroundColor: colors[color] },
  ];
  const content = (
    <>
      {icon && <Icon name={icon} color={contentColor} size={spacing.lg} />}
      <Text variant="captionStrong" color={contentColor} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={contentColor} size={spacing.lg} />}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} hitSlop={HIT_SLOP} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.page },
  label: { flexShrink: 1 },
}));
