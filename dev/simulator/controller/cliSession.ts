import { range } from 'es-toolkit';

import type { CliSettings } from '../../../src/domain/backup/backup';
import {
  CLI_ONLY_DEFAULTS,
  findCliOnlyScope,
} from '../../../src/domain/backup/cli/cliOnlyDefaults';
import { formatCliText } from '../../../src/domain/backup/cli/formatCliText';
import { formatAddressId, type BankKind } from '../../../src/domain/settings/settingValues';
import { decodeAscii } from '../bytes';
import { Msp } from '../messageIds';
import type { CliSession } from '../mspEndpoint';
import type { Configuration } from './configuration';
import { selectBank, type ControllerState } from './controllerState';
import { BOARD_NAME } from './liveData';
import { readAllValues } from './settingAccess';

const BANK_COMMANDS: Readonly<Record<string, BankKind>> = { profile: 'pid', rateprofile: 'rate' };

function formatError(command: string, reason: string): string {
  return `###ERROR IN ${command}: ${reason}###`;
}

/** Returns every CLI-only setting of every bank. */
export function readCliSettings(configuration: Configuration): CliSettings {
  const { apiVersion, board, cliValues } = configuration;
  const entries = (['global', 'pid', 'rate'] as const).flatMap((scope) =>
    (scope === 'global' ? [null] : range(board.bankCounts[scope])).flatMap((bank) => {
      const values = { ...CLI_ONLY_DEFAULTS[apiVersion][scope], ...cliValues[scope][bank ?? 0] };
      return Object.entries(values).map(
        ([key, value]) => [formatAddressId({ key, bank }), value] as const,
      );
    }),
  );
  return Object.fromEntries(entries);
}

/** Returns false for a name that is no CLI-only setting. A null `bank` is the selected one. */
export function writeCliSetting(
  configuration: Configuration,
  name: string,
  bank: number | null,
  value: string,
): boolean {
  const scope = findCliOnlyScope(name, configuration.apiVersion);
  if (!scope) return false;
  const index = scope === 'global' ? 0 : (bank ?? configuration.activeBanks[scope]);
  const banks = configuration.cliValues[scope];
  banks[index] = { ...banks[index], [name]: value };
  return true;
}

function formatConfiguration({ ram, identity }: ControllerState, command: 'diff' | 'dump'): string {
  const apiMinor = Number(identity.apiVersion.split('.')[1]);
  const content = {
    apiVersion: ram.apiVersion,
    firmwareVersion: `2.${apiMinor - 6}`,
    controllerUid: identity.uid,
    modelName: decodeAscii(ram.getPayload(Msp.name)),
    gaps: [],
    values: readAllValues(ram),
    cliSettings: readCliSettings(ram),
    cliCommands: [],
    boardName: BOARD_NAME,
    activeBanks: ram.activeBanks,
  };
  return formatCliText(content, command);
}

function runGet({ ram }: ControllerState, name: string): string {
  const scope = findCliOnlyScope(name, ram.apiVersion);
  if (!scope) return formatError('get', 'INVALID NAME');
  const bank = scope === 'global' ? null : ram.activeBanks[scope];
  return `${name} = ${readCliSettings(ram)[formatAddressId({ key: name, bank })] ?? ''}`;
}

function runSet({ ram }: ControllerState, assignment: string): string {
  const [, name = '', value = ''] = /^(\w+)\s*=\s*(.*)$/.exec(assignment) ?? [];
  const isWritten = writeCliSetting(ram, name, null, value);
  return isWritten ? `${name} set to ${value}` : formatError('set', 'INVALID NAME');
}

function runBankSelection(
  state: ControllerState,
  command: string,
  kind: BankKind,
  argument: string,
) {
  const bank = argument === '' ? state.ram.activeBanks[kind] : Number(argument);
  if (!range(state.ram.board.bankCounts[kind]).includes(bank)) {
    return formatError(command, 'PROFILE OUTSIDE OF RANGE');
  }
  selectBank(state, kind, bank);
  return `${command} ${bank}`;
}

function runCommand(state: ControllerState, line: string): string {
  const [command = '', ...words] = line.split(/\s+/);
  const argument = words.join(' ');
  const bankKind = BANK_COMMANDS[command];
  if (bankKind) return runBankSelection(state, command, bankKind, argument);
  if (command === 'dump' || command === 'diff') return formatConfiguration(state, command);
  if (command === 'get') return runGet(state, argument);
  if (command === 'set') return runSet(state, argument);
  return formatError(command, "UNKNOWN COMMAND, TRY 'HELP'");
}

/** `dump` and `diff` always print all banks. `get` and `set` reach only the CLI-only settings. */
export function createCliSession(
  state: ControllerState,
  leaveCli: CliSession['leaveCli'],
): CliSession {
  return {
    runCommand: (line) => `${line}\n${runCommand(state, line)}\n\n# `.replace(/\n/g, '\r\n'),
    leaveCli,
  };
}
