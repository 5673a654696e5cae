import { range } from 'es-toolkit';
import { MODE_RANGE_COUNT } from '../settings/identifiers/modes';
import type { SettingValues } from '../settings/settingValues';
import {
  isRangeEmpty,
  listCoveredPositions,
  POSITION_RANGES,
  SWITCH_POSITIONS,
  type ChannelRange,
  type SwitchChoice,
} from './channelRange';
import { defineSettingTable } from './settingTable';

export const ARM_MODE_ID = 0;
export const RESCUE_MODE_ID = 53;

export const modeTable = defineSettingTable('aux', {
  mode_id: 0,
  aux_channel: 0,
  range_start: 0,
  range_end: 0,
  logic: 0,
  linked_mode_id: 0,
});

export type ModeRow = typeof modeTable.emptyRow;

export type ModeProblem = 'emptyRange' | 'armAlwaysOn' | 'linkedArm' | 'rescueOverlapsArm';

export function getModeRange(row: ModeRow): ChannelRange {
  return { start: row.range_start, end: row.range_end };
}

export function isModeRowUsed(row: ModeRow): boolean {
  return row.linked_mode_id !== 0 || !isRangeEmpty(getModeRange(row));
}

/** Returns the rows that have been read. */
export function listModeRows(values: SettingValues): { index: number; row: ModeRow }[] {
  return range(MODE_RANGE_COUNT).flatMap((index) => {
    const row = modeTable.getRow(values, index);
    return row ? [{ index, row }] : [];
  });
}

export function hasArmSwitch(values: SettingValues): boolean {
  return listModeRows(values).some(({ row }) => row.mode_id === ARM_MODE_ID && isModeRowUsed(row));
}

/** Returns the columns that make a row active in one position of a switch. */
export function getSwitchCells({ auxChannel, position }: SwitchChoice): Partial<ModeRow> {
  const { start, end } = POSITION_RANGES[position];
  return { aux_channel: auxChannel, range_start: start, range_end: end, linked_mode_id: 0 };
}

export function createModeValues(index: number, modeId: number, choice: SwitchChoice) {
  const row = { ...modeTable.emptyRow, mode_id: modeId, ...getSwitchCells(choice) };
  return modeTable.createValues(index, row);
}

/**
 * Returns the values that make `choice` the only switch of a mode, or null if no row that has been
 * read is free.
 */
export function planModeSwitch(
  values: SettingValues,
  modeId: number,
  choice: SwitchChoice,
): SettingValues | null {
  const rows = listModeRows(values);
  const ownRows = rows.filter(({ row }) => isModeRowUsed(row) && row.mode_id === modeId);
  const target = ownRows[0] ?? rows.find(({ row }) => !isModeRowUsed(row));
  if (!target) return null;
  return ownRows
    .slice(1)
    .reduce(
      (plan, { index }) => ({ ...plan, ...modeTable.createValues(index, modeTable.emptyRow) }),
      createModeValues(target.index, modeId, choice),
    );
}

function isOverlapping(first: ModeRow, second: ModeRow): boolean {
  return (
    first.aux_channel === second.aux_channel &&
    Math.max(first.range_start, second.range_start) < Math.min(first.range_end, second.range_end)
  );
}

export function findModeProblem(values: SettingValues, row: ModeRow): ModeProblem | null {
  const isArm = row.mode_id === ARM_MODE_ID;
  if (row.linked_mode_id !== 0) return isArm ? 'linkedArm' : null;
  if (isRangeEmpty(getModeRange(row))) return 'emptyRange';
  if (isArm && listCoveredPositions(getModeRange(row)).length === SWITCH_POSITIONS.length) {
    return 'armAlwaysOn';
  }
  const overlapsArm = listModeRows(values).some(
    (other) => other.row.mode_id === ARM_MODE_ID && isOverlapping(row, other.row),
  );
  return row.mode_id === RESCUE_MODE_ID && overlapsArm ? 'rescueOverlapsArm' : null;
}
