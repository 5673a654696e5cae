import { isEqual } from 'es-toolkit';
import { useStore } from 'zustand';
import type { PendingEdit } from '../../domain/settings/pendingEdit';
import {
  formatAddressId,
  mergeChanges,
  type SettingAddress,
  type SettingValue,
  type SettingValues,
} from '../../domain/settings/settingValues';
import type { EditsState } from './editsStore';
import type { OpenModel } from '../openModel';
import { useOpenModel } from '../useWorkspace';

export interface EditedValue extends SettingAddress {
  readonly value: SettingValue;
}

/**
 * Sets several edits as one update. The controller's own value removes the edit. A setting that
 * has not been read, or that is being written, cannot be edited.
 */
export function setEdits(openModel: OpenModel, editedValues: readonly EditedValue[]): void {
  const { values } = openModel.valuesStore.getState();
  const oldEdits = openModel.editsStore.getState().edits;
  const edits = new Map(Object.entries(oldEdits));

  for (const { key, bank, value: newValue } of editedValues) {
    const addressId = formatAddressId({ key, bank });
    const oldValue = values[addressId];
    if (oldValue === undefined || edits.get(addressId)?.state === 'writing') continue;
    if (newValue === oldValue) edits.delete(addressId);
    else edits.set(addressId, { key, bank, oldValue, newValue, state: 'dirty', actualValue: null });
  }
  // A slow drag repeats a value many times.
  const newEdits = Object.fromEntries(edits);
  if (!isEqual(newEdits, oldEdits)) openModel.editsStore.setState({ edits: newEdits });
}

export function listEdits({ edits }: EditsState): PendingEdit[] {
  return Object.values(edits);
}

/** The controller's values with the edits applied. */
export function getEditedValues({ valuesStore, editsStore }: OpenModel): SettingValues {
  return mergeChanges(valuesStore.getState().values, listEdits(editsStore.getState()));
}

export function useEdit(address: SettingAddress): PendingEdit | undefined {
  return useStore(useOpenModel().editsStore, (state) => state.edits[formatAddressId(address)]);
}

/** The controller's value, as last read. */
export function useSavedValue(address: SettingAddress): SettingValue | undefined {
  return useStore(useOpenModel().valuesStore, (state) => state.values[formatAddressId(address)]);
}

export function useSavedValues(): SettingValues {
  return useStore(useOpenModel().valuesStore, (state) => state.values);
}
