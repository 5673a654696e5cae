import { getUnitKey } from './resolveSettingDef';
import { formatAddressId, type SettingChange, type SettingValues } from './settingValues';

/**
 * Returns the changes that were made under `baseValues` and mean something else under
 * `freshValues`, such as a rate after another tool has changed the rates type.
 */
export function listOutdatedChanges<Change extends SettingChange>(
  changes: readonly Change[],
  baseValues: SettingValues,
  freshValues: SettingValues,
): Change[] {
  const changesById = new Map(changes.map((change) => [formatAddressId(change), change]));
  return changes.filter(({ key, bank }) => {
    const unitKey = getUnitKey(key);
    if (unitKey === undefined) return false;
    const unitId = formatAddressId({ key: unitKey, bank });
    const [baseValue, freshValue] = [baseValues[unitId], freshValues[unitId]];
    if (baseValue === undefined || freshValue === undefined) return false;
    const unitChange = changesById.get(unitId);
    return ![baseValue, unitChange?.oldValue, unitChange?.newValue].includes(freshValue);
  });
}
