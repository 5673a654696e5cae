import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';
import type { ChartScales } from '../../components/charts/ChartFrame';
import { ChartLabel } from '../../components/charts/ChartLabel';
import { SpectrumFrame } from '../../components/flights/SpectrumFrame';
import { listSpectrumPoints } from '../../components/flights/spectrumPoints';
import type { Axis } from '../../domain/blackbox/flight';
import type { NamedPeak } from '../../domain/blackbox/vibration/peakNames';
import type { Spectrum } from '../../domain/blackbox/vibration/spectrum';
import { getPeakName } from '../../i18n/verdictText';
import { useTheme } from '../../theme/theme';
import { typography } from '../../theme/tokens';
import { layOutLabels } from './labelLayout';

const MAX_LABEL_COUNT = 6;
/** The mean width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.56;
const DESCENDER_HEIGHT = 2;

interface SpectrumChartProps {
  readonly spectrum: Spectrum;
  readonly axis: Axis;
  /** The axis's peaks, largest first. */
  readonly peaks: readonly NamedPeak[];
  readonly highlightedHz: number | null;
}

export function SpectrumChart({ spectrum, axis, peaks, highlightedHz }: SpectrumChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lines = useMemo(() => {
    const { raw, filtered } = spectrum.axes[axis];
    return [
      { points: listSpectrumPoints(spectrum, raw), color: 'textSecondary', width: 1 },
      { points: listSpectrumPoints(spectrum, filtered), color: axis, width: 2 },
    ] as const;
  }, [spectrum, axis]);

  const isNear = (firstHz: number, secondHz: number) =>
    Math.abs(firstHz - secondHz) <= spectrum.binWidthHz;
  const isHighlighted = ({ frequencyHz }: NamedPeak) =>
    highlightedHz !== null && isNear(frequencyHz, highlightedHz);

  /** A peak's own amplitude includes its neighbouring bins, so it is higher than the line. */
  function findDrawnAmplitude({ frequencyHz }: NamedPeak): number {
    const nearPoints = lines.flatMap(({ points }) =>
      points.filter(([hz]) => isNear(hz, frequencyHz)),
    );
    return Math.max(0, ...nearPoints.map(([, amplitudeDps]) => amplitudeDps));
  }

  function describePeak(peak: NamedPeak) {
    const name = getPeakName(peak);
    if (!isHighlighted(peak))
      return { text: name, variant: 'axis', color: 'textSecondary' } as const;
    const frequency = Math.round(peak.frequencyHz);
    const text = t('vibration.peaks.withFrequency', { name, frequency });
    return { text, variant: 'captionStrong', color: 'text' } as const;
  }

  function renderLabels({ x, y, plot }: ChartScales) {
    const getTip = (peak: NamedPeak) => ({
      x: x(peak.frequencyHz),
      y: y(findDrawnAmplitude(peak)),
    });
    const namedPeaks = peaks.filter((peak) => peak.source !== 'unknown' || isHighlighted(peak));
    const labels = partition(namedPeaks, isHighlighted)
      .flat()
      .slice(0, MAX_LABEL_COUNT)
      .map((peak) => {
        const label = describePeak(peak);
        const height = typography[label.variant].fontSize;
        const width = label.text.length * height * CHARACTER_WIDTH_RATIO;
        return { ...label, ...getTip(peak), width, height };
      });

    return layOutLabels(labels, peaks.map(getTip), plot).map(
      ({ text, width, height, ...label }, index) => (
        <G key={index}>
          {/* Covers the grid line behind the text. */}
          <Rect
            transform={`translate(${label.x - width / 2} ${label.y - height + DESCENDER_HEIGHT})`}
            width={width}
            height={height}
            fill={colors.card}
          />
          <ChartLabel {...label}>{text}</ChartLabel>
        </G>
      ),
    );
  }

  return (
    <SpectrumFrame
      label={t('vibration.chart.label', { axis: t(`flights.axes.${axis}`) })}
      lines={lines}
      renderLabels={renderLabels}
    />
  );
}
