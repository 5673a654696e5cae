import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { sizes, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Row } from './Stack';
import { Text } from './Text';

export type ChecklistStatus = 'pending' | 'active' | 'done' | 'warning' | 'failed';

export interface ChecklistItem {
  readonly label: string;
  readonly detail?: string;
  readonly status: ChecklistStatus;
}

const STATUS_ICONS = {
  pending: { name: 'circle-outline', color: 'outline' },
  done: { name: 'check-circle', color: 'success' },
  warning: { name: 'alert', color: 'warning' },
  failed: { name: 'close-circle', color: 'danger' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

/** The steps of an operation, or a list of preconditions. */
export function Checklist({ items }: { readonly items: readonly ChecklistItem[] }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {items.map(({ label, detail, status }) => (
        <Row
          key={label}
          accessible
          aria-label={[label, t(`controls.status.${status}`), detail].filter(Boolean).join(', ')}
          gap="md"
        >
          <View style={styles.status}>
            {status === 'active' ? <Spinner /> : <Icon {...STATUS_ICONS[status]} />}
          </View>
          <View style={styles.texts}>
            <Text variant="label" color={status === 'pending' ? 'textSecondary' : 'text'}>
              {label}
            </Text>
            {detail !== undefined && (
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            )}
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.lg },
  status: { width: sizes.icon, height: sizes.icon, justifyContent: 'center' },
  texts: { flex: 1 },
});
