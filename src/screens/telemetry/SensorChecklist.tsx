import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../../components/CheckboxRow';
import { FilteredOptions } from '../../components/settings/FilteredOptions';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Stack } from '../../components/Stack';
import { showToast } from '../../components/toast';
import {
  listSelectedSensors,
  planSensorAddition,
  planSensorRemoval,
} from '../../domain/radio/telemetrySlots';
import { listTelemetrySensors } from '../../domain/settings/identifiers/telemetrySensors';
import { getSensorName } from '../../i18n/radioText';
import { getDisplayedValues, useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';

/** Every sensor of the firmware, with those that were selected on opening first. */
export function SensorChecklist() {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { apiVersion } = openModel.model;
  const { editValues } = useSettingsEditor();
  const selectedIds = useEditedValues(listSelectedSensors);
  const [sensors] = useState(() => {
    const knownSensors = listTelemetrySensors(apiVersion).filter(({ name }) => name !== 'NONE');
    const knownIds = knownSensors.map(({ value }) => value);
    return union(selectedIds, knownIds).map((id) => ({
      value: id,
      label: getSensorName(id, apiVersion),
    }));
  });

  function setSensorSelected(sensorId: number, isSelected: boolean) {
    const values = getDisplayedValues(openModel);
    const newValues = isSelected
      ? planSensorAddition(openModel.valuesStore.getState().values, values, sensorId)
      : planSensorRemoval(values, sensorId);
    if (newValues) editValues(newValues);
    else showToast(t('telemetry.full'), 'warning');
  }

  return (
    <FilteredOptions options={sensors}>
      {(matchingSensors) => (
        <Stack>
          {matchingSensors.map(({ value: id, label }) => (
            <CheckboxRow
              key={id}
              title={label}
              isChecked={selectedIds.includes(id)}
              onChange={(isSelected) => setSensorSelected(id, isSelected)}
            />
          ))}
        </Stack>
      )}
    </FilteredOptions>
  );
}
