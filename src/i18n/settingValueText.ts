import { uniq } from 'es-toolkit';
import { API_VERSIONS } from '../domain/apiVersion';
import { listSerialFunctions } from '../domain/settings/identifiers/serialPorts';
import { getKeyPattern } from '../domain/settings/pages/keyPattern';
import type { SettingDef } from '../domain/settings/settingDef';
import type { SettingValue } from '../domain/settings/settingValues';
import { getOptionName, toDisplayValue } from '../domain/settings/valueConversion';
import { formatDecimal, formatQuantity } from './formatQuantity';
import { i18n } from './i18n';
import { findOptionListId } from './optionLists';
import { getOptionText } from './optionText';
import { getSettingText } from './settingText';

/** Pulse widths and gains stay ungrouped, as a transmitter shows them. */
const GROUPED_UNITS = ['rpm', 'mAh'];
const UNSPACED_UNITS = ['', '°', '%'];
const SERVO_REVERSED_BIT = 0;
const SERVO_GEOMETRY_BIT = 1;

function isBitSet(mask: number, bit: number): boolean {
  return (mask & (1 << bit)) !== 0;
}

function formatServoFlags(flags: number): string {
  const words = i18n.t('settingWords.servoFlags', { returnObjects: true });
  const direction = isBitSet(flags, SERVO_REVERSED_BIT) ? words.reversed : words.normal;
  const parts = isBitSet(flags, SERVO_GEOMETRY_BIT) ? [direction, words.geometry] : [direction];
  return parts.join(i18n.t('settingWords.listSeparator'));
}

/** A bit has the same meaning on every API version that has it. */
function formatPortFunctions(functionMask: number): string {
  if (functionMask === 0) return i18n.t('settingWords.none');
  const names = API_VERSIONS.flatMap(listSerialFunctions)
    .filter(({ bit }) => isBitSet(functionMask, bit))
    .map(({ name }) => getOptionText('portFunction', name));
  return names.length > 0
    ? uniq(names).join(i18n.t('settingWords.listSeparator'))
    : i18n.t('settingWords.unknownOption', { value: functionMask });
}

/** Returns the pilot's name for a wire value of an `enum` setting. */
export function getOptionLabel(def: SettingDef, value: number): string {
  const optionName = getOptionName(def, value);
  if (optionName === undefined) return i18n.t('settingWords.unknownOption', { value });

  const listId = findOptionListId(getKeyPattern(def.key));
  return listId ? getOptionText(listId, optionName) : optionName;
}

/** Returns a wire value in display units, without the unit. */
export function formatSettingNumber(def: SettingDef, value: number): string {
  const format = GROUPED_UNITS.includes(def.unit) ? formatQuantity : formatDecimal;
  return format(toDisplayValue(def, value), def.decimalCount);
}

/** Returns the name of a number that is not a quantity, such as a cell count of 0. */
export function findValueName(def: SettingDef, value: number): string | undefined {
  return getSettingText(def.key).valueNames?.[value];
}

/** Returns a wire value as the pilot reads it: `420 °/s`, `On` or `Electric governor`. */
export function formatSettingValue(def: SettingDef, value: SettingValue): string {
  if (typeof value === 'string') return value === '' ? i18n.t('settingWords.noText') : value;
  if (def.type === 'bool') return i18n.t(value === 0 ? 'settingWords.off' : 'settingWords.on');
  if (def.type === 'enum') return getOptionLabel(def, value);

  const valueName = findValueName(def, value);
  if (valueName !== undefined) return valueName;

  const keyPattern = getKeyPattern(def.key);
  if (keyPattern === 'servo.*.flags') return formatServoFlags(value);
  if (keyPattern === 'serial.*.function_mask') return formatPortFunctions(value);

  const separator = UNSPACED_UNITS.includes(def.unit) ? '' : ' ';
  return formatSettingNumber(def, value) + separator + def.unit;
}
