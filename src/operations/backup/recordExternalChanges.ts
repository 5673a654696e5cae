import { diffValues, mergeChanges, type SettingValues } from '../../domain/settings/settingValues';
import type { SqlExecutor } from '../../storage/database';
import { listHistoryEntriesSince, saveHistoryEntry } from '../../storage/historyRepository';
import { findValueCheckpoint, saveValueCheckpoint } from '../../storage/valueCheckpointRepository';
import type { Model } from '../../domain/model';
import type { ModelContext } from '../operationContext';

/** What the controller holds if only the app has changed it. Empty after a firmware change. */
async function loadExpectedValues(database: SqlExecutor, model: Model): Promise<SettingValues> {
  const checkpoint = await findValueCheckpoint(database, model.id);
  if (checkpoint?.apiVersion !== model.apiVersion) return {};
  const entries = await listHistoryEntriesSince(database, model.id, checkpoint.readAtMs);
  return mergeChanges(
    checkpoint.values,
    entries.flatMap((entry) => entry.changes),
  );
}

/**
 * Adds a history entry for the values that differ from what the history implies. `readAtMs` is
 * the time at which the read of `values` began.
 */
export function recordExternalChanges(
  context: ModelContext,
  values: SettingValues,
  readAtMs: number,
): Promise<void> {
  const { id: modelId, apiVersion } = context.model;
  return context.database.runTransaction(async (transaction) => {
    const expectedValues = await loadExpectedValues(transaction, context.model);
    const changes = diffValues(expectedValues, values);
    if (changes.length > 0) {
      await saveHistoryEntry(transaction, {
        id: context.createId(),
        modelId,
        source: 'external',
        apiVersion,
        changes,
        createdAtMs: readAtMs,
      });
    }
    await saveValueCheckpoint(transaction, modelId, {
      apiVersion,
      values: { ...expectedValues, ...values },
      readAtMs,
    });
  });
}
