import type { GroupLayout } from './groupLayout';

export const BATTERY_GROUPS = [
  {
    id: 'batteryPack',
    rows: [
      { key: 'bat_capacity', sliderRange: [0, 8000], stepperStep: 50 },
      { key: 'battery_cell_count' },
    ],
  },
  {
    id: 'batteryProfiles',
    isTable: true,
    rows: [
      { key: 'bat_profile' },
      { key: 'bat_capacity[*]', sliderRange: [0, 8000], stepperStep: 50 },
      { key: 'battery_cell_count[*]' },
      { key: 'vbat_warning_cell_voltage[*]', sliderRange: [320, 390] },
      { key: 'vbat_min_cell_voltage[*]', sliderRange: [280, 370] },
      { key: 'vbat_full_cell_voltage[*]', sliderRange: [380, 440] },
      { key: 'vbat_max_cell_voltage[*]', sliderRange: [400, 450] },
    ],
  },
  {
    id: 'batteryWarnings',
    rows: [
      { key: 'cbat_alert_percent', sliderRange: [0, 60] },
      { key: 'vbat_warning_cell_voltage', sliderRange: [320, 390] },
      { key: 'vbat_min_cell_voltage', sliderRange: [280, 370] },
      { key: 'vbat_full_cell_voltage', sliderRange: [380, 440] },
      { key: 'vbat_max_cell_voltage', sliderRange: [400, 450] },
    ],
  },
  {
    id: 'batterySensors',
    rows: [{ key: 'battery_meter' }, { key: 'current_meter' }],
  },
  {
    id: 'batteryCalibration',
    isCollapsed: true,
    rows: [
      { key: 'vbat_scale' },
      { key: 'vbat_divider' },
      { key: 'vbat_multiplier' },
      { key: 'ibata_scale' },
      { key: 'ibata_offset' },
      { key: 'vbat_cutoff_percent', sliderRange: [0, 100] },
    ],
  },
  {
    id: 'supplyCalibration',
    isCollapsed: true,
    rows: [
      { key: 'vbec_scale' },
      { key: 'vbec_divider' },
      { key: 'vbec_multiplier' },
      { key: 'vbus_scale' },
      { key: 'vbus_divider' },
      { key: 'vbus_multiplier' },
      { key: 'vext_scale' },
      { key: 'vext_divider' },
      { key: 'vext_multiplier' },
    ],
  },
] as const satisfies readonly GroupLayout[];

export const BLACKBOX_GROUPS = [
  {
    id: 'recording',
    rows: [
      { key: 'blackbox_mode' },
      { key: 'blackbox_device' },
      { key: 'blackbox_rate_denom', sliderRange: [1, 32] },
      { key: 'blackbox_rolling_erase' },
    ],
  },
  {
    id: 'recordingSpace',
    isCollapsed: true,
    rows: [
      { key: 'blackbox_initial_erase_kb', sliderRange: [0, 32768], stepperStep: 1024 },
      { key: 'blackbox_grace_period', sliderRange: [0, 30] },
    ],
  },
  {
    id: 'recordedFlightData',
    isCollapsed: true,
    rows: [
      { key: 'blackbox_log_gyro_raw' },
      { key: 'blackbox_log_gyro' },
      { key: 'blackbox_log_rpm' },
      { key: 'blackbox_log_governor' },
      { key: 'blackbox_log_attitude' },
      { key: 'blackbox_log_command' },
      { key: 'blackbox_log_setpoint' },
      { key: 'blackbox_log_pid' },
      { key: 'blackbox_log_mixer' },
      { key: 'blackbox_log_servos' },
      { key: 'blackbox_log_motors' },
    ],
  },
  {
    id: 'recordedSensorData',
    isCollapsed: true,
    rows: [
      { key: 'blackbox_log_battery' },
      { key: 'blackbox_log_vbec' },
      { key: 'blackbox_log_vbus' },
      { key: 'blackbox_log_esc' },
      { key: 'blackbox_log_esc2' },
      { key: 'blackbox_log_bec' },
      { key: 'blackbox_log_temp' },
      { key: 'blackbox_log_rssi' },
      { key: 'blackbox_log_acc' },
      { key: 'blackbox_log_alt' },
      { key: 'blackbox_log_mag' },
      { key: 'blackbox_log_gps' },
    ],
  },
  {
    id: 'debugData',
    isCollapsed: true,
    rows: [{ key: 'debug_mode' }, { key: 'debug_axis' }],
  },
] as const satisfies readonly GroupLayout[];

export const OTHER_GROUPS = [
  {
    id: 'modelIdentity',
    rows: [
      { key: 'name' },
      { key: 'model_id' },
      { key: 'model_set_name' },
      { key: 'model_tell_capacity' },
    ],
  },
  {
    id: 'radioParameters',
    isCollapsed: true,
    rows: [
      { key: 'model_param1_type' },
      { key: 'model_param1_value' },
      { key: 'model_param2_type' },
      { key: 'model_param2_value' },
      { key: 'model_param3_type' },
      { key: 'model_param3_value' },
    ],
  },
  {
    id: 'sensors',
    isCollapsed: true,
    rows: [
      { key: 'gyro_to_use' },
      { key: 'acc_hardware' },
      { key: 'baro_hardware' },
      { key: 'mag_hardware' },
      { key: 'gyro_calib_duration', sliderRange: [50, 500] },
      { key: 'gyro_calib_noise_limit', sliderRange: [0, 200] },
      { key: 'gyro_overflow_detect' },
      { key: 'pid_process_denom' },
    ],
  },
  {
    id: 'gps',
    isCollapsed: true,
    rows: [
      { key: 'feature.GPS' },
      { key: 'gps_provider' },
      { key: 'gps_sbas_mode' },
      { key: 'gps_auto_config' },
      { key: 'gps_auto_baud' },
      { key: 'gps_ublox_use_galileo' },
      { key: 'gps_set_home_point_once' },
    ],
  },
  {
    id: 'accessories',
    isCollapsed: true,
    rows: [
      { key: 'feature.LED_STRIP' },
      { key: 'feature.RANGEFINDER' },
      { key: 'feature.OSD' },
      { key: 'feature.DASHBOARD' },
      { key: 'feature.CMS' },
      { key: 'beeper_dshot_beacon_tone' },
    ],
  },
] as const satisfies readonly GroupLayout[];
