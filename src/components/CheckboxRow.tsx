import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'isDisabled'
> {
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...props }: CheckboxRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-label={props.title}
      aria-checked={isChecked}
      accessibilityHint={props.subtitle}
      icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      iconColor={isChecked ? 'accent' : 'textSecondary'}
      trailing={null}
      onPress={() => onChange(!isChecked)}
      {...props}
    />
  );
}
