import type { ApiVersion } from '../apiVersion';
import { getCatalog } from './catalog';
import type { SettingDef } from './settingDef';
import type { SettingKey } from './settingValues';

/** Every other function is named after its setting, in upper case. */
const IRREGULAR_KEYS: Readonly<Record<string, SettingKey>> = {
  PITCH_RATE: 'pitch_srate',
  ROLL_RATE: 'roll_srate',
  YAW_RATE: 'yaw_srate',
  PITCH_RC_EXPO: 'pitch_expo',
  ROLL_RC_EXPO: 'roll_expo',
  YAW_RC_EXPO: 'yaw_expo',
  YAW_CW_GAIN: 'yaw_cw_stop_gain',
  YAW_CCW_GAIN: 'yaw_ccw_stop_gain',
  YAW_CYCLIC_FF: 'yaw_cyclic_ff_gain',
  YAW_COLLECTIVE_FF: 'yaw_collective_ff_gain',
  PITCH_COLLECTIVE_FF: 'pitch_collective_ff_gain',
  PITCH_DTERM_CUTOFF: 'pitch_d_cutoff',
  ROLL_DTERM_CUTOFF: 'roll_d_cutoff',
  YAW_DTERM_CUTOFF: 'yaw_d_cutoff',
  ANGLE_LEVEL_GAIN: 'angle_level_strength',
  HORIZON_LEVEL_GAIN: 'horizon_level_strength',
  GOV_CYCLIC_FF: 'gov_cyclic_ff_weight',
  GOV_COLLECTIVE_FF: 'gov_collective_ff_weight',
  GOV_YAW_FF: 'gov_yaw_ff_weight',
  CROSS_COUPLING_GAIN: 'cyclic_cross_coupling_gain',
  CROSS_COUPLING_RATIO: 'cyclic_cross_coupling_ratio',
  CROSS_COUPLING_CUTOFF: 'cyclic_cross_coupling_cutoff',
  INERTIA_PRECOMP_GAIN: 'yaw_inertia_precomp_gain',
  INERTIA_PRECOMP_CUTOFF: 'yaw_inertia_precomp_cutoff',
  ROLL_SP_BOOST_GAIN: 'setpoint_boost_gain[0]',
  PITCH_SP_BOOST_GAIN: 'setpoint_boost_gain[1]',
  YAW_SP_BOOST_GAIN: 'setpoint_boost_gain[2]',
  COLL_SP_BOOST_GAIN: 'setpoint_boost_gain[3]',
  YAW_DYN_CEILING_GAIN: 'yaw_dynamic_ceiling_gain',
  YAW_DYN_DEADBAND_GAIN: 'yaw_dynamic_deadband_gain',
  YAW_DYN_DEADBAND_FILTER: 'yaw_dynamic_deadband_filter',
};

/** Returns the setting that an adjustment function changes. A profile selector has none. */
export function findAdjustedSetting(
  functionName: string,
  apiVersion: ApiVersion,
): SettingDef | undefined {
  return getCatalog(apiVersion).get(IRREGULAR_KEYS[functionName] ?? functionName.toLowerCase());
}
