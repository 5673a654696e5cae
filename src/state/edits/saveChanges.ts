import type { PendingEdit } from '../../domain/settings/pendingEdit';
import { formatAddressId, type SettingChange } from '../../domain/settings/settingValues';
import { LinkError, type LinkErrorCode } from '../../link/linkError';
import { applyChanges, type ApplyRequest } from '../../operations/applyChanges/applyChanges';
import type { ApplyResult } from '../../operations/applyChanges/applyResult';
import { createUnappliedResult } from '../../operations/applyChanges/changeResults';
import { putEdits, removeEdits, type EditsStore } from './editsStore';
import { getOperationContext, type OpenModel, getModelWriteLock } from '../openModel';
import type { WriteLock } from '../session/sessionState';

const LOCK_ERROR_CODES: Record<WriteLock, LinkErrorCode> = {
  review: 'disconnected',
  disconnected: 'disconnected',
  armed: 'armed',
  armedStateUnknown: 'armedStateUnknown',
  updating: 'trafficPaused',
};

export function createWriteLockError(lock: WriteLock): LinkError {
  return new LinkError(LOCK_ERROR_CODES[lock], `Write refused: writeLock=${lock}`);
}

/** Returns the pending edit that each change would save, if there is one. */
function findEdits(store: EditsStore, changes: readonly SettingChange[]) {
  const { edits } = store.getState();
  return changes.map((change): PendingEdit | undefined => {
    const edit = edits[formatAddressId(change)];
    return edit?.newValue === change.newValue ? edit : undefined;
  });
}

/** Writes changes from any screen, and keeps the pending edits among them up to date. */
export async function saveChanges(
  openModel: OpenModel,
  request: ApplyRequest,
): Promise<ApplyResult> {
  const { editsStore } = openModel;
  const writeLock = getModelWriteLock(openModel);
  if (writeLock) return createUnappliedResult(request.changes, createWriteLockError(writeLock));

  const edits = findEdits(editsStore, request.changes);
  const writingEdits = edits.flatMap((edit) =>
    edit ? [{ ...edit, state: 'writing' as const }] : [],
  );
  putEdits(editsStore, writingEdits);

  const result = await applyChanges(getOperationContext(openModel), request);

  const settledEdits = result.changeResults.flatMap(({ state, actualValue }, index) => {
    const edit = edits[index];
    // The write's fresh read can show that an edit is outdated, which archives it.
    const isPending = edit && formatAddressId(edit) in editsStore.getState().edits;
    return isPending ? [{ edit, state, actualValue }] : [];
  });
  putEdits(
    editsStore,
    settledEdits.flatMap(({ edit, state, actualValue }) =>
      state === 'verified' ? [] : [{ ...edit, state, actualValue }],
    ),
  );
  removeEdits(
    editsStore,
    settledEdits
      .filter(({ state }) => state === 'verified')
      .map(({ edit }) => formatAddressId(edit)),
  );
  return result;
}
