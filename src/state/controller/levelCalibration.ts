import { ALIGNMENT_KEYS } from '../../domain/radio/boardMounting';
import { listEdits } from '../edits/edits';
import { getOperationContext, type OpenModel, getModelWriteLock } from '../openModel';
import { getSaveFlowStore, listChangesAwaitingRestart } from '../edits/saveFlow';
import { refreshValues } from './refreshValues';

const TRIM_ADDRESSES = ['acc_trim_roll', 'acc_trim_pitch'].map((key) => ({ key, bank: null }));

export type CalibrationBlocker = 'writeLock' | 'unstoredWrites' | 'alignmentPending';

export function findCalibrationBlocker(openModel: OpenModel): CalibrationBlocker | null {
  const { store, editsStore } = openModel;
  const isSaving = getSaveFlowStore(openModel).getState().isRunning;
  if (isSaving || getModelWriteLock(openModel)) return 'writeLock';

  // The firmware stores its whole memory when the calibration ends.
  const { safetyWarnings } = store.getState();
  if (safetyWarnings.includes('unstoredWrites') || safetyWarnings.includes('wrongBankWritten')) {
    return 'unstoredWrites';
  }
  // The calibration uses the alignment that the controller started with.
  const changes = [...listEdits(editsStore.getState()), ...listChangesAwaitingRestart(openModel)];
  return changes.some(({ key }) => ALIGNMENT_KEYS.includes(key)) ? 'alignmentPending' : null;
}

/** Returns the reason if it sent nothing, or null after a calibration. Rejects on a link failure. */
export async function calibrateLevel(openModel: OpenModel): Promise<CalibrationBlocker | null> {
  const blocker = findCalibrationBlocker(openModel);
  if (blocker) return blocker;
  await getOperationContext(openModel).link.controller.calibrateAccelerometer();
  // The firmware resets the trims as part of the calibration.
  await refreshValues(openModel, TRIM_ADDRESSES);
  return null;
}
