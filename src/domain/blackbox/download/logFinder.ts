import { concatBytes } from '@noble/hashes/utils.js';

import type { ByteSource } from '../../byteSource';
import { type ByteRange, sliceByteSource } from '../byteRanges';
import { findText } from '../decoder/byteReading';
import { getElapsedUs } from '../decoder/frameTimeline';
import {
  findIntraCandidates,
  findIntraSequence,
  type IntraFrame,
  type IntraSequence,
} from '../decoder/intraFrameSearch';
import { START_LINE } from '../decoder/logFormat';
import { type LogHeader, readLogHeader } from '../decoder/logHeader';
import { LogError } from '../logError';
import { computeLogIdentity, getIdentityByteCount } from '../logIdentity';

/** About one compressed reply over the receiver's link. */
const READ_BYTES = 768;
const MAX_SCAN_BUFFER_BYTES = 16_384;
/** Closer than this to the first frame, scanning costs less than another probe. */
const MIN_JUMP_BYTES = 3072;
const MIN_SCAN_BYTES_BETWEEN_DESCENTS = 8192;
/** Falls short of the estimate, because frames on the ground are smaller than frames in flight. */
const JUMP_FRACTION = 0.65;
const MAX_PROBE_COUNT = 40;
const PROBE_INTRA_PERIOD_COUNT = 2.5;
const MAX_DENSITY_RATIO = 3;
const TIME_TOLERANCE = 0.02;
const TIME_TOLERANCE_US = 2000;

export interface FlashLog {
  readonly identity: string;
  /** Flash addresses, including any padding after the log. Valid only until the next arming. */
  readonly flashRange: ByteRange;
  readonly header: LogHeader;
  /** To within 0.1 s; 0 for a log of only a few frames. */
  readonly durationMs: number;
}

/** Iteration and time restart in each log, so they fit the reference only within the same log. */
function isInSameLog(frame: IntraFrame, sequence: IntraSequence): boolean {
  const { lastFrame, iterationStep, usPerIteration, bytesPerIteration } = sequence;
  const iterationCount = lastFrame.iteration - frame.iteration;
  if (iterationCount <= 0 || iterationCount % iterationStep !== 0) return false;
  const expectedUs = iterationCount * usPerIteration;
  const timeErrorUs = Math.abs(getElapsedUs(frame, lastFrame) - expectedUs);
  const densityRatio = (lastFrame.offset - frame.offset) / (iterationCount * bytesPerIteration);
  return (
    timeErrorUs <= expectedUs * TIME_TOLERANCE + TIME_TOLERANCE_US &&
    Math.max(densityRatio, 1 / densityRatio) <= MAX_DENSITY_RATIO
  );
}

/** Looks for an earlier intra frame of the sequence's log, from `offset` onward. */
async function probeLog(
  flash: ByteSource,
  offset: number,
  sequence: IntraSequence,
): Promise<IntraSequence | undefined> {
  const { lastFrame, iterationStep, bytesPerIteration } = sequence;
  const maxBytes = PROBE_INTRA_PERIOD_COUNT * iterationStep * bytesPerIteration;
  const end = Math.min(offset + maxBytes, lastFrame.offset);
  let bytes: Uint8Array = new Uint8Array(0);
  for (let readOffset = offset; readOffset < end; readOffset += READ_BYTES) {
    const length = Math.min(READ_BYTES, lastFrame.offset - readOffset);
    bytes = concatBytes(bytes, await flash.readRange(readOffset, length));
    const frame = findIntraCandidates(bytes, offset).find((candidate) =>
      isInSameLog(candidate, sequence),
    );
    if (!frame) continue;
    const iterationCount = lastFrame.iteration - frame.iteration;
    return {
      lastFrame: frame,
      iterationStep,
      usPerIteration: getElapsedUs(frame, lastFrame) / iterationCount,
      bytesPerIteration: (lastFrame.offset - frame.offset) / iterationCount,
    };
  }
  return undefined;
}

/** Jumps toward the log's first frame, and returns the lowest offset known to be within the log. */
async function descendToLogStart(flash: ByteSource, start: IntraSequence): Promise<number> {
  let sequence = start;
  let failedOffset: number | undefined;
  for (let probeCount = 0; probeCount < MAX_PROBE_COUNT; probeCount++) {
    const { offset, iteration } = sequence.lastFrame;
    const estimatedBytes = iteration * sequence.bytesPerIteration;
    const maxJumpBytes = failedOffset === undefined ? offset : (offset - failedOffset) / 2;
    const jumpBytes = Math.floor(Math.min(JUMP_FRACTION * estimatedBytes, maxJumpBytes));
    if (jumpBytes < MIN_JUMP_BYTES) break;

    const earlierSequence = await probeLog(flash, offset - jumpBytes, sequence);
    if (earlierSequence) sequence = earlierSequence;
    else failedOffset = offset - jumpBytes;
  }
  return sequence.lastFrame.offset;
}

/** Scans backward for a start line, and skips ahead wherever frames reveal the distance to it. */
async function findLogStart(flash: ByteSource, endOffset: number) {
  let finalFrame: IntraFrame | undefined;
  let bytes: Uint8Array = new Uint8Array(0);
  let nextDescentOffset = endOffset;
  for (let offset = endOffset; offset > 0;) {
    const length = Math.min(READ_BYTES, offset);
    offset -= length;
    const newBytes = await flash.readRange(offset, length);
    bytes = concatBytes(newBytes, bytes.subarray(0, MAX_SCAN_BUFFER_BYTES));

    const index = findText(bytes.subarray(0, length + START_LINE.length), START_LINE).at(-1);
    if (index !== undefined) return { startOffset: offset + index, finalFrame };

    const sequence = offset < nextDescentOffset ? findIntraSequence(bytes, offset) : undefined;
    if (!sequence) continue;
    finalFrame ??= sequence.lastFrame;
    const lowestOffset = await descendToLogStart(flash, sequence);
    if (lowestOffset < offset) {
      offset = lowestOffset;
      bytes = new Uint8Array(0);
    }
    nextDescentOffset = offset - MIN_SCAN_BYTES_BETWEEN_DESCENTS;
  }
  return undefined;
}

async function describeLog(
  flash: ByteSource,
  flashRange: ByteRange,
  finalFrame: IntraFrame | undefined,
): Promise<FlashLog> {
  const source = sliceByteSource(flash, flashRange);
  const header = await readLogHeader(source);
  const frameByteCount =
    getIdentityByteCount(header.sizeBytes, source.sizeBytes) - header.sizeBytes;
  const candidates = findIntraCandidates(
    await source.readRange(header.sizeBytes, frameByteCount),
    0,
  );
  const firstFrame = candidates.find(({ iteration }) => iteration === 0) ?? candidates[0];
  const durationUs = firstFrame && finalFrame ? getElapsedUs(firstFrame, finalFrame) : 0;
  return {
    identity: await computeLogIdentity({ header, source }),
    flashRange,
    header,
    durationMs: Math.max(durationUs, 0) / 1000,
  };
}

/**
 * Returns the newest readable log that ends at or before `endOffset`, or null. The flash has no
 * directory, so start at its used size and continue from each log's `flashRange.start`.
 * `flash` should be cached, because the search reads some bytes twice.
 */
export async function findPreviousLog(
  flash: ByteSource,
  endOffset: number,
): Promise<FlashLog | null> {
  for (let end = endOffset; ;) {
    const found = await findLogStart(flash, end);
    if (!found) return null;
    try {
      return await describeLog(flash, { start: found.startOffset, end }, found.finalFrame);
    } catch (error) {
      // Power was lost while this log's header was being written.
      if (!(error instanceof LogError)) throw error;
      end = found.startOffset;
    }
  }
}
