import { range } from 'es-toolkit';
import { FACTORY_MIXER_RATE } from '../bench/calibration';
import {
  SERVO_TYPE_IDS,
  SWASH_SERVO_NUMBERS,
  TAIL_SERVO_NUMBER,
  type ServoTypeId,
} from '../bench/servoTypes';
import { getAnswer, getNumberAnswer } from './field';
import { requireNumber, type WizardContext } from './wizardContext';

export const FACTORY_SERVO_CENTRE_US = 1500;

const MAX_SWITCH_BANK_COUNT = 3;

/** Values that have flown on helicopters of the size. Angles are in degrees. */
interface SizeExample {
  readonly maxBladeLengthMm: number;
  readonly headSpeedRpm: number;
  readonly collectiveLimit: number;
  readonly cyclicLimit: number;
  readonly totalLimit: number;
}

const SMALL_LIMITS = { collectiveLimit: 14, cyclicLimit: 11, totalLimit: 21 };
const LARGE_LIMITS = { collectiveLimit: 13.5, cyclicLimit: 12, totalLimit: 22 };
const LARGEST_EXAMPLE = { maxBladeLengthMm: Infinity, headSpeedRpm: 1800, ...LARGE_LIMITS };
const SIZE_EXAMPLES: readonly SizeExample[] = [
  { maxBladeLengthMm: 280, headSpeedRpm: 4200, ...SMALL_LIMITS },
  { maxBladeLengthMm: 500, headSpeedRpm: 2800, ...SMALL_LIMITS },
  { maxBladeLengthMm: 620, headSpeedRpm: 2300, ...LARGE_LIMITS },
];

export function getSizeExample(context: WizardContext): SizeExample {
  const lengthMm = getNumberAnswer(context, 'bladeLength');
  return SIZE_EXAMPLES.find((example) => lengthMm <= example.maxBladeLengthMm) ?? LARGEST_EXAMPLE;
}

/** True unless everything that a setup always changes is still at its factory value. */
export function isConfigured(context: WizardContext): boolean {
  return (
    Math.abs(requireNumber(context, 'mixer_input.SC.rate')) !== FACTORY_MIXER_RATE ||
    requireNumber(context, 'servo.1.mid') !== FACTORY_SERVO_CENTRE_US ||
    requireNumber(context, 'aux.0.range_start') < requireNumber(context, 'aux.0.range_end')
  );
}

export function hasMotorTail(context: WizardContext): boolean {
  return getAnswer(context, 'tailType') === 'motorTail';
}

export function hasServoTail(context: WizardContext): boolean {
  return !hasMotorTail(context);
}

export function isElectric(context: WizardContext): boolean {
  return getAnswer(context, 'power') !== 'nitro';
}

/** Returns the data-sheet type of each fitted servo, by servo number. */
export function getDeclaredServoTypes(context: WizardContext): Record<number, ServoTypeId> {
  const servoNumbers = [
    ...SWASH_SERVO_NUMBERS,
    ...(hasServoTail(context) ? [TAIL_SERVO_NUMBER] : []),
  ];
  return Object.fromEntries(
    servoNumbers.flatMap((servoNumber) => {
      const fieldId = servoNumber === TAIL_SERVO_NUMBER ? 'tailServoType' : 'swashServoType';
      const typeId = SERVO_TYPE_IDS.find((id) => id === getAnswer(context, fieldId));
      return typeId ? [[servoNumber, typeId] as const] : [];
    }),
  );
}

/** Returns the PID banks that a three-position switch reaches. */
export function listFirstPidBanks({ status }: WizardContext): number[] {
  return range(Math.min(MAX_SWITCH_BANK_COUNT, status.bankCounts.pid));
}

export function getBankPositionCount(context: WizardContext): number {
  const answer = getAnswer(context, 'bankSwitch');
  if (answer === 'noSwitch') return 1;
  return answer === 'twoPositions' ? 2 : MAX_SWITCH_BANK_COUNT;
}
