import { differenceBy } from 'es-toolkit';
import type { ApiVersion } from '../../domain/apiVersion';
import {
  CUSTOM_PRESET,
  getNotchValues,
  listPresetNotches,
  NOTCH_AXES,
  NOTCH_INDEXES,
  PRESET_KEY,
} from '../../domain/filters/rpmNotches';
import {
  diffValues,
  formatAddressId,
  type SettingChange,
  type SettingValues,
} from '../../domain/settings/settingValues';

const UNUSED_NOTCH = { source: 0, q: 0, centre: 0 };

/** Returns the changes, beyond `changes`, with which a written preset replaces custom notches. */
export function listPresetNotchChanges(
  changes: readonly SettingChange[],
  oldValues: SettingValues,
  apiVersion: ApiVersion,
): SettingChange[] {
  const preset = Number(changes.find(({ key }) => key === PRESET_KEY)?.newValue ?? CUSTOM_PRESET);
  if (preset === CUSTOM_PRESET || oldValues[PRESET_KEY] !== CUSTOM_PRESET) return [];

  const notchChanges = NOTCH_AXES.flatMap((axis) => {
    const notches = listPresetNotches(preset, axis, apiVersion);
    return NOTCH_INDEXES.flatMap((index) =>
      diffValues(oldValues, getNotchValues(axis, index, notches[index] ?? UNUSED_NOTCH)),
    );
  });
  return differenceBy(notchChanges, changes, formatAddressId);
}
