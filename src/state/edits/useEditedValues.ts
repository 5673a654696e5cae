import { isEqual } from 'es-toolkit';
import { useRef } from 'react';
import { createStore, useStore } from 'zustand';
import type { SettingValues } from '../../domain/settings/settingValues';
import { getEditedValues } from './edits';
import { defineModelState, isEditable, type OpenModel } from '../openModel';
import { useOpenModel } from '../useWorkspace';

/** Merges the edits into the values once per update, however many rows select from them. */
const getEditedValuesStore = defineModelState((openModel) => {
  // Review shows what the controller held, without the edits that were never saved.
  const getValues = () =>
    isEditable(openModel) ? getEditedValues(openModel) : openModel.valuesStore.getState().values;
  const store = createStore<SettingValues>(getValues);
  const updateStore = () => store.setState(getValues(), true);
  openModel.valuesStore.subscribe(updateStore);
  openModel.editsStore.subscribe(updateStore);
  return store;
});

/** The values that `useEditedValues` selects from, without subscribing. */
export function getDisplayedValues(openModel: OpenModel): SettingValues {
  return getEditedValuesStore(openModel).getState();
}

/**
 * Selects from the controller's values with the edits applied. The component renders again only when
 * the selection differs by deep comparison, so `select` can return a new object each time.
 */
export function useEditedValues<Selection>(
  select: (values: SettingValues) => Selection,
): Selection {
  const previous = useRef<{ selection: Selection } | null>(null);
  return useStore(getEditedValuesStore(useOpenModel()), (values) => {
    const selection = select(values);
    if (!previous.current || !isEqual(previous.current.selection, selection)) {
      previous.current = { selection };
    }
    return previous.current.selection;
  });
}
