import { scaleLinear } from 'd3-scale';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Card } from '../../components/Card';
import { ChartLine } from '../../components/charts/ChartLine';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  getTraceSegments,
  type TraceChannel,
  type TracePoint,
  type Traces,
  type ValueRange,
} from '../../domain/blackbox/traces/traces';
import { formatQuantity } from '../../i18n/formatQuantity';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { listLineVertices } from './lineVertices';
import { getCursorFraction, type Timeline } from './timeline';

/** The distance from a card's edge to its plot. */
export const PLOT_INSET = spacing.md;
const PLOT_HEIGHT = 54;
const LINE_WIDTH = 1.75;
/** About a quarter of the distance between two points, which is 1 to 2 pt. */
const VERTEX_OFFSET = 0.4;

/** The smallest vertical range of each channel, so that noise does not fill the chart. */
const MIN_RANGES: Readonly<Record<TraceChannel, number>> = {
  headRpm: 100,
  govPct: 10,
  throttlePct: 10,
  batteryV: 1,
  roll: 20,
  pitch: 20,
  yaw: 20,
};

interface TraceCardProps {
  readonly title: string;
  readonly color: ColorName;
  readonly traces: Traces;
  readonly channel: TraceChannel;
  readonly timeline: Timeline;
  readonly plotWidth: number;
  /** Null where the download has a gap. */
  readonly cursorValue: number | null;
}

function findRange(segments: readonly TracePoint[][]): ValueRange | null {
  const points = segments.flat();
  if (points.length === 0) return null;
  return {
    minimum: Math.min(...points.map(({ minimum }) => minimum)),
    maximum: Math.max(...points.map(({ maximum }) => maximum)),
  };
}

export function TraceCard(props: TraceCardProps) {
  const { t } = useTranslation();
  if (props.traces.channels[props.channel]) return <RecordedTraceCard {...props} />;
  return (
    <Card accessible>
      <Row justify="space-between">
        <Text variant="bodyStrong">{props.title}</Text>
        <Text color="textSecondary">{t('traces.notRecorded')}</Text>
      </Row>
    </Card>
  );
}

function RecordedTraceCard(props: TraceCardProps) {
  const { title, color, traces, channel, timeline, plotWidth, cursorValue } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { startMs, spanMs } = timeline;
  const segments = useMemo(
    () =>
      getTraceSegments(traces, channel, {
        startMs,
        endMs: startMs + spanMs,
        maxPointCount: plotWidth,
      }),
    [traces, channel, startMs, spanMs, plotWidth],
  );
  const range = useMemo(() => findRange(segments), [segments]);
  const formatValue = (value: number) => formatQuantity(value, channel === 'batteryV' ? 1 : 0);
  const min = formatValue(range?.minimum ?? 0);
  const max = formatValue(range?.maximum ?? 0);
  const cursorStyle = {
    left: getCursorFraction(timeline) * plotWidth,
    backgroundColor: colors.textSecondary,
  };

  return (
    <Card accessible style={styles.card}>
      <Row align="baseline" isWrapping>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary" style={styles.range}>
          {min !== max && t('traces.range', { min, max })}
        </Text>
        <Text variant="button" color={color} style={styles.value}>
          {cursorValue === null
            ? t('traces.noValue')
            : t(`traces.values.${channel}`, { value: formatValue(cursorValue) })}
        </Text>
      </Row>
      <View style={styles.plot}>
        {range && (
          <TraceLines {...{ segments, range, channel, color, startMs, spanMs, plotWidth }} />
        )}
        <View style={[styles.cursor, cursorStyle]} />
      </View>
    </Card>
  );
}

interface TraceLinesProps
  extends
    Pick<TraceCardProps, 'channel' | 'color' | 'plotWidth'>,
    Pick<Timeline, 'startMs' | 'spanMs'> {
  readonly segments: readonly TracePoint[][];
  readonly range: ValueRange;
}

/** Memoised, because a cursor drag changes none of its properties. */
const TraceLines = memo(function TraceLines(props: TraceLinesProps) {
  const { segments, range, channel, color, startMs, spanMs, plotWidth } = props;
  const padding = Math.max(MIN_RANGES[channel] - (range.maximum - range.minimum), 0) / 2;
  const x = scaleLinear([startMs, startMs + spanMs], [0, plotWidth]);
  const y = scaleLinear(
    [range.minimum - padding, range.maximum + padding],
    [PLOT_HEIGHT - LINE_WIDTH, LINE_WIDTH],
  );

  const offsetMs = (VERTEX_OFFSET * spanMs) / plotWidth;
  const projectSegment = (points: readonly TracePoint[]) =>
    listLineVertices(points, offsetMs).map(([timeMs, value]): [number, number] => [
      x(timeMs),
      y(value),
    ]);

  return (
    <Svg width={plotWidth} height={PLOT_HEIGHT} style={styles.lines}>
      {segments.map((points, index) => (
        <ChartLine key={index} points={projectSegment(points)} color={color} width={LINE_WIDTH} />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  range: { flexGrow: 1 },
  value: { fontVariant: ['tabular-nums'] },
  plot: { height: PLOT_HEIGHT },
  lines: { position: 'absolute' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1 },
});
