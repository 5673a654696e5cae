import { useStore } from 'zustand';
import { getSettingDef } from '../../domain/settings/catalog';
import { resolveSettingDef } from '../../domain/settings/resolveSettingDef';
import { parseAddressId, type SettingValues } from '../../domain/settings/settingValues';
import { clampValue } from '../../domain/settings/valueConversion';
import { i18n } from '../../i18n/i18n';
import { findEditRefusal } from '../../state/edits/editRefusal';
import { setEdits } from '../../state/edits/edits';
import { isEditable, type OpenModel } from '../../state/openModel';
import { getSaveFlowStore } from '../../state/edits/saveFlow';
import { getDisplayedValues } from '../../state/edits/useEditedValues';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { showToast } from '../toast';

function setClampedEdits(openModel: OpenModel, newValues: SettingValues): void {
  const { apiVersion } = openModel.model;
  const savedValues = openModel.valuesStore.getState().values;
  const values = { ...getDisplayedValues(openModel), ...newValues };

  const edits = Object.entries(newValues).map(([addressId, value]) => {
    const { key, bank } = parseAddressId(addressId);
    // The controller's own value can be outside the limits, and returning to it must leave no edit.
    if (value === savedValues[addressId]) return { key, bank, value };
    const def = resolveSettingDef(getSettingDef(apiVersion, key), values, bank, apiVersion);
    return { key, bank, value: clampValue(def, value) };
  });
  setEdits(openModel, edits);
}

/** Edits several settings as one update, within their limits, and never while editing is locked. */
export function useSettingsEditor() {
  const openModel = useOpenModel();
  const isSaving = useStore(getSaveFlowStore(openModel), (state) => state.isRunning);
  const writeLock = useWriteLock();
  const isLocked = !openModel.isPreparing && (writeLock !== null || isSaving);

  function editValues(newValues: SettingValues): void {
    if (isLocked) return;
    const refusal = findEditRefusal(openModel, newValues);
    if (refusal) showToast(i18n.t(`ports.refusals.${refusal}`), 'warning');
    else setClampedEdits(openModel, newValues);
  }

  return { isLocked, isReadOnly: !isEditable(openModel), editValues };
}
