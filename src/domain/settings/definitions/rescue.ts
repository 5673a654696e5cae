import { defineSettings } from './settingSpec';

export const RESCUE_SETTINGS = defineSettings({ bankKind: 'pid' }, [
  { key: 'rescue_mode', options: ['OFF', 'CLIMB', 'ALT_HOLD'], defaultValue: 'OFF' },
  { key: 'rescue_flip', type: 'bool', revisions: { '12.9': { defaultValue: 1 } } },
  { key: 'rescue_flip_gain', min: 5, max: 250, defaultValue: 200 },
  { key: 'rescue_level_gain', min: 5, max: 250, defaultValue: 100 },
  { key: 'rescue_pull_up_time', max: 250, scale: 0.1, unit: 's', defaultValue: 3 },
  { key: 'rescue_climb_time', max: 250, scale: 0.1, unit: 's', defaultValue: 10 },
  { key: 'rescue_flip_time', max: 250, scale: 0.1, unit: 's', defaultValue: 20 },
  { key: 'rescue_exit_time', max: 250, scale: 0.1, unit: 's', defaultValue: 5 },
  { key: 'rescue_pull_up_collective', max: 1000, scale: 0.1, unit: '%', defaultValue: 650 },
  { key: 'rescue_climb_collective', max: 1000, scale: 0.1, unit: '%', defaultValue: 450 },
  { key: 'rescue_hover_collective', max: 1000, scale: 0.1, unit: '%', defaultValue: 350 },
  { key: 'rescue_hover_altitude', max: 10000, scale: 0.01, unit: 'm', defaultValue: 500 },
  { key: 'rescue_alt_p_gain', max: 10000, defaultValue: 20 },
  { key: 'rescue_alt_i_gain', max: 10000, defaultValue: 20 },
  { key: 'rescue_alt_d_gain', max: 10000, defaultValue: 10 },
  { key: 'rescue_max_collective', min: 1, max: 1000, scale: 0.1, unit: '%', defaultValue: 500 },
  { key: 'rescue_max_sp_rate', min: 1, max: 1000, unit: '°/s', defaultValue: 300 },
  { key: 'rescue_max_sp_accel', min: 1, max: 10000, unit: '°/s²', defaultValue: 3000 },
]);
