import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Stack } from '../../components/Stack';
import { spacing } from '../../theme/tokens';

interface GroupCardProps {
  readonly title: string;
  readonly changeCount: number;
  readonly isIncluded: boolean;
  readonly onToggle: () => void;
  /** The changes; hidden while the group is left out. */
  readonly children: ReactNode;
}

export function GroupCard({ title, changeCount, isIncluded, onToggle, children }: GroupCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <CheckboxRow
        title={title}
        value={isIncluded ? t('backups.changeCount', { count: changeCount }) : t('restore.leftOut')}
        isChecked={isIncluded}
        onChange={onToggle}
      />
      {isIncluded && <Stack style={styles.body}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { padding: spacing.md, paddingTop: 0 },
});
