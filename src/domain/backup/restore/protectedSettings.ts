import { findSettingLocation } from '../../settings/pages/settingLocation';
import type { SettingAddress } from '../../settings/settingValues';
import type { BackupContent } from '../backup';
import { isBoardSpecific } from '../boardSettings';
import type { SkipReason } from './skippedSetting';

/** How the backup's controller relates to the connected one. */
export type BackupOrigin = 'sameController' | 'replacedController' | 'otherHelicopter';

/** The board keeps the link speed whatever is written, so that its own link survives. */
const LINK_SPEED_KEYS = ['crsf_telemetry_link_rate', 'crsf_telemetry_link_ratio'];

/** Text without a controller UID counts as another helicopter's until the pilot says otherwise. */
export function isFromController(source: BackupContent, controllerUid: string | null): boolean {
  return source.controllerUid !== null && source.controllerUid === controllerUid;
}

/** Head speed is per bank, but it is not tuning: another helicopter's can overspeed the blades. */
function isTuning({ key, bank }: SettingAddress): boolean {
  if (bank !== null) return key !== 'gov_headspeed';
  return !key.startsWith('feature.') && findSettingLocation(key)?.pageId === 'filters';
}

/** Returns why a restore must leave the setting alone, whatever its value. */
export function findProtection(
  address: SettingAddress,
  origin: BackupOrigin,
): SkipReason | undefined {
  if (origin === 'otherHelicopter' && !isTuning(address)) return 'otherHelicopter';
  if (origin === 'replacedController' && isBoardSpecific(address.key)) return 'boardSpecific';
  if (LINK_SPEED_KEYS.includes(address.key)) return 'link';
  if (address.key.startsWith('stats_total_')) return 'flightCounter';
  return undefined;
}
