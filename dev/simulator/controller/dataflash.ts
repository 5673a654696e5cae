import { concatBytes } from '@noble/hashes/utils.js';
import { once } from 'es-toolkit';

import type { Clock } from '../../../src/domain/clock';
import { encode16, encode32, getU16, getU32, getU8 } from '../bytes';
import { encodeHuffman } from '../flightLogs/encodeHuffman';

export interface FlashContent {
  readonly usedBytes: number;
  readRange(address: number, length: number): Uint8Array;
}

const SECTOR_COUNT = 2048;
const TOTAL_BYTES = 128 * 1024 * 1024;
const ERASED_BYTE = 0xff;
const ERASE_DURATION_MS = 3000;
const REPLY_RESERVE_BYTES = 16;
const LEGACY_READ_BYTES = 128;

export function createFlashContent(bytes: Uint8Array = new Uint8Array()): FlashContent {
  return {
    usedBytes: bytes.length,
    readRange: (address, length) => bytes.subarray(address, address + length),
  };
}

/** The black box flash chip. Its content is created on first access. */
export class Dataflash {
  private getContent: () => FlashContent;
  private busyUntilMs = 0;

  constructor(
    private readonly clock: Clock,
    createContent: () => FlashContent = createFlashContent,
  ) {
    this.getContent = once(createContent);
  }

  get usedBytes(): number {
    return this.getContent().usedBytes;
  }

  replaceContent(content: FlashContent): void {
    this.getContent = () => content;
  }

  eraseContent(): void {
    this.replaceContent(createFlashContent());
    this.busyUntilMs = this.clock.getTimeMs() + ERASE_DURATION_MS;
  }

  readSummary(): Uint8Array {
    const isReady = this.clock.getTimeMs() >= this.busyUntilMs;
    const sizes = [SECTOR_COUNT, TOTAL_BYTES, this.usedBytes];
    return Uint8Array.of(isReady ? 0b11 : 0b10, ...sizes.flatMap(encode32));
  }

  readData(request: Uint8Array, replyBufferSize: number): Uint8Array {
    const address = getU32(request, 0);
    const encodedAddress = Uint8Array.from(encode32(address));
    if (request.length < 6) {
      return concatBytes(encodedAddress, this.readBytes(address, LEGACY_READ_BYTES));
    }
    const length = Math.min(getU16(request, 4), replyBufferSize - REPLY_RESERVE_BYTES);
    const isCompressed = getU8(request, 6) !== 0;
    // The shortest code has 2 bits, and the encoder consumes blocks of 256 bytes.
    const data = isCompressed
      ? encodeHuffman(this.readBytes(address, 4 * length + 256), length)
      : this.readBytes(address, length);
    const header = Uint8Array.of(...encode16(data.length), Number(isCompressed));
    return concatBytes(encodedAddress, header, data);
  }

  /** Reads past the used size return erased bytes. */
  readBytes(address: number, length: number): Uint8Array {
    const content = this.getContent();
    const size = Math.max(0, Math.min(length, TOTAL_BYTES - address));
    const bytes = new Uint8Array(size).fill(ERASED_BYTE);
    const usedLength = Math.min(size, content.usedBytes - address);
    if (usedLength > 0) bytes.set(content.readRange(address, usedLength));
    return bytes;
  }
}
