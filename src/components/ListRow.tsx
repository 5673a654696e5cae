import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { opacities, radii, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly titleColor?: ColorName;
  readonly icon?: IconName;
  readonly iconColor?: ColorName;
  /** Secondary text at the right. */
  readonly value?: string;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  readonly trailing?: ReactNode;
  /** A control of its own at the right edge, outside the pressable area. */
  readonly accessory?: ReactNode;
  readonly isDisabled?: boolean;
  readonly onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  iconColor = 'accent',
  value,
  trailing,
  accessory,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const hasChevron = onPress !== undefined && trailing === undefined && !accessory;
  const trailingContent = hasChevron ? <Icon name="chevron-right" /> : trailing;
  // The texts of a disabled row keep their contrast, because the subtitle gives the reason.
  const content = (
    <>
      {icon && <Icon name={icon} color={isDisabled ? 'outline' : iconColor} />}
      <View style={styles.texts}>
        <Text variant="label" color={isDisabled ? 'textSecondary' : titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailingContent && <View style={isDisabled && styles.disabled}>{trailingContent}</View>}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          isDisabled={isDisabled}
          style={styles.content}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content} {...accessibilityProps}>
          {content}
        </View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button + spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
  accessory: { paddingRight: spacing.xs },
  disabled: { opacity: opacities.disabled },
}));
