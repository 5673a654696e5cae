import { range } from 'es-toolkit';

import type { SettingOption } from '../settingDef';
import type { SettingSpec } from './settingSpec';

const LOW_PASS_TYPES = [
  'NONE',
  'FIRST_ORDER',
  'SECOND_ORDER',
  'PT1',
  'PT2',
  'PT3',
  'ORDER1',
  'BUTTER',
  'BESSEL',
  'DAMPED',
];

const HARMONIC_COUNT = 8;
const NOTCH_COUNT = 16;

/** The firmware's default notches. */
const NOTCH_SOURCES = [11, 12, 13, 14, 21, 22];
const CYCLIC_NOTCH_QS = [80, 30, 80, 60, 60, 50];
const YAW_NOTCH_QS = [80, 40, 80, 80, 60, 50];

function listNotchSources(): SettingOption[] {
  const listHarmonics = (rotorName: string, motorValue: number) =>
    range(1, HARMONIC_COUNT + 1).map((harmonic) => ({
      value: motorValue + harmonic,
      name: `${rotorName}_${harmonic}`,
    }));
  return [
    { value: 0, name: 'NONE' },
    { value: 10, name: 'MAIN_MOTOR' },
    ...listHarmonics('MAIN_ROTOR', 10),
    { value: 20, name: 'TAIL_MOTOR' },
    ...listHarmonics('TAIL_ROTOR', 20),
  ];
}

/** From API 12.9 the defaults end with a notch on the main motor. */
function defineNotches(axis: string, defaultQs: readonly number[]): SettingSpec[] {
  const length = NOTCH_COUNT;
  return [
    {
      key: `gyro_rpm_notch_source_${axis}`,
      length,
      options: listNotchSources,
      defaultValue: NOTCH_SOURCES,
      revisions: { '12.9': { defaultValue: [...NOTCH_SOURCES, 10] } },
    },
    {
      key: `gyro_rpm_notch_center_${axis}`,
      length,
      min: -10000,
      max: 10000,
      scale: 0.01,
      unit: '%',
    },
    {
      key: `gyro_rpm_notch_q_${axis}`,
      length,
      max: 250,
      scale: 0.1,
      defaultValue: defaultQs,
      revisions: { '12.9': { defaultValue: [...defaultQs, 80] } },
    },
  ];
}

export const FILTER_SETTINGS: SettingSpec[] = [
  {
    key: 'gyro_hardware_lpf',
    options: ['NORMAL', 'OPTION_1', 'OPTION_2'],
    defaultValue: 'NORMAL',
    needsRestart: true,
  },
  { key: 'gyro_lpf1_type', options: LOW_PASS_TYPES, defaultValue: 'FIRST_ORDER' },
  { key: 'gyro_lpf1_static_hz', max: 1000, unit: 'Hz', defaultValue: 100 },
  { key: 'gyro_lpf2_type', options: LOW_PASS_TYPES, defaultValue: 'NONE' },
  { key: 'gyro_lpf2_static_hz', max: 1000, unit: 'Hz', defaultValue: 50 },
  { key: 'gyro_notch1_hz', max: 1000, unit: 'Hz' },
  { key: 'gyro_notch1_cutoff', max: 1000, unit: 'Hz' },
  { key: 'gyro_notch2_hz', max: 1000, unit: 'Hz' },
  { key: 'gyro_notch2_cutoff', max: 1000, unit: 'Hz' },
  { key: 'gyro_lpf1_dyn_min_hz', max: 1000, unit: 'Hz' },
  { key: 'gyro_lpf1_dyn_max_hz', max: 1000, unit: 'Hz' },
  { key: 'dyn_notch_count', max: 8, defaultValue: 6, needsRestart: true },
  { key: 'dyn_notch_q', min: 10, max: 100, scale: 0.1, defaultValue: 25, needsRestart: true },
  { key: 'dyn_notch_min_hz', min: 10, max: 200, unit: 'Hz', defaultValue: 20, needsRestart: true },
  {
    key: 'dyn_notch_max_hz',
    min: 100,
    max: 500,
    unit: 'Hz',
    defaultValue: 240,
    needsRestart: true,
  },
  {
    key: 'gyro_rpm_notch_preset',
    options: ['CUSTOM', 'LOW', 'MEDIUM', 'HIGH'],
    defaultValue: 'MEDIUM',
  },
  { key: 'gyro_rpm_notch_min_hz', min: 1, max: 100, unit: 'Hz', defaultValue: 20 },
  ...defineNotches('pitch', CYCLIC_NOTCH_QS),
  ...defineNotches('roll', CYCLIC_NOTCH_QS),
  ...defineNotches('yaw', YAW_NOTCH_QS),
];
