import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface SpinnerProps {
  readonly color?: ColorName;
  readonly size?: 'small' | 'large';
}

/** Hidden from screen readers: the adjacent text names the activity. */
export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
