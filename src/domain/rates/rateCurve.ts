import type { AxisRates, RateAxis, RateProfile, RatesType } from './rateProfile';

const MAX_RATE_DEG_PER_S = 2000;

/** Collective uses the same curves as the other axes: a rate of 40 is 1° of blade pitch. */
const RATE_PER_PITCH_DEGREE = 40;

type CurveFormula = (rates: AxisRates, stick: number) => number;

function applyExpo(stick: number, expoPercent: number, exponent: number): number {
  const weight = expoPercent / 100;
  return (1 - weight) * stick + weight * stick ** exponent;
}

function computeBoost(amount: number): number {
  return 1 / Math.max(1 - amount, 0.01);
}

/** Each formula takes a stick position in 0…1 and returns °/s. */
const CURVE_FORMULAS: Record<RatesType, CurveFormula> = {
  NONE: (_rates, stick) => 500 * stick,
  BETAFLIGHT({ rcRate, superRate, expo }, stick) {
    const gain = 2 * rcRate + 14.54 * Math.max(0, 2 * rcRate - 400);
    return gain * applyExpo(stick, expo, 4) * computeBoost((stick * superRate) / 100);
  },
  RACEFLIGHT: ({ rcRate, superRate, expo }, stick) =>
    10 * rcRate * applyExpo(stick, expo, 3) * (1 + (stick * superRate) / 100),
  KISS: ({ rcRate, superRate, expo }, stick) =>
    2 * rcRate * applyExpo(stick, expo, 3) * computeBoost((stick * superRate) / 100),
  ACTUAL: ({ rcRate, superRate, expo }, stick) =>
    10 * stick * (rcRate + Math.max(0, superRate - rcRate) * applyExpo(stick, expo, 5)),
  QUICK({ rcRate, superRate, expo }, stick) {
    if (rcRate === 0) return 0;
    const centreSlope = 2 * rcRate;
    const boostFactor = 1 - centreSlope / Math.max(10 * superRate, centreSlope);
    return centreSlope * stick * computeBoost(boostFactor * applyExpo(stick, expo, 3));
  },
  ROTORFLIGHT: ({ rcRate, superRate, expo }, stick) =>
    5 * rcRate * applyExpo(stick, expo, 2 + superRate / 16),
};

/** Returns the firmware's rate in °/s for a `stick` position in −1…1. */
export function computeRate(type: RatesType, rates: AxisRates, stick: number): number {
  const rate = Math.min(CURVE_FORMULAS[type](rates, Math.abs(stick)), MAX_RATE_DEG_PER_S);
  return stick < 0 ? -rate : rate;
}

/** Returns °/s for roll, pitch and yaw, and degrees of blade pitch for collective. */
export function computeAxisOutput(profile: RateProfile, axis: RateAxis, stick: number): number {
  const rate = computeRate(profile.type, profile.axes[axis], stick);
  return axis === 'collective' ? rate / RATE_PER_PITCH_DEGREE : rate;
}
