import type { BankKind, BankPair, SettingKey } from './settings/settingValues';

/** A selection of other banks than the pilot's. */
export interface BankSelection {
  readonly pilotBanks: BankPair;
  /** The banks before and after the latest select request, which may or may not have arrived. */
  readonly possibleBanks: readonly BankPair[];
  /** The AUX channels before the first select request. A later difference is a moved switch. */
  readonly auxChannelsUs: readonly number[];
}

/** A write to one bank, from before it is sent until a read shows which bank was active. */
export interface UncheckedWrite {
  readonly bankKind: BankKind;
  readonly bank: number;
  readonly pilotBank: number;
  readonly keys: readonly SettingKey[];
  readonly payloadHex: string;
  /** The AUX channels before the write. Null unless the board can select a bank by itself. */
  readonly auxChannelsUs: readonly number[] | null;
}

/**
 * What the app may have left behind on one controller. Each fact is recorded before the request
 * that causes it and cleared only after a confirmation, so it survives a drop or an app restart.
 */
export interface SafetyRecord {
  readonly bankSelection: BankSelection | null;
  /** Active banks that may not match the bank switch, until a status reports other banks. */
  readonly unconfirmedBanks: BankPair | null;
  readonly uncheckedWrite: UncheckedWrite | null;
  readonly isArmingBlocked: boolean;
  readonly isOverrideHeld: boolean;
  readonly hasUnstoredWrites: boolean;
  readonly hasWrongBankWrite: boolean;
}

export const CLEAR_SAFETY_RECORD: SafetyRecord = {
  bankSelection: null,
  unconfirmedBanks: null,
  uncheckedWrite: null,
  isArmingBlocked: false,
  isOverrideHeld: false,
  hasUnstoredWrites: false,
  hasWrongBankWrite: false,
};

/** Most dangerous first. */
const SAFETY_WARNINGS = [
  'wrongBankWritten',
  'overrideUnreleased',
  'bankUnconfirmed',
  'unstoredWrites',
  'armingBlocked',
] as const;

export type SafetyWarning = (typeof SAFETY_WARNINGS)[number];

export function areBanksUnconfirmed(record: SafetyRecord): boolean {
  const { bankSelection, unconfirmedBanks, uncheckedWrite } = record;
  return Boolean(bankSelection ?? unconfirmedBanks ?? uncheckedWrite?.auxChannelsUs);
}

/** Returns the warnings for a record that no running operation accounts for. */
export function getSafetyWarnings(record: SafetyRecord): SafetyWarning[] {
  const isActive: Record<SafetyWarning, boolean> = {
    wrongBankWritten: record.hasWrongBankWrite,
    overrideUnreleased: record.isOverrideHeld,
    bankUnconfirmed: areBanksUnconfirmed(record),
    unstoredWrites: record.hasUnstoredWrites,
    armingBlocked: record.isArmingBlocked,
  };
  return SAFETY_WARNINGS.filter((warning) => isActive[warning]);
}

/** The persistent records, by controller UID. */
export interface SafetyRecordStore {
  loadRecord(controllerUid: string): Promise<SafetyRecord>;
  saveRecord(controllerUid: string, record: SafetyRecord): Promise<void>;
}
