import type { BackupContent } from '../../domain/backup/backup';
import { convertValues } from '../../domain/backup/restore/convertValues';
import { getRowId } from '../../domain/backup/settingRows';
import { getSettingDef } from '../../domain/settings/catalog';
import { parseAddressId, type SettingAddress } from '../../domain/settings/settingValues';
import type { OperationContext } from '../operationContext';
import { readConfiguration, type ConfigurationReadOptions } from './readConfiguration';

/** A whole read omits unused adjustments and bus servos. Returns those that the source uses. */
function listUnreadAddresses(source: BackupContent, current: BackupContent): SettingAddress[] {
  const { values } = convertValues(source, current.apiVersion);
  return Object.entries(values)
    .filter(([addressId]) => !(addressId in current.values))
    .filter(([key, value]) => {
      if (key.startsWith('adjfunc.')) return values[`${getRowId(key)}.function`] !== 0;
      return (
        key.startsWith('servo.') && value !== getSettingDef(current.apiVersion, key).defaultValue
      );
    })
    .map(([addressId]) => parseAddressId(addressId));
}

/** Reads the configuration that the diff compares with, and that the safety backup holds. */
export async function readRestoreBaseline(
  context: OperationContext,
  source: BackupContent,
  options: Omit<ConfigurationReadOptions, 'priority'> = {},
): Promise<BackupContent> {
  const current = await readConfiguration(context, { ...options, priority: 'pilot' });
  const addresses = listUnreadAddresses(source, current);
  const otherValues =
    addresses.length > 0
      ? await context.link.readSettings(addresses, { signal: options.signal })
      : {};
  const values = { ...otherValues, ...current.values };
  await context.recordValues(values);
  return { ...current, values };
}
