import {
  adjustmentTable,
  createMappedRow,
  getInitialLimits,
  KNOB_CELLS,
  listFreeSlots,
} from '../../domain/radio/adjustments';
import {
  listBankSwitchSlots,
  planBankSwitch,
  type BankSwitch,
} from '../../domain/radio/bankSwitch';
import { findAdjustedSetting } from '../../domain/settings/adjustedSetting';
import type { AdjustmentFunction } from '../../domain/settings/identifiers/adjustmentFunctions';
import {
  getNumber,
  type SettingAddress,
  type SettingValues,
} from '../../domain/settings/settingValues';
import { getEditedValues } from './edits';
import type { OpenModel } from '../openModel';
import { refreshValues } from '../controller/refreshValues';

function listSlotAddresses(slots: readonly number[]): SettingAddress[] {
  return slots.flatMap(adjustmentTable.listKeys).map((key) => ({ key, bank: null }));
}

/** Free on the controller, and not taken by an edit. */
function listAvailableSlots(openModel: OpenModel): number[] {
  const savedFreeSlots = listFreeSlots(openModel.valuesStore.getState().values);
  return listFreeSlots(getEditedValues(openModel)).filter((slot) => savedFreeSlots.includes(slot));
}

/** The address of the setting that the function changes, in the bank that the model flies on. */
function findTargetAddress(openModel: OpenModel, functionName: string): SettingAddress | undefined {
  const def = findAdjustedSetting(functionName, openModel.model.apiVersion);
  const activeBanks = openModel.session?.store.getState().activeBanks;
  return def && { key: def.key, bank: def.bankKind && (activeBanks?.[def.bankKind] ?? 0) };
}

/**
 * Reads a free slot and the value to adjust, then returns the edits for a new adjustment. Returns
 * null if no slot is free, or if the read shows that the slot has been taken.
 */
export async function prepareAdjustment(
  openModel: OpenModel,
  adjustmentFunction: AdjustmentFunction,
  auxChannel: number,
): Promise<SettingValues | null> {
  const [slot] = listAvailableSlots(openModel);
  if (slot === undefined) return null;
  const target = findTargetAddress(openModel, adjustmentFunction.name);
  await refreshValues(openModel, [...listSlotAddresses([slot]), ...(target ? [target] : [])]);
  if (!listAvailableSlots(openModel).includes(slot)) return null;

  const { value: functionId, min, max } = adjustmentFunction;
  const createValues = (limits: { min: number; max: number }) =>
    adjustmentTable.createValues(slot, {
      ...createMappedRow(functionId, auxChannel, limits),
      ...KNOB_CELLS,
    });
  if (!target) return createValues({ min, max });

  const currentValue = getNumber(openModel.valuesStore.getState().values, target.key, target.bank);
  if (currentValue === undefined) return null;
  return createValues(getInitialLimits(adjustmentFunction, currentValue));
}

/** Reads the slots that the bank switch will occupy, then returns its edits. Null without room. */
export async function prepareBankSwitch(
  openModel: OpenModel,
  bankSwitch: BankSwitch,
): Promise<SettingValues | null> {
  const slots = listBankSwitchSlots(getEditedValues(openModel));
  await refreshValues(openModel, listSlotAddresses(slots));
  const values = getEditedValues(openModel);
  const isEverySlotFresh = listBankSwitchSlots(values).every((slot) => slots.includes(slot));
  return isEverySlotFresh ? planBankSwitch(values, bankSwitch) : null;
}
