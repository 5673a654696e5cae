import { useLivePolling } from '../../components/live/useLivePolling';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import {
  ADJUSTMENT_FUNCTION_KEYS,
  adjustmentTable,
  listUsedSlots,
} from '../../domain/radio/adjustments';
import type { SettingsPageParameters } from '../../navigation/routes';
import { useSavedValues } from '../../state/edits/edits';
import { radioInputSource } from '../../state/controller/liveData';
import { AdjustmentsEditor } from './AdjustmentsEditor';

const EDITORS = { adjustments: AdjustmentsEditor };

export function AdjustmentsPage(parameters: SettingsPageParameters) {
  useLivePolling(radioInputSource);
  // One request lists the functions of all slots, but each slot's other columns cost a request.
  const usedSlotKeys = listUsedSlots(useSavedValues()).flatMap(adjustmentTable.listKeys);
  const readKeys = new Set([...ADJUSTMENT_FUNCTION_KEYS, ...usedSlotKeys]);

  return (
    <SettingsPage {...parameters} shouldReadKey={(key) => readKeys.has(key)}>
      <SettingGroups editors={EDITORS} />
    </SettingsPage>
  );
}
