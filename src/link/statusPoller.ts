import { clamp } from 'es-toolkit';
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
/** A download must still see the bank switch and the board's state. */
const MAX_DEFERRAL_COUNT = 3;
const POLLS_PER_FULL_POLL = 4;

export function getPollIntervalMs(session: ControllerSession | null): number {
  const isSlowLink = session?.board.device.linkType === 'crsfStandard';
  return isSlowLink ? SLOW_LINK_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** An armed board refuses a flash read, so the pause can count from the latest one. */
export function getPollDeferralMs(session: ControllerSession | null): number {
  if (session === null || session.safety.isHoldRunning) return 0;
  const readAgeMs = session.clock.getTimeMs() - session.msp.latestFlashReadTimeMs;
  return clamp(POLL_INTERVAL_MS - readAgeMs, 0, POLL_INTERVAL_MS);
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
  readonly getDeferralMs: () => number;
  readonly pollController: (isFullPoll: boolean) => Promise<void>;
  readonly pollBoard: () => Promise<void>;
}

/** An expected failure has already raised its event, and the next poll tries again. */
function ignoreCodedError(error: unknown): void {
  if (!(error instanceof CodedError)) throw error;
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

  private scheduleNextPoll(delayMs = this.options.getIntervalMs(), deferralCount = 0): void {
    const { clock, getDeferralMs } = this.options;
    this.cancelTimer?.();
    if (!this.isEnabled || this.isPollRunning) return;
    this.cancelTimer = clock.setTimer(() => {
      const deferralMs = deferralCount < MAX_DEFERRAL_COUNT ? getDeferralMs() : 0;
      if (deferralMs > 0) this.scheduleNextPoll(deferralMs, deferralCount + 1);
      else void this.runPoll();
    }, delayMs);
  }

  private async runPoll(): Promise<void> {
    this.isPollRunning = true;
    this.pollCount += 1;
    const isFullPoll = this.pollCount % POLLS_PER_FULL_POLL === 0;
    try {
      await this.options.pollController(isFullPoll).catch(ignoreCodedError);
    } finally {
      this.isPollRunning = false;
      this.scheduleNextPoll();
    }
    // The board's state takes 0.2 s. Read within the pause, it does not delay the next status.
    if (isFullPoll && this.isEnabled) await this.options.pollBoard().catch(ignoreCodedError);
  }
}
