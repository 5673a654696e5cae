import type { GroupLayout } from './groupLayout';

export const RATES_GROUPS = [
  {
    id: 'ratesType',
    rows: [{ key: 'rates_type' }],
  },
  {
    id: 'rollRates',
    rows: [{ key: 'roll_rc_rate' }, { key: 'roll_srate' }, { key: 'roll_expo' }],
  },
  {
    id: 'pitchRates',
    rows: [{ key: 'pitch_rc_rate' }, { key: 'pitch_srate' }, { key: 'pitch_expo' }],
  },
  {
    id: 'yawRates',
    rows: [{ key: 'yaw_rc_rate' }, { key: 'yaw_srate' }, { key: 'yaw_expo' }],
  },
  {
    id: 'collectiveRates',
    rows: [{ key: 'collective_rc_rate' }, { key: 'collective_srate' }, { key: 'collective_expo' }],
  },
  {
    id: 'stickSmoothing',
    isCollapsed: true,
    rows: [
      { key: 'roll_response', sliderRange: [0, 100] },
      { key: 'pitch_response', sliderRange: [0, 100] },
      { key: 'yaw_response', sliderRange: [0, 100] },
      { key: 'collective_response', sliderRange: [0, 100] },
      { key: 'roll_accel_limit', sliderRange: [0, 1000], stepperStep: 10 },
      { key: 'pitch_accel_limit', sliderRange: [0, 1000], stepperStep: 10 },
      { key: 'yaw_accel_limit', sliderRange: [0, 1000], stepperStep: 10 },
      { key: 'collective_accel_limit', sliderRange: [0, 1000], stepperStep: 10 },
    ],
  },
  {
    id: 'stickBoost',
    isCollapsed: true,
    rows: [
      { key: 'setpoint_boost_gain[0]', sliderRange: [0, 100] },
      { key: 'setpoint_boost_gain[1]', sliderRange: [0, 100] },
      { key: 'setpoint_boost_gain[2]', sliderRange: [0, 100] },
      { key: 'setpoint_boost_gain[3]', sliderRange: [0, 100] },
      { key: 'setpoint_boost_cutoff[0]', sliderRange: [5, 100] },
      { key: 'setpoint_boost_cutoff[1]', sliderRange: [5, 100] },
      { key: 'setpoint_boost_cutoff[2]', sliderRange: [5, 150] },
      { key: 'setpoint_boost_cutoff[3]', sliderRange: [5, 100] },
    ],
  },
  {
    id: 'rudderStick',
    isCollapsed: true,
    rows: [
      { key: 'yaw_dynamic_ceiling_gain', sliderRange: [0, 100] },
      { key: 'yaw_dynamic_deadband_gain', sliderRange: [0, 100] },
      { key: 'yaw_dynamic_deadband_filter', sliderRange: [10, 150] },
    ],
  },
  {
    id: 'cyclicCorners',
    isCollapsed: true,
    rows: [{ key: 'cyclic_ring', sliderRange: [0, 200] }, { key: 'cyclic_polar' }],
  },
] as const satisfies readonly GroupLayout[];

export const PIDS_GROUPS = [
  {
    id: 'rollGains',
    rows: [
      { key: 'roll_p_gain', sliderRange: [0, 200] },
      { key: 'roll_i_gain', sliderRange: [0, 250] },
      { key: 'roll_d_gain', sliderRange: [0, 100] },
      { key: 'roll_f_gain', sliderRange: [0, 200] },
      { key: 'iterm_relax_cutoff[0]', sliderRange: [1, 40] },
    ],
  },
  {
    id: 'pitchGains',
    rows: [
      { key: 'pitch_p_gain', sliderRange: [0, 250] },
      { key: 'pitch_i_gain', sliderRange: [0, 250] },
      { key: 'pitch_d_gain', sliderRange: [0, 150] },
      { key: 'pitch_f_gain', sliderRange: [0, 200] },
      { key: 'iterm_relax_cutoff[1]', sliderRange: [1, 40] },
    ],
  },
  {
    id: 'tailGains',
    rows: [
      { key: 'yaw_p_gain', sliderRange: [0, 250] },
      { key: 'yaw_i_gain', sliderRange: [0, 300] },
      { key: 'yaw_d_gain', sliderRange: [0, 100] },
      { key: 'yaw_f_gain', sliderRange: [0, 60] },
      { key: 'iterm_relax_cutoff[2]', sliderRange: [1, 40] },
      { key: 'yaw_cw_stop_gain', sliderRange: [50, 200] },
      { key: 'yaw_ccw_stop_gain', sliderRange: [50, 200] },
    ],
  },
  {
    id: 'masterGains',
    isCollapsed: true,
    rows: [
      { key: 'cyclic_master_gain', sliderRange: [50, 150] },
      { key: 'yaw_master_gain', sliderRange: [50, 150] },
    ],
  },
  {
    id: 'tailPrecompensation',
    isCollapsed: true,
    rows: [
      { key: 'yaw_collective_ff_gain', sliderRange: [0, 150] },
      { key: 'yaw_cyclic_ff_gain', sliderRange: [0, 100] },
      { key: 'yaw_precomp_cutoff', sliderRange: [1, 100] },
      { key: 'yaw_inertia_precomp_gain', sliderRange: [0, 100] },
      { key: 'yaw_inertia_precomp_cutoff', sliderRange: [5, 100] },
    ],
  },
  {
    id: 'boost',
    isCollapsed: true,
    rows: [
      { key: 'roll_b_gain', sliderRange: [0, 100] },
      { key: 'pitch_b_gain', sliderRange: [0, 100] },
      { key: 'yaw_b_gain', sliderRange: [0, 100] },
    ],
  },
  {
    id: 'highSpeed',
    isCollapsed: true,
    rows: [
      { key: 'roll_o_gain', sliderRange: [0, 150] },
      { key: 'pitch_o_gain', sliderRange: [0, 150] },
      { key: 'offset_limit[0]', sliderRange: [0, 180] },
      { key: 'offset_limit[1]', sliderRange: [0, 180] },
      { key: 'pitch_collective_ff_gain', sliderRange: [0, 150] },
    ],
  },
  {
    id: 'crossCoupling',
    isCollapsed: true,
    rows: [
      { key: 'cyclic_cross_coupling_gain', sliderRange: [0, 150] },
      { key: 'cyclic_cross_coupling_ratio', sliderRange: [0, 200] },
      { key: 'cyclic_cross_coupling_cutoff', sliderRange: [5, 100] },
    ],
  },
  {
    id: 'errorMemory',
    isCollapsed: true,
    rows: [
      { key: 'iterm_relax_type' },
      { key: 'error_limit[0]', sliderRange: [0, 90] },
      { key: 'error_limit[1]', sliderRange: [0, 90] },
      { key: 'error_limit[2]', sliderRange: [0, 120] },
      { key: 'error_decay_time_ground', sliderRange: [0, 100] },
      { key: 'error_decay_time_cyclic', sliderRange: [0, 250] },
      { key: 'error_decay_limit_cyclic', sliderRange: [0, 60] },
      { key: 'error_decay_gain_cyclic', sliderRange: [0, 100] },
      { key: 'error_decay_time_yaw', sliderRange: [0, 250] },
      { key: 'error_decay_limit_yaw', sliderRange: [0, 60] },
      { key: 'error_rotation' },
    ],
  },
  {
    id: 'bandwidth',
    isCollapsed: true,
    rows: [
      { key: 'roll_gyro_cutoff', sliderRange: [20, 150] },
      { key: 'pitch_gyro_cutoff', sliderRange: [20, 150] },
      { key: 'yaw_gyro_cutoff', sliderRange: [40, 250] },
      { key: 'roll_d_cutoff', sliderRange: [5, 60] },
      { key: 'pitch_d_cutoff', sliderRange: [5, 60] },
      { key: 'yaw_d_cutoff', sliderRange: [5, 60] },
      { key: 'roll_b_cutoff', sliderRange: [5, 60] },
      { key: 'pitch_b_cutoff', sliderRange: [5, 60] },
      { key: 'yaw_b_cutoff', sliderRange: [5, 60] },
    ],
  },
  {
    id: 'selfLevelling',
    isCollapsed: true,
    rows: [
      { key: 'angle_level_strength', sliderRange: [0, 120] },
      { key: 'angle_level_limit', sliderRange: [10, 80] },
      { key: 'horizon_level_strength', sliderRange: [0, 120] },
      { key: 'acro_trainer_gain', sliderRange: [25, 150] },
      { key: 'acro_trainer_angle_limit', sliderRange: [10, 80] },
    ],
  },
  {
    id: 'controlAlgorithm',
    isCollapsed: true,
    rows: [{ key: 'pid_mode' }],
  },
] as const satisfies readonly GroupLayout[];
