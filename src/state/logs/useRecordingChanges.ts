import { useCallback, useMemo } from 'react';
import { getRecordingChanges } from '../../domain/blackbox/recordingSettings';
import type { Model } from '../../domain/model';
import { listAddresses } from '../../domain/settings/catalog';
import { type SettingAddress, type SettingChange } from '../../domain/settings/settingValues';
import { readPidLoopRateHz } from '../controller/pidLoopRate';
import { useStoredData } from '../useStoredData';
import { useSavedValues } from '../edits/edits';
import { useValuesRefresh } from '../controller/useValuesRefresh';
import { useOpenModel } from '../useWorkspace';

export function listRecordingAddresses({ apiVersion, bankCounts }: Model): SettingAddress[] {
  return listAddresses(apiVersion, bankCounts, ({ key }) => key.startsWith('blackbox_'));
}

/** Reads the recording settings, and returns the changes that a usable log needs. */
export function useRecordingChanges(): readonly SettingChange[] {
  const openModel = useOpenModel();
  const values = useSavedValues();
  const addresses = useMemo(() => listRecordingAddresses(openModel.model), [openModel]);
  const isConfirmed = useValuesRefresh(addresses).status === 'confirmed';

  const readLoopRateHz = useCallback(
    async () => (isConfirmed ? readPidLoopRateHz(openModel) : null),
    [openModel, isConfirmed],
  );
  const { data: loopRateHz } = useStoredData(readLoopRateHz, 0);
  return loopRateHz ? getRecordingChanges(values, loopRateHz) : [];
}
