import { hasTextAt, readVariableByte, skipVariableByte } from './byteReading';
import { END_OF_LOG_TEXT, EVENT } from './logFormat';

const FLOAT_ADJUSTMENT_FLAG = 0x80;

export interface EventFrame {
  /** Null for a type that the format does not define. */
  readonly type: number | null;
  readonly numbers: readonly number[];
  readonly endOffset: number;
}

function readNumbers(bytes: Uint8Array, offset: number, type: number, count: number): EventFrame {
  const numbers: number[] = [];
  while (numbers.length < count) {
    numbers.push(readVariableByte(bytes, offset));
    offset = skipVariableByte(bytes, offset);
  }
  return { type, numbers, endOffset: offset };
}

/** `typeOffset` is the byte after the frame's marker. */
export function readEventFrame(bytes: Uint8Array, typeOffset: number): EventFrame {
  const type = bytes[typeOffset];
  const offset = typeOffset + 1;
  const firstByte = bytes[offset] ?? 0;
  switch (type) {
    case EVENT.syncBeep:
    case EVENT.disarm:
    case EVENT.governorState:
    case EVENT.rescueState:
    case EVENT.airborne:
      return readNumbers(bytes, offset, type, 1);
    case EVENT.loggingResumed:
    case EVENT.flightMode:
      return readNumbers(bytes, offset, type, 2);
    case EVENT.adjustment: {
      const isFloat = (firstByte & FLOAT_ADJUSTMENT_FLAG) !== 0;
      const endOffset = isFloat ? offset + 5 : skipVariableByte(bytes, offset + 1);
      return { type, numbers: [firstByte & ~FLOAT_ADJUSTMENT_FLAG], endOffset };
    }
    case EVENT.customData:
    case EVENT.customString:
      return { type, numbers: [], endOffset: offset + 1 + firstByte };
    case EVENT.endOfLog: {
      const isIntact = hasTextAt(bytes, offset, END_OF_LOG_TEXT);
      return {
        type: isIntact ? type : null,
        numbers: [],
        endOffset: offset + END_OF_LOG_TEXT.length,
      };
    }
    default:
      return { type: null, numbers: [], endOffset: offset };
  }
}
