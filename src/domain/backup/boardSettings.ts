import type { SettingKey } from '../settings/settingValues';

/** Describe the circuit board and its sensor chips, so they fit no other controller. */
const BOARD_SPECIFIC_PATTERNS = [
  /^gyro_(\d_|to_use)/,
  /^(acc|mag|baro)_(hardware|calibration|bustype|i2c_|spi_|align_)/,
  /^align_mag$/,
  /^(adc|i2c\d?|pinio|sdcard|sdio|flash|system|usb|rx_spi|mco\d?)_/,
  /^(beeper_(inversion|od|frequency)|led_inversion|cpu_overclock|dshot_(burst|bitbang))/,
];

/** The other names that published helicopter boards set in their own defaults. */
const BOARD_DEFAULT_PATTERNS = [
  /^(serial|map)\./,
  /^feature\.(?!GOVERNOR$|RPM_FILTER$)/,
  /^(serialrx|tlm|align_board|box_user|ledstrip|spektrum)_/,
  /^(vbat|vbec|vbus|vext|ibata)_(scale|divider|multiplier|offset|cutoff)$/,
  /^(battery_meter|current_meter|vbat_detect_cell_voltage|sbus_baud_fast)$/,
  /^(motor_pwm_protocol|motor_pwm_rate|use_unsynced_pwm|dshot_bidir|tail_rotor_mode)$/,
  /^esc_sensor_(protocol|halfduplex|pinswap|\w+_correction)$/,
  /^(blackbox_device|blackbox_rate_denom|pid_process_denom)$/,
  /^position_(baro_alt|vario)_lpf$/,
];

export function isBoardSpecific(key: SettingKey): boolean {
  return BOARD_SPECIFIC_PATTERNS.some((pattern) => pattern.test(key));
}

/** A diff omits what equals the board's default, so a missing name like this has no known value. */
export function mayHaveBoardDefault(key: SettingKey): boolean {
  return isBoardSpecific(key) || BOARD_DEFAULT_PATTERNS.some((pattern) => pattern.test(key));
}
