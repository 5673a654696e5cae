import type { Backup } from '../../domain/backup/backup';
import { isLinkError } from '../../link/linkError';
import { createBackupFile, importBackup } from '../../operations/backup/backupFiles';
import type { ExportFormat } from '../../operations/backup/backupFiles';
import { takeManualBackup } from '../../operations/backup/takeBackup';
import type { Services } from '../../services';
import { deleteBackup, loadBackup, updateBackupName } from '../../storage/backupRepository';
import { deleteUnfinishedRestore } from '../../storage/unfinishedRestoreRepository';
import { getOperationContext, type OpenModel } from '../openModel';
import { getBackupStore, incrementRevision, runActivity } from './backupStore';

/** Resolves with false if nothing was stored; the backup store then holds any failure. */
export async function backUpNow(openModel: OpenModel, includesCli: boolean): Promise<boolean> {
  const store = getBackupStore(openModel);
  if ((store.getState().activity?.kind ?? 'automatic') !== 'automatic') return false;
  store.setState({ failure: null });
  try {
    await runActivity(openModel, 'manual', (controls) =>
      takeManualBackup(getOperationContext(openModel), { ...controls, includesCli }),
    );
    return true;
  } catch (error) {
    if (!isLinkError(error, 'cancelled')) store.setState({ failure: { error } });
    return false;
  }
}

/** Resolves with null if the pilot picks no file. */
export async function pickAndImportBackup(
  services: Services,
  openModel: OpenModel,
): Promise<Backup | null> {
  const file = await services.pickFile();
  if (!file) return null;
  const backup = await importBackup(openModel, file);
  incrementRevision(openModel);
  return backup;
}

export async function shareBackup(
  services: Services,
  { database }: OpenModel,
  { backupId, format }: { readonly backupId: string; readonly format: ExportFormat },
): Promise<void> {
  await services.shareFile(createBackupFile(await loadBackup(database, backupId), format));
}

export async function renameBackup(openModel: OpenModel, backupId: string, name: string) {
  await updateBackupName(openModel.database, backupId, name.trim());
  incrementRevision(openModel);
}

export async function removeBackup(openModel: OpenModel, backupId: string): Promise<void> {
  await deleteBackup(openModel.database, backupId);
  incrementRevision(openModel);
}

export async function dismissUnfinishedRestore(openModel: OpenModel): Promise<void> {
  await deleteUnfinishedRestore(openModel.database, openModel.model.id);
  incrementRevision(openModel);
}
