import type { BankPair } from './settings/settingValues';

/**
 * What the app may have left behind on one controller. Each fact is recorded before the request
 * that causes it and cleared only after a confirmation, so it survives a drop or an app restart.
 */
export interface SafetyRecord {
  /** The banks to return to. Null unless another bank may be selected. */
  readonly pilotBanks: BankPair | null;
  /** The selected banks may not match the transmitter's bank switch. */
  readonly isBankUnconfirmed: boolean;
  readonly isArmingBlocked: boolean;
  readonly isOverrideHeld: boolean;
  readonly hasUnstoredWrites: boolean;
  readonly hasWrongBankWrite: boolean;
}

export const CLEAR_SAFETY_RECORD: SafetyRecord = {
  pilotBanks: null,
  isBankUnconfirmed: false,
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

/** Returns the warnings for a record that no running operation accounts for. */
export function getSafetyWarnings(record: SafetyRecord): SafetyWarning[] {
  const isActive: Record<SafetyWarning, boolean> = {
    wrongBankWritten: record.hasWrongBankWrite,
    overrideUnreleased: record.isOverrideHeld,
    bankUnconfirmed: record.pilotBanks !== null || record.isBankUnconfirmed,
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
