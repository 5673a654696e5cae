import type { Clock } from '../domain/clock';
import { waitForDuration } from '../domain/clock';
import { isLinkError } from './linkError';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 200;

/** Repeats a read that the board declined because it was busy or was checking the arm switch. */
export async function retryWhileBusy<Result>(
  clock: Clock,
  sendRead: () => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await sendRead();
    } catch (error) {
      const isBusy = isLinkError(error, 'receiverBusy', 'armedStateUnknown');
      if (!isBusy || attempt === MAX_ATTEMPT_COUNT) throw error;
      await waitForDuration(clock, RETRY_DELAY_MS);
    }
  }
}
