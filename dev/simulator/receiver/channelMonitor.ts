import { utf8ToBytes } from '@noble/hashes/utils.js';
import { clamp, range } from 'es-toolkit';

import type { Unsubscribe } from '../../../src/domain/clock';
import { getU16 } from '../bytes';
import { Msp } from '../messageIds';
import { getReplyPayload } from '../mspEndpoint';
import { getPacketAgeMs, type Board } from './board';
import { createJsonResponse, createTextResponse, type Routes } from './messages';

const CHANNEL_COUNT = 16;
const STREAM_LIFETIME_MS = 60_000;
const DEFAULT_INTERVAL_MS = 50;
const INITIAL_CHANNELS = [1500, 1500, 1500, 1500, 885, ...Array<number>(11).fill(500)];

/** The channel routes and the pushed stream. */
export class ChannelMonitor {
  private channels: readonly number[] = INITIAL_CHANNELS;
  private updateTimeMs: number | null = null;
  private intervalMs = DEFAULT_INTERVAL_MS;
  private expiryTimeMs = 0;
  private cancelFrame: Unsubscribe | null = null;

  constructor(
    private readonly board: Board,
    private readonly sendFrame: (frame: Uint8Array) => void,
  ) {}

  /** A dongle has no radio, so its values change only when `channels.json` is requested. */
  getReading(): { ch: readonly number[]; age_ms: number } {
    const { board } = this;
    const liveChannels = board.role === 'dongle' ? null : board.getTransmitterChannels();
    if (liveChannels) this.recordChannels(liveChannels);
    if (board.role === 'receiver') return { ch: this.channels, age_ms: getPacketAgeMs(board) };
    const ageMs = this.updateTimeMs === null ? -1 : board.clock.getTimeMs() - this.updateTimeMs;
    return { ch: this.channels, age_ms: ageMs };
  }

  createRoutes(): Routes {
    return {
      'GET /api/channels.json': async () => {
        if (this.board.role === 'dongle' && !this.board.isArmed) await this.readFromController();
        return createJsonResponse(200, this.getReading());
      },
      'GET /api/channels.stream': ({ parameters }) => {
        const isOn = parameters.on === '1';
        this.intervalMs = clamp(Number(parameters.ms ?? this.intervalMs), 20, 200);
        this.expiryTimeMs = isOn ? this.board.clock.getTimeMs() + STREAM_LIFETIME_MS : 0;
        this.resumeStream();
        return createTextResponse(200, isOn ? 'stream on' : 'stream off');
      },
    };
  }

  /** The stream outlasts a connection, so a new client can get frames that it did not ask for. */
  resumeStream(): void {
    const { clock, role } = this.board;
    this.pauseStream();
    if (clock.getTimeMs() >= this.expiryTimeMs) return;
    this.cancelFrame = clock.setTimer(() => {
      const { ch, age_ms } = this.getReading();
      const armed = role === 'simInterface' ? -1 : Number(this.board.isArmed);
      this.resumeStream();
      this.sendFrame(utf8ToBytes(`S|${ch.join(',')}|${age_ms}|${armed}\n`));
    }, this.intervalMs);
  }

  pauseStream(): void {
    this.cancelFrame?.();
  }

  private recordChannels(channels: readonly number[]): void {
    this.channels = channels;
    this.updateTimeMs = this.board.clock.getTimeMs();
  }

  private async readFromController(): Promise<void> {
    const reply = getReplyPayload(await this.board.controller.sendRequest(Msp.channels));
    if (reply) this.recordChannels(range(CHANNEL_COUNT).map((index) => getU16(reply, 2 * index)));
  }
}
