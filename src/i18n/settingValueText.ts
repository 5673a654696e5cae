import { parseTableKey } from '../domain/settings/pages/keyPattern';
import type { SettingDef } from '../domain/settings/settingDef';
import type { SettingValue } from '../domain/settings/settingValues';
import { i18n } from './i18n';
import { findOptionListId } from './optionLists';
import { getOptionText } from './optionText';

const MINUS_SIGN = '−';

/** Returns the pilot's name for a wire value of an `enum` setting. */
export function getOptionLabel(def: SettingDef, value: number): string {
  const option = def.options.find((candidate) => candidate.value === value);
  if (!option) return i18n.t('settingWords.unknownOption', { value });

  const listId = findOptionListId(parseTableKey(def.key)?.pattern ?? def.key);
  return listId ? getOptionText(listId, option.name) : option.name;
}

/** Returns a wire value in display units, without the unit. */
export function formatSettingNumber(def: SettingDef, value: number): string {
  const displayValue = value * def.scale + def.offset;
  const magnitude = Math.abs(displayValue).toFixed(def.decimalCount);
  return displayValue < 0 && Number(magnitude) > 0 ? MINUS_SIGN + magnitude : magnitude;
}

/** Returns a wire value as the pilot reads it: `420 °/s`, `On` or `Electric`. */
export function formatSettingValue(def: SettingDef, value: SettingValue): string {
  if (typeof value === 'string') return value === '' ? i18n.t('settingWords.noText') : value;
  if (def.type === 'bool') return i18n.t(value === 0 ? 'settingWords.off' : 'settingWords.on');
  if (def.type === 'enum') return getOptionLabel(def, value);

  const separator = def.unit === '' || def.unit === '°' ? '' : ' ';
  return formatSettingNumber(def, value) + separator + def.unit;
}
