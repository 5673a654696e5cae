import { isEqual } from 'es-toolkit';
import { waitForDuration } from '../domain/clock';
import type { BankSelection } from '../domain/safetyRecord';
import type { BankPair } from '../domain/settings/settingValues';
import { MSP } from '../msp/commandIds';
import type { ReadRequest, WriteRequest } from '../msp/requests';
import { blockArming, unblockArming } from './armingBlock';
import {
  BANK_KINDS,
  decodeAuxChannels,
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
import type { ControllerSession } from './controllerSession';
import { assertSafeToStore } from './controllerSession';
import { FIXED_READS } from './fixedReads';
import { LinkError } from './linkError';
import type { BankGuard } from './mspClient';
import type { RequestPriority } from './settingCalls';

/** After a store the controller evaluates the bank switch again. */
const SWITCH_SETTLE_MS = 300;
/** A board returns to the switch's banks 5 s after the last MSP request. */
const BOARD_RETURN_DELAY_MS = 6000;

/**
 * Owns the controller's bank selection. The selected bank is the one that flies, so another bank is
 * selected only while the transmitter is known to be off or arming is blocked.
 */
export class BankTransaction {
  /** The banks that the next status must report. */
  private expectedBanks: BankPair;
  private bankGuard: BankGuard = { isWalk: true };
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
    if (safety.record.bankSelection !== null) await this.recheckTransmitter();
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
    await returnToPilotBanks(this.session, this.bankGuard);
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

  async end(): Promise<void> {
    await returnToPilotBanks(this.session, this.bankGuard);
    await unblockArming(this.session);
  }

  private async beginSelection(): Promise<BankSelection> {
    const pilotBanks = this.expectedBanks;
    if (await isTransmitterKnownOff(this.session)) {
      this.bankGuard = { isWalk: true, homeBanks: pilotBanks };
    } else if (this.priority === 'pilot') {
      this.bankGuard = { isWalk: true };
      await blockArming(this.session);
    } else {
      throw new LinkError('transmitterOn', 'A background read needs the transmitter off');
    }
    const { auxChannelsUs } = await readSwitchState(this.session);
    this.assertExpectedBanks();
    return { pilotBanks, possibleBanks: [], auxChannelsUs };
  }

  /**
   * If the switch moves just before a write, a dongle selects the meant bank again by itself. No
   * status shows that, so the banks are unconfirmed until the store or the dongle's own return.
   */
  private async checkDongleSelection(auxChannelsUs: readonly number[]): Promise<void> {
    const { clock, msp, safety } = this.session;
    const hasMoved = hasSwitchMoved(this.auxChannelsUs, auxChannelsUs);
    this.auxChannelsUs = auxChannelsUs;
    if (!hasMoved || !this.hasBankWrite) return;
    safety.boardReturnTimeMs = clock.getTimeMs() + BOARD_RETURN_DELAY_MS;
    await safety.recordOutcome({ unconfirmedBanks: msp.status.activeBanks });
  }

  /** A receiver with the bank guard makes this check itself, for a request with `homeBanks`. */
  private async recheckTransmitter(): Promise<void> {
    const { role, firmwareVersion } = this.session.board.device;
    const isArmingBlocked = this.bankGuard.homeBanks === undefined;
    if (isArmingBlocked || (role === 'receiver' && hasBankGuard(firmwareVersion))) return;
    if (!(await isTransmitterKnownOff(this.session))) {
      throw new LinkError('transmitterOn', 'The transmitter came on during a bank transaction');
    }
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
  await session.msp.readPlainStatus();
  session.msp.assertDisarmed();

  const transaction = new BankTransaction(session, priority);
  const result = await task(transaction).catch(async (error: unknown) => {
    // The first failure is the cause. A failed return stays in the safety record.
    await transaction.end().catch(() => undefined);
    throw error;
  });
  await transaction.end();
  return result;
}
