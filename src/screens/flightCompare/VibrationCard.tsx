import { mapValues, maxBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { ChartLabel } from '../../components/charts/ChartLabel';
import { ChartLine } from '../../components/charts/ChartLine';
import {
  createAmplitudeAxis,
  createFrequencyAxis,
  listSpectrumPoints,
  type SpectrumPoint,
} from '../../components/flights/spectrumPlot';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { Axis } from '../../domain/blackbox/flight';
import { formatQuantity } from '../../i18n/formatQuantity';
import { spacing } from '../../theme/tokens';
import { type Figure, FigureTable } from './FigureTable';
import type { FlightAnalysis } from './flightAnalysis';
import { type Pair, type Side, SIDE_LINES, SIDES } from './flightPair';

const SIGNALS = ['raw', 'filtered'] as const;

interface VibrationCardProps {
  readonly titles: Pair<string>;
  readonly analyses: Pair<FlightAnalysis>;
  readonly axis: Axis;
}

export function VibrationCard({ titles, analyses, axis }: VibrationCardProps) {
  const { t } = useTranslation();
  const [signal, setSignal] = useState<(typeof SIGNALS)[number]>('filtered');
  const points = mapValues(analyses, ({ spectrum }) =>
    spectrum ? listSpectrumPoints(spectrum, spectrum.axes[axis][signal]) : [],
  );

  function formatStrongestPoint(side: Side, format: (point: SpectrumPoint) => string) {
    const point = maxBy(points[side], ([, amplitudeDps]) => amplitudeDps);
    return point ? format(point) : null;
  }

  const figures: Figure[] = [
    {
      label: t('flightCompare.vibration.strongest'),
      formatValue: (side) =>
        formatStrongestPoint(side, ([, amplitudeDps]) =>
          t('flightCompare.vibration.amplitude', { value: formatQuantity(amplitudeDps, 1) }),
        ),
    },
    {
      label: t('flightCompare.vibration.frequency'),
      formatValue: (side) =>
        formatStrongestPoint(side, ([frequencyHz]) =>
          t('flightCompare.vibration.hertz', { value: formatQuantity(frequencyHz) }),
        ),
    },
  ];

  return (
    <Card>
      <Text role="heading" variant="label">
        {t('flightCompare.vibration.title')}
      </Text>
      <SegmentedControl
        isOnCard
        label={t('flightCompare.vibration.signal')}
        options={SIGNALS.map((value) => ({ value, label: t(`vibration.chart.${value}`) }))}
        value={signal}
        onChange={setSignal}
      />
      {SIDES.some((side) => points[side].length > 0) ? (
        <>
          <OverlaidSpectra axis={axis} points={points} />
          <FigureTable titles={titles} figures={figures} />
        </>
      ) : (
        <Text color="textSecondary">{t('flightCompare.vibration.none')}</Text>
      )}
    </Card>
  );
}

interface OverlaidSpectraProps {
  readonly axis: Axis;
  readonly points: Pair<readonly SpectrumPoint[]>;
}

function OverlaidSpectra({ axis, points }: OverlaidSpectraProps) {
  const { t } = useTranslation();
  const allPoints = [...points.from, ...points.to];

  return (
    <ChartFrame
      label={t('flightCompare.vibration.label', { axis: t(`flights.axes.${axis}`) })}
      xAxis={createFrequencyAxis(Math.max(...allPoints.map(([frequencyHz]) => frequencyHz)))}
      yAxis={createAmplitudeAxis(allPoints)}
    >
      {({ x, y, plot }) => (
        <>
          <ChartLabel x={plot.left} y={plot.top + spacing.xs} anchor="start">
            {t('vibration.chart.amplitudeUnit')}
          </ChartLabel>
          {/* The thinner line is drawn last, so that it shows where the spectra coincide. */}
          {[...SIDES].reverse().map((side) => (
            <ChartLine
              key={side}
              points={points[side].map(([hz, dps]): [number, number] => [x(hz), y(dps)])}
              {...SIDE_LINES[side]}
            />
          ))}
        </>
      )}
    </ChartFrame>
  );
}
