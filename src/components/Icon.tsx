import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { sizes } from '../theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly color?: ColorName;
  readonly size?: number;
}

/** Hidden from screen readers: the surrounding control carries the name. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
