import { orderBy } from 'es-toolkit';

import { getGearRatio } from '../../power/gearing';
import { getNumber, type SettingValues } from '../../settings/settingValues';
import { AXES, type Axis } from '../flight';
import type { Peak } from './peaks';
import type { Spectrum } from './spectrum';

const ORDER_TOLERANCE = 0.01;
/** A tail motor's speed varies with the tail's work, which smears its lines. */
const TAIL_MOTOR_TOLERANCE = 0.06;
const FRAME_FREQUENCY_TOLERANCE = 0.02;
const DISTINCT_HEAD_SPEED_RATIO = 1.08;
const DRIVEN_TAIL_MODE = 0;

export type RotatingPart = 'main' | 'tail' | 'motor';

/** Where two lines coincide, the earlier one is the usual cause. */
const HARMONICS_BY_LIKELIHOOD: readonly (readonly [RotatingPart, readonly number[]])[] = [
  ['main', [1, 2, 3, 4]],
  ['tail', [1, 2]],
  ['motor', [1]],
  ['main', [5, 6, 7, 8]],
  ['tail', [3, 4]],
  ['motor', [2]],
];

export interface RotorLine {
  readonly part: RotatingPart;
  readonly harmonic: number;
  readonly trueFrequencyHz: number;
  /** The line lies above half the log rate and appears folded back. */
  readonly isAlias: boolean;
}

export interface NamedPeak extends Peak {
  readonly axis: Axis;
  /** The index of the peak's spectrum. */
  readonly spectrumIndex: number;
  /** The frequency in rotor revolutions; null without a head speed. */
  readonly order: number | null;
  readonly source: RotatingPart | 'frame' | 'unknown';
  /** Every rotor or motor line at this frequency, the most likely first. */
  readonly lines: readonly RotorLine[];
}

/** Null for a motorised tail, and for the default ratio of 1:1, which no driven tail has. */
export function getDrivenTailOrder(values: SettingValues): number | null {
  const isDriven = (getNumber(values, 'tail_rotor_mode') ?? DRIVEN_TAIL_MODE) === DRIVEN_TAIL_MODE;
  const order = getGearRatio(values, 'tail') ?? null;
  return isDriven && order !== 1 ? order : null;
}

function foldFrequency(frequencyHz: number, sampleRateHz: number): number {
  return Math.abs(frequencyHz - sampleRateHz * Math.round(frequencyHz / sampleRateHz));
}

function matchLines(peak: Peak, spectrum: Spectrum, values: SettingValues): RotorLine[] {
  const { headSpeedRpm, tailSpeedRpm, sampleRateHz, binWidthHz } = spectrum;
  const rotorHz = (headSpeedRpm ?? 0) / 60;
  const tailOrder = getDrivenTailOrder(values);
  const fundamentalsHz = {
    main: rotorHz,
    tail: tailOrder === null ? (tailSpeedRpm ?? 0) / 60 : rotorHz * tailOrder,
    motor: rotorHz * (getGearRatio(values, 'main') ?? 0),
  };

  const matches = HARMONICS_BY_LIKELIHOOD.flatMap(([part, harmonics]) =>
    harmonics.map((harmonic) => {
      const trueFrequencyHz = fundamentalsHz[part] * harmonic;
      return { part, harmonic, trueFrequencyHz, isAlias: trueFrequencyHz > sampleRateHz / 2 };
    }),
  ).filter(({ part, trueFrequencyHz }) => {
    const ratio = part === 'tail' && tailOrder === null ? TAIL_MOTOR_TOLERANCE : ORDER_TOLERANCE;
    const errorHz = Math.abs(foldFrequency(trueFrequencyHz, sampleRateHz) - peak.frequencyHz);
    return trueFrequencyHz > 0 && errorHz <= Math.max(binWidthHz, trueFrequencyHz * ratio);
  });
  return [
    ...matches.filter(({ isAlias }) => !isAlias),
    ...matches.filter(({ isAlias }) => isAlias),
  ];
}

export function areHeadSpeedsDistinct(first?: Spectrum, second?: Spectrum): boolean {
  if (!first?.headSpeedRpm || !second?.headSpeedRpm) return false;
  const ratio = first.headSpeedRpm / second.headSpeedRpm;
  return Math.max(ratio, 1 / ratio) >= DISTINCT_HEAD_SPEED_RATIO;
}

/** Two different rotor lines can share a frequency at two head speeds; a resonance needs none. */
function isFixedFrequency(peak: NamedPeak, other: NamedPeak, spectra: readonly Spectrum[]) {
  return (
    peak.axis === other.axis &&
    Math.abs(other.frequencyHz / peak.frequencyHz - 1) <= FRAME_FREQUENCY_TOLERANCE &&
    (peak.lines.length === 0 || other.lines.length === 0) &&
    areHeadSpeedsDistinct(spectra[peak.spectrumIndex], spectra[other.spectrumIndex])
  );
}

/** Names the peaks of all spectra and axes, largest first. `values` supplies the gear ratios. */
export function namePeaks(spectra: readonly Spectrum[], values: SettingValues): NamedPeak[] {
  const peaks = spectra.flatMap((spectrum, spectrumIndex) =>
    AXES.flatMap((axis) =>
      spectrum.axes[axis].peaks.map((peak): NamedPeak => {
        const lines = matchLines(peak, spectrum, values);
        const order = spectrum.headSpeedRpm && (peak.frequencyHz * 60) / spectrum.headSpeedRpm;
        return { ...peak, axis, spectrumIndex, order, lines, source: lines[0]?.part ?? 'unknown' };
      }),
    ),
  );
  const namedPeaks = peaks.map((peak): NamedPeak => {
    const isResonance = peaks.some((other) => isFixedFrequency(peak, other, spectra));
    return isResonance ? { ...peak, source: 'frame' } : peak;
  });
  return orderBy(namedPeaks, ['amplitudeDps'], ['desc']);
}
