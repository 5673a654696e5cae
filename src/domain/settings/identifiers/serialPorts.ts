import type { ApiVersion } from '../../apiVersion';
import { filterByVersion, type VersionRange } from '../../versionRange';

export const USB_PORT_ID = 20;

/** 0 to 9 are UART1 to UART10, 30 and 31 are soft serial, and 40 is LPUART1. */
export const SERIAL_PORT_IDS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, USB_PORT_ID, 30, 31, 40];

/** By wire index; 0 is automatic. */
export const BAUD_RATES = [
  0, 9600, 19200, 38400, 57600, 115200, 230400, 250000, 400000, 460800, 500000, 921600, 1000000,
  1500000, 2000000, 2470000,
];

const SERIAL_FUNCTIONS = [
  { bit: 0, name: 'MSP' },
  { bit: 1, name: 'GPS' },
  { bit: 2, name: 'TELEMETRY_FRSKY_HUB' },
  { bit: 3, name: 'TELEMETRY_HOTT' },
  { bit: 4, name: 'TELEMETRY_LTM' },
  { bit: 5, name: 'TELEMETRY_SMARTPORT' },
  { bit: 6, name: 'RX_SERIAL' },
  { bit: 7, name: 'BLACKBOX' },
  { bit: 9, name: 'TELEMETRY_MAVLINK' },
  { bit: 10, name: 'ESC_SENSOR' },
  { bit: 11, name: 'VTX_SMARTAUDIO' },
  { bit: 12, name: 'TELEMETRY_IBUS' },
  { bit: 13, name: 'VTX_TRAMP' },
  { bit: 14, name: 'RCDEVICE' },
  { bit: 15, name: 'LIDAR_TF' },
  { bit: 16, name: 'FRSKY_OSD' },
  { bit: 17, name: 'DPRINTF', until: '12.8' },
  { bit: 17, name: 'PRINTF', since: '12.9' },
  { bit: 18, name: 'SBUS_OUT' },
  { bit: 19, name: 'FBUS_MASTER', since: '12.9' },
  { bit: 20, name: 'SPORT_MASTER', since: '12.9' },
  { bit: 21, name: 'SRXL2_ESC', since: '12.10' },
  { bit: 22, name: 'CRSF_SENSORS', since: '12.10' },
] as const;

export type SerialFunctionName = (typeof SERIAL_FUNCTIONS)[number]['name'];

/** One bit of a port's `function_mask`. */
export interface SerialFunction extends VersionRange {
  readonly bit: number;
  readonly name: SerialFunctionName;
}

export function listSerialFunctions(apiVersion: ApiVersion): SerialFunction[] {
  return filterByVersion<SerialFunction>(SERIAL_FUNCTIONS, apiVersion);
}
