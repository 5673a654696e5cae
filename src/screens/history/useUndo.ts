import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { showErrorToast, showToast } from '../../components/toast';
import type { UndoPlan } from '../../domain/backup/planUndo';
import type { HistoryEntry } from '../../domain/history';
import { prepareUndo } from '../../operations/backup/prepareUndo';
import { getOperationContext } from '../../state/openModel';
import { useOpenModel } from '../../state/useWorkspace';

/** An undo reads the controller, shows its plan, and writes once the pilot confirms. */
export function useUndo() {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { saveWithPrompts, isSaving } = useSaveFlow();
  const [busyEntryId, setBusyEntryId] = useState<string | null>(null);
  const [pending, setPending] = useState<{ entryId: string; plan: UndoPlan } | null>(null);

  async function startUndo(entry: HistoryEntry) {
    setBusyEntryId(entry.id);
    try {
      const plan = await prepareUndo(getOperationContext(openModel), entry);
      if (plan.changes.length > 0) setPending({ entryId: entry.id, plan });
      else showToast(t('history.alreadyUndone'), 'info');
    } catch (error) {
      showErrorToast(error);
    }
    setBusyEntryId(null);
  }

  async function confirmUndo() {
    if (!pending) return;
    setPending(null);
    setBusyEntryId(pending.entryId);
    // The restart orders the governor's mode before its banks, as the firmware requires.
    const request = { changes: pending.plan.changes, source: 'undo', shouldRestart: true } as const;
    await saveWithPrompts(request, t('history.undone'));
    setBusyEntryId(null);
  }

  const cancelUndo = () => setPending(null);
  return { undoPlan: pending?.plan, busyEntryId, isSaving, startUndo, confirmUndo, cancelUndo };
}
