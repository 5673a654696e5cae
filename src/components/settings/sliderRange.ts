import { clamp } from 'es-toolkit';

export interface SliderRange {
  readonly min: number;
  readonly max: number;
}

/** About one position per point of a phone's track. */
const MAX_POSITION_COUNT = 250;
const STEP_MULTIPLIERS = [1, 2, 5, 10, 20, 50, 100, 200, 500];

export function widenRange(range: SliderRange, ...values: readonly number[]): SliderRange {
  return { min: Math.min(range.min, ...values), max: Math.max(range.max, ...values) };
}

export function getFraction({ min, max }: SliderRange, value: number): number {
  return max === min ? 0 : (value - min) / (max - min);
}

interface Drag {
  readonly range: SliderRange;
  readonly step: number;
  readonly startValue: number;
  readonly savedValue: number | undefined;
  /** The distance dragged, as a signed fraction of the track. */
  readonly fraction: number;
}

/** Rounds to a step that a thumb can select, but keeps the start and saved values reachable. */
export function computeDraggedValue({ range, step, startValue, savedValue, fraction }: Drag) {
  const span = range.max - range.min;
  const dragSteps = STEP_MULTIPLIERS.map((multiplier) => multiplier * step);
  const dragStep = dragSteps.find((size) => span / size <= MAX_POSITION_COUNT) ?? step;
  const exactValue = startValue + fraction * span;

  const isNear = (value: number) => Math.abs(value - exactValue) <= dragStep / 2;
  if (savedValue !== undefined && isNear(savedValue)) return savedValue;
  if (isNear(startValue)) return startValue;
  return clamp(Math.round(exactValue / dragStep) * dragStep, range.min, range.max);
}
