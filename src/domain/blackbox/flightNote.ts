export const MAX_NOTE_LENGTH = 200;

/** The pilot's own record of a flight. */
export interface FlightNote {
  readonly text: string;
  readonly isGood: boolean;
}

export const EMPTY_FLIGHT_NOTE: FlightNote = { text: '', isGood: false };
