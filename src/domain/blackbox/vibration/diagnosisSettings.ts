import type { ApiVersion } from '../../apiVersion';
import { getCatalog } from '../../settings/catalog';
import type { SettingAddress } from '../../settings/settingValues';
import type { LogHeader } from '../decoder/logHeader';
import { getHeaderFilterSettings } from '../headerSettings';

/** What a log lacks: the drive train, and the source of the head speed. */
const DRIVE_KEYS = [
  'main_rotor_gear_ratio[0]',
  'main_rotor_gear_ratio[1]',
  'tail_rotor_gear_ratio[0]',
  'tail_rotor_gear_ratio[1]',
  'tail_rotor_mode',
  'dshot_bidir',
  'feature.FREQ_SENSOR',
];

/** The controller's settings that the diagnosis of this log depends on. */
export function listDiagnosisAddresses(
  header: LogHeader,
  apiVersion: ApiVersion,
): SettingAddress[] {
  const catalog = getCatalog(apiVersion);
  return [...Object.keys(getHeaderFilterSettings(header)), ...DRIVE_KEYS]
    .filter((key) => catalog.has(key))
    .map((key) => ({ key, bank: null }));
}
