import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { opacities, radii, sizes, spacing } from '../theme/tokens';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface EmptyStateProps {
  readonly icon: IconName;
  readonly color?: ColorName;
  readonly title: string;
  readonly message?: string;
  readonly action?: ButtonAction;
  readonly children?: ReactNode;
}

/** A centred icon and message: nothing to show yet, or the result of an operation. */
export function EmptyState({
  icon,
  color = 'accent',
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View
        style={[styles.badge, { backgroundColor: applyOpacity(colors[color], opacities.tint) }]}
      >
        <Icon name={icon} color={color} size={sizes.iconLarge} />
      </View>
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

interface ErrorStateProps {
  readonly title?: string;
  readonly message: string;
  readonly onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="danger"
      title={title ?? t('controls.errorTitle')}
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function LoadingState({ message }: { readonly message: string }) {
  return (
    <View accessible aria-busy testID="loading-state" style={styles.container}>
      <Spinner size="large" />
      <Text color="textSecondary" align="center" style={styles.action}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  badge: { marginBottom: spacing.sm, padding: spacing.lg + spacing.xs, borderRadius: radii.pill },
  action: { marginTop: spacing.sm },
});
