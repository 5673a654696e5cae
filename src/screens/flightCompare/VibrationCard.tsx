import { mapValues, maxBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SpectrumFrame } from '../../components/flights/SpectrumFrame';
import { listSpectrumPoints, type SpectrumPoint } from '../../components/flights/spectrumPoints';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { Axis } from '../../domain/blackbox/flight';
import { formatQuantity } from '../../i18n/formatQuantity';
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
          t('vibration.peaks.amplitude', { amplitude: formatQuantity(amplitudeDps, 1) }),
        ),
    },
    {
      label: t('flightCompare.vibration.frequency'),
      formatValue: (side) =>
        formatStrongestPoint(side, ([frequencyHz]) =>
          t('vibration.peaks.frequency', { frequency: formatQuantity(frequencyHz) }),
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
          <SpectrumFrame
            label={t('flightCompare.vibration.label', { axis: t(`flights.axes.${axis}`) })}
            // The thinner line is drawn last, so that it shows where the spectra coincide.
            lines={[...SIDES]
              .reverse()
              .map((side) => ({ points: points[side], ...SIDE_LINES[side] }))}
          />
          <FigureTable titles={titles} figures={figures} />
        </>
      ) : (
        <Text color="textSecondary">{t('flightCompare.vibration.none')}</Text>
      )}
    </Card>
  );
}
