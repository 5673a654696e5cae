import { adjustmentTable, UNUSED_FUNCTION_ID } from '../radio/adjustments';
import { listBankSlots, planBankSwitch, type BankSwitch } from '../radio/bankSwitch';
import type { SwitchChoice } from '../radio/channelRange';
import { isModeRowUsed, listModeRows, modeTable, planModeSwitch } from '../radio/modeRanges';
import type { SettingValues } from '../settings/settingValues';
import { mergeValues, WizardError, type WizardContext } from './wizardContext';

function requirePlan(plan: SettingValues | null): SettingValues {
  if (!plan) throw new WizardError('wizardTableFull', 'The table has no unused row');
  return plan;
}

function listRowsOfMode({ values }: WizardContext, modeId: number) {
  return listModeRows(values).filter(({ row }) => isModeRowUsed(row) && row.mode_id === modeId);
}

export function listModeChannels(context: WizardContext, modeId: number): number[] {
  return listRowsOfMode(context, modeId).map(({ row }) => row.aux_channel);
}

export function getModeValues(context: WizardContext, modeId: number, choice: SwitchChoice) {
  return requirePlan(planModeSwitch(context.values, modeId, choice));
}

export function getClearedModeValues(context: WizardContext, modeId: number): SettingValues {
  const rows = listRowsOfMode(context, modeId);
  return mergeValues(rows.map(({ index }) => modeTable.createValues(index, modeTable.emptyRow)));
}

export function listBankChannels({ values }: WizardContext): number[] {
  return listBankSlots(values).flatMap(
    (slot) => adjustmentTable.getRow(values, slot)?.adjust_channel ?? [],
  );
}

export function getBankSwitchValues(context: WizardContext, bankSwitch: BankSwitch) {
  return requirePlan(planBankSwitch(context.values, bankSwitch));
}

export function getClearedBankValues({ values }: WizardContext): SettingValues {
  return mergeValues(
    listBankSlots(values).map((slot) =>
      adjustmentTable.createValues(slot, { function: UNUSED_FUNCTION_ID }),
    ),
  );
}
