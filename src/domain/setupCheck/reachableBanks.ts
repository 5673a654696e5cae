import { range, uniq } from 'es-toolkit';
import { ADJUSTMENT_COUNT } from '../settings/identifiers/adjustmentFunctions';
import { getNumber, type BankKind, type SettingValues } from '../settings/settingValues';
import type { SetupInput } from './setupRule';

const BANK_FUNCTION_IDS: Record<BankKind, number> = { rate: 1, pid: 2 };

/** The banks of a three-position switch, for when the adjustments cannot be read. */
const ASSUMED_BANKS = [0, 1, 2];

const ADJUSTMENT_ROWS = range(ADJUSTMENT_COUNT).map((index) => `adjfunc.${index}`);

function listBankSwitchRows(values: SettingValues, bankKind: BankKind): string[] {
  return ADJUSTMENT_ROWS.filter(
    (row) => getNumber(values, `${row}.function`) === BANK_FUNCTION_IDS[bankKind],
  );
}

/** Returns undefined unless the adjustments have been read. Their limits count banks from 1. */
export function listSwitchBanks(values: SettingValues, bankKind: BankKind): number[] | undefined {
  if (!ADJUSTMENT_ROWS.every((row) => `${row}.function` in values)) return undefined;
  const banks: number[] = [];
  for (const row of listBankSwitchRows(values, bankKind)) {
    const min = getNumber(values, `${row}.min`);
    const max = getNumber(values, `${row}.max`);
    if (min === undefined || max === undefined) return undefined;
    banks.push(...range(Math.max(min, 1) - 1, max));
  }
  return banks;
}

/** Returns the banks that the model can fly on, in ascending order. */
export function listReachableBanks(input: SetupInput, bankKind: BankKind): number[] {
  const switchBanks = listSwitchBanks(input.values, bankKind) ?? ASSUMED_BANKS;
  const activeBanks = input.status ? [input.status.activeBanks[bankKind]] : [];
  const banks = uniq([...switchBanks, ...activeBanks]).filter(
    (bank) => bank < input.bankCounts[bankKind],
  );
  return banks.length > 0 ? banks.sort((first, second) => first - second) : [0];
}
