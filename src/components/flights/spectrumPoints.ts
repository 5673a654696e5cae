import type { PowerSpectrum } from '../../domain/blackbox/vibration/peaks';
import {
  getMinPeakHz,
  type Spectrum,
  toAmplitudes,
} from '../../domain/blackbox/vibration/spectrum';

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
