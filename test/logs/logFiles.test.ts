import { isWhollyDownloaded } from '../../src/domain/blackbox/storedLog';
import { importLogFile, removeLog, shareLog } from '../../src/state/logs/logActions';
import { deleteSavedModel } from '../../src/state/phone/savedModels';
import { closeWorkspace } from '../../src/state/session/workspace';
import { connectWithFlash, createLogFile, createShortLog, joinLogs } from './logFixtures';

const logBytes = createShortLog(5);

async function connectAndImport(fileBytes: Uint8Array, flashBytes = new Uint8Array()) {
  const model = await connectWithFlash(flashBytes);
  await model.searchLogs();
  const importBytes = (bytes) =>
    model.runUntilSettled(importLogFile(model.openModel, createLogFile(bytes)));
  await importBytes(fileBytes);
  return { ...model, importBytes, logs: model.getState().logs };
}

test('imports each log of a file as a flight', async () => {
  const { logs } = await connectAndImport(joinLogs(logBytes, createShortLog(6, 8)));

  expect(logs.map(({ durationMs }) => Math.round(durationMs / 1000))).toEqual([8, 20]);
});

test('importing a file again adds nothing', async () => {
  const { importBytes, getState } = await connectAndImport(logBytes);

  expect(await importBytes(logBytes)).toBe(0);
  expect(getState().logs).toHaveLength(1);
});

test('an imported log completes the same flight of the controller', async () => {
  const { logs } = await connectAndImport(logBytes, logBytes);

  expect(logs.map(isWhollyDownloaded)).toEqual([true]);
});

test('a cut-off file of a listed flight does not count as the whole flight', async () => {
  const { logs } = await connectAndImport(logBytes.subarray(0, logBytes.length / 2), logBytes);

  expect(logs.map(isWhollyDownloaded)).toEqual([false]);
});

test('refuses a file that is no log', async () => {
  const { importBytes } = await connectAndImport(logBytes);

  await expect(importBytes(Buffer.from('Shopping list'))).rejects.toMatchObject({
    code: 'notALog',
  });
});

test('shares the bytes of the log under the name of the model', async () => {
  const { app, openModel, phone, logs } = await connectAndImport(logBytes);

  await shareLog(app.services, openModel, logs[0]);

  expect(phone.sharedFiles[0].name).toBe('red-700-flight-1.bbl');
  expect(Buffer.from(phone.sharedFiles[0].bytes).equals(logBytes)).toBe(true);
});

test('deleting an imported flight removes it and its file', async () => {
  const { openModel, runUntilSettled, getState, logs } = await connectAndImport(logBytes);

  await runUntilSettled(removeLog(openModel, logs[0]));

  expect(getState().logs).toEqual([]);
  expect(await openModel.files.getTotalSize()).toBe(0);
});

test('a deleted flight stays listed while the controller holds it', async () => {
  const { openModel, runUntilSettled, getState, logs } = await connectAndImport(logBytes, logBytes);

  await runUntilSettled(removeLog(openModel, logs[0]));

  expect(getState().logs).toMatchObject([{ flightNumber: 1, downloadedRanges: [] }]);
});

test('deleting the model deletes its logs and their files', async () => {
  const { app, openModel, runUntilSettled } = await connectAndImport(logBytes);
  await runUntilSettled(closeWorkspace(app));

  await deleteSavedModel(app, openModel.model.id);

  expect(await app.storage.files.getTotalSize()).toBe(0);
  expect(await app.storage.database.queryRows('SELECT id FROM logs')).toEqual([]);
});
