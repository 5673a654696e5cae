import { pickBy } from 'es-toolkit';
import { createModelContent } from '../domain/backup/backup';
import type { ControllerIdentity } from '../domain/hardware';
import { getUnitKey } from '../domain/settings/resolveSettingDef';
import {
  formatAddressId,
  mergeChanges,
  parseAddressId,
  type SettingAddress,
  type SettingChange,
  type SettingValues,
} from '../domain/settings/settingValues';
import { findModelByControllerUid } from '../storage/modelRepository';
import { loadPendingEdits } from '../storage/pendingEditRepository';
import { loadSettingValues } from '../storage/settingValueRepository';
import { storeBackup } from './backup/takeBackup';
import type { ModelContext, StorageContext } from './operationContext';

/** A setting that depends on no other is a group of its own. */
function getGroupId({ key, bank }: SettingAddress): string {
  return formatAddressId({ key: getUnitKey(key) ?? key, bank });
}

/**
 * Stores edits that can no longer be saved as a backup, with the `baseValues` that give them their
 * meaning. A restore converts them and shows the result before writing.
 */
export async function archiveEdits(
  context: ModelContext,
  edits: readonly SettingChange[],
  baseValues: SettingValues,
): Promise<void> {
  const groupIds = new Set(edits.map(getGroupId));
  const values = pickBy(mergeChanges(baseValues, edits), (_value, addressId) =>
    groupIds.has(getGroupId(parseAddressId(addressId))),
  ) as SettingValues;
  const content = createModelContent(context.model, values, ['unlistedSettings']);
  await storeBackup(context, content, { kind: 'unsavedEdits' });
}

/** Must precede `registerModel`, which deletes these edits. Returns true if there were any. */
export async function archiveEditsOfOtherVersion(
  storage: StorageContext,
  { uid, apiVersion }: ControllerIdentity,
): Promise<boolean> {
  const model = await findModelByControllerUid(storage.database, uid);
  if (!model || model.apiVersion === apiVersion) return false;
  const edits = await loadPendingEdits(storage.database, model.id);
  if (edits.length === 0) return false;
  const { values } = await loadSettingValues(storage.database, model.id);
  await archiveEdits({ ...storage, model }, edits, values);
  return true;
}
