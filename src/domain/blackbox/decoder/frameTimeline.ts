import type { LogHeader } from './logHeader';

export const MAX_TIME_STEP_US = 10_000_000;
const MAX_ITERATION_STEP = 5000;
const LOOP_PERIOD_TOLERANCE = 0.05;

export interface FramePosition {
  readonly iteration: number;
  /** The controller's 32-bit clock, which wraps after 71.6 minutes. */
  readonly timeUs: number;
}

/** Signed, and correct across a wrap of the clock. */
export function getElapsedUs(from: FramePosition, to: FramePosition): number {
  return (to.timeUs - from.timeUs) | 0;
}

function isShortlyAfter(reference: FramePosition, position: FramePosition): boolean {
  const iterationStep = position.iteration - reference.iteration;
  const timeStepUs = getElapsedUs(reference, position);
  return (
    iterationStep >= 0 &&
    iterationStep < MAX_ITERATION_STEP &&
    timeStepUs >= 0 &&
    timeStepUs < MAX_TIME_STEP_US
  );
}

/** Frames have no checksum, so an intra frame is trusted only if its position is plausible. */
export class FrameTimeline {
  private lastAccepted: FramePosition | undefined;
  private lastRejected: FramePosition | undefined;

  constructor(private readonly header: LogHeader) {}

  advanceTo(position: FramePosition): void {
    this.lastAccepted = position;
  }

  /** `isAligned` says that every byte since the header has belonged to a valid frame. */
  acceptIntraFrame(position: FramePosition, isAligned: boolean): boolean {
    const { lastAccepted } = this;
    const isAccepted = lastAccepted
      ? isShortlyAfter(lastAccepted, position) || this.isPlausibleAfterGap(lastAccepted, position)
      : isAligned || this.confirmsRejectedFrame(position);
    if (isAccepted) this.lastAccepted = position;
    else this.lastRejected = position;
    return isAccepted;
  }

  private isPlausibleAfterGap(reference: FramePosition, position: FramePosition): boolean {
    const elapsedUs = getElapsedUs(reference, position);
    const expectedUs = (position.iteration - reference.iteration) * this.header.loopPeriodUs;
    const matchesLoopRate =
      position.iteration % this.header.intraInterval === 0 &&
      Math.abs(elapsedUs - expectedUs) <= expectedUs * LOOP_PERIOD_TOLERANCE;
    return elapsedUs > 0 && (matchesLoopRate || this.confirmsRejectedFrame(position));
  }

  private confirmsRejectedFrame(position: FramePosition): boolean {
    const { lastRejected } = this;
    return (
      lastRejected !== undefined &&
      position.iteration - lastRejected.iteration === this.header.intraInterval &&
      isShortlyAfter(lastRejected, position)
    );
  }
}
