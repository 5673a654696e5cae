import type { AddressId, SettingValue, SettingValues } from '../domain/settings/settingValues';
import type { SqlExecutor } from './database';

export interface StoredValues {
  readonly values: SettingValues;
  /** When each value was last read from the controller. */
  readonly readTimesMs: Readonly<Record<AddressId, number>>;
}

export async function loadSettingValues(
  database: SqlExecutor,
  modelId: string,
): Promise<StoredValues> {
  const rows = await database.queryRows<{ id: AddressId; value: SettingValue; timeMs: number }>(
    'SELECT address_id AS id, value, read_at_ms AS timeMs FROM setting_values WHERE model_id = ?',
    [modelId],
  );
  return {
    values: Object.fromEntries(rows.map((row) => [row.id, row.value])),
    readTimesMs: Object.fromEntries(rows.map((row) => [row.id, row.timeMs])),
  };
}

export function saveSettingValues(
  database: SqlExecutor,
  modelId: string,
  values: SettingValues,
  readAtMs: number,
): Promise<void> {
  return database.executeStatement(
    'INSERT OR REPLACE INTO setting_values SELECT ?, key, value, ? FROM json_each(?)',
    [modelId, readAtMs, JSON.stringify(values)],
  );
}

export function deleteSettingValues(database: SqlExecutor, modelId: string): Promise<void> {
  return database.executeStatement('DELETE FROM setting_values WHERE model_id = ?', [modelId]);
}
