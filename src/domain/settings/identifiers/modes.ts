import type { ApiVersion } from '../../apiVersion';
import { filterByVersion, type VersionRange } from '../../versionRange';
import type { SettingOption } from '../settingDef';

export const MODE_RANGE_COUNT = 20;

const MODES: readonly (SettingOption & VersionRange)[] = [
  { value: 0, name: 'ARM' },
  { value: 1, name: 'ANGLE' },
  { value: 2, name: 'HORIZON' },
  { value: 3, name: 'ALTHOLD' },
  { value: 13, name: 'BEEPER' },
  { value: 15, name: 'LEDLOW' },
  { value: 17, name: 'CALIB' },
  { value: 19, name: 'OSD DISABLE' },
  { value: 20, name: 'TELEMETRY' },
  { value: 26, name: 'BLACKBOX' },
  { value: 27, name: 'FAILSAFE' },
  { value: 31, name: 'BLACKBOX ERASE' },
  { value: 32, name: 'CAMERA CONTROL 1' },
  { value: 33, name: 'CAMERA CONTROL 2' },
  { value: 34, name: 'CAMERA CONTROL 3' },
  { value: 36, name: 'PREARM' },
  { value: 37, name: 'GPS BEEP SATELLITE COUNT' },
  { value: 39, name: 'VTX PIT MODE' },
  { value: 40, name: 'USER1' },
  { value: 41, name: 'USER2' },
  { value: 42, name: 'USER3' },
  { value: 43, name: 'USER4' },
  { value: 45, name: 'PARALYZE' },
  { value: 46, name: 'GPS RESCUE' },
  { value: 47, name: 'TRAINER' },
  { value: 48, name: 'VTX CONTROL DISABLE' },
  { value: 51, name: 'STICK COMMANDS DISABLE' },
  { value: 52, name: 'BEEPER MUTE' },
  { value: 53, name: 'RESCUE' },
  { value: 55, name: 'GOVERNOR FALLBACK', since: '12.9' },
  { value: 56, name: 'GOVERNOR SUSPEND', since: '12.9' },
  { value: 57, name: 'GOVERNOR BYPASS', since: '12.9' },
];

/** Returns the modes that a switch can select, by their permanent id. */
export function listModes(apiVersion: ApiVersion): SettingOption[] {
  return filterByVersion(MODES, apiVersion).map(({ value, name }) => ({ value, name }));
}
