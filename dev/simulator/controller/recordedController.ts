import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { BankPair } from '../../../src/domain/settings/settingValues';
import { EMPTY_BYTES } from '../bytes';
import { Msp, RATE_BANK_FLAG } from '../messageIds';
import { getReplyPayload, type MspEndpoint, type MspReply } from '../mspEndpoint';

/** One reply of real firmware. `request` and `reply` are hexadecimal payloads. */
export interface RecordedRead {
  readonly id: number;
  readonly request?: string;
  /** The bank that was selected. */
  readonly profile?: number;
  readonly reply: string;
}

const STATUS_OFFSETS = { pid: 23, rate: 25 } as const;

/** Serves recorded replies. It follows bank selections and rejects every configuration write. */
export class RecordedController implements MspEndpoint {
  private activeBanks: BankPair = { pid: 0, rate: 0 };

  constructor(private readonly reads: readonly RecordedRead[]) {
    const status = getReplyPayload(this.findReply(Msp.status, EMPTY_BYTES));
    this.activeBanks = {
      pid: status?.[STATUS_OFFSETS.pid] ?? 0,
      rate: status?.[STATUS_OFFSETS.rate] ?? 0,
    };
  }

  handleRequest(id: number, payload: Uint8Array): MspReply {
    switch (id) {
      case Msp.selectBank:
        return this.selectBank(payload[0] ?? 0);
      case Msp.setArmingDisabled:
        return EMPTY_BYTES;
      case Msp.status:
        return this.readStatus();
      case Msp.batch:
        return Uint8Array.from([...payload].flatMap((entryId) => this.readBatchEntry(entryId)));
      default:
        return this.findReply(id, payload);
    }
  }

  private selectBank(selection: number): MspReply {
    const kind = selection & RATE_BANK_FLAG ? 'rate' : 'pid';
    this.activeBanks = { ...this.activeBanks, [kind]: selection & ~RATE_BANK_FLAG };
    return EMPTY_BYTES;
  }

  private readStatus(): MspReply {
    const status = getReplyPayload(this.findReply(Msp.status, EMPTY_BYTES));
    status?.set([this.activeBanks.pid], STATUS_OFFSETS.pid);
    status?.set([this.activeBanks.rate], STATUS_OFFSETS.rate);
    return status ?? 'error';
  }

  private readBatchEntry(id: number): number[] {
    const reply = getReplyPayload(this.handleRequest(id, EMPTY_BYTES)) ?? EMPTY_BYTES;
    return [reply.length, ...reply];
  }

  private findReply(id: number, payload: Uint8Array): MspReply {
    const request = bytesToHex(payload);
    const bank = id === Msp.rates ? this.activeBanks.rate : this.activeBanks.pid;
    const match = this.reads.find(
      (read) =>
        read.id === id && (read.request ?? '') === request && (read.profile ?? bank) === bank,
    );
    return match ? hexToBytes(match.reply) : 'error';
  }
}
