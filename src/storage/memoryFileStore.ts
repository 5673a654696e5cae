import { sumBy } from 'es-toolkit';
import type { FileStore } from './fileStore';

interface MemoryFile {
  readonly buffer: Uint8Array;
  readonly sizeBytes: number;
}

const EMPTY_FILE: MemoryFile = { buffer: new Uint8Array(), sizeBytes: 0 };

function growBuffer(buffer: Uint8Array, minimumLength: number): Uint8Array {
  if (buffer.length >= minimumLength) return buffer;
  const grownBuffer = new Uint8Array(Math.max(minimumLength, buffer.length * 2));
  grownBuffer.set(buffer);
  return grownBuffer;
}

/** Holds a demo's files, which never reach the phone's storage. */
export function createMemoryFileStore(): FileStore {
  const files = new Map<string, MemoryFile>();
  return {
    getFileSize: (path) => Promise.resolve(files.get(path)?.sizeBytes ?? null),
    readRange(path, offset, length) {
      const file = files.get(path);
      if (!file) return Promise.reject(new Error(`No file at path=${path}`));
      return Promise.resolve(file.buffer.slice(offset, Math.min(offset + length, file.sizeBytes)));
    },
    writeRange(path, offset, bytes) {
      const file = files.get(path) ?? EMPTY_FILE;
      const sizeBytes = Math.max(file.sizeBytes, offset + bytes.length);
      const buffer = growBuffer(file.buffer, sizeBytes);
      buffer.set(bytes, offset);
      files.set(path, { buffer, sizeBytes });
      return Promise.resolve();
    },
    deletePath(path) {
      for (const filePath of files.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) files.delete(filePath);
      }
      return Promise.resolve();
    },
    getTotalSize: () => Promise.resolve(sumBy([...files.values()], (file) => file.sizeBytes)),
  };
}
