import { getSafetyWarnings } from '../../domain/safetyRecord';
import { formatAddressId } from '../../domain/settings/settingValues';
import { recoverAfterConnect } from '../../operations/applyChanges/recoverAfterConnect';
import { createSafetyRecordRepository } from '../../storage/safetyRecordRepository';
import { listEdits } from '../edits/edits';
import { removeEdits } from '../edits/editsStore';
import { getOperationContext, type OpenModel } from '../openModel';

export async function reloadSafetyWarnings({ database, model, store }: OpenModel): Promise<void> {
  const record = await createSafetyRecordRepository(database).loadRecord(model.controllerUid);
  store.setState({ safetyWarnings: getSafetyWarnings(record) });
}

/** Undoes what an earlier connection left behind. Writes stay locked until this has succeeded. */
export async function recoverModel(openModel: OpenModel): Promise<void> {
  const interruptedSave = await recoverAfterConnect(getOperationContext(openModel));
  await reloadSafetyWarnings(openModel);
  if (!interruptedSave) return;
  openModel.store.setState({ interruptedSave });
  if (!interruptedSave.isStored) return;

  const storedIds = listEdits(openModel.editsStore.getState())
    .filter((edit) => interruptedSave.values[formatAddressId(edit)] === edit.newValue)
    .map(formatAddressId);
  removeEdits(openModel.editsStore, storedIds);
}
