import { isEqual } from 'es-toolkit';
import { waitForDuration } from '../domain/clock';
import type { BankSelection } from '../domain/safetyRecord';
import type { BankPair } from '../domain/settings/settingValues';
import { MSP } from '../msp/commandIds';
import type { ReadRequest } from '../msp/requests';
import { blockArming, unblockArming } from './armingBlock';
import {
  BANK_KINDS,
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
import { LinkError } from './linkError';
import type { BankGuard } from './mspClient';
import type { RequestPriority } from './settingCalls';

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
    const readResults = await readWithStatus(this.session.msp, reads);
    this.assertExpectedBanks();
    return readResults;
  }

  /** A store makes the selected banks the boot banks, so it returns to the pilot's first. */
  async storeSettings(): Promise<void> {
    const { msp, safety } = this.session;
    await returnToPilotBanks(this.session, this.bankGuard);
    assertSafeToStore(this.session);
    const request = { id: MSP.EEPROM_WRITE, payload: new Uint8Array() };
    await msp.sendWrite(request, { bankGuard: { isWalk: true } });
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
