import { useStore } from 'zustand';
import { deleteModel } from '../../operations/deleteModel';
import { updateModelName } from '../../storage/modelRepository';
import { loadSavedModels, type AppState, type SavedModels } from '../appState';
import { useAppState } from '../useAppState';

export function useSavedModels(): SavedModels {
  return useStore(useAppState().savedModelsStore);
}

export async function reloadSavedModels(app: AppState): Promise<void> {
  app.savedModelsStore.setState(await loadSavedModels(app.storage));
}

export async function renameModel(app: AppState, modelId: string, name: string): Promise<void> {
  const { openModel } = app.workspaceStore.getState();
  const isOpen = openModel?.model.id === modelId;
  await updateModelName((isOpen ? openModel : app.storage).database, modelId, name);
  if (isOpen) openModel.store.setState({ name });
  await reloadSavedModels(app);
}

/** The model must not be open. */
export async function deleteSavedModel(app: AppState, modelId: string): Promise<void> {
  await deleteModel(app.storage, modelId);
  await reloadSavedModels(app);
}
