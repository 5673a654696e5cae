import { round } from 'es-toolkit';
import type { ServoTypeId } from '../bench/servoTypes';
import { parseTypedNumber, type NumberField } from '../parseTypedNumber';
import type { Direction } from '../radio/boardMounting';
import type { SettingKey } from '../settings/settingValues';
import type { Answers, WizardContext } from './wizardContext';

export type FieldId =
  | ConfirmationId
  | ('name' | 'bladeLength' | 'power' | 'boardTop' | 'boardArrow')
  | ('swashLayout' | 'rotorDirection' | 'tailType')
  | ('swashServoType' | 'tailServoType' | 'servoMotion' | 'measuresThrow')
  | ('collectiveLimit' | 'cyclicLimit' | 'totalLimit' | 'tailIdle')
  | ('escSignal' | 'rpmSource' | 'poleCount' | 'tailPoleCount')
  | ('pinion' | 'mainGear' | 'tailPulley' | 'drivingPulley')
  | ('escProtocol' | 'escPort' | 'cellCount' | 'capacity' | 'governor' | 'headSpeed')
  | ('receiverProtocol' | 'receiverPort' | 'isInverted' | 'isHalfDuplex' | 'bankSwitch')
  | ('flyingStyle' | 'bladePitch' | 'usesRescue' | 'rescueFlips');

type ConfirmationId =
  | ('bladesOff' | 'motorUnplugged' | 'servosUnplugged' | 'overwrite' | 'servosPlugged')
  | ('gaugeMotorUnplugged' | 'bladesOn' | 'bladesOffAgain' | 'escTaught' | 'rescueUnderstood')
  | ('runBladesOff' | 'motorStill' | 'rotorTurns' | 'headSpeedAgrees' | 'tailMotorResponds')
  | 'motorStops';

/** Options that need a description. */
export type ChoiceId =
  | ServoTypeId
  | ('CP120' | 'CP135' | 'CP140' | 'servoTail' | 'motorTail' | 'rotary' | 'linear')
  | ('PWM' | 'DSHOT300' | 'rpmWire' | 'dshotRpm' | 'noRpm' | 'controller' | 'external')
  | ('threePositions' | 'twoPositions' | 'noSwitch');

/** Options of a word or two. */
export type SegmentId =
  | Direction
  | ('yes' | 'no' | 'electric' | 'nitro' | 'CW' | 'CCW' | 'learning' | 'sport' | 'threeD');

interface FieldBase {
  readonly id: FieldId;
  /** 0-based, for a field that is asked once per bank. */
  readonly bank?: number;
  readonly defaultAnswer?: string;
  /** The answer is dropped on leaving the question: it is asked again, or read from the controller. */
  readonly isTransient?: boolean;
}

export type Field = FieldBase &
  (
    | { readonly kind: 'confirmation' }
    | { readonly kind: 'text'; readonly maxLength: number }
    | ({ readonly kind: 'number'; readonly example?: number } & NumberField)
    | { readonly kind: 'choice'; readonly options: readonly ChoiceId[] }
    | { readonly kind: 'segments'; readonly options: readonly SegmentId[] }
    /** The options are the firmware's names for values of `key`. */
    | { readonly kind: 'setting'; readonly key: SettingKey; readonly options: readonly string[] }
    /** The options are serial port identifiers. */
    | { readonly kind: 'port'; readonly options: readonly string[] }
  );

export const CONFIRMED = 'yes';

const PRINTABLE_ASCII = /^[\x20-\x7e]+$/;

export function getAnswerId({ id, bank }: Pick<Field, 'id' | 'bank'>): string {
  return bank === undefined ? id : `${id}@${bank}`;
}

export function getAnswer(context: WizardContext, id: FieldId, bank?: number): string | undefined {
  return context.answers[getAnswerId({ id, bank })];
}

export function getNumberAnswer(context: WizardContext, id: FieldId, bank?: number): number {
  const value = Number(getAnswer(context, id, bank));
  if (!Number.isFinite(value)) throw new Error(`Field id=${id} has no numeric answer`);
  return value;
}

/** Returns what the field shows: the builder's answer, or else its default. */
export function getFieldText(field: Field, answers: Answers): string {
  return answers[getAnswerId(field)] ?? field.defaultAnswer ?? '';
}

/** Returns the answer in its canonical form, or null if it is missing or invalid. */
export function parseAnswer(field: Field, text: string): string | null {
  switch (field.kind) {
    case 'confirmation':
      return text === CONFIRMED ? text : null;
    case 'text':
      return PRINTABLE_ASCII.test(text.trim()) && text.trim().length <= field.maxLength
        ? text.trim()
        : null;
    case 'number': {
      const parsed = parseTypedNumber(text, field);
      if (parsed.status !== 'valid') return null;
      const { value } = parsed;
      const isValid =
        value >= field.min && value <= field.max && round(value, field.decimalCount) === value;
      return isValid ? String(value) : null;
    }
    default:
      return field.options.some((option) => option === text) ? text : null;
  }
}

/** Returns `answers` with every field in its canonical form, or null if one is invalid. */
export function resolveAnswers(fields: readonly Field[], answers: Answers): Answers | null {
  const resolvedAnswers = { ...answers };
  for (const field of fields) {
    const answer = parseAnswer(field, getFieldText(field, answers));
    if (answer === null) return null;
    resolvedAnswers[getAnswerId(field)] = answer;
  }
  return resolvedAnswers;
}

export function createConfirmations(...ids: readonly ConfirmationId[]): Field[] {
  return ids.map((id) => ({ kind: 'confirmation', id, isTransient: true }));
}

export function createYesNoField(id: FieldId, isYesByDefault?: boolean): Field {
  const field = { kind: 'segments', id, options: ['yes', 'no'] } as const;
  if (isYesByDefault === undefined) return field;
  return { ...field, defaultAnswer: isYesByDefault ? 'yes' : 'no' };
}

export function createIntegerField(id: FieldId, min: number, max: number, unit = '') {
  return { kind: 'number', id, min, max, decimalCount: 0, unit } as const;
}
