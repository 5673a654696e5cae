/** The field that the text was typed into, in display units. */
export interface NumberField {
  readonly min: number;
  readonly max: number;
  readonly decimalCount: number;
  readonly unit: string;
}

export type ParsedNumber =
  | { readonly status: 'valid'; readonly value: number }
  | { readonly status: 'empty' | 'invalid' }
  | { readonly status: 'ambiguous'; readonly decimalValue: number; readonly groupedValue: number };

const MINUS_SIGNS = /[\u2010-\u2015\u2212\uff0d]/g;
/** Arabic, Persian and full-width digits. The low four bits of each code are its value. */
const LOCAL_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const LOCAL_DECIMAL_SEPARATORS = /[\u066b\uff0c\uff0e]/g;
const SIGN_AND_DIGITS = /^([+-]?)\s*(.*)$/;
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Groups of three digits with one repeated separator, then an optional fraction: `12.500,5`. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function removeUnit(text: string, unit: string): string {
  const hasUnit = unit !== '' && text.toLowerCase().endsWith(unit.toLowerCase());
  return hasUnit ? text.slice(0, -unit.length).trim() : text;
}

function convertToAscii(text: string): string {
  return text
    .replace(MINUS_SIGNS, '-')
    .replace(LOCAL_DECIMAL_SEPARATORS, '.')
    .replace(LOCAL_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf));
}

function parseAsDecimal(digits: string): number | undefined {
  return DECIMAL_NUMBER.test(digits) ? Number(digits.replace(',', '.')) : undefined;
}

function parseAsGrouped(digits: string): number | undefined {
  const [, integerPart, , fraction = '0'] = GROUPED_NUMBER.exec(digits) ?? [];
  if (integerPart === undefined) return undefined;
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}

/** Text such as `1,950` is 1.95 in one locale and 1950 in another; the field's limits decide. */
function resolveAmbiguity(
  decimalValue: number,
  groupedValue: number,
  field: NumberField,
): ParsedNumber {
  const isInRange = (value: number) => value >= field.min && value <= field.max;
  const canBeDecimal = field.decimalCount > 0 && isInRange(decimalValue);
  const canBeGrouped = isInRange(groupedValue);
  if (canBeDecimal === canBeGrouped) return { status: 'ambiguous', decimalValue, groupedValue };
  return { status: 'valid', value: canBeDecimal ? decimalValue : groupedValue };
}

/**
 * Accepts a decimal point or comma, any minus sign, thousands separators and the field's unit,
 * whatever the phone's locale. The value is neither rounded nor clamped.
 */
export function parseTypedNumber(text: string, field: NumberField): ParsedNumber {
  const trimmedText = text.trim();
  if (trimmedText === '') return { status: 'empty' };

  const numberText = convertToAscii(removeUnit(trimmedText, field.unit));
  const [, sign, digits = ''] = SIGN_AND_DIGITS.exec(numberText) ?? [];
  const applySign = (value: number) => (sign === '-' && value !== 0 ? -value : value);
  const decimalValue = parseAsDecimal(digits);
  const groupedValue = parseAsGrouped(digits);

  if (decimalValue !== undefined && groupedValue !== undefined) {
    return resolveAmbiguity(applySign(decimalValue), applySign(groupedValue), field);
  }
  const value = decimalValue ?? groupedValue;
  return value === undefined ? { status: 'invalid' } : { status: 'valid', value: applySign(value) };
}
