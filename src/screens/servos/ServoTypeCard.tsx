import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/settings/SelectField';
import { SettingHeading } from '../../components/settings/SettingHeading';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Text } from '../../components/Text';
import {
  findServoType,
  getServoTypeValues,
  SERVO_TYPE_IDS,
  type ServoTypeId,
} from '../../domain/bench/servoTypes';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';

export function ServoTypeCard({ servoNumber }: { readonly servoNumber: number }) {
  const { t } = useTranslation();
  const { editValues, isLocked, isReadOnly } = useSettingsEditor();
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
        <SelectField
          isLabelHidden
          label={label}
          description={t('servos.type.hint')}
          options={SERVO_TYPE_IDS.map((value) => ({
            value,
            label: getTypeLabel(value),
            description: t(`servos.types.${value}.description`),
          }))}
          value={typeId}
          placeholder={getTypeLabel(null)}
          oldValueText={isModified ? getTypeLabel(savedTypeId) : undefined}
          isDisabled={isLocked}
          onChange={(newTypeId) => editValues(getServoTypeValues(servoNumber, newTypeId))}
        />
      )}
    </Card>
  );
}
