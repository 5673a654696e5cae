import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PendingEdit } from '../../domain/settings/pendingEdit';
import type { SettingKey } from '../../domain/settings/settingValues';
import { listEdits } from '../../state/edits/edits';
import { isEditable } from '../../state/openModel';
import { useOpenModel } from '../../state/useWorkspace';

/** Selects from the edits of `settingKeys`, in every bank. Review has no edits. */
export function usePageEdits<Selection>(
  settingKeys: readonly SettingKey[],
  select: (edits: PendingEdit[]) => Selection,
): Selection {
  const openModel = useOpenModel();
  return useStore(
    openModel.editsStore,
    useShallow((state) =>
      select(
        isEditable(openModel)
          ? listEdits(state).filter(({ key }) => settingKeys.includes(key))
          : [],
      ),
    ),
  );
}
