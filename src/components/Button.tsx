import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { opacities, radii, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonColors {
  readonly content: ColorName;
  readonly fill?: ColorName;
  readonly border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'text', fill: 'card', border: 'divider' },
  danger: { content: 'danger', fill: 'card', border: 'divider' },
  text: { content: 'accent' },
};

const DISABLED_PRIMARY_COLORS: ButtonColors = { content: 'text', fill: 'divider' };

/** An action that a banner, a toast or an empty state offers. */
export interface ButtonAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  /** Shares the width of its row with the other flexible buttons. */
  readonly isFlexible?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  isFlexible = false,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, fill, border } =
    isDisabled && variant === 'primary' ? DISABLED_PRIMARY_COLORS : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isBusy && <Spinner color={content} />}
      {icon && !isBusy && <Icon name={icon} color={content} size={ICON_SIZE} />}
      <Text variant="button" color={content} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && !isBusy && <Icon name={trailingIcon} color={content} size={ICON_SIZE} />}
    </Touchable>
  );
}

const ICON_SIZE = 20;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  flexible: { flexGrow: 1, minWidth: '40%' },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
