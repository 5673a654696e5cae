import { Directory, File, Paths } from 'expo-file-system';
import { runAsync } from '../domain/runAsync';
import type { FileStore } from '../storage/fileStore';
import { readFileRange, writeFileRange } from './fileAccess';

export function createDiskFileStore(): FileStore {
  const rootDirectory = new Directory(Paths.document, 'files');
  const getFile = (path: string) => new File(rootDirectory, path);

  return {
    getFileSize: (path) => runAsync(() => (getFile(path).exists ? getFile(path).size : null)),
    readRange: (path, offset, length) =>
      runAsync(() => readFileRange(getFile(path), offset, length)),
    writeRange: (path, offset, bytes) =>
      runAsync(() => writeFileRange(getFile(path), offset, bytes)),
    deletePath: (path) =>
      runAsync(() => {
        const { exists, isDirectory } = Paths.info(Paths.join(rootDirectory, path));
        if (exists) (isDirectory ? new Directory(rootDirectory, path) : getFile(path)).delete();
      }),
    getTotalSize: () => runAsync(() => (rootDirectory.exists ? (rootDirectory.size ?? 0) : 0)),
  };
}
