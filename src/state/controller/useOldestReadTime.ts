import { useStore } from 'zustand';
import { formatAddressId, type SettingAddress } from '../../domain/settings/settingValues';
import { useOpenModel } from '../useWorkspace';

/** Returns the earliest time at which one of the addresses was last read; null if none was read. */
export function useOldestReadTime(addresses: readonly SettingAddress[]): number | null {
  return useStore(useOpenModel().valuesStore, ({ readTimesMs }) => {
    const timesMs = addresses.flatMap((address) => readTimesMs[formatAddressId(address)] ?? []);
    return timesMs.length > 0 ? Math.min(...timesMs) : null;
  });
}
