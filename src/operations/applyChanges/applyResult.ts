import type { CodedError } from '../../domain/codedError';
import type {
  SettingChange,
  SettingValue,
  SettingValues,
} from '../../domain/settings/settingValues';

export interface ChangeResult {
  /** `newValue` is within the catalog's limits; `oldValue` is the controller's, if it was read. */
  readonly change: SettingChange;
  /**
   * - `verified`: stored, and read back equal.
   * - `mismatch`: refused, or read back different.
   * - `dirty`: not sent, not stored, or the result is unknown.
   */
  readonly state: 'verified' | 'mismatch' | 'dirty';
  /** What the controller holds; null if that is unknown. */
  readonly actualValue: SettingValue | null;
}

export interface ApplyResult {
  /** One per requested change, in the same order. */
  readonly changeResults: readonly ChangeResult[];
  /** Values that changed without being requested, such as the firmware's corrections. */
  readonly otherChanges: readonly SettingChange[];
  /** The values as last read from the controller. */
  readonly values: SettingValues;
  /** A stored change takes effect only after `restartAndVerify`. */
  readonly needsRestart: boolean;
  /** Null if nothing reached the controller. */
  readonly historyEntryId: string | null;
  /** What stopped the operation, or else the first refusal. */
  readonly error: CodedError | null;
}

export interface ApplyProgress {
  readonly stage: 'writing' | 'restarting';
  /** Of the whole operation, from 0 to 1. */
  readonly fraction: number;
}

/** The outcome of a save that a drop or an app restart interrupted. */
export interface InterruptedSave {
  /** The controller holds the new value, but may not have stored it. */
  readonly activeChanges: readonly SettingChange[];
  readonly inactiveChanges: readonly SettingChange[];
  /** In banks that were not read, because the transmitter may be on. */
  readonly unknownChanges: readonly SettingChange[];
  /** The store was acknowledged before the interruption. */
  readonly isStored: boolean;
  readonly values: SettingValues;
}
