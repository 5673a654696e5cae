import { readEventFrame } from './eventFrame';
import { type FieldReader, ROW_CAPACITY } from './fieldReaders';
import { type BlockListener, FrameBlock } from './frameBlock';
import { createFrameReader } from './frameLayout';
import { FrameTimeline } from './frameTimeline';
import { EVENT, MARKER, MAX_FRAME_BYTES } from './logFormat';
import { getHeaderNumbers, type LogHeader } from './logHeader';

export const WINDOW_BYTES = 65_536;

const IS_MARKER = new Uint8Array(256);
for (const marker of Object.values(MARKER)) IS_MARKER[marker] = 1;

export interface FrameListener {
  /** The main fields to decode, as indexes into `LogHeader.fieldNames`. */
  readonly fieldIndexes: readonly number[];
  readonly onBlock: BlockListener;
  /** `value` is the event's first number. A slow frame's mode flags arrive as `EVENT.flightMode`. */
  readonly onEvent?: (type: number, value: number, frameIndex: number) => void;
}

/** Decodes the frames of one log from a window of bytes that the caller refills. */
export class FrameDecoder {
  corruptFrameCount = 0;
  hasEndEvent = false;

  private readonly bytes = new Uint8Array(WINDOW_BYTES);
  private byteCount = 0;
  private isAligned = false;
  private hasHistory = false;
  private readonly block: FrameBlock;
  private readonly timeline: FrameTimeline;
  private readonly readIntraFields: FieldReader;
  private readonly readInterFields: FieldReader;
  /** Holds the first field of the latest slow, GPS or GPS home frame. */
  private readonly auxiliaryValue = new Int32Array(1);
  private readonly auxiliaryReaders = new Map<number, FieldReader>();

  constructor(
    header: LogHeader,
    private readonly listener: FrameListener,
  ) {
    this.block = new FrameBlock(header, listener.fieldIndexes, listener.onBlock);
    this.timeline = new FrameTimeline(header);
    const getEncodings = (marker: number) =>
      getHeaderNumbers(header, `Field ${String.fromCharCode(marker)} encoding`);

    const { bytes } = this;
    const { values, neededIndexes } = this.block;
    const buffers = { bytes, values };
    this.readIntraFields = createFrameReader(getEncodings(MARKER.intra), neededIndexes, buffers);
    this.readInterFields = createFrameReader(getEncodings(MARKER.inter), neededIndexes, buffers);
    for (const marker of [MARKER.slow, MARKER.gps, MARKER.gpsHome]) {
      const encodings = getEncodings(marker);
      if (encodings.length === 0 || encodings.length > MAX_FRAME_BYTES) continue;
      const readFields = createFrameReader(encodings, [0], { bytes, values: this.auxiliaryValue });
      this.auxiliaryReaders.set(marker, readFields);
    }
  }

  get frameCount(): number {
    return this.block.frameCount;
  }

  /** `isAligned` says that the range starts with the log's first frame. */
  startRange(isAligned: boolean): void {
    this.isAligned = isAligned;
    this.hasHistory = false;
  }

  loadWindow(bytes: Uint8Array): void {
    this.bytes.set(bytes);
    this.bytes.fill(0, bytes.length);
    this.byteCount = bytes.length;
  }

  /** Decodes the frames that start before `stopOffset`, and returns the next frame's offset. */
  decodeFrames(offset: number, stopOffset: number): number {
    while (offset < stopOffset && !this.hasEndEvent) {
      const marker = this.bytes[offset] ?? 0;
      if (marker === MARKER.inter) offset = this.decodeInterFrame(offset);
      else if (marker === MARKER.intra) offset = this.decodeIntraFrame(offset);
      else if (marker === MARKER.event) offset = this.decodeEventFrame(offset);
      else if (IS_MARKER[marker]) offset = this.decodeAuxiliaryFrame(offset, marker);
      else offset = this.skipToMarker(offset, stopOffset);
    }
    return offset;
  }

  finishLog(): void {
    this.endRun();
    this.block.flushRows();
  }

  private decodeInterFrame(offset: number): number {
    const { block } = this;
    const row = block.rowCount;
    const endOffset = this.readInterFields(offset + 1, row);
    const isWellFormed = this.isWellFormed(offset, endOffset);
    if (isWellFormed && this.hasHistory && row < ROW_CAPACITY - 1) {
      block.rowCount = row + 1;
      return endOffset;
    }
    block.clearRows(row, row + 1);
    return isWellFormed ? endOffset : this.rejectCorruptFrame(offset);
  }

  private decodeIntraFrame(offset: number): number {
    this.endRun();
    const { block } = this;
    const row = block.rowCount;
    const endOffset = this.readIntraFields(offset + 1, row);
    const isWellFormed = this.isWellFormed(offset, endOffset);
    this.hasHistory =
      isWellFormed && this.timeline.acceptIntraFrame(block.getPosition(row), this.isAligned);
    if (this.hasHistory) {
      block.rowCount = row + 1;
      return endOffset;
    }
    block.clearRows(row, row + 1);
    return isWellFormed ? endOffset : this.rejectCorruptFrame(offset);
  }

  private decodeEventFrame(offset: number): number {
    const { type, numbers, endOffset } = readEventFrame(this.bytes, offset + 1);
    this.hasEndEvent = type === EVENT.endOfLog;
    if (this.hasEndEvent) return endOffset;
    if (!this.isWellFormed(offset, endOffset)) return this.rejectCorruptFrame(offset);
    // Between damage and the next intra frame, an event is more likely to be other data.
    if (type === null || !(this.hasHistory || this.isAligned)) return endOffset;

    const [value = 0, timeUs = 0] = numbers;
    if (type === EVENT.loggingResumed) {
      this.endRun();
      this.timeline.advanceTo({ iteration: value, timeUs });
    }
    this.listener.onEvent?.(type, value, this.frameCount);
    return endOffset;
  }

  private decodeAuxiliaryFrame(offset: number, marker: number): number {
    const readFields = this.auxiliaryReaders.get(marker);
    if (!readFields) return this.skipToMarker(offset, offset);
    this.auxiliaryValue[0] = 0;
    const endOffset = readFields(offset + 1, 0);
    if (!this.isWellFormed(offset, endOffset)) return this.rejectCorruptFrame(offset);
    if (marker === MARKER.slow && (this.hasHistory || this.isAligned)) {
      this.listener.onEvent?.(EVENT.flightMode, this.auxiliaryValue[0], this.frameCount);
    }
    return endOffset;
  }

  /** A frame has no length or checksum; it must be followed by a marker or the end of the data. */
  private isWellFormed(offset: number, endOffset: number): boolean {
    return (
      endOffset - offset <= MAX_FRAME_BYTES &&
      (IS_MARKER[this.bytes[endOffset] ?? 0] === 1 || endOffset === this.byteCount)
    );
  }

  private rejectCorruptFrame(offset: number): number {
    this.corruptFrameCount++;
    return this.skipToMarker(offset, offset);
  }

  /** Skips at least the byte at `offset`. */
  private skipToMarker(offset: number, stopOffset: number): number {
    const { bytes } = this;
    this.hasHistory = false;
    this.isAligned = false;
    do offset++;
    while (offset < stopOffset && !IS_MARKER[bytes[offset] ?? 0]);
    return offset;
  }

  private endRun(): void {
    const lastPosition = this.block.endRun();
    if (lastPosition) this.timeline.advanceTo(lastPosition);
    this.hasHistory = false;
  }
}
