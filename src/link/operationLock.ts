import { Mutex } from 'async-mutex';
import type { RequestPriority } from './settingCalls';

const MUTEX_PRIORITIES: Record<RequestPriority, number> = { pilot: 1, background: 0 };

/** Gives one operation at a time the use of the controller, the pilot's before background work. */
export class OperationLock {
  private readonly mutex = new Mutex();
  private waitingPilotCount = 0;

  get isPilotWaiting(): boolean {
    return this.waitingPilotCount > 0;
  }

  runExclusive<Result>(priority: RequestPriority, task: () => Promise<Result>): Promise<Result> {
    const pilotCount = priority === 'pilot' ? 1 : 0;
    this.waitingPilotCount += pilotCount;
    return this.mutex.runExclusive(() => {
      this.waitingPilotCount -= pilotCount;
      return task();
    }, MUTEX_PRIORITIES[priority]);
  }
}
