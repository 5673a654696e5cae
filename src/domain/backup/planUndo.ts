import { pick, uniq } from 'es-toolkit';
import type { HistoryEntry } from '../history';
import { RATE_PROFILE_KEYS, RATES_TYPE_KEY } from '../rates/rateProfile';
import {
  diffValues,
  formatAddressId,
  getNumber,
  invertChange,
  mergeChanges,
} from '../settings/settingValues';
import type { SettingChange, SettingValues } from '../settings/settingValues';

export interface UndoPlan {
  /** From the controller's values to those before the entry. */
  readonly changes: readonly SettingChange[];
  /** The changes that also overwrite something that happened after the entry. */
  readonly overwritingChanges: readonly SettingChange[];
}

/** `entries` are oldest first. */
function rewindValues(values: SettingValues, entries: readonly HistoryEntry[]): SettingValues {
  const changes = entries.flatMap((entry) => entry.changes);
  return mergeChanges(values, changes.reverse().map(invertChange));
}

/** `laterEntries` are oldest first. `currentValues` holds the whole messages of the entry. */
export function planUndo(
  entry: HistoryEntry,
  laterEntries: readonly HistoryEntry[],
  currentValues: SettingValues,
): UndoPlan {
  const earlierValues = rewindValues(currentValues, [entry, ...laterEntries]);

  // Under another rates type the numbers mean other curves, so the bank's curves go back whole.
  const curveChanges = entry.changes.filter(({ key }) => RATE_PROFILE_KEYS.includes(key));
  const curveAddresses = uniq(curveChanges.map(({ bank }) => bank))
    .filter(
      (bank) =>
        getNumber(earlierValues, RATES_TYPE_KEY, bank) !==
        getNumber(currentValues, RATES_TYPE_KEY, bank),
    )
    .flatMap((bank) => RATE_PROFILE_KEYS.map((key) => ({ key, bank })));

  const addressIds = [...entry.changes, ...curveAddresses].map(formatAddressId);
  const changes = diffValues(currentValues, pick(earlierValues, addressIds));
  const valuesAfterEntry = mergeChanges(earlierValues, entry.changes);
  const overwritingChanges = changes.filter(
    (change) => change.oldValue !== valuesAfterEntry[formatAddressId(change)],
  );
  return { changes, overwritingChanges };
}
