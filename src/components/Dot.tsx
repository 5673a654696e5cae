import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

interface DotProps {
  readonly color?: ColorName;
  /** The accessible name. Without it the dot is decorative. */
  readonly label?: string;
}

export function Dot({ color = 'accent', label }: DotProps) {
  const { colors } = useTheme();
  const shape = { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill };
  const accessibility = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : {};
  return <View style={[shape, { backgroundColor: colors[color] }]} {...accessibility} />;
}
