import type { BankKind, SettingKey, SettingValue } from './settingValues';

export type PageId =
  | 'rates'
  | 'pids'
  | 'governor'
  | 'rescue'
  | 'filters'
  | 'adjustments'
  | 'servos'
  | 'travel'
  | 'switches'
  | 'telemetry'
  | 'ports'
  | 'motor'
  | 'battery'
  | 'receiver'
  | 'orientation'
  | 'blackbox'
  | 'other';

export interface SettingOption {
  /** The wire value. */
  readonly value: number;
  /** The firmware's name for the value, such as `ELECTRIC`. */
  readonly name: string;
}

/** One setting on one API version. `min`, `max`, `step` and `defaultValue` are in wire units. */
export interface SettingDef {
  readonly key: SettingKey;
  readonly page: PageId;
  /** Null for a global setting. */
  readonly bankKind: BankKind | null;
  /** For `text`, `max` is the length limit in bytes. */
  readonly type: 'number' | 'enum' | 'bool' | 'text';
  readonly min: number;
  readonly max: number;
  readonly step: number;
  /** The valid values of an `enum`; otherwise empty. */
  readonly options: readonly SettingOption[];
  /** Display value = wire value × `scale` + `offset`. */
  readonly scale: number;
  readonly offset: number;
  readonly decimalCount: number;
  /** A symbol such as `°/s`; empty for a plain number. */
  readonly unit: string;
  readonly defaultValue: SettingValue;
  readonly needsRestart: boolean;
  /** What must be unplugged before the value changes. */
  readonly hazard: 'motor' | 'servos' | null;
}
