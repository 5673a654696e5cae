import { MODELS_DIRECTORY } from '../../storage/fileStore';
import { deleteAllRows, getDatabaseSize } from '../../storage/maintenance';
import { loadPreferences } from '../../storage/preferenceRepository';
import type { AppState } from '../appState';
import { reloadSavedModels } from './savedModels';
import { closeWorkspace } from '../session/workspace';

export interface StorageUsage {
  readonly databaseBytes: number;
  readonly fileBytes: number;
}

export async function measureStorage({ storage }: AppState): Promise<StorageUsage> {
  return {
    databaseBytes: await getDatabaseSize(storage.database),
    fileBytes: await storage.files.getTotalSize(),
  };
}

/** Returns the app to the state of a fresh install. */
export async function deleteAllData(app: AppState): Promise<void> {
  const { database, files } = app.storage;
  // Closing releases a running hold, which writes to the database.
  await closeWorkspace(app);
  await files.deletePath(MODELS_DIRECTORY);
  await app.services.deleteTemporaryFiles();
  await deleteAllRows(database);
  app.preferencesStore.setState(await loadPreferences(database));
  await reloadSavedModels(app);
}
