import type { Clock } from '../domain/clock';
import type { FcLink } from '../link/fcLink';

const RECONNECT_INTERVAL_MS = 3000;
const RECONNECT_DURATION_MS = 60_000;

/** Resolves when `subscribe` calls back or the signal aborts, whichever comes first. */
function waitForCallback(
  subscribe: (callback: () => void) => () => void,
  signal: AbortSignal,
): Promise<void> {
  let unsubscribe: () => void;
  let finishWaiting: () => void;
  return new Promise<void>((resolve) => {
    finishWaiting = () => resolve();
    signal.addEventListener('abort', finishWaiting);
    unsubscribe = subscribe(finishWaiting);
    if (signal.aborted) resolve();
  }).then(() => {
    unsubscribe();
    signal.removeEventListener('abort', finishWaiting);
  });
}

export function waitForRetryInterval(clock: Clock, signal: AbortSignal): Promise<void> {
  return waitForCallback((callback) => clock.setTimer(callback, RECONNECT_INTERVAL_MS), signal);
}

export function waitForAdvertisement(
  link: FcLink,
  deviceId: string,
  signal: AbortSignal,
): Promise<void> {
  return waitForCallback(
    (callback) =>
      link.scan((advertisement) => {
        if (advertisement.deviceId === deviceId) callback();
      }),
    signal,
  );
}

/**
 * Starts an attempt every 3 s, or when the previous one ends, for 60 s. `attemptConnection`
 * returns true when no further attempt is needed.
 */
export async function repeatConnectionAttempts(
  clock: Clock,
  attemptConnection: () => Promise<boolean>,
  signal: AbortSignal,
): Promise<void> {
  const deadlineMs = clock.getTimeMs() + RECONNECT_DURATION_MS;
  while (!signal.aborted && clock.getTimeMs() < deadlineMs) {
    const interval = waitForRetryInterval(clock, signal);
    if (await attemptConnection()) return;
    await interval;
  }
}
