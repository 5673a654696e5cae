import type { ChangeSource } from '../domain/history';
import type { SettingChange } from '../domain/settings/settingValues';
import type { SqlExecutor } from './database';

/** One write request. The payloads are hexadecimal. */
export interface JournalPayload {
  readonly writeId: number;
  readonly bank: number | null;
  readonly oldPayload: string;
  readonly newPayload: string;
}

/** A save whose result is not known yet. It has the id of its history entry. */
export interface WriteJournal {
  readonly id: string;
  readonly modelId: string;
  readonly source: ChangeSource;
  readonly changes: readonly SettingChange[];
  readonly payloads: readonly JournalPayload[];
  /** The controller acknowledged the store. */
  readonly isStored: boolean;
  readonly createdAtMs: number;
}

type JournalRow = Omit<WriteJournal, 'changes' | 'payloads' | 'isStored'> & {
  changesJson: string;
  payloadsJson: string;
  isStored: number;
};

export function saveWriteJournal(database: SqlExecutor, journal: WriteJournal): Promise<void> {
  return database.executeStatement(
    'INSERT OR REPLACE INTO write_journals VALUES (?, ?, ?, ?, ?, ?, ?)',
    [
      journal.id,
      journal.modelId,
      journal.source,
      JSON.stringify(journal.changes),
      JSON.stringify(journal.payloads),
      Number(journal.isStored),
      journal.createdAtMs,
    ],
  );
}

/** The oldest journal comes first. */
export async function listWriteJournals(
  database: SqlExecutor,
  modelId: string,
): Promise<WriteJournal[]> {
  const rows = await database.queryRows<JournalRow>(
    `SELECT id, model_id AS modelId, source, changes_json AS changesJson,
       payloads_json AS payloadsJson, is_stored AS isStored, created_at_ms AS createdAtMs
     FROM write_journals WHERE model_id = ? ORDER BY created_at_ms, rowid`,
    [modelId],
  );
  return rows.map(({ changesJson, payloadsJson, isStored, ...columns }) => ({
    ...columns,
    changes: JSON.parse(changesJson) as SettingChange[],
    payloads: JSON.parse(payloadsJson) as JournalPayload[],
    isStored: isStored === 1,
  }));
}

export function deleteWriteJournal(database: SqlExecutor, journalId: string): Promise<void> {
  return database.executeStatement('DELETE FROM write_journals WHERE id = ?', [journalId]);
}

export function deleteModelWriteJournals(database: SqlExecutor, modelId: string): Promise<void> {
  return database.executeStatement('DELETE FROM write_journals WHERE model_id = ?', [modelId]);
}
