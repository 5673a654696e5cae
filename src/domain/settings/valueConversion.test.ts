import { getCatalog, getSettingDef } from './catalog';
import { clampValue, getOptionName, toDisplayValue, toWireValue } from './valueConversion';

const getDef = (key: string) => getSettingDef('12.9', key);

test('scenario 10: rescue collective stops at 1000', () => {
  expect(clampValue(getDef('rescue_pull_up_collective'), 10000)).toBe(1000);
});

test('scenario 10: a two-stage gear ratio is stored unchanged', () => {
  expect(clampValue(getDef('main_rotor_gear_ratio[0]'), 378)).toBe(378);
  expect(clampValue(getDef('main_rotor_gear_ratio[1]'), 3808)).toBe(3808);
});

test('scenario 16: filter type 1 is first order', () => {
  expect(getOptionName(getDef('gyro_lpf1_type'), 1)).toBe('FIRST_ORDER');
});

test('scenario 16: notch Q 25 shows as 2.5', () => {
  expect(toDisplayValue(getDef('dyn_notch_q'), 25)).toBe(2.5);
});

test('rounds a value to its step', () => {
  expect(clampValue(getDef('rxfail.5.value'), 1503)).toBe(1505);
});

test('replaces a mode id that the firmware does not know', () => {
  expect(clampValue(getDef('aux.0.linked_mode_id'), 4)).toBe(0);
});

test('limits a name to 16 printable ASCII characters', () => {
  expect(clampValue(getDef('name'), 'Göblin 700 Competition')).toBe('Gblin 700 Compet');
});

test('shows a channel range boundary in µs', () => {
  expect(toDisplayValue(getDef('aux.0.range_start'), -100)).toBe(1000);
});

test('converts 5° of collective to 417 counts', () => {
  expect(toWireValue(getDef('mixer_input.SC.max'), 5)).toBe(417);
});

test('every limit survives display with its decimals and conversion back', () => {
  const lossyDefs = [...getCatalog('12.9').values()].filter((def) =>
    [def.min, def.min + def.step, def.max].some(
      (value) =>
        toWireValue(def, Number(toDisplayValue(def, value).toFixed(def.decimalCount))) !== value,
    ),
  );

  expect(lossyDefs).toEqual([]);
});
