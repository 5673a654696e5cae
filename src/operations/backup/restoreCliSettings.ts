import { partition } from 'es-toolkit';
import type { ApiVersion } from '../../domain/apiVersion';
import { findCliOnlyScope } from '../../domain/backup/cli/cliOnlyDefaults';
import { formatSetCommand, type CliChange } from '../../domain/backup/restore/planCliRestore';
import type { RestorePlan } from '../../domain/backup/restore/planRestore';
import { formatAddressId } from '../../domain/settings/settingValues';
import { LinkError } from '../../link/linkError';
import type { OperationContext } from '../operationContext';
import { readCliDump, runInCli } from './cliSession';

export interface CliRestoreResult {
  readonly restoredChanges: readonly CliChange[];
  readonly restoredCommands: readonly string[];
  /** The commands whose effect a second dump does not show. */
  readonly refusedCommands: readonly string[];
}

/** Returns null for a global setting. */
function getBankCommand({ key, bank }: CliChange, apiVersion: ApiVersion): string | null {
  if (bank === null) return null;
  return `${findCliOnlyScope(key, apiVersion) === 'rate' ? 'rateprofile' : 'profile'} ${bank}`;
}

function listCommands(plan: RestorePlan, apiVersion: ApiVersion): string[] {
  const commands = [...plan.cliCommands];
  let lastBankCommand: string | null = null;
  for (const change of plan.cliChanges) {
    const bankCommand = getBankCommand(change, apiVersion);
    if (bankCommand !== null && bankCommand !== lastBankCommand) commands.push(bankCommand);
    lastBankCommand = bankCommand;
    commands.push(formatSetCommand(change));
  }
  return commands;
}

/** Writes the settings that `applyChanges` cannot reach, stores them and restarts the controller. */
export async function restoreCliSettings(
  context: OperationContext,
  plan: RestorePlan,
  onProgress: (fraction: number) => void,
): Promise<CliRestoreResult> {
  const { link, model } = context;
  const { activeBanks } = await link.readStatus();
  // Saving stores the selected banks as the boot banks, so the pilot's are selected last.
  const commands = [
    ...listCommands(plan, model.apiVersion),
    `profile ${activeBanks.pid}`,
    `rateprofile ${activeBanks.rate}`,
  ];

  const dump = await runInCli(link, { shouldSave: true }, async () => {
    for (const [index, command] of commands.entries()) {
      await link.cli.runCliCommand(command);
      onProgress(index / commands.length);
    }
    const content = await readCliDump(link);
    const uid = content.controllerUid ?? model.controllerUid;
    if (uid === model.controllerUid) return content;
    throw new LinkError('wrongController', `Expected uid=${model.controllerUid}, found uid=${uid}`);
  });

  const dumpedCommands = new Set(dump.cliCommands.map((command) => command.toLowerCase()));
  const [restoredCommands, refusedCommands] = partition(plan.cliCommands, (command) =>
    dumpedCommands.has(command.toLowerCase()),
  );
  const [restoredChanges, refusedChanges] = partition(
    plan.cliChanges,
    (change) => dump.cliSettings[formatAddressId(change)] === change.newValue,
  );
  return {
    restoredChanges,
    restoredCommands,
    refusedCommands: [...refusedCommands, ...refusedChanges.map(formatSetCommand)],
  };
}
