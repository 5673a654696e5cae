import { once } from 'es-toolkit';
import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { runAsync } from '../../src/domain/runAsync';
import type { SqlConnection, SqlValue } from '../../src/storage/database';

const loadSqlJs = once(() => initSqlJs());

export function createSqlJsConnection(database: SqlJsDatabase): SqlConnection {
  function readRows(sql: string, parameters: readonly SqlValue[]): unknown[] {
    const statement = database.prepare(sql, [...parameters]);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    executeScript: (sql) => runAsync(() => void database.exec(sql)),
    executeStatement: (sql, parameters = []) => runAsync(() => void readRows(sql, parameters)),
    queryRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      runAsync(() => readRows(sql, parameters) as Row[]),
    closeDatabase: () => runAsync(() => database.close()),
  };
}

/** Opens an in-memory SQLite database: empty, or a copy of `fileBytes`. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlConnection> {
  const { Database } = await loadSqlJs();
  return createSqlJsConnection(new Database(fileBytes));
}
