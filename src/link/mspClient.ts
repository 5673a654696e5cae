import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { ApiVersion } from '../domain/apiVersion';
import type { ControllerStatus } from '../domain/hardware';
import { BUS_SERVO_COUNT, hasBusServos } from '../domain/settings/identifiers/servos';
import type { BankPair } from '../domain/settings/settingValues';
import { decodeBatchReply } from '../msp/batch';
import { MSP } from '../msp/commandIds';
import type { MspContext, MspRequest, ReadRequest } from '../msp/requests';
import { decodeStatus, STATUS_REPLY_SIZE } from '../msp/status';
import type { BoardClient } from './boardClient';
import { FIXED_READS } from './fixedReads';
import { isLinkError, LinkError } from './linkError';
import { estimateBluetoothMs, estimateExchangeMs } from './linkTiming';
import {
  assertBatchAllowed,
  assertReadAllowed,
  assertWriteAllowed,
  getBatchReplyBytes,
} from './mspGuard';
import { retryWhileBusy } from './retryWhileBusy';

/** The board can add a status read, a telemetry read or a store to a write. */
const WRITE_EXCHANGE_COUNT = 3;
const SET_SERIAL_CONFIG_ID = 55;
/** Moving a dongle's cable to another controller takes longer than this. */
const MAX_SILENCE_MS = 2000;
const HEX_PATTERN = /^(?:[0-9a-f]{2})*$/i;

/** The board's `walk` and `home` parameters. */
export interface BankGuard {
  /** The board verifies the bank and the armed state before it forwards the request. */
  readonly isWalk: boolean;
  /** The banks that a receiver restores after a drop. It refuses them if the transmitter is on. */
  readonly homeBanks?: BankPair;
}

interface WriteParameters {
  readonly bankGuard?: BankGuard;
  /** Only for ending an override, which is always the safer state. */
  readonly ignoresArmedLock?: boolean;
}

function formatMspPath({ id, payload }: MspRequest, bankGuard?: BankGuard): string {
  const parameters = [`fn=${id}`];
  if (payload.length > 0) parameters.push(`data=${bytesToHex(payload)}`);
  if (bankGuard?.isWalk) parameters.push('walk=1');
  if (bankGuard?.homeBanks) {
    const { pid, rate } = bankGuard.homeBanks;
    parameters.push(`home=${bytesToHex(Uint8Array.of(pid, rate))}`);
  }
  return `/api/msp?${parameters.join('&')}`;
}

/** MSP over the board's pass-through route. Every request passes the allowlist and the armed lock. */
export class MspClient {
  /** Until the handshake reads the version, only version-independent reads are sent. */
  apiVersion: ApiVersion = '12.8';
  latestFlashReadTimeMs = -Infinity;
  private latestStatus: ControllerStatus | null = null;
  private armedState: 'armed' | 'disarmed' | 'unknown' = 'unknown';
  /** The controller may still answer these ids, and the board matches replies by id only. */
  private readonly unansweredIds = new Set<number>();
  private isPortWriteAfterStatus = false;
  private latestReplyTimeMs: number | null = null;
  private hasSilenceSinceUid = false;

  constructor(
    private readonly board: BoardClient,
    private readonly onArmedState: (isArmed: boolean) => void,
  ) {}

  get context(): MspContext {
    const { linkType } = this.board.device;
    if (linkType === null) throw new LinkError('controllerSilent', 'The board reports no link');
    const servoCount = this.latestStatus?.servoCount ?? 0;
    // A port write can add the bus servos at once, and then the servo table overflows the link.
    const mayHaveNewBusServos = this.isPortWriteAfterStatus && !hasBusServos(servoCount);
    return {
      apiVersion: this.apiVersion,
      linkType,
      servoCount: servoCount + (mayHaveNewBusServos ? BUS_SERVO_COUNT : 0),
    };
  }

  /** The latest status reply, plain or batched. */
  get status(): ControllerStatus {
    if (this.latestStatus === null) throw new LinkError('armedStateUnknown', 'No status was read');
    return this.latestStatus;
  }

  /** True if the controller has been out of contact since `confirmUid`. */
  get isUidStale(): boolean {
    const silenceMs = this.board.clock.getTimeMs() - (this.latestReplyTimeMs ?? Infinity);
    return this.hasSilenceSinceUid || silenceMs > MAX_SILENCE_MS;
  }

  confirmUid(): void {
    this.hasSilenceSinceUid = false;
  }

  /** Locks writes until the next status reports disarmed. */
  resetArmedState(): void {
    this.armedState = 'unknown';
  }

  assertDisarmed(): void {
    if (this.armedState === 'armed') throw new LinkError('armed', 'The controller is armed');
    if (this.armedState === 'unknown') {
      throw new LinkError('armedStateUnknown', 'No fresh status reports disarmed');
    }
  }

  /** Unlike a batched status, this also tells the board's bank guard which banks are meant. */
  async readPlainStatus(): Promise<ControllerStatus> {
    await this.sendRead(FIXED_READS.status);
    return this.status;
  }

  async sendRead(read: ReadRequest): Promise<Uint8Array> {
    assertReadAllowed(read, this.context);
    const reply = await this.sendReadRequest(read, read.expectedSize);
    if (read.id === MSP.STATUS) this.recordStatus(reply);
    if (read.id === MSP.DATAFLASH_READ) this.latestFlashReadTimeMs = this.board.clock.getTimeMs();
    return reply;
  }

  /** Returns the replies in order. The controller omits trailing replies that do not fit. */
  async sendBatch(reads: readonly ReadRequest[]): Promise<Uint8Array[]> {
    assertBatchAllowed(reads, this.context);
    const request = { id: MSP.MULTIPLE_MSP, payload: Uint8Array.from(reads, (read) => read.id) };
    const replies = decodeBatchReply(
      await this.sendReadRequest(request, getBatchReplyBytes(reads)),
    );
    if (replies.length > reads.length) {
      throw new LinkError(
        'invalidResponse',
        `Batch has replyCount=${replies.length} for readCount=${reads.length}`,
      );
    }
    const statusReply = replies[reads.findIndex((read) => read.id === MSP.STATUS)];
    if (statusReply !== undefined) this.recordStatus(statusReply);
    return replies;
  }

  /** A write is never repeated: it must directly follow the status that allowed it. */
  async sendWrite(request: MspRequest, parameters: WriteParameters = {}): Promise<void> {
    assertWriteAllowed(request, this.context);
    if (!parameters.ignoresArmedLock) this.assertDisarmed();
    const path = formatMspPath(request, parameters.bankGuard);
    const expectedDurationMs = this.estimateDurationMs(STATUS_REPLY_SIZE, WRITE_EXCHANGE_COUNT);
    if (request.id === SET_SERIAL_CONFIG_ID) this.isPortWriteAfterStatus = true;
    await this.exchangeRequest(request.id, path, expectedDurationMs);
  }

  private async sendReadRequest(request: MspRequest, replyBytes: number): Promise<Uint8Array> {
    // A completed request proves that the late reply has passed. The version's reply never varies.
    if (request.id !== MSP.API_VERSION && this.unansweredIds.has(request.id)) {
      await this.sendRead(FIXED_READS.apiVersion);
    }
    const expectedDurationMs = this.estimateDurationMs(replyBytes, 1);
    const sendExchange = () =>
      this.exchangeRequest(request.id, formatMspPath(request), expectedDurationMs);
    return retryWhileBusy(this.board.clock, sendExchange);
  }

  private async exchangeRequest(
    id: number,
    path: string,
    expectedDurationMs: number,
  ): Promise<Uint8Array> {
    try {
      const { body } = await this.board.sendRequest({ method: 'GET', path, expectedDurationMs });
      if (!HEX_PATTERN.test(body)) {
        throw new LinkError('invalidResponse', `The reply to ${path} is not hexadecimal`);
      }
      this.unansweredIds.clear();
      this.hasSilenceSinceUid = this.isUidStale;
      this.latestReplyTimeMs = this.board.clock.getTimeMs();
      return hexToBytes(body);
    } catch (error) {
      this.recordFailure(id, error);
      throw error;
    }
  }

  private estimateDurationMs(replyBytes: number, exchangeCount: number): number {
    const exchangeMs = estimateExchangeMs(this.context.linkType, replyBytes);
    return estimateBluetoothMs(2 * replyBytes) + exchangeCount * exchangeMs;
  }

  private recordStatus(reply: Uint8Array): void {
    this.latestStatus = decodeStatus(reply);
    this.isPortWriteAfterStatus = false;
    this.recordArmedState(this.latestStatus.isArmed);
  }

  private recordArmedState(isArmed: boolean): void {
    this.armedState = isArmed ? 'armed' : 'disarmed';
    this.onArmedState(isArmed);
  }

  private recordFailure(id: number, error: unknown): void {
    if (isLinkError(error, 'timeout')) this.unansweredIds.add(id);
    if (isLinkError(error, 'timeout', 'controllerSilent')) this.hasSilenceSinceUid = true;
    if (isLinkError(error, 'armed')) this.recordArmedState(true);
    else this.resetArmedState();
  }
}
