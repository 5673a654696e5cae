import type { ApiVersion } from '../domain/apiVersion';
import { getCatalog } from '../domain/settings/catalog';
import { resolveSettingDef } from '../domain/settings/resolveSettingDef';
import type { SettingChange, SettingValue, SettingValues } from '../domain/settings/settingValues';
import { i18n } from './i18n';
import { getSettingText } from './settingText';
import { formatSettingValue } from './settingValueText';

export interface ChangeContext {
  readonly apiVersion: ApiVersion;
  /** All values before the change. A value's unit can depend on others, such as `rates_type`. */
  readonly oldValues: SettingValues;
  /** All values after the change. */
  readonly newValues: SettingValues;
}

export interface ChangeDescription {
  readonly label: string;
  readonly term: string;
  /** Null for a global setting. */
  readonly bankLabel: string | null;
  readonly oldText: string;
  readonly newText: string;
}

/** Returns the texts of one row of a diff. */
export function describeChange(
  { key, bank, oldValue, newValue }: SettingChange,
  { apiVersion, oldValues, newValues }: ChangeContext,
): ChangeDescription {
  const def = getCatalog(apiVersion).get(key);
  const formatValue = (value: SettingValue, values: SettingValues) =>
    def
      ? formatSettingValue(resolveSettingDef(def, values, bank, apiVersion), value)
      : String(value);

  // If the change of rates type gives the value another meaning, only the general label fits both.
  const newText = getSettingText(key, newValues, bank);
  const hasSameMeaning = getSettingText(key, oldValues, bank).label === newText.label;
  const { label, term } = hasSameMeaning ? newText : getSettingText(key);

  return {
    label,
    term,
    bankLabel:
      bank === null
        ? null
        : i18n.t(`settingWords.bank.${def?.bankKind ?? 'pid'}`, { number: bank + 1 }),
    oldText: formatValue(oldValue, oldValues),
    newText: formatValue(newValue, newValues),
  };
}
