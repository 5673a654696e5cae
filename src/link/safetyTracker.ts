import type { Clock } from '../domain/clock';
import { CodedError } from '../domain/codedError';
import type { SafetyRecord, SafetyRecordStore, SafetyWarning } from '../domain/safetyRecord';
import type { BankPair } from '../domain/settings/settingValues';
import {
  areBanksUnconfirmed,
  CLEAR_SAFETY_RECORD,
  getSafetyWarnings,
} from '../domain/safetyRecord';

/** A board returns to the switch's banks 5 s after the last MSP request. */
const BOARD_RETURN_DELAY_MS = 6000;

/** The link's store until the app provides a persistent one. */
export function createMemorySafetyStore(): SafetyRecordStore {
  const records = new Map<string, SafetyRecord>();
  return {
    loadRecord: (controllerUid) =>
      Promise.resolve(records.get(controllerUid) ?? CLEAR_SAFETY_RECORD),
    saveRecord(controllerUid, record) {
      records.set(controllerUid, record);
      return Promise.resolve();
    },
  };
}

/** Keeps one controller's safety record and its stored copy in step. */
export class SafetyTracker {
  /** A confirmed hold of this connection, which accounts for its override and arming block. */
  isHoldRunning = false;
  private boardReturnTimeMs = 0;
  private currentRecord = CLEAR_SAFETY_RECORD;
  private isRecordStored = true;
  private store = createMemorySafetyStore();

  constructor(
    private readonly controllerUid: string,
    private readonly clock: Clock,
  ) {}

  get record(): SafetyRecord {
    return this.currentRecord;
  }

  /** While this is true polling sends no MSP, which would postpone the board's own bank return. */
  get isAwaitingBoardReturn(): boolean {
    const isDue = this.clock.getTimeMs() < this.boardReturnTimeMs;
    return isDue && areBanksUnconfirmed(this.currentRecord) && !this.isHoldRunning;
  }

  awaitBoardReturn(): void {
    this.boardReturnTimeMs = this.clock.getTimeMs() + BOARD_RETURN_DELAY_MS;
  }

  /**
   * If the switch moves just before a write, a dongle selects the intended bank again by itself. No
   * status shows that, so the banks are unconfirmed until the store or the dongle's own return.
   */
  async recordDongleSelection(activeBanks: BankPair): Promise<void> {
    this.awaitBoardReturn();
    await this.recordOutcome({ unconfirmedBanks: activeBanks });
  }

  async attachStore(store: SafetyRecordStore): Promise<void> {
    this.currentRecord = await store.loadRecord(this.controllerUid);
    this.store = store;
  }

  getWarnings(): SafetyWarning[] {
    const holdFacts = this.isHoldRunning ? { isOverrideHeld: false, isArmingBlocked: false } : {};
    return getSafetyWarnings({ ...this.currentRecord, ...holdFacts });
  }

  /** Rejects if the record cannot be stored; the request that it announces must then not be sent. */
  async recordIntent(changes: Partial<SafetyRecord>): Promise<void> {
    const record = { ...this.currentRecord, ...changes };
    try {
      await this.store.saveRecord(this.controllerUid, record);
    } catch (error) {
      throw new CodedError('storageFailed', `Saving the safety record failed: ${String(error)}`);
    }
    this.currentRecord = record;
  }

  /** If the record cannot be stored, the stored intent remains and warns after an app restart. */
  async recordOutcome(changes: Partial<SafetyRecord>): Promise<void> {
    this.currentRecord = { ...this.currentRecord, ...changes };
    this.isRecordStored = false;
    await this.storeRecord();
  }

  /** Sends nothing to the store if it is up to date. A failure leaves it to the next call. */
  async storeRecord(): Promise<void> {
    if (this.isRecordStored) return;
    this.isRecordStored = await this.store.saveRecord(this.controllerUid, this.currentRecord).then(
      () => true,
      () => false,
    );
  }
}
