import { Text as SvgText } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { typography, type TextVariant } from '../../theme/tokens';

interface ChartLabelProps {
  readonly x: number;
  /** The baseline. */
  readonly y: number;
  readonly anchor?: 'start' | 'middle' | 'end';
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly children: string;
}

/** Themed text inside an SVG. */
export function ChartLabel({
  x,
  y,
  anchor = 'middle',
  variant = 'axis',
  color = 'textSecondary',
  children,
}: ChartLabelProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography[variant];
  return (
    <SvgText
      transform={`translate(${x} ${y})`}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={colors[color]}
    >
      {children}
    </SvgText>
  );
}
