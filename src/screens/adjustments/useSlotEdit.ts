import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { showErrorToast, showToast } from '../../components/toast';
import type { SettingValues } from '../../domain/settings/settingValues';
import { useWriteLock } from '../../state/useWorkspace';

/** Edits adjustment slots, which must be read from the controller first. */
export function useSlotEdit() {
  const { t } = useTranslation();
  const { editValues } = useSettingsEditor();
  const canRead = useWriteLock() === null;
  const [isReading, setIsReading] = useState(false);

  async function applySlotEdit(plannedValues: Promise<SettingValues | null>): Promise<void> {
    setIsReading(true);
    try {
      const newValues = await plannedValues;
      if (newValues) editValues(newValues);
      else showToast(t('adjustments.noSlot'), 'warning');
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsReading(false);
    }
  }

  return { isReading, canRead, applySlotEdit };
}
