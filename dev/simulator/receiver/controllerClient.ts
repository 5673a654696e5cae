import { noop } from 'es-toolkit';

import { waitForDuration, type Clock } from '../../../src/domain/clock';
import type { LinkType } from '../../../src/domain/hardware';
import type { BankPair } from '../../../src/domain/settings/settingValues';
import { decodeAscii, EMPTY_BYTES, getU16, getU8, hasBit } from '../bytes';
import { Msp } from '../messageIds';
import {
  getReplyPayload,
  type ControllerPort,
  type MspEndpoint,
  type MspReply,
} from '../mspEndpoint';
import { getExchangeDurationMs, STORE_DURATION_MS } from './timing';

const MAX_REPLY_BYTES = 640;
const DETECTION_TIMEOUT_MS = 10_000;
const RECENT_REPLY_WINDOW_MS = 3000;
const REPLY_TIMEOUTS_MS = { afterRecentReply: 2700, otherwise: 1200 };
const FAST_SLOTS_PER_SECOND = 250;

export interface BoardStatusReading {
  readonly isArmed: boolean;
  readonly activeBanks: BankPair;
  readonly bankCounts: BankPair;
}

export function decodeStatusReading(status: Uint8Array): BoardStatusReading {
  return {
    isArmed: hasBit(getU8(status, 6), 0),
    activeBanks: { pid: getU8(status, 23), rate: getU8(status, 25) },
    bankCounts: { pid: getU8(status, 24), rate: getU8(status, 26) },
  };
}

export function hasLinkSpeed(telemetryConfig: Uint8Array): boolean {
  return getU16(telemetryConfig, 8) > 0 && getU16(telemetryConfig, 10) > 0;
}

export function isTelemetryUsable(telemetryConfig: Uint8Array): boolean {
  const hasSensor = telemetryConfig.subarray(12).some((sensorId) => sensorId !== 0);
  return telemetryConfig.length >= 52 && hasLinkSpeed(telemetryConfig) && hasSensor;
}

/** The board's side of the wire to the flight controller, and what it has learnt over it. */
export class ControllerClient {
  variant = '';
  apiVersion: Uint8Array = EMPTY_BYTES;
  firmwareVersion: Uint8Array = EMPTY_BYTES;
  telemetryConfig: Uint8Array = EMPTY_BYTES;
  /** The last usable telemetry settings, of whichever controller. */
  usableTelemetryConfig: Uint8Array | null = null;
  /** The last reply to `status`. */
  status: BoardStatusReading | null = null;

  /** Shortens log downloads in the demos. At 1 they take as long as on hardware. */
  flashReadSpeedup = 1;

  private bootCount = 0;
  private lastReplyTimeMs = -Infinity;
  private silenceStartTimeMs: number | null = -Infinity;

  /** `port` is null when no wire is connected. */
  constructor(
    private readonly clock: Clock,
    readonly port: ControllerPort | null,
    private readonly endpoint: MspEndpoint | null,
  ) {}

  /** A restart of the board ends the exchanges that are under way, and with them their routes. */
  abandonExchanges(): void {
    this.bootCount++;
    this.status = null;
  }

  getLinkType(): LinkType {
    if (this.port === 'uart' || this.port === 'usb') return this.port;
    const slotsPerSecond = getU16(this.telemetryConfig, 8) / getU16(this.telemetryConfig, 10);
    return slotsPerSecond >= FAST_SLOTS_PER_SECOND ? 'crsfFast' : 'crsfStandard';
  }

  getSpeedup(id: number | undefined): number {
    return id === Msp.dataflashRead ? this.flashReadSpeedup : 1;
  }

  isDetected(): boolean {
    if (this.silenceStartTimeMs === null) return true;
    return this.clock.getTimeMs() - this.silenceStartTimeMs < DETECTION_TIMEOUT_MS;
  }

  /** Stands in for the board's periodic probes. It takes no modelled time. */
  async probeController(): Promise<void> {
    const readPayload = async (id: number) => getReplyPayload(await this.sendInBackground(id));
    const apiVersion = await readPayload(Msp.apiVersion);
    if (!apiVersion) return;
    this.apiVersion = apiVersion;
    this.variant = decodeAscii((await readPayload(Msp.variant)) ?? EMPTY_BYTES);
    this.firmwareVersion = (await readPayload(Msp.firmwareVersion)) ?? EMPTY_BYTES;
    await readPayload(Msp.telemetryConfig);
  }

  async probeIfSilent(): Promise<void> {
    if (this.silenceStartTimeMs !== null) await this.probeController();
  }

  /** An exchange that the board makes between the client's requests: it takes no modelled time. */
  async sendInBackground(id: number, payload: Uint8Array = EMPTY_BYTES): Promise<MspReply> {
    const { endpoint, port, bootCount } = this;
    const reply = port && endpoint ? await endpoint.handleRequest(id, payload, port) : 'silence';
    if (bootCount !== this.bootCount) return new Promise(noop);
    if (reply === 'silence') {
      this.silenceStartTimeMs ??= this.clock.getTimeMs();
      return reply;
    }
    this.silenceStartTimeMs = null;
    this.lastReplyTimeMs = this.clock.getTimeMs();
    if (reply === 'error') return reply;
    this.recordReply(id, reply);
    return reply.subarray(0, MAX_REPLY_BYTES);
  }

  /** An exchange that the client waits for. */
  async sendRequest(id: number, payload: Uint8Array = EMPTY_BYTES): Promise<MspReply> {
    const { bootCount } = this;
    const reply = await this.sendInBackground(id, payload);
    await waitForDuration(this.clock, this.getDurationMs(id, payload, reply) / this.getSpeedup(id));
    return bootCount === this.bootCount ? reply : new Promise(noop);
  }

  async readStatus(): Promise<BoardStatusReading | undefined> {
    const status = getReplyPayload(await this.sendRequest(Msp.status));
    return status && decodeStatusReading(status);
  }

  async readStatusInBackground(): Promise<BoardStatusReading | undefined> {
    const status = getReplyPayload(await this.sendInBackground(Msp.status));
    return status && decodeStatusReading(status);
  }

  private recordReply(id: number, reply: Uint8Array): void {
    if (id === Msp.status) this.status = decodeStatusReading(reply);
    if (id !== Msp.telemetryConfig) return;
    // Settings that were zeroed in RAM do not change the speed of the running link.
    if (hasLinkSpeed(reply)) this.telemetryConfig = reply;
    if (isTelemetryUsable(reply)) this.usableTelemetryConfig = reply;
  }

  private getDurationMs(id: number, payload: Uint8Array, reply: MspReply): number {
    if (reply === 'silence') {
      const isRecent = this.clock.getTimeMs() - this.lastReplyTimeMs < RECENT_REPLY_WINDOW_MS;
      return isRecent ? REPLY_TIMEOUTS_MS.afterRecentReply : REPLY_TIMEOUTS_MS.otherwise;
    }
    const replyBytes = reply === 'error' ? 1 : reply.length;
    const storeMs = id === Msp.store ? STORE_DURATION_MS : 0;
    return getExchangeDurationMs(this.getLinkType(), payload.length, replyBytes) + storeMs;
  }
}
