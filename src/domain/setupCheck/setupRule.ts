import type { ApiVersion } from '../apiVersion';
import type { ServoTypeId } from '../bench/servoTypes';
import type { ControllerStatus, TransmitterState } from '../hardware';
import type { BankKind, BankPair, SettingKey, SettingValues } from '../settings/settingValues';
import type { SetupReader } from './setupReader';

export type FindingLevel = 'stop' | 'warn';

/** Why a rule could not be evaluated. */
export type MissingData = 'values' | 'connection' | 'transmitter' | 'dataSheet' | 'unreported';

export interface SetupInput {
  readonly values: SettingValues;
  readonly apiVersion: ApiVersion;
  readonly bankCounts: BankPair;
  /** The facts below are absent while unknown, as in Review. */
  readonly status?: ControllerStatus;
  readonly transmitter?: TransmitterState;
  readonly hasOverride?: boolean;
  readonly hasMotorOverride?: boolean;
  readonly gyroRateHz?: number;
  /** What the builder read from the data sheets, by servo number. */
  readonly declaredServoTypes?: Readonly<Record<number, ServoTypeId>>;
}

export interface Problem {
  /** The setting that fixes it; null if no setting does. */
  readonly settingKey: SettingKey | null;
  readonly servoNumber?: number;
}

export interface SetupRule<Id extends string = string> {
  readonly id: Id;
  readonly level: FindingLevel;
  /** The rule is evaluated once per reachable bank of this kind. */
  readonly bankKind?: BankKind;
  /** Returns null if the rule passes. The reader throws for data that it lacks. */
  readonly findProblem: (reader: SetupReader) => Problem | null;
}
