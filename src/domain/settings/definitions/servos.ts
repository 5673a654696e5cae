import { range } from 'es-toolkit';

import { BUS_SERVO_COUNT, BUS_SERVO_NUMBERS, MAX_PWM_SERVO_COUNT } from '../identifiers/servos';
import { defineRows, defineSettings, type SettingSpec } from './settingSpec';

const PWM_SCALE = {
  min: 100,
  max: 1000,
  unit: 'µs',
  defaultValue: 500,
  revisions: { '12.9': { min: 50 } },
};

const BUS_SCALE = {
  min: 50,
  max: 1000,
  unit: 'µs',
  defaultValue: 1000,
  revisions: { '12.10': { defaultValue: 500 } },
};

const SHARED_COLUMNS: SettingSpec[] = [
  {
    key: 'rate',
    min: 25,
    max: 5000,
    unit: 'Hz',
    defaultValue: 333,
    needsRestart: true,
    hazard: 'servos',
  },
  { key: 'speed', max: 60000, unit: 'ms' },
  // Bit 0 reverses the servo, and bit 1 turns on geometry correction.
  { key: 'flags', max: 3 },
];

const PWM_SERVO_COLUMNS: SettingSpec[] = [
  {
    key: 'mid',
    min: 50,
    max: 2250,
    unit: 'µs',
    defaultValue: 1500,
    hazard: 'servos',
    revisions: { '12.9': { max: 2500 } },
  },
  { key: 'min', min: -1000, max: 0, unit: 'µs', defaultValue: -700 },
  { key: 'max', max: 1000, unit: 'µs', defaultValue: 700 },
  { ...PWM_SCALE, key: 'rneg' },
  { ...PWM_SCALE, key: 'rpos' },
  ...SHARED_COLUMNS,
];

const BUS_SERVO_COLUMNS = defineSettings({ since: '12.9' }, [
  { key: 'mid', min: 1000, max: 2000, unit: 'µs', defaultValue: 1500 },
  { key: 'min', min: -1000, max: 0, unit: 'µs', defaultValue: -500 },
  { key: 'max', max: 1000, unit: 'µs', defaultValue: 500 },
  { ...BUS_SCALE, key: 'rneg' },
  { ...BUS_SCALE, key: 'rpos' },
  ...SHARED_COLUMNS,
]);

export const SERVO_SETTINGS: SettingSpec[] = [
  ...defineRows('servo', range(1, MAX_PWM_SERVO_COUNT + 1), () => PWM_SERVO_COLUMNS),
  ...defineRows('servo', BUS_SERVO_NUMBERS, () => BUS_SERVO_COLUMNS),
  {
    key: 'bus_servo_source_type',
    length: 18,
    options: ['MIXER', 'RX'],
    defaultValue: [0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1],
    since: '12.9',
  },
  {
    key: 'sbus_out_source_type',
    length: 18,
    options: ['NONE', 'RX', 'MIXER', 'SERVO', 'MOTOR'],
    defaultValue: 1,
    until: '12.8',
  },
  {
    key: 'sbus_out_source_index',
    length: 18,
    max: 255,
    defaultValue: range(BUS_SERVO_COUNT),
    until: '12.8',
  },
  {
    key: 'sbus_out_source_range_low',
    length: 18,
    min: -32768,
    max: 32767,
    defaultValue: 1000,
    until: '12.8',
  },
  {
    key: 'sbus_out_source_range_high',
    length: 18,
    min: -32768,
    max: 32767,
    defaultValue: 2000,
    until: '12.8',
  },
];
