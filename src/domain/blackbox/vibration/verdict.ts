import type { SettingChange } from '../../settings/settingValues';
import type { NamedPeak } from './peakNames';

/** A proposed value with its hard limits, all in wire units. */
export interface BoundedChange extends SettingChange {
  readonly oldValue: number;
  readonly newValue: number;
  readonly limitMin: number;
  readonly limitMax: number;
}

export type InsufficientDataReason = 'gyro' | 'headSpeed' | 'steadyFlight' | 'logRate';

/** Why a finding that usually has a filter change comes as text only. */
export type WithheldReason =
  | 'noFastRpmSource'
  | 'customNotchTable'
  | 'logRateTooLow'
  | 'loopRateTooLow'
  | 'frequencyOutOfRange'
  | 'noFreeNotch'
  | 'notchTooWide'
  | 'dynamicLowPass'
  | 'atLimit'
  | 'settingsUnknown';

/** Either `changes` holds one adjustment, which can span keys, or `withheldReason` says why not. */
export interface Proposal {
  readonly changes: readonly BoundedChange[];
  readonly withheldReason: WithheldReason | null;
}

export type GearRatioEvidence = 'notchMissesLine' | 'tailLineAbsent' | 'mainOrdersShifted';

export type Verdict =
  | { readonly kind: 'insufficientData'; readonly reason: InsufficientDataReason }
  /** `differences` go from the flight's value to the controller's. */
  | { readonly kind: 'settingsChanged'; readonly differences: readonly SettingChange[] }
  | { readonly kind: 'mechanical' | 'unexplainedPeak'; readonly peak: NamedPeak }
  | {
      readonly kind: 'checkGearRatios';
      readonly peak: NamedPeak;
      readonly evidence: GearRatioEvidence;
    }
  | ({
      /** `frameResonance` needs the pilot to confirm an inspection before its change is offered. */
      readonly kind:
        | 'enableRpmFilter'
        | 'lowerNotchMinimum'
        | 'raisePreset'
        | 'frameResonance'
        | 'enableDynamicNotch';
      readonly peak: NamedPeak;
    } & Proposal)
  | ({ readonly kind: 'lowerLowPass'; readonly noiseDps: number } & Proposal)
  | { readonly kind: 'noChange' };

/** The position of each verdict's rule; the first rule that matches decides. */
export const RULE_NUMBERS: Readonly<Record<Verdict['kind'], number>> = {
  insufficientData: 1,
  settingsChanged: 2,
  mechanical: 3,
  enableRpmFilter: 4,
  lowerNotchMinimum: 5,
  checkGearRatios: 6,
  raisePreset: 7,
  frameResonance: 8,
  enableDynamicNotch: 9,
  lowerLowPass: 10,
  unexplainedPeak: 11,
  noChange: 12,
};
