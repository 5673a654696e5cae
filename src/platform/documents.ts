import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { NamedByteSource } from '../domain/byteSource';
import { runAsync } from '../domain/runAsync';
import type { SharedFile } from '../services';
import { readFileRange } from './fileAccess';

const SHARED_DIRECTORY_NAME = 'shared';
/** expo-document-picker copies each picked file into this directory of the cache. */
const PICKED_DIRECTORY_NAME = 'DocumentPicker';

export async function pickFile(): Promise<NamedByteSource | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: file.size,
    readRange: (offset, length) => runAsync(() => readFileRange(file, offset, length)),
  };
}

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

export function deleteTemporaryFiles(): Promise<void> {
  return runAsync(() => {
    for (const name of [SHARED_DIRECTORY_NAME, PICKED_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  });
}
