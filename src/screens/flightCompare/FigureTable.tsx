import { Dot } from '../../components/Dot';
import { ComparisonTable } from '../../components/lists/ComparisonTable';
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

/** One column per flight, marked with the colour of its line. */
export function FigureTable({ titles, figures }: FigureTableProps) {
  return (
    <ComparisonTable
      columns={SIDES.map((side) => ({
        name: titles[side],
        marker: <Dot color={SIDE_LINES[side].color} />,
      }))}
      rows={figures.map(({ label, formatValue }) => ({ label, texts: SIDES.map(formatValue) }))}
    />
  );
}
