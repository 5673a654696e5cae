import { groupBy, range, uniq } from 'es-toolkit';
import type { BankKind, BankPair, SettingAddress } from '../domain/settings/settingValues';
import { getRecordIndex } from '../msp/recordIndex';
import type { MspContext } from '../msp/requests';

/** The addresses that one selection of banks reaches. */
export interface BankGroup<Address extends SettingAddress = SettingAddress> {
  /** Omits a kind that the addresses do not need. */
  readonly banks: Partial<BankPair>;
  readonly addresses: readonly Address[];
}

/** Returns null for a global setting, and undefined for one that the context lacks. */
export function getBankKind(key: string, context: MspContext): BankKind | null | undefined {
  return getRecordIndex(context).readRecordByKey.get(key)?.bankKind;
}

export function isAddressAvailable(
  { key, bank }: SettingAddress,
  context: MspContext,
  bankCounts: BankPair,
): boolean {
  const kind = getBankKind(key, context);
  if (kind === undefined) return false;
  if (kind === null) return bank === null;
  return bank !== null && range(bankCounts[kind]).includes(bank);
}

/**
 * Splits available addresses into those that need no selection (global settings and the active
 * banks), and as few other groups as possible, each with at most one bank of each kind.
 */
export function groupByBanks<Address extends SettingAddress>(
  addresses: readonly Address[],
  context: MspContext,
  activeBanks: BankPair,
): { activeGroup: BankGroup<Address>; otherGroups: BankGroup<Address>[] } {
  const { readRecordByKey } = getRecordIndex(context);
  const getKind = (key: string) => readRecordByKey.get(key)?.bankKind;
  const listOtherBanks = (kind: BankKind) =>
    uniq(addresses.filter(({ key }) => getKind(key) === kind).map(({ bank }) => bank)).filter(
      (bank) => bank !== activeBanks[kind],
    );
  const otherBanks = { pid: listOtherBanks('pid'), rate: listOtherBanks('rate') };

  const addressesByGroupIndex = groupBy(addresses, ({ key, bank }) => {
    const kind = getKind(key);
    return kind ? otherBanks[kind].indexOf(bank) : -1;
  });
  const createGroup = (groupIndex: number): BankGroup<Address> => {
    const groupAddresses = addressesByGroupIndex[groupIndex] ?? [];
    const banks: Partial<Record<BankKind, number>> = {};
    for (const { key, bank } of groupAddresses) {
      const kind = getKind(key);
      if (kind && bank !== null) banks[kind] = bank;
    }
    return { banks, addresses: groupAddresses };
  };

  const otherGroupCount = Math.max(otherBanks.pid.length, otherBanks.rate.length);
  return { activeGroup: createGroup(-1), otherGroups: range(otherGroupCount).map(createGroup) };
}

export function isGroupActive({ banks }: BankGroup, activeBanks: BankPair): boolean {
  const { pid = activeBanks.pid, rate = activeBanks.rate } = banks;
  return pid === activeBanks.pid && rate === activeBanks.rate;
}

export function listGroupKeys({ addresses }: BankGroup): string[] {
  return addresses.map(({ key }) => key);
}
