import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { useIsCompact } from '../theme/useIsCompact';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  readonly title: string;
  readonly summary: string;
  readonly icon: IconName;
  readonly isFullWidth: boolean;
  /** Has an accent outline. */
  readonly isFeatured?: boolean;
  readonly hasUnsavedEdits?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress?: () => void;
}

export function Tile({
  title,
  summary,
  icon,
  isFullWidth,
  isFeatured,
  hasUnsavedEdits,
  isDisabled,
  onPress,
}: TileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const description = hasUnsavedEdits ? t('controls.unsavedChanges') : summary;

  return (
    <Touchable
      aria-label={title}
      aria-valuetext={description}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        isFullWidth ? styles.fullWidth : isCompact && styles.compact,
        isFeatured && styles.featured,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={isDisabled ? 'outline' : 'accent'} />
      <View style={styles.texts}>
        <Text variant="label" color={isDisabled ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color={hasUnsavedEdits ? 'accent' : 'textSecondary'}>
          {description}
        </Text>
      </View>
      {isFullWidth && !isDisabled && (
        <Icon name="chevron-right" color={isFeatured ? 'accent' : 'text'} />
      )}
      {hasUnsavedEdits && (
        <View style={styles.mark}>
          <Dot />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  fullWidth: { gap: spacing.md, paddingRight: spacing.md },
  featured: { borderColor: colors.accent },
  disabled: { borderColor: colors.divider, backgroundColor: colors.page },
  compact: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
  mark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
