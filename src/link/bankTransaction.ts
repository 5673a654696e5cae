import { bytesToHex } from '@noble/hashes/utils.js';
import { isEqual } from 'es-toolkit';
import { waitForDuration } from '../domain/clock';
import type { BankSelection, UncheckedWrite } from '../domain/safetyRecord';
import type { BankPair } from '../domain/settings/settingValues';
import { MSP } from '../msp/commandIds';
import type { ReadRequest, WriteRequest } from '../msp/requests';
import { blockArming, unblockArming } from './armingBlock';
import {
  BANK_KINDS,
  decodeAuxChannels,
  followBankSwitch,
  hasSwitchMoved,
  isTransmitterKnownOff,
  readSwitchState,
  recoverBankSelection,
  returnToPilotBanks,
  sendBankSelection,
} from './bankSelection';
import type { StatusReadResults } from './batchedReads';
import { readWithStatus } from './batchedReads';
import { hasBankGuard } from './boardState';
import { waitForCalibrationStore } from './calibration';
import type { ControllerSession } from './controllerSession';
import { assertSafeToStore, hasArmingFlag } from './controllerSession';
import { FIXED_READS } from './fixedReads';
import { isLinkError, LinkError } from './linkError';
import type { BankGuard } from './mspClient';
import type { RequestPriority } from './settingCalls';
import { checkInterruptedWrite } from './uncheckedWrite';

/** After a store the controller evaluates the bank switch again. */
const SWITCH_SETTLE_MS = 300;

/**
 * Owns the controller's bank selection. The selected bank is the one that flies, so another bank is
 * selected only while the transmitter is known to be off or arming is blocked.
 */
export class BankTransaction {
  /** The banks that the next status must report. */
  private expectedBanks: BankPair;
  private bankGuard: BankGuard = { isWalk: true };
  private hasBegunSelection = false;
  private hasBankWrite = false;
  private auxChannelsUs: readonly number[] = [];

  constructor(
    private readonly session: ControllerSession,
    private readonly priority: RequestPriority,
  ) {
    this.expectedBanks = session.msp.status.activeBanks;
  }

  /** A kind that `banks` omits stays as it is. */
  async selectBanks(banks: Partial<BankPair>): Promise<void> {
    const targetBanks = { ...this.expectedBanks, ...banks };
    if (isEqual(targetBanks, this.expectedBanks)) return;
    this.assertBanksExist(targetBanks);

    const { safety } = this.session;
    if (safety.record.bankSelection !== null) await this.verifyOpenSelection();
    const selection = safety.record.bankSelection ?? (await this.beginSelection());
    const possibleBanks = [this.expectedBanks, targetBanks];
    await safety.recordIntent({ bankSelection: { ...selection, possibleBanks } });
    await sendBankSelection(this.session, this.expectedBanks, targetBanks, this.bankGuard);
    this.expectedBanks = targetBanks;
  }

  /** Fails with `bankChanged` unless the results belong to the selected banks. */
  async readMessages(reads: readonly ReadRequest[]): Promise<StatusReadResults> {
    const isDongle = this.session.board.device.role === 'dongle';
    const allReads = isDongle ? [...reads, FIXED_READS.channels] : reads;
    const readResults = await readWithStatus(this.session.msp, allReads);
    if (isDongle) await this.checkDongleSelection(decodeAuxChannels(readResults.results));
    this.assertExpectedBanks();
    return readResults;
  }

  /** What `checkInterruptedWrite` needs if no read follows the write. Null for a global message. */
  describeWrite({ bankKind, keys, payload }: WriteRequest): UncheckedWrite | null {
    if (bankKind === null) return null;
    const { board, safety } = this.session;
    const canBoardSelect =
      board.device.role === 'dongle' && hasBankGuard(board.device.firmwareVersion);
    return {
      bankKind,
      bank: this.expectedBanks[bankKind],
      pilotBank: (safety.record.bankSelection?.pilotBanks ?? this.expectedBanks)[bankKind],
      keys,
      payloadHex: bytesToHex(payload),
      auxChannelsUs: canBoardSelect ? this.auxChannelsUs : null,
    };
  }

  /** The board verifies the bank first. The caller must read before and after. */
  async writeMessage(write: WriteRequest): Promise<void> {
    this.hasBankWrite ||= write.bankKind !== null;
    // The board refuses a write without a payload. Only a name can be empty, and a zero ends it.
    const payload = write.payload.length > 0 ? write.payload : Uint8Array.of(0);
    await this.session.msp.sendWrite({ id: write.id, payload }, { bankGuard: { isWalk: true } });
  }

  /** A store makes the selected banks the boot banks, so it returns to the pilot's first. */
  async storeSettings(): Promise<void> {
    const { msp, safety } = this.session;
    await returnToPilotBanks(this.session, this.bankGuard, this.isGuardedByReceiver);
    assertSafeToStore(this.session);
    const request = { id: MSP.EEPROM_WRITE, payload: new Uint8Array() };
    await msp.sendWrite(request, { bankGuard: { isWalk: true } });
    this.hasBankWrite = false;
    await safety.recordOutcome({ hasUnstoredWrites: false, unconfirmedBanks: null });
  }

  /** The first read after a store. The banks that it reports are the pilot's from then on. */
  async readMessagesAfterStore(reads: readonly ReadRequest[]): Promise<StatusReadResults> {
    await waitForDuration(this.session.clock, SWITCH_SETTLE_MS);
    const readResults = await readWithStatus(this.session.msp, reads);
    this.expectedBanks = readResults.status.activeBanks;
    return readResults;
  }

  async restorePilotBanks(): Promise<void> {
    const { session } = this;
    try {
      if (this.hasBegunSelection) {
        await returnToPilotBanks(session, this.bankGuard, this.isGuardedByReceiver);
      }
    } catch (error) {
      // A receiver refuses a return with `homeBanks` once the switch has moved.
      if (!isLinkError(error, 'bankChanged')) throw error;
      await recoverBankSelection(session);
    }
    await checkInterruptedWrite(session);
    await followBankSwitch(session);
    await unblockArming(session);
  }

  private async beginSelection(): Promise<BankSelection> {
    const pilotBanks = this.expectedBanks;
    await waitForCalibrationStore(this.session);
    if (await isTransmitterKnownOff(this.session)) {
      this.bankGuard = { isWalk: true, homeBanks: pilotBanks };
    } else if (this.priority === 'pilot') {
      await this.guardByArmingBlock();
    } else {
      throw new LinkError('transmitterOn', 'A background read needs the transmitter off');
    }
    const { auxChannelsUs } = await readSwitchState(this.session);
    this.assertExpectedBanks();
    this.hasBegunSelection = true;
    return { pilotBanks, possibleBanks: [], auxChannelsUs };
  }

  private async checkDongleSelection(auxChannelsUs: readonly number[]): Promise<void> {
    const { msp, safety } = this.session;
    const hasMoved = hasSwitchMoved(this.auxChannelsUs, auxChannelsUs);
    this.auxChannelsUs = auxChannelsUs;
    if (hasMoved && this.hasBankWrite) await safety.recordDongleSelection(msp.status.activeBanks);
  }

  /** True if the board refuses a selection with the transmitter on, and returns to the right banks. */
  private get isGuardedByReceiver(): boolean {
    const { role, firmwareVersion } = this.session.board.device;
    const hasHomeBanks = this.bankGuard.homeBanks !== undefined;
    return role === 'receiver' && hasHomeBanks && hasBankGuard(firmwareVersion);
  }

  private async verifyOpenSelection(): Promise<void> {
    if (!this.hasBegunSelection) {
      throw new LinkError('bankChanged', 'An earlier bank selection has not ended');
    }
    const isArmingBlocked = this.bankGuard.homeBanks === undefined;
    if (isArmingBlocked || this.isGuardedByReceiver) return;
    if (await isTransmitterKnownOff(this.session)) return;
    // A written switch range can turn the failsafe mode on, which hides the transmitter's state.
    if (this.priority !== 'pilot' || !hasArmingFlag(this.session, 'BOXFAILSAFE')) {
      throw new LinkError('transmitterOn', 'The transmitter came on during a bank transaction');
    }
    await this.guardByArmingBlock();
  }

  private async guardByArmingBlock(): Promise<void> {
    this.bankGuard = { isWalk: true };
    await blockArming(this.session);
  }

  /** The controller would select bank 0 instead, without an error. */
  private assertBanksExist(banks: BankPair): void {
    const { bankCounts } = this.session.msp.status;
    for (const kind of BANK_KINDS) {
      const bank = banks[kind];
      if (!Number.isInteger(bank) || bank < 0 || bank >= bankCounts[kind]) {
        const message = `${kind} bank=${bank} is outside bankCount=${bankCounts[kind]}`;
        throw new LinkError('settingUnavailable', message);
      }
    }
  }

  private assertExpectedBanks(): void {
    const { activeBanks } = this.session.msp.status;
    if (isEqual(activeBanks, this.expectedBanks)) return;
    throw new LinkError(
      'bankChanged',
      `activeBanks=${JSON.stringify(activeBanks)}, expectedBanks=${JSON.stringify(this.expectedBanks)}`,
    );
  }
}

/** Runs `task`, then returns to the pilot's banks whether it succeeded or not. */
export async function runBankTransaction<Result>(
  session: ControllerSession,
  priority: RequestPriority,
  task: (transaction: BankTransaction) => Promise<Result>,
): Promise<Result> {
  await recoverBankSelection(session);
  await checkInterruptedWrite(session);
  await session.msp.readPlainStatus();
  session.msp.assertDisarmed();

  const transaction = new BankTransaction(session, priority);
  const result = await task(transaction).catch(async (error: unknown) => {
    // The first failure is the cause. A failed return stays in the safety record.
    await transaction.restorePilotBanks().catch(() => undefined);
    throw error;
  });
  await transaction.restorePilotBanks();
  return result;
}
