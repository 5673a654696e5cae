import { isEqual } from 'es-toolkit';
import type { SafetyRecord, SafetyRecordStore } from '../domain/safetyRecord';
import { CLEAR_SAFETY_RECORD } from '../domain/safetyRecord';
import type { SqlExecutor } from './database';

/** A controller has a row only while its record holds something. */
export function createSafetyRecordRepository(database: SqlExecutor): SafetyRecordStore {
  return {
    async loadRecord(controllerUid) {
      const [row] = await database.queryRows<{ recordJson: string }>(
        'SELECT record_json AS recordJson FROM safety_records WHERE controller_uid = ?',
        [controllerUid],
      );
      return row === undefined ? CLEAR_SAFETY_RECORD : (JSON.parse(row.recordJson) as SafetyRecord);
    },

    saveRecord(controllerUid, record) {
      if (isEqual(record, CLEAR_SAFETY_RECORD)) {
        const sql = 'DELETE FROM safety_records WHERE controller_uid = ?';
        return database.executeStatement(sql, [controllerUid]);
      }
      return database.executeStatement('INSERT OR REPLACE INTO safety_records VALUES (?, ?)', [
        controllerUid,
        JSON.stringify(record),
      ]);
    },
  };
}
