import type { SettingSpec } from './settingSpec';

const METER_SOURCES = ['NONE', 'ADC', 'ESC'];

const METER = {
  options: METER_SOURCES,
  defaultValue: 'NONE',
  needsRestart: true,
  revisions: {
    '12.9': { options: [...METER_SOURCES, 'FBUS'] },
    '12.10': { options: [...METER_SOURCES, 'FBUS', 'CRSF'], defaultValue: 'ESC' },
  },
};

const CELL_VOLTAGE = {
  min: 100,
  max: 500,
  scale: 0.01,
  unit: 'V',
  revisions: { '12.10': { length: 6 } },
};

export const BATTERY_SETTINGS: SettingSpec[] = [
  { key: 'bat_profile', max: 5, offset: 1, since: '12.9' },
  { key: 'bat_capacity', max: 20000, unit: 'mAh', revisions: { '12.9': { length: 6 } } },
  { key: 'battery_cell_count', max: 24, revisions: { '12.10': { length: 6 } } },
  { ...METER, key: 'battery_meter' },
  { ...METER, key: 'current_meter' },
  { ...CELL_VOLTAGE, key: 'vbat_min_cell_voltage', defaultValue: 330 },
  { ...CELL_VOLTAGE, key: 'vbat_max_cell_voltage', defaultValue: 430 },
  { ...CELL_VOLTAGE, key: 'vbat_full_cell_voltage', defaultValue: 410 },
  { ...CELL_VOLTAGE, key: 'vbat_warning_cell_voltage', defaultValue: 350 },
  { key: 'vbat_cutoff_percent', max: 100, unit: '%', defaultValue: 100 },
  {
    key: 'cbat_alert_percent',
    max: 100,
    unit: '%',
    defaultValue: 10,
    revisions: { '12.9': { defaultValue: 35 } },
  },

  { key: 'vbat_scale', max: 65535, defaultValue: 110 },
  { key: 'vbat_divider', min: 1, max: 65535, defaultValue: 10 },
  { key: 'vbat_multiplier', min: 1, max: 255, defaultValue: 1 },
  { key: 'vbec_scale', max: 65535, defaultValue: 110 },
  { key: 'vbec_divider', min: 1, max: 65535, defaultValue: 10 },
  { key: 'vbec_multiplier', min: 1, max: 255, defaultValue: 1 },
  { key: 'vbus_scale', max: 65535, defaultValue: 110 },
  { key: 'vbus_divider', min: 1, max: 65535, defaultValue: 10 },
  { key: 'vbus_multiplier', min: 1, max: 255, defaultValue: 1 },
  { key: 'vext_scale', max: 65535, defaultValue: 110 },
  { key: 'vext_divider', min: 1, max: 65535, defaultValue: 10 },
  { key: 'vext_multiplier', min: 1, max: 255, defaultValue: 1 },
  { key: 'ibata_scale', min: -16000, max: 16000, defaultValue: 400 },
  { key: 'ibata_offset', min: -32000, max: 32000 },
];
