import {
  ADJUSTMENT_FUNCTION_KEYS,
  adjustmentTable,
  computeMappedValue,
} from '../domain/radio/adjustments';
import { findBankSwitchRow, listBankSlots } from '../domain/radio/bankSwitch';
import type { BankPair } from '../domain/settings/settingValues';
import { planReads } from '../msp/settingsCodec';
import { readVerifiedValues, type ControllerSession } from './controllerSession';

/** Returns the banks that the AUX channels select; null for a pulse outside the switch's range. */
type BankSwitchMapping = (auxChannelsUs: readonly number[]) => Partial<BankPair> | null;

/**
 * Reads the adjustments that select banks. Returns null if the link cannot read them, or if they
 * are anything but one plain switch for both kinds of bank.
 */
export async function readBankSwitchMapping(
  session: ControllerSession,
): Promise<BankSwitchMapping | null> {
  if (planReads(ADJUSTMENT_FUNCTION_KEYS, session.msp.context).length === 0) return null;
  const functionValues = await readVerifiedValues(session, ADJUSTMENT_FUNCTION_KEYS);
  if (!ADJUSTMENT_FUNCTION_KEYS.every((key) => key in functionValues)) return null;
  const slots = listBankSlots(functionValues);
  if (slots.length === 0) return () => ({});

  const rowKeys = slots.map((slot) => adjustmentTable.getKey(slot, 'adjust_channel'));
  const row = findBankSwitchRow({
    ...functionValues,
    ...(await readVerifiedValues(session, rowKeys)),
  });
  const { bankCounts } = session.msp.status;
  if (row === null || row.max > Math.min(bankCounts.pid, bankCounts.rate)) return null;

  return (auxChannelsUs) => {
    const bankNumber = computeMappedValue(row, auxChannelsUs[row.adjust_channel] ?? 0);
    return bankNumber === null ? null : { pid: bankNumber - 1, rate: bankNumber - 1 };
  };
}
