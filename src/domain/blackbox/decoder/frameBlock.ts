import { union } from 'es-toolkit';

import { ROW_CAPACITY } from './fieldReaders';
import { type FramePosition, MAX_TIME_STEP_US } from './frameTimeline';
import { ITERATION_FIELD_INDEX, TIME_FIELD_INDEX } from './logFormat';
import type { LogHeader } from './logHeader';
import { getIntraBase, getRunPredictor } from './predictors';

/** Leaves half of the block for the next run; the firmware's runs have at most 256 frames. */
const FLUSH_ROW_COUNT = ROW_CAPACITY / 2;
const TIME_COLUMN_START = TIME_FIELD_INDEX * ROW_CAPACITY;

/** Receives consecutive main frames. The arrays are reused after the call. */
export type BlockListener = (getColumn: (fieldIndex: number) => Int32Array) => void;

/**
 * Collects main frames by column. A run is an intra frame and the inter frames after it; its
 * predictors are applied when it ends, one column at a time, which keeps the history in registers.
 */
export class FrameBlock {
  readonly values: Int32Array;
  /** The requested fields, and the two that give a frame's position. */
  readonly neededIndexes: readonly number[];
  rowCount = 0;
  private flushedRowCount = 0;
  private runStartRow = 0;
  private readonly columns;

  constructor(
    private readonly header: LogHeader,
    fieldIndexes: readonly number[],
    private readonly onBlock: BlockListener,
  ) {
    this.values = new Int32Array(header.fieldNames.length * ROW_CAPACITY);
    this.neededIndexes = union([ITERATION_FIELD_INDEX, TIME_FIELD_INDEX], fieldIndexes);
    this.columns = this.neededIndexes.map((fieldIndex) => ({
      start: fieldIndex * ROW_CAPACITY,
      intraBase: getIntraBase(header, fieldIndex),
      predictRun:
        fieldIndex === TIME_FIELD_INDEX || fieldIndexes.includes(fieldIndex)
          ? getRunPredictor(header, fieldIndex)
          : undefined,
    }));
  }

  get frameCount(): number {
    return this.flushedRowCount + this.rowCount;
  }

  getPosition(row: number): FramePosition {
    return {
      iteration: this.values[row] ?? 0,
      timeUs: (this.values[TIME_COLUMN_START + row] ?? 0) >>> 0,
    };
  }

  /** Restores the zeros that the field readers rely on, in rows that hold rejected frames. */
  clearRows(startRow: number, endRow: number): void {
    for (const { start } of this.columns) this.values.fill(0, start + startRow, start + endRow);
  }

  /** Returns the position of the run's last frame, if there was a run. */
  endRun(): FramePosition | undefined {
    const { values, runStartRow, rowCount } = this;
    if (rowCount === runStartRow) return undefined;
    for (const { start, intraBase, predictRun } of this.columns) {
      if (intraBase) values[start + runStartRow] = (values[start + runStartRow] ?? 0) + intraBase;
      predictRun?.(values, start + runStartRow, start + rowCount);
    }
    this.dropRowsAfterTimeJump();

    const lastRow = this.rowCount - 1;
    const iterationCount = (lastRow - runStartRow) * this.header.frameInterval;
    const lastPosition = {
      iteration: this.getPosition(runStartRow).iteration + iterationCount,
      timeUs: this.getPosition(lastRow).timeUs,
    };
    this.runStartRow = this.rowCount;
    if (this.rowCount >= FLUSH_ROW_COUNT) this.flushRows();
    return lastPosition;
  }

  /** Call only between runs. */
  flushRows(): void {
    const { values, rowCount } = this;
    this.onBlock((fieldIndex) =>
      values.subarray(fieldIndex * ROW_CAPACITY, fieldIndex * ROW_CAPACITY + rowCount),
    );
    this.clearRows(0, rowCount);
    this.flushedRowCount += rowCount;
    this.rowCount = 0;
    this.runStartRow = 0;
  }

  private dropRowsAfterTimeJump(): void {
    const { values, rowCount } = this;
    let previousUs = values[TIME_COLUMN_START + this.runStartRow] ?? 0;
    for (let row = this.runStartRow + 1; row < rowCount; row++) {
      const timeUs = values[TIME_COLUMN_START + row] ?? 0;
      if (((timeUs - previousUs) | 0) > MAX_TIME_STEP_US) {
        this.clearRows(row, rowCount);
        this.rowCount = row;
        return;
      }
      previousUs = timeUs;
    }
  }
}
