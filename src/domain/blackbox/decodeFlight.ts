import { findKey, sumBy } from 'es-toolkit';

import { decodeLog, getMaxFrameCount, type LogData } from './decoder/decodeLog';
import { TIME_FIELD_INDEX } from './decoder/logFormat';
import type { LogHeader } from './decoder/logHeader';
import {
  COLUMN_FIELDS,
  type ColumnName,
  type Flight,
  STATE_EVENT_TYPES,
  type StateChange,
  type StateName,
} from './flight';
import type { YieldIfDue } from '../timeSlicer';

/** The firmware logs these as 0 when their sensor or the governor is absent. */
const SENSOR_FIELDS: readonly string[] = ['headspeed', 'govTarget', 'tailspeed', 'Vbat', 'EscV'];
const MAX_STATE_CHANGE_COUNT = 10_000;
/** The range of `timesUs`, 71.6 minutes. It also bounds the memory of the traces. */
const MAX_DURATION_US = 2 ** 32 - 1;
const GAP_STEP_RATIO = 1.5;
const STEP_SAMPLE_COUNT = 1001;
const FRAMES_PER_YIELD = 16_384;

function createFieldColumns({ fieldNames }: LogHeader, capacity: number) {
  return (Object.keys(COLUMN_FIELDS) as ColumnName[])
    .flatMap((name) => COLUMN_FIELDS[name].map((fieldName) => ({ name, fieldName })))
    .map((field) => ({ ...field, fieldIndex: fieldNames.indexOf(field.fieldName) }))
    .filter(({ fieldIndex }) => fieldIndex >= 0)
    .map((field) => ({ ...field, values: new Int16Array(capacity) }));
}

/** Samples the column: a working sensor does not read 0 for nearly a whole flight. */
function hasReadings(column: Int16Array): boolean {
  for (let index = 0; index < column.length; index += 32) if (column[index]) return true;
  return false;
}

function getMedianStepUs(timesUs: Uint32Array): number {
  const stepCount = Math.max(timesUs.length - 1, 0);
  const sampleCount = Math.min(stepCount, STEP_SAMPLE_COUNT);
  const steps = Uint32Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const index = Math.floor((sampleIndex * stepCount) / sampleCount);
    return (timesUs[index + 1] ?? 0) - (timesUs[index] ?? 0);
  });
  return steps.sort()[sampleCount >> 1] ?? 0;
}

/** Rewrites controller times as times since the first frame, and finds the gaps. */
async function normalizeTimes(timesUs: Uint32Array, yieldIfDue: YieldIfDue) {
  const maxStepUs = getMedianStepUs(timesUs) * GAP_STEP_RATIO;
  const firstTimeUs = timesUs[0] ?? 0;
  const gaps: { index: number; stepUs: number }[] = [];
  let previousUs = 0;
  for (let start = 0; start < timesUs.length; start += FRAMES_PER_YIELD) {
    const end = Math.min(start + FRAMES_PER_YIELD, timesUs.length);
    for (let index = start; index < end; index++) {
      // The 32-bit difference survives a wrap of the clock; a damaged frame can step backward.
      const stepUs = ((timesUs[index] ?? 0) - firstTimeUs - previousUs) | 0;
      if (stepUs > maxStepUs) gaps.push({ index, stepUs });
      if (stepUs > 0 && previousUs + stepUs <= MAX_DURATION_US) previousUs += stepUs;
      timesUs[index] = previousUs;
    }
    await yieldIfDue();
  }
  const loggedUs = previousUs - sumBy(gaps, ({ stepUs }) => stepUs);
  return {
    durationUs: previousUs,
    gapIndexes: gaps.map(({ index }) => index),
    sampleRateHz: loggedUs > 0 ? (1e6 * (timesUs.length - 1 - gaps.length)) / loggedUs : 0,
  };
}

/** Decodes the columns that the analyses need: about 40 bytes per main frame. */
export async function decodeFlight(log: LogData, yieldIfDue: YieldIfDue): Promise<Flight> {
  const capacity = getMaxFrameCount(log);
  const fields = createFieldColumns(log.header, capacity);
  const timeValues = new Uint32Array(capacity);
  let frameCount = 0;
  const stateChanges: Record<StateName, StateChange[]> = {
    flightMode: [],
    governor: [],
    rescue: [],
    airborne: [],
  };

  const onBlock = (getColumn: (fieldIndex: number) => Int32Array) => {
    const blockTimes = getColumn(TIME_FIELD_INDEX);
    timeValues.set(blockTimes, frameCount);
    for (const { fieldIndex, values } of fields) values.set(getColumn(fieldIndex), frameCount);
    frameCount += blockTimes.length;
  };
  const onEvent = (type: number, value: number, frameIndex: number) => {
    const state = findKey(STATE_EVENT_TYPES, (stateType) => stateType === type);
    const changes = state && stateChanges[state];
    if (!changes || changes.length >= MAX_STATE_CHANGE_COUNT) return;
    if (changes.at(-1)?.value !== value) changes.push({ frameIndex, value });
  };
  const fieldIndexes = fields.map(({ fieldIndex }) => fieldIndex);
  const result = await decodeLog(log, { fieldIndexes, onBlock, onEvent }, yieldIfDue);

  const columns: Partial<Record<ColumnName, Int16Array>> = {};
  for (const { name, fieldName, values } of fields) {
    const column = values.subarray(0, frameCount);
    if (!SENSOR_FIELDS.includes(fieldName) || hasReadings(column)) columns[name] ??= column;
    await yieldIfDue();
  }
  const timesUs = timeValues.subarray(0, frameCount);
  const timing = await normalizeTimes(timesUs, yieldIfDue);
  return { ...result, ...timing, header: log.header, timesUs, columns, stateChanges };
}
