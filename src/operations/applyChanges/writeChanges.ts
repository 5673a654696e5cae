import type { SettingChange } from '../../domain/settings/settingValues';
import type { OperationContext } from '../operationContext';
import { expectCodedError, runStorageTask } from './applyError';
import type { ApplyResult } from './applyResult';
import type { ChangeJournal } from './changeJournal';
import { getChangeResult, isRestartNeeded, listOtherChanges } from './changeResults';
import { assertSameMeaning, assertWithinLimits } from './validateChanges';

export interface WriteOutcome {
  readonly result: ApplyResult;
  /** The sequence ran to its end, though single changes can still be mismatches. */
  readonly isComplete: boolean;
}

/** One write sequence of validated changes: journal, write, store, read back, record. */
export async function writeChanges(
  context: OperationContext,
  journal: ChangeJournal,
  changes: readonly SettingChange[],
  onProgress: (fraction: number) => void,
): Promise<WriteOutcome> {
  const { apiVersion, controllerUid } = context.model;
  const report = await context.link.writeSettings(changes, {
    expectedUid: controllerUid,
    onProgress,
    async onPrepared(oldValues, writes) {
      assertSameMeaning(changes, journal.baseValues, oldValues);
      assertWithinLimits(changes, oldValues, apiVersion, journal.source);
      await journal.recordIntent(changes, oldValues, writes);
    },
  });

  let storageError = null;
  try {
    await journal.recordReport(changes, report);
    await runStorageTask(() => context.recordValues(report.newValues));
  } catch (error) {
    storageError = expectCodedError(error);
  }

  const changeResults = changes.map((change) => getChangeResult(change, report));
  return {
    isComplete: report.isReadBack && storageError === null,
    result: {
      changeResults,
      otherChanges: listOtherChanges(changes, report.oldValues, report.newValues),
      values: report.newValues,
      needsRestart: isRestartNeeded(changeResults, apiVersion),
      historyEntryId: journal.historyEntryId,
      error: report.error ?? storageError,
    },
  };
}
