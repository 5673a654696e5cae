import type { SettingChange } from '../../domain/settings/settingValues';
import { listCorrectedBankAddresses } from '../../msp/sideEffects';
import { loadSettingValues } from '../../storage/settingValueRepository';
import type { OperationContext } from '../operationContext';
import { expectCodedError, runStorageTask } from './applyError';
import type { ApplyResult } from './applyResult';
import { compareStoredValue, createUnappliedResult, listOtherChanges } from './changeResults';

/** Restarts the controller and compares `changes` with what it then holds, which is its flash. */
export async function restartAndVerify(
  context: OperationContext,
  changes: readonly SettingChange[],
): Promise<ApplyResult> {
  const { link, database, model } = context;
  let needsRestart = true;
  try {
    const { values: oldValues } = await runStorageTask(() => loadSettingValues(database, model.id));
    await link.controller.restartController();
    needsRestart = false;

    const keys = changes.map(({ key }) => key);
    const correctedAddresses = listCorrectedBankAddresses(
      keys,
      link.getMspContext(),
      model.bankCounts,
    );
    const values = await link.readSettings([...changes, ...correctedAddresses]);
    await runStorageTask(() => context.recordValues(values));
    return {
      changeResults: changes.map((change) => compareStoredValue(change, values)),
      otherChanges: listOtherChanges(changes, oldValues, values),
      values,
      needsRestart,
      historyEntryId: null,
      error: null,
    };
  } catch (error) {
    return { ...createUnappliedResult(changes, expectCodedError(error)), needsRestart };
  }
}
