import { EMPTY_FLIGHT_NOTE, type FlightNote } from '../../domain/blackbox/flightNote';
import { saveFlightNote } from '../../storage/flightNoteRepository';
import type { OpenModel } from '../openModel';
import { reloadLogs, useLogState } from './logStore';

export function useFlightNote(logId: string): FlightNote {
  return useLogState((state) => state.notes[logId] ?? EMPTY_FLIGHT_NOTE);
}

export async function recordFlightNote(openModel: OpenModel, logId: string, note: FlightNote) {
  await saveFlightNote(openModel.database, logId, note);
  await reloadLogs(openModel);
}
