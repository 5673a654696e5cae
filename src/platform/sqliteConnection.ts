import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../storage/database';

const DATABASE_NAMES = { disk: 'swashlink.db', memory: ':memory:' };

export async function openSqliteConnection(location: 'disk' | 'memory'): Promise<SqlConnection> {
  // expo-sqlite shares connections by name, which would make all demos share one database.
  const database = await openDatabaseAsync(DATABASE_NAMES[location], { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters = []) {
      await database.runAsync(sql, [...parameters]);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    closeDatabase: () => database.closeAsync(),
  };
}
