import type { SettingChange, SettingValue } from './settingValues';

/** An edit that is not yet verified. A verified edit leaves this list and enters the history. */
export interface PendingEdit extends SettingChange {
  readonly state: 'dirty' | 'writing' | 'mismatch';
  /** For a mismatch, the value that the controller holds, if it was read. */
  readonly actualValue: SettingValue | null;
}
