import { groupBy, sortBy } from 'es-toolkit';
import type { ApiVersion } from '../apiVersion';
import { getCatalog, getSettingDef } from '../settings/catalog';
import { PAGE_IDS } from '../settings/pages/pageLayouts';
import type { PageId } from '../settings/settingDef';
import type { SettingChange } from '../settings/settingValues';

/** The changes of one page and bank. */
export interface ChangeGroup {
  readonly id: string;
  readonly pageId: PageId;
  readonly bank: number | null;
  readonly changes: readonly SettingChange[];
}

/** Groups are in page order, then bank order. Changes are in catalog order. */
export function groupChanges(
  changes: readonly SettingChange[],
  apiVersion: ApiVersion,
): ChangeGroup[] {
  const keyIndexes = new Map([...getCatalog(apiVersion).keys()].map((key, index) => [key, index]));
  const getPageId = ({ key }: SettingChange) => getSettingDef(apiVersion, key).page;
  const sortedChanges = sortBy(changes, [
    (change) => PAGE_IDS.indexOf(getPageId(change)),
    (change) => change.bank ?? -1,
    (change) => keyIndexes.get(change.key),
  ]);
  const changesById = groupBy(
    sortedChanges,
    (change) => `${getPageId(change)} ${change.bank ?? ''}`,
  );

  return Object.entries(changesById).flatMap(([id, groupedChanges]) => {
    const [first] = groupedChanges;
    return first
      ? [{ id, pageId: getPageId(first), bank: first.bank, changes: groupedChanges }]
      : [];
  });
}
