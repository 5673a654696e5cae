import { adjustmentTable } from '../../domain/radio/adjustments';
import { findBankSwitchRow, listBankSlots } from '../../domain/radio/bankSwitch';
import type { SettingValues } from '../../domain/settings/settingValues';

/** A slot's function is read before its other columns, so the rows can be known but `unread`. */
export function getBankSwitchKind(values: SettingValues): 'none' | 'unread' | 'plain' | 'custom' {
  const slots = listBankSlots(values);
  if (slots.length === 0) return 'none';
  if (slots.some((slot) => !adjustmentTable.getRow(values, slot))) return 'unread';
  return findBankSwitchRow(values) ? 'plain' : 'custom';
}
