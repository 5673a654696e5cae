import { getModelDirectory } from '../storage/fileStore';
import { deleteModelRows } from '../storage/modelRepository';
import type { StorageContext } from './operationContext';

export async function deleteModel(context: StorageContext, modelId: string): Promise<void> {
  // Files go first: if that fails, the model is still listed and can be deleted again.
  await context.files.deletePath(getModelDirectory(modelId));
  await deleteModelRows(context.database, modelId);
}
