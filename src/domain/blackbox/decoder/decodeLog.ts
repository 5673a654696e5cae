import type { ByteSource } from '../../byteSource';
import { type ByteRange, countBytes, mergeRanges } from '../byteRanges';
import type { YieldIfDue } from '../../timeSlicer';
import { FrameDecoder, type FrameListener, WINDOW_BYTES } from './frameDecoder';
import { getMinFrameBytes } from './frameLayout';
import { MAX_FRAME_BYTES } from './logFormat';
import { getHeaderNumbers, type LogHeader } from './logHeader';

/** Less than a millisecond of work without a JIT. */
const STEP_BYTES = 2048;
/** Bounds the memory of a decoded log: over an hour at 1 kHz. */
const MAX_FRAME_COUNT = 4_000_000;
/** Bounds the time spent on data that is not frames. */
const MAX_EXCESS_CORRUPT_FRAME_COUNT = 20_000;

/** One log. Offset 0 of `source` is the log's start line. */
export interface LogData {
  readonly header: LogHeader;
  readonly source: ByteSource;
  /** The readable parts of a partly downloaded log; omitted for a whole log. */
  readonly ranges?: readonly ByteRange[];
}

/** A byte range and the main frames in it; both ends are exclusive. */
interface DecodedRange extends ByteRange {
  readonly startFrameIndex: number;
  readonly endFrameIndex: number;
}

export interface DecodeResult {
  readonly decodedRanges: readonly DecodedRange[];
  readonly mainFrameCount: number;
  readonly corruptFrameCount: number;
  /** False when bytes are missing, or decoding stopped at a limit. */
  readonly isComplete: boolean;
}

function hasReachedLimit({ frameCount, corruptFrameCount }: FrameDecoder): boolean {
  return (
    frameCount >= MAX_FRAME_COUNT || corruptFrameCount > frameCount + MAX_EXCESS_CORRUPT_FRAME_COUNT
  );
}

function hasFinished(decoder: FrameDecoder): boolean {
  return decoder.hasEndEvent || hasReachedLimit(decoder);
}

async function decodeRange(
  decoder: FrameDecoder,
  source: ByteSource,
  range: ByteRange,
  yieldIfDue: YieldIfDue,
): Promise<void> {
  let windowStart = range.start;
  while (windowStart < range.end && !hasFinished(decoder)) {
    const length = Math.min(WINDOW_BYTES, range.end - windowStart);
    decoder.loadWindow(await source.readRange(windowStart, length));

    // A frame that can cross the end of the window is left for the next window.
    const isLastWindow = windowStart + length === range.end;
    const stopOffset = isLastWindow ? length : length - MAX_FRAME_BYTES - 1;
    let offset = 0;
    while (offset < stopOffset && !hasFinished(decoder)) {
      offset = decoder.decodeFrames(offset, Math.min(offset + STEP_BYTES, stopOffset));
      await yieldIfDue();
    }
    windowStart += offset;
  }
}

function listFrameRanges({ header, source, ranges }: LogData): ByteRange[] {
  return mergeRanges(
    (ranges ?? [{ start: 0, end: source.sizeBytes }]).map(({ start, end }) => ({
      start: Math.max(start, header.sizeBytes),
      end: Math.min(end, source.sizeBytes),
    })),
  );
}

/** An upper bound of the `mainFrameCount` that `decodeLog` returns. */
export function getMaxFrameCount(log: LogData): number {
  const minFrameBytes = Math.min(
    getMinFrameBytes(getHeaderNumbers(log.header, 'Field I encoding')),
    getMinFrameBytes(getHeaderNumbers(log.header, 'Field P encoding')),
  );
  // The limit is checked between steps, and a step holds at most one frame per byte.
  const frameLimit = MAX_FRAME_COUNT + STEP_BYTES;
  return Math.min(Math.floor(countBytes(listFrameRanges(log)) / minFrameBytes), frameLimit);
}

/** Streams the main frames and events of a log to `listener`, in time order. */
export async function decodeLog(
  log: LogData,
  listener: FrameListener,
  yieldIfDue: YieldIfDue,
): Promise<DecodeResult> {
  const { header, source } = log;
  const decoder = new FrameDecoder(header, listener);
  const frameRanges = listFrameRanges(log);
  const decodedRanges: DecodedRange[] = [];
  for (const range of frameRanges) {
    const startFrameIndex = decoder.frameCount;
    decoder.startRange(range.start === header.sizeBytes);
    await decodeRange(decoder, source, range, yieldIfDue);
    decodedRanges.push({ ...range, startFrameIndex, endFrameIndex: decoder.frameCount });
  }
  decoder.finishLog();

  const [firstRange] = frameRanges;
  const hasAllBytes = firstRange?.start === header.sizeBytes && firstRange.end === source.sizeBytes;
  return {
    decodedRanges,
    mainFrameCount: decoder.frameCount,
    corruptFrameCount: decoder.corruptFrameCount,
    isComplete: hasAllBytes && !hasReachedLimit(decoder),
  };
}
