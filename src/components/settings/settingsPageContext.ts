import { createContext, use } from 'react';
import type { View } from 'react-native';
import type { PageGroup } from '../../domain/settings/pages/pageGroups';
import type { SettingKey } from '../../domain/settings/settingValues';

export interface SettingsPageState {
  /** The selected bank; 0 on a page without per-bank settings. */
  readonly bank: number;
  readonly hasBanks: boolean;
  /** The page's groups, with the settings that the controller has reported. */
  readonly groups: readonly PageGroup[];
  /** The setting that Search or a link asked for. */
  readonly targetKey: SettingKey | undefined;
  readonly scrollToView: (view: View) => void;
}

export const SettingsPageContext = createContext<SettingsPageState | null>(null);

/**
 * True while the values on screen are from an earlier read, and a connected controller may hold
 * others. It is separate from the page's state so that a confirmation renders only the readouts.
 */
export const UnconfirmedValuesContext = createContext(false);

/** Null outside a settings page, which includes the page's own sheets and dialogs. */
export function useOptionalSettingsPage(): SettingsPageState | null {
  return use(SettingsPageContext);
}

export function useSettingsPage(): SettingsPageState {
  const page = useOptionalSettingsPage();
  if (!page) throw new Error('useSettingsPage requires an enclosing SettingsPage');
  return page;
}
