import { API_VERSIONS } from '../apiVersion';
import { findAdjustedSetting } from '../settings/adjustedSetting';
import { getDefaultValues, getSettingDef } from '../settings/catalog';
import { listAdjustmentFunctions } from '../settings/identifiers/adjustmentFunctions';
import { resolveSettingDef } from '../settings/resolveSettingDef';
import {
  adjustmentTable,
  computeMappedValue,
  createMappedRow,
  getInitialLimits,
} from './adjustments';
import { findBankSwitchRow, listBankBands, planBankSwitch } from './bankSwitch';

const THREE_BANKS = { min: 1, max: 3 };

test('a three-way switch selects banks 1, 2 and 3', () => {
  const row = createMappedRow(2, 0, THREE_BANKS);

  expect([988, 1500, 2012].map((pulseUs) => computeMappedValue(row, pulseUs))).toEqual([1, 2, 3]);
});

test('a pulse beyond the margin of the range selects nothing', () => {
  expect(computeMappedValue(createMappedRow(18, 0, { min: 0, max: 200 }), 2012)).toBeNull();
});

test('a new adjustment spans a tenth of the current value each way', () => {
  expect(getInitialLimits({ value: 18, name: 'ROLL_P_GAIN', min: 0, max: 1000 }, 60)).toEqual({
    min: 54,
    max: 66,
  });
});

test("a new adjustment stays within the function's limits", () => {
  expect(getInitialLimits({ value: 78, name: 'GOV_MAX_THROTTLE', min: 0, max: 100 }, 100)).toEqual({
    min: 90,
    max: 100,
  });
});

test.each(API_VERSIONS.filter((version) => version !== '12.8'))(
  'on %s every function but the profile selectors has a setting',
  (apiVersion) => {
    const names = listAdjustmentFunctions(apiVersion).map(({ name }) => name);

    expect(names.filter((name) => !findAdjustedSetting(name, apiVersion))).toEqual([
      'NONE',
      'RATE_PROFILE',
      'PID_PROFILE',
      'LED_PROFILE',
      'OSD_PROFILE',
      'BATTERY_PROFILE',
    ]);
  },
);

describe('the units of a limit', () => {
  const resolveLimit = (values) =>
    resolveSettingDef(getSettingDef('12.9', 'adjfunc.0.max'), values, null, '12.9');

  test('are those of the adjusted setting', () => {
    expect(resolveLimit({ 'adjfunc.0.function': 40 })).toMatchObject({ scale: 0.1, unit: '%' });
  });

  test('are left out when the banks use different rates types', () => {
    const values = { 'roll_srate@0': 24, 'rates_type@0': 4, 'roll_srate@1': 24, 'rates_type@1': 1 };

    expect(resolveLimit({ ...values, 'adjfunc.0.function': 6 })).toMatchObject({
      scale: 1,
      unit: '',
    });
  });
});

describe('bank switch', () => {
  const createValues = (...rows) =>
    Object.assign(
      {},
      getDefaultValues('12.9'),
      ...rows.map((row, index) => adjustmentTable.createValues(index, row)),
    );

  test('takes free slots for the PID and the rate bank, numbered from 1', () => {
    const values = createValues(createMappedRow(18, 3, { min: 54, max: 66 }));

    const plan = planBankSwitch(values, { auxChannel: 1, bankCount: 3 });

    expect(plan).not.toHaveProperty(['adjfunc.0.function']);
    expect(plan).toMatchObject({
      'adjfunc.1.function': 2,
      'adjfunc.1.enable_channel': 255,
      'adjfunc.1.adjust_channel': 1,
      'adjfunc.1.min': 1,
      'adjfunc.1.max': 3,
      'adjfunc.2.function': 1,
    });
  });

  test('frees bank adjustments beyond its two', () => {
    const row = createMappedRow(2, 0, THREE_BANKS);

    const plan = planBankSwitch(createValues(row, row, row), { auxChannel: 1, bankCount: 2 });

    expect(plan['adjfunc.2.function']).toBe(0);
  });

  test('is not planned over slots of which only the function was read', () => {
    const values = { 'adjfunc.0.function': 0, 'adjfunc.1.function': 0 };

    expect(planBankSwitch(values, { auxChannel: 1, bankCount: 3 })).toBeNull();
  });

  test('is not recognised when the two banks are on different channels', () => {
    const values = createValues(
      createMappedRow(2, 0, THREE_BANKS),
      createMappedRow(1, 1, THREE_BANKS),
    );

    expect(findBankSwitchRow(values)).toBeNull();
  });

  test('changes bank halfway between the positions', () => {
    expect(listBankBands(createMappedRow(2, 0, THREE_BANKS))).toEqual([
      { label: '1', start: -125, end: -50 },
      { label: '2', start: -50, end: 50 },
      { label: '3', start: 50, end: 125 },
    ]);
  });
});
