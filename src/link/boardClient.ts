import type { z } from 'zod';
import type { Clock } from '../domain/clock';
import type { DeviceStatus } from '../domain/hardware';
import type { BankPair } from '../domain/settings/settingValues';
import { boardStateSchema, createDeviceStatus } from './boardState';
import type { BoardResponse } from './framing';
import { LinkError } from './linkError';
import { estimateBluetoothMs } from './linkTiming';
import { createRefusalError } from './refusals';
import type { BoardRequest, RequestChannel } from './requestChannel';

const STATE_BYTES = 5000;

/** The board's routes over one connection, with refusals as `LinkError`s. */
export class BoardClient {
  private latestStatus: DeviceStatus | null = null;

  constructor(
    readonly channel: RequestChannel,
    readonly clock: Clock,
    private readonly deviceId: string,
  ) {}

  /** The result of the latest `readDeviceStatus`. */
  get device(): DeviceStatus {
    if (this.latestStatus === null) {
      throw new LinkError('disconnected', `No status was read from deviceId=${this.deviceId}`);
    }
    return this.latestStatus;
  }

  async sendRequest(request: BoardRequest): Promise<BoardResponse> {
    const response = await this.channel.sendRequest(request);
    if (response.status >= 300) throw createRefusalError(request.path, response);
    return response;
  }

  async sendPost(path: string, expectedDurationMs: number): Promise<void> {
    await this.sendRequest({ method: 'POST', path, expectedDurationMs });
  }

  async readJson<Schema extends z.ZodType>(
    path: string,
    schema: Schema,
    expectedDurationMs = estimateBluetoothMs(0),
  ): Promise<z.infer<Schema>> {
    const { body } = await this.sendRequest({ method: 'GET', path, expectedDurationMs });
    try {
      return schema.parse(JSON.parse(body));
    } catch (error) {
      throw new LinkError('invalidResponse', `Invalid JSON from ${path}: ${String(error)}`);
    }
  }

  /** The banks that the board will select once MSP has been idle for 5 s; null if none. */
  async readReturnBanks(): Promise<BankPair | null> {
    const durationMs = estimateBluetoothMs(STATE_BYTES);
    const { fcinfo } = await this.readJson('/api/state.json', boardStateSchema, durationMs);
    return fcinfo.bank_hold ? { pid: fcinfo.bank_switch_pid, rate: fcinfo.bank_switch_rate } : null;
  }

  async readDeviceStatus(): Promise<DeviceStatus> {
    const durationMs = estimateBluetoothMs(STATE_BYTES);
    const state = await this.readJson('/api/state.json', boardStateSchema, durationMs);
    this.latestStatus = createDeviceStatus(this.deviceId, state);
    return this.latestStatus;
  }
}
