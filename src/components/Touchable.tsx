import type { ReactNode } from 'react';
import type { AccessibilityProps, Insets, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { applyOpacity } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { opacities } from '../theme/tokens';

export interface TouchableProps extends AccessibilityProps {
  readonly onPress?: () => void;
  readonly onLongPress?: () => void;
  readonly onPressIn?: () => void;
  readonly onPressOut?: () => void;
  readonly isDisabled?: boolean;
  readonly hitSlop?: number | Insets;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The base of every control: a button role by default, and the platform's pressed feedback. */
export function Touchable({ isDisabled = false, children, ...props }: TouchableProps) {
  const { colors } = useTheme();
  const pressedColor = applyOpacity(colors.text, opacities.tint);
  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={isDisabled}
      rippleColor={pressedColor}
      underlayColor={pressedColor}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
