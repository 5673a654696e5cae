import { setImmediate as waitForIdleEventLoop } from 'node:timers/promises';

import type { Clock, Unsubscribe } from '../../src/domain/clock';

interface Timer {
  readonly dueTimeMs: number;
  readonly callback: () => void;
}

const DEFAULT_START_TIME_MS = Date.UTC(2026, 5, 20, 9);
const DEFAULT_TIMEOUT_MS = 60 * 60 * 1000;
/** Event loop turns that real asynchronous work gets once no timer is left. */
const MAX_IDLE_TURN_COUNT = 10_000;

/** Modelled time for Node: it passes only when the caller says so, and as fast as the CPU allows. */
export class VirtualClock implements Clock {
  /** Ordered by due time, then by creation. */
  private timers: Timer[] = [];

  constructor(private timeMs = DEFAULT_START_TIME_MS) {}

  getTimeMs(): number {
    return Math.floor(this.timeMs);
  }

  setTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { dueTimeMs: this.timeMs + Math.max(0, delayMs), callback };
    const laterIndex = this.timers.findIndex(({ dueTimeMs }) => dueTimeMs > timer.dueTimeMs);
    this.timers.splice(laterIndex === -1 ? this.timers.length : laterIndex, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  /** Runs the timers that fall due within `durationMs`, and the promises that they settle. */
  async advanceBy(durationMs: number): Promise<void> {
    const endTimeMs = this.timeMs + durationMs;
    do {
      await waitForIdleEventLoop();
    } while (this.runNextTimer(endTimeMs));
    this.timeMs = Math.max(this.timeMs, endTimeMs);
  }

  /** Advances time until `isDone` returns true; rejects after `timeoutMs` of modelled time. */
  async advanceUntil(isDone: () => boolean, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<void> {
    const endTimeMs = this.timeMs + timeoutMs;
    let idleTurnCount = 0;
    await waitForIdleEventLoop();
    while (!isDone()) {
      idleTurnCount = this.runNextTimer(endTimeMs) ? 0 : idleTurnCount + 1;
      if (idleTurnCount > MAX_IDLE_TURN_COUNT) {
        throw new Error(`Condition not met within timeoutMs=${timeoutMs} of modelled time`);
      }
      await waitForIdleEventLoop();
    }
  }

  /** Advances time until `promise` settles, and returns its result. */
  async runUntilSettled<Result>(promise: Promise<Result>, timeoutMs?: number): Promise<Result> {
    let isSettled = false;
    const markSettled = () => {
      isSettled = true;
    };
    promise.then(markSettled, markSettled);
    await this.advanceUntil(() => isSettled, timeoutMs);
    return promise;
  }

  private runNextTimer(endTimeMs: number): boolean {
    const timer = this.timers[0];
    if (!timer || timer.dueTimeMs > endTimeMs) return false;
    this.timers.shift();
    this.timeMs = Math.max(this.timeMs, timer.dueTimeMs);
    timer.callback();
    return true;
  }
}
