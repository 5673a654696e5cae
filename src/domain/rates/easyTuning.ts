import { clamp } from 'es-toolkit';
import { computeAxisOutput } from './rateCurve';
import { mapAxes } from './rateProfile';
import type { AxisRates, RateAxis, RateProfile, RatesType } from './rateProfile';

export const EASY_SLIDERS = ['cyclicSpeed', 'yawSpeed', 'calmness', 'bladePitch'] as const;

export type EasySlider = (typeof EASY_SLIDERS)[number];

/** Speeds are °/s at full stick, `calmness` is a percentage, and `bladePitch` is degrees. */
export type EasyPositions = Readonly<Record<EasySlider, number>>;

/** Rounding makes the positions impossible to recover exactly from the profile, so both are kept. */
export interface EasyTuning {
  readonly profile: RateProfile;
  readonly positions: EasyPositions;
}

const SLIDER_AXES: Record<EasySlider, readonly RateAxis[]> = {
  cyclicSpeed: ['roll', 'pitch'],
  yawSpeed: ['yaw'],
  calmness: ['roll', 'pitch', 'yaw'],
  bladePitch: ['collective'],
};

/** Full-stick speeds, in °/s, that suit each way of flying. */
export const FLYING_STYLES = [
  { id: 'learning', cyclicSpeed: 180, yawSpeed: 270 },
  { id: 'sport', cyclicSpeed: 250, yawSpeed: 400 },
  { id: 'threeD', cyclicSpeed: 400, yawSpeed: 600 },
] as const;

/** Actual and Rotorflight rates share these limits, in wire units. */
const MAX_FULL_STICK_VALUE = 200;
const MAX_EXPO = 100;

export function supportsEasyTuning(type: RatesType): boolean {
  return type === 'ACTUAL' || type === 'ROTORFLIGHT';
}

/** Returns the range that pilots use, and the smallest step that the rates type can store. */
export function getEasySliderRange(type: RatesType, slider: EasySlider, collectiveLimitDeg = 15) {
  const speedStep = type === 'ACTUAL' ? 10 : 5;
  const pitchStep = type === 'ACTUAL' ? 0.25 : 0.125;
  const maxPitch = Math.floor(collectiveLimitDeg / pitchStep) * pitchStep;
  const ranges = {
    cyclicSpeed: { min: 120, max: 500, step: speedStep },
    yawSpeed: { min: 180, max: 720, step: speedStep },
    calmness: { min: 0, max: 60, step: 1 },
    bladePitch: { min: Math.min(8, maxPitch), max: maxPitch, step: pitchStep },
  };
  return ranges[slider];
}

/** Returns the wire value that determines the full-stick rate. */
function getFullStickValue(type: RatesType, { rcRate, superRate }: AxisRates): number {
  return Math.max(type === 'ACTUAL' ? Math.max(rcRate, superRate) : rcRate, 1);
}

function getCalmness({ type, axes: { roll } }: RateProfile): number {
  if (type !== 'ACTUAL') return roll.expo;
  return Math.round(100 * (1 - roll.rcRate / getFullStickValue(type, roll)));
}

/** Returns Actual rates with the base's centre-to-full-stick ratio, less `calmnessChange` percent. */
function scaleActualRates(base: AxisRates, fullStickValue: number, calmnessChange: number) {
  const baseFullStickValue = getFullStickValue('ACTUAL', base);
  if (fullStickValue === baseFullStickValue && calmnessChange === 0) {
    return { rcRate: base.rcRate, superRate: base.superRate };
  }
  const centreRatio = base.rcRate / baseFullStickValue - calmnessChange / 100;
  const rcRate = clamp(Math.round(fullStickValue * centreRatio), 1, fullStickValue);
  return { rcRate, superRate: fullStickValue };
}

function getPositions(profile: RateProfile): EasyPositions {
  return {
    cyclicSpeed: computeAxisOutput(profile, 'roll', 1),
    yawSpeed: computeAxisOutput(profile, 'yaw', 1),
    calmness: getCalmness(profile),
    bladePitch: computeAxisOutput(profile, 'collective', 1),
  };
}

/** Returns the slider positions of `profile`, which is `base` with any unsaved edits. */
export function getEasyTuning(base: RateProfile, profile: RateProfile): EasyTuning {
  const positions = getPositions(profile);
  const { roll } = profile.axes;
  // A speed change rounds Actual's centre rate, which must not appear as a change of calmness.
  const isOnlyScaled =
    profile.type === 'ACTUAL' &&
    scaleActualRates(base.axes.roll, getFullStickValue('ACTUAL', roll), 0).rcRate === roll.rcRate;
  const calmness = isOnlyScaled ? getCalmness(base) : positions.calmness;
  return { profile, positions: { ...positions, calmness } };
}

interface AxisMove {
  readonly type: RatesType;
  readonly base: AxisRates;
  readonly current: AxisRates;
  /** The moved slider's position divided by its position in the base. */
  readonly factor: number;
  readonly calmnessChange: number;
}

function scaleFullStickValue({ type, base, factor }: AxisMove): number {
  return clamp(Math.round(getFullStickValue(type, base) * factor), 1, MAX_FULL_STICK_VALUE);
}

function applySpeed(move: AxisMove): Partial<AxisRates> {
  const fullStickValue = scaleFullStickValue(move);
  if (move.type !== 'ACTUAL') return { rcRate: fullStickValue };
  return scaleActualRates(move.base, fullStickValue, move.calmnessChange);
}

function applyCalmness({ type, base, current, calmnessChange }: AxisMove): Partial<AxisRates> {
  if (type !== 'ACTUAL') return { expo: clamp(base.expo + calmnessChange, 0, MAX_EXPO) };
  return scaleActualRates(base, getFullStickValue(type, current), calmnessChange);
}

function applyBladePitch(move: AxisMove): Partial<AxisRates> {
  const fullStickValue = scaleFullStickValue(move);
  if (move.type !== 'ACTUAL') return { rcRate: fullStickValue };
  if (move.factor === 1) return { rcRate: move.base.rcRate, superRate: move.base.superRate };
  return { rcRate: fullStickValue, superRate: fullStickValue };
}

const APPLY_MOVE = {
  cyclicSpeed: applySpeed,
  yawSpeed: applySpeed,
  calmness: applyCalmness,
  bladePitch: applyBladePitch,
};

/**
 * Changes only the slider's own parameters. They are computed from `base`, the values last read, so
 * rounding does not accumulate and the original position gives the original values.
 */
export function moveEasySlider(
  base: RateProfile,
  tuning: EasyTuning,
  slider: EasySlider,
  position: number,
): EasyTuning {
  const { type } = base;
  const basePositions = getPositions(base);
  const positions = { ...tuning.positions, [slider]: position };
  const factor = position / (basePositions[slider] || getEasySliderRange(type, slider).step);
  const calmnessChange = positions.calmness - basePositions.calmness;

  const axes = mapAxes((axis) => {
    const current = tuning.profile.axes[axis];
    if (!SLIDER_AXES[slider].includes(axis)) return current;
    const move = { type, base: base.axes[axis], current, factor, calmnessChange };
    return { ...current, ...APPLY_MOVE[slider](move) };
  });
  return { profile: { type, axes }, positions };
}
