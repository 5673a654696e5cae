import { useState } from 'react';
import type { Choice } from '../ChoiceList';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { PickerSheet } from './PickerSheet';
import { SelectButton } from './SelectButton';

interface SelectFieldProps<Value> {
  readonly label: string;
  /** For a field whose card already says what it is. */
  readonly isLabelHidden?: boolean;
  /** Shown in the sheet, below the label. */
  readonly description?: string;
  readonly options: readonly Choice<Value>[];
  readonly value: Value | null;
  /** Shown when `value` is not an option. */
  readonly placeholder?: string;
  readonly oldValueText?: string;
  readonly isDisabled: boolean;
  readonly onChange: (value: Value) => void;
}

/** A labelled choice inside a card, which opens a picker. */
export function SelectField<Value extends string | number>({
  label,
  isLabelHidden = false,
  description,
  placeholder = '',
  oldValueText,
  isDisabled,
  ...pickerProps
}: SelectFieldProps<Value>) {
  const [isPicking, setIsPicking] = useState(false);
  const selectedOption = pickerProps.options.find(({ value }) => value === pickerProps.value);
  return (
    <Stack gap="xs">
      {!isLabelHidden && (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <SelectButton
        label={label}
        valueText={selectedOption?.label ?? placeholder}
        oldValueText={oldValueText}
        isDisabled={isDisabled}
        onPress={() => setIsPicking(true)}
      />
      <PickerSheet
        isVisible={isPicking && !isDisabled}
        title={label}
        subtitle={description}
        onClose={() => setIsPicking(false)}
        {...pickerProps}
      />
    </Stack>
  );
}
