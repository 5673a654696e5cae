import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { ChartLabel } from '../charts/ChartLabel';

const HEIGHT = 120;
const TO_ESC_PATH = 'M-58 0H56M49 -5L56 0L49 5';
const TO_CONTROLLER_PATH = 'M58 0H-56M-49 -5L-56 0L-49 5';

const WIRES = [
  { id: 'signal', y: -22, path: TO_ESC_PATH },
  { id: 'rpm', y: 10, path: TO_CONTROLLER_PATH },
  { id: 'telemetry', y: 42, path: TO_CONTROLLER_PATH },
] as const;

const BOXES = [
  { id: 'controller', x: -100 },
  { id: 'esc', x: 100 },
] as const;

interface EscWiringDrawingProps {
  readonly highlightedId?: (typeof WIRES | typeof BOXES)[number]['id'];
}

/** The flight controller and the ESC, with the wires between them. */
export function EscWiringDrawing({ highlightedId }: EscWiringDrawingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('drawings.wiring.label')}>
      <Svg width="100%" height={HEIGHT} viewBox="-142 -60 284 120">
        {WIRES.map(({ id, y, path }) => (
          <G key={id} transform={`translate(0 ${y})`}>
            <Path
              d={path}
              fill="none"
              stroke={id === highlightedId ? colors.accent : colors.outline}
              strokeWidth={id === highlightedId ? 3 : 1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <ChartLabel
              x={0}
              y={-8}
              variant="captionStrong"
              color={id === highlightedId ? 'accent' : 'textSecondary'}
            >
              {t(`drawings.wiring.${id}`)}
            </ChartLabel>
          </G>
        ))}
        {BOXES.map(({ id, x }) => (
          <G key={id} transform={`translate(${x} 0)`}>
            <Rect
              transform="translate(-40 -54)"
              width={80}
              height={110}
              rx={10}
              fill={id === highlightedId ? colors.accent : colors.page}
              stroke={id === highlightedId ? colors.accent : colors.outline}
              strokeWidth={1.5}
            />
            <ChartLabel
              x={0}
              y={5}
              variant="captionStrong"
              color={id === highlightedId ? 'onAccent' : 'text'}
            >
              {t(`drawings.wiring.${id}`)}
            </ChartLabel>
          </G>
        ))}
      </Svg>
    </View>
  );
}
