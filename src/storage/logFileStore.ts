import type { LogData } from '../domain/blackbox/decoder/decodeLog';
import type { StoredLog } from '../domain/blackbox/storedLog';
import type { YieldIfDue } from '../domain/timeSlicer';
import { type FileStore, getModelDirectory } from './fileStore';

const FILL_CHUNK_BYTES = 262_144;

export function getLogPath({ modelId, id }: Pick<StoredLog, 'modelId' | 'id'>): string {
  return `${getModelDirectory(modelId)}/logs/${id}.bbl`;
}

/** A file store cannot leave holes, so the file gets its full size before ranges are written. */
export async function allocateLogFile(files: FileStore, log: StoredLog, yieldIfDue: YieldIfDue) {
  const path = getLogPath(log);
  const allocatedBytes = (await files.getFileSize(path)) ?? 0;
  for (let offset = allocatedBytes; offset < log.sizeBytes; offset += FILL_CHUNK_BYTES) {
    const length = Math.min(FILL_CHUNK_BYTES, log.sizeBytes - offset);
    await files.writeRange(path, offset, new Uint8Array(length));
    await yieldIfDue();
  }
}

export function openStoredLog(files: FileStore, log: StoredLog): LogData {
  const path = getLogPath(log);
  return {
    header: log.header,
    ranges: log.downloadedRanges,
    source: {
      sizeBytes: log.sizeBytes,
      readRange: (offset, length) => files.readRange(path, offset, length),
    },
  };
}
