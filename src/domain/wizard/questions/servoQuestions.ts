import { round } from 'es-toolkit';
import { MAX_HOLD_DEGREES, SERVO_FULL_SCALE_DEGREES } from '../../bench/holdTarget';
import {
  getServoTypeValues,
  isPulseSuitable,
  MAX_CENTRE_TRIM_US,
  SERVO_FLAGS,
  SERVO_TYPE_IDS,
  SERVO_TYPES,
  SWASH_SERVO_NUMBERS,
  TAIL_SERVO_NUMBER,
  type ServoTypeId,
} from '../../bench/servoTypes';
import type { SettingValues } from '../../settings/settingValues';
import type { Adjustment } from '../adjustment';
import { createConfirmations, createYesNoField, getAnswer } from '../field';
import { FACTORY_SERVO_CENTRE_US, getDeclaredServoTypes, hasServoTail } from '../helicopter';
import type { Question, Task } from '../question';
import { mergeValues, requireNumber, type WizardContext } from '../wizardContext';

const DIRECTION_TEST_DEGREES = 20;
const THROW_TEST_DEGREES = 30;
/** One step turns the arm by 0.2°. */
const STEPS_PER_FULL_SCALE = 250;
const STEPS_PER_LIMIT_STEP = 5;
const MIN_SCALE_FACTOR = 0.5;
const MAX_SCALE_FACTOR = 1.5;

function listDeclaredServos(context: WizardContext) {
  return Object.entries(getDeclaredServoTypes(context)).map(([servoNumber, typeId]) => ({
    servoNumber: Number(servoNumber),
    typeId,
  }));
}

function getServoType(context: WizardContext, servoNumber: number) {
  const typeId = getDeclaredServoTypes(context)[servoNumber];
  if (!typeId) throw new Error(`No type has been declared for servoNumber=${servoNumber}`);
  return SERVO_TYPES[typeId];
}

function hasFlag(context: WizardContext, servoNumber: number, flag: number): boolean {
  return (requireNumber(context, `servo.${servoNumber}.flags`) & flag) !== 0;
}

/** True if the centre, rate, limits and scales are all safe for the type. */
function suitsType(context: WizardContext, servoNumber: number, typeId: ServoTypeId): boolean {
  const { travelUs, scaleUs } = SERVO_TYPES[typeId];
  const getSize = (column: string) =>
    Math.abs(requireNumber(context, `servo.${servoNumber}.${column}`));
  return (
    isPulseSuitable(typeId, getSize('mid'), getSize('rate')) &&
    Math.max(getSize('min'), getSize('max')) <= travelUs &&
    Math.max(getSize('rneg'), getSize('rpos')) <= MAX_SCALE_FACTOR * scaleUs
  );
}

/** A servo that is already set up for its type keeps its trims. */
function getTypeValues(context: WizardContext): SettingValues {
  const hasTrims = (servoNumber: number, typeId: ServoTypeId) =>
    suitsType(context, servoNumber, typeId) &&
    requireNumber(context, `servo.${servoNumber}.mid`) !== FACTORY_SERVO_CENTRE_US;
  return mergeValues(
    listDeclaredServos(context)
      .filter(({ servoNumber, typeId }) => !hasTrims(servoNumber, typeId))
      .map(({ servoNumber, typeId }) => getServoTypeValues(servoNumber, typeId)),
  );
}

function getGeometryValues(context: WizardContext): SettingValues {
  const { geometryCorrection } = SERVO_FLAGS;
  const newFlag = getAnswer(context, 'servoMotion') === 'rotary' ? geometryCorrection : 0;
  const keys = SWASH_SERVO_NUMBERS.map((servoNumber) => `servo.${servoNumber}.flags`);
  return Object.fromEntries(
    keys.map((key) => [key, (requireNumber(context, key) & ~geometryCorrection) | newFlag]),
  );
}

function getDirectionTask(context: WizardContext, servoNumber: number): Task {
  const key = `servo.${servoNumber}.flags`;
  return {
    kind: 'observation',
    expected: 'up',
    opposite: 'down',
    cause: { target: { kind: 'servo', servoNumber, degrees: DIRECTION_TEST_DEGREES } },
    remedy: { values: { [key]: requireNumber(context, key) ^ SERVO_FLAGS.reversed } },
  };
}

function getCentreTask(context: WizardContext, servoNumber: number): Task {
  const { centreUs, scaleUs } = getServoType(context, servoNumber);
  const sign = hasFlag(context, servoNumber, SERVO_FLAGS.reversed) ? -1 : 1;
  const adjustment: Adjustment = {
    id: 'centre',
    target: { kind: 'servo', servoNumber, degrees: 0 },
    subject: 'centre',
    scale: servoNumber === TAIL_SERVO_NUMBER ? 'lessMore' : 'downUp',
    key: `servo.${servoNumber}.mid`,
    stepSize: (sign * scaleUs) / STEPS_PER_FULL_SCALE,
    min: centreUs - MAX_CENTRE_TRIM_US,
    max: centreUs + MAX_CENTRE_TRIM_US,
  };
  return { kind: 'adjustment', adjustments: [adjustment] };
}

/** Geometry correction also bends a hold, so a corrected servo needs a larger command. */
function getThrowTestDegrees(context: WizardContext, servoNumber: number): number {
  if (!hasFlag(context, servoNumber, SERVO_FLAGS.geometryCorrection)) return THROW_TEST_DEGREES;
  const getSine = (degrees: number) => Math.sin((degrees * Math.PI) / 180);
  const fraction = getSine(THROW_TEST_DEGREES) / getSine(SERVO_FULL_SCALE_DEGREES);
  return round(fraction * SERVO_FULL_SCALE_DEGREES, 1);
}

/** `armSign` is 1 for the upper half of the arm's travel and −1 for the lower. */
function listThrowAdjustments(context: WizardContext, servoNumber: number, armSign: number) {
  const { scaleUs, travelUs } = getServoType(context, servoNumber);
  const pulseSign = hasFlag(context, servoNumber, SERVO_FLAGS.reversed) ? -armSign : armSign;
  const stepUs = scaleUs / STEPS_PER_FULL_SCALE;
  const createTarget = (degrees: number) =>
    ({ kind: 'servo', servoNumber, degrees: armSign * degrees }) as const;
  const limitsUs = [pulseSign * MIN_SCALE_FACTOR * scaleUs, pulseSign * travelUs];

  const scale: Adjustment = {
    id: armSign > 0 ? 'up30' : 'down30',
    target: createTarget(getThrowTestDegrees(context, servoNumber)),
    subject: 'throw',
    scale: 'lessMore',
    key: `servo.${servoNumber}.${pulseSign > 0 ? 'rpos' : 'rneg'}`,
    stepSize: stepUs,
    min: MIN_SCALE_FACTOR * scaleUs,
    max: MAX_SCALE_FACTOR * scaleUs,
  };
  const limit: Adjustment = {
    id: armSign > 0 ? 'top' : 'bottom',
    target: createTarget(MAX_HOLD_DEGREES.servo),
    subject: 'limit',
    scale: 'lessMore',
    key: `servo.${servoNumber}.${pulseSign > 0 ? 'max' : 'min'}`,
    stepSize: pulseSign * STEPS_PER_LIMIT_STEP * stepUs,
    min: Math.min(...limitsUs),
    max: Math.max(...limitsUs),
  };
  return { scale, limit };
}

function getThrowTask(context: WizardContext, servoNumber: number): Task {
  const upper = listThrowAdjustments(context, servoNumber, 1);
  const lower = listThrowAdjustments(context, servoNumber, -1);
  return { kind: 'adjustment', adjustments: [upper.scale, lower.scale, upper.limit, lower.limit] };
}

export const SERVO_QUESTIONS: readonly Question[] = [
  {
    name: 'swashServoType',
    listFields: () => [{ kind: 'choice', id: 'swashServoType', options: SERVO_TYPE_IDS }],
  },
  {
    name: 'tailServoType',
    isAsked: hasServoTail,
    listFields: () => [{ kind: 'choice', id: 'tailServoType', options: SERVO_TYPE_IDS }],
  },
  {
    name: 'servoMotion',
    listFields: () => [{ kind: 'choice', id: 'servoMotion', options: ['rotary', 'linear'] }],
    getValues: (context) => ({ ...getTypeValues(context), ...getGeometryValues(context) }),
  },
  {
    name: 'plugServos',
    listFields: (context) =>
      hasSafeServoPulses(context) ? createConfirmations('servosPlugged') : [],
    findProblem: (context) => (hasSafeServoPulses(context) ? null : 'servoTypeMismatch'),
  },
  ...SWASH_SERVO_NUMBERS.map((servoNumber): Question => ({
    name: 'servoDirection',
    servoNumber,
    getTask: (context) => getDirectionTask(context, servoNumber),
  })),
  ...SWASH_SERVO_NUMBERS.map((servoNumber): Question => ({
    name: 'servoCentre',
    servoNumber,
    getTask: (context) => getCentreTask(context, servoNumber),
  })),
  {
    name: 'tailLever',
    isAsked: hasServoTail,
    getTask: (context) => getCentreTask(context, TAIL_SERVO_NUMBER),
  },
  {
    name: 'measuresThrow',
    isAsked: (context) => getAnswer(context, 'servoMotion') === 'rotary',
    listFields: () => [createYesNoField('measuresThrow', false)],
  },
  ...SWASH_SERVO_NUMBERS.map((servoNumber): Question => ({
    name: 'servoThrow',
    servoNumber,
    isAsked: (context) =>
      getAnswer(context, 'servoMotion') === 'rotary' &&
      getAnswer(context, 'measuresThrow') === 'yes',
    getTask: (context) => getThrowTask(context, servoNumber),
  })),
];

function hasSafeServoPulses(context: WizardContext): boolean {
  return listDeclaredServos(context).every(({ servoNumber, typeId }) =>
    suitsType(context, servoNumber, typeId),
  );
}
