import type { PageId } from '../settingDef';
import type { SettingKey } from '../settingValues';
import type { GroupLayout, RowLayout } from './groupLayout';
import { getPageLayout, type GroupId } from './pageLayouts';
import { findSettingLocation } from './settingLocation';

/** A group whose rows hold setting keys, never key patterns. */
export type PageGroup = GroupLayout<GroupId>;

interface MatchedKey {
  readonly key: SettingKey;
  readonly row: RowLayout;
}

function getGroupRows(group: GroupLayout, matchedKeys: readonly MatchedKey[]): RowLayout[] {
  const orderedKeys = group.isTable
    ? matchedKeys.filter(({ row }) => group.rows.includes(row))
    : group.rows.flatMap((layoutRow) => matchedKeys.filter(({ row }) => row === layoutRow));
  return orderedKeys.map(({ key, row }) => ({ ...row, key }));
}

/** Returns the groups of a page with only the `availableKeys`, and without empty groups. */
export function getPageGroups(pageId: PageId, availableKeys: Iterable<SettingKey>): PageGroup[] {
  const matchedKeys = Array.from(availableKeys).flatMap((key) => {
    const location = findSettingLocation(key);
    return location?.pageId === pageId ? [{ key, row: location.row }] : [];
  });
  return getPageLayout(pageId)
    .map((group) => ({ ...group, rows: getGroupRows(group, matchedKeys) }))
    .filter((group) => group.rows.length > 0);
}
