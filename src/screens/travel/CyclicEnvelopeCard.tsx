import { isEqual, range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon } from 'react-native-svg';
import { Card } from '../../components/Card';
import { ChartLabel } from '../../components/charts/ChartLabel';
import { ChartLegend } from '../../components/charts/ChartLegend';
import {
  getCyclicLimits,
  getMaxCyclicDegrees,
  type CyclicLimits,
} from '../../domain/bench/cyclicLimits';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useTheme } from '../../theme/theme';
import { opacities } from '../../theme/tokens';

const MAX_SCALE_DEGREES = 20;
const SCALE_DEGREES = [5, 10, 15, MAX_SCALE_DEGREES];
const POINTS_PER_DEGREE = 4.5;
const RADIUS = MAX_SCALE_DEGREES * POINTS_PER_DEGREE;
const BEARINGS_RADIANS = range(0, 360, 3).map((degrees) => (degrees * Math.PI) / 180);

function formatOutline(limits: CyclicLimits, collectiveDegrees: number): string {
  return BEARINGS_RADIANS.map((bearing) => {
    const tiltDegrees = getMaxCyclicDegrees(limits, bearing, collectiveDegrees);
    const distance = Math.min(tiltDegrees * POINTS_PER_DEGREE, RADIUS);
    return `${distance * Math.sin(bearing)},${-distance * Math.cos(bearing)}`;
  }).join(' ');
}

function formatLargestTilt(limits: CyclicLimits, collectiveDegrees: number): string {
  const tiltsDegrees = BEARINGS_RADIANS.map((bearing) =>
    getMaxCyclicDegrees(limits, bearing, collectiveDegrees),
  );
  return Math.max(...tiltsDegrees).toFixed(1);
}

/** The cyclic that the limits leave in each direction, seen from above. */
export function CyclicEnvelopeCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const limits = useEditedValues(getCyclicLimits);
  const savedLimits = getCyclicLimits(useSavedValues());
  if (!limits || !savedLimits) return null;
  const isModified = !isEqual(limits, savedLimits);

  return (
    <Card>
      <View accessible role="img" aria-label={t('travel.envelope.label')}>
        <Svg width="100%" height={220} viewBox="-132 -110 264 220">
          <EnvelopeScale />
          <Polygon
            points={formatOutline(limits, 0)}
            fill={colors.accent}
            fillOpacity={opacities.tint}
            stroke={colors.accent}
            strokeWidth={2}
          />
          <Polygon
            points={formatOutline(limits, limits.fullCollectiveDegrees)}
            fill="none"
            stroke={colors.roll}
            strokeWidth={2}
          />
          {isModified && (
            <Polygon
              points={formatOutline(savedLimits, 0)}
              fill="none"
              stroke={colors.textSecondary}
              strokeDasharray="4 4"
            />
          )}
        </Svg>
      </View>
      <ChartLegend
        items={[
          {
            label: t('travel.envelope.zeroCollective', { degrees: formatLargestTilt(limits, 0) }),
            color: 'accent',
          },
          {
            label: t('travel.envelope.fullCollective', {
              degrees: formatLargestTilt(limits, limits.fullCollectiveDegrees),
            }),
            color: 'roll',
          },
        ]}
      />
    </Card>
  );
}

function EnvelopeScale() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <G>
      <Line x1={-RADIUS} x2={RADIUS} stroke={colors.divider} />
      <Line y1={-RADIUS} y2={RADIUS} stroke={colors.divider} />
      {SCALE_DEGREES.map((degrees) => (
        <Circle key={degrees} r={degrees * POINTS_PER_DEGREE} fill="none" stroke={colors.divider} />
      ))}
      <ChartLabel x={RADIUS * Math.SQRT1_2 + 4} y={-RADIUS * Math.SQRT1_2 - 4} anchor="start">
        {`${MAX_SCALE_DEGREES}°`}
      </ChartLabel>
      <ChartLabel x={0} y={-RADIUS - 7}>
        {t('drawings.nose')}
      </ChartLabel>
      <ChartLabel x={0} y={RADIUS + 15}>
        {t('drawings.tailEnd')}
      </ChartLabel>
      <ChartLabel x={-RADIUS - 7} y={4} anchor="end">
        {t('drawings.left')}
      </ChartLabel>
      <ChartLabel x={RADIUS + 7} y={4} anchor="start">
        {t('drawings.right')}
      </ChartLabel>
    </G>
  );
}
