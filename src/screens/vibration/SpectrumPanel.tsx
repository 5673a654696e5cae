import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChartLegend, type LegendItem } from '../../components/charts/ChartLegend';
import { AxisSelector } from '../../components/flights/AxisSelector';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/StateViews';
import type { Axis } from '../../domain/blackbox/flight';
import type { NamedPeak } from '../../domain/blackbox/vibration/peakNames';
import type { Spectrum } from '../../domain/blackbox/vibration/spectrum';
import type { Verdict } from '../../domain/blackbox/vibration/verdict';
import { formatQuantity } from '../../i18n/formatQuantity';
import { PeakList } from './PeakList';
import { SpectrumChart } from './SpectrumChart';

interface SpectrumPanelProps {
  readonly spectra: readonly Spectrum[];
  readonly peaks: readonly NamedPeak[];
  readonly verdict: Verdict | undefined;
}

/** Opens on the axis and head speed that the verdict is about. */
export function SpectrumPanel({ spectra, peaks, verdict }: SpectrumPanelProps) {
  const { t } = useTranslation();
  const [selectedAxis, setSelectedAxis] = useState<Axis | null>(null);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const verdictPeak = verdict && 'peak' in verdict ? verdict.peak : undefined;
  const axis = selectedAxis ?? verdictPeak?.axis ?? 'roll';
  const index = Math.min(selectedIndex ?? verdictPeak?.spectrumIndex ?? 0, spectra.length - 1);
  const spectrum = spectra[index];

  if (!spectrum) {
    return (
      <Card>
        <EmptyState
          icon="waveform"
          title={t('vibration.chart.waitingTitle')}
          message={t('vibration.chart.waiting')}
        />
      </Card>
    );
  }

  const isShown = (peak: NamedPeak) => peak.axis === axis && peak.spectrumIndex === index;
  const axisPeaks = peaks.filter(isShown);
  const { raw, filtered } = spectrum.axes[axis];
  const legendItems: LegendItem[] = [];
  if (raw) legendItems.push({ label: t('vibration.chart.raw'), color: 'textSecondary' });
  if (filtered) legendItems.push({ label: t('vibration.chart.filtered'), color: axis });

  return (
    <>
      <AxisSelector axis={axis} onChange={setSelectedAxis} />
      <Card>
        {spectra.length > 1 && (
          <SegmentedControl
            isOnCard
            label={t('vibration.headSpeed')}
            options={spectra.map(({ headSpeedRpm }, value) => ({
              value,
              label: t('vibration.rpm', { rpm: formatQuantity(headSpeedRpm ?? 0) }),
            }))}
            value={index}
            onChange={setSelectedIndex}
          />
        )}
        <SpectrumChart
          spectrum={spectrum}
          axis={axis}
          peaks={axisPeaks}
          highlightedHz={verdictPeak && isShown(verdictPeak) ? verdictPeak.frequencyHz : null}
        />
        <PeakList peaks={axisPeaks}>
          <ChartLegend items={legendItems} />
        </PeakList>
      </Card>
    </>
  );
}
