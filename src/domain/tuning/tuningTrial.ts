import type { ApiVersion } from '../apiVersion';
import type { SettingChange } from '../settings/settingValues';
import type { Answers } from './questions';
import type { SymptomId } from './symptoms';

/** What the pilot saw, and in which PID bank. */
export interface SymptomReport {
  readonly symptomId: SymptomId;
  readonly answers: Answers;
  readonly bank: number;
}

export interface TrialChange extends SettingChange {
  /** The value before the first of the consecutive tuning steps on this setting. */
  readonly startValue: number;
}

/** One applied step, and the pilot's decision after flying it. */
export interface TuningTrial extends SymptomReport {
  readonly id: string;
  readonly apiVersion: ApiVersion;
  readonly changes: readonly TrialChange[];
  readonly state: 'awaitingFlight' | 'kept' | 'undone';
  readonly createdAtMs: number;
}
