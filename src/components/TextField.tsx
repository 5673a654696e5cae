import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/theme';
import { radii, sizes, spacing, typography } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  readonly label: string;
  /** Keeps `label` as the accessible name only, as in a search field. */
  readonly isLabelHidden?: boolean;
  readonly icon?: IconName;
  /** A unit, shown after the text. */
  readonly suffix?: string;
  /** A control at the right edge. */
  readonly accessory?: ReactNode;
  readonly hint?: string;
  readonly error?: string | null;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  suffix,
  accessory,
  hint,
  error,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Stack gap="xs">
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.label.fontSize,
    color: colors.text,
    // The border of the field shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.button, paddingVertical: spacing.md, textAlignVertical: 'top' },
  accessory: { marginRight: -spacing.sm },
}));
