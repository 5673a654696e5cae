import { groupBy } from 'es-toolkit';
import { getCatalog } from '../../domain/settings/catalog';
import { formatAddressId, type SettingAddress } from '../../domain/settings/settingValues';
import type { ReadOptions } from '../../link/settingCalls';
import { getOperationContext, type OpenModel } from '../openModel';

/** Returns false if the link skipped one of the addresses' banks. */
export async function refreshValues(
  openModel: OpenModel,
  addresses: readonly SettingAddress[],
  options?: ReadOptions,
): Promise<boolean> {
  const context = getOperationContext(openModel);
  const values = await context.link.readSettings(addresses, options);
  await context.recordValues(values);
  const bankedAddresses = addresses.filter((address) => address.bank !== null);
  const catalog = getCatalog(openModel.model.apiVersion);
  const addressesByBank = groupBy(
    bankedAddresses.filter(({ key }) => catalog.has(key)),
    ({ key, bank }) => [catalog.get(key)?.bankKind, bank].join(),
  );
  return Object.values(addressesByBank).every((bankAddresses) =>
    bankAddresses.some((address) => formatAddressId(address) in values),
  );
}
