import { defineSettings } from './settingSpec';

const MOTOR_PROTOCOLS = [
  'PWM',
  'ONESHOT125',
  'ONESHOT42',
  'MULTISHOT',
  'RESERVED',
  'DSHOT150',
  'DSHOT300',
  'DSHOT600',
  'PROSHOT1000',
  'CASTLE',
];

const ESC_PROTOCOLS = [
  'OFF',
  'BLHELI32',
  'HOBBYWINGV4',
  'HOBBYWINGV5',
  'SCORPION',
  'KONTRONIK',
  'OMPHOBBY',
  'ZTW',
  'APD',
  'OPENYGE',
  'FLYROTOR',
  'GRAUPNER',
  'XDFLY',
];

const THROTTLE_PULSE = {
  min: 50,
  max: 2250,
  unit: 'µs',
  hazard: 'motor',
  revisions: { '12.9': { max: 2500 } },
} as const;

export const MOTOR_SETTINGS = defineSettings({ needsRestart: true }, [
  { ...THROTTLE_PULSE, key: 'min_throttle', defaultValue: 1070 },
  { ...THROTTLE_PULSE, key: 'max_throttle', defaultValue: 2000 },
  { ...THROTTLE_PULSE, key: 'min_command', defaultValue: 1000 },
  {
    key: 'motor_poles',
    length: 4,
    max: 200,
    defaultValue: 8,
    revisions: { '12.9': { defaultValue: 0 } },
  },
  { key: 'dshot_bidir', type: 'bool', hazard: 'motor' },
  {
    key: 'motor_pwm_protocol',
    options: [...MOTOR_PROTOCOLS, 'DISABLED'],
    defaultValue: 'PWM',
    hazard: 'motor',
    revisions: { '12.10': { options: [...MOTOR_PROTOCOLS, 'SRXL2', 'DISABLED'] } },
  },
  { key: 'motor_pwm_rate', min: 50, max: 8000, unit: 'Hz', defaultValue: 250, hazard: 'motor' },
  { key: 'use_unsynced_pwm', type: 'bool', defaultValue: 1, hazard: 'motor' },
  { key: 'motor_rpm_lpf', length: 4, max: 250, unit: 'Hz', defaultValue: 100 },
  { key: 'main_rotor_gear_ratio', length: 2, min: 1, max: 65535, defaultValue: 1 },
  { key: 'tail_rotor_gear_ratio', length: 2, min: 1, max: 65535, defaultValue: 1 },

  {
    key: 'esc_sensor_protocol',
    options: [...ESC_PROTOCOLS, 'RECORD'],
    defaultValue: 'OFF',
    revisions: {
      '12.9': { options: [...ESC_PROTOCOLS, 'FBUS', 'RECORD'] },
      '12.10': { options: [...ESC_PROTOCOLS, 'FBUS', 'SRXL2', 'RECORD', 'GOOSKY'] },
    },
  },
  { key: 'esc_sensor_halfduplex', type: 'bool' },
  { key: 'esc_sensor_update_hz', min: 4, max: 500, unit: 'Hz', defaultValue: 200 },
  { key: 'esc_sensor_current_offset', max: 16000, unit: 'mA' },
  { key: 'esc_sensor_pinswap', type: 'bool' },
  { key: 'esc_sensor_voltage_correction', min: -100, max: 125, unit: '%' },
  { key: 'esc_sensor_current_correction', min: -100, max: 125, unit: '%' },
  { key: 'esc_sensor_consumption_correction', min: -100, max: 125, unit: '%' },
  { key: 'esc_sensor_hw4_current_offset', max: 1000, until: '12.8' },
  { key: 'esc_sensor_hw4_current_gain', max: 250, until: '12.8' },
  { key: 'esc_sensor_hw4_voltage_gain', max: 250, until: '12.8' },
]);
