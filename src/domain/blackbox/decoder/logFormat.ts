export const START_LINE = 'H Product:Blackbox flight data recorder by Nicholas Sherlock\n';
export const END_OF_LOG_TEXT = 'End of log\0';
export const MAX_FRAME_BYTES = 255;

/** Every main frame starts with these two fields. */
export const ITERATION_FIELD_INDEX = 0;
export const TIME_FIELD_INDEX = 1;

/** The first byte of a frame. An intra frame is self-contained; an inter frame is predicted. */
export const MARKER = {
  intra: 0x49,
  inter: 0x50,
  slow: 0x53,
  event: 0x45,
  gps: 0x47,
  gpsHome: 0x48,
} as const;

export const ENCODING = {
  signed: 0,
  unsigned: 1,
  negative14Bit: 3,
  tag8Signed: 6,
  tag2Triple: 7,
  tag8Quad: 8,
  none: 9,
} as const;

export const PREDICTOR = {
  zero: 0,
  previous: 1,
  linear: 2,
  average: 3,
  increment: 6,
  servoCenter: 8,
  batteryReference: 9,
} as const;

export const EVENT = {
  syncBeep: 0,
  adjustment: 13,
  loggingResumed: 14,
  disarm: 15,
  flightMode: 30,
  governorState: 50,
  rescueState: 51,
  airborne: 52,
  customData: 100,
  customString: 101,
  endOfLog: 255,
} as const;
