import type { FlightNote } from '../domain/blackbox/flightNote';
import type { SqlExecutor } from './database';

interface NoteRow {
  logId: string;
  text: string;
  isGood: number;
}

/** Returns the notes by log id. */
export async function listFlightNotes(
  database: SqlExecutor,
  modelId: string,
): Promise<Record<string, FlightNote>> {
  const rows = await database.queryRows<NoteRow>(
    `SELECT log_id AS logId, text, is_good AS isGood
     FROM flight_notes JOIN logs ON logs.id = log_id WHERE model_id = ?`,
    [modelId],
  );
  return Object.fromEntries(
    rows.map(({ logId, text, isGood }) => [logId, { text, isGood: isGood === 1 }]),
  );
}

/** An empty note has no row, because a row keeps its log listed after an erase of the flash. */
export function saveFlightNote(
  database: SqlExecutor,
  logId: string,
  { text, isGood }: FlightNote,
): Promise<void> {
  if (text === '' && !isGood) {
    return database.executeStatement('DELETE FROM flight_notes WHERE log_id = ?', [logId]);
  }
  return database.executeStatement('INSERT OR REPLACE INTO flight_notes VALUES (?, ?, ?)', [
    logId,
    text,
    Number(isGood),
  ]);
}
