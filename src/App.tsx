import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { OverlayHost } from './components/OverlayHost';
import { SaveFlowPrompts } from './components/settings/SaveFlowPrompts';
import './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './screens/failure/CrashBoundary';
import { FailureScreen } from './screens/failure/FailureScreen';
import type { Services } from './services';
import type { AppState } from './state/appState';
import { AppStateContext } from './state/useAppState';
import { useAppStartup } from './state/useAppStartup';
import { useWorkspace, WorkspaceContext } from './state/useWorkspace';
import { ThemeProvider } from './theme/ThemeProvider';
import { useAppFonts } from './theme/useAppFonts';
import { useNavigationTheme } from './theme/useNavigationTheme';

const WORKSPACE_NAVIGATION_STATE = { routes: [{ name: 'Front' }, { name: 'Model' }] };

export function App({ services }: { readonly services: Services }) {
  const areFontsLoaded = useAppFonts();
  const startup = useAppStartup(services);
  const isStarting = !areFontsLoaded || startup.status === 'starting';

  useEffect(() => {
    if (!isStarting) services.hideSplashScreen();
  }, [isStarting, services]);

  if (isStarting) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {startup.status === 'ready' ? (
          <StateProviders app={startup.app} />
        ) : (
          <ThemeProvider mode="system" accent="orange">
            <FailureScreen error={startup.error} onRetry={startup.retry} />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function StateProviders({ app }: { readonly app: AppState }) {
  const workspace = useStore(app.workspaceStore);
  const { themeMode, accentName } = useStore(app.preferencesStore);

  return (
    <AppStateContext value={app}>
      <WorkspaceContext value={workspace}>
        <ThemeProvider mode={themeMode} accent={accentName}>
          <CrashBoundary>
            <OverlayHost>
              <Navigation />
              {workspace.openModel && <SaveFlowPrompts />}
            </OverlayHost>
          </CrashBoundary>
        </ThemeProvider>
      </WorkspaceContext>
    </AppStateContext>
  );
}

/** After a crash the navigator mounts again, while a workspace can still be open. */
function Navigation() {
  const { session, openModel } = useWorkspace();
  const initialState = (session ?? openModel) ? WORKSPACE_NAVIGATION_STATE : undefined;
  return (
    <NavigationContainer theme={useNavigationTheme()} initialState={initialState}>
      <RootNavigator />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
