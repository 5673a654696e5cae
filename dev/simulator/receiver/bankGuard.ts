import { isEqual } from 'es-toolkit';

import type { Unsubscribe } from '../../../src/domain/clock';
import type { BankKind, BankPair } from '../../../src/domain/settings/settingValues';
import { getU8 } from '../bytes';
import { Msp, RATE_BANK_FLAG } from '../messageIds';
import { getReplyPayload } from '../mspEndpoint';
import { wasTransmitterHeardWithin, type Board } from './board';
import { decodeStatusReading } from './controllerClient';
import type { MspCall } from './mspCall';

const BANK_KINDS = ['pid', 'rate'] as const;
const TRANSMITTER_QUIET_MS = 3500;
const RESTORE_DELAY_MS = 5000;
const RESTORE_RETRY_DELAY_MS = 2000;
const MAX_RESTORE_ATTEMPTS = 5;

const BANKED_READS: Readonly<Record<number, BankKind>> = {
  [Msp.pidGains]: 'pid',
  [Msp.pidProfile]: 'pid',
  [Msp.rescueProfile]: 'pid',
  [Msp.governorProfile]: 'pid',
  [Msp.rates]: 'rate',
};

const BANKED_WRITES: Readonly<Record<number, BankKind>> = {
  [Msp.setPidGains]: 'pid',
  [Msp.setPidProfile]: 'pid',
  [Msp.setRescueProfile]: 'pid',
  [Msp.setGovernorProfile]: 'pid',
  [Msp.setRates]: 'rate',
};

/** The banks to return to after the client has selected others. */
interface BankHold {
  home: BankPair;
  selected: BankPair;
  /** A store made other banks the boot banks. */
  needsStore: boolean;
}

function encodeSelection(kind: BankKind, bank: number): Uint8Array {
  return Uint8Array.of(kind === 'rate' ? RATE_BANK_FLAG + bank : bank);
}

function decodeSelection(payload: Uint8Array): { kind: BankKind; bank: number } {
  const selection = getU8(payload, 0);
  return { kind: selection & RATE_BANK_FLAG ? 'rate' : 'pid', bank: selection & ~RATE_BANK_FLAG };
}

/** The board's bank tracking: the client's banks, the `walk=1` guard and the bank restore. */
export class BankGuard {
  /** What the board believes is selected; a side is absent after a store or a restart. */
  knownBanks: Partial<BankPair> = {};
  hold: BankHold | null = null;
  restoreCount = 0;

  private clientBanks: Partial<BankPair> = {};
  private cancelRestore: Unsubscribe | null = null;

  constructor(private readonly board: Board) {}

  clearBanks(): void {
    this.cancelRestore?.();
    this.knownBanks = {};
    this.clientBanks = {};
    this.hold = null;
  }

  /** Returns the reason if the call must not be forwarded. */
  async prepareCall(call: MspCall): Promise<string | undefined> {
    this.cancelRestore?.();
    if (call.id === Msp.selectBank) return this.prepareSelection(call);
    const writeKind = BANKED_WRITES[call.id];
    if (call.isGuarded && writeKind) return this.prepareGuardedWrite(writeKind);
    if (call.isGuarded && call.id === Msp.store) {
      const reason = await this.checkDisarmed();
      if (!reason && !this.isTransmitterLive()) await this.selectClientBanks(BANK_KINDS);
      return reason;
    }
    if (this.board.role === 'receiver' && !this.isTransmitterLive()) {
      const kind = writeKind ?? BANKED_READS[call.id];
      if (kind) await this.selectClientBanks([kind]);
      if (call.id === Msp.store) await this.selectClientBanks(BANK_KINDS);
    }
    return undefined;
  }

  /** `reply` is undefined for a call that failed or was not forwarded. */
  async finishCall(call: MspCall, reply: Uint8Array | undefined): Promise<void> {
    if (reply && call.id === Msp.status) {
      this.knownBanks = this.clientBanks = decodeStatusReading(reply).activeBanks;
    }
    if (reply && call.id === Msp.selectBank) {
      const { kind, bank } = decodeSelection(call.payload);
      this.clientBanks = { ...this.clientBanks, [kind]: bank };
      this.knownBanks = { ...this.knownBanks, [kind]: bank };
      if (this.hold) this.hold.selected = { ...this.hold.selected, [kind]: bank };
      if (this.board.role === 'dongle' && call.isGuarded) await this.checkDisarmed();
    }
    if (reply && call.id === Msp.store) {
      if (this.hold) this.hold.needsStore = !isEqual(this.hold.selected, this.hold.home);
      this.knownBanks = {};
    }
    if (call.id === Msp.reboot) this.knownBanks = {};
    this.scheduleRestore(RESTORE_DELAY_MS, 1);
  }

  private isTransmitterLive(): boolean {
    return wasTransmitterHeardWithin(this.board, TRANSMITTER_QUIET_MS);
  }

  private async checkDisarmed(): Promise<string | undefined> {
    const status = await this.board.controller.readStatus();
    if (!status) return 'the flight controller did not report its bank';
    this.knownBanks = status.activeBanks;
    this.followSwitch(status.activeBanks);
    return status.isArmed ? 'the model is armed' : undefined;
  }

  /** A dongle takes any other bank than the one it saw selected as a move of the pilot's switch. */
  private followSwitch(activeBanks: BankPair): void {
    const { hold } = this;
    if (!hold || this.board.role !== 'dongle') return;
    for (const kind of BANK_KINDS) {
      if (activeBanks[kind] === hold.selected[kind]) continue;
      hold.home = { ...hold.home, [kind]: activeBanks[kind] };
    }
    hold.selected = activeBanks;
  }

  private async selectClientBanks(kinds: readonly BankKind[]): Promise<void> {
    for (const kind of kinds) {
      const bank = this.clientBanks[kind];
      if (bank === undefined || bank === this.knownBanks[kind]) continue;
      if (!this.hold && this.board.role === 'dongle') this.openHold(undefined);
      const reply = await this.board.controller.sendRequest(
        Msp.selectBank,
        encodeSelection(kind, bank),
      );
      if (!getReplyPayload(reply)) continue;
      this.knownBanks = { ...this.knownBanks, [kind]: bank };
      if (this.hold) this.hold.selected = { ...this.hold.selected, [kind]: bank };
    }
  }

  private async prepareGuardedWrite(kind: BankKind): Promise<string | undefined> {
    if (this.clientBanks[kind] === undefined) return 'no bank has been selected';
    const reason = await this.checkDisarmed();
    if (reason) return reason;
    if (!this.isTransmitterLive()) await this.selectClientBanks([kind]);
    const isOnClientBank = this.knownBanks[kind] === this.clientBanks[kind];
    return isOnClientBank ? undefined : 'the flight controller is on another bank';
  }

  private async prepareSelection(call: MspCall): Promise<string | undefined> {
    const home = call.isGuarded ? call.home : undefined;
    if (this.isTransmitterLive()) {
      if (!home) return undefined;
      const { kind, bank } = decodeSelection(call.payload);
      await this.checkDisarmed();
      const isReturn = bank === home[kind] && this.knownBanks[kind] === this.clientBanks[kind];
      return isReturn ? undefined : 'the transmitter is on';
    }
    if (this.board.role === 'receiver') {
      if (this.hold) return undefined;
      await this.checkDisarmed();
      this.openHold(home);
      return undefined;
    }
    if (!call.isGuarded) {
      this.hold = null;
      return undefined;
    }
    const reason = await this.checkDisarmed();
    if (!reason && !this.hold) this.openHold(undefined);
    return reason;
  }

  private openHold(home: BankPair | undefined): void {
    const { pid, rate } = this.knownBanks;
    if (pid === undefined || rate === undefined) return;
    this.hold = { home: home ?? { pid, rate }, selected: { pid, rate }, needsStore: false };
  }

  private scheduleRestore(delayMs: number, attempt: number): void {
    this.cancelRestore?.();
    if (attempt > MAX_RESTORE_ATTEMPTS) this.hold = null;
    if (!this.hold) return;
    this.cancelRestore = this.board.clock.setTimer(() => void this.restoreBanks(attempt), delayMs);
  }

  private async restoreBanks(attempt: number): Promise<void> {
    if (this.isTransmitterLive()) this.hold = null;
    const { hold } = this;
    const { controller } = this.board;
    if (!hold) return;
    const status = await controller.readStatusInBackground();
    if (!status || status.isArmed) {
      this.scheduleRestore(RESTORE_RETRY_DELAY_MS, status ? attempt : attempt + 1);
      return;
    }
    this.followSwitch(status.activeBanks);
    for (const kind of BANK_KINDS) {
      if (status.activeBanks[kind] === hold.home[kind]) continue;
      await controller.sendInBackground(Msp.selectBank, encodeSelection(kind, hold.home[kind]));
      this.restoreCount++;
    }
    if (hold.needsStore) await controller.sendInBackground(Msp.store);
    this.knownBanks = (await controller.readStatusInBackground())?.activeBanks ?? {};
    this.hold = null;
  }
}
