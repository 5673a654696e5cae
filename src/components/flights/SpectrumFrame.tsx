import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { ChartFrame, type ChartScales } from '../charts/ChartFrame';
import { ChartLabel } from '../charts/ChartLabel';
import { ChartLine } from '../charts/ChartLine';
import type { SpectrumPoint } from './spectrumPoints';

const CHART_HEIGHT = 190;
/** Leaves room for a label above the tallest peak. */
const HEADROOM_RATIO = 1.25;
const MIN_RANGE_DPS = 2;
const FREQUENCY_TICK_COUNT = 5;
const AMPLITUDE_TICK_COUNT = 4;
/** A tick beyond this fraction of the axis would touch the unit. */
const MAX_TICK_FRACTION = 0.9;

interface SpectrumLine {
  readonly points: readonly SpectrumPoint[];
  readonly color: ColorName;
  readonly width: number;
}

interface SpectrumFrameProps {
  /** What the chart shows, for screen readers. */
  readonly label: string;
  /** In drawing order. */
  readonly lines: readonly SpectrumLine[];
  /** Draws below the lines. */
  readonly renderLabels?: (scales: ChartScales) => ReactNode;
}

function listTicks(maximum: number, count: number): number[] {
  return scaleLinear()
    .domain([0, maximum])
    .ticks(count)
    .filter((tick) => tick < MAX_TICK_FRACTION * maximum);
}

/** Amplitude by frequency, with axes that fit every line. */
export function SpectrumFrame({ label, lines, renderLabels }: SpectrumFrameProps) {
  const { t } = useTranslation();
  const allPoints = lines.flatMap(({ points }) => points);
  const maxHz = Math.max(1, ...allPoints.map(([frequencyHz]) => frequencyHz));
  const maxDps = Math.max(MIN_RANGE_DPS, ...allPoints.map(([, amplitudeDps]) => amplitudeDps));
  const rangeDps = HEADROOM_RATIO * maxDps;

  return (
    <ChartFrame
      label={label}
      height={CHART_HEIGHT}
      xAxis={{
        domain: [0, maxHz],
        ticks: [...listTicks(maxHz, FREQUENCY_TICK_COUNT), maxHz],
        formatTick: (tick) => (tick === maxHz ? t('vibration.chart.frequencyUnit') : String(tick)),
      }}
      yAxis={{ domain: [0, rangeDps], ticks: listTicks(rangeDps, AMPLITUDE_TICK_COUNT) }}
    >
      {(scales) => (
        <>
          <ChartLabel x={scales.plot.left} y={scales.plot.top + spacing.xs} anchor="start">
            {t('vibration.chart.amplitudeUnit')}
          </ChartLabel>
          {renderLabels?.(scales)}
          {lines.map(({ points, color, width }) => (
            <ChartLine
              key={color}
              points={points.map(([hz, dps]): [number, number] => [scales.x(hz), scales.y(dps)])}
              color={color}
              width={width}
            />
          ))}
        </>
      )}
    </ChartFrame>
  );
}
