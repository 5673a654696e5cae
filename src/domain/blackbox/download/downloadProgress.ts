import type { DownloadStage } from './downloadPlan';
import type { TransferMeasurement } from './downloadTime';

/** `overview` is enough for a verdict and for rough traces. */
export type DownloadGoal = 'overview' | 'wholeLog';

export interface DownloadProgress {
  readonly stage: DownloadStage;
  /** Toward the goal, from 0 to 1, including earlier attempts. */
  readonly fraction: number;
  readonly remainingMs: number;
  /** 0 once a verdict is possible. */
  readonly verdictRemainingMs: number;
  readonly measurement: TransferMeasurement;
}
