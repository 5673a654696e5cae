import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { PillTabBar } from '../components/PillTabBar';
import { AppSettingsTab } from '../screens/appSettings/AppSettingsScreen';
import { HelpTab } from '../screens/help/HelpScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { useWorkspace } from '../state/useWorkspace';
import type { ModelTabRoutes, ScreenProps } from './routes';
import { useWorkspaceExit } from './useWorkspaceExit';

const Tabs = createBottomTabNavigator<ModelTabRoutes>();

const TAB_ICONS = {
  Home: 'home',
  History: 'history',
  Help: 'help-circle-outline',
  Settings: 'cog-outline',
} as const;

export function ModelTabs({ navigation }: ScreenProps<'Model'>) {
  const { t } = useTranslation();
  const { session, openModel } = useWorkspace();
  useWorkspaceExit(navigation);
  if (!session && !openModel) return null;

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <PillTabBar {...props} icons={TAB_ICONS} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={{ title: t('controls.home') }} />
      {openModel && (
        <Tabs.Screen
          name="History"
          component={HistoryScreen}
          options={{ title: t('history.title') }}
        />
      )}
      <Tabs.Screen name="Help" component={HelpTab} options={{ title: t('help.title') }} />
      <Tabs.Screen
        name="Settings"
        component={AppSettingsTab}
        options={{ title: t('appSettings.title') }}
      />
    </Tabs.Navigator>
  );
}
