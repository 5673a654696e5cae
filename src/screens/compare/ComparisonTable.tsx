import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

export interface ColumnNames {
  readonly ownName: string;
  readonly otherName: string;
}

export function TableHeading({
  title,
  names,
}: {
  readonly title: string;
  readonly names: ColumnNames;
}) {
  const styles = useStyles();
  return (
    <Row align="flex-end">
      <Text role="heading" variant="bodyStrong" style={styles.labelColumn}>
        {title}
      </Text>
      <Text variant="captionStrong" color="accent" align="right" style={styles.valueColumn}>
        {names.ownName}
      </Text>
      <Text variant="captionStrong" color="textSecondary" align="right" style={styles.valueColumn}>
        {names.otherName}
      </Text>
    </Row>
  );
}

interface TableRowProps {
  readonly label: string;
  readonly detail?: string;
  readonly names: ColumnNames;
  /** Undefined shows a dash. */
  readonly ownText: string | undefined;
  readonly otherText: string | undefined;
}

export function TableRow({ label, detail, names, ...texts }: TableRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ownText = t('compare.missing'), otherText = t('compare.missing') } = texts;
  const variant = ownText === otherText ? 'body' : 'bodyStrong';
  const fullLabel = [label, detail].filter(Boolean).join(' ');

  return (
    <View
      accessible
      aria-label={t('compare.row', { label: fullLabel, ...names, ownText, otherText })}
      style={styles.row}
    >
      <View style={styles.labelColumn}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      <Text variant={variant} align="right" style={styles.valueColumn}>
        {ownText}
      </Text>
      <Text variant={variant} align="right" style={styles.valueColumn}>
        {otherText}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  labelColumn: { flex: 2.8 },
  valueColumn: { flex: 2 },
}));
