import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SettingHeading } from '../../components/settings/SettingHeading';
import { usePageEdits } from '../../components/settings/usePageEdits';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  listSelectedSensors,
  TELEMETRY_SLOT_COUNT,
  TELEMETRY_SLOT_KEYS,
} from '../../domain/radio/telemetrySlots';
import { getSensorName } from '../../i18n/radioText';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { SensorChecklist } from './SensorChecklist';

export function SensorsEditor() {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const { isLocked, isReadOnly } = useSettingsEditor();
  const sensorIds = useEditedValues(listSelectedSensors);
  const savedSensorIds = listSelectedSensors(useSavedValues());
  const isModified = usePageEdits(TELEMETRY_SLOT_KEYS, (edits) => edits.length > 0);
  const [isChoosing, setIsChoosing] = useState(false);
  const usage = t('telemetry.usage', { used: sensorIds.length, total: TELEMETRY_SLOT_COUNT });

  function renderChip(sensorId: number) {
    const name = getSensorName(sensorId, apiVersion);
    if (!sensorIds.includes(sensorId)) {
      const label = t('telemetry.removed', { name });
      return <Chip key={sensorId} isOnCard icon="minus" color="textSecondary" label={label} />;
    }
    if (savedSensorIds.includes(sensorId)) return <Chip key={sensorId} isOnCard label={name} />;
    return <Chip key={sensorId} isFilled icon="plus" color="accent" label={name} />;
  }

  return (
    <Card>
      <SettingHeading
        label={t('telemetry.label')}
        term={t('telemetry.term')}
        help={t('telemetry.help')}
        isModified={isModified}
      />
      <Text variant="caption" color="textSecondary">
        {sensorIds.length === 0 ? t('telemetry.empty') : usage}
      </Text>
      <Row isWrapping>{union(savedSensorIds, sensorIds).map(renderChip)}</Row>
      {!isReadOnly && (
        <Button
          variant="secondary"
          icon="playlist-edit"
          label={t('telemetry.choose')}
          isDisabled={isLocked}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <Sheet
        isVisible={isChoosing && !isLocked}
        title={t('telemetry.choose')}
        subtitle={usage}
        onClose={() => setIsChoosing(false)}
      >
        <SensorChecklist />
      </Sheet>
    </Card>
  );
}
