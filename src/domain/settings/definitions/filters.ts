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

  {
    key: 'gyro_rpm_notch_source_pitch',
    length: 16,
    options: listNotchSources,
    defaultValue: [11, 12, 13, 14, 21, 22],
    revisions: { '12.9': { defaultValue: [11, 12, 13, 14, 21, 22, 10] } },
  },
  {
    key: 'gyro_rpm_notch_center_pitch',
    length: 16,
    min: -10000,
    max: 10000,
    scale: 0.01,
    unit: '%',
  },
  {
    key: 'gyro_rpm_notch_q_pitch',
    length: 16,
    max: 250,
    scale: 0.1,
    defaultValue: [80, 30, 80, 60, 60, 50],
    revisions: { '12.9': { defaultValue: [80, 30, 80, 60, 60, 50, 80] } },
  },
  {
    key: 'gyro_rpm_notch_source_roll',
    length: 16,
    options: listNotchSources,
    defaultValue: [11, 12, 13, 14, 21, 22],
    revisions: { '12.9': { defaultValue: [11, 12, 13, 14, 21, 22, 10] } },
  },
  {
    key: 'gyro_rpm_notch_center_roll',
    length: 16,
    min: -10000,
    max: 10000,
    scale: 0.01,
    unit: '%',
  },
  {
    key: 'gyro_rpm_notch_q_roll',
    length: 16,
    max: 250,
    scale: 0.1,
    defaultValue: [80, 30, 80, 60, 60, 50],
    revisions: { '12.9': { defaultValue: [80, 30, 80, 60, 60, 50, 80] } },
  },
  {
    key: 'gyro_rpm_notch_source_yaw',
    length: 16,
    options: listNotchSources,
    defaultValue: [11, 12, 13, 14, 21, 22],
    revisions: { '12.9': { defaultValue: [11, 12, 13, 14, 21, 22, 10] } },
  },
  { key: 'gyro_rpm_notch_center_yaw', length: 16, min: -10000, max: 10000, scale: 0.01, unit: '%' },
  {
    key: 'gyro_rpm_notch_q_yaw',
    length: 16,
    max: 250,
    scale: 0.1,
    defaultValue: [80, 40, 80, 80, 60, 50],
    revisions: { '12.9': { defaultValue: [80, 40, 80, 80, 60, 50, 80] } },
  },
];
