import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SwitchSheet } from '../../components/live/SwitchSheet';
import { PickerSheet } from '../../components/settings/PickerSheet';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import type { ApiVersion } from '../../domain/apiVersion';
import { KNOB_CELLS } from '../../domain/radio/adjustments';
import { findAdjustedSetting } from '../../domain/settings/adjustedSetting';
import { listAdjustmentFunctions } from '../../domain/settings/identifiers/adjustmentFunctions';
import { getOptionText } from '../../i18n/optionText';
import { getSettingText } from '../../i18n/settingText';
import { prepareAdjustment } from '../../state/edits/adjustmentEdits';
import { useOpenModel } from '../../state/useWorkspace';
import { useSlotEdit } from './useSlotEdit';

const KNOB_BANDS = [{ start: KNOB_CELLS.range1_start, end: KNOB_CELLS.range1_end }];

/** The settings that pilots tune in flight most often, which the list starts with. */
const COMMON_KEYS = ['yaw_p_gain', 'roll_p_gain', 'pitch_p_gain', 'gov_headspeed', 'gov_gain'];

/** A function needs a known setting to start from safe limits, unless it only selects a profile. */
function listFunctionOptions(apiVersion: ApiVersion) {
  const options = listAdjustmentFunctions(apiVersion).flatMap(({ value, name }) => {
    const def = findAdjustedSetting(name, apiVersion);
    if (!def && !name.endsWith('_PROFILE')) return [];
    const label = getOptionText('adjustmentFunction', name);
    return [{ value, label, description: def && getSettingText(def.key).term, key: def?.key }];
  });
  const getRank = (key = '') => {
    const index = COMMON_KEYS.indexOf(key);
    return index < 0 ? COMMON_KEYS.length : index;
  };
  return sortBy(options, [({ key }) => getRank(key)]);
}

export function AddAdjustmentButton() {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { apiVersion } = openModel.model;
  const { isLocked } = useSettingsEditor();
  const { isReading, canRead, applySlotEdit } = useSlotEdit();
  const [isPickingFunction, setIsPickingFunction] = useState(false);
  const [functionId, setFunctionId] = useState<number | null>(null);
  const newFunction = listAdjustmentFunctions(apiVersion).find(({ value }) => value === functionId);

  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t('adjustments.add')}
        isBusy={isReading}
        isDisabled={isLocked || !canRead}
        onPress={() => setIsPickingFunction(true)}
      />
      <PickerSheet
        isVisible={isPickingFunction && !isLocked}
        title={t('adjustments.pickFunction')}
        options={isPickingFunction ? listFunctionOptions(apiVersion) : []}
        value={null}
        onChange={setFunctionId}
        onClose={() => setIsPickingFunction(false)}
      />
      {newFunction && (
        <SwitchSheet
          title={getOptionText('adjustmentFunction', newFunction.name)}
          prompt={t('adjustments.prompt')}
          bands={KNOB_BANDS}
          onConfirm={({ auxChannel }) =>
            void applySlotEdit(prepareAdjustment(openModel, newFunction, auxChannel))
          }
          onClose={() => setFunctionId(null)}
        />
      )}
    </>
  );
}
