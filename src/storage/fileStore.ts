/** Files that belong to the app. A path is relative and built from generated ids only. */
export interface FileStore {
  /** Null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file and its directories if needed. `offset` is at most the file's size. */
  writeRange(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  getTotalSize(): Promise<number>;
}

/** Every file belongs to a model. */
export const MODELS_DIRECTORY = 'models';

/** All files of a model are in this directory, which is deleted with the model. */
export function getModelDirectory(modelId: string): string {
  return `${MODELS_DIRECTORY}/${modelId}`;
}
