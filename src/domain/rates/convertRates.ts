import { isEqual, range } from 'es-toolkit';
import type { ApiVersion } from '../apiVersion';
import { findFirstInteger } from '../binarySearch';
import { getRateScale } from '../settings/rateScales';
import { computeAxisOutput, computeRate } from './rateCurve';
import { mapAxes } from './rateProfile';
import type { AxisRates, RateAxis, RateParameter, RateProfile, RatesType } from './rateProfile';

interface IntegerRange {
  readonly min: number;
  readonly max: number;
}

type RateLimits = Readonly<Record<RateParameter, IntegerRange>>;

interface CurvePoint {
  readonly stick: number;
  readonly rate: number;
}

const FIT_STICKS = range(1, 11).map((index) => index / 10);
const DIFFERENCE_STICKS = range(1, 101).map((index) => index / 100);

/** Returns the lowest integer at which `computeError` is least. It must have a single minimum. */
function findMinimum(
  { min, max }: IntegerRange,
  initialValue: number,
  computeError: (value: number) => number,
) {
  let best = { value: initialValue, error: computeError(initialValue) };
  for (let value = initialValue - 1; value >= min; value--) {
    const error = computeError(value);
    if (error > best.error) break;
    best = { value, error };
  }
  if (best.value < initialValue) return best;
  for (let value = initialValue + 1; value <= max; value++) {
    const error = computeError(value);
    if (error >= best.error) break;
    best = { value, error };
  }
  return best;
}

function computeSquaredError(type: RatesType, rates: AxisRates, points: readonly CurvePoint[]) {
  let squaredError = 0;
  for (const { stick, rate } of points) {
    squaredError += (computeRate(type, rates, stick) - rate) ** 2;
  }
  return squaredError;
}

/**
 * In every type, one parameter scales the full-stick rate, one shapes the curve, and expo leaves the
 * full-stick rate unchanged. Returns, for each shape, the scale that is nearest to `fullStickRate`.
 */
function listFullStickMatches(type: RatesType, limits: RateLimits, fullStickRate: number) {
  const isScaledBySuperRate = type === 'ACTUAL' || type === 'QUICK';
  const shapeRange = isScaledBySuperRate ? limits.rcRate : limits.superRate;
  const scaleRange = isScaledBySuperRate ? limits.superRate : limits.rcRate;

  return range(shapeRange.min, shapeRange.max + 1).map((shape) => {
    const createRates = (scale: number): AxisRates =>
      isScaledBySuperRate
        ? { rcRate: shape, superRate: scale, expo: 0 }
        : { rcRate: scale, superRate: shape, expo: 0 };
    const computeFullStickRate = (scale: number) => computeRate(type, createRates(scale), 1);
    const nearestScale = findFirstInteger(
      scaleRange.min,
      scaleRange.max,
      (scale) => computeFullStickRate(scale) + computeFullStickRate(scale + 1) > 2 * fullStickRate,
    );
    return createRates(nearestScale);
  });
}

function fitAxis(source: RateProfile, axis: RateAxis, type: RatesType, apiVersion: ApiVersion) {
  if (type === 'NONE') return { rcRate: 0, superRate: 0, expo: 0 };

  const limits = {
    rcRate: getRateScale(type, axis, 'rc_rate', apiVersion),
    superRate: getRateScale(type, axis, 'srate', apiVersion),
    expo: getRateScale(type, axis, 'expo', apiVersion),
  };
  const computeSourceRate = (stick: number) => computeRate(source.type, source.axes[axis], stick);
  const points = FIT_STICKS.map((stick) => ({ stick, rate: computeSourceRate(stick) }));
  const fullStickRate = computeSourceRate(1);

  let best = { rates: source.axes[axis], squaredError: Infinity };
  // Neighbouring shapes need nearly the same expo, so each search starts from the previous result.
  let expo = limits.expo.min;
  for (const rates of listFullStickMatches(type, limits, fullStickRate)) {
    // The error at full stick is a lower bound of the total, so such a shape needs no expo fit.
    if ((computeRate(type, rates, 1) - fullStickRate) ** 2 >= best.squaredError) continue;
    const { rcRate, superRate } = rates;
    const { value, error } = findMinimum(limits.expo, expo, (candidateExpo) =>
      computeSquaredError(type, { rcRate, superRate, expo: candidateExpo }, points),
    );
    expo = value;
    if (error < best.squaredError)
      best = { rates: { rcRate, superRate, expo }, squaredError: error };
  }
  return best.rates;
}

/** Returns the curves of `targetType` that keep the full-stick rates and are nearest elsewhere. */
export function convertRates(
  source: RateProfile,
  targetType: RatesType,
  apiVersion: ApiVersion,
): RateProfile {
  if (targetType === source.type) return source;
  return {
    type: targetType,
    axes: mapAxes((axis) => fitAxis(source, axis, targetType, apiVersion)),
  };
}

/**
 * Converts `edited`, unless it is only a conversion of `saved`: then it converts `saved`, so that
 * trying several types loses no accuracy and returning to the saved type leaves no edit.
 */
export function convertEditedRates(
  { saved, edited }: { readonly saved: RateProfile; readonly edited: RateProfile },
  targetType: RatesType,
  apiVersion: ApiVersion,
): RateProfile {
  const isOnlyConverted = isEqual(edited, convertRates(saved, edited.type, apiVersion));
  return convertRates(isOnlyConverted ? saved : edited, targetType, apiVersion);
}

/** Returns the largest difference at any stick position: °/s, or degrees for collective. */
export function computeMaxDifference(first: RateProfile, second: RateProfile, axis: RateAxis) {
  const differences = DIFFERENCE_STICKS.map((stick) =>
    Math.abs(computeAxisOutput(first, axis, stick) - computeAxisOutput(second, axis, stick)),
  );
  return Math.max(...differences);
}
