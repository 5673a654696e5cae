import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartFrame, type ChartScales } from '../../components/charts/ChartFrame';
import { ChartLabel } from '../../components/charts/ChartLabel';
import { ChartLine } from '../../components/charts/ChartLine';
import {
  createAmplitudeAxis,
  createFrequencyAxis,
  listSpectrumPoints,
  type SpectrumPoint,
} from '../../components/flights/spectrumPlot';
import type { Axis } from '../../domain/blackbox/flight';
import type { NamedPeak } from '../../domain/blackbox/vibration/peakNames';
import type { Spectrum } from '../../domain/blackbox/vibration/spectrum';
import { getPeakName } from '../../i18n/verdictText';
import { spacing } from '../../theme/tokens';
import { layOutLabels } from './labelLayout';

const CHART_HEIGHT = 190;
const MAX_LABEL_COUNT = 6;

interface SpectrumChartProps {
  readonly spectrum: Spectrum;
  readonly axis: Axis;
  /** The axis's peaks, largest first. */
  readonly peaks: readonly NamedPeak[];
  readonly highlightedHz: number | null;
}

function findTip(points: readonly SpectrumPoint[], peakHz: number, binWidthHz: number): number {
  const nearPoints = points.filter(([frequencyHz]) => Math.abs(frequencyHz - peakHz) <= binWidthHz);
  return Math.max(0, ...nearPoints.map(([, amplitude]) => amplitude));
}

export function SpectrumChart({ spectrum, axis, peaks, highlightedHz }: SpectrumChartProps) {
  const { t } = useTranslation();
  const { raw, filtered } = spectrum.axes[axis];
  const rawPoints = useMemo(() => listSpectrumPoints(spectrum, raw), [spectrum, raw]);
  const filteredPoints = useMemo(
    () => listSpectrumPoints(spectrum, filtered),
    [spectrum, filtered],
  );
  const allPoints = [...rawPoints, ...filteredPoints];

  const isHighlighted = ({ frequencyHz }: NamedPeak) =>
    highlightedHz !== null && Math.abs(frequencyHz - highlightedHz) <= spectrum.binWidthHz;

  function renderLabels({ x, y, plot }: ChartScales) {
    const namedPeaks = peaks.filter((peak) => peak.source !== 'unknown' || isHighlighted(peak));
    const tips = partition(namedPeaks, isHighlighted)
      .flat()
      .slice(0, MAX_LABEL_COUNT)
      .map((peak) => {
        const name = getPeakName(peak);
        const frequency = Math.round(peak.frequencyHz);
        return {
          peak,
          text: isHighlighted(peak)
            ? t('vibration.peaks.withFrequency', { name, frequency })
            : name,
          x: x(peak.frequencyHz),
          y: y(findTip(allPoints, peak.frequencyHz, spectrum.binWidthHz)),
        };
      });
    return layOutLabels(tips, plot).map(({ peak, text, ...position }) => (
      <ChartLabel
        key={peak.frequencyHz}
        {...position}
        variant={isHighlighted(peak) ? 'captionStrong' : 'axis'}
        color={isHighlighted(peak) ? 'text' : 'textSecondary'}
      >
        {text}
      </ChartLabel>
    ));
  }

  return (
    <ChartFrame
      label={t('vibration.chart.label', { axis: t(`flights.axes.${axis}`) })}
      height={CHART_HEIGHT}
      xAxis={createFrequencyAxis(spectrum.sampleRateHz / 2)}
      yAxis={createAmplitudeAxis(allPoints)}
    >
      {(scales) => {
        const projectPoints = (points: readonly SpectrumPoint[]) =>
          points.map(([hz, dps]): [number, number] => [scales.x(hz), scales.y(dps)]);
        return (
          <>
            <ChartLabel x={scales.plot.left} y={scales.plot.top + spacing.xs} anchor="start">
              {t('vibration.chart.amplitudeUnit')}
            </ChartLabel>
            <ChartLine points={projectPoints(rawPoints)} color="textSecondary" width={1} />
            <ChartLine points={projectPoints(filteredPoints)} color={axis} width={2} />
            {renderLabels(scales)}
          </>
        );
      }}
    </ChartFrame>
  );
}
