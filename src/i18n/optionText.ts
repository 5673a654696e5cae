import type { settingOptions } from './en/settings/settingOptions';
import { i18n } from './i18n';

export type OptionListId = keyof typeof settingOptions;

/** Returns the pilot's name for the firmware's `optionName`, or `optionName` if it has none. */
export function getOptionText(listId: OptionListId, optionName: string): string {
  return i18n.t(`settingOptions.${listId}.${optionName}`, { defaultValue: optionName });
}
