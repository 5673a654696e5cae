import { partition } from 'es-toolkit';
import { findCliOnlyScope } from '../../domain/backup/cli/cliOnlyDefaults';
import type { CliChange } from '../../domain/backup/restore/planCliRestore';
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

/** The board refuses a longer command. */
const MAX_COMMAND_LENGTH = 160;

function formatSetCommand({ key, newValue }: CliChange): string {
  return `set ${key} = ${newValue}`;
}

function listCommands({ model }: OperationContext, plan: RestorePlan): string[] {
  const setCommands = plan.cliChanges.flatMap((change) => {
    if (change.bank === null) return [formatSetCommand(change)];
    const isRateSetting = findCliOnlyScope(change.key, model.apiVersion) === 'rate';
    return [
      `${isRateSetting ? 'rateprofile' : 'profile'} ${change.bank}`,
      formatSetCommand(change),
    ];
  });
  return [...plan.cliCommands, ...setCommands].filter((line) => line.length <= MAX_COMMAND_LENGTH);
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
    ...listCommands(context, plan),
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
