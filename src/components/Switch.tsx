import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { opacities, radii, sizes, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

/** The picture of a switch, for a control that is the touch target itself. */
export function SwitchTrack({ isOn }: { readonly isOn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

interface SwitchProps {
  /** The accessible name. */
  readonly label: string;
  readonly isOn: boolean;
  readonly isDisabled?: boolean;
  readonly onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, isDisabled, onChange }: SwitchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  disabled: { opacity: opacities.disabled },
  track: {
    width: sizes.button,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onAccent },
}));
