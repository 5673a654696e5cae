import { createTestStorage, saveTestModel } from '../../test/support/createTestStorage';
import { getModelDirectory } from '../storage/fileStore';
import { deleteModel } from './deleteModel';

test("deletes the model's files and keeps another model's", async () => {
  const storage = await createTestStorage();
  const models = [await saveTestModel(storage), await saveTestModel(storage)];
  const paths = models.map((model) => `${getModelDirectory(model.id)}/flight.bbl`);
  for (const path of paths) await storage.files.writeRange(path, 0, new Uint8Array(3));

  await deleteModel(storage, models[0].id);

  expect(await Promise.all(paths.map(storage.files.getFileSize))).toEqual([null, 3]);
});

test('every table that refers to a model releases it on deletion', async () => {
  const { database } = await createTestStorage();

  const blockingKeys = await database.queryRows(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name)
     WHERE on_delete NOT IN ('CASCADE', 'SET NULL')`,
  );

  expect(blockingKeys).toEqual([]);
});
