import type { HistoryEntry } from '../domain/history';
import type { SettingChange } from '../domain/settings/settingValues';
import type { PageRange, SqlExecutor } from './database';

type HistoryRow = Omit<HistoryEntry, 'changes' | 'cli'> & {
  changesJson: string;
  cliJson: string | null;
};

const SELECT_ENTRIES = `
  SELECT id, model_id AS modelId, source, api_version AS apiVersion,
    changes_json AS changesJson, cli_json AS cliJson, created_at_ms AS createdAtMs
  FROM history_entries`;

function parseHistoryRow({ changesJson, cliJson, ...columns }: HistoryRow): HistoryEntry {
  return {
    ...columns,
    changes: JSON.parse(changesJson) as SettingChange[],
    cli: cliJson === null ? undefined : (JSON.parse(cliJson) as HistoryEntry['cli']),
  };
}

/** Saving an existing id again replaces its changes. */
export function saveHistoryEntry(database: SqlExecutor, entry: HistoryEntry): Promise<void> {
  return database.executeStatement(
    `INSERT INTO history_entries VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET changes_json = excluded.changes_json`,
    [
      entry.id,
      entry.modelId,
      entry.source,
      entry.apiVersion,
      JSON.stringify(entry.changes),
      entry.cli ? JSON.stringify(entry.cli) : null,
      entry.createdAtMs,
    ],
  );
}

/** The newest entry comes first. */
export async function listHistoryEntries(
  database: SqlExecutor,
  modelId: string,
  page: PageRange,
): Promise<HistoryEntry[]> {
  const rows = await database.queryRows<HistoryRow>(
    `${SELECT_ENTRIES} WHERE model_id = ? ORDER BY created_at_ms DESC, rowid DESC LIMIT ? OFFSET ?`,
    [modelId, page.limit, page.offset],
  );
  return rows.map(parseHistoryRow);
}

/** The oldest entry comes first. */
export async function listHistoryEntriesSince(
  database: SqlExecutor,
  modelId: string,
  sinceMs: number,
): Promise<HistoryEntry[]> {
  const rows = await database.queryRows<HistoryRow>(
    `${SELECT_ENTRIES} WHERE model_id = ? AND created_at_ms >= ? ORDER BY created_at_ms, rowid`,
    [modelId, sinceMs],
  );
  return rows.map(parseHistoryRow);
}

export async function findHistoryEntry(
  database: SqlExecutor,
  entryId: string,
): Promise<HistoryEntry | undefined> {
  const [row] = await database.queryRows<HistoryRow>(`${SELECT_ENTRIES} WHERE id = ?`, [entryId]);
  return row && parseHistoryRow(row);
}

export function deleteHistoryEntry(database: SqlExecutor, entryId: string): Promise<void> {
  return database.executeStatement('DELETE FROM history_entries WHERE id = ?', [entryId]);
}
