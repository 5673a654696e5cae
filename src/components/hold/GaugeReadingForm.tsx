import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HoldTarget } from '../../domain/bench/holdTarget';
import { parseTypedNumber, type NumberField } from '../../domain/parseTypedNumber';
import { Button } from '../Button';
import { getKeyboardType } from '../settings/NumberDialog';
import { Stack } from '../Stack';
import { TextField } from '../TextField';
import { useIsHeld } from './useBenchHold';

const READING_FIELD: NumberField = { min: -60, max: 60, decimalCount: 1, unit: '°' };

interface GaugeReadingFormProps {
  /** A reading counts only while this target is held. */
  readonly target: HoldTarget;
  readonly angleText: string;
  readonly onSubmit: (measuredDegrees: number) => void;
}

export function GaugeReadingForm({ target, angleText, onSubmit }: GaugeReadingFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  const isHolding = useIsHeld(target);

  function changeText(newText: string) {
    setText(newText);
    setErrorText(null);
  }

  function submitReading() {
    if (!isHolding) return;
    const parsed = parseTypedNumber(text, READING_FIELD);
    const isValid = parsed.status === 'valid' && Math.abs(parsed.value) <= READING_FIELD.max;
    if (isValid) onSubmit(parsed.value);
    else setErrorText(t('bench.calibration.invalidReading'));
  }

  return (
    <Stack>
      <TextField
        label={t('bench.calibration.reading')}
        hint={isHolding ? undefined : t('bench.calibration.holdFirst', { angle: angleText })}
        error={errorText}
        suffix={READING_FIELD.unit}
        keyboardType={getKeyboardType(READING_FIELD)}
        returnKeyType="done"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitReading}
      />
      <Button
        variant={text === '' ? 'secondary' : 'primary'}
        label={t('bench.calibration.useReading')}
        isDisabled={!isHolding}
        onPress={submitReading}
      />
    </Stack>
  );
}
