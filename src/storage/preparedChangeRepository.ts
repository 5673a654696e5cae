import type { PreparedChange } from '../domain/prepare/preparedChange';
import type { SqlExecutor } from './database';

export async function loadPreparedChanges(
  database: SqlExecutor,
  modelId: string,
): Promise<PreparedChange[]> {
  const [row] = await database.queryRows<{ changesJson: string }>(
    'SELECT changes_json AS changesJson FROM prepared_changes WHERE model_id = ?',
    [modelId],
  );
  return row ? (JSON.parse(row.changesJson) as PreparedChange[]) : [];
}

export function replacePreparedChanges(
  database: SqlExecutor,
  modelId: string,
  changes: readonly PreparedChange[],
): Promise<void> {
  return database.executeStatement('INSERT OR REPLACE INTO prepared_changes VALUES (?, ?)', [
    modelId,
    JSON.stringify(changes),
  ]);
}
