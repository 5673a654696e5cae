import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { useLayoutWidth } from '../useLayoutWidth';
import { ChartLabel } from './ChartLabel';

const DEFAULT_TICK_COUNT = 4;
const CHARACTER_WIDTH = 6.6;
const LABEL_GAP = 6;
const X_LABEL_HEIGHT = 20;
/** Moves a baseline down so that the label is centred on its grid line. */
const BASELINE_OFFSET = 4;

export interface ChartAxis {
  readonly domain: readonly [number, number];
  /** Defaults to about four round values. An empty array hides the axis. */
  readonly ticks?: readonly number[];
  readonly formatTick?: (value: number) => string;
}

/** Maps data to the coordinates of the SVG. */
export interface ChartScales {
  readonly x: ScaleLinear<number, number>;
  readonly y: ScaleLinear<number, number>;
  /** The scale of `rightAxis`, or `y` without one. */
  readonly rightY: ScaleLinear<number, number>;
  readonly plot: Readonly<Record<'left' | 'right' | 'top' | 'bottom', number>>;
}

interface ChartFrameProps {
  /** What the chart shows, for screen readers. */
  readonly label: string;
  readonly height?: number;
  readonly xAxis: ChartAxis;
  readonly yAxis: ChartAxis;
  readonly rightAxis?: ChartAxis;
  readonly children: (scales: ChartScales) => ReactNode;
}

interface Tick {
  readonly value: number;
  readonly text: string;
}

function getTicks({ domain, ticks, formatTick = String }: ChartAxis): Tick[] {
  const values = ticks ?? scaleLinear().domain(domain).ticks(DEFAULT_TICK_COUNT);
  return values.map((value) => ({ value, text: formatTick(value) }));
}

/** A percent sign is nearly as wide as two digits. */
function estimateTextWidth(text: string): number {
  return (text.length + (text.includes('%') ? 1 : 0)) * CHARACTER_WIDTH;
}

function getGutterWidth(ticks: readonly Tick[]): number {
  if (ticks.length === 0) return spacing.xs;
  return Math.max(...ticks.map(({ text }) => estimateTextWidth(text))) + LABEL_GAP;
}

/** Labels at the ends of the axis align inwards, so that they are not clipped. */
function getXAnchor(position: number, { left, right }: ChartScales['plot']) {
  if (position - left < spacing.sm) return 'start';
  return right - position < spacing.md ? 'end' : 'middle';
}

/** Axes and grid lines that fill the available width. `children` draws the data. */
export function ChartFrame({
  label,
  height = 180,
  xAxis,
  yAxis,
  rightAxis,
  children,
}: ChartFrameProps) {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const xTicks = getTicks(xAxis);
  const yTicks = getTicks(yAxis);
  const rightTicks = rightAxis ? getTicks(rightAxis) : [];
  const plot = {
    left: getGutterWidth(yTicks),
    right: width - getGutterWidth(rightTicks),
    top: spacing.sm,
    bottom: height - (xTicks.length > 0 ? X_LABEL_HEIGHT : spacing.sm),
  };
  const x = scaleLinear(xAxis.domain, [plot.left, plot.right]);
  const y = scaleLinear(yAxis.domain, [plot.bottom, plot.top]);
  const rightY = rightAxis ? scaleLinear(rightAxis.domain, [plot.bottom, plot.top]) : y;

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={{ height }}>
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        {yTicks.map(({ value, text }) => (
          <G key={value}>
            <Line
              x1={plot.left}
              x2={plot.right}
              y1={y(value)}
              y2={y(value)}
              stroke={colors.divider}
            />
            <ChartLabel x={plot.left - LABEL_GAP} y={y(value) + BASELINE_OFFSET} anchor="end">
              {text}
            </ChartLabel>
          </G>
        ))}
        {rightTicks.map(({ value, text }) => (
          <ChartLabel
            key={value}
            x={plot.right + LABEL_GAP}
            y={rightY(value) + BASELINE_OFFSET}
            anchor="start"
          >
            {text}
          </ChartLabel>
        ))}
        {xTicks.map(({ value, text }) => (
          <ChartLabel
            key={value}
            x={x(value)}
            y={height - BASELINE_OFFSET}
            anchor={getXAnchor(x(value), plot)}
          >
            {text}
          </ChartLabel>
        ))}
        {children({ x, y, rightY, plot })}
      </Svg>
    </View>
  );
}
