import { sumBy } from 'es-toolkit';

import { waitForDuration, type Clock, type Unsubscribe } from '../../../src/domain/clock';
import type { BleConnection, BleConnectionListener } from '../../../src/link/bleTransport';
import type { RequestFault } from './faults';
import {
  encodeResponse,
  parseRequest,
  RequestAssembler,
  type BoardRequest,
  type BoardResponse,
} from './messages';
import { BLUETOOTH_LATENCY_MS, BLUETOOTH_MS_PER_BYTE } from './timing';

const MAX_CHUNK_BYTES = 240;
const BURST_NOTIFICATION_COUNT = 8;
const FIRMWARE_CHUNK_MARKER = 0xa5;
const NEW_REQUEST_MARKER = 'Q'.charCodeAt(0);

export interface RequestOutcome {
  /** Null if nothing is sent. */
  readonly response: BoardResponse | null;
  readonly fault: RequestFault | undefined;
}

export interface GattServer {
  readonly clock: Clock;
  readonly mtu: number;
  readonly idleTimeoutMs: number;
  /** How many times faster than real hardware the request and its response travel. */
  getSpeedup(request: BoardRequest): number;
  readonly echoesRequestId: boolean;
  handleRequest(request: BoardRequest): Promise<RequestOutcome>;
  handleFirmwareChunk(chunk: Uint8Array): void;
  isIdleTimeoutSuspended(): boolean;
  onOverlap(): void;
  onClose(): void;
}

/** One client's connection. The board holds one request and has no queue. */
export class GattSession implements BleConnection {
  readonly maxWriteBytes: number;

  private readonly assembler = new RequestAssembler();
  private speedup = 1;
  private isOpen = true;
  private isHandlerRunning = false;
  private isResponseSuppressed = false;
  private staleNotifications: Uint8Array[] = [];
  private cancelSending: Unsubscribe | null = null;
  private cancelIdleTimer: Unsubscribe | null = null;

  constructor(
    private readonly server: GattServer,
    private readonly listener: BleConnectionListener,
  ) {
    this.maxWriteBytes = server.mtu - 3;
    this.restartIdleTimer();
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (!this.isOpen) throw new Error('Write to a closed connection');
    if (bytes.length > this.maxWriteBytes) {
      throw new RangeError(`length=${bytes.length} exceeds maxWriteBytes=${this.maxWriteBytes}`);
    }
    this.restartIdleTimer();
    if (bytes[0] !== FIRMWARE_CHUNK_MARKER) {
      this.receiveFrame(bytes);
      return;
    }
    if (!this.isHandlerRunning) this.server.handleFirmwareChunk(bytes);
    await waitForDuration(this.server.clock, bytes.length * BLUETOOTH_MS_PER_BYTE);
  }

  disconnect(): Promise<void> {
    this.closeConnection();
    return Promise.resolve();
  }

  /** Ends the connection from the board's side. */
  dropConnection(): void {
    if (!this.isOpen) return;
    this.closeConnection();
    this.listener.onDisconnect();
  }

  /** Stream frames go out only between responses. */
  sendStreamFrame(frame: Uint8Array): void {
    if (!this.isHandlerRunning && !this.cancelSending) this.deliverNotifications([frame]);
  }

  private closeConnection(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.cancelSending?.();
    this.cancelIdleTimer?.();
    this.server.onClose();
  }

  private restartIdleTimer(): void {
    this.cancelIdleTimer?.();
    this.cancelIdleTimer = this.server.clock.setTimer(() => {
      if (this.server.isIdleTimeoutSuspended()) this.restartIdleTimer();
      else this.dropConnection();
    }, this.server.idleTimeoutMs);
  }

  private receiveFrame(frame: Uint8Array): void {
    if (frame[0] === NEW_REQUEST_MARKER && (this.isHandlerRunning || this.cancelSending)) {
      this.server.onOverlap();
      this.isResponseSuppressed = true;
      this.cancelSending?.();
      this.cancelSending = null;
    }
    if (this.isHandlerRunning) return;
    const payload = this.assembler.addFrame(frame);
    const request = payload && parseRequest(payload);
    if (request) void this.runRequest(request, payload.length);
  }

  private async runRequest(request: BoardRequest, requestBytes: number): Promise<void> {
    const { clock } = this.server;
    this.isHandlerRunning = true;
    this.isResponseSuppressed = false;
    this.speedup = this.server.getSpeedup(request);
    const durationMs = BLUETOOTH_LATENCY_MS + requestBytes * BLUETOOTH_MS_PER_BYTE;
    await waitForDuration(clock, durationMs / this.speedup);
    if (!this.isOpen) return;
    this.deliverNotifications(this.staleNotifications.splice(0));
    const outcome = await this.server.handleRequest(request);
    this.isHandlerRunning = false;
    this.sendResponse(outcome, this.server.echoesRequestId ? request.requestId : undefined);
  }

  private sendResponse({ response, fault }: RequestOutcome, requestId: string | undefined): void {
    if (fault?.kind === 'dropBeforeRequest' || fault?.kind === 'dropBeforeReply')
      this.dropConnection();
    if (!response || !this.isOpen || this.isResponseSuppressed) return;

    const chunkSize = Math.min(this.maxWriteBytes, MAX_CHUNK_BYTES);
    const notifications = encodeResponse(response, requestId, chunkSize);
    if (fault?.kind === 'cutOffReply') {
      const lastNotification = notifications.pop() ?? new Uint8Array();
      notifications.push(lastNotification.subarray(0, Math.floor(lastNotification.length / 2)));
    }
    if (fault?.kind === 'staleReply') this.staleNotifications = notifications;
    else this.sendBursts(notifications, BLUETOOTH_LATENCY_MS, fault?.kind === 'dropAfterReply');
  }

  /** Sends in bursts, as a connection event carries several notifications. */
  private sendBursts(notifications: Uint8Array[], latencyMs: number, shouldDrop: boolean): void {
    const burst = notifications.slice(0, BURST_NOTIFICATION_COUNT);
    const remaining = notifications.slice(burst.length);
    const durationMs = latencyMs + sumBy(burst, ({ length }) => length) * BLUETOOTH_MS_PER_BYTE;
    this.cancelSending = this.server.clock.setTimer(() => {
      this.cancelSending = null;
      if (remaining.length > 0) this.sendBursts(remaining, 0, shouldDrop);
      this.deliverNotifications(burst);
      if (remaining.length === 0 && shouldDrop) this.dropConnection();
    }, durationMs / this.speedup);
  }

  private deliverNotifications(notifications: readonly Uint8Array[]): void {
    for (const notification of notifications) {
      if (this.isOpen) this.listener.onNotification(notification.subarray(0, this.maxWriteBytes));
    }
  }
}
