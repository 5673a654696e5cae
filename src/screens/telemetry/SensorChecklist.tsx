import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../../components/CheckboxRow';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toast';
import {
  listSelectedSensors,
  planSensorAddition,
  planSensorRemoval,
} from '../../domain/radio/telemetrySlots';
import { listTelemetrySensors } from '../../domain/settings/identifiers/telemetrySensors';
import { getSensorName } from '../../i18n/radioText';
import { getDisplayedValues, useEditedValues } from '../../state/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';

/** Every sensor of the firmware, with those that were selected on opening first. */
export function SensorChecklist() {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { apiVersion } = openModel.model;
  const { editValues } = useSettingsEditor();
  const selectedIds = useEditedValues(listSelectedSensors);
  const [query, setQuery] = useState('');
  const [sensors] = useState(() => {
    const knownSensors = listTelemetrySensors(apiVersion).filter(({ name }) => name !== 'NONE');
    const knownIds = knownSensors.map(({ value }) => value);
    return union(selectedIds, knownIds).map((id) => ({ id, name: getSensorName(id, apiVersion) }));
  });
  const matchingSensors = sensors.filter(({ name }) =>
    name.toLowerCase().includes(query.trim().toLowerCase()),
  );

  function setSensorSelected(sensorId: number, isSelected: boolean) {
    const values = getDisplayedValues(openModel);
    const newValues = isSelected
      ? planSensorAddition(openModel.valuesStore.getState().values, values, sensorId)
      : planSensorRemoval(values, sensorId);
    if (newValues) editValues(newValues);
    else showToast(t('telemetry.full'), 'warning');
  }

  return (
    <>
      <TextField
        isLabelHidden
        icon="magnify"
        label={t('settingsPage.picker.filter')}
        placeholder={t('settingsPage.picker.filter')}
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <Stack>
        {matchingSensors.map(({ id, name }) => (
          <CheckboxRow
            key={id}
            title={name}
            isChecked={selectedIds.includes(id)}
            onChange={(isSelected) => setSensorSelected(id, isSelected)}
          />
        ))}
      </Stack>
      {matchingSensors.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('settingsPage.picker.noMatch', { query })}
        </Text>
      )}
    </>
  );
}
