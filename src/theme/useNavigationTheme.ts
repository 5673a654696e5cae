import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { createNavigationTheme } from './libraryThemes';
import { useTheme } from './theme';

/** The `theme` prop of `NavigationContainer`. */
export function useNavigationTheme(): NavigationTheme {
  const theme = useTheme();
  return useMemo(() => createNavigationTheme(theme), [theme]);
}
