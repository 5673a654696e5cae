import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { ChartLabel } from '../charts/ChartLabel';

const HALF_WIDTH = 70;
const SERVO_TOP = 52;
const MAX_TILT_DEGREES = 20;
const MAX_LIFT = 22;

interface SwashTiltDrawingProps {
  /** `rear` shows roll; `side` shows elevator, with the nose at the right. */
  readonly view: 'rear' | 'side';
  /** -1 to 1. Positive lowers the right of the picture: roll right, or nose down. */
  readonly tilt?: number;
  /** -1 to 1. Positive is up the shaft. */
  readonly lift?: number;
  readonly height?: number;
}

/** The swashplate on its shaft, edge-on. */
export function SwashTiltDrawing({
  view,
  tilt = 0,
  lift = 0,
  height = 160,
}: SwashTiltDrawingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tiltDegrees = clamp(tilt, -1, 1) * MAX_TILT_DEGREES;
  const tiltRadians = (tiltDegrees * Math.PI) / 180;
  const centreY = -clamp(lift, -1, 1) * MAX_LIFT;

  return (
    <View accessible role="img" aria-label={t(`drawings.swashSide.${view}`)}>
      <Svg width="100%" height={height} viewBox="-100 -62 200 160">
        <Line y1={-56} y2={76} stroke={colors.divider} strokeWidth={10} strokeLinecap="round" />
        <Line x1={-96} x2={96} stroke={colors.outline} strokeDasharray="3 4" />
        {[-1, 1].map((side) => (
          <G key={side}>
            <Line
              x1={side * HALF_WIDTH}
              y1={SERVO_TOP}
              x2={side * HALF_WIDTH * Math.cos(tiltRadians)}
              y2={centreY + side * HALF_WIDTH * Math.sin(tiltRadians)}
              stroke={colors.textSecondary}
              strokeWidth={3}
            />
            <Rect
              transform={`translate(${side * HALF_WIDTH - 18} ${SERVO_TOP})`}
              width={36}
              height={24}
              rx={4}
              fill={colors.outline}
            />
          </G>
        ))}
        <G transform={`translate(0 ${centreY}) rotate(${tiltDegrees})`}>
          <Line x1={-HALF_WIDTH} x2={HALF_WIDTH} stroke={colors.text} strokeWidth={8} />
          <Rect transform="translate(-34 -13)" width={68} height={22} rx={6} fill={colors.text} />
          <Circle cx={-HALF_WIDTH} r={6} fill={colors.accent} />
          <Circle cx={HALF_WIDTH} r={6} fill={colors.accent} />
        </G>
        <ChartLabel x={-HALF_WIDTH} y={94} variant="body">
          {t(view === 'rear' ? 'drawings.left' : 'drawings.tailEnd')}
        </ChartLabel>
        <ChartLabel x={HALF_WIDTH} y={94} variant="body">
          {t(view === 'rear' ? 'drawings.right' : 'drawings.nose')}
        </ChartLabel>
      </Svg>
    </View>
  );
}
