import type { ApiVersion } from '../apiVersion';
import type { Model } from '../model';
import type { AddressId, BankPair, SettingValues } from '../settings/settingValues';

export const MAX_BACKUP_NAME_LENGTH = 60;

/**
 * What a backup lacks:
 *
 * - `otherBanks`: the banks that were not active.
 * - `unlistedSettings`: whatever the imported text does not name; it is not a whole configuration.
 * - `adjustments`: unreadable on 2.2 without USB.
 * - `cliSettings`: the settings that MSP cannot reach.
 * - `boardDefaults`: names missing from a diff whose default the board may supply.
 */
export const BACKUP_GAPS = [
  'otherBanks',
  'unlistedSettings',
  'adjustments',
  'cliSettings',
  'boardDefaults',
] as const;

export type BackupGap = (typeof BACKUP_GAPS)[number];

/** Values as the CLI prints them, by address: `{ 'gov_p_limit@0': '20' }`. */
export type CliSettings = Readonly<Record<AddressId, string>>;

/** The part of a configuration that only the CLI reaches. */
export interface CliContent {
  /** Also holds the imported names that the catalog does not know. */
  readonly cliSettings: CliSettings;
  /** Lines that are not `set` commands, such as `resource SERVO 4 NONE`. */
  readonly cliCommands: readonly string[];
  readonly boardName: string | null;
  /** The banks that the CLI text selects last. */
  readonly activeBanks: BankPair;
}

export const EMPTY_CLI_CONTENT: CliContent = {
  cliSettings: {},
  cliCommands: [],
  boardName: null,
  activeBanks: { pid: 0, rate: 0 },
};

/** One controller's configuration. */
export interface BackupContent extends CliContent {
  /** The version that gives the wire values their meaning. */
  readonly apiVersion: ApiVersion;
  /** The Rotorflight release, such as `2.3`. */
  readonly firmwareVersion: string;
  /** Null if the imported text has no `mcu_id`. */
  readonly controllerUid: string | null;
  readonly modelName: string;
  readonly gaps: readonly BackupGap[];
  readonly values: SettingValues;
}

export type BackupKind = 'automatic' | 'manual' | 'beforeRestore' | 'imported' | 'unsavedEdits';

/** What a list shows, without the values. */
export interface BackupSummary extends Pick<
  BackupContent,
  'firmwareVersion' | 'controllerUid' | 'modelName' | 'gaps'
> {
  readonly id: string;
  /** The model that lists the backup. An imported file can come from another helicopter. */
  readonly modelId: string;
  readonly kind: BackupKind;
  /** Empty until the pilot names it. */
  readonly name: string;
  readonly createdAtMs: number;
}

export interface Backup extends BackupSummary, BackupContent {}

/** Describes `values` of `model`'s controller, without the CLI's content. */
export function createModelContent(
  { apiVersion, firmwareVersion, controllerUid, name: modelName }: Model,
  values: SettingValues,
  gaps: readonly BackupGap[],
): BackupContent {
  const identity = { apiVersion, firmwareVersion, controllerUid, modelName };
  return { ...EMPTY_CLI_CONTENT, ...identity, gaps: [...gaps, 'cliSettings'], values };
}

/** A partial backup lacks values that MSP reaches on every link. */
export function isPartialBackup({ gaps }: Pick<BackupContent, 'gaps'>): boolean {
  return gaps.includes('otherBanks') || gaps.includes('unlistedSettings');
}

export function hasCliContent({ gaps }: Pick<BackupContent, 'gaps'>): boolean {
  return !gaps.includes('cliSettings');
}
