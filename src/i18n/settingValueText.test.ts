import { uniq } from 'es-toolkit';
import { API_VERSIONS } from '../domain/apiVersion';
import { getCatalog, getSettingDef } from '../domain/settings/catalog';
import { getKeyPattern } from '../domain/settings/pages/keyPattern';
import { settingOptions } from './en/settings/settingOptions';
import { findOptionListId } from './optionLists';
import { getOptionText } from './optionText';
import { formatSettingValue } from './settingValueText';

/** Part numbers and speeds are shown as the firmware spells them. */
const LISTS_WITH_FIRMWARE_NAMES = ['sensorChip', 'baudRate'];

test.each(API_VERSIONS)('every option of API %s has a name for pilots', (apiVersion) => {
  const unnamedOptions = [...getCatalog(apiVersion).values()].flatMap(({ key, options }) => {
    const listId = findOptionListId(getKeyPattern(key));
    if (LISTS_WITH_FIRMWARE_NAMES.includes(listId)) return [];
    return options
      .filter(({ name }) => !listId || !(name in settingOptions[listId]))
      .map(({ name }) => `${getKeyPattern(key)} ${name}`);
  });

  expect(uniq(unnamedOptions)).toEqual([]);
});

test('every adjustment function that borrows a label finds it', () => {
  const texts = Object.keys(settingOptions.adjustmentFunction).map((name) =>
    getOptionText('adjustmentFunction', name),
  );

  expect(texts.filter((text) => text.includes('settings.'))).toEqual([]);
});

test.each([
  ['roll_p_gain', 50, '50'],
  ['gov_spoolup_time', 100, '10.0 s'],
  ['align_board_yaw', -90, '−90°'],
  ['aux.0.range_start', 40, '1700 µs'],
  ['rescue_flip', 1, 'On'],
  ['name', '', 'Not set'],
  ['servo.1.flags', 3, 'Reversed, geometry corrected'],
  ['serial.0.function_mask', 0, 'None'],
  ['serial.0.function_mask', 0b1000_0001, 'Configurator link (MSP), External logger'],
  ['battery_cell_count', 0, 'Automatic'],
  ['battery_cell_count', 6, '6'],
  ['servo.1.speed', 0, 'No limit'],
  ['pid_mode', 2, 'No stabilisation (2)'],
  ['gov_mode', 9, 'Unknown (9)'],
])('%s with the wire value %p reads "%s"', (key, value, expectedText) => {
  expect(formatSettingValue(getSettingDef('12.9', key), value)).toBe(expectedText);
});

test.each([
  ['12.8', 'Governor (mode 1)'],
  ['12.9', 'Electric governor'],
] as const)('governor mode 3 on API %s is "%s"', (apiVersion, expectedText) => {
  expect(formatSettingValue(getSettingDef(apiVersion, 'gov_mode'), 3)).toBe(expectedText);
});
