import { createContext, useContext } from 'react';
import { getColors, type Colors, type ColorScheme } from './colors';

export interface Theme {
  readonly scheme: ColorScheme;
  readonly colors: Colors;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'dark',
  colors: getColors('dark', 'orange'),
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
