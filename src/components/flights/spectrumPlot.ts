import { scaleLinear } from 'd3-scale';
import type { PowerSpectrum } from '../../domain/blackbox/vibration/peaks';
import {
  getMinPeakHz,
  type Spectrum,
  toAmplitudes,
} from '../../domain/blackbox/vibration/spectrum';
import { i18n } from '../../i18n/i18n';
import type { ChartAxis } from '../charts/ChartFrame';

/** Leaves room for a label above the tallest peak. */
const HEADROOM_RATIO = 1.25;
const MIN_RANGE_DPS = 2;
const FREQUENCY_TICK_COUNT = 5;

export type SpectrumPoint = readonly [frequencyHz: number, amplitudeDps: number];

/** Leaves out the lowest frequencies, where the flight's own motion would dwarf every peak. */
export function listSpectrumPoints(
  spectrum: Spectrum,
  signal: PowerSpectrum | null,
): SpectrumPoint[] {
  const minHz = getMinPeakHz(spectrum.headSpeedRpm);
  return Array.from(signal ? toAmplitudes(signal) : [], (amplitude, bin): SpectrumPoint => [
    bin * spectrum.binWidthHz,
    amplitude,
  ]).filter(([frequencyHz]) => frequencyHz >= minHz);
}

/** The last tick shows the unit. */
export function createFrequencyAxis(maxHz: number): ChartAxis {
  const ticks = scaleLinear()
    .domain([0, maxHz])
    .ticks(FREQUENCY_TICK_COUNT)
    .filter((tick) => tick < 0.9 * maxHz);
  return {
    domain: [0, maxHz],
    ticks: [...ticks, maxHz],
    formatTick: (tick) => (tick === maxHz ? i18n.t('vibration.chart.frequencyUnit') : String(tick)),
  };
}

export function createAmplitudeAxis(points: readonly SpectrumPoint[]): ChartAxis {
  const maxDps = Math.max(MIN_RANGE_DPS, ...points.map(([, amplitude]) => amplitude));
  return { domain: [0, HEADROOM_RATIO * maxDps] };
}
