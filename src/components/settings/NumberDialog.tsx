import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { parseTypedNumber, type NumberField } from '../../domain/parseTypedNumber';
import { PromptDialog } from '../PromptDialog';

interface NumberDialogProps {
  readonly isVisible: boolean;
  readonly title: string;
  /** In display units, like `value` and the argument of `onSubmit`. */
  readonly field: NumberField;
  readonly value: number;
  readonly onSubmit: (value: number) => void;
  readonly onCancel: () => void;
}

export function getKeyboardType({ min, decimalCount }: NumberField): KeyboardTypeOptions {
  // The numeric keypads of iOS have no minus key.
  if (min < 0) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return decimalCount > 0 ? 'decimal-pad' : 'number-pad';
}

/** Typed entry of a number. It submits only a value within the field's limits. */
export function NumberDialog({ field, value, onSubmit, ...dialogProps }: NumberDialogProps) {
  const { t } = useTranslation();
  if (!dialogProps.isVisible) return null;

  const min = round(field.min, field.decimalCount);
  const max = round(field.max, field.decimalCount);
  const range = t('settingsPage.entry.range', { min, max: `${max} ${field.unit}`.trim() });

  function validateText(text: string): string | null {
    const parsed = parseTypedNumber(text, field);
    if (parsed.status === 'ambiguous') {
      const { decimalValue, groupedValue } = parsed;
      return t('settingsPage.entry.ambiguous', { decimalValue, groupedValue });
    }
    if (parsed.status !== 'valid' || parsed.value < min || parsed.value > max) {
      return t('settingsPage.entry.invalid', { range });
    }
    const isUnexpectedFraction = field.decimalCount === 0 && !Number.isInteger(parsed.value);
    return isUnexpectedFraction ? t('settingsPage.entry.notInteger', { range }) : null;
  }

  function submitText(text: string) {
    const parsed = parseTypedNumber(text, field);
    if (parsed.status === 'valid') onSubmit(parsed.value);
  }

  return (
    <PromptDialog
      label={t('settingsPage.entry.value')}
      initialValue={String(round(value, field.decimalCount))}
      hint={range}
      suffix={field.unit}
      keyboardType={getKeyboardType(field)}
      submitLabel={t('settingsPage.entry.submit')}
      validate={validateText}
      onSubmit={submitText}
      {...dialogProps}
    />
  );
}
