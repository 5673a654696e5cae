import { line } from 'd3-shape';
import { Path } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

interface ChartLineProps {
  /** `[x, y]` pairs in the coordinates of the SVG. */
  readonly points: [number, number][];
  readonly color: ColorName;
  readonly width?: number;
  readonly isDashed?: boolean;
}

export function ChartLine({
  points,
  color,
  isDashed = false,
  width = isDashed ? 1.5 : 2.5,
}: ChartLineProps) {
  const { colors } = useTheme();
  return (
    <Path
      d={line()(points) ?? ''}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? [3, 5] : undefined}
    />
  );
}
