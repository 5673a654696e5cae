import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { AccentName, ThemeMode } from '../domain/preferences';
import { getColors } from './colors';
import { createPaperTheme } from './libraryThemes';
import { ThemeContext } from './theme';

interface ThemeProviderProps {
  readonly mode: ThemeMode;
  readonly accent: AccentName;
  readonly children: ReactNode;
}

export function ThemeProvider({ mode, accent, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = useMemo(() => ({ scheme, colors: getColors(scheme, accent) }), [scheme, accent]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
