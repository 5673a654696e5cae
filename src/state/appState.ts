import { createStore, type StoreApi } from 'zustand';
import type { KnownDevice, Model } from '../domain/model';
import type { Preferences } from '../domain/preferences';
import type { StorageContext } from '../operations/operationContext';
import type { Services } from '../services';
import { listKnownDevices } from '../storage/deviceRepository';
import type { FileStore } from '../storage/fileStore';
import { listModels } from '../storage/modelRepository';
import { openDatabase } from '../storage/openDatabase';
import { loadPreferences } from '../storage/preferenceRepository';
import type { OpenModel } from './openModel';
import type { Session } from './session/session';

export interface SavedModels {
  readonly models: readonly Model[];
  readonly devices: readonly KnownDevice[];
}

/**
 * What the user has open. Review is a model without a session; a board without a flight
 * controller is a session without a model.
 */
export interface Workspace {
  readonly session: Session | null;
  readonly openModel: OpenModel | null;
}

/** The root of all state. There is one per `App`. */
export interface AppState {
  readonly services: Services;
  /** The phone's storage. */
  readonly storage: StorageContext;
  readonly preferencesStore: StoreApi<Preferences>;
  readonly savedModelsStore: StoreApi<SavedModels>;
  readonly foregroundStore: StoreApi<{ readonly isInForeground: boolean }>;
  readonly workspaceStore: StoreApi<Workspace>;
}

export const EMPTY_WORKSPACE: Workspace = { session: null, openModel: null };

export async function openStorage(
  services: Services,
  location: 'disk' | 'memory',
  files: FileStore,
): Promise<StorageContext> {
  const database = await openDatabase(await services.openDatabase(location));
  return { database, files, clock: services.clock, createId: () => services.createId() };
}

export async function loadSavedModels({ database }: StorageContext): Promise<SavedModels> {
  return { models: await listModels(database), devices: await listKnownDevices(database) };
}

export async function createAppState(services: Services): Promise<AppState> {
  const storage = await openStorage(services, 'disk', services.files);
  const preferences = await loadPreferences(storage.database);
  const savedModels = await loadSavedModels(storage);

  const foregroundStore = createStore(() => ({ isInForeground: true }));
  services.observeForeground((isInForeground) => foregroundStore.setState({ isInForeground }));

  return {
    services,
    storage,
    preferencesStore: createStore(() => preferences),
    savedModelsStore: createStore(() => savedModels),
    foregroundStore,
    workspaceStore: createStore(() => EMPTY_WORKSPACE),
  };
}
