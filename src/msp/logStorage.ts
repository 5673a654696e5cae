import { MSP } from './commandIds';
import { encodeInteger } from './integers';
import { ReplyReader } from './replyReader';
import type { MspRequest } from './requests';

export interface FlashSummary {
  readonly isSupported: boolean;
  readonly isReady: boolean;
  readonly totalBytes: number;
  readonly usedBytes: number;
}

export interface FlashChunk {
  readonly address: number;
  /** Compressed data is a u16 decoded length, followed by Huffman codes. */
  readonly isCompressed: boolean;
  readonly data: Uint8Array;
}

export function decodeFlashSummary(reply: Uint8Array): FlashSummary {
  const reader = new ReplyReader(MSP.DATAFLASH_SUMMARY, reply);
  const flags = reader.readInteger('uint8');
  reader.skipBytes(4); // Sector count
  return {
    isReady: (flags & 1) !== 0,
    isSupported: (flags & 2) !== 0,
    totalBytes: reader.readInteger('uint32'),
    usedBytes: reader.readInteger('uint32'),
  };
}

export function encodeFlashRead(options: {
  address: number;
  size: number;
  allowCompression: boolean;
}): MspRequest {
  const payload = Uint8Array.of(
    ...encodeInteger(options.address, 'uint32'),
    ...encodeInteger(options.size, 'uint16'),
    Number(options.allowCompression),
  );
  return { id: MSP.DATAFLASH_READ, payload };
}

export function decodeFlashChunk(reply: Uint8Array): FlashChunk {
  const reader = new ReplyReader(MSP.DATAFLASH_READ, reply);
  const address = reader.readInteger('uint32');
  const size = reader.readInteger('uint16');
  const isCompressed = reader.readInteger('uint8') !== 0;
  return { address, isCompressed, data: reader.readBytes(size) };
}
