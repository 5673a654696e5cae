import { type Clock, waitForDuration } from './clock';

const TIME_SLICE_MS = 8;

/** Awaited between small units of work; yields to the event loop once per time slice. */
export type YieldIfDue = () => Promise<void>;

/** After `signal` aborts, the next call rejects, which ends the computation. */
export function createTimeSlicer(clock: Clock, signal?: AbortSignal): YieldIfDue {
  let sliceStartMs = clock.getTimeMs();
  return async () => {
    if (signal?.aborted) throw new Error('The computation was aborted by its signal');
    if (clock.getTimeMs() - sliceStartMs < TIME_SLICE_MS) return;
    await waitForDuration(clock, 0);
    sliceStartMs = clock.getTimeMs();
  };
}
