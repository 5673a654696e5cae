import type { ReactNode } from 'react';
import { Fragment } from 'react';
import { AppSettingsScreen } from '../screens/appSettings/AppSettingsScreen';
import { LicencesScreen } from '../screens/appSettings/LicencesScreen';
import { BackupsScreen } from '../screens/backups/BackupsScreen';
import { BenchHoldScreen } from '../screens/benchHold/BenchHoldScreen';
import { CalibrationScreen } from '../screens/benchHold/CalibrationScreen';
import { BlackBoxScreen } from '../screens/blackbox/BlackBoxScreen';
import { VibrationScreen } from '../screens/vibration/VibrationScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { ComparisonScreen } from '../screens/compare/ComparisonScreen';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { CopyBankScreen } from '../screens/copyBank/CopyBankScreen';
import { DemoPickerScreen } from '../screens/demo/DemoPickerScreen';
import { FirmwareUpdateScreen } from '../screens/firmware/FirmwareUpdateScreen';
import { FlightComparisonScreen } from '../screens/flightCompare/FlightComparisonScreen';
import { FlightTuneScreen } from '../screens/flightTune/FlightTuneScreen';
import { FrontScreen } from '../screens/front/FrontScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { ChannelMonitorScreen } from '../screens/liveStatus/ChannelMonitorScreen';
import { LiveStatusScreen } from '../screens/liveStatus/LiveStatusScreen';
import { PreparedScreen } from '../screens/prepare/PreparedScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsPageScreen } from '../screens/settingsPage/SettingsPageScreen';
import { SetupCheckScreen } from '../screens/setupCheck/SetupCheckScreen';
import { StickResponseScreen } from '../screens/stickResponse/StickResponseScreen';
import { TracesScreen } from '../screens/traces/TracesScreen';
import { WizardScreen } from '../screens/wizard/WizardScreen';
import { SymptomScreen } from '../screens/tuning/SymptomScreen';
import { TuningScreen } from '../screens/tuning/TuningScreen';
import { useWorkspace } from '../state/useWorkspace';
import { ModelTabs } from './ModelTabs';
import { RootStack } from './routes';

/** From iOS 26 the back swipe starts anywhere by default, where it competes with a slider drag. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Renders a screen only while a model is open, and anew when its firmware version changes. */
function OpenModelGuard({ children }: { readonly children: ReactNode }) {
  const model = useWorkspace().openModel?.model;
  if (!model) return null;
  return <Fragment key={`${model.id} ${model.apiVersion}`}>{children}</Fragment>;
}

export function RootNavigator() {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Front" component={FrontScreen} />
      <RootStack.Screen name="DemoPicker" component={DemoPickerScreen} />
      <RootStack.Screen name="Connect" component={ConnectScreen} />
      <RootStack.Screen name="Search" component={SearchScreen} />
      <RootStack.Screen name="AppSettings" component={AppSettingsScreen} />
      <RootStack.Screen name="AppHelp" component={HelpScreen} />
      <RootStack.Screen name="Licences" component={LicencesScreen} />
      <RootStack.Screen name="FirmwareUpdate" component={FirmwareUpdateScreen} />
      <RootStack.Screen name="Model" component={ModelTabs} options={{ gestureEnabled: false }} />
      <RootStack.Screen name="ChannelMonitor" component={ChannelMonitorScreen} />
      <RootStack.Group screenLayout={({ children }) => <OpenModelGuard>{children}</OpenModelGuard>}>
        <RootStack.Screen name="SettingsPage" component={SettingsPageScreen} />
        <RootStack.Screen name="CopyBank" component={CopyBankScreen} />
        <RootStack.Screen name="BenchHold" component={BenchHoldScreen} />
        <RootStack.Screen name="Calibration" component={CalibrationScreen} />
        <RootStack.Screen name="SetupCheck" component={SetupCheckScreen} />
        <RootStack.Screen name="LiveStatus" component={LiveStatusScreen} />
        <RootStack.Screen name="BlackBox" component={BlackBoxScreen} />
        <RootStack.Screen name="Vibration" component={VibrationScreen} />
        <RootStack.Screen name="Traces" component={TracesScreen} />
        <RootStack.Screen name="StickResponse" component={StickResponseScreen} />
        <RootStack.Screen name="FlightComparison" component={FlightComparisonScreen} />
        <RootStack.Screen name="FlightTune" component={FlightTuneScreen} />
        <RootStack.Screen name="Prepared" component={PreparedScreen} />
        <RootStack.Screen name="Wizard" component={WizardScreen} />
        <RootStack.Screen name="Tuning" component={TuningScreen} />
        <RootStack.Screen name="Symptom" component={SymptomScreen} />
        <RootStack.Screen name="Backups" component={BackupsScreen} />
        <RootStack.Screen name="Restore" component={RestoreScreen} />
        <RootStack.Screen name="Compare" component={CompareScreen} />
        <RootStack.Screen name="Comparison" component={ComparisonScreen} />
      </RootStack.Group>
    </RootStack.Navigator>
  );
}
