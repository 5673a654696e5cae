import { toMerged } from 'es-toolkit';
import type { ApiVersion } from '../../apiVersion';
import type { BankKind } from '../../settings/settingValues';

type DefaultsByScope = Readonly<Record<'global' | BankKind, Readonly<Record<string, string>>>>;

const COMMON_DEFAULTS: DefaultsByScope = {
  global: {
    gyro_rate_sync: 'ON',
    acc_lpf_hz: '10',
    rssi_src_frame_errors: 'OFF',
    rssi_src_frame_lpf_period: '30',
    srxl2_unit_id: '1',
    srxl2_baud_fast: 'ON',
    crsf_use_rx_snr: 'OFF',
    freq_input_pull: 'PULLUP',
    freq_input_edge: 'FALLING',
    motor_control_mode: '0,0,0,0',
    motor_rpm_factor: '0,0,0,0',
    failsafe_recovery_delay: '10',
    failsafe_stick_threshold: '30',
    vbat_hysteresis: '1',
    use_vbat_alerts: 'ON',
    use_cbat_alerts: 'OFF',
    vbat_lpf_hz: '10',
    ibat_lpf_hz: '10',
    vbat_duration_for_warning: '0',
    vbat_duration_for_critical: '0',
    vbat_update_hz: '200',
    ibat_update_hz: '200',
    reboot_character: '82',
    serial_update_rate_hz: '100',
    imu_dcm_kp: '2500',
    imu_dcm_ki: '0',
    gyro_cal_on_first_arm: 'OFF',
    pwr_on_arm_grace: '3',
    enable_stick_arming: 'OFF',
    enable_stick_commands: 'OFF',
    wiggle_strength: '50',
    wiggle_frequency: '10',
    wiggle_enable_ready: 'ON',
    wiggle_enable_armed: 'OFF',
    wiggle_enable_error: 'ON',
    wiggle_enable_fatal: 'ON',
    gps_sbas_integrity: 'OFF',
    gps_ublox_mode: 'AIRBORNE',
    gps_use_3d_speed: 'OFF',
    rc_smoothness: '50',
    filter_process_denom: '0',
    frsky_default_lat: '0',
    frsky_default_long: '0',
    frsky_gps_format: '0',
    frsky_unit: 'METRIC',
    frsky_vfas_precision: '0',
    hott_alarm_int: '5',
    report_cell_voltage: 'OFF',
    ibus_sensor: '1,2,3,0,0,0,0,0,0,0,0,0,0,0,0',
    telemetry_interval: Array<number>(40).fill(0).join(),
    task_statistics: 'ON',
    vcd_video_system: 'AUTO',
    displayport_msp_col_adjust: '0',
    displayport_msp_row_adjust: '0',
    displayport_msp_serial: '-1',
    displayport_msp_attrs: '0,0,0,0',
    displayport_msp_use_device_blink: 'OFF',
    esc_sensor_filter_cutoff: '0',
    scheduler_relax_rx: '25',
    scheduler_relax_osd: '25',
    timezone_offset_minutes: '0',
    position_alt_source: 'DEFAULT',
    position_baro_offset_lpf: '5',
    position_gps_alt_lpf: '25',
    position_gps_offset_lpf: '5',
    position_gps_min_sats: '12',
    sbus_out_frame_rate: '50',
    sbus_out_pinswap: 'OFF',
  },
  pid: {
    profile_name: '-',
    offset_flood_relax_level: '40',
    offset_flood_relax_cutoff: '3',
    iterm_relax_level: '40,40,40',
    horizon_transition: '75',
    horizon_tilt_effect: '75',
    horizon_tilt_expert_mode: 'OFF',
    acro_trainer_lookahead_ms: '50',
    gov_p_limit: '20',
    gov_i_limit: '95',
    gov_d_limit: '20',
  },
  rate: {
    rateprofile_name: '-',
    roll_level_expo: '0',
    pitch_level_expo: '0',
    yaw_dynamic_deadband_cutoff: '50',
  },
};

const DEFAULTS_12_8: DefaultsByScope = toMerged(COMMON_DEFAULTS, {
  global: { gyro_decimation_hz: '250', rc_threshold: '25,25,25,50', stats_min_armed_time_s: '-1' },
  pid: {
    pid_mode: '3',
    pid_gyro_filter_type: 'FIRST_ORDER',
    yaw_precomp_filter_type: 'FIRST_ORDER',
    gov_f_limit: '50',
  },
  rate: { quickrates_rc_expo: 'OFF', cyclic_ring: '0' },
});

const DEFAULTS_12_9: DefaultsByScope = toMerged(COMMON_DEFAULTS, {
  global: {
    gyro_decimation_hz: '500',
    freq_input_minhz: '25',
    stats_min_armed_time_s: '15',
    smartfuel: 'OFF',
    smartfuel_voltage_drop_rate: '10',
    smartfuel_charge_drop_rate: '50',
    smartfuel_sag_gain: '40',
    rc_threshold: '25,25,25,100',
    sbus_out_inverted: 'ON',
    fbus_master_frame_rate: '500',
    fbus_master_pinswap: 'OFF',
    fbus_master_inverted: 'ON',
    fbus_master_telemetry_rate: '200',
    fbus_master_discovery_ms: '5000',
    fbus_master_forwarded_sensors: '255,255,255,255,255,255,255,255',
    sport_master_pinswap: 'ON',
    sport_master_inverted: 'ON',
  },
  pid: { gov_f_limit: '100', gov_collective_curve: '20', gov_dyn_min_throttle: '80' },
});

const DEFAULTS_12_10: DefaultsByScope = toMerged(DEFAULTS_12_9, {
  global: {
    gov_profile_blend: 'ON',
    gov_profile_blend_time: '30',
    gov_profile_blend_collective: 'ON',
    airborne_mode: 'CONSERVATIVE',
    airborne_gyro_threshold: '10',
    airborne_acc_threshold: '15',
    srxl2esc_motor2_channel: '0',
    fbus_master_baud_fast: 'ON',
    crsf_sensors_timeout_ms: '2000',
    crsf_sensors_use_baro: 'OFF',
    crsf_sensors_pinswap: 'ON',
    crsf_sensors_battery_source: 'AUTO',
    crsf_sensors_use_rpm: 'OFF',
  },
  pid: { horizon_angle_limit: '55' },
});

/** The settings that only the CLI reaches, except those whose default a board may supply. */
export const CLI_ONLY_DEFAULTS: Readonly<Record<ApiVersion, DefaultsByScope>> = {
  '12.8': DEFAULTS_12_8,
  '12.9': DEFAULTS_12_9,
  '12.10': DEFAULTS_12_10,
};

/** Returns undefined for a name that is not in `CLI_ONLY_DEFAULTS`. */
export function findCliOnlyScope(name: string, apiVersion: ApiVersion) {
  const scopes = ['global', 'pid', 'rate'] as const;
  return scopes.find((scope) => Object.hasOwn(CLI_ONLY_DEFAULTS[apiVersion][scope], name));
}
