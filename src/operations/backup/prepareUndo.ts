import { planUndo, type UndoPlan } from '../../domain/backup/planUndo';
import type { HistoryEntry } from '../../domain/history';
import { listHistoryEntriesSince } from '../../storage/historyRepository';
import type { OperationContext } from '../operationContext';

/** Reads the entry's settings afresh, and returns the changes that take them back. */
export async function prepareUndo(
  context: OperationContext,
  entry: HistoryEntry,
): Promise<UndoPlan> {
  const { database, link, model } = context;
  if (entry.apiVersion !== model.apiVersion) {
    throw new Error(`Cannot undo apiVersion=${entry.apiVersion} on apiVersion=${model.apiVersion}`);
  }
  const currentValues = await link.readSettings(entry.changes);
  await context.recordValues(currentValues);

  const entries = await listHistoryEntriesSince(database, model.id, entry.createdAtMs);
  const laterEntries = entries.slice(entries.findIndex(({ id }) => id === entry.id) + 1);
  return planUndo(entry, laterEntries, currentValues);
}
