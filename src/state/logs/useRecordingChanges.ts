import { useCallback, useMemo } from 'react';
import { getRecordingChanges } from '../../domain/blackbox/recordingSettings';
import { listAddresses } from '../../domain/settings/catalog';
import { getNumber, type SettingChange } from '../../domain/settings/settingValues';
import { useStoredData } from '../backup/useStoredData';
import { useSavedValues } from '../edits';
import { getOperationContext } from '../openModel';
import { useValuesRefresh } from '../useValuesRefresh';
import { useOpenModel } from '../useWorkspace';

const LOOP_DIVISOR_KEY = 'pid_process_denom';

/** Reads the recording settings, and returns the changes that a usable log needs. */
export function useRecordingChanges(): readonly SettingChange[] {
  const openModel = useOpenModel();
  const { apiVersion, bankCounts } = openModel.model;
  const values = useSavedValues();
  const addresses = useMemo(
    () =>
      listAddresses(
        apiVersion,
        bankCounts,
        ({ key }) => key.startsWith('blackbox_') || key === LOOP_DIVISOR_KEY,
      ),
    [apiVersion, bankCounts],
  );
  const isConfirmed = useValuesRefresh(addresses).status === 'confirmed';

  const readGyroRateHz = useCallback(async () => {
    if (!isConfirmed) return null;
    return (await getOperationContext(openModel).link.controller.readBoardInfo()).gyroRateHz;
  }, [openModel, isConfirmed]);
  const { data: gyroRateHz } = useStoredData(readGyroRateHz, 0);

  const loopDivisor = getNumber(values, LOOP_DIVISOR_KEY);
  return gyroRateHz && loopDivisor ? getRecordingChanges(values, gyroRateHz / loopDivisor) : [];
}
