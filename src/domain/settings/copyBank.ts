import { uniq } from 'es-toolkit';
import type { ApiVersion } from '../apiVersion';
import { getCatalog } from './catalog';
import type { PageId, SettingDef } from './settingDef';
import { formatAddressId, type SettingChange, type SettingValues } from './settingValues';

/** Returns the per-bank settings that are in the same kind of bank as those of `pageId`. */
export function listBankDefs(apiVersion: ApiVersion, pageId: PageId): SettingDef[] {
  const bankDefs = [...getCatalog(apiVersion).values()].filter((def) => def.bankKind !== null);
  const bankKind = bankDefs.find((def) => def.page === pageId)?.bankKind;
  return bankDefs.filter((def) => def.bankKind === bankKind);
}

export function listPageIds(defs: readonly SettingDef[]): PageId[] {
  return uniq(defs.map((def) => def.page));
}

/** Returns the changes that make `targetBank` equal to `sourceBank` in the settings of `defs`. */
export function planBankCopy(
  values: SettingValues,
  defs: readonly SettingDef[],
  { sourceBank, targetBank }: { readonly sourceBank: number; readonly targetBank: number },
): SettingChange[] {
  return defs.flatMap(({ key }) => {
    const oldValue = values[formatAddressId({ key, bank: targetBank })];
    const newValue = values[formatAddressId({ key, bank: sourceBank })];
    if (oldValue === undefined || newValue === undefined || oldValue === newValue) return [];
    return [{ key, bank: targetBank, oldValue, newValue }];
  });
}
