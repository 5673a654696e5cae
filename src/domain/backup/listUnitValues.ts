import { pickBy } from 'es-toolkit';
import type { HistoryEntry } from '../history';
import {
  formatAddressId,
  invertChange,
  mergeChanges,
  type SettingValues,
} from '../settings/settingValues';

/** The settings that decide in which units other settings are shown. */
const UNIT_ADDRESS = /^(rates_type@|pid_mode@|tail_rotor_mode$|adjfunc\.\d+\.function$)/;

/**
 * Returns, for each entry, the values that decided the units just before it.
 * `entries` are newest first, and start at the newest.
 */
export function listUnitValues(
  entries: readonly HistoryEntry[],
  currentValues: SettingValues,
): SettingValues[] {
  let values = pickBy(currentValues, (_value, id) => UNIT_ADDRESS.test(id)) as SettingValues;
  return entries.map((entry) => {
    const changes = entry.changes.filter((change) => UNIT_ADDRESS.test(formatAddressId(change)));
    if (changes.length > 0) values = mergeChanges(values, changes.map(invertChange));
    return values;
  });
}
