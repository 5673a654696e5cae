import { RATES_TYPE_KEY } from '../../domain/rates/rateProfile';
import { getCatalog } from '../../domain/settings/catalog';
import type { PendingEdit } from '../../domain/settings/pendingEdit';
import { resolveSettingDef } from '../../domain/settings/resolveSettingDef';
import type { SettingDef } from '../../domain/settings/settingDef';
import {
  formatAddressId,
  getNumber,
  type SettingKey,
  type SettingValue,
} from '../../domain/settings/settingValues';
import { getSettingText } from '../../i18n/settingText';
import { formatSettingValue } from '../../i18n/settingValueText';
import { useEdit, useSavedValue } from '../../state/edits/edits';
import { isEditable } from '../../state/openModel';
import { getDisplayedValues, useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { useOptionalSettingsPage } from './settingsPageContext';
import { useSettingsEditor } from './useSettingsEditor';

export interface Setting {
  /** With the units and limits that follow from the other values and edits. */
  readonly def: SettingDef;
  /** With the units and limits that follow from the saved values. */
  readonly savedDef: SettingDef;
  readonly text: ReturnType<typeof getSettingText>;
  /** The edited value if there is one, or else `savedValue`. */
  readonly value: SettingValue;
  readonly valueText: string;
  readonly savedValue: SettingValue;
  readonly edit: PendingEdit | undefined;
  readonly isLocked: boolean;
  readonly setValue: (value: SettingValue) => void;
}

/**
 * Subscribes to one setting. Returns undefined if the controller lacks it or it has not been read.
 * For a per-bank setting, `bank` defaults to the page's.
 */
export function useSetting(key: SettingKey, bank?: number): Setting | undefined {
  const openModel = useOpenModel();
  const { apiVersion } = openModel.model;
  const pageBank = useOptionalSettingsPage()?.bank;
  const catalogDef = getCatalog(apiVersion).get(key);
  const address = { key, bank: catalogDef?.bankKind ? (bank ?? pageBank ?? null) : null };

  const { isLocked, editValues } = useSettingsEditor();
  const savedValue = useSavedValue(address);
  const pendingEdit = useEdit(address);
  const { def, value } = useEditedValues((values) => ({
    def: catalogDef && resolveSettingDef(catalogDef, values, address.bank, apiVersion),
    value: values[formatAddressId(address)],
    // The labels of the rates depend on the type, even where the units do not.
    ratesType: getNumber(values, RATES_TYPE_KEY, address.bank),
  }));
  if (!catalogDef || !def || value === undefined || savedValue === undefined) return undefined;

  const savedValues = openModel.valuesStore.getState().values;
  const edit = isEditable(openModel) ? pendingEdit : undefined;
  return {
    def,
    savedDef: resolveSettingDef(catalogDef, savedValues, address.bank, apiVersion),
    text: getSettingText(key, getDisplayedValues(openModel), address.bank),
    value,
    valueText: formatSettingValue(def, value),
    savedValue,
    edit,
    isLocked,
    setValue: (newValue) => editValues({ [formatAddressId(address)]: newValue }),
  };
}
