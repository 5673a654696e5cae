import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { useHasLargeText } from '../theme/useHasLargeText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToolbarProps {
  /** Text at the left of the buttons, such as a change count. */
  readonly status?: string;
  /** Makes the status a button. */
  readonly statusAction?: { readonly hint: string; readonly onPress: () => void };
  readonly children: ReactNode;
}

/** The bar of main actions at the bottom of a screen. Buttons that do not fit wrap. */
export function Toolbar({ status, statusAction, children }: ToolbarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const statusStyle = [styles.status, useHasLargeText() && styles.fullWidth];
  return (
    <View style={[styles.toolbar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {statusAction && (
        <Touchable
          accessibilityHint={statusAction.hint}
          onPress={statusAction.onPress}
          style={[statusStyle, styles.statusButton]}
        >
          <Text variant="bodyStrong" color="accent">
            {status}
          </Text>
        </Touchable>
      )}
      {status !== undefined && !statusAction && (
        <Text aria-live="polite" color="textSecondary" style={statusStyle}>
          {status}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.toolbar,
  },
  status: { flexGrow: 1, flexBasis: 72 },
  fullWidth: { flexBasis: '100%' },
  statusButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.card,
  },
}));
