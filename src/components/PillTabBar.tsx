import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillTabBarProps extends BottomTabBarProps {
  /** The icon of each tab, by route name. The label is the route's `title` option. */
  readonly icons: Readonly<Record<string, IconName>>;
}

export function PillTabBar({ state, descriptors, navigation, insets, icons }: PillTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const label = descriptors[route.key]?.options.title ?? route.name;
        const icon = icons[route.name];
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            {icon && <Icon name={icon} color={isSelected ? 'onAccent' : 'text'} />}
            {isSelected && (
              <Text variant="button" color="onAccent" maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.toolbar,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accent },
}));
