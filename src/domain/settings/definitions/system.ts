import type { SettingSpec } from './settingSpec';

const MODEL_PARAMETER_TYPES = [
  'NONE',
  'TIMER1',
  'TIMER2',
  'TIMER3',
  'GV1',
  'GV2',
  'GV3',
  'GV4',
  'GV5',
  'GV6',
  'GV7',
  'GV8',
  'GV9',
];

export const SYSTEM_SETTINGS: SettingSpec[] = [
  { key: 'name', type: 'text', max: 16, defaultValue: '' },
  { key: 'model_id', max: 99 },
  { key: 'model_param1_type', options: MODEL_PARAMETER_TYPES, defaultValue: 'NONE' },
  { key: 'model_param1_value', min: -32768, max: 32767 },
  { key: 'model_param2_type', options: MODEL_PARAMETER_TYPES, defaultValue: 'NONE' },
  { key: 'model_param2_value', min: -32768, max: 32767 },
  { key: 'model_param3_type', options: MODEL_PARAMETER_TYPES, defaultValue: 'NONE' },
  { key: 'model_param3_value', min: -32768, max: 32767 },
  { key: 'model_set_name', type: 'bool', since: '12.9' },
  { key: 'model_tell_capacity', type: 'bool', since: '12.9' },
  { key: 'auto_disarm_delay', max: 60, unit: 's', defaultValue: 5 },
  { key: 'pid_process_denom', min: 1, max: 16, defaultValue: 5, needsRestart: true },
  { key: 'beeper_dshot_beacon_tone', min: 1, max: 5, defaultValue: 1, until: '12.9' },
];
