import { readVariableByte, skipVariableByte } from './byteReading';
import { type FramePosition, getElapsedUs } from './frameTimeline';
import { MARKER } from './logFormat';

/** No controller logs this soon after boot, and most false markers decode to small numbers. */
const MIN_TIME_US = 16_384;
const MAX_INTRA_PERIOD_US = 1_000_000;
const INTRA_PERIOD_TOLERANCE = 0.1;
const MAX_CANDIDATE_COUNT = 100;

export interface IntraFrame extends FramePosition {
  readonly offset: number;
}

/** The last of three equally spaced intra frames, and their spacing. */
export interface IntraSequence {
  readonly lastFrame: IntraFrame;
  readonly iterationStep: number;
  readonly usPerIteration: number;
  readonly bytesPerIteration: number;
}

/** Needs no header. Some results are other data that looks like the start of an intra frame. */
export function findIntraCandidates(bytes: Uint8Array, baseOffset: number): IntraFrame[] {
  const candidates: IntraFrame[] = [];
  let index = bytes.indexOf(MARKER.intra);
  for (; index >= 0; index = bytes.indexOf(MARKER.intra, index + 1)) {
    const timeOffset = skipVariableByte(bytes, index + 1);
    const timeUs = readVariableByte(bytes, timeOffset);
    if (timeUs < MIN_TIME_US || skipVariableByte(bytes, timeOffset) > bytes.length) continue;
    const iteration = readVariableByte(bytes, index + 1);
    candidates.push({ offset: baseOffset + index, iteration, timeUs });
  }
  return candidates;
}

function matchSequence(
  earlierFrames: readonly IntraFrame[],
  middleFrame: IntraFrame,
  lastFrame: IntraFrame,
): IntraSequence | undefined {
  const iterationStep = lastFrame.iteration - middleFrame.iteration;
  const periodUs = getElapsedUs(middleFrame, lastFrame);
  if (iterationStep <= 0 || periodUs <= 0 || periodUs > MAX_INTRA_PERIOD_US) return undefined;
  const firstFrame = earlierFrames.find(
    (frame) =>
      middleFrame.iteration - frame.iteration === iterationStep &&
      Math.abs(getElapsedUs(frame, middleFrame) - periodUs) <= periodUs * INTRA_PERIOD_TOLERANCE,
  );
  if (!firstFrame) return undefined;
  return {
    lastFrame,
    iterationStep,
    usPerIteration: getElapsedUs(firstFrame, lastFrame) / (2 * iterationStep),
    bytesPerIteration: (lastFrame.offset - firstFrame.offset) / (2 * iterationStep),
  };
}

/** Returns the last sequence in `bytes`, whose first byte is at `baseOffset`. */
export function findIntraSequence(
  bytes: Uint8Array,
  baseOffset: number,
): IntraSequence | undefined {
  const newestFirst = findIntraCandidates(bytes, baseOffset).slice(-MAX_CANDIDATE_COUNT).reverse();
  for (const [index, lastFrame] of newestFirst.entries()) {
    const earlierFrames = newestFirst.slice(index + 1);
    for (const middleFrame of earlierFrames) {
      const sequence = matchSequence(earlierFrames, middleFrame, lastFrame);
      if (sequence) return sequence;
    }
  }
  return undefined;
}
