import { isEqual, partition, sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RadioSignalNotice } from '../../components/live/LiveNotice';
import { SwitchSheet } from '../../components/live/SwitchSheet';
import { PickerSheet } from '../../components/settings/PickerSheet';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import type { ApiVersion } from '../../domain/apiVersion';
import {
  ARM_MODE_ID,
  createModeValues,
  hasArmSwitch,
  isModeRowUsed,
  listModeRows,
  modeTable,
  RESCUE_MODE_ID,
} from '../../domain/radio/modeRanges';
import { listModes } from '../../domain/settings/identifiers/modes';
import { getModeName } from '../../i18n/radioText';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { ModeCard } from './ModeCard';

function listModeOptions(apiVersion: ApiVersion) {
  const options = listModes(apiVersion).map(({ value }) => ({
    value,
    label: getModeName(value, apiVersion),
  }));
  return sortBy(options, [({ value }) => ([ARM_MODE_ID, RESCUE_MODE_ID].includes(value) ? 0 : 1)]);
}

export function ModesEditor() {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const { editValues, isLocked, isReadOnly } = useSettingsEditor();
  const savedValues = useSavedValues();
  const rows = useEditedValues(listModeRows);
  const [isPickingMode, setIsPickingMode] = useState(false);
  const [newModeId, setNewModeId] = useState<number | null>(null);

  // A row with edits stays in view even when they leave it unused.
  const [shownRows, [freeRow]] = partition(
    rows,
    ({ index, row }) => isModeRowUsed(row) || !isEqual(row, modeTable.getRow(savedValues, index)),
  );
  const isArmSwitchMissing = !useEditedValues(hasArmSwitch);
  const addArmAction = { label: t('switches.addArm'), onPress: () => setNewModeId(ARM_MODE_ID) };

  return (
    <>
      <RadioSignalNotice />
      {isArmSwitchMissing && (
        <Banner
          tone="warning"
          title={t('switches.noArm.title')}
          message={t('switches.noArm.message')}
          action={isLocked || !freeRow ? undefined : addArmAction}
        />
      )}
      {shownRows.map(({ index, row }) => (
        <ModeCard key={index} index={index} row={row} />
      ))}
      {!isReadOnly && (
        <Button
          variant="secondary"
          icon="plus"
          label={t(freeRow ? 'switches.add' : 'switches.full')}
          isDisabled={isLocked || !freeRow}
          onPress={() => setIsPickingMode(true)}
        />
      )}
      <PickerSheet
        isVisible={isPickingMode && !isLocked}
        title={t('switches.pickMode')}
        options={listModeOptions(apiVersion)}
        value={null}
        onChange={setNewModeId}
        onClose={() => setIsPickingMode(false)}
      />
      {newModeId !== null && freeRow && (
        <SwitchSheet
          title={getModeName(newModeId, apiVersion)}
          prompt={t('switches.prompt')}
          onConfirm={(choice) => editValues(createModeValues(freeRow.index, newModeId, choice))}
          onClose={() => setNewModeId(null)}
        />
      )}
    </>
  );
}
