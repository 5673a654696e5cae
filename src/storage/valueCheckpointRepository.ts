import type { ApiVersion } from '../domain/apiVersion';
import type { SettingValues } from '../domain/settings/settingValues';
import type { SqlExecutor } from './database';

/** The values up to which the history is known to be complete. */
export interface ValueCheckpoint {
  readonly apiVersion: ApiVersion;
  readonly values: SettingValues;
  readonly readAtMs: number;
}

export function saveValueCheckpoint(
  database: SqlExecutor,
  modelId: string,
  { apiVersion, values, readAtMs }: ValueCheckpoint,
): Promise<void> {
  return database.executeStatement('INSERT OR REPLACE INTO value_checkpoints VALUES (?, ?, ?, ?)', [
    modelId,
    apiVersion,
    JSON.stringify(values),
    readAtMs,
  ]);
}

export async function findValueCheckpoint(
  database: SqlExecutor,
  modelId: string,
): Promise<ValueCheckpoint | undefined> {
  const [row] = await database.queryRows<Omit<ValueCheckpoint, 'values'> & { valuesJson: string }>(
    `SELECT api_version AS apiVersion, values_json AS valuesJson, read_at_ms AS readAtMs
     FROM value_checkpoints WHERE model_id = ?`,
    [modelId],
  );
  if (!row) return undefined;
  const { valuesJson, ...columns } = row;
  return { ...columns, values: JSON.parse(valuesJson) as SettingValues };
}
