import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { ChartFrame, type ChartScales } from '../../components/charts/ChartFrame';
import { ChartLine } from '../../components/charts/ChartLine';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { opacities, radii, spacing } from '../../theme/tokens';

const PERCENT_PER_WIRE_UNIT = 0.5;
const POINT_RADIUS = 4;
const SELECTED_POINT_RADIUS = 7;
/** The width that `ChartFrame` gives to the labels of the throttle axis. */
const AXIS_WIDTH = 39;

interface BypassCurveChartProps {
  /** In wire units. */
  readonly points: readonly number[];
  readonly savedPoints: readonly number[];
  readonly selectedIndex: number;
  readonly onSelect: (index: number) => void;
}

function toCoordinates(points: readonly number[], { x, y }: ChartScales): [number, number][] {
  return points.map((point, index) => [x(index), y(point * PERCENT_PER_WIRE_UNIT)]);
}

export function BypassCurveChart({
  points,
  savedPoints,
  selectedIndex,
  onSelect,
}: BypassCurveChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percentTexts = points.map((point) => `${point * PERCENT_PER_WIRE_UNIT}%`);
  const selectedStyle = { backgroundColor: applyOpacity(colors.accent, opacities.tint) };

  return (
    <>
      <View>
        <ChartFrame
          label={t('governor.bypass.chart', { values: percentTexts.join(', ') })}
          xAxis={{ domain: [-0.5, points.length - 0.5], ticks: [] }}
          yAxis={{
            domain: [0, 100],
            ticks: [0, 25, 50, 75, 100],
            formatTick: (tick) => `${tick}%`,
          }}
        >
          {(scales) => (
            <>
              {!isEqual(points, savedPoints) && (
                <ChartLine
                  points={toCoordinates(savedPoints, scales)}
                  color="textSecondary"
                  isDashed
                />
              )}
              <ChartLine points={toCoordinates(points, scales)} color="accent" />
              {toCoordinates(points, scales).map(([cx, cy], index) => (
                <Circle
                  key={index}
                  cx={cx}
                  cy={cy}
                  r={index === selectedIndex ? SELECTED_POINT_RADIUS : POINT_RADIUS}
                  fill={colors.accent}
                />
              ))}
            </>
          )}
        </ChartFrame>
        <View role="radiogroup" aria-label={t('governor.bypass.points')} style={styles.columns}>
          {percentTexts.map((percentText, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-label={t('governor.bypass.point', { number: index + 1 })}
              aria-valuetext={percentText}
              aria-checked={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={[styles.column, index === selectedIndex && selectedStyle]}
            >
              {null}
            </Touchable>
          ))}
        </View>
      </View>
      <Row justify="space-between" style={styles.axisLabels}>
        {(['negative', 'centre', 'positive'] as const).map((position) => (
          <Text key={position} variant="axis" color="textSecondary">
            {t(`governor.bypass.${position}`)}
          </Text>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    right: spacing.xs,
    flexDirection: 'row',
  },
  column: { flex: 1, borderRadius: radii.card },
  axisLabels: { marginLeft: AXIS_WIDTH },
});
