import { getNumber } from '../../domain/settings/settingValues';
import { getOperationContext, type OpenModel } from '../openModel';
import { refreshValues } from './refreshValues';

const DIVIDER_KEY = 'pid_process_denom';

/** The nominal rate. The cycle time in the status is of a single cycle, so it jitters. */
export async function readPidLoopRateHz(openModel: OpenModel): Promise<number> {
  const { link } = getOperationContext(openModel);
  await refreshValues(openModel, [{ key: DIVIDER_KEY, bank: null }]);
  const gyroRateHz = await link.controller.readGyroRateHz('pilot');
  return gyroRateHz / (getNumber(openModel.valuesStore.getState().values, DIVIDER_KEY) ?? 1);
}
