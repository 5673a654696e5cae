import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, TONE_ICONS, type Tone } from './tone';

const TOOLBAR_CLEARANCE = sizes.button + 3 * spacing.md;

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1 }) => <ToastCard tone="info" message={text1} />,
  success: ({ text1 }) => <ToastCard tone="success" message={text1} />,
  warning: ({ text1 }) => <ToastCard tone="warning" message={text1} />,
  danger: ({ text1 }) => <ToastCard tone="danger" message={text1} />,
};

/** Hosts sheets, dialogs and toasts. They can use every context that is provided above it. */
export function OverlayHost({ children }: { readonly children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Portal.Host>{children}</Portal.Host>
      <Toast
        config={TOAST_CONFIG}
        type="info"
        position="bottom"
        bottomOffset={insets.bottom + TOOLBAR_CLEARANCE}
      />
    </>
  );
}

function ToastCard({ tone, message }: { readonly tone: Tone; readonly message?: string }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} color={TONE_COLORS[tone]} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sheet,
    backgroundColor: colors.toolbar,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
  message: { flexShrink: 1 },
}));
