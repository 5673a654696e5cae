import type { CodedError } from '../domain/codedError';
import type {
  AddressId,
  SettingAddress,
  SettingKey,
  SettingValue,
  SettingValues,
} from '../domain/settings/settingValues';

/** Background requests wait for the pilot's. */
export type RequestPriority = 'pilot' | 'background';

export interface ReadOptions {
  /**
   * The default is `pilot`. A background read visits other banks only while the transmitter is
   * known to be off, and omits the banks that it skips.
   */
  readonly priority?: RequestPriority;
  /** Rejects with `cancelled` at the next request, after returning to the pilot's banks. */
  readonly signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
}

export interface SettingsSnapshot {
  readonly values: SettingValues;
  /** False if a background read skipped a bank. */
  readonly hasAllBanks: boolean;
}

export interface SettingTarget extends SettingAddress {
  readonly newValue: SettingValue;
}

/** One write request, with the whole payload before and after the change. */
export interface PayloadWrite {
  readonly writeId: number;
  readonly bank: number | null;
  readonly oldPayload: Uint8Array;
  readonly newPayload: Uint8Array;
}

export interface WriteOptions {
  /** The default is the UID that was read on connect. */
  readonly expectedUid?: string;
  /** Runs after the fresh read and before the first write. If it rejects, nothing is written. */
  readonly onPrepared?: (
    oldValues: SettingValues,
    writes: readonly PayloadWrite[],
  ) => Promise<void>;
  readonly onProgress?: (fraction: number) => void;
}

export interface WriteReport {
  /** The written messages and those that the firmware links to them, before the first write. */
  readonly oldValues: SettingValues;
  /** The same messages as last read back. A message whose state is unknown is absent. */
  readonly newValues: SettingValues;
  /** The targets that the board or the controller refused. */
  readonly refusedAddressIds: readonly AddressId[];
  /** The targets whose write may have reached the controller. */
  readonly sentAddressIds: readonly AddressId[];
  /** The controller acknowledged the store. */
  readonly isStored: boolean;
  /** `newValues` were all read after the store. */
  readonly isReadBack: boolean;
  /** What stopped the sequence, or else the first refusal. */
  readonly error: CodedError | null;
}

export interface SettingCalls {
  readSetting(key: SettingKey, bank: number | null): Promise<SettingValue>;
  /**
   * Returns every value of the messages that hold the addresses. Addresses that this controller
   * or link lacks are absent from the result.
   */
  readSettings(addresses: readonly SettingAddress[], options?: ReadOptions): Promise<SettingValues>;
  /** Reads every value that MSP reaches on this link, in every bank. */
  readAllSettings(options?: ReadOptions): Promise<SettingsSnapshot>;
  writeSetting(key: SettingKey, bank: number | null, value: SettingValue): Promise<WriteReport>;
  /**
   * Reads, writes, reads back, stores and reads back again, in one bank transaction. Failures are
   * in the report. Features call `applyChanges`, which adds limits, the journal and history.
   */
  writeSettings(targets: readonly SettingTarget[], options?: WriteOptions): Promise<WriteReport>;
}
