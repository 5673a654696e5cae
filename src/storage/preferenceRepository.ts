import { preferencesSchema, type Preferences } from '../domain/preferences';
import type { SqlExecutor } from './database';

export async function loadPreferences(database: SqlExecutor): Promise<Preferences> {
  const rows = await database.queryRows<{ name: string; valueJson: string }>(
    'SELECT name, value_json AS valueJson FROM preferences',
  );
  const entries = rows.map((row) => [row.name, JSON.parse(row.valueJson) as unknown]);
  return preferencesSchema.parse(Object.fromEntries(entries));
}

export async function savePreferences(
  database: SqlExecutor,
  changes: Partial<Preferences>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await database.executeStatement('INSERT OR REPLACE INTO preferences VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
