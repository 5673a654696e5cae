import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SelectButtonProps {
  /** The accessible name. */
  readonly label: string;
  readonly valueText: string;
  readonly oldValueText?: string;
  readonly icon?: IconName;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

/** A field on a card that shows a value and opens its editor. */
export function SelectButton({
  label,
  valueText,
  oldValueText,
  icon = 'menu-down',
  isDisabled,
  onPress,
}: SelectButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="button" color={isDisabled ? 'textSecondary' : 'text'} style={styles.value}>
        {oldValueText !== undefined && <Text color="textSecondary">{oldValueText} → </Text>}
        {valueText}
      </Text>
      <Icon name={icon} color={isDisabled ? 'outline' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  value: { flex: 1 },
}));
