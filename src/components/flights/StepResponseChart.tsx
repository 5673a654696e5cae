import { useTranslation } from 'react-i18next';
import type { Axis } from '../../domain/blackbox/flight';
import type { StepResponse } from '../../domain/blackbox/response/stepResponse';
import { formatQuantity } from '../../i18n/formatQuantity';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { ChartFrame } from '../charts/ChartFrame';
import { ChartLabel } from '../charts/ChartLabel';
import { ChartLine } from '../charts/ChartLine';

const DURATION_MS = 500;
const TIME_TICKS_MS = [0, 100, 200, 300, 400, DURATION_MS];
/** Leaves room for the unit above the 150 % line. */
const MIN_RANGE = 1.65;

export interface StepCurve {
  readonly step: StepResponse;
  readonly color: ColorName;
  readonly width?: number;
}

interface StepResponseChartProps {
  readonly axis: Axis;
  readonly curves: readonly StepCurve[];
}

/** The rate as a share of the demand, which is the dashed line. */
export function StepResponseChart({ axis, curves }: StepResponseChartProps) {
  const { t } = useTranslation();
  const samples = curves.flatMap(({ step }) => [...step.curve]);

  return (
    <ChartFrame
      label={t('stickResponse.chart.label', { axis: t(`flights.axes.${axis}`) })}
      xAxis={{
        domain: [0, DURATION_MS],
        ticks: TIME_TICKS_MS,
        formatTick: (tick) =>
          tick === DURATION_MS ? t('stickResponse.chart.timeUnit') : String(tick),
      }}
      yAxis={{
        domain: [Math.min(0, ...samples), Math.max(MIN_RANGE, ...samples)],
        formatTick: (tick) => formatQuantity(100 * tick),
      }}
    >
      {({ x, y, plot }) => (
        <>
          <ChartLabel x={plot.left} y={plot.top + spacing.xs} anchor="start">
            {t('stickResponse.chart.rateUnit')}
          </ChartLabel>
          <ChartLine
            isDashed
            color="text"
            points={[
              [plot.left, y(1)],
              [plot.right, y(1)],
            ]}
          />
          {curves.map(({ step, color, width }) => (
            <ChartLine
              key={color}
              color={color}
              width={width}
              points={Array.from(step.curve, (rate, index): [number, number] => [
                x(index * step.samplePeriodMs),
                y(rate),
              ])}
            />
          ))}
        </>
      )}
    </ChartFrame>
  );
}
