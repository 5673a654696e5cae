import { ListRow, type ListRowProps } from './ListRow';
import { SwitchTrack } from './Switch';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is one large target and one screen reader element. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={isOn}
      accessibilityHint={props.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
      {...props}
    />
  );
}
