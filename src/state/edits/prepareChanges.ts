import { differenceBy } from 'es-toolkit';
import { createStore } from 'zustand';
import { createPreparedChange, planPreparedChanges } from '../../domain/prepare/preparedChange';
import { formatAddressId, type SettingAddress } from '../../domain/settings/settingValues';
import type { ApplyResult } from '../../operations/applyChanges/applyResult';
import type { AppState } from '../appState';
import { getEditedValues, listEdits } from './edits';
import { putEdits, removeEdits, type EditsState } from './editsStore';
import type { OpenModel } from '../openModel';

/** Replaces the previous edits in the prepared changes. Blocked changes are not edits, and stay. */
function recordEdits(openModel: OpenModel, state: EditsState, previousState: EditsState): void {
  const editedValues = getEditedValues(openModel);
  const edits = listEdits(state);
  const replacedAddresses = [...listEdits(previousState), ...edits];
  openModel.preparedStore.setState(({ changes }) => ({
    changes: [
      ...differenceBy(changes, replacedAddresses, formatAddressId),
      ...edits.map((edit) => createPreparedChange(edit, editedValues, openModel.model.apiVersion)),
    ],
  }));
}

/**
 * Makes the model in Review editable. Its edits become prepared changes and never pending edits,
 * so the Save button of a page cannot write them.
 */
export function startPreparing(app: AppState): void {
  const { session, openModel: reviewedModel } = app.workspaceStore.getState();
  if (session || !reviewedModel) return;

  const editsStore = createStore<EditsState>(() => ({ edits: {}, storageError: null }));
  const openModel: OpenModel = { ...reviewedModel, isPreparing: true, editsStore };
  const { writableChanges } = planPreparedChanges(
    openModel.preparedStore.getState().changes,
    openModel.valuesStore.getState().values,
    openModel.model.apiVersion,
  );
  putEdits(
    editsStore,
    writableChanges.map(({ prepared }) => ({ ...prepared, state: 'dirty', actualValue: null })),
  );
  editsStore.subscribe((state, previousState) => recordEdits(openModel, state, previousState));
  app.workspaceStore.setState({ openModel });
}

export function finishPreparing(app: AppState): void {
  const { openModel } = app.workspaceStore.getState();
  if (openModel) app.workspaceStore.setState({ openModel: { ...openModel, isPreparing: false } });
}

export function discardPreparedChanges(
  { isPreparing, editsStore, preparedStore }: OpenModel,
  addresses: readonly SettingAddress[],
): void {
  if (isPreparing) removeEdits(editsStore, addresses.map(formatAddressId));
  preparedStore.setState(({ changes }) => ({
    changes: differenceBy(changes, addresses, formatAddressId),
  }));
}

/** A change that the controller did not verify stays prepared. */
export function discardVerifiedChanges(openModel: OpenModel, result: ApplyResult): void {
  const verifiedResults = result.changeResults.filter(({ state }) => state === 'verified');
  discardPreparedChanges(
    openModel,
    verifiedResults.map(({ change }) => change),
  );
}
