import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { PickerSheet } from '../../components/settings/PickerSheet';
import { SelectButton } from '../../components/settings/SelectButton';
import { SettingHeading } from '../../components/settings/SettingHeading';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Text } from '../../components/Text';
import {
  findServoType,
  getServoTypeValues,
  SERVO_TYPE_IDS,
  type ServoTypeId,
} from '../../domain/bench/servoTypes';
import { useSavedValues } from '../../state/edits';
import { useEditedValues } from '../../state/useEditedValues';

export function ServoTypeCard({ servoNumber }: { readonly servoNumber: number }) {
  const { t } = useTranslation();
  const { editValues, isLocked, isReadOnly } = useSettingsEditor();
  const [isPicking, setIsPicking] = useState(false);
  const typeId = useEditedValues((values) => findServoType(values, servoNumber));
  const savedTypeId = findServoType(useSavedValues(), servoNumber);
  const isModified = typeId !== savedTypeId;
  const label = t('servos.type.label', { number: servoNumber });
  const getTypeLabel = (id: ServoTypeId | null) =>
    id ? t(`servos.types.${id}.label`) : t('servos.type.custom');

  return (
    <Card>
      <SettingHeading
        label={label}
        term={t('servos.type.term')}
        help={t('servos.type.help')}
        isModified={isModified}
      />
      {isReadOnly ? (
        <Text variant="button">{getTypeLabel(typeId)}</Text>
      ) : (
        <SelectButton
          label={label}
          valueText={getTypeLabel(typeId)}
          oldValueText={isModified ? getTypeLabel(savedTypeId) : undefined}
          isDisabled={isLocked}
          onPress={() => setIsPicking(true)}
        />
      )}
      <PickerSheet
        isVisible={isPicking && !isLocked}
        title={label}
        subtitle={t('servos.type.hint')}
        options={SERVO_TYPE_IDS.map((value) => ({
          value,
          label: getTypeLabel(value),
          description: t(`servos.types.${value}.description`),
        }))}
        value={typeId}
        onChange={(newTypeId) => editValues(getServoTypeValues(servoNumber, newTypeId))}
        onClose={() => setIsPicking(false)}
      />
    </Card>
  );
}
