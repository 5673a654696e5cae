import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SettingLabel } from '../settings/SettingLabel';
import { Row } from '../Stack';
import { Text } from '../Text';
import { DividedRow } from './DividedRow';

export interface ComparisonColumn {
  readonly name: string;
  /** Stands before the name, which makes the header row the legend of a chart. */
  readonly marker?: ReactNode;
}

export interface ComparisonRow {
  readonly label: string;
  /** Replaces `label` for screen readers. */
  readonly accessibilityLabel?: string;
  /** The firmware's name for a setting. A row with a term has its values below its label. */
  readonly term?: string;
  /** One per column. Null shows a dash. */
  readonly texts: readonly (string | null)[];
}

interface ComparisonTableProps {
  /** Heads the labels. */
  readonly title?: string;
  readonly columns: readonly ComparisonColumn[];
  readonly rows: readonly ComparisonRow[];
}

/** The content of a card: values side by side, in bold where they differ. */
export function ComparisonTable({ title, columns, rows }: ComparisonTableProps) {
  const labelStyle = rows.some(({ term }) => term) ? styles.indent : styles.label;
  return (
    <>
      <Row gap="xs" align="flex-end">
        <View style={labelStyle}>
          {title !== undefined && (
            <Text role="heading" variant="label">
              {title}
            </Text>
          )}
        </View>
        {columns.map(({ name, marker }, index) => (
          <Row key={index} aria-hidden gap="xs" justify="flex-end" style={styles.cell}>
            {marker}
            <Text variant="captionStrong" align="right" style={styles.name}>
              {name}
            </Text>
          </Row>
        ))}
      </Row>
      {rows.map((row, index) => (
        <TableRow key={index} row={row} columns={columns} />
      ))}
    </>
  );
}

interface TableRowProps extends Pick<ComparisonTableProps, 'columns'> {
  readonly row: ComparisonRow;
}

function TableRow({ row, columns }: TableRowProps) {
  const { t } = useTranslation();
  const { label, accessibilityLabel = label, term, texts } = row;
  const cells = columns.map(({ name }, index) => ({
    name,
    text: texts[index] ?? t('compare.missing'),
  }));
  const variant = new Set(texts).size === 1 ? 'body' : 'bodyStrong';
  const values = cells.map(({ name, text }) => `${name} ${text}`).join(', ');

  return (
    <DividedRow aria-label={t('compare.row', { label: accessibilityLabel, values })}>
      {term && <SettingLabel label={label} term={term} />}
      <Row gap="xs">
        <View style={term ? styles.indent : styles.label}>
          {!term && <Text color="textSecondary">{label}</Text>}
        </View>
        {cells.map(({ text }, index) => (
          <Text key={index} variant={variant} align="right" style={styles.cell}>
            {text}
          </Text>
        ))}
      </Row>
    </DividedRow>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1.2 },
  indent: { flex: 0.4 },
  cell: { flex: 1 },
  name: { flexShrink: 1 },
});
