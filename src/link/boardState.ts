import { z } from 'zod';
import type { DeviceRole, DeviceStatus, LinkType, TransmitterState } from '../domain/hardware';

const TRANSMITTER_SILENCE_MS = 3000;
const UNASSIGNED_ADDRESSES = ['', '0.0.0.0'];
/** The first board firmware that implements the `walk` and `home` parameters. */
const BANK_GUARD_VERSION = [0, 9, 932];

/** The fields of `/api/state.json` that the app uses. */
export const boardStateSchema = z.object({
  info: z.object({
    fw_version: z.string(),
    name: z.string(),
    ip: z.string().default(''),
    ap_ssid: z.string().default(''),
    ap_ip: z.string().default(''),
  }),
  net: z.object({ mode: z.string(), ssid: z.string().default('') }),
  rf: z.object({ last_pkt_ms: z.number(), armed: z.boolean(), board_mac: z.string().default('') }),
  sim: z.boolean().default(false),
  sim_if: z.boolean().default(false),
  dongle: z.boolean().default(false),
  fc_armed: z.boolean().default(false),
  fc_link: z.enum(['usb', 'uart', 'crsf', 'none']),
  fcinfo: z.object({
    telem_speed_live: z.string().default('unknown'),
    bank_hold: z.boolean().default(false),
    bank_switch_pid: z.number().default(-1),
    bank_switch_rate: z.number().default(-1),
  }),
});

type BoardState = z.infer<typeof boardStateSchema>;

/** A receiver in simulator mode has no access to a controller, like the simulator interface. */
function getRole(state: BoardState): DeviceRole {
  if (state.sim_if) return 'simInterface';
  if (state.dongle) return 'dongle';
  return state.sim ? 'simInterface' : 'receiver';
}

/** An unknown CRSF speed counts as standard, which has the longer timeouts. */
function getLinkType(state: BoardState): LinkType | null {
  if (getRole(state) === 'simInterface' || state.fc_link === 'none') return null;
  if (state.fc_link !== 'crsf') return state.fc_link;
  return state.fcinfo.telem_speed_live === 'fast' ? 'crsfFast' : 'crsfStandard';
}

function getWifi({ info, net }: BoardState): DeviceStatus['wifi'] {
  if (net.mode === 'WiFi up' && !UNASSIGNED_ADDRESSES.includes(info.ip)) {
    return { networkName: net.ssid, address: info.ip };
  }
  if (UNASSIGNED_ADDRESSES.includes(info.ap_ip)) return null;
  return { networkName: info.ap_ssid, address: info.ap_ip };
}

/** Only a board with a radio can hear the transmitter. */
function getTransmitterState(state: BoardState): TransmitterState {
  if (state.dongle || state.sim_if) return 'unknown';
  const packetAgeMs = state.rf.last_pkt_ms;
  return packetAgeMs >= 0 && packetAgeMs < TRANSMITTER_SILENCE_MS ? 'on' : 'off';
}

export function createDeviceStatus(deviceId: string, state: BoardState): DeviceStatus {
  return {
    id: deviceId,
    name: state.info.name,
    macAddress: state.rf.board_mac,
    role: getRole(state),
    firmwareVersion: state.info.fw_version,
    linkType: getLinkType(state),
    wifi: getWifi(state),
    transmitter: getTransmitterState(state),
    isArmed: state.rf.armed || state.fc_armed,
  };
}

/** `firmwareVersion` has the form `RXV2-0.9.933-label`. */
export function hasBankGuard(firmwareVersion: string): boolean {
  const parts = /(\d+)\.(\d+)\.(\d+)/.exec(firmwareVersion)?.slice(1).map(Number);
  if (parts === undefined) return false;
  const differences = BANK_GUARD_VERSION.map((part, index) => (parts[index] ?? 0) - part);
  return (differences.find((difference) => difference !== 0) ?? 0) >= 0;
}
