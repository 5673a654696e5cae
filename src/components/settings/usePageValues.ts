import { uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getCatalog } from '../../domain/settings/catalog';
import { getPageGroups } from '../../domain/settings/pages/pageGroups';
import type { PageId } from '../../domain/settings/settingDef';
import {
  formatAddressId,
  type SettingAddress,
  type SettingKey,
} from '../../domain/settings/settingValues';
import { useBankSelection } from '../../state/edits/useBankSelection';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useActiveBank, useOpenModel } from '../../state/useWorkspace';
import { usePageEdits } from './usePageEdits';

export interface PageValuesOptions {
  readonly pageId: PageId;
  /** The bank to open. The default is a bank with edits, or else the transmitter's. */
  readonly bank?: number;
  /** Values from other pages that this page shows or depends on, read along with its own. */
  readonly extraAddresses?: readonly SettingAddress[];
  /** Settings from other pages that this page edits, and therefore saves and discards. */
  readonly extraEditKeys?: readonly SettingKey[];
  /** Limits which of its own settings the page reads, where each table row costs a request. */
  readonly shouldReadKey?: (key: SettingKey) => boolean;
}

/** Selects a page's bank, reads its values and arranges the reported ones in groups. */
export function usePageValues({
  pageId,
  bank: initialBank,
  extraAddresses = [],
  extraEditKeys = [],
  shouldReadKey = () => true,
}: PageValuesOptions) {
  const { model, valuesStore } = useOpenModel();
  const defs = useMemo(
    () => [...getCatalog(model.apiVersion).values()].filter(({ page }) => page === pageId),
    [model.apiVersion, pageId],
  );
  const bankKind = defs.find((def) => def.bankKind)?.bankKind ?? null;
  const editKeys = [...defs.map(({ key }) => key), ...extraEditKeys];

  const activeBank = useActiveBank(bankKind ?? 'pid');
  const editedBanks = usePageEdits(editKeys, (edits) =>
    uniq(edits.flatMap(({ bank }) => bank ?? [])),
  );
  const hasEdits = usePageEdits(editKeys, (edits) => edits.length > 0);
  const bankSelection = useBankSelection(bankKind ?? 'pid', {
    // An edit of a global setting also keeps the page from following the transmitter.
    editedBank: hasEdits ? (editedBanks[0] ?? activeBank) : null,
    initialBank,
  });
  const bank = bankKind ? bankSelection.selectedBank : 0;

  const addresses = defs.map(({ key, bankKind: kind }) => ({ key, bank: kind ? bank : null }));
  const refresh = useValuesRefresh([
    ...addresses.filter(({ key }) => shouldReadKey(key)),
    ...extraAddresses,
  ]);
  const reportedKeys = useStore(
    valuesStore,
    useShallow(({ values }) =>
      addresses.filter((address) => formatAddressId(address) in values).map(({ key }) => key),
    ),
  );
  const groups = useMemo(() => getPageGroups(pageId, reportedKeys), [pageId, reportedKeys]);
  const hasValues = defs.some((def) => def.bankKind === bankKind && reportedKeys.includes(def.key));

  return {
    addresses,
    bankKind,
    bank,
    bankSelection,
    editedBanks,
    editKeys,
    refresh,
    groups,
    hasValues,
  };
}
