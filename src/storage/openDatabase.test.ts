import { openSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { migrateDatabase } from './migrations';
import { createDatabase, openDatabase } from './openDatabase';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';

async function createNotesDatabase() {
  const database = createDatabase(await openSqlJsConnection());
  await migrateDatabase(database, [CREATE_NOTES]);
  return database;
}

test('a later migration keeps the stored rows', async () => {
  const database = await createNotesDatabase();
  await database.executeStatement('INSERT INTO notes VALUES (?)', ['kept']);

  await migrateDatabase(database, [CREATE_NOTES, 'ALTER TABLE notes ADD rank INTEGER DEFAULT 7']);

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 7 }]);
});

test('a failed migration leaves the previous version', async () => {
  const database = await createNotesDatabase();

  const migration = migrateDatabase(database, [CREATE_NOTES, 'DROP TABLE notes; INVALID SQL']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await database.queryRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
  expect(await database.queryRows('SELECT * FROM notes')).toEqual([]);
});

test('a database from a newer release is refused', async () => {
  const connection = await openSqlJsConnection();
  await connection.executeScript('PRAGMA user_version = 999');

  await expect(openDatabase(connection)).rejects.toMatchObject({ code: 'databaseTooNew' });
});

test('a rollback does not undo a statement that was issued during the transaction', async () => {
  const database = await createNotesDatabase();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.executeStatement("INSERT INTO notes VALUES ('rolled back')");
      throw new Error('Injected failure');
    }),
    database.executeStatement("INSERT INTO notes VALUES ('unrelated')"),
  ]);

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'unrelated' }]);
});
