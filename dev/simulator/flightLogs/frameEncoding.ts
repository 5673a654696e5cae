import { ENCODING, MARKER, PREDICTOR } from '../../../src/domain/blackbox/decoder/logFormat';

/** One main frame, after the iteration and the time. Every value is an integer. */
export type FrameValues = readonly number[];

export function appendUnsigned(bytes: number[], value: number): void {
  let remaining = value >>> 0;
  for (; remaining >= 0x80; remaining >>>= 7) bytes.push((remaining & 0x7f) | 0x80);
  bytes.push(remaining);
}

function appendSigned(bytes: number[], value: number): void {
  appendUnsigned(bytes, (value << 1) ^ (value >> 31));
}

/** The header lines that describe the frames of `appendRun`. */
export function getFieldLines(fieldNames: readonly string[]): Record<string, string> {
  const joinList = (iteration: number, time: number, other: number) =>
    [iteration, time, ...fieldNames.map(() => other)].join(',');
  return {
    'Field I name': ['loopIteration', 'time', ...fieldNames].join(','),
    'Field I signed': joinList(0, 0, 1),
    'Field I predictor': joinList(PREDICTOR.zero, PREDICTOR.zero, PREDICTOR.zero),
    'Field I encoding': joinList(ENCODING.unsigned, ENCODING.unsigned, ENCODING.signed),
    'Field P predictor': joinList(PREDICTOR.increment, PREDICTOR.linear, PREDICTOR.previous),
    'Field P encoding': joinList(ENCODING.none, ENCODING.signed, ENCODING.signed),
  };
}

export interface FrameRun {
  readonly iteration: number;
  readonly timeUs: number;
  readonly framePeriodUs: number;
  readonly frames: readonly FrameValues[];
}

/** Appends an intra frame and the inter frames after it. */
export function appendRun(bytes: number[], run: FrameRun): void {
  run.frames.forEach((values, frameIndex) => {
    const previousValues = run.frames[frameIndex - 1];
    if (previousValues) {
      bytes.push(MARKER.inter);
      // The linear predictor starts each run with a slope of 0.
      appendSigned(bytes, frameIndex === 1 ? run.framePeriodUs : 0);
    } else {
      bytes.push(MARKER.intra);
      appendUnsigned(bytes, run.iteration);
      appendUnsigned(bytes, run.timeUs);
    }
    values.forEach((value, index) => appendSigned(bytes, value - (previousValues?.[index] ?? 0)));
  });
}
