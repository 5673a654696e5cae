import type { Database, SqlExecutor } from './database';

export async function getDatabaseSize(database: SqlExecutor): Promise<number> {
  const [row] = await database.queryRows<{ sizeBytes: number }>(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count(), pragma_page_size()',
  );
  return row?.sizeBytes ?? 0;
}

/** Empties every table, including those that later migrations add. */
export async function deleteAllRows(database: Database): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const tables = await transaction.queryRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    await transaction.executeScript('PRAGMA defer_foreign_keys = ON');
    for (const { name } of tables) await transaction.executeScript(`DELETE FROM "${name}"`);
  });
  // VACUUM drops the free pages, which still hold the deleted content. It needs temporary storage,
  // and SQLite finds no temporary directory on some Android versions.
  await database.executeScript('PRAGMA temp_store = MEMORY; VACUUM');
}
