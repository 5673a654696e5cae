import type { ApiVersion } from '../../domain/apiVersion';
import { getDefaultValues, getSettingDef } from '../../domain/settings/catalog';
import type { PageId } from '../../domain/settings/settingDef';
import type { SettingValues } from '../../domain/settings/settingValues';
import { getOptionValue } from '../../domain/settings/valueConversion';
import { PAGE_SUMMARIES } from './pageSummaries';
import { SummaryReader } from './summaryReader';

const BANKS = { pid: 1, rate: 2 };

function formatSummary(pageId: PageId, values: SettingValues, apiVersion: ApiVersion = '12.9') {
  const allValues = { ...getDefaultValues(apiVersion), ...values };
  return PAGE_SUMMARIES[pageId].formatSummary(new SummaryReader(allValues, apiVersion, BANKS));
}

function getOption(key: string, name: string, apiVersion: ApiVersion = '12.9') {
  return getOptionValue(getSettingDef(apiVersion, key), name);
}

test.each(Object.entries(PAGE_SUMMARIES))('%s has no summary before a read', (_, summary) => {
  expect(summary.formatSummary(new SummaryReader({}, '12.9', BANKS))).toBeUndefined();
});

test('rates shows the top roll rate of the rate bank', () => {
  const values = {
    'rates_type@2': getOption('rates_type', 'ACTUAL'),
    'roll_rc_rate@2': 18,
    'roll_srate@2': 42,
  };

  expect(formatSummary('rates', values)).toBe('Roll 420 °/s');
});

test('pids shows the roll gains of the PID bank', () => {
  expect(formatSummary('pids', { 'roll_p_gain@1': 61, 'roll_i_gain@1': 120 })).toBe(
    'Roll P 61 · I 120',
  );
});

test.each([
  ['12.8', 'STANDARD'],
  ['12.9', 'ELECTRIC'],
] as const)('governor shows the head speed on API %s in mode %s', (apiVersion, mode) => {
  const values = { gov_mode: getOption('gov_mode', mode, apiVersion), 'gov_headspeed@1': 1950 };

  expect(formatSummary('governor', values, apiVersion)).toBe('1,950 rpm');
});

test('governor shows no head speed while it is off', () => {
  expect(formatSummary('governor', { gov_mode: getOption('gov_mode', 'OFF') })).toBe('Off');
});

test('rescue mentions the flip', () => {
  expect(formatSummary('rescue', { 'rescue_mode@1': 1, 'rescue_flip@1': 1 })).toBe('On, with flip');
});

test.each([
  [-1000, '±12.0°'],
  [-500, '−6.0° to 12.0°'],
])('travel with a collective minimum of %d shows %s', (minimum, expectedSummary) => {
  const values = { 'mixer_input.SC.min': minimum, 'mixer_input.SC.max': 1000 };

  expect(formatSummary('travel', values)).toBe(expectedSummary);
});

test('switches ignores a mode with an empty range', () => {
  const values = {
    'aux.0.mode_id': 53,
    'aux.0.range_start': 20,
    'aux.0.range_end': 100,
    'aux.1.mode_id': 1,
  };

  expect(formatSummary('switches', values)).toBe('Rescue');
});

test('motor shows the main gear ratio', () => {
  const values = { 'main_rotor_gear_ratio[0]': 12, 'main_rotor_gear_ratio[1]': 111 };

  expect(formatSummary('motor', values)).toBe('Gearing 9.25:1');
});

test('ports does not count the USB port', () => {
  const values = { 'serial.20.function_mask': 1, 'serial.0.function_mask': 64 };

  expect(formatSummary('ports', values)).toBe('1 in use');
});

test.each([
  ['12.8', { battery_cell_count: 6, bat_capacity: 5000 }],
  ['12.9', { bat_profile: 1, battery_cell_count: 6, 'bat_capacity[1]': 5000 }],
  ['12.10', { bat_profile: 1, 'battery_cell_count[1]': 6, 'bat_capacity[1]': 5000 }],
] as const)('battery shows the selected pack on API %s', (apiVersion, values) => {
  expect(formatSummary('battery', values, apiVersion)).toBe('6S · 5,000 mAh');
});
