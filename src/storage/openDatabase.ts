import { Mutex } from 'async-mutex';
import type { Database, SqlConnection, SqlExecutor } from './database';
import { migrateDatabase } from './migrations';

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Serialises all access, so that no unrelated statement joins an open transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    executeScript: (sql) => mutex.runExclusive(() => connection.executeScript(sql)),
    executeStatement: (sql, parameters) =>
      mutex.runExclusive(() => connection.executeStatement(sql, parameters)),
    queryRows: (sql, parameters) => mutex.runExclusive(() => connection.queryRows(sql, parameters)),
    runTransaction: (task) => mutex.runExclusive(() => runInTransaction(connection, task)),
    closeDatabase: () => mutex.runExclusive(() => connection.closeDatabase()),
  };
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const database = createDatabase(connection);
  await database.executeScript('PRAGMA foreign_keys = ON');
  await migrateDatabase(database);
  return database;
}
