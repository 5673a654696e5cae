import { range, sumBy } from 'es-toolkit';

import {
  createFieldReader,
  type FieldGroup,
  type FieldReader,
  type FrameBuffers,
  QUAD_NIBBLE_COUNTS,
} from './fieldReaders';
import { ENCODING } from './logFormat';

const MAX_MASKED_FIELD_COUNT = 8;
const VARIABLE_BYTE_ENCODINGS: readonly number[] = [
  ENCODING.signed,
  ENCODING.unsigned,
  ENCODING.negative14Bit,
];

function getSelectors(tag: number, fieldCount: number): number[] {
  return range(fieldCount).map((index) => (tag >> (2 * index)) & 3);
}

/** The first byte of these groups determines their size, so skipping one is a table lookup. */
const TRIPLE_SIZES = Uint8Array.from(range(256), (tag) =>
  tag < 0xc0 ? (tag >> 6) + 1 : 1 + sumBy(getSelectors(tag, 3), (selector) => selector + 1),
);
const QUAD_SIZES = Uint8Array.from(range(256), (tag) => {
  const nibbleCount = sumBy(getSelectors(tag, 4), (selector) => QUAD_NIBBLE_COUNTS[selector] ?? 0);
  return 1 + Math.ceil(nibbleCount / 2);
});

interface LayoutStep extends FieldGroup {
  readonly isNeeded: boolean;
}

function getGroupAt(encodings: readonly number[], firstIndex: number): FieldGroup {
  const encoding = encodings[firstIndex] ?? ENCODING.none;
  if (encoding === ENCODING.tag2Triple) return { encoding, firstIndex, fieldCount: 3 };
  if (encoding === ENCODING.tag8Quad) return { encoding, firstIndex, fieldCount: 4 };
  if (encoding !== ENCODING.tag8Signed) return { encoding, firstIndex, fieldCount: 1 };

  let fieldCount = 1;
  while (fieldCount < MAX_MASKED_FIELD_COUNT && encodings[firstIndex + fieldCount] === encoding) {
    fieldCount++;
  }
  // A single field is written without a mask.
  return { encoding: fieldCount === 1 ? ENCODING.signed : encoding, firstIndex, fieldCount };
}

function canMergeSteps(first: LayoutStep, second: LayoutStep): boolean {
  return (
    first.encoding === second.encoding &&
    first.isNeeded === second.isNeeded &&
    first.firstIndex + first.fieldCount === second.firstIndex &&
    (first.isNeeded ? first.encoding === ENCODING.signed : first.encoding !== ENCODING.tag8Signed)
  );
}

/** Merges adjacent groups where possible, because each step costs a call in every frame. */
function planSteps(encodings: readonly number[], neededIndexes: readonly number[]): LayoutStep[] {
  const steps: LayoutStep[] = [];
  for (let index = 0; index < encodings.length;) {
    const group = getGroupAt(encodings, index);
    index += group.fieldCount;
    if (group.encoding === ENCODING.none) continue;

    const isNeeded = range(group.firstIndex, index).some((field) => neededIndexes.includes(field));
    const isSkippedNumber = !isNeeded && VARIABLE_BYTE_ENCODINGS.includes(group.encoding);
    const step = {
      ...group,
      isNeeded,
      encoding: isSkippedNumber ? ENCODING.signed : group.encoding,
    };
    const last = steps.at(-1);
    if (last && canMergeSteps(last, step)) {
      steps[steps.length - 1] = { ...last, fieldCount: last.fieldCount + step.fieldCount };
    } else {
      steps.push(step);
    }
  }
  return steps;
}

function createNumberSkipper(bytes: Uint8Array, numberCount: number): FieldReader {
  return (offset) => {
    for (let remaining = numberCount; remaining; offset++) {
      if ((bytes[offset] ?? 0) < 0x80) remaining--;
    }
    return offset;
  };
}

function createGroupSkipper(bytes: Uint8Array, groupCount: number, sizes: Uint8Array): FieldReader {
  return (offset) => {
    for (let remaining = groupCount; remaining; remaining--) {
      offset += sizes[bytes[offset] ?? 0] ?? 1;
    }
    return offset;
  };
}

function createStepReader(step: LayoutStep, buffers: FrameBuffers): FieldReader {
  if (step.isNeeded || step.encoding === ENCODING.tag8Signed) {
    return createFieldReader(step, buffers);
  }
  if (step.encoding === ENCODING.tag2Triple) {
    return createGroupSkipper(buffers.bytes, step.fieldCount / 3, TRIPLE_SIZES);
  }
  if (step.encoding === ENCODING.tag8Quad) {
    return createGroupSkipper(buffers.bytes, step.fieldCount / 4, QUAD_SIZES);
  }
  return createNumberSkipper(buffers.bytes, step.fieldCount);
}

/** Returns a reader for a whole frame that decodes the needed fields and skips the others. */
export function createFrameReader(
  encodings: readonly number[],
  neededIndexes: readonly number[],
  buffers: FrameBuffers,
): FieldReader {
  const readers = planSteps(encodings, neededIndexes).map((step) =>
    createStepReader(step, buffers),
  );
  const readerCount = readers.length;
  return (offset, row) => {
    for (let index = 0; index < readerCount; index++) {
      offset = readers[index]?.(offset, row) ?? offset;
    }
    return offset;
  };
}

/** The size of a frame whose numbers are all 0, including its marker. No frame is smaller. */
export function getMinFrameBytes(encodings: readonly number[]): number {
  const buffers = { bytes: new Uint8Array(), values: new Int32Array() };
  return createFrameReader(encodings, [], buffers)(1, 0);
}
