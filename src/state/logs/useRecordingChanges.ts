import { useCallback, useMemo } from 'react';
import { getRecordingChanges } from '../../domain/blackbox/recordingSettings';
import type { Model } from '../../domain/model';
import { listAddresses } from '../../domain/settings/catalog';
import { getNumber, type SettingAddress, type SettingChange } from '../../domain/settings/settingValues';
import { useStoredData } from '../backup/useStoredData';
import { useSavedValues } from '../edits';
import { getOperationContext } from '../openModel';
import { useValuesRefresh } from '../useValuesRefresh';
import { useOpenModel } from '../useWorkspace';

const LOOP_DIVISOR_KEY = 'pid_process_denom';

export function listRecordingAddresses({ apiVersion, bankCounts }: Model): SettingAddress[] {
  return listAddresses(
    apiVersion,
    bankCounts,
    ({ key }) => key.startsWith('blackbox_') || key === LOOP_DIVISOR_KEY,
  );
}

/** Reads the recording settings, and returns the changes that a usable log needs. */
export function useRecordingChanges(): readonly SettingChange[] {
  const openModel = useOpenModel();
  const values = useSavedValues();
  const addresses = useMemo(() => listRecordingAddresses(openModel.model), [openModel]);
  const isConfirmed = useValuesRefresh(addresses).status === 'confirmed';

  const readGyroRateHz = useCallback(async () => {
    if (!isConfirmed) return null;
    return (await getOperationContext(openModel).link.controller.readBoardInfo()).gyroRateHz;
  }, [openModel, isConfirmed]);
  const { data: gyroRateHz } = useStoredData(readGyroRateHz, 0);

  const loopDivisor = getNumber(values, LOOP_DIVISOR_KEY);
  return gyroRateHz && loopDivisor ? getRecordingChanges(values, gyroRateHz / loopDivisor) : [];
}
