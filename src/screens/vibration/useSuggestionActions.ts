import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { showErrorToast } from '../../components/toast';
import type { UndoPlan } from '../../domain/backup/planUndo';
import type {
  FilterSuggestion,
  SuggestionState,
} from '../../domain/blackbox/vibration/filterSuggestion';
import { prepareSuggestionUndo, recordSuggestion } from '../../state/logs/filterSuggestions';
import { isFullyVerified } from '../../state/edits/saveFlow';
import { useOpenModel } from '../../state/useWorkspace';

export type SuggestionActions = NonNullable<ReturnType<typeof useSuggestionActions>>;

/** Returns null without a suggestion. */
export function useSuggestionActions(currentSuggestion: FilterSuggestion | null) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { saveWithPrompts } = useSaveFlow();
  // A write changes the log's verdict before its outcome is stored, so the screen holds this one.
  const [busySuggestion, setBusySuggestion] = useState<FilterSuggestion | null>(null);
  const [isInspected, setIsInspected] = useState(false);
  const [planToConfirm, setPlanToConfirm] = useState<UndoPlan | null>(null);
  const suggestion = busySuggestion ?? currentSuggestion;
  if (!suggestion) return null;

  const recordState = (state: SuggestionState, historyEntryId = suggestion.historyEntryId) =>
    recordSuggestion(openModel, { ...suggestion, state, historyEntryId });

  const runAction = (action: () => Promise<void>) => {
    setBusySuggestion(suggestion);
    action()
      .catch(showErrorToast)
      .finally(() => setBusySuggestion(null));
  };

  const applySuggestion = async () => {
    const changes = suggestion.verdict.changes.map(({ key, bank, oldValue, newValue }) => ({
      key,
      bank,
      oldValue,
      newValue,
    }));
    const result = await saveWithPrompts(
      { changes, source: 'filterSuggestion' },
      t('vibration.suggestion.applied'),
    );
    // Even a write that failed midway has a history entry, which Undo can take back.
    if (result?.historyEntryId) await recordState('applied', result.historyEntryId);
  };

  const writeUndo = async ({ changes }: UndoPlan) => {
    setPlanToConfirm(null);
    const message = t('vibration.suggestion.undone');
    const result = await saveWithPrompts({ changes, source: 'undo' }, message);
    if (result && isFullyVerified(result)) await recordState('undone');
  };

  const undoSuggestion = async () => {
    const plan = await prepareSuggestionUndo(openModel, suggestion);
    if (plan.overwritingChanges.length > 0) setPlanToConfirm(plan);
    else await writeUndo(plan);
  };

  return {
    suggestion,
    isBusy: busySuggestion !== null,
    needsInspection: suggestion.verdict.kind === 'frameResonance',
    isInspected,
    setIsInspected,
    /** An undo that would also overwrite a later change. */
    planToConfirm,
    apply: () => runAction(applySuggestion),
    reject: () => runAction(() => recordState('rejected')),
    reconsider: () => runAction(() => recordState('offered')),
    undo: () => runAction(undoSuggestion),
    confirmUndo: (plan: UndoPlan) => runAction(() => writeUndo(plan)),
    cancelUndo: () => setPlanToConfirm(null),
  };
}
