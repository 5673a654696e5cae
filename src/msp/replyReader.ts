import { getIntegerSize, type IntegerType, readInteger } from './integers';
import { assertReplySize } from './mspError';

/** Reads a reply from start to end. Reading past the end throws `malformedReply`. */
export class ReplyReader {
  private offset = 0;

  constructor(
    private readonly id: number,
    private readonly reply: Uint8Array,
  ) {}

  get remainingSize(): number {
    return this.reply.length - this.offset;
  }

  readBytes(size: number): Uint8Array {
    assertReplySize(this.id, this.reply, this.offset + size);
    this.offset += size;
    return this.reply.subarray(this.offset - size, this.offset);
  }

  skipBytes(size: number): void {
    this.readBytes(size);
  }

  readInteger(type: IntegerType): number {
    return readInteger(this.readBytes(getIntegerSize(type)), 0, type);
  }

  readRemainingIntegers(type: IntegerType): number[] {
    const integers: number[] = [];
    while (this.remainingSize > 0) integers.push(this.readInteger(type));
    return integers;
  }

  /** The firmware's strings have one byte for each character. */
  readText(size: number): string {
    return String.fromCharCode(...this.readBytes(size));
  }

  skipSizedText(): void {
    this.skipBytes(this.readInteger('uint8'));
  }
}
