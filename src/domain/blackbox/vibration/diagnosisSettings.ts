import type { ApiVersion } from '../../apiVersion';
import { getGearKeys } from '../../power/gearing';
import { getCatalog } from '../../settings/catalog';
import type { SettingAddress } from '../../settings/settingValues';
import type { LogHeader } from '../decoder/logHeader';
import { getHeaderFilterSettings } from '../headerSettings';

/** What a log lacks: the drive train, and the source of the head speed. */
const DRIVE_KEYS = [
  ...getGearKeys('main'),
  ...getGearKeys('tail'),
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
