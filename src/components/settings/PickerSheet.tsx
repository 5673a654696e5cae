import { ChoiceList, type Choice } from '../ChoiceList';
import { Sheet } from '../Sheet';
import { FilteredOptions } from './FilteredOptions';

interface PickerSheetProps<Value> {
  readonly isVisible: boolean;
  readonly title: string;
  readonly subtitle?: string;
  readonly options: readonly Choice<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  /** Also called after a choice. */
  readonly onClose: () => void;
}

/** A single choice in a sheet, with a filter field when the list is long. */
export function PickerSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: PickerSheetProps<Value>) {
  function selectOption(newValue: Value) {
    sheetProps.onClose();
    onChange(newValue);
  }

  return (
    <Sheet {...sheetProps}>
      <FilteredOptions options={options}>
        {(matchingOptions) => (
          <ChoiceList
            label={sheetProps.title}
            options={matchingOptions}
            value={value}
            onChange={selectOption}
          />
        )}
      </FilteredOptions>
    </Sheet>
  );
}
