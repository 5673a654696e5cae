import { uniq } from 'es-toolkit';
import { getCatalog } from '../../settings/catalog';
import { parseAddressId, type SettingAddress } from '../../settings/settingValues';
import { hasCliContent, type BackupContent } from '../backup';
import { mayHaveBoardDefault } from '../boardSettings';
import { findCliOnlyScope } from '../cli/cliOnlyDefaults';
import { isPinCommand } from '../cli/cliTables';
import { findProtection, type BackupOrigin } from './protectedSettings';
import type { SkippedSetting, SkipReason } from './skippedSetting';
import { crossesRedesign, isRedefinedKey } from './versionRules';

/** A change of a setting that only the CLI reaches. Both values are CLI text. */
export interface CliChange extends SettingAddress {
  readonly oldValue: string;
  readonly newValue: string;
}

export interface CliPlan {
  readonly changes: readonly CliChange[];
  readonly commands: readonly string[];
  readonly skipped: readonly SkippedSetting[];
}

/** The board refuses a longer command. */
const MAX_COMMAND_LENGTH = 160;

export function formatSetCommand({ key, newValue }: Pick<CliChange, 'key' | 'newValue'>): string {
  return `set ${key} = ${newValue}`;
}

function isKnownCliName(key: string, { apiVersion }: BackupContent): boolean {
  return (
    findCliOnlyScope(key, apiVersion) !== undefined ||
    mayHaveBoardDefault(key) ||
    key.startsWith('stats_')
  );
}

/** Returns why the connected controller cannot take the setting through its CLI. */
function findObstacle(
  addressId: string,
  source: BackupContent,
  current: BackupContent,
): SkipReason | undefined {
  const { key, bank } = parseAddressId(addressId);
  if (crossesRedesign(source.apiVersion, current.apiVersion) && isRedefinedKey(key)) {
    return 'meaningChanged';
  }
  if (getCatalog(source.apiVersion).has(key)) return 'unsupportedValue';
  if (!hasCliContent(current)) return isKnownCliName(key, current) ? 'needsCli' : 'unknownKey';
  const command = formatSetCommand({ key, newValue: source.cliSettings[addressId] ?? '' });
  if (command.length > MAX_COMMAND_LENGTH) return 'commandTooLong';
  const hasKnownScope = bank === null || findCliOnlyScope(key, current.apiVersion) !== undefined;
  return addressId in current.cliSettings && hasKnownScope ? undefined : 'unknownKey';
}

function getCommandName(command: string): string {
  return command.replace(/ .*/, '');
}

function findCommandObstacle(
  command: string,
  source: BackupContent,
  current: BackupContent,
  origin: BackupOrigin,
): SkipReason | undefined {
  if (origin === 'otherHelicopter') return 'otherHelicopter';
  if (!hasCliContent(current)) return 'needsCli';
  if (!isPinCommand(command)) {
    // A dump prints every line of each accessory that the firmware was built with.
    const isBuiltIn = current.cliCommands.map(getCommandName).includes(getCommandName(command));
    return isBuiltIn ? undefined : 'unknownKey';
  }
  const isSameBoardType = source.boardName !== null && source.boardName === current.boardName;
  return origin === 'replacedController' && !isSameBoardType ? 'boardSpecific' : undefined;
}

function planCommands(source: BackupContent, current: BackupContent, origin: BackupOrigin) {
  const currentCommands = new Set(current.cliCommands.map((command) => command.toLowerCase()));
  const newCommands = source.cliCommands.filter((line) => !currentCommands.has(line.toLowerCase()));
  const commands: string[] = [];
  const skipped = new Map<string, SkippedSetting>();
  for (const command of uniq(newCommands)) {
    const reason = findCommandObstacle(command, source, current, origin);
    const key = getCommandName(command);
    if (reason) skipped.set(key, { key, bank: null, reason });
    else commands.push(command);
  }
  return { commands, skipped: [...skipped.values()] };
}

/** Plans the part of a restore that MSP cannot do. */
export function planCliRestore(
  source: BackupContent,
  current: BackupContent,
  origin: BackupOrigin,
): CliPlan {
  const { commands, skipped } = planCommands(source, current, origin);
  const changes: CliChange[] = [];
  for (const [addressId, newValue] of Object.entries(source.cliSettings)) {
    const address = parseAddressId(addressId);
    const oldValue = current.cliSettings[addressId];
    const movesToMsp = address.key === 'pid_mode' && current.apiVersion !== '12.8';
    if (oldValue === newValue || movesToMsp) continue;

    const obstacle = findObstacle(addressId, source, current);
    const isUnknown = obstacle === 'unknownKey';
    const reason = isUnknown ? obstacle : (findProtection(address, origin) ?? obstacle);
    if (reason) skipped.push({ ...address, reason });
    else if (oldValue !== undefined) changes.push({ ...address, oldValue, newValue });
  }
  return { changes, commands, skipped };
}
