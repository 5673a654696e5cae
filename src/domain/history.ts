import type { ApiVersion } from './apiVersion';
import type { CliChange } from './backup/restore/planCliRestore';
import type { SettingChange } from './settings/settingValues';

/** `external` is a change that was made outside the app. */
export type ChangeSource =
  | 'save'
  | 'prepared'
  | 'copyBank'
  | 'filterSuggestion'
  | 'tuning'
  | 'calibration'
  | 'wizard'
  | 'restore'
  | 'undo'
  | 'external';

/** The changes of one write, with the old values that an undo needs. */
export interface HistoryEntry {
  readonly id: string;
  readonly modelId: string;
  readonly source: ChangeSource;
  /** The version that gives the wire values their meaning. */
  readonly apiVersion: ApiVersion;
  readonly changes: readonly SettingChange[];
  /** What a restore wrote through the CLI. Such an entry has no `changes`, and no undo. */
  readonly cli?: { readonly changes: readonly CliChange[]; readonly commands: readonly string[] };
  readonly createdAtMs: number;
}
