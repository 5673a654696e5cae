import { hexToBytes } from '@noble/hashes/utils.js';

import type { BankPair } from '../../../src/domain/settings/settingValues';
import type { BoardRequest } from './messages';

export interface MspCall {
  readonly id: number;
  readonly payload: Uint8Array;
  /** `walk=1` */
  readonly isGuarded: boolean;
  readonly home: BankPair | undefined;
}

const MAX_PAYLOAD_BYTES = 128;

/** Returns the board's error text for a malformed request. */
export function parseMspCall({ parameters }: BoardRequest): MspCall | string {
  const { fn, data = '', walk, home = '' } = parameters;
  if (fn === undefined) return 'missing fn';
  if (data.length % 2 !== 0) return 'data length odd';
  if (data.length > 2 * MAX_PAYLOAD_BYTES) return 'data too long';
  if (!/^[0-9a-f]*$/i.test(data)) return 'bad hex';
  const [pid, rate] = /^[0-9a-f]{4}$/i.test(home) ? hexToBytes(home) : [];
  return {
    id: Number(fn) & 0xff,
    payload: hexToBytes(data),
    isGuarded: walk === '1',
    home: pid === undefined || rate === undefined ? undefined : { pid, rate },
  };
}
