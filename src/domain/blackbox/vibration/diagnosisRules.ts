import { getNumber, type SettingValues } from '../../settings/settingValues';
import type { LogHeader } from '../decoder/logHeader';
import { AXES } from '../flight';
import { areHeadSpeedsDistinct, getDrivenTailOrder, type NamedPeak } from './peakNames';
import {
  isRpmFilterEnabled,
  proposeDynamicNotch,
  proposeLowPass,
  proposeNotchMinimum,
  proposePreset,
  proposeRpmFilter,
  proposeStaticNotch,
} from './proposals';
import { isLineNotched, listFlownSources, listPresetSources, PRESETS } from './notchCoverage';
import type { Spectrum } from './spectrum';
import type { Verdict } from './verdict';

// The amplitudes are conservative choices from measured helicopters, and are not flight-tested.
export const PASSING_AMPLITUDE_DPS = 2;
const MECHANICAL_MAIN_AMPLITUDE_DPS = 50;
const MECHANICAL_OTHER_AMPLITUDE_DPS = 70;
const MAX_NOTCHED_FRACTION = 1 / 3;
const MAX_NOISE_DPS = 3;
const NOISE_BAND_HZ = { min: 60, max: 80 };
/** The firmware fades its notches out below this multiple of `gyro_rpm_notch_min_hz`. */
const NOTCH_FADE_RATIO = 1.25;
const MIN_DYNAMIC_NOTCH_COUNT = 2;
const MAX_SHIFTED_MAIN_ORDER = 2;
const HARMONIC_RATIO_TOLERANCE = 0.03;

export interface RuleInput {
  readonly header: LogHeader;
  /** The filter settings, equal in the flight and on the controller, and the gear ratios. */
  readonly values: SettingValues;
  readonly primarySpectrum: Spectrum;
  readonly spectra: readonly Spectrum[];
  /** The peaks of the spectra that are long enough for a verdict, largest first. */
  readonly peaks: readonly NamedPeak[];
  /** The peaks that pass the filters, largest after the filters first. */
  readonly passingPeaks: readonly NamedPeak[];
}

type Rule = (input: RuleInput) => Verdict | undefined;

export function isMainHarmonic({ source, lines }: NamedPeak, harmonic: number): boolean {
  return source === 'main' && lines[0]?.harmonic === harmonic;
}

const isRotorLine = ({ source }: NamedPeak) => source !== 'frame' && source !== 'unknown';
const isUnassigned = ({ source }: NamedPeak) => source === 'unknown';

const findMechanicalProblem: Rule = ({ peaks }) => {
  const peak = peaks.find(
    (candidate) =>
      candidate.amplitudeDps >=
      (isMainHarmonic(candidate, 1)
        ? MECHANICAL_MAIN_AMPLITUDE_DPS
        : MECHANICAL_OTHER_AMPLITUDE_DPS),
  );
  return peak && { kind: 'mechanical', peak };
};

const findDisabledRpmFilter: Rule = ({ header, values, passingPeaks }) => {
  const peak = isRpmFilterEnabled(values) ? undefined : passingPeaks.find(isRotorLine);
  return peak && { kind: 'enableRpmFilter', peak, ...proposeRpmFilter(header, values) };
};

const findFadedNotch: Rule = ({ values, spectra, passingPeaks }) => {
  const fadeHz = NOTCH_FADE_RATIO * (getNumber(values, 'gyro_rpm_notch_min_hz') ?? 0);
  const peak = passingPeaks.find(
    (candidate) => isMainHarmonic(candidate, 1) && candidate.frequencyHz < fadeHz,
  );
  const lowestRpm = Math.min(...spectra.map(({ headSpeedRpm }) => headSpeedRpm ?? Infinity));
  return peak && { kind: 'lowerNotchMinimum', peak, ...proposeNotchMinimum(values, lowestRpm) };
};

const findMissedLine: Rule = ({ header, passingPeaks }) => {
  const peak = passingPeaks.find(
    (candidate) =>
      isRotorLine(candidate) &&
      (candidate.filteredAmplitudeDps ?? 0) > candidate.amplitudeDps * MAX_NOTCHED_FRACTION &&
      candidate.lines.some((line) => isLineNotched(line, listFlownSources(header, candidate.axis))),
  );
  return peak && { kind: 'checkGearRatios', peak, evidence: 'notchMissesLine' };
};

/** Finds a once- and twice-per-revolution pair where the logged head speed predicts neither. */
const findShiftedMainOrders: Rule = ({ peaks }) => {
  const strongPeaks = peaks.filter(({ amplitudeDps }) => amplitudeDps >= PASSING_AMPLITUDE_DPS);
  if (strongPeaks.some((peak) => isMainHarmonic(peak, 1) || isMainHarmonic(peak, 2))) return;
  const hasSecondHarmonic = ({ frequencyHz }: NamedPeak) =>
    strongPeaks.some(
      (other) => Math.abs(other.frequencyHz / frequencyHz - 2) <= HARMONIC_RATIO_TOLERANCE,
    );
  const peak = strongPeaks.find(
    (candidate) => (candidate.order ?? 0) < MAX_SHIFTED_MAIN_ORDER && hasSecondHarmonic(candidate),
  );
  return peak && { kind: 'checkGearRatios', peak, evidence: 'mainOrdersShifted' };
};

const findAbsentTailLine: Rule = ({ values, peaks, passingPeaks }) => {
  const hasTailLine = peaks.some(({ lines }) =>
    lines.some(({ part, harmonic }) => part === 'tail' && harmonic === 1),
  );
  if (hasTailLine || getDrivenTailOrder(values) === null) return;
  const peak = passingPeaks.find(isUnassigned);
  return peak && { kind: 'checkGearRatios', peak, evidence: 'tailLineAbsent' };
};

const findHigherPreset: Rule = ({ header, values, passingPeaks }) => {
  const currentPreset = getNumber(values, 'gyro_rpm_notch_preset') ?? 0;
  for (const peak of passingPeaks.filter(isRotorLine)) {
    const preset = PRESETS.find(
      (candidate) =>
        candidate > currentPreset &&
        peak.lines.some((line) =>
          isLineNotched(line, listPresetSources(header, candidate, peak.axis)),
        ),
    );
    if (preset) return { kind: 'raisePreset', peak, ...proposePreset(values, preset) };
  }
  return undefined;
};

const findFrameResonance: Rule = ({ values, primarySpectrum, passingPeaks }) => {
  const peak = passingPeaks.find(({ source }) => source === 'frame');
  if (!peak) return;
  const proposal = proposeStaticNotch(values, peak.frequencyHz, primarySpectrum.sampleRateHz);
  return { kind: 'frameResonance', peak, ...proposal };
};

const findMissingDynamicNotch: Rule = (input) => {
  const { header, values, primarySpectrum, spectra, passingPeaks } = input;
  const hasDynamicNotch =
    getNumber(values, 'feature.DYN_NOTCH') === 1 &&
    (getNumber(values, 'dyn_notch_count') ?? 0) >= MIN_DYNAMIC_NOTCH_COUNT;
  const hasSecondHeadSpeed = spectra.some((other) => areHeadSpeedsDistinct(primarySpectrum, other));
  const peak = passingPeaks.find(isUnassigned);
  if (!peak || hasDynamicNotch || hasSecondHeadSpeed) return;
  const proposal = proposeDynamicNotch(header, values, peak.frequencyHz);
  return { kind: 'enableDynamicNotch', peak, ...proposal };
};

/** The RMS of the filtered gyro's floor within the noise band, on the worst axis. */
function measureNoiseDps({ axes, binWidthHz }: Spectrum): number {
  const start = Math.ceil(NOISE_BAND_HZ.min / binWidthHz);
  const end = Math.floor(NOISE_BAND_HZ.max / binWidthHz) + 1;
  const powers = AXES.map(
    (axis) => axes[axis].filtered?.floor.subarray(start, end).reduce((a, b) => a + b, 0) ?? 0,
  );
  return Math.sqrt(Math.max(...powers));
}

const findBroadbandNoise: Rule = ({ values, primarySpectrum, passingPeaks }) => {
  const noiseDps = measureNoiseDps(primarySpectrum);
  if (passingPeaks.length > 0 || noiseDps <= MAX_NOISE_DPS) return;
  return {
    kind: 'lowerLowPass',
    noiseDps,
    ...proposeLowPass(values, primarySpectrum.sampleRateHz),
  };
};

const findUnexplainedPeak: Rule = ({ passingPeaks: [peak] }) =>
  peak && { kind: 'unexplainedPeak', peak };

const RULES = [
  findMechanicalProblem,
  findDisabledRpmFilter,
  findFadedNotch,
  findMissedLine,
  findShiftedMainOrders,
  findAbsentTailLine,
  findHigherPreset,
  findFrameResonance,
  findMissingDynamicNotch,
  findBroadbandNoise,
  findUnexplainedPeak,
];

/** The first rule that matches decides, so a flight leads to one change at most. */
export function applyRules(input: RuleInput): Verdict {
  for (const rule of RULES) {
    const verdict = rule(input);
    if (verdict) return verdict;
  }
  return { kind: 'noChange' };
}
