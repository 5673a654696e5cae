import { API_VERSIONS } from '../../apiVersion';
import { getCatalog } from '../catalog';
import { getPageGroups } from './pageGroups';
import { getPageLayout, PAGE_IDS } from './pageLayouts';
import { getSettingLocation } from './settingLocation';

function listRowKeys(groups: readonly { rows: readonly { key: string }[] }[]): string[] {
  return groups.flatMap(({ rows }) => rows.map(({ key }) => key));
}

test.each(API_VERSIONS)('every setting of API %s is on exactly one page', (apiVersion) => {
  const keys = [...getCatalog(apiVersion).keys()];

  const shownKeys = PAGE_IDS.flatMap((pageId) => listRowKeys(getPageGroups(pageId, keys)));

  expect(shownKeys.sort()).toEqual(keys.sort());
});

test('every layout row matches a setting of some version', () => {
  const keys = API_VERSIONS.flatMap((apiVersion) => [...getCatalog(apiVersion).keys()]);
  const matchedRowKeys = new Set(keys.map((key) => getSettingLocation(key).row.key));

  const rowKeys = listRowKeys(PAGE_IDS.flatMap(getPageLayout));

  expect(rowKeys.sort()).toEqual([...matchedRowKeys].sort());
});

test('a group without available settings is left out', () => {
  const groups = getPageGroups('pids', ['yaw_p_gain']);

  expect(groups.map(({ id }) => id)).toEqual(['tailGains']);
});

test('plain rows follow the order of the layout', () => {
  const groups = getPageGroups('pids', ['roll_i_gain', 'roll_p_gain']);

  expect(listRowKeys(groups)).toEqual(['roll_p_gain', 'roll_i_gain']);
});

test('the cells of a table stay in the order of its rows', () => {
  const keys = ['servo.1.mid', 'servo.1.min', 'servo.2.mid', 'servo.2.min'];

  expect(listRowKeys(getPageGroups('servos', keys))).toEqual(keys);
});

test('a key with a row of its own is not placed by its pattern', () => {
  expect(getSettingLocation('mixer_input.SC.max').groupId).toBe('collectiveTravel');
});
