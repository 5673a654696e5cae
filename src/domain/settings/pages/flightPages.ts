import type { GroupLayout } from './groupLayout';

export const GOVERNOR_GROUPS = [
  {
    id: 'headSpeed',
    rows: [
      { key: 'gov_headspeed', sliderRange: [800, 6000], stepperStep: 10 },
      { key: 'gov_max_throttle', sliderRange: [50, 100] },
      { key: 'gov_min_throttle', sliderRange: [10, 60] },
    ],
  },
  {
    id: 'governorGains',
    rows: [
      { key: 'gov_gain', sliderRange: [0, 120] },
      { key: 'gov_p_gain', sliderRange: [0, 120] },
      { key: 'gov_i_gain', sliderRange: [0, 150] },
      { key: 'gov_d_gain', sliderRange: [0, 60] },
      { key: 'gov_f_gain', sliderRange: [0, 100] },
    ],
  },
  {
    id: 'governorMode',
    rows: [
      { key: 'feature.GOVERNOR' },
      { key: 'gov_mode' },
      { key: 'gov_throttle_type' },
      { key: 'gov_handover_throttle', sliderRange: [10, 60] },
    ],
  },
  {
    id: 'governorLoad',
    isCollapsed: true,
    rows: [
      { key: 'gov_collective_ff_weight', sliderRange: [0, 200] },
      { key: 'gov_cyclic_ff_weight', sliderRange: [0, 100] },
      { key: 'gov_yaw_ff_weight', sliderRange: [0, 100] },
    ],
  },
  {
    id: 'spoolUp',
    isCollapsed: true,
    rows: [
      { key: 'gov_spoolup_time', sliderRange: [20, 300] },
      { key: 'gov_startup_time', sliderRange: [20, 400] },
      { key: 'gov_spoolup_min_throttle', sliderRange: [0, 25] },
      { key: 'gov_tracking_time', sliderRange: [5, 100] },
      { key: 'gov_spooldown_time', sliderRange: [0, 150] },
      { key: 'gov_use_pid_spoolup' },
      { key: 'gov_idle_throttle', sliderRange: [0, 250] },
    ],
  },
  {
    id: 'autorotation',
    isCollapsed: true,
    rows: [
      { key: 'gov_recovery_time', sliderRange: [5, 100] },
      { key: 'gov_throttle_hold_timeout', sliderRange: [0, 150] },
      { key: 'gov_zero_throttle_timeout', sliderRange: [0, 100] },
      { key: 'gov_autorotation_timeout' },
      { key: 'gov_autorotation_bailout_time', sliderRange: [0, 100] },
      { key: 'gov_autorotation_min_entry_time', sliderRange: [0, 150] },
      { key: 'gov_auto_throttle', sliderRange: [0, 250] },
    ],
  },
  {
    id: 'tailAssist',
    isCollapsed: true,
    rows: [
      { key: 'gov_tta_gain', sliderRange: [0, 200] },
      { key: 'gov_tta_limit', sliderRange: [0, 60] },
      { key: 'swash_tta_precomp', sliderRange: [0, 150] },
    ],
  },
  {
    id: 'governorOptions',
    isCollapsed: true,
    rows: [
      { key: 'gov_use_voltage_comp' },
      { key: 'gov_use_dyn_min_throttle' },
      { key: 'gov_fallback_drop', sliderRange: [0, 50] },
      { key: 'gov_use_fallback_precomp' },
      { key: 'gov_lost_headspeed_timeout', sliderRange: [0, 50] },
    ],
  },
  {
    id: 'bypassCurve',
    isCollapsed: true,
    rows: [{ key: 'gov_bypass_throttle[*]' }],
  },
  {
    id: 'governorFilters',
    isCollapsed: true,
    rows: [
      { key: 'gov_rpm_filter', sliderRange: [0, 50] },
      { key: 'gov_pwr_filter', sliderRange: [0, 30] },
      { key: 'gov_ff_filter', sliderRange: [0, 30] },
      { key: 'gov_tta_filter', sliderRange: [0, 30] },
      { key: 'gov_d_filter', sliderRange: [0, 150] },
    ],
  },
] as const satisfies readonly GroupLayout[];

export const RESCUE_GROUPS = [
  {
    id: 'rescueMode',
    rows: [{ key: 'rescue_mode' }, { key: 'rescue_flip' }],
  },
  {
    id: 'rescuePullUp',
    rows: [
      { key: 'rescue_pull_up_collective', sliderRange: [300, 1000], stepperStep: 10 },
      { key: 'rescue_pull_up_time', sliderRange: [0, 20] },
    ],
  },
  {
    id: 'rescueClimb',
    rows: [
      { key: 'rescue_climb_collective', sliderRange: [200, 1000], stepperStep: 10 },
      { key: 'rescue_climb_time', sliderRange: [0, 50] },
    ],
  },
  {
    id: 'rescueHover',
    rows: [
      { key: 'rescue_hover_collective', sliderRange: [150, 700], stepperStep: 10 },
      { key: 'rescue_exit_time', sliderRange: [0, 30] },
    ],
  },
  {
    id: 'rescueLevelling',
    isCollapsed: true,
    rows: [
      { key: 'rescue_level_gain', sliderRange: [40, 200] },
      { key: 'rescue_flip_gain', sliderRange: [50, 250] },
      { key: 'rescue_flip_time', sliderRange: [5, 50] },
      { key: 'rescue_max_sp_rate', sliderRange: [100, 600], stepperStep: 10 },
      { key: 'rescue_max_sp_accel', sliderRange: [500, 6000], stepperStep: 100 },
    ],
  },
  {
    id: 'rescueAltitude',
    isCollapsed: true,
    rows: [
      { key: 'rescue_hover_altitude', sliderRange: [200, 5000], stepperStep: 50 },
      { key: 'rescue_alt_p_gain', sliderRange: [0, 100] },
      { key: 'rescue_alt_i_gain', sliderRange: [0, 100] },
      { key: 'rescue_alt_d_gain', sliderRange: [0, 100] },
      { key: 'rescue_max_collective', sliderRange: [300, 1000], stepperStep: 10 },
    ],
  },
] as const satisfies readonly GroupLayout[];

export const FILTERS_GROUPS = [
  {
    id: 'rpmFilter',
    rows: [
      { key: 'feature.RPM_FILTER' },
      { key: 'gyro_rpm_notch_preset' },
      { key: 'gyro_rpm_notch_min_hz', sliderRange: [10, 60] },
    ],
  },
  {
    id: 'lowPass',
    rows: [{ key: 'gyro_lpf1_type' }, { key: 'gyro_lpf1_static_hz', sliderRange: [50, 250] }],
  },
  {
    id: 'dynamicNotch',
    rows: [
      { key: 'feature.DYN_NOTCH' },
      { key: 'dyn_notch_count', sliderRange: [0, 8] },
      { key: 'dyn_notch_q', sliderRange: [15, 60] },
      { key: 'dyn_notch_min_hz', sliderRange: [10, 100] },
      { key: 'dyn_notch_max_hz', sliderRange: [100, 400] },
    ],
  },
  {
    id: 'rpmNotches',
    isCollapsed: true,
    isTable: true,
    rows: [
      { key: 'gyro_rpm_notch_source_roll[*]' },
      { key: 'gyro_rpm_notch_center_roll[*]' },
      { key: 'gyro_rpm_notch_q_roll[*]' },
      { key: 'gyro_rpm_notch_source_pitch[*]' },
      { key: 'gyro_rpm_notch_center_pitch[*]' },
      { key: 'gyro_rpm_notch_q_pitch[*]' },
      { key: 'gyro_rpm_notch_source_yaw[*]' },
      { key: 'gyro_rpm_notch_center_yaw[*]' },
      { key: 'gyro_rpm_notch_q_yaw[*]' },
    ],
  },
  {
    id: 'extraLowPass',
    isCollapsed: true,
    rows: [
      { key: 'gyro_lpf2_type' },
      { key: 'gyro_lpf2_static_hz', sliderRange: [50, 300] },
      { key: 'gyro_lpf1_dyn_min_hz', sliderRange: [0, 250] },
      { key: 'gyro_lpf1_dyn_max_hz', sliderRange: [0, 400] },
      { key: 'gyro_hardware_lpf' },
    ],
  },
  {
    id: 'fixedNotches',
    isCollapsed: true,
    rows: [
      { key: 'gyro_notch1_hz', sliderRange: [0, 400] },
      { key: 'gyro_notch1_cutoff', sliderRange: [0, 400] },
      { key: 'gyro_notch2_hz', sliderRange: [0, 400] },
      { key: 'gyro_notch2_cutoff', sliderRange: [0, 400] },
    ],
  },
] as const satisfies readonly GroupLayout[];

export const ADJUSTMENTS_GROUPS = [
  {
    id: 'adjustments',
    isTable: true,
    rows: [
      { key: 'adjfunc.*.function' },
      { key: 'adjfunc.*.enable_channel' },
      { key: 'adjfunc.*.enable_start' },
      { key: 'adjfunc.*.enable_end' },
      { key: 'adjfunc.*.adjust_channel' },
      { key: 'adjfunc.*.range1_start' },
      { key: 'adjfunc.*.range1_end' },
      { key: 'adjfunc.*.range2_start' },
      { key: 'adjfunc.*.range2_end' },
      { key: 'adjfunc.*.min' },
      { key: 'adjfunc.*.max' },
      { key: 'adjfunc.*.step' },
    ],
  },
] as const satisfies readonly GroupLayout[];
