import { getNumber, type SettingValues } from '../settings/settingValues';

const DEVICE = { none: 0, flash: 1, sdCard: 2, serial: 3 };
/** Less than a minute of flight. */
const MIN_FREE_BYTES = 1_000_000;

/** Why the next flight will not be downloadable. */
export type StorageProblem = 'sdCard' | 'serial' | 'noFlash' | 'noDevice' | 'full';

interface FlashUsage {
  readonly isSupported: boolean;
  readonly totalBytes: number;
  readonly usedBytes: number;
}

/** `flash` is null until it has been read. */
export function findStorageProblem(
  values: SettingValues,
  flash: FlashUsage | null,
): StorageProblem | null {
  const device = getNumber(values, 'blackbox_device');
  if (device === DEVICE.sdCard) return 'sdCard';
  if (device === DEVICE.serial) return 'serial';
  if (!flash) return null;
  if (!flash.isSupported || flash.totalBytes === 0) return 'noFlash';
  if (device === DEVICE.none) return 'noDevice';
  const isFull = flash.totalBytes - flash.usedBytes < MIN_FREE_BYTES;
  return isFull && getNumber(values, 'blackbox_rolling_erase') === 0 ? 'full' : null;
}
