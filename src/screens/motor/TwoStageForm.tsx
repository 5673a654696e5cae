import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';

const STAGES = [
  ['firstSmall', 'firstLarge'],
  ['secondSmall', 'secondLarge'],
] as const;
/** The product of two tooth counts must fit the firmware's 16 bits. */
const MAX_TOOTH_COUNT = 255;

type Gear = (typeof STAGES)[number][number];

function parseToothCount(text = ''): number | null {
  const toothCount = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return toothCount >= 1 && toothCount <= MAX_TOOTH_COUNT ? toothCount : null;
}

interface TwoStageFormProps {
  readonly onSubmit: (smallToothCount: number, largeToothCount: number) => void;
}

/** Multiplies the tooth counts of two stages. It does not reduce the fraction. */
export function TwoStageForm({ onSubmit }: TwoStageFormProps) {
  const { t } = useTranslation();
  const [texts, setTexts] = useState<Partial<Record<Gear, string>>>({});
  const getToothCount = (gear: Gear) => parseToothCount(texts[gear]) ?? 0;
  const small = getToothCount('firstSmall') * getToothCount('secondSmall');
  const large = getToothCount('firstLarge') * getToothCount('secondLarge');
  const isComplete = small > 0 && large > 0;
  const invalidText = t('motor.twoStage.invalid', { max: MAX_TOOTH_COUNT });

  return (
    <>
      <Text color="textSecondary">{t('motor.twoStage.description')}</Text>
      {STAGES.map((gears) => (
        <Row key={gears[0]} align="flex-start">
          {gears.map((gear) => (
            <Stack key={gear} isFlexible>
              <TextField
                label={t(`motor.twoStage.fields.${gear}`)}
                keyboardType="number-pad"
                value={texts[gear] ?? ''}
                error={texts[gear] && getToothCount(gear) === 0 ? invalidText : undefined}
                onChangeText={(text) => setTexts({ ...texts, [gear]: text })}
              />
            </Stack>
          ))}
        </Row>
      ))}
      {isComplete && (
        <Text aria-live="polite" variant="bodyStrong" align="center">
          {t('motor.twoStage.result', { small, large, ratio: (large / small).toFixed(2) })}
        </Text>
      )}
      <Button
        label={t('motor.twoStage.submit')}
        isDisabled={!isComplete}
        onPress={() => onSubmit(small, large)}
      />
    </>
  );
}
