/** Ends a subscription or cancels a timer. */
export type Unsubscribe = () => void;

/** All timing goes through a clock, so that simulations can run on modelled time. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function waitForDuration(clock: Clock, durationMs: number): Promise<void> {
  return new Promise((resolve) => clock.setTimer(resolve, durationMs));
}
