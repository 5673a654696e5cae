import { mapValues, round } from 'es-toolkit';
import { MAX_HOLD_DEGREES, SWASH_DEGREES_PER_COUNT } from '../../bench/holdTarget';
import type { SettingKey, SettingValues } from '../../settings/settingValues';
import type { Adjustment } from '../adjustment';
import { createConfirmations, getNumberAnswer, type Field } from '../field';
import { getSizeExample, hasMotorTail, hasServoTail } from '../helicopter';
import type { Question, Task } from '../question';
import { requireNumber, type WizardContext } from '../wizardContext';
import {
  createCorner,
  createDirectionTask,
  createSwashLimit,
  createTailLimit,
  createTrim,
  getLinkedLimitFactors,
} from './mixerTasks';

const FACTORY_LIMIT = 1250;
/** 24° of tail blade pitch: beyond the calibration angle, and short of most end stops. */
const INITIAL_TAIL_LIMIT = 1000;
const FULL_RATE = 1000;
const TAIL_IDLE_COUNTS_PER_PERCENT = 10;
const DEFAULT_TAIL_IDLE_PERCENT = 5;

const LIMITS = [
  { id: 'collectiveLimit', key: 'mixer_input.SC.max', min: 8, max: MAX_HOLD_DEGREES.swash },
  { id: 'cyclicLimit', key: 'mixer_input.SR.max', min: 6, max: MAX_HOLD_DEGREES.swash },
  { id: 'totalLimit', key: 'swash_pitch_limit', min: 9, max: 30 },
] as const;

function createAdjustmentTask(...adjustments: Adjustment[]): Task {
  return { kind: 'adjustment', adjustments };
}

function getDegrees(context: WizardContext, key: SettingKey): number {
  return round(requireNumber(context, key) * SWASH_DEGREES_PER_COUNT, 1);
}

/** The factory has no total limit, so its presence means that the limits have been chosen. */
function listLimitFields(context: WizardContext): Field[] {
  const hasLimits = requireNumber(context, 'swash_pitch_limit') > 0;
  return LIMITS.map(({ id, key, min, max }) => ({
    kind: 'number',
    id,
    min,
    max,
    decimalCount: 1,
    unit: '°',
    defaultAnswer: String(hasLimits ? getDegrees(context, key) : getSizeExample(context)[id]),
    isTransient: true,
  }));
}

function getLimitValues(context: WizardContext): SettingValues {
  const [collective = 0, cyclic = 0, total = 0] = LIMITS.map(({ id, key }) => {
    const degrees = getNumberAnswer(context, id);
    // An unchanged answer keeps the exact value, which the field shows rounded.
    if (degrees === getDegrees(context, key)) return requireNumber(context, key);
    return Math.round(degrees / SWASH_DEGREES_PER_COUNT);
  });
  const hasFactoryTailLimit =
    hasServoTail(context) &&
    requireNumber(context, 'swash_pitch_limit') === 0 &&
    requireNumber(context, 'mixer_input.SY.max') === FACTORY_LIMIT;
  return {
    ...mapValues(getLinkedLimitFactors('collective'), (factor) => factor * collective),
    ...mapValues(getLinkedLimitFactors('roll'), (factor) => factor * cyclic),
    swash_pitch_limit: total,
    ...(hasFactoryTailLimit && {
      'mixer_input.SY.min': -INITIAL_TAIL_LIMIT,
      'mixer_input.SY.max': INITIAL_TAIL_LIMIT,
    }),
  };
}

export const SWASH_QUESTIONS: readonly Question[] = [
  {
    name: 'rollDirection',
    getTask: (context) => createDirectionTask(context, 'roll', ['right', 'left']),
  },
  {
    name: 'pitchDirection',
    getTask: (context) => createDirectionTask(context, 'pitch', ['forward', 'back']),
  },
  { name: 'bladesOn', listFields: () => createConfirmations('gaugeMotorUnplugged', 'bladesOn') },
  {
    name: 'collectiveDirection',
    getTask: (context) => createDirectionTask(context, 'collective', ['up', 'down']),
  },
  {
    name: 'swashLevel',
    getTask: (context) =>
      createAdjustmentTask(
        createTrim(context, 'roll', { id: 'sideways', scale: 'leftRight', key: 'swash_roll_trim' }),
        createTrim(context, 'pitch', {
          id: 'lengthways',
          scale: 'backForward',
          key: 'swash_pitch_trim',
        }),
        createTrim(context, 'collective', {
          id: 'height',
          scale: 'lessMore',
          key: 'swash_collective_trim',
        }),
      ),
  },
  {
    name: 'collectiveCalibration',
    getTask: () => ({ kind: 'calibration', calibrationKind: 'collective' }),
  },
  {
    name: 'cyclicCalibration',
    getTask: () => ({ kind: 'calibration', calibrationKind: 'cyclic' }),
  },
  {
    name: 'limits',
    listFields: listLimitFields,
    findProblem: (context) =>
      getNumberAnswer(context, 'totalLimit') > getNumberAnswer(context, 'collectiveLimit')
        ? null
        : 'totalLimitLow',
    getValues: getLimitValues,
  },
  {
    name: 'collectiveLimit',
    getTask: (context) =>
      createAdjustmentTask(
        createSwashLimit(context, 'top', 'collective', 1),
        createSwashLimit(context, 'bottom', 'collective', -1),
      ),
  },
  {
    name: 'cyclicLimit',
    getTask: (context) =>
      createAdjustmentTask(
        createSwashLimit(context, 'right', 'roll', 1),
        createSwashLimit(context, 'left', 'roll', -1),
        createSwashLimit(context, 'forward', 'pitch', 1),
        createSwashLimit(context, 'back', 'pitch', -1),
      ),
  },
  {
    name: 'totalLimit',
    getTask: (context) =>
      createAdjustmentTask(
        createCorner(context, 'topForward', { collective: 1, cyclic: 1 }),
        createCorner(context, 'topBack', { collective: 1, cyclic: -1 }),
        createCorner(context, 'bottomForward', { collective: -1, cyclic: 1 }),
        createCorner(context, 'bottomBack', { collective: -1, cyclic: -1 }),
      ),
  },
  {
    name: 'tailDirection',
    isAsked: hasServoTail,
    // The hold turns the nose left: the tail swings right, to where its leading edges point.
    getTask: (context) => createDirectionTask(context, 'tail', ['right', 'left']),
  },
  {
    name: 'tailCentre',
    isAsked: hasServoTail,
    getTask: (context) =>
      createAdjustmentTask(
        createTrim(context, 'tail', { id: 'centre', scale: 'leftRight', key: 'tail_center_trim' }),
      ),
  },
  {
    name: 'tailCalibration',
    isAsked: hasServoTail,
    getTask: () => ({ kind: 'calibration', calibrationKind: 'tail' }),
  },
  {
    name: 'tailLimit',
    isAsked: hasServoTail,
    getTask: (context) =>
      createAdjustmentTask(createTailLimit(context, 1), createTailLimit(context, -1)),
  },
  {
    name: 'tailIdle',
    isAsked: hasMotorTail,
    listFields: (context) => [
      {
        kind: 'number',
        id: 'tailIdle',
        min: 0,
        max: 25,
        decimalCount: 1,
        unit: '%',
        defaultAnswer: String(
          requireNumber(context, 'tail_motor_idle') / TAIL_IDLE_COUNTS_PER_PERCENT ||
            DEFAULT_TAIL_IDLE_PERCENT,
        ),
      },
    ],
    getValues: (context) => ({
      'mixer_input.SY.rate': FULL_RATE,
      tail_motor_idle: Math.round(
        getNumberAnswer(context, 'tailIdle') * TAIL_IDLE_COUNTS_PER_PERCENT,
      ),
    }),
  },
];
