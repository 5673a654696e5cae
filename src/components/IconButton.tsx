import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { opacities, radii, sizes } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  /** The accessible name. */
  readonly label: string;
  readonly color?: ColorName;
  /** The colour of a circle behind the icon. */
  readonly fill?: ColorName;
  readonly size?: number;
}

/** Memoised, because every move of a slider renders a row that has three. */
export const IconButton = memo(function IconButton({
  icon,
  label,
  color,
  fill,
  size = sizes.touchTarget,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        props.isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disabled: { opacity: opacities.disabled },
});
