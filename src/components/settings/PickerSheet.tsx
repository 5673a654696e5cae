import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList, type Choice } from '../ChoiceList';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';

const MAX_OPTION_COUNT_WITHOUT_FILTER = 10;

interface PickerProps<Value> {
  readonly title: string;
  readonly options: readonly Choice<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
}

interface PickerSheetProps<Value> extends PickerProps<Value> {
  readonly isVisible: boolean;
  readonly subtitle?: string;
  /** Also called after a choice. */
  readonly onClose: () => void;
}

/** A single choice in a sheet, with a filter field when the list is long. */
export function PickerSheet<Value extends string | number>({
  isVisible,
  subtitle,
  onChange,
  onClose,
  ...pickerProps
}: PickerSheetProps<Value>) {
  function selectOption(value: Value) {
    onClose();
    onChange(value);
  }

  return (
    <Sheet isVisible={isVisible} title={pickerProps.title} subtitle={subtitle} onClose={onClose}>
      <Picker {...pickerProps} onChange={selectOption} />
    </Sheet>
  );
}

function Picker<Value extends string | number>({
  title,
  options,
  value,
  onChange,
}: PickerProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(query.trim().toLowerCase()),
  );

  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_FILTER && (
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
      )}
      <ChoiceList label={title} options={matchingOptions} value={value} onChange={onChange} />
      {matchingOptions.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('settingsPage.picker.noMatch', { query })}
        </Text>
      )}
    </>
  );
}
