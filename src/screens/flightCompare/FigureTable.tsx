import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dot } from '../../components/Dot';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { type Pair, type Side, SIDE_LINES, SIDES } from './flightPair';

export interface Figure {
  readonly label: string;
  /** Returns null if that flight lacks the figure. */
  readonly formatValue: (side: Side) => string | null;
}

interface FigureTableProps {
  readonly titles: Pair<string>;
  readonly figures: readonly Figure[];
}

/** One column per flight. The header row is also the legend of the chart above it. */
export function FigureTable({ titles, figures }: FigureTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderFigure({ label, formatValue }: Figure) {
    const fromText = formatValue('from') ?? t('flightCompare.missingValue');
    const toText = formatValue('to') ?? t('flightCompare.missingValue');
    const names = { label, fromTitle: titles.from, toTitle: titles.to };
    return (
      <Row
        key={label}
        accessible
        aria-label={t('flightCompare.figure', { ...names, fromText, toText })}
        gap="xs"
        style={styles.row}
      >
        <Text color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text align="right" style={styles.cell}>
          {fromText}
        </Text>
        <Text variant="bodyStrong" align="right" style={styles.cell}>
          {toText}
        </Text>
      </Row>
    );
  }

  return (
    <>
      <Row aria-hidden gap="xs">
        <View style={styles.label} />
        {SIDES.map((side) => (
          <Row key={side} gap="xs" justify="flex-end" style={styles.cell}>
            <Dot color={SIDE_LINES[side].color} />
            <Text variant="captionStrong" style={styles.title}>
              {titles[side]}
            </Text>
          </Row>
        ))}
      </Row>
      {figures.map(renderFigure)}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  label: { flex: 1.2 },
  cell: { flex: 1 },
  title: { flexShrink: 1 },
}));
