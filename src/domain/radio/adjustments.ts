import { clamp, range } from 'es-toolkit';
import {
  ADJUSTMENT_COUNT,
  ALWAYS_ENABLED_CHANNEL,
  type AdjustmentFunction,
} from '../settings/identifiers/adjustmentFunctions';
import { getNumber, type SettingValues } from '../settings/settingValues';
import {
  convertStepToPulse,
  isRangeEmpty,
  POSITION_RANGES,
  type ChannelRange,
} from './channelRange';
import { defineSettingTable } from './settingTable';

export const UNUSED_FUNCTION_ID = 0;

/** A new adjustment spans this fraction of the current value, each way. */
const INITIAL_SPAN_FRACTION = 0.1;
/** `min` and `max` are signed 16-bit columns. */
const MAX_LIMIT = 32767;
const MIN_RANGE_MARGIN_US = 5;

export const adjustmentTable = defineSettingTable('adjfunc', {
  function: UNUSED_FUNCTION_ID,
  enable_channel: 0,
  enable_start: 0,
  enable_end: 0,
  adjust_channel: 0,
  range1_start: 0,
  range1_end: 0,
  range2_start: 0,
  range2_end: 0,
  min: 0,
  max: 0,
  step: 0,
});

export type AdjustmentRow = typeof adjustmentTable.emptyRow;

/** The value follows the channel from 1000 to 2000 µs. */
export const MAPPED_CELLS = { step: 0, range1_start: -100, range1_end: 100 };

/** A wide value range has a margin of only 5 µs, so this includes the usual ends of 988 and 2012 µs. */
export const KNOB_CELLS = { step: 0, range1_start: -103, range1_end: 103 };

/** The low position steps down and the high position steps up. */
export const STEPPED_CELLS = {
  step: 1,
  range1_start: POSITION_RANGES.low.start,
  range1_end: POSITION_RANGES.low.end,
  range2_start: POSITION_RANGES.high.start,
  range2_end: POSITION_RANGES.high.end,
};

export const ADJUSTMENT_FUNCTION_KEYS = range(ADJUSTMENT_COUNT).map((index) =>
  adjustmentTable.getKey(index, 'function'),
);

/** Returns the slots whose function has been read and satisfies `isMatch`. */
export function listAdjustmentSlots(
  values: SettingValues,
  isMatch: (functionId: number) => boolean,
): number[] {
  return range(ADJUSTMENT_COUNT).filter((index) => {
    const functionId = getNumber(values, adjustmentTable.getKey(index, 'function'));
    return functionId !== undefined && isMatch(functionId);
  });
}

export function listUsedSlots(values: SettingValues): number[] {
  return listAdjustmentSlots(values, (functionId) => functionId !== UNUSED_FUNCTION_ID);
}

export function listFreeSlots(values: SettingValues): number[] {
  return listAdjustmentSlots(values, (functionId) => functionId === UNUSED_FUNCTION_ID);
}

/** Returns an always enabled row that maps the whole channel onto `limits`. */
export function createMappedRow(
  functionId: number,
  auxChannel: number,
  limits: Pick<AdjustmentRow, 'min' | 'max'>,
): AdjustmentRow {
  return {
    ...adjustmentTable.emptyRow,
    ...MAPPED_CELLS,
    ...limits,
    function: functionId,
    enable_channel: ALWAYS_ENABLED_CHANNEL,
    adjust_channel: auxChannel,
  };
}

/** A knob over a gain's whole range makes the model unflyable, so the limits start narrow. */
export function getInitialLimits({ min, max }: AdjustmentFunction, currentValue: number) {
  const span = Math.max(Math.round(Math.abs(currentValue) * INITIAL_SPAN_FRACTION), 1);
  const clampLimit = (limit: number) => clamp(limit, min, Math.min(max, MAX_LIMIT));
  return { min: clampLimit(currentValue - span), max: clampLimit(currentValue + span) };
}

/** Returns the value that a mapped row sets at a pulse, or null where it keeps the previous one. */
export function computeMappedValue(row: AdjustmentRow, pulseUs: number): number | null {
  const startUs = convertStepToPulse(row.range1_start);
  const endUs = convertStepToPulse(row.range1_end);
  const valueSpan = row.max - row.min;
  if (row.step !== 0 || endUs <= startUs || valueSpan <= 0) return null;

  const marginUs = Math.max(MIN_RANGE_MARGIN_US, Math.trunc((endUs - startUs) / (2 * valueSpan)));
  if (pulseUs <= startUs - marginUs || pulseUs >= endUs + marginUs) return null;
  const fraction = (pulseUs - startUs) / (endUs - startUs);
  return clamp(row.min + Math.round(fraction * valueSpan), row.min, row.max);
}

export function getEnableRange(row: AdjustmentRow): ChannelRange {
  return { start: row.enable_start, end: row.enable_end };
}

export function findAdjustmentProblem(
  row: AdjustmentRow,
): 'reversedLimits' | 'emptyRange' | 'neverEnabled' | null {
  if (row.min > row.max) return 'reversedLimits';
  if (row.range1_start >= row.range1_end) return 'emptyRange';
  if (row.step !== 0 && row.range2_start >= row.range2_end) return 'emptyRange';
  const isConditional = row.enable_channel !== ALWAYS_ENABLED_CHANNEL;
  return isConditional && isRangeEmpty(getEnableRange(row)) ? 'neverEnabled' : null;
}
