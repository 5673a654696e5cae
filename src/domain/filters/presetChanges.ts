import type { SettingChange } from '../settings/settingValues';
import { CUSTOM_PRESET, isNotchTableKey, PRESET_KEY } from './rpmNotches';

/** The firmware fills the notch table from any preset but the custom one. */
export function replacesCustomNotches(changes: readonly SettingChange[]): boolean {
  return changes.some(({ key, oldValue }) => key === PRESET_KEY && oldValue === CUSTOM_PRESET);
}

/** After a step from one preset to another, the new notch table is what the pilot asked for. */
export function omitPresetNotches(
  sideEffects: readonly SettingChange[],
  changes: readonly SettingChange[],
): readonly SettingChange[] {
  const hasPresetChanged = changes.some(({ key }) => key === PRESET_KEY);
  if (!hasPresetChanged || replacesCustomNotches(changes)) return sideEffects;
  return sideEffects.filter(({ key }) => !isNotchTableKey(key));
}
