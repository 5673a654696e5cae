import { createBackupContent } from '../../../test/support/createBackupContent';
import { createTestStorage, saveTestModel } from '../../../test/support/createTestStorage';
import { createByteSource } from '../../domain/byteSource';
import { listBackups, listForeignBackups, loadBackup } from '../../storage/backupRepository';
import { deleteModel } from '../deleteModel';
import { createBackupFile, importBackup } from './backupFiles';
import { storeBackup } from './takeBackup';

const FIRST_PAGE = { offset: 0, limit: 10 };

async function createModelContext() {
  const storage = await createTestStorage();
  return { ...storage, model: await saveTestModel(storage) };
}

test('an exported backup imports with its name, date and values', async () => {
  const context = await createModelContext();
  const name = `Sam's "best"; DROP TABLE backups`;
  const content = createBackupContent({ values: { 'roll_p_gain@3': 77 } });
  const backup = await storeBackup(context, content, { kind: 'manual', name, createdAtMs: 5000 });
  const file = createBackupFile(backup, 'json');

  const { id } = await importBackup(context, { ...createByteSource(file.bytes), name: file.name });

  expect(await loadBackup(context.database, id)).toEqual({ ...backup, id, kind: 'imported' });
});

test('a file that cannot be imported changes nothing', async () => {
  const context = await createModelContext();
  const file = { ...createByteSource(Uint8Array.of(0xff, 0xd8, 0xff)), name: 'photo.jpg' };

  await expect(importBackup(context, file)).rejects.toMatchObject({ code: 'backupFileForeign' });

  expect(await listBackups(context.database, context.model.id, FIRST_PAGE)).toEqual([]);
});

test("a model's name cannot put a path into the file name", () => {
  const createdAtMs = new Date(2027, 0, 4, 9, 30).getTime();
  const backup = { ...createBackupContent({ modelName: '../Räd: 700' }), name: '', createdAtMs };

  expect(createBackupFile(backup, 'dump').name).toBe('rad-700-2027-01-04-0930-dump-all.txt');
});

test("the list for Compare starts with each other model's newest backup", async () => {
  const context = await createModelContext();
  for (const [modelName, times] of Object.entries({ Often: [30, 40], Seldom: [10] })) {
    const otherContext = { ...context, model: await saveTestModel(context) };
    for (const createdAtMs of times) {
      const content = createBackupContent({ modelName });
      await storeBackup(otherContext, content, { kind: 'manual', createdAtMs });
    }
  }

  const backups = await listForeignBackups(context.database, context.model.id, FIRST_PAGE);

  expect(backups.map(({ createdAtMs }) => createdAtMs)).toEqual([40, 10, 30]);
});

test('deleting a model deletes the content of its backups', async () => {
  const context = await createModelContext();
  await storeBackup(context, createBackupContent(), { kind: 'manual' });

  await deleteModel(context, context.model.id);

  expect(await context.database.queryRows('SELECT backup_id FROM backup_contents')).toEqual([]);
});
