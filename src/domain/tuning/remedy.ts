import type { SettingKey } from '../settings/settingValues';

/** The size of one step: a fraction of the value at the start, or an amount in wire units. */
export type StepSize = { readonly fraction: number } | { readonly amount: number };

export type ReasonId =
  | 'moreFirmness'
  | 'lessFirmness'
  | 'lessDampingForShake'
  | 'lessHold'
  | 'moreHold'
  | 'lessDampingForHeat'
  | 'moreFeedforward'
  | 'lessFeedforward'
  | 'moreWindUpRelief'
  | 'moreBoost'
  | 'moreHoldAtSpeed'
  | 'lessHoldAtSpeed'
  | 'moreClimbCompensation'
  | 'moreCrossCoupling'
  | 'lessBraking'
  | 'moreBraking'
  | 'moreTailHelp'
  | 'lessTailHelp'
  | 'moreTorqueAssist'
  | 'morePowerAhead'
  | 'lessPowerAhead'
  | 'lessGovernorCorrection'
  | 'lessHeadSpeed'
  | 'moreRescueLift'
  | 'shiftLevel';

export interface TuningStep {
  /** Changed together, as one change. */
  readonly keys: readonly SettingKey[];
  readonly direction: 1 | -1;
  readonly size: StepSize;
  readonly reasonId: ReasonId;
}

/** What the helicopter must have for a step to have any effect. */
export type Requirement = 'governor' | 'tailMotor' | 'rescue';

export interface Remedy {
  /** A later step is offered once the earlier ones have reached their bound. */
  readonly steps: readonly TuningStep[];
  readonly requirements?: readonly Requirement[];
}

export const TEN_PERCENT: StepSize = { fraction: 0.1 };
export const ONE_THIRD: StepSize = { fraction: 1 / 3 };

export function raiseSetting(key: SettingKey, size: StepSize, reasonId: ReasonId): TuningStep {
  return { keys: [key], direction: 1, size, reasonId };
}

export function lowerSetting(key: SettingKey, size: StepSize, reasonId: ReasonId): TuningStep {
  return { keys: [key], direction: -1, size, reasonId };
}
