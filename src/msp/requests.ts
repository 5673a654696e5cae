import type { ApiVersion } from '../domain/apiVersion';
import type { LinkType } from '../domain/hardware';
import type { BankKind, SettingKey } from '../domain/settings/settingValues';

/** What decides which requests reach a setting. */
export interface MspContext {
  readonly apiVersion: ApiVersion;
  readonly linkType: LinkType;
  /** From MSP_STATUS. */
  readonly servoCount: number;
}

export interface MspRequest {
  readonly id: number;
  /** Empty for a request without an argument. */
  readonly payload: Uint8Array;
}

export interface ReadRequest extends MspRequest {
  /** In bytes; the upper bound for a reply whose size varies between boards. */
  readonly expectedSize: number;
  /** Whether the id may be listed in MSP_MULTIPLE_MSP. */
  readonly isBatchable: boolean;
}

export interface ReadResult {
  readonly request: MspRequest;
  readonly reply: Uint8Array;
}

export interface WriteRequest extends MspRequest {
  /** The changed keys that the request carries. */
  readonly keys: readonly SettingKey[];
  /** The kind of selected bank that the request changes; null for global settings. */
  readonly bankKind: BankKind | null;
  /** The payload that writes the values as they were read. */
  readonly oldPayload: Uint8Array;
}

/** A batch entry has a one-byte length, which wraps for a longer reply. */
const MAX_BATCH_ENTRY_SIZE = 254;

export function createReadRequest(id: number, expectedSize: number, index?: number): ReadRequest {
  return {
    id,
    payload: index === undefined ? new Uint8Array() : Uint8Array.of(index),
    expectedSize,
    isBatchable: index === undefined && expectedSize <= MAX_BATCH_ENTRY_SIZE,
  };
}

/** Returns a string that is equal for equal requests. */
export function formatRequestKey({ id, payload }: MspRequest): string {
  return [id, ...payload].join(':');
}
