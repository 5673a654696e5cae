import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { LogData } from './decoder/decodeLog';

/** The first frames hold the microsecond of arming, which separates logs with equal headers. */
const IDENTITY_FRAME_BYTES = 256;

/** The leading bytes that the identity covers. */
export function getIdentityByteCount(headerBytes: number, logBytes: number): number {
  return Math.min(logBytes, headerBytes + IDENTITY_FRAME_BYTES);
}

/** 32 hexadecimal digits that stay the same when an erase moves the log, or a file holds it. */
export async function computeLogIdentity({ header, source }: LogData): Promise<string> {
  const bytes = await source.readRange(0, getIdentityByteCount(header.sizeBytes, source.sizeBytes));
  return bytesToHex(sha256(bytes)).slice(0, 32);
}
