import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openSqlJsConnection } from '../dev/fakes/sqlJsConnection';
import { getSafetyWarnings } from '../src/domain/safetyRecord';
import { listBackups, loadBackup } from '../src/storage/backupRepository';
import { listKnownDevices } from '../src/storage/deviceRepository';
import { findFilterSuggestion } from '../src/storage/filterSuggestionRepository';
import { listFlightNotes } from '../src/storage/flightNoteRepository';
import { listHistoryEntries } from '../src/storage/historyRepository';
import { listStoredLogs } from '../src/storage/logRepository';
import { listModels } from '../src/storage/modelRepository';
import { openDatabase } from '../src/storage/openDatabase';
import { loadPendingEdits } from '../src/storage/pendingEditRepository';
import { loadPreferences } from '../src/storage/preferenceRepository';
import { loadPreparedChanges } from '../src/storage/preparedChangeRepository';
import { createSafetyRecordRepository } from '../src/storage/safetyRecordRepository';
import { loadSettingValues } from '../src/storage/settingValueRepository';
import { listTuningTrials } from '../src/storage/tuningTrialRepository';
import { findUnfinishedRestore } from '../src/storage/unfinishedRestoreRepository';
import { findValueCheckpoint } from '../src/storage/valueCheckpointRepository';
import { findWizardProgress } from '../src/storage/wizardProgressRepository';
import { listWriteJournals } from '../src/storage/writeJournalRepository';

const FIXTURE_PATH = path.join(__dirname, 'fixtures/database-version-1.sql');
const FIRST_PAGE = { offset: 0, limit: 10 };

let database;
let model;

function listColumns(openedDatabase) {
  return openedDatabase.queryRows(
    `SELECT tables.name AS tableName, columns.* FROM sqlite_schema AS tables,
     pragma_table_info(tables.name) AS columns ORDER BY tableName, cid`,
  );
}

describe('a database of version 1', () => {
  beforeAll(async () => {
    const connection = await openSqlJsConnection();
    await connection.executeScript(readFileSync(FIXTURE_PATH, 'utf8'));
    database = await openDatabase(connection);
    [model] = await listModels(database);
  });

  test('migrates to the schema of a new database', async () => {
    const newDatabase = await openDatabase(await openSqlJsConnection());

    expect(await listColumns(database)).toEqual(await listColumns(newDatabase));
  });

  test('keeps its model', () => {
    expect(model).toMatchObject({ name: 'Red 700', apiVersion: '12.9', isDemo: false });
  });

  test.each([
    ['preferences', loadPreferences, { themeMode: 'light' }],
    ['boards', listKnownDevices, [{ role: 'receiver' }]],
    ['values', loadSettingValues, { values: { name: 'Red 700', 'roll_srate@1': 26 } }],
    ['edits', loadPendingEdits, [{ key: 'roll_p_gain', bank: 1, newValue: 58, state: 'dirty' }]],
    ['prepared changes', loadPreparedChanges, [{ key: 'roll_srate', newValue: 25 }]],
    ['checkpoint', findValueCheckpoint, { values: { 'yaw_p_gain@0': 110 } }],
    ['unfinished restore', findUnfinishedRestore, { target: { values: { gov_mode: 3 } } }],
    ['unfinished save', listWriteJournals, [{ isStored: false, changes: [{ newValue: 62 }] }]],
    ['logs', listStoredLogs, [{ flightNumber: 1 }]],
    ['wizard progress', findWizardProgress, { questionId: 'start' }],
    ['tuning trials', listTuningTrials, [{ symptomId: 'tailWags', state: 'awaitingFlight' }]],
  ])('keeps its %s', async (_name, loadRecords, expectedRecords) => {
    expect(await loadRecords(database, model.id)).toMatchObject(expectedRecords);
  });

  test('keeps its history', async () => {
    expect(await listHistoryEntries(database, model.id, FIRST_PAGE)).toMatchObject([
      { source: 'save', changes: [{ key: 'roll_p_gain', oldValue: 60, newValue: 62 }] },
      { source: 'tuning', changes: [{ key: 'yaw_p_gain', oldValue: 110, newValue: 99 }] },
    ]);
  });

  test('keeps its backup', async () => {
    const [{ id }] = await listBackups(database, model.id, FIRST_PAGE);

    expect(await loadBackup(database, id)).toMatchObject({
      kind: 'automatic',
      values: { 'servo.1.mid': 1512, 'roll_p_gain@1': 55 },
    });
  });

  test("keeps a flight's note", async () => {
    const notes = Object.values(await listFlightNotes(database, model.id));

    expect(notes).toEqual([{ text: "Calm air, didn't wag", isGood: true }]);
  });

  test("keeps a flight's filter suggestion", async () => {
    const [log] = await listStoredLogs(database, model.id);

    expect(await findFilterSuggestion(database, log.id)).toMatchObject({
      state: 'rejected',
      verdict: { changes: [{ key: 'gyro_lpf1_static_hz', newValue: 90 }] },
    });
  });

  test('keeps its safety warning', async () => {
    const record = await createSafetyRecordRepository(database).loadRecord(model.controllerUid);

    expect(getSafetyWarnings(record)).toEqual(['unstoredWrites']);
  });
});
