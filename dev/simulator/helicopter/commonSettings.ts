import { isApiVersionAtLeast, type ApiVersion } from '../../../src/domain/apiVersion';
import type { CliConfiguration, CliSection } from '../../../src/domain/settings/cliShape';

/** Centre sensitivity and full-stick rate in 10 °/s, then expo in %. */
type AxisRates = readonly [number, number, number];

const SWITCH_ON_RANGE = { range_start: 1700, range_end: 2100 };
const THREE_BANK_SWITCH = {
  enable_channel: 255,
  adjust_channel: 1,
  range1_start: 1000,
  range1_end: 2000,
  min: 1,
  max: 3,
};

/** A CRSF receiver, ESC telemetry, and the arm, bank and rescue switches on AUX1 to AUX3. */
export const COMMON_TABLES: Partial<CliConfiguration> = {
  features: [
    'RX_SERIAL',
    'TELEMETRY',
    'GOVERNOR',
    'ESC_SENSOR',
    'FREQ_SENSOR',
    'DYN_NOTCH',
    'RPM_FILTER',
  ],
  serial: { 0: { function_mask: 64 }, 1: { function_mask: 1024 } },
  aux: {
    0: { mode_id: 0, aux_channel: 0, ...SWITCH_ON_RANGE },
    1: { mode_id: 53, aux_channel: 2, ...SWITCH_ON_RANGE },
  },
  adjfunc: {
    0: { function: 2, ...THREE_BANK_SWITCH },
    1: { function: 1, ...THREE_BANK_SWITCH },
  },
};

/** The global settings of a governed electric helicopter that logs at 1 kHz. */
export function getElectricSettings(apiVersion: ApiVersion, capacityMah: number): CliSection {
  const hasBatteryProfiles = isApiVersionAtLeast(apiVersion, '12.9');
  return {
    serialrx_provider: 'CRSF',
    crsf_telemetry_mode: 'CUSTOM',
    telemetry_sensors: [3, 4, 5, 6, 15, 23, 60, 89, 90, 91, 93, 95, 96, 99],
    esc_sensor_protocol: 'HOBBYWINGV5',
    battery_meter: 'ESC',
    current_meter: 'ESC',
    bat_capacity: hasBatteryProfiles ? [capacityMah] : capacityMah,
    gov_mode: isApiVersionAtLeast(apiVersion, '12.9') ? 'ELECTRIC' : 'MODE1',
    motor_poles: [10],
    pid_process_denom: 2,
    dyn_notch_count: 4,
    blackbox_device: 'SPIFLASH',
    blackbox_mode: 'ARMED',
    blackbox_rate_denom: 2,
  };
}

/** `collectiveDegrees` is the blade pitch at full stick. */
export function createActualRates(
  cyclic: AxisRates,
  yaw: AxisRates,
  collectiveDegrees: number,
): CliSection {
  const collective = 4 * collectiveDegrees;
  const ratesByAxis = { roll: cyclic, pitch: cyclic, yaw, collective: [collective, collective, 0] };
  const entries = Object.entries(ratesByAxis).flatMap(([axis, [centre = 0, max = 0, expo = 0]]) => [
    [`${axis}_rc_rate`, centre] as const,
    [`${axis}_srate`, max] as const,
    [`${axis}_expo`, expo] as const,
  ]);
  return { rates_type: 'ACTUAL', ...Object.fromEntries(entries) };
}
