import { connectAppState } from '../../../test/support/connectAppState';
import { deleteAllData, measureStorage } from './phoneData';
import { updatePreferences } from './preferences';

/** A model with a backup, a log file, a preference and a running hold. */
async function createUsedPhone() {
  const context = await connectAppState();
  const { app, openModel, link, runUntilSettled } = context;
  await updatePreferences(app, { themeMode: 'light' });
  await app.storage.files.writeRange(`models/${openModel.model.id}/log`, 0, new Uint8Array(5000));
  await runUntilSettled(link.hold(5));
  return context;
}

async function listNonEmptyTables({ storage: { database } }) {
  const tables = await database.queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const names = [];
  for (const { name } of tables) {
    if ((await database.queryRows(`SELECT 1 FROM ${name}`)).length > 0) names.push(name);
  }
  return names;
}

test('deleting all data empties every table', async () => {
  const { app, runUntilSettled, clock } = await createUsedPhone();
  const tablesBefore = await listNonEmptyTables(app);

  await runUntilSettled(deleteAllData(app));
  await clock.advanceBy(10_000);

  expect(tablesBefore).toEqual(
    expect.arrayContaining(['backups', 'preferences', 'safety_records']),
  );
  expect(await listNonEmptyTables(app)).toEqual([]);
});

test('deleting all data removes the logs and the temporary files', async () => {
  const { app, runUntilSettled } = await createUsedPhone();
  const deleteTemporaryFiles = jest.spyOn(app.services, 'deleteTemporaryFiles');

  await runUntilSettled(deleteAllData(app));

  expect(await app.storage.files.getTotalSize()).toBe(0);
  expect(deleteTemporaryFiles).toHaveBeenCalled();
});

test('deleting all data releases a running hold first', async () => {
  const { app, runUntilSettled, simulator } = await createUsedPhone();

  await runUntilSettled(deleteAllData(app));

  expect(simulator.hasOverride()).toBe(false);
});

test('the storage used includes the database, which shrinks on deletion', async () => {
  const { app, runUntilSettled } = await createUsedPhone();
  const usageBefore = await measureStorage(app);

  await runUntilSettled(deleteAllData(app));

  expect(usageBefore.fileBytes).toBe(5000);
  expect((await measureStorage(app)).databaseBytes).toBeLessThan(usageBefore.databaseBytes);
});
