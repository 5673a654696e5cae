import type { SettingDef } from './settingDef';
import type { SettingValue } from './settingValues';
import { getOptionName, getOptionValue, toDisplayValue, toWireValue } from './valueConversion';

export type CliValue = number | string;

/** How the firmware's CLI prints a wire value. */
type CliFormat = 'integer' | 'label' | 'onOff' | 'text' | 'baudRate' | 'pulse';

const EMPTY_TEXT = '-';
const ON_OFF_LABELS = ['OFF', 'ON'];
const INTEGER_PATTERN = /^[+-]?\d+$/;

const BAUD_RATE_KEY_PATTERN = /^serial\.\d+\.\w+_baud$/;
const PULSE_KEY_PATTERN = /^(aux|adjfunc)\.\d+\.\w+_(start|end)$/;
/** These have options, but the CLI prints their numbers. */
const NUMBERED_OPTION_KEY_PATTERN = /\]$|^(aux|adjfunc)\.|^gyro_rpm_notch_preset$/;

function getCliFormat({ key, type }: SettingDef): CliFormat {
  if (type === 'text') return 'text';
  if (type === 'bool') return 'onOff';
  if (BAUD_RATE_KEY_PATTERN.test(key)) return 'baudRate';
  if (PULSE_KEY_PATTERN.test(key)) return 'pulse';
  return type === 'enum' && !NUMBERED_OPTION_KEY_PATTERN.test(key) ? 'label' : 'integer';
}

/** A value without a label stays a number. */
export function formatCliValue(def: SettingDef, value: SettingValue): CliValue {
  if (typeof value === 'string') return value === '' ? EMPTY_TEXT : value;
  switch (getCliFormat(def)) {
    case 'onOff':
      return ON_OFF_LABELS[value] ?? value;
    case 'label':
      return getOptionName(def, value) ?? value;
    case 'baudRate':
      return Number(getOptionName(def, value) ?? value);
    case 'pulse':
      return toDisplayValue(def, value);
    default:
      return value;
  }
}

/** Returns the wire value, or undefined for an unknown label or a number that is not an integer. */
export function parseCliValue(def: SettingDef, cliValue: CliValue): SettingValue | undefined {
  const text = String(cliValue);
  const integer = INTEGER_PATTERN.test(text.trim()) ? Number(text) : undefined;
  switch (getCliFormat(def)) {
    case 'text':
      return text === EMPTY_TEXT ? '' : text;
    case 'onOff': {
      const index = ON_OFF_LABELS.indexOf(text.toUpperCase());
      return index < 0 ? undefined : index;
    }
    case 'label':
    case 'baudRate':
      return getOptionValue(def, text);
    case 'pulse':
      return integer === undefined ? undefined : toWireValue(def, integer);
    case 'integer':
      return integer;
  }
}
