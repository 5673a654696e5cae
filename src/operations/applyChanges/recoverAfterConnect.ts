import { partition, uniqBy } from 'es-toolkit';
import type { SettingValues } from '../../domain/settings/settingValues';
import { formatAddressId } from '../../domain/settings/settingValues';
import { createSafetyRecordRepository } from '../../storage/safetyRecordRepository';
import type { WriteJournal } from '../../storage/writeJournalRepository';
import { deleteWriteJournal, listWriteJournals } from '../../storage/writeJournalRepository';
import type { OperationContext } from '../operationContext';
import type { InterruptedSave } from './applyResult';
import { listEffectiveChanges, replaceHistoryChanges } from './changeJournal';

/**
 * The first operation after every connect. Undoes what an earlier connection left on the
 * controller, and returns what became of an unfinished save.
 */
export async function recoverAfterConnect(
  context: OperationContext,
): Promise<InterruptedSave | null> {
  const { link, database, model } = context;
  await link.safety.recoverSafetyState(createSafetyRecordRepository(database));

  const journals = await listWriteJournals(database, model.id);
  if (journals.length === 0) return null;

  const changes = uniqBy(journals.flatMap((journal) => journal.changes).reverse(), formatAddressId);
  // The pilot has not asked for this read, so it must not select banks with the transmitter on.
  const values = await link.readSettings(changes, { priority: 'background' });
  await context.recordValues(values);
  for (const journal of journals) await closeJournal(context, journal, values);

  const [readChanges, unknownChanges] = partition(
    changes.reverse(),
    (change) => formatAddressId(change) in values,
  );
  const [inactiveChanges, activeChanges] = partition(
    readChanges,
    (change) => values[formatAddressId(change)] === change.oldValue,
  );
  if (activeChanges.length + unknownChanges.length === 0) {
    await link.safety.dismissWarning('unstoredWrites');
  }
  const isStored = journals.every((journal) => journal.isStored);
  return { activeChanges, inactiveChanges, unknownChanges, isStored, values };
}

/** Corrects the history entry. A journal with a bank that was not read waits for the next connect. */
function closeJournal(
  context: OperationContext,
  journal: WriteJournal,
  values: SettingValues,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const effectiveChanges = listEffectiveChanges(journal.changes, values);
    await replaceHistoryChanges(transaction, context, journal, effectiveChanges);
    if (journal.changes.every((change) => formatAddressId(change) in values)) {
      await deleteWriteJournal(transaction, journal.id);
    }
  });
}
