import { getU16, getU8 } from '../bytes';
import {
  getPacketAgeMs,
  getWifiAddress,
  isTransmitterLive,
  wasTransmitterHeardWithin,
  type Board,
} from './board';
import type { ChannelMonitor } from './channelMonitor';
import { createJsonResponse, createTextResponse, type Routes } from './messages';
import type { MspRouteContext } from './mspRoute';

/** The real document has about 4,400 bytes, most of them diagnostics that the app ignores. */
const DIAGNOSTICS_PADDING = '—'.padEnd(3500, '.');
const DEFAULT_BANK_COUNTS = { pid: 6, rate: 6 };
const PACKET_INTERVAL_MS = 5;
/** A receiver does not read the banks this soon after a client's MSP request. */
const BANK_FOLLOW_PAUSE_MS = 1200;

const NETWORK_MODES = { off: 'RF-only (no WiFi)', accessPoint: 'AP mode', joined: 'WiFi up' };

interface StatusContext extends MspRouteContext {
  readonly channelMonitor: ChannelMonitor;
  getLastMspTimeMs(): number;
}

function getTelemetrySpeed({ controller }: Board): string {
  if (!controller.isDetected()) return 'unknown';
  const speed = `${getU16(controller.telemetryConfig, 8)}/${getU16(controller.telemetryConfig, 10)}`;
  if (speed === '1000/1') return 'fast';
  return speed === '250/8' ? 'standard' : 'custom';
}

function describeController({ board, bankGuard }: StatusContext): object {
  const { controller } = board;
  const isDetected = controller.isDetected();
  const [, apiMajor = 0, apiMinor = 0] = controller.apiVersion;
  const hasRelease = controller.variant === 'RTFL' && apiMinor >= 8;
  const bankCounts = controller.status?.bankCounts ?? DEFAULT_BANK_COUNTS;
  return {
    detected: isDetected,
    variant: controller.variant,
    version_known: isDetected,
    fw_major: getU8(controller.firmwareVersion, 0),
    fw_minor: getU8(controller.firmwareVersion, 1),
    fw_patch: getU8(controller.firmwareVersion, 2),
    api_major: apiMajor,
    api_minor: apiMinor,
    rotorflight_capable: isDetected,
    rf_major: hasRelease ? 2 : 0,
    rf_minor: hasRelease ? apiMinor - 6 : 0,
    bank_fc_pid: bankGuard.knownBanks.pid ?? -1,
    bank_fc_rate: bankGuard.knownBanks.rate ?? -1,
    bank_switch_pid: bankGuard.hold?.home.pid ?? -1,
    bank_switch_rate: bankGuard.hold?.home.rate ?? -1,
    bank_hold: bankGuard.hold !== null,
    bank_put_backs: bankGuard.restoreCount,
    pid_banks: bankCounts.pid,
    rate_banks: bankCounts.rate,
    telem_speed_live: getTelemetrySpeed(board),
  };
}

function countPackets(board: Board): number {
  const ageMs = getPacketAgeMs(board);
  const lastPacketTimeMs = board.clock.getTimeMs() - ageMs;
  return ageMs < 0
    ? 0
    : 1 + Math.max(0, Math.floor((lastPacketTimeMs - board.bootTimeMs) / PACKET_INTERVAL_MS));
}

function describeSimulatorInput(board: Board): object {
  const channels = board.getTransmitterChannels();
  return {
    sim_if_link: channels ? 'CRSF' : '(searching)',
    sim_if_up: channels !== null,
    sim_if_ch: channels?.length ?? 0,
  };
}

function describeState(context: StatusContext): object {
  const { board, cli, channelMonitor } = context;
  const { name, role, wifiMode } = board;
  return {
    info: {
      fw_version: board.firmwareVersion,
      name,
      hostname: name,
      ip: wifiMode === 'joined' ? getWifiAddress(board) : '0.0.0.0',
      uptime_s: Math.floor((board.clock.getTimeMs() - board.bootTimeMs) / 1000),
      ap_ssid: name,
      ap_ip: wifiMode === 'off' ? '' : '192.168.4.1',
    },
    net: {
      mode: NETWORK_MODES[wifiMode],
      ssid: wifiMode === 'joined' ? 'Workshop' : '',
      sta_status: -1,
    },
    rf: {
      packets: countPackets(board),
      last_pkt_ms: getPacketAgeMs(board),
      armed: board.isArmed,
      board_mac: board.macAddress,
    },
    sim: role === 'simInterface',
    dongle: role === 'dongle',
    last_update: { from: '', to: '', stage: 'none', ok: false, fresh: false },
    sim_if: role === 'simInterface',
    ...(role === 'simInterface' && describeSimulatorInput(board)),
    usb: { cli: cli.isOpen() },
    fc_link: board.controller.port ?? 'none',
    fc_armed: board.isArmed,
    fcinfo: describeController(context),
    channels: channelMonitor.getReading().ch,
    diagnostics: DIAGNOSTICS_PADDING,
  };
}

/** Updates the board's cached banks as its own polling would have. Returns the `fresh` field. */
async function followBanks(context: StatusContext, isFreshRequested: boolean): Promise<boolean> {
  const { board, bankGuard } = context;
  const { controller } = board;
  // After a flight a receiver keeps reporting "armed" until the client reads the status.
  const isFollowing = isTransmitterLive(board) && !controller.status?.isArmed;
  const isFresh = isFollowing && isFreshRequested;
  const isPaused = board.clock.getTimeMs() - context.getLastMspTimeMs() < BANK_FOLLOW_PAUSE_MS;
  if (isFresh || board.role === 'dongle' || (isFollowing && !isPaused)) {
    const status = await (isFresh ? controller.readStatus() : controller.readStatusInBackground());
    if (status) bankGuard.knownBanks = status.activeBanks;
  }
  return isFresh;
}

function describeBanks({ board, bankGuard }: StatusContext, isFresh: boolean): object {
  const { controller, role } = board;
  const { hold, knownBanks } = bankGuard;
  const getReportedBank = (kind: 'pid' | 'rate') => {
    const bank = knownBanks[kind] ?? -1;
    const isHeldByClient = bank === hold?.selected[kind] && bank !== hold.home[kind];
    return role === 'dongle' && isHeldByClient ? -1 : bank;
  };
  return {
    ...(controller.status?.bankCounts ?? DEFAULT_BANK_COUNTS),
    shown: 0,
    fc: controller.isDetected(),
    fc_pid: getReportedBank('pid'),
    fc_rate: getReportedBank('rate'),
    tx: role === 'dongle' || wasTransmitterHeardWithin(board, 3500),
    armed: controller.status?.isArmed ?? false,
    fresh: isFresh,
    tx_banks: 0,
    tx_rates_follow: false,
    selector: 0,
    rates_selector: 0,
  };
}

export function createStatusRoutes(context: StatusContext): Routes {
  const { controller } = context.board;
  return {
    'GET /ping': () => createTextResponse(200, 'ok'),
    'GET /api/state.json': async () => {
      if (!context.cli.isOpen()) await controller.probeController();
      return createJsonResponse(200, describeState(context));
    },
    'GET /api/banks.json': async ({ parameters }) => {
      await controller.probeIfSilent();
      const isFresh = await followBanks(context, parameters.fresh === '1');
      return createJsonResponse(200, describeBanks(context, isFresh));
    },
  };
}
