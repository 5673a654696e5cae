import { isPartialBackup, type BackupContent } from '../../domain/backup/backup';
import { countCliChanges, listPlannedChanges } from '../../domain/backup/restore/planRestore';
import type { RestorePlan } from '../../domain/backup/restore/planRestore';
import { formatAddressId, mergeChanges } from '../../domain/settings/settingValues';
import type { SettingChange } from '../../domain/settings/settingValues';
import { saveHistoryEntry } from '../../storage/historyRepository';
import {
  deleteUnfinishedRestore,
  findUnfinishedRestore,
  saveUnfinishedRestore,
} from '../../storage/unfinishedRestoreRepository';
import { applyChanges } from '../applyChanges/applyChanges';
import type { ApplyProgress, ChangeResult } from '../applyChanges/applyResult';
import type { OperationContext } from '../operationContext';
import { restoreCliSettings, type CliRestoreResult } from './restoreCliSettings';
import { storeBackup } from './takeBackup';

export interface RestoreRequest {
  /** Without the groups that the pilot left out. */
  readonly plan: RestorePlan;
  /** The read that the plan was made from. */
  readonly current: BackupContent;
  /** Finishes or rolls back an unfinished restore, whose record stays until this one ends. */
  readonly isRecovery?: boolean;
  readonly onProgress?: (progress: ApplyProgress) => void;
}

export interface RestoreResult {
  readonly changeResults: readonly ChangeResult[];
  /** Values that the firmware changed by itself. */
  readonly otherChanges: readonly SettingChange[];
  readonly cli: CliRestoreResult;
  /** Something may have been written, and the rest was not confirmed. */
  readonly isUnfinished: boolean;
  /** What stopped the restore, or else the first refusal. Null if there was neither. */
  readonly error: unknown;
}

const NO_CLI_RESULT = { restoredChanges: [], restoredCommands: [], refusedCommands: [] };

function getTargetContent({ plan, current }: RestoreRequest): BackupContent {
  const cliEntries = plan.cliChanges.map(
    (change) => [formatAddressId(change), change.newValue] as const,
  );
  return {
    ...current,
    gaps: countCliChanges(plan) > 0 ? [] : ['cliSettings'],
    values: mergeChanges(current.values, listPlannedChanges(plan)),
    cliSettings: Object.fromEntries(cliEntries),
    cliCommands: plan.cliCommands,
  };
}

/** Returns true if an earlier restore is still unfinished. */
async function recordRestore(context: OperationContext, request: RestoreRequest) {
  const { database, model } = context;
  const earlierRestore = await findUnfinishedRestore(database, model.id);
  if (earlierRestore && request.isRecovery) return true;
  await storeBackup(context, request.current, { kind: 'beforeRestore' });
  await saveUnfinishedRestore(database, model.id, {
    target: getTargetContent(request),
    previous: earlierRestore?.previous ?? request.current,
  });
  return earlierRestore !== undefined;
}

/** `applyChanges` records the other settings in an entry of its own. */
async function recordCliHistory(
  context: OperationContext,
  { restoredChanges: changes, restoredCommands: commands }: CliRestoreResult,
): Promise<void> {
  if (changes.length + commands.length === 0) return;
  await saveHistoryEntry(context.database, {
    id: context.createId(),
    modelId: context.model.id,
    source: 'restore',
    apiVersion: context.model.apiVersion,
    changes: [],
    cli: { changes, commands },
    createdAtMs: Math.round(context.clock.getTimeMs()),
  });
}

/** The CLI goes first: its pins decide which servos and motors exist. */
async function writePlan(
  context: OperationContext,
  { plan, onProgress }: RestoreRequest,
): Promise<RestoreResult & { readonly hasWritten: boolean }> {
  const changes = listPlannedChanges(plan);
  const usesCli = countCliChanges(plan) > 0;
  const cliShare = usesCli ? 0.5 : 0;

  let cli: CliRestoreResult = NO_CLI_RESULT;
  try {
    if (usesCli) {
      cli = await restoreCliSettings(context, plan, (fraction) =>
        onProgress?.({ stage: 'writing', fraction: fraction * cliShare }),
      );
    }
  } catch (error) {
    const changeResults = changes.map(
      (change) => ({ change, state: 'dirty', actualValue: null }) as const,
    );
    return { changeResults, otherChanges: [], cli, isUnfinished: true, hasWritten: true, error };
  }
  await recordCliHistory(context, cli);

  const { changeResults, otherChanges, historyEntryId, needsRestart, error } = await applyChanges(
    context,
    {
      changes,
      source: 'restore',
      shouldRestart: true,
      onProgress: ({ stage, fraction }) =>
        onProgress?.({ stage, fraction: cliShare + fraction * (1 - cliShare) }),
    },
  );
  const isInterrupted =
    error !== null && (needsRestart || changeResults.some(({ state }) => state === 'dirty'));
  const hasWritten = usesCli || historyEntryId !== null;
  return { changeResults, otherChanges, cli, isUnfinished: isInterrupted, hasWritten, error };
}

/** Stores the safety backup, then writes the plan. Rejects only if the phone's storage fails. */
export async function runRestore(
  context: OperationContext,
  request: RestoreRequest,
): Promise<RestoreResult> {
  if (isPartialBackup(request.current)) {
    throw new Error(`The safety backup must be whole, but has gaps=${request.current.gaps.join()}`);
  }
  const wasUnfinished = await recordRestore(context, request);
  const { hasWritten, ...result } = await writePlan(context, request);
  const isUnfinished = hasWritten ? result.isUnfinished : wasUnfinished && result.error !== null;
  if (!isUnfinished) await deleteUnfinishedRestore(context.database, context.model.id);
  return { ...result, isUnfinished };
}
