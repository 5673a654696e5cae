import { clamp, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import type { AngleRange } from '../../domain/bench/holdTarget';
import { formatDegrees } from '../../i18n/formatDegrees';
import { useTheme } from '../../theme/theme';
import { opacities } from '../../theme/tokens';
import { ChartLabel } from '../charts/ChartLabel';
import { useLayoutWidth } from '../useLayoutWidth';

const LABEL_WIDTH = 48;
const LABEL_GAP = 9;
const VERTICAL_MARGIN = 16;
const MAJOR_TICK_LENGTH = 14;
const MINOR_TICK_LENGTH = 7;
/** The parts are drawn for a dial of this radius, and scaled with it. */
const NOMINAL_RADIUS = 200;

export interface AngleDrawingProps {
  readonly degrees: number;
  /** The travel, shown as a shaded sector. Without it the sector spans 0° to `degrees`. */
  readonly travel?: AngleRange | null;
  /** Shown as dashed lines. */
  readonly savedTravel?: AngleRange | null;
  /** False draws the pointer in grey, for an angle that is not being held. */
  readonly isActive?: boolean;
  readonly height?: number;
}

export interface DialScale {
  readonly maxDegrees: number;
  readonly tickDegrees: number;
  readonly labelDegrees: number;
  /** The angle on screen at `maxDegrees`; larger than it where the true angles are hard to see. */
  readonly sweepDegrees: number;
  /** How far the parts reach to the left of the pivot, at the nominal radius. */
  readonly overhang: number;
}

interface AngleDialProps extends AngleDrawingProps {
  readonly label: string;
  readonly scale: DialScale;
  /** Drawn around the pivot at (0, 0), without turning. */
  readonly fixedPart?: ReactNode;
  /** Drawn around the pivot at (0, 0), pointing right. */
  readonly movingPart: ReactNode;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function computeLayout(scale: DialScale, width: number, height: number) {
  const widthPerRadius = 1 + scale.overhang / NOMINAL_RADIUS;
  const radius = Math.min(
    (width - LABEL_WIDTH) / widthPerRadius,
    (height / 2 - VERTICAL_MARGIN) / Math.sin(toRadians(scale.sweepDegrees)),
  );
  const margin = (width - LABEL_WIDTH - radius * widthPerRadius) / 2;
  const toScreenDegrees = (degrees: number) =>
    (clamp(degrees, -scale.maxDegrees, scale.maxDegrees) / scale.maxDegrees) * scale.sweepDegrees;
  const getPoint = (degrees: number, distance = radius) => ({
    x: distance * Math.cos(toRadians(toScreenDegrees(degrees))),
    y: -distance * Math.sin(toRadians(toScreenDegrees(degrees))),
  });
  return { radius, pivotX: margin + radius * (widthPerRadius - 1), toScreenDegrees, getPoint };
}

type DialLayout = ReturnType<typeof computeLayout>;

function createSectorPath({ radius, getPoint }: DialLayout, sector: AngleRange): string {
  const start = getPoint(sector.minDegrees);
  const end = getPoint(sector.maxDegrees);
  return `M0 0L${start.x} ${start.y}A${radius} ${radius} 0 0 0 ${end.x} ${end.y}Z`;
}

/** A part that turns about a pivot, in front of a scale in degrees. */
export function AngleDial(props: AngleDialProps) {
  const { degrees, travel, savedTravel, isActive = true, height = 200, label, scale } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const layout = computeLayout(scale, width, height);
  const color = isActive ? colors.accent : colors.outline;
  const pointer = layout.getPoint(degrees);
  const sector = travel ?? { minDegrees: Math.min(degrees, 0), maxDegrees: Math.max(degrees, 0) };
  const description = travel
    ? t('drawings.range', {
        drawing: label,
        min: formatDegrees(travel.minDegrees),
        max: formatDegrees(travel.maxDegrees),
      })
    : label;

  return (
    <View accessible role="img" aria-label={description} onLayout={onLayout}>
      <Svg width={width} height={height}>
        <G transform={`translate(${layout.pivotX} ${height / 2})`}>
          <Line x2={layout.radius} stroke={colors.outline} strokeDasharray="3 4" />
          <Path d={createSectorPath(layout, sector)} fill={color} fillOpacity={opacities.tint} />
          {savedTravel && (
            <Path
              d={createSectorPath(layout, savedTravel)}
              fill="none"
              stroke={colors.textSecondary}
              strokeDasharray="4 4"
            />
          )}
          <DialTicks scale={scale} layout={layout} />
          <Line x2={pointer.x} y2={pointer.y} stroke={color} strokeWidth={2} />
          <G transform={`scale(${layout.radius / NOMINAL_RADIUS})`}>
            {props.fixedPart}
            <G transform={`rotate(${-layout.toScreenDegrees(degrees)})`}>{props.movingPart}</G>
          </G>
          <Circle r={4} fill={color} />
        </G>
      </Svg>
    </View>
  );
}

function DialTicks({ scale, layout }: { readonly scale: DialScale; readonly layout: DialLayout }) {
  const { colors } = useTheme();
  const { radius, getPoint } = layout;

  return range(-scale.maxDegrees, scale.maxDegrees + 1, scale.tickDegrees).map((degrees) => {
    const isMajor = degrees % scale.labelDegrees === 0;
    const start = getPoint(degrees, radius - (isMajor ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH));
    const end = getPoint(degrees);
    const labelPoint = getPoint(degrees, radius + LABEL_GAP);
    return (
      <G key={degrees}>
        <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} stroke={colors.textSecondary} />
        {isMajor && (
          <ChartLabel x={labelPoint.x} y={labelPoint.y + 4} anchor="start">
            {formatDegrees(degrees, 0)}
          </ChartLabel>
        )}
      </G>
    );
  });
}
