import { FileMode, type File, type FileHandle } from 'expo-file-system';

function accessFile<Result>(
  file: File,
  mode: FileMode,
  offset: number,
  task: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return task(handle);
  } finally {
    handle.close();
  }
}

export function readFileRange(file: File, offset: number, length: number): Uint8Array {
  const availableLength = Math.min(length, file.size - offset);
  if (availableLength <= 0) return new Uint8Array();
  return accessFile(file, FileMode.ReadOnly, offset, (handle) => handle.readBytes(availableLength));
}

export function writeFileRange(file: File, offset: number, bytes: Uint8Array): void {
  if (!file.exists) file.create({ intermediates: true });
  accessFile(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
}
