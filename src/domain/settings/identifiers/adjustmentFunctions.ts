import type { ApiVersion } from '../../apiVersion';
import { filterByVersion, type VersionRange } from '../../versionRange';
import type { SettingOption } from '../settingDef';

export const ADJUSTMENT_COUNT = 42;

/** The `enable_channel` of an adjustment that is always on. */
export const ALWAYS_ENABLED_CHANNEL = 255;

/** `min` and `max` limit the adjusted value, in wire units. Profile numbers start at 1. */
export interface AdjustmentFunction extends SettingOption, VersionRange {
  readonly min: number;
  readonly max: number;
}

const ADJUSTMENT_FUNCTIONS: readonly AdjustmentFunction[] = [
  { value: 0, name: 'NONE', min: 0, max: 0 },
  { value: 1, name: 'RATE_PROFILE', min: 1, max: 6 },
  { value: 2, name: 'PID_PROFILE', min: 1, max: 6 },
  { value: 3, name: 'LED_PROFILE', min: 1, max: 4 },
  { value: 4, name: 'OSD_PROFILE', min: 1, max: 3 },
  { value: 5, name: 'PITCH_RATE', min: 0, max: 255, until: '12.8' },
  { value: 5, name: 'PITCH_SRATE', min: 0, max: 255, since: '12.9' },
  { value: 6, name: 'ROLL_RATE', min: 0, max: 255, until: '12.8' },
  { value: 6, name: 'ROLL_SRATE', min: 0, max: 255, since: '12.9' },
  { value: 7, name: 'YAW_RATE', min: 0, max: 255, until: '12.8' },
  { value: 7, name: 'YAW_SRATE', min: 0, max: 255, since: '12.9' },
  { value: 8, name: 'PITCH_RC_RATE', min: 1, max: 255 },
  { value: 9, name: 'ROLL_RC_RATE', min: 1, max: 255 },
  { value: 10, name: 'YAW_RC_RATE', min: 1, max: 255 },
  { value: 11, name: 'PITCH_RC_EXPO', min: 0, max: 100 },
  { value: 12, name: 'ROLL_RC_EXPO', min: 0, max: 100 },
  { value: 13, name: 'YAW_RC_EXPO', min: 0, max: 100 },
  { value: 14, name: 'PITCH_P_GAIN', min: 0, max: 1000 },
  { value: 15, name: 'PITCH_I_GAIN', min: 0, max: 1000 },
  { value: 16, name: 'PITCH_D_GAIN', min: 0, max: 1000 },
  { value: 17, name: 'PITCH_F_GAIN', min: 0, max: 1000 },
  { value: 18, name: 'ROLL_P_GAIN', min: 0, max: 1000 },
  { value: 19, name: 'ROLL_I_GAIN', min: 0, max: 1000 },
  { value: 20, name: 'ROLL_D_GAIN', min: 0, max: 1000 },
  { value: 21, name: 'ROLL_F_GAIN', min: 0, max: 1000 },
  { value: 22, name: 'YAW_P_GAIN', min: 0, max: 1000 },
  { value: 23, name: 'YAW_I_GAIN', min: 0, max: 1000 },
  { value: 24, name: 'YAW_D_GAIN', min: 0, max: 1000 },
  { value: 25, name: 'YAW_F_GAIN', min: 0, max: 1000 },
  { value: 26, name: 'YAW_CW_GAIN', min: 25, max: 250 },
  { value: 27, name: 'YAW_CCW_GAIN', min: 25, max: 250 },
  { value: 28, name: 'YAW_CYCLIC_FF', min: 0, max: 250 },
  { value: 29, name: 'YAW_COLLECTIVE_FF', min: 0, max: 250 },
  { value: 30, name: 'YAW_COLLECTIVE_DYN', min: -125, max: 125, until: '12.8' },
  { value: 31, name: 'YAW_COLLECTIVE_DECAY', min: 1, max: 250, until: '12.8' },
  { value: 32, name: 'PITCH_COLLECTIVE_FF', min: 0, max: 250 },
  { value: 33, name: 'PITCH_GYRO_CUTOFF', min: 0, max: 250 },
  { value: 34, name: 'ROLL_GYRO_CUTOFF', min: 0, max: 250 },
  { value: 35, name: 'YAW_GYRO_CUTOFF', min: 0, max: 250 },
  { value: 36, name: 'PITCH_DTERM_CUTOFF', min: 0, max: 250 },
  { value: 37, name: 'ROLL_DTERM_CUTOFF', min: 0, max: 250 },
  { value: 38, name: 'YAW_DTERM_CUTOFF', min: 0, max: 250 },
  { value: 39, name: 'RESCUE_CLIMB_COLLECTIVE', min: 0, max: 1000 },
  { value: 40, name: 'RESCUE_HOVER_COLLECTIVE', min: 0, max: 1000 },
  { value: 41, name: 'RESCUE_HOVER_ALTITUDE', min: 0, max: 2500 },
  { value: 42, name: 'RESCUE_ALT_P_GAIN', min: 0, max: 1000 },
  { value: 43, name: 'RESCUE_ALT_I_GAIN', min: 0, max: 1000 },
  { value: 44, name: 'RESCUE_ALT_D_GAIN', min: 0, max: 1000 },
  { value: 45, name: 'ANGLE_LEVEL_GAIN', min: 0, max: 200 },
  { value: 46, name: 'HORIZON_LEVEL_GAIN', min: 0, max: 200 },
  { value: 47, name: 'ACRO_TRAINER_GAIN', min: 25, max: 255 },
  { value: 48, name: 'GOV_GAIN', min: 0, max: 250 },
  { value: 49, name: 'GOV_P_GAIN', min: 0, max: 250 },
  { value: 50, name: 'GOV_I_GAIN', min: 0, max: 250 },
  { value: 51, name: 'GOV_D_GAIN', min: 0, max: 250 },
  { value: 52, name: 'GOV_F_GAIN', min: 0, max: 250 },
  { value: 53, name: 'GOV_TTA_GAIN', min: 0, max: 250 },
  { value: 54, name: 'GOV_CYCLIC_FF', min: 0, max: 250 },
  { value: 55, name: 'GOV_COLLECTIVE_FF', min: 0, max: 250 },
  { value: 56, name: 'PITCH_B_GAIN', min: 0, max: 1000 },
  { value: 57, name: 'ROLL_B_GAIN', min: 0, max: 1000 },
  { value: 58, name: 'YAW_B_GAIN', min: 0, max: 1000 },
  { value: 59, name: 'PITCH_O_GAIN', min: 0, max: 1000 },
  { value: 60, name: 'ROLL_O_GAIN', min: 0, max: 1000 },
  { value: 61, name: 'CROSS_COUPLING_GAIN', min: 0, max: 250 },
  { value: 62, name: 'CROSS_COUPLING_RATIO', min: 0, max: 200 },
  { value: 63, name: 'CROSS_COUPLING_CUTOFF', min: 1, max: 250 },
  { value: 64, name: 'ACC_TRIM_PITCH', min: -300, max: 300 },
  { value: 65, name: 'ACC_TRIM_ROLL', min: -300, max: 300 },
  { value: 66, name: 'INERTIA_PRECOMP_GAIN', min: 0, max: 250 },
  { value: 67, name: 'INERTIA_PRECOMP_CUTOFF', min: 0, max: 250 },
  { value: 68, name: 'PITCH_SP_BOOST_GAIN', min: 0, max: 255 },
  { value: 69, name: 'ROLL_SP_BOOST_GAIN', min: 0, max: 255 },
  { value: 70, name: 'YAW_SP_BOOST_GAIN', min: 0, max: 255 },
  { value: 71, name: 'COLL_SP_BOOST_GAIN', min: 0, max: 255 },
  { value: 72, name: 'YAW_DYN_CEILING_GAIN', min: 0, max: 250 },
  { value: 73, name: 'YAW_DYN_DEADBAND_GAIN', min: 0, max: 250 },
  { value: 74, name: 'YAW_DYN_DEADBAND_FILTER', min: 0, max: 250 },
  { value: 75, name: 'YAW_PRECOMP_CUTOFF', min: 0, max: 250 },
  { value: 76, name: 'GOV_IDLE_THROTTLE', min: 0, max: 250, since: '12.9' },
  { value: 77, name: 'GOV_AUTO_THROTTLE', min: 0, max: 250, since: '12.9' },
  { value: 78, name: 'GOV_MAX_THROTTLE', min: 0, max: 100, since: '12.9' },
  { value: 79, name: 'GOV_MIN_THROTTLE', min: 0, max: 100, since: '12.9' },
  { value: 80, name: 'GOV_HEADSPEED', min: 0, max: 50000, since: '12.9' },
  { value: 81, name: 'GOV_YAW_FF', min: 0, max: 250, since: '12.9' },
  { value: 82, name: 'BATTERY_PROFILE', min: 1, max: 6, since: '12.9' },
  { value: 83, name: 'CYCLIC_MASTER_GAIN', min: 25, max: 200, since: '12.10' },
  { value: 84, name: 'YAW_MASTER_GAIN', min: 25, max: 200, since: '12.10' },
];

export function listAdjustmentFunctions(apiVersion: ApiVersion): AdjustmentFunction[] {
  return filterByVersion(ADJUSTMENT_FUNCTIONS, apiVersion);
}
