import type { PageId } from '../settingDef';
import type { SettingKey } from '../settingValues';
import type { RowLayout } from './groupLayout';
import { getKeyPattern } from './keyPattern';
import { getPageLayout, PAGE_IDS, type GroupId } from './pageLayouts';

export interface SettingLocation {
  readonly pageId: PageId;
  readonly groupId: GroupId;
  /** The layout row that matched: the key itself, or else its pattern. */
  readonly row: RowLayout;
}

const LOCATIONS_BY_ROW_KEY = new Map<string, SettingLocation>(
  PAGE_IDS.flatMap((pageId) =>
    getPageLayout(pageId).flatMap((group) =>
      group.rows.map((row) => [row.key, { pageId, groupId: group.id, row }] as const),
    ),
  ),
);

/** Returns undefined for a key that no page shows. */
export function findSettingLocation(key: SettingKey): SettingLocation | undefined {
  return LOCATIONS_BY_ROW_KEY.get(key) ?? LOCATIONS_BY_ROW_KEY.get(getKeyPattern(key));
}

export function getSettingLocation(key: SettingKey): SettingLocation {
  const location = findSettingLocation(key);
  if (!location) throw new Error(`No page layout contains key=${key}`);
  return location;
}
