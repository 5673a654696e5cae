import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import {
  computeBoardAxes,
  type BoardAlignment,
  type Vector,
} from '../../domain/radio/boardMounting';
import { describeAlignment } from '../../i18n/radioText';
import { useTheme } from '../../theme/theme';
import { ChartLabel } from '../charts/ChartLabel';

const HEIGHT = 170;

/** Both outlines are in their own plane, with the nose or the arrow along +x. */
const CANOPY_OUTLINE =
  'M125 0C105 30 50 52 -10 52C-45 52 -62 30 -66 8V-8C-62 -30 -45 -52 -10 -52C50 -52 105 -30 125 0Z';
const FRAME_LINES = 'M-66 0H-175M-175 -16V16M-196 -16H-154M-50 68H70M-50 -68H70';
const BOARD_OUTLINE =
  'M-38 -28H38Q42 -28 42 -24V24Q42 28 38 28H-38Q-42 28 -42 24V-24Q-42 -28 -38 -28Z';
const ARROW_OUTLINE = 'M30 0L6 19V8H-26V-8H6V-19Z';

/** A view from above, behind and to the right of the model. */
function projectVector([x, y, z]: Vector): [number, number] {
  return [0.87 * x - 0.5 * y, -0.3 * x - 0.52 * y - 0.8 * z];
}

function projectPlane(xAxis: Vector, yAxis: Vector) {
  const [a, b] = projectVector(xAxis);
  const [c, d] = projectVector(yAxis);
  // The screen's y axis points down, so a plane seen from its top has a negative determinant.
  return { transform: `matrix(${a} ${b} ${c} ${d} 0 0)`, isTopVisible: a * d - b * c < 0 };
}

/** The flight controller as it sits in the frame. Its underside is grey, with the arrow dashed. */
export function BoardDrawing({ alignment }: { readonly alignment: BoardAlignment }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { arrow, left } = computeBoardAxes(alignment);
  const frame = projectPlane([1, 0, 0], [0, 1, 0]);
  const board = projectPlane(arrow, left);

  return (
    <View accessible role="img" aria-label={describeAlignment(alignment)}>
      <Svg width="100%" height={HEIGHT} viewBox="-180 -85 330 170">
        <G transform={frame.transform} strokeLinecap="round" strokeLinejoin="round">
          <Path d={FRAME_LINES} stroke={colors.outline} strokeWidth={5} />
          <Path d={CANOPY_OUTLINE} fill={colors.page} stroke={colors.outline} strokeWidth={2} />
          <Circle cx={-175} cy={-16} r={5} fill={colors.outline} />
        </G>
        <G transform={board.transform} strokeLinejoin="round">
          <Path
            d={BOARD_OUTLINE}
            fill={board.isTopVisible ? colors.accent : colors.divider}
            stroke={colors.accent}
            strokeWidth={2}
          />
          {board.isTopVisible ? (
            <Path d={ARROW_OUTLINE} fill={colors.onAccent} />
          ) : (
            <Path
              d={ARROW_OUTLINE}
              fill="none"
              stroke={colors.text}
              strokeWidth={2}
              strokeDasharray="4 3"
            />
          )}
        </G>
        <ChartLabel x={122} y={-50} variant="bodyStrong">
          {t('radio.mounting.nose')}
        </ChartLabel>
      </Svg>
    </View>
  );
}
