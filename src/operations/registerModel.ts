import type { ControllerIdentity } from '../domain/hardware';
import type { Model } from '../domain/model';
import type { BankPair } from '../domain/settings/settingValues';
import { findModelByControllerUid, saveModel } from '../storage/modelRepository';
import { deletePendingEdits } from '../storage/pendingEditRepository';
import { deleteSettingValues } from '../storage/settingValueRepository';
import { deleteModelWriteJournals } from '../storage/writeJournalRepository';
import type { StorageContext } from './operationContext';

interface ConnectedController {
  readonly identity: ControllerIdentity;
  readonly bankCounts: BankPair;
  /** Names a new model whose controller has no craft name. */
  readonly deviceName: string;
  readonly isDemo: boolean;
}

/** Returns the saved model with the controller's UID, after creating or updating it. */
export function registerModel(
  context: StorageContext,
  { identity, bankCounts, deviceName, isDemo }: ConnectedController,
): Promise<Model> {
  return context.database.runTransaction(async (transaction) => {
    const savedModel = await findModelByControllerUid(transaction, identity.uid);
    const model: Model = {
      id: savedModel?.id ?? context.createId(),
      name: savedModel?.name ?? (identity.name || deviceName),
      controllerUid: identity.uid,
      firmwareVersion: identity.firmwareVersion,
      apiVersion: identity.apiVersion,
      bankCounts,
      lastConnectedMs: Math.round(context.clock.getTimeMs()),
      isDemo,
    };
    await saveModel(transaction, model);

    // The same wire value can mean something else on another version, such as `gov_mode` 2.
    if (savedModel && savedModel.apiVersion !== model.apiVersion) {
      await deleteSettingValues(transaction, model.id);
      await deletePendingEdits(transaction, model.id);
      await deleteModelWriteJournals(transaction, model.id);
    }
    return model;
  });
}
