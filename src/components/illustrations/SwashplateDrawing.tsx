import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { ChartLabel } from '../charts/ChartLabel';

/** By `swash_type`: the bearing of servo 1, 2 and 3 in degrees, clockwise from the nose. */
const SERVO_BEARINGS: Partial<Record<string, readonly number[]>> = {
  PASSTHROUGH: [180, 270, 90],
  CP120: [180, 300, 60],
  CP135: [180, 315, 45],
  CP140: [180, 320, 40],
  FP90L: [180, 270],
  FP90V: [315, 45],
};

const RING_RADIUS = 46;
const SERVO_DISTANCE = 82;
const SERVO_RADIUS = 18;
const CLOCKWISE_ARROW_PATH = 'M-24 0A24 24 0 1 1 0 24M7 17L0 24L8 30';

interface SwashplateDrawingProps {
  /** The firmware's name, such as `CP120`. */
  readonly swashType: string;
  /** Seen from above. */
  readonly rotorDirection?: string;
  readonly highlightedServos?: readonly number[];
  readonly height: number;
}

/** The swashplate from above, with the output number of each servo. */
export function SwashplateDrawing({
  swashType,
  rotorDirection,
  highlightedServos = [],
  height,
}: SwashplateDrawingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label={t('drawings.swashplate')}>
      <Svg width="100%" height={height} viewBox="-110 -90 220 194">
        <Path d="M-27 -72l5 -10l5 10Z" fill={colors.textSecondary} />
        <ChartLabel x={-12} y={-72} anchor="start" variant="body">
          {t('drawings.nose')}
        </ChartLabel>
        {SERVO_BEARINGS[swashType]?.map((bearing, index) => (
          <ServoMarker
            key={bearing}
            bearing={bearing}
            servoNumber={index + 1}
            isHighlighted={highlightedServos.includes(index + 1)}
          />
        ))}
        <Circle r={RING_RADIUS} fill={colors.card} stroke={colors.text} strokeWidth={7} />
        {rotorDirection === undefined ? (
          <Circle r={27} fill="none" stroke={colors.divider} strokeWidth={6} />
        ) : (
          <Path
            d={CLOCKWISE_ARROW_PATH}
            transform={`scale(${rotorDirection === 'CCW' ? -1 : 1} 1)`}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        <Circle r={8} fill={colors.text} />
      </Svg>
    </View>
  );
}

interface ServoMarkerProps {
  readonly bearing: number;
  readonly servoNumber: number;
  readonly isHighlighted: boolean;
}

function ServoMarker({ bearing, servoNumber, isHighlighted }: ServoMarkerProps) {
  const { colors } = useTheme();
  const x = SERVO_DISTANCE * Math.sin((bearing * Math.PI) / 180);
  const y = -SERVO_DISTANCE * Math.cos((bearing * Math.PI) / 180);
  return (
    <G>
      <Line x2={x} y2={y} stroke={colors.textSecondary} strokeWidth={6} />
      <Circle
        cx={x}
        cy={y}
        r={SERVO_RADIUS}
        fill={isHighlighted ? colors.accent : colors.page}
        stroke={isHighlighted ? colors.accent : colors.outline}
        strokeWidth={1.5}
      />
      <ChartLabel x={x} y={y + 7} variant="section" color={isHighlighted ? 'onAccent' : 'text'}>
        {String(servoNumber)}
      </ChartLabel>
    </G>
  );
}
