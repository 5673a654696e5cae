import { findStorageProblem, type StorageProblem } from '../../domain/blackbox/storageProblem';
import { useSavedValues } from '../../state/edits/edits';
import { useLogState } from '../../state/logs/logStore';

export function useStorageProblem(): StorageProblem | null {
  const flashSummary = useLogState((state) => state.flashSummary);
  return findStorageProblem(useSavedValues(), flashSummary);
}
