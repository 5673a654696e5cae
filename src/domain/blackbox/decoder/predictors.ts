import { PREDICTOR } from './logFormat';
import { getHeaderNumbers, type LogHeader } from './logHeader';

const SERVO_CENTER_US = 1500;

/**
 * Turns one field's decoded numbers into values, in place, for a run of frames: the intra frame at
 * `start`, which already holds its value, and the inter frames up to `end`.
 */
export type RunPredictor = (values: Int32Array, start: number, end: number) => void;

const addPrevious: RunPredictor = (values, start, end) => {
  let previous = values[start] ?? 0;
  for (let index = start + 1; index < end; index++) {
    previous += values[index] ?? 0;
    values[index] = previous;
  }
};

const addLinear: RunPredictor = (values, start, end) => {
  let previous = values[start] ?? 0;
  let slope = 0;
  for (let index = start + 1; index < end; index++) {
    slope += values[index] ?? 0;
    previous += slope;
    values[index] = previous;
  }
};

const addAverage: RunPredictor = (values, start, end) => {
  let previous = values[start] ?? 0;
  let sum = previous + previous;
  for (let index = start + 1; index < end; index++) {
    // Adding the sign bit makes the shift truncate toward zero, as the firmware's division does.
    const value = (values[index] ?? 0) + ((sum + (sum >>> 31)) >> 1);
    values[index] = value;
    sum = previous + value;
    previous = value;
  }
};

function createIncrementPredictor(step: number): RunPredictor {
  return (values, start, end) => {
    for (let index = start + 1; index < end; index++) {
      values[index] = (values[index - 1] ?? 0) + step;
    }
  };
}

/** Undefined for a field whose inter frames hold plain values. */
export function getRunPredictor(header: LogHeader, fieldIndex: number): RunPredictor | undefined {
  switch (getHeaderNumbers(header, 'Field P predictor')[fieldIndex]) {
    case PREDICTOR.previous:
      return addPrevious;
    case PREDICTOR.linear:
      return addLinear;
    case PREDICTOR.average:
      return addAverage;
    case PREDICTOR.increment:
      return createIncrementPredictor(header.frameInterval);
    default:
      return undefined;
  }
}

/** Returns the constant that an intra frame's number is relative to. */
export function getIntraBase(header: LogHeader, fieldIndex: number): number {
  switch (getHeaderNumbers(header, 'Field I predictor')[fieldIndex]) {
    case PREDICTOR.servoCenter:
      return SERVO_CENTER_US;
    case PREDICTOR.batteryReference:
      return getHeaderNumbers(header, 'vbatref')[0] ?? 0;
    default:
      return 0;
  }
}
