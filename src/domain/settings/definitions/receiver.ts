import { range } from 'es-toolkit';

import {
  CHANNEL_MAP_LETTERS,
  CONTROL_CHANNEL_COUNT,
  RX_CHANNEL_COUNT,
  THROTTLE_CHANNEL,
} from '../identifiers/channels';
import { listTelemetrySensors } from '../identifiers/telemetrySensors';
import { defineRows, defineSettings, type SettingSpec } from './settingSpec';

const RECEIVER_PROTOCOLS = [
  'SPEK1024',
  'SPEK2048',
  'SBUS',
  'SUMD',
  'SUMH',
  'XB-B',
  'XB-B-RJ01',
  'IBUS',
  'JETIEXBUS',
  'CRSF',
  'SRXL',
  'CUSTOM',
  'FPORT',
  'SRXL2',
  'GHST',
  'SBUS2',
  'FPORT2',
  'FBUS',
  'XB-A',
];

const DEFAULT_CHANNEL_ORDER = 'AETRC123';

/** A channel's mode is automatic (`a`), hold (`h`) or set (`s`). Only a control can be automatic. */
function listFailsafeColumns(channelIndex: number): SettingSpec[] {
  const isControl = channelIndex < CONTROL_CHANNEL_COUNT;
  const auxModes = [
    { value: 1, name: 'h' },
    { value: 2, name: 's' },
  ];
  return [
    isControl
      ? { key: 'mode', options: ['a', 'h', 's'], defaultValue: 'a' }
      : { key: 'mode', options: () => auxModes, defaultValue: 'h' },
    {
      key: 'value',
      min: 875,
      max: 2125,
      step: 5,
      unit: 'µs',
      defaultValue: channelIndex === THROTTLE_CHANNEL ? 885 : 1500,
    },
  ];
}

/** Each value is a 0-based receiver channel, shown from 1. */
const CHANNEL_MAP_SETTINGS = CHANNEL_MAP_LETTERS.map((letter): SettingSpec => ({
  key: `map.${letter}`,
  max: CHANNEL_MAP_LETTERS.length - 1,
  offset: 1,
  defaultValue: DEFAULT_CHANNEL_ORDER.indexOf(letter),
}));

const LINK_SETTINGS = defineSettings({ needsRestart: true }, [
  {
    key: 'serialrx_provider',
    options: RECEIVER_PROTOCOLS,
    defaultValue: 'SPEK1024',
    revisions: { '12.9': { options: [...RECEIVER_PROTOCOLS, 'IBUS2'] } },
  },
  { key: 'serialrx_inverted', type: 'bool' },
  { key: 'serialrx_halfduplex', type: 'bool' },
  { key: 'rx_pulse_min', min: 750, max: 2250, unit: 'µs', defaultValue: 885 },
  { key: 'rx_pulse_max', min: 750, max: 2250, unit: 'µs', defaultValue: 2115 },
  { key: 'serialrx_pinswap', type: 'bool' },
  { key: 'rssi_channel', max: 18 },
  { key: 'rssi_scale', min: 1, max: 255, unit: '%', defaultValue: 100 },
  { key: 'rssi_invert', type: 'bool' },
  { key: 'rssi_offset', min: -100, max: 100, unit: '%' },
  { key: 'tlm_inverted', type: 'bool' },
  { key: 'tlm_halfduplex', type: 'bool', defaultValue: 1 },
  { key: 'tlm_pinswap', type: 'bool' },
  {
    key: 'crsf_telemetry_mode',
    options: ['NATIVE', 'CUSTOM'],
    defaultValue: 'NATIVE',
    revisions: { '12.10': { defaultValue: 'CUSTOM' } },
  },
  { key: 'crsf_telemetry_link_rate', max: 50000, unit: 'Hz', defaultValue: 250 },
  { key: 'crsf_telemetry_link_ratio', max: 50000, defaultValue: 8 },
  {
    key: 'telemetry_sensors',
    length: 40,
    options: listTelemetrySensors,
    revisions: {
      '12.10': { defaultValue: [3, 4, 5, 6, 15, 23, 43, 60, 90, 91, 93, 95, 96, 97, 99, 120, 121] },
    },
  },
]);

export const RECEIVER_SETTINGS: SettingSpec[] = [
  ...LINK_SETTINGS,
  ...CHANNEL_MAP_SETTINGS,
  { key: 'rc_center', min: 1200, max: 1700, unit: 'µs', defaultValue: 1500 },
  { key: 'rc_deflection', min: 250, max: 750, unit: 'µs', defaultValue: 510 },
  {
    key: 'rc_min_throttle',
    min: 750,
    max: 2250,
    unit: 'µs',
    defaultValue: 1100,
    revisions: { '12.9': { min: 0, defaultValue: 0 } },
  },
  {
    key: 'rc_max_throttle',
    min: 750,
    max: 2250,
    unit: 'µs',
    defaultValue: 1900,
    revisions: { '12.9': { min: 0, defaultValue: 0 } },
  },
  {
    key: 'deadband',
    max: 32,
    unit: 'µs',
    defaultValue: 2,
    revisions: { '12.9': { max: 100, defaultValue: 5 } },
  },
  {
    key: 'yaw_deadband',
    max: 100,
    unit: 'µs',
    defaultValue: 2,
    revisions: { '12.9': { defaultValue: 5 } },
  },
  { key: 'rc_arm_throttle', min: 750, max: 2250, unit: 'µs', defaultValue: 1050, until: '12.8' },
  { key: 'failsafe_delay', min: 2, max: 200, scale: 0.1, unit: 's', defaultValue: 15 },
  { key: 'failsafe_off_delay', max: 200, scale: 0.1, unit: 's', defaultValue: 10 },
  { key: 'failsafe_throttle', min: 750, max: 2250, unit: 'µs', defaultValue: 1000 },
  { key: 'failsafe_switch_mode', options: ['STAGE1', 'KILL', 'STAGE2'], defaultValue: 'STAGE1' },
  { key: 'failsafe_throttle_low_delay', max: 300, scale: 0.1, unit: 's', defaultValue: 100 },
  { key: 'failsafe_procedure', options: ['AUTO-LAND', 'DROP', 'GPS-RESCUE'], defaultValue: 'DROP' },
  ...defineRows('rxfail', range(RX_CHANNEL_COUNT), listFailsafeColumns),
];
