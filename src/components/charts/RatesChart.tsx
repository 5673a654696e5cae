import { isEqual, range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeAxisOutput } from '../../domain/rates/rateCurve';
import { RATE_AXES, type RateAxis, type RateProfile } from '../../domain/rates/rateProfile';
import { formatAxisOutput } from '../../i18n/rateText';
import { spacing } from '../../theme/tokens';
import { StickMarker } from '../live/StickMarker';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { ChartFrame, type ChartAxis, type ChartScales } from './ChartFrame';
import { ChartLegend, type LegendItem } from './ChartLegend';
import { ChartLine } from './ChartLine';

const STICKS = range(0, 33).map((index) => index / 32);
const ROTATION_AXES = ['roll', 'pitch', 'yaw'] as const;

/** Both value axes have this many intervals, so that they share their grid lines. */
const INTERVAL_COUNT = 3;
const RATE_INTERVALS = [100, 150, 200, 250, 300, 400, 500, 700];
const PITCH_INTERVALS = [6, 8, 10, 15, 20];

/** Roll and pitch are often equal; pitch is drawn narrower and on top, so that both show. */
const LINE_WIDTHS: Record<RateAxis, number> = { roll: 4, pitch: 2, yaw: 2.5, collective: 2.5 };

interface RatesChartProps {
  readonly profile: RateProfile;
  /** Its curves are dashed, where they differ: the saved rates, or another model's. */
  readonly referenceProfile?: RateProfile;
  readonly referenceLabel?: string;
  /** Draws a `StickMarker` on each curve. */
  readonly hasStickMarkers?: boolean;
}

function createValueAxis(intervals: readonly number[], outputs: readonly number[]): ChartAxis {
  const minInterval = Math.max(...outputs) / INTERVAL_COUNT;
  const interval = intervals.find((size) => size >= minInterval) ?? minInterval;
  const ticks = range(INTERVAL_COUNT + 1).map((index) => index * interval);
  return { domain: [0, INTERVAL_COUNT * interval], ticks };
}

function getPoint(
  profile: RateProfile,
  axis: RateAxis,
  stick: number,
  { x, y, rightY }: ChartScales,
): [number, number] {
  const valueScale = axis === 'collective' ? rightY : y;
  return [x(stick), valueScale(computeAxisOutput(profile, axis, stick))];
}

function getPoints(profile: RateProfile, axis: RateAxis, scales: ChartScales) {
  return STICKS.map((stick) => getPoint(profile, axis, stick, scales));
}

/** The four stick curves from centre to full stick: °/s at the left, blade pitch at the right. */
export const RatesChart = memo(function RatesChart({
  profile,
  referenceProfile = profile,
  referenceLabel,
  hasStickMarkers = false,
}: RatesChartProps) {
  const { t } = useTranslation();
  const getFullStickOutputs = (axis: RateAxis) =>
    [profile, referenceProfile].map((shown) => computeAxisOutput(shown, axis, 1));
  const differingAxes = RATE_AXES.filter(
    (axis) =>
      profile.type !== referenceProfile.type ||
      !isEqual(profile.axes[axis], referenceProfile.axes[axis]),
  );

  const readouts = RATE_AXES.map((axis) => ({
    axis,
    name: t(`ratesPage.axes.${axis}`),
    output: formatAxisOutput(axis, computeAxisOutput(profile, axis, 1)),
  }));
  const referenceItem: LegendItem = {
    label: referenceLabel ?? t('ratesPage.chart.saved'),
    color: 'textSecondary',
    isDashed: true,
  };
  const stickLabels = new Map([
    [0, t('ratesPage.chart.centre')],
    [0.5, t('ratesPage.chart.halfStick')],
    [1, t('ratesPage.chart.fullStick')],
  ]);

  return (
    <Stack>
      <ChartFrame
        label={t('ratesPage.chart.label', {
          values: readouts.map(({ name, output }) => `${name} ${output}`).join(', '),
        })}
        height={160}
        xAxis={{
          domain: [0, 1],
          ticks: [...stickLabels.keys()],
          formatTick: (stick) => stickLabels.get(stick) ?? '',
        }}
        yAxis={createValueAxis(RATE_INTERVALS, ROTATION_AXES.flatMap(getFullStickOutputs))}
        rightAxis={{
          ...createValueAxis(PITCH_INTERVALS, getFullStickOutputs('collective')),
          formatTick: (value) => t('ratesPage.bladePitch', { value }),
        }}
      >
        {(scales) => (
          <>
            {RATE_AXES.map((axis) => (
              <ChartLine
                key={axis}
                points={getPoints(profile, axis, scales)}
                color={axis}
                width={LINE_WIDTHS[axis]}
              />
            ))}
            {differingAxes.map((axis) => (
              <ChartLine
                key={axis}
                isDashed
                points={getPoints(referenceProfile, axis, scales)}
                color={axis}
              />
            ))}
            {hasStickMarkers &&
              RATE_AXES.map((axis) => (
                <StickMarker
                  key={axis}
                  axis={axis}
                  getPoint={(stick) => getPoint(profile, axis, stick, scales)}
                />
              ))}
          </>
        )}
      </ChartFrame>
      <Row aria-hidden isWrapping justify="space-between">
        {readouts.map(({ axis, name, output }) => (
          <View key={axis}>
            <ChartLegend items={[{ label: name, color: axis }]} />
            <Text variant="bodyStrong">{output}</Text>
          </View>
        ))}
      </Row>
      {differingAxes.length > 0 && (
        <View style={styles.referenceLegend}>
          <ChartLegend items={[referenceItem]} />
        </View>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  // The curves leave this corner free, and the sliders below must not move when the legend appears.
  referenceLegend: { position: 'absolute', top: spacing.lg, left: spacing.xl + spacing.md },
});
