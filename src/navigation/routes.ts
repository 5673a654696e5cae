import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PageId } from '../domain/settings/settingDef';
import type { SettingKey } from '../domain/settings/settingValues';
import type { SymptomReport } from '../domain/tuning/tuningTrial';
import type { RestoreSource } from '../state/backup/restoreSource';
import type { ConnectTarget } from '../state/session/endpoint';

export interface SettingsPageParameters {
  readonly pageId: PageId;
  /** The row to open, scroll to and highlight. */
  readonly settingKey?: SettingKey;
  readonly bank?: number;
}

// React Navigation needs type aliases here: an interface has no index signature.
export type ModelTabRoutes = {
  Home: undefined;
  History: undefined;
  Help: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Front: undefined;
  DemoPicker: undefined;
  Connect: { readonly target: ConnectTarget; readonly deviceName: string };
  Search: undefined;
  AppSettings: undefined;
  AppHelp: undefined;
  Licences: undefined;
  FirmwareUpdate: undefined;
  /** Model home and its tabs. Leaving this route closes the workspace. */
  Model: NavigatorScreenParams<ModelTabRoutes> | undefined;
  SettingsPage: SettingsPageParameters;
  BenchHold: { readonly backLabel: string } | undefined;
  Calibration: undefined;
  SetupCheck: undefined;
  LiveStatus: undefined;
  ChannelMonitor: undefined;
  BlackBox: undefined;
  Vibration: { readonly logId: string };
  Traces: { readonly logId: string } | undefined;
  StickResponse: { readonly logId: string };
  /** Starts with this flight and its neighbour. */
  FlightComparison: { readonly logId: string };
  FlightTune: { readonly logId: string };
  Prepared: undefined;
  Wizard: undefined;
  Tuning: undefined;
  Symptom: Pick<SymptomReport, 'symptomId'> & Partial<SymptomReport>;
  Backups: undefined;
  Restore: { readonly source: RestoreSource };
  Compare: undefined;
  Comparison: { readonly backupId: string };
  /** `pageId` is the page that it was opened from, and `bank` the bank to copy. */
  CopyBank: { readonly pageId: PageId; readonly bank: number };
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export const RootStack = createNativeStackNavigator<RootRoutes>();

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
