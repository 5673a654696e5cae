import { clamp, range } from 'es-toolkit';
import Svg, { Circle, G, Polygon } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

const WIDTH = 112;
const HEIGHT = 80;
/** The two radii always add up to this, so that the gears mesh. */
const CENTRE_DISTANCE = 44;
const MIN_RADIUS = 8;
const TOOTH_HEIGHT = 4;
const TEETH_PER_RADIUS_UNIT = 0.8;
const HUB_SHARE = 0.3;
/** Each tooth has two corners at its tip and two at its root. */
const CORNERS_PER_TOOTH = 4;

interface GearProps {
  readonly centreX: number;
  readonly radius: number;
  readonly color: string;
}

function Gear({ centreX, radius, color }: GearProps) {
  const { colors } = useTheme();
  const cornerCount = Math.round(radius * TEETH_PER_RADIUS_UNIT) * CORNERS_PER_TOOTH;
  const corners = range(cornerCount).map((index) => {
    const isTip = index % CORNERS_PER_TOOTH < CORNERS_PER_TOOTH / 2;
    const distance = radius + (isTip ? TOOTH_HEIGHT : -TOOTH_HEIGHT) / 2;
    const angle = (2 * Math.PI * index) / cornerCount;
    return [distance * Math.cos(angle), distance * Math.sin(angle)];
  });
  return (
    <G transform={`translate(${centreX} ${HEIGHT / 2})`}>
      <Polygon points={corners.join(' ')} fill={color} />
      <Circle r={radius * HUB_SHARE} fill={colors.card} />
    </G>
  );
}

/** Two meshing gears. `ratio` is the size of the second relative to the first. */
export function GearDrawing({ ratio }: { readonly ratio: number }) {
  const { colors } = useTheme();
  const firstRadius = clamp(
    CENTRE_DISTANCE / (1 + ratio),
    MIN_RADIUS,
    CENTRE_DISTANCE - MIN_RADIUS,
  );
  const secondRadius = CENTRE_DISTANCE - firstRadius;
  const firstX = WIDTH / 2 - secondRadius;
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Gear centreX={firstX + CENTRE_DISTANCE} radius={secondRadius} color={colors.outline} />
      <Gear centreX={firstX} radius={firstRadius} color={colors.accent} />
    </Svg>
  );
}
