import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Sheet } from '../../components/Sheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getGearKeys, getGearRatio, hasDrivenTail, type Rotor } from '../../domain/power/gearing';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { GearDrawing } from './GearDrawing';
import { TwoStageForm } from './TwoStageForm';

const ROTORS: readonly Rotor[] = ['main', 'tail'];

export function GearingEditor() {
  return ROTORS.map((rotor) => (
    <Stack key={rotor}>
      <RatioCard rotor={rotor} />
      {getGearKeys(rotor).map((key) => (
        <SettingRow key={key} settingKey={key} />
      ))}
    </Stack>
  ));
}

function RatioCard({ rotor }: { readonly rotor: Rotor }) {
  const { t } = useTranslation();
  const { isReadOnly } = useSettingsEditor();
  const ratio = useEditedValues((values) => getGearRatio(values, rotor));
  const isTailDriven = useEditedValues(hasDrivenTail);
  const savedRatio = getGearRatio(useSavedValues(), rotor);
  if (ratio === undefined) return null;

  const ratioText = ratio.toFixed(2);
  const speedKey = rotor === 'tail' && !isTailDriven ? 'tailMotor' : rotor;

  return (
    <Card>
      <Row>
        <GearDrawing ratio={ratio} />
        <Stack isFlexible gap="xs">
          <Text variant="label">
            {t('motor.ratioLabel', { rotor: t(`motor.rotors.${rotor}`) })}
          </Text>
          <Text variant="title">
            {savedRatio !== undefined && savedRatio !== ratio && (
              <Text variant="caption" color="textSecondary">
                {savedRatio.toFixed(2)} →{' '}
              </Text>
            )}
            {t('motor.ratio', { ratio: ratioText })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {ratio === 1
              ? t('motor.directDrive')
              : t(`motor.speeds.${speedKey}`, { ratio: ratioText })}
          </Text>
        </Stack>
      </Row>
      {ratio < 1 && (
        <Text role="alert" variant="captionStrong" color="warning">
          {t('motor.swapped')}
        </Text>
      )}
      {!isReadOnly && <TwoStageButton rotor={rotor} />}
    </Card>
  );
}

function TwoStageButton({ rotor }: { readonly rotor: Rotor }) {
  const { t } = useTranslation();
  const { editValues, isLocked } = useSettingsEditor();
  const [isFormVisible, setIsFormVisible] = useState(false);
  const rotorName = t(`motor.rotors.${rotor}`);

  function submitToothCounts(smallToothCount: number, largeToothCount: number) {
    const [smallKey, largeKey] = getGearKeys(rotor);
    editValues({ [smallKey]: smallToothCount, [largeKey]: largeToothCount });
    setIsFormVisible(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="calculator-variant-outline"
        label={t('motor.twoStage.open')}
        aria-label={t('motor.twoStage.openLabel', { rotor: rotorName })}
        isDisabled={isLocked}
        onPress={() => setIsFormVisible(true)}
      />
      <Sheet
        isVisible={isFormVisible && !isLocked}
        title={t('motor.twoStage.title')}
        subtitle={rotorName}
        onClose={() => setIsFormVisible(false)}
      >
        <TwoStageForm onSubmit={submitToothCounts} />
      </Sheet>
    </>
  );
}
