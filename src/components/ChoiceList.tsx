import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Stack } from './Stack';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
}

interface ChoiceListProps<Value> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly Choice<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  readonly isDisabled?: boolean;
}

export function ChoiceList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: ChoiceListProps<Value>) {
  return (
    <Stack role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.description}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isDisabled={isDisabled || option.isDisabled}
            onPress={() => onChange(option.value)}
            trailing={
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'accent' : 'textSecondary'}
              />
            }
          />
        );
      })}
    </Stack>
  );
}
