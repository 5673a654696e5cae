import { xor } from 'es-toolkit';
import { useState } from 'react';
import { listBankDefs, listPageIds, planBankCopy } from '../../domain/settings/copyBank';
import type { PageId } from '../../domain/settings/settingDef';
import type { ScreenProps } from '../../navigation/routes';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useSavedValues } from '../../state/edits/edits';
import { useOpenModel } from '../../state/useWorkspace';

/** Holds the pilot's choices, reads both banks and plans the copy. */
export function useBankCopy({ pageId, bank }: ScreenProps<'CopyBank'>['route']['params']) {
  const { model } = useOpenModel();
  const values = useSavedValues();
  const [sourceBank, setSourceBank] = useState(bank);
  const [targetBank, setTargetBank] = useState<number | null>(null);
  const [includedPageIds, setIncludedPageIds] = useState([pageId]);

  const defs = listBankDefs(model.apiVersion, pageId);
  const includedDefs = defs.filter((def) => includedPageIds.includes(def.page));
  const banks = targetBank === null ? [] : [sourceBank, targetBank];
  const refresh = useValuesRefresh(
    banks.flatMap((readBank) => defs.map(({ key }) => ({ key, bank: readBank }))),
  );
  const isReady = targetBank !== null && refresh.status === 'confirmed';

  return {
    bankKind: defs[0]?.bankKind ?? 'pid',
    pageIds: listPageIds(defs),
    includedPageIds,
    includedKeys: includedDefs.map(({ key }) => key),
    sourceBank,
    targetBank,
    refresh,
    changes: isReady ? planBankCopy(values, includedDefs, { sourceBank, targetBank }) : [],
    setSourceBank,
    setTargetBank,
    togglePage: (toggledPageId: PageId) =>
      setIncludedPageIds(xor(includedPageIds, [toggledPageId])),
  };
}

export type BankCopy = ReturnType<typeof useBankCopy>;
