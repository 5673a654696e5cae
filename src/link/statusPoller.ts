import type { Clock, Unsubscribe } from '../domain/clock';
import { CodedError } from '../domain/codedError';
import type { ControllerSession } from './controllerSession';
import { hasArmingFlag, readVerified } from './controllerSession';
import { isLinkError } from './linkError';
import { releaseOverrides } from './overrideControl';
import { confirmBanksIfSwitchMoved, restoreSafeState } from './safetyRecovery';

/** The board turns Bluetooth off 0.8 s after arming, so a longer pause would miss the armed state. */
const POLL_INTERVAL_MS = 500;
/** On standard CRSF a status takes 0.6 s, during which the pilot's requests wait. */
const SLOW_LINK_POLL_INTERVAL_MS = 750;
/** An armed board refuses a flash read, so a download reports arming by itself. */
const DOWNLOAD_POLL_INTERVAL_MS = 1500;
const POLLS_PER_FULL_POLL = 4;

export function getPollIntervalMs(session: ControllerSession | null): number {
  if (session === null) return POLL_INTERVAL_MS;
  const { board, clock, msp, safety } = session;
  const isDownloading = clock.getTimeMs() - msp.latestFlashReadTimeMs < POLL_INTERVAL_MS;
  if (isDownloading && !safety.isHoldRunning) return DOWNLOAD_POLL_INTERVAL_MS;
  return board.device.linkType === 'crsfStandard' ? SLOW_LINK_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** Reads the status and acts on it. A full poll also checks the UID and retries a failed cleanup. */
export async function pollController(
  session: ControllerSession,
  isFullPoll: boolean,
): Promise<void> {
  const { msp, safety } = session;
  try {
    await (isFullPoll ? readVerified(session) : msp.readPlainStatus());
  } catch (error) {
    // An armed board forwards nothing, so the hold ends in the app and remains as a warning.
    if (isLinkError(error, 'armed')) safety.isHoldRunning = false;
    throw error;
  }

  const { isArmed } = msp.status;
  if (safety.isHoldRunning && (isArmed || hasArmingFlag(session, 'ARM_SWITCH'))) {
    await releaseOverrides(session);
  }
  if (isArmed) return;
  await confirmBanksIfSwitchMoved(session);
  if (isFullPoll) await restoreSafeState(session);
}

interface PollerOptions {
  readonly clock: Clock;
  readonly getIntervalMs: () => number;
  readonly runPoll: (isFullPoll: boolean) => Promise<void>;
}

/** Repeats a poll, with a pause after each so that polls never accumulate. */
export class StatusPoller {
  private isEnabled = false;
  private isPollRunning = false;
  private pollCount = 0;
  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly options: PollerOptions) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.scheduleNextPoll();
  }

  private scheduleNextPoll(): void {
    const { clock, getIntervalMs } = this.options;
    this.cancelTimer?.();
    if (!this.isEnabled || this.isPollRunning) return;
    this.cancelTimer = clock.setTimer(() => void this.runPoll(), getIntervalMs());
  }

  private async runPoll(): Promise<void> {
    this.isPollRunning = true;
    this.pollCount += 1;
    try {
      await this.options.runPoll(this.pollCount % POLLS_PER_FULL_POLL === 0);
    } catch (error) {
      // An expected failure has already raised its event, and the next poll tries again.
      if (!(error instanceof CodedError)) throw error;
    } finally {
      this.isPollRunning = false;
      this.scheduleNextPoll();
    }
  }
}
