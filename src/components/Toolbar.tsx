import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

interface ToolbarProps {
  /** Text at the left of the buttons, such as a change count. */
  readonly status?: string;
  readonly children: ReactNode;
}

/** The bar of main actions at the bottom of a screen. Buttons that do not fit wrap. */
export function Toolbar({ status, children }: ToolbarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toolbar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {status !== undefined && (
        <Text aria-live="polite" color="textSecondary" style={styles.status}>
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
}));
