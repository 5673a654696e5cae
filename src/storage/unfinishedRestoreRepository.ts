import type { BackupContent } from '../domain/backup/backup';
import type { SqlExecutor } from './database';

/** Recorded before a restore writes anything, and deleted once its result is known. */
export interface UnfinishedRestore {
  /** The configuration that finishing restores. */
  readonly target: BackupContent;
  /** The configuration that rolling back restores. */
  readonly previous: BackupContent;
}

export function saveUnfinishedRestore(
  database: SqlExecutor,
  modelId: string,
  { target, previous }: UnfinishedRestore,
): Promise<void> {
  return database.executeStatement('INSERT OR REPLACE INTO unfinished_restores VALUES (?, ?, ?)', [
    modelId,
    JSON.stringify(target),
    JSON.stringify(previous),
  ]);
}

export async function findUnfinishedRestore(
  database: SqlExecutor,
  modelId: string,
): Promise<UnfinishedRestore | undefined> {
  const [row] = await database.queryRows<{ targetJson: string; previousJson: string }>(
    `SELECT target_json AS targetJson, previous_json AS previousJson
     FROM unfinished_restores WHERE model_id = ?`,
    [modelId],
  );
  return (
    row && {
      target: JSON.parse(row.targetJson) as BackupContent,
      previous: JSON.parse(row.previousJson) as BackupContent,
    }
  );
}

export function deleteUnfinishedRestore(database: SqlExecutor, modelId: string): Promise<void> {
  return database.executeStatement('DELETE FROM unfinished_restores WHERE model_id = ?', [modelId]);
}
