import { isEqual, range } from 'es-toolkit';
import { ALWAYS_ENABLED_CHANNEL } from '../settings/identifiers/adjustmentFunctions';
import type { SettingValues } from '../settings/settingValues';
import {
  adjustmentTable,
  createMappedRow,
  listAdjustmentSlots,
  listFreeSlots,
  type AdjustmentRow,
} from './adjustments';
import { POSITION_RANGES } from './channelRange';

const PID_BANK_FUNCTION_ID = 2;
const RATE_BANK_FUNCTION_ID = 1;
const BANK_FUNCTION_IDS = [PID_BANK_FUNCTION_ID, RATE_BANK_FUNCTION_ID];

/** One switch that selects the PID bank and the rate bank together, from bank 1 upwards. */
export interface BankSwitch {
  /** 0 is AUX 1. */
  readonly auxChannel: number;
  readonly bankCount: number;
}

export function isBankFunction(functionId: number): boolean {
  return BANK_FUNCTION_IDS.includes(functionId);
}

export function listBankSlots(values: SettingValues): number[] {
  return listAdjustmentSlots(values, isBankFunction);
}

function getMapping(row: AdjustmentRow): number[] {
  return [row.adjust_channel, row.range1_start, row.range1_end, row.min, row.max];
}

/** Returns the PID bank's row if the two bank rows together form a `BankSwitch`. */
export function findBankSwitchRow(values: SettingValues): AdjustmentRow | null {
  const rows = listBankSlots(values).map((index) => adjustmentTable.getRow(values, index));
  const pidRow = rows.find((row) => row?.function === PID_BANK_FUNCTION_ID);
  const rateRow = rows.find((row) => row?.function === RATE_BANK_FUNCTION_ID);
  if (rows.length !== BANK_FUNCTION_IDS.length || !pidRow || !rateRow) return null;

  const isPlain = (row: AdjustmentRow) =>
    row.enable_channel === ALWAYS_ENABLED_CHANNEL && row.step === 0 && row.min === 1;
  const isSwitch =
    isPlain(pidRow) && isPlain(rateRow) && isEqual(getMapping(pidRow), getMapping(rateRow));
  return isSwitch ? pidRow : null;
}

/** The slots that `planBankSwitch` overwrites: the present bank rows, and free slots if needed. */
export function listBankSwitchSlots(values: SettingValues): number[] {
  const bankSlots = listBankSlots(values);
  const missingCount = Math.max(BANK_FUNCTION_IDS.length - bankSlots.length, 0);
  return [...bankSlots, ...listFreeSlots(values).slice(0, missingCount)];
}

/**
 * Returns the values that replace every bank adjustment with one switch. Returns null if too few
 * slots are free, or if a slot of `listBankSwitchSlots` has not been read.
 */
export function planBankSwitch(
  values: SettingValues,
  { auxChannel, bankCount }: BankSwitch,
): SettingValues | null {
  const slots = listBankSwitchSlots(values);
  const isEverySlotRead = slots.every((index) => adjustmentTable.getRow(values, index));
  if (slots.length < BANK_FUNCTION_IDS.length || !isEverySlotRead) return null;

  const rows = BANK_FUNCTION_IDS.map((functionId) =>
    createMappedRow(functionId, auxChannel, { min: 1, max: bankCount }),
  );
  return Object.fromEntries(
    slots.flatMap((slot, index) =>
      Object.entries(adjustmentTable.createValues(slot, rows[index] ?? adjustmentTable.emptyRow)),
    ),
  );
}

/** Returns the part of the channel that selects each bank, for a row whose `min` is 1. */
export function listBankBands(row: Pick<AdjustmentRow, 'range1_start' | 'range1_end' | 'max'>) {
  const bandWidth = (row.range1_end - row.range1_start) / Math.max(row.max - 1, 1);
  return range(row.max).map((bank) => {
    const centre = row.range1_start + bank * bandWidth;
    return {
      label: String(bank + 1),
      start: Math.round(Math.max(centre - bandWidth / 2, POSITION_RANGES.low.start)),
      end: Math.round(Math.min(centre + bandWidth / 2, POSITION_RANGES.high.end)),
    };
  });
}
