import { round } from 'es-toolkit';
import {
  createAxisTarget,
  getMaxHoldDegrees,
  getTravelRange,
  MIXER_INPUT_BY_AXIS,
  type BladeAxis,
} from '../../bench/holdTarget';
import type { SettingKey } from '../../settings/settingValues';
import type { Adjustment, AdjustmentId } from '../adjustment';
import type { ObservationId, Task } from '../question';
import { requireNumber, WizardError, type WizardContext } from '../wizardContext';

const DIRECTION_TEST_DEGREES = { collective: 8, roll: 8, pitch: 8, tail: 20 };
const TRIM_STEP = 5;
const MAX_TRIM = 250;
/** In mixer units: 1000 is 12° of main blade pitch, or 24° at the tail. */
const LIMIT_STEP = 25;
const MIN_LIMIT = 500;
const MAX_SWASH_LIMIT = 1250;
const MAX_TAIL_LIMIT = 1875;
const MAX_TOTAL_LIMIT = 2500;

export function createDirectionTask(
  context: WizardContext,
  axis: BladeAxis,
  [expected, opposite]: readonly [ObservationId, ObservationId],
): Task {
  const key = `${MIXER_INPUT_BY_AXIS[axis]}.rate`;
  return {
    kind: 'observation',
    expected,
    opposite,
    cause: { target: createAxisTarget(axis, DIRECTION_TEST_DEGREES[axis]) },
    remedy: { values: { [key]: -requireNumber(context, key) } },
  };
}

/** The mixer adds a trim after the axis's rate, whose sign is the axis's direction. */
export function createTrim(
  context: WizardContext,
  axis: BladeAxis,
  trim: Pick<Adjustment, 'id' | 'scale' | 'key'>,
): Adjustment {
  const sign = requireNumber(context, `${MIXER_INPUT_BY_AXIS[axis]}.rate`) < 0 ? -1 : 1;
  const target = createAxisTarget(axis, 0);
  return {
    ...trim,
    target,
    subject: 'trim',
    stepSize: sign * TRIM_STEP,
    min: -MAX_TRIM,
    max: MAX_TRIM,
  };
}

/** Returns the signed angle of a travel limit, as far as a hold can reach it. */
function getLimitDegrees(context: WizardContext, axis: BladeAxis, sign: number): number {
  const range = getTravelRange(context.values, axis);
  if (!range) throw new WizardError('wizardValueMissing', `No travel limits for axis=${axis}`);
  const degrees = Math.abs(sign > 0 ? range.maxDegrees : range.minDegrees);
  return sign * round(Math.min(degrees, getMaxHoldDegrees(axis)), 1);
}

/** Keeps a swashplate limit the same in both directions, and the same for roll and elevator. */
export function getLinkedLimitFactors(axis: BladeAxis): Record<SettingKey, number> {
  const axes = axis === 'collective' ? [axis] : (['roll', 'pitch'] as const);
  return Object.fromEntries(
    axes.flatMap((linkedAxis) => [
      [`${MIXER_INPUT_BY_AXIS[linkedAxis]}.min`, -1],
      [`${MIXER_INPUT_BY_AXIS[linkedAxis]}.max`, 1],
    ]),
  );
}

export function createSwashLimit(
  context: WizardContext,
  id: AdjustmentId,
  axis: BladeAxis,
  sign: number,
): Adjustment {
  return {
    id,
    target: createAxisTarget(axis, getLimitDegrees(context, axis, sign)),
    subject: 'limit',
    scale: 'lessMore',
    key: `${MIXER_INPUT_BY_AXIS[axis]}.max`,
    stepSize: LIMIT_STEP,
    min: MIN_LIMIT,
    max: MAX_SWASH_LIMIT,
    linkedFactors: getLinkedLimitFactors(axis),
  };
}

/** Full collective with full cyclic, forward and right or back and left. */
export function createCorner(
  context: WizardContext,
  id: AdjustmentId,
  signs: { readonly collective: number; readonly cyclic: number },
): Adjustment {
  return {
    id,
    target: {
      kind: 'swash',
      collectiveDegrees: getLimitDegrees(context, 'collective', signs.collective),
      rollDegrees: getLimitDegrees(context, 'roll', signs.cyclic),
      pitchDegrees: getLimitDegrees(context, 'pitch', signs.cyclic),
    },
    subject: 'limit',
    scale: 'lessMore',
    key: 'swash_pitch_limit',
    stepSize: LIMIT_STEP,
    min: requireNumber(context, 'mixer_input.SC.max') + LIMIT_STEP,
    max: MAX_TOTAL_LIMIT,
  };
}

/** A positive tail angle turns the nose left. */
export function createTailLimit(context: WizardContext, sign: number): Adjustment {
  const limits = [sign * MIN_LIMIT, sign * MAX_TAIL_LIMIT];
  return {
    id: sign > 0 ? 'noseLeft' : 'noseRight',
    target: createAxisTarget('tail', getLimitDegrees(context, 'tail', sign)),
    subject: 'limit',
    scale: 'lessMore',
    key: `mixer_input.SY.${sign > 0 ? 'max' : 'min'}`,
    stepSize: sign * LIMIT_STEP,
    min: Math.min(...limits),
    max: Math.max(...limits),
  };
}
