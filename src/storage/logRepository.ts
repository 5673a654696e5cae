import type { ByteRange } from '../domain/blackbox/byteRanges';
import type { LogHeader } from '../domain/blackbox/decoder/logHeader';
import type { StoredLog } from '../domain/blackbox/storedLog';
import type { Database, SqlExecutor } from './database';

type LogRow = Omit<StoredLog, 'header' | 'downloadedRanges'> & {
  headerJson: string;
  rangesJson: string;
};

const SELECT_LOGS = `
  SELECT id, model_id AS modelId, identity, flight_number AS flightNumber,
    header_json AS headerJson, size_bytes AS sizeBytes, duration_ms AS durationMs,
    downloaded_ranges_json AS rangesJson, last_flash_address AS lastFlashAddress,
    added_at_ms AS addedAtMs
  FROM logs`;

function parseLogRow({ headerJson, rangesJson, ...columns }: LogRow): StoredLog {
  return {
    ...columns,
    header: JSON.parse(headerJson) as LogHeader,
    downloadedRanges: JSON.parse(rangesJson) as ByteRange[],
  };
}

/** Saving an existing id again replaces its size, duration and downloaded ranges. */
export function saveLog(database: SqlExecutor, log: StoredLog): Promise<void> {
  return database.executeStatement(
    `INSERT INTO logs VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET size_bytes = excluded.size_bytes,
       duration_ms = excluded.duration_ms,
       downloaded_ranges_json = excluded.downloaded_ranges_json`,
    [
      log.id,
      log.modelId,
      log.identity,
      log.flightNumber,
      JSON.stringify(log.header),
      log.sizeBytes,
      Math.round(log.durationMs),
      JSON.stringify(log.downloadedRanges),
      log.lastFlashAddress,
      Math.round(log.addedAtMs),
    ],
  );
}

export function updateDownloadedRanges(
  database: SqlExecutor,
  logId: string,
  ranges: readonly ByteRange[],
): Promise<void> {
  return database.executeStatement('UPDATE logs SET downloaded_ranges_json = ? WHERE id = ?', [
    JSON.stringify(ranges),
    logId,
  ]);
}

/** The newest flight comes first. A search adds its logs newest first, and numbers them last. */
export async function listStoredLogs(database: SqlExecutor, modelId: string): Promise<StoredLog[]> {
  const rows = await database.queryRows<LogRow>(
    `${SELECT_LOGS} WHERE model_id = ?
     ORDER BY flight_number DESC NULLS FIRST, added_at_ms DESC, rowid`,
    [modelId],
  );
  return rows.map(parseLogRow);
}

export async function findLogByIdentity(
  database: SqlExecutor,
  modelId: string,
  identity: string,
): Promise<StoredLog | undefined> {
  const [row] = await database.queryRows<LogRow>(
    `${SELECT_LOGS} WHERE model_id = ? AND identity = ?`,
    [modelId, identity],
  );
  return row && parseLogRow(row);
}

/** Gives the log the model's next flight number, unless it has one. */
export function assignFlightNumber(database: SqlExecutor, logId: string): Promise<void> {
  return database.executeStatement(
    `UPDATE logs SET flight_number = (
       SELECT coalesce(max(flight_number), 0) + 1 FROM logs AS others
       WHERE others.model_id = logs.model_id)
     WHERE id = ? AND flight_number IS NULL`,
    [logId],
  );
}

/**
 * Records the whole content of the flash, by log id. Forgets the logs that are now neither on the
 * flash nor on the phone, unless they have a note, and numbers the new ones.
 */
export function saveFlashAddresses(
  database: Database,
  modelId: string,
  addresses: ReadonlyMap<string, number>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement(
      'UPDATE logs SET last_flash_address = NULL WHERE model_id = ?',
      [modelId],
    );
    for (const [logId, address] of addresses) {
      await transaction.executeStatement('UPDATE logs SET last_flash_address = ? WHERE id = ?', [
        address,
        logId,
      ]);
    }
    await transaction.executeStatement(
      `DELETE FROM logs
       WHERE model_id = ? AND last_flash_address IS NULL AND downloaded_ranges_json = '[]'
         AND id NOT IN (SELECT log_id FROM flight_notes)`,
      [modelId],
    );
    const unnumberedLogs = await transaction.queryRows<{ id: string }>(
      `SELECT id FROM logs WHERE model_id = ? AND flight_number IS NULL
       ORDER BY last_flash_address NULLS FIRST, added_at_ms, rowid DESC`,
      [modelId],
    );
    for (const { id } of unnumberedLogs) await assignFlightNumber(transaction, id);
  });
}

export function deleteLogRow(database: SqlExecutor, logId: string): Promise<void> {
  return database.executeStatement('DELETE FROM logs WHERE id = ?', [logId]);
}
