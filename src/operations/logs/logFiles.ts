import { mergeRanges } from '../../domain/blackbox/byteRanges';
import { decodeFlight } from '../../domain/blackbox/decodeFlight';
import { type FileLog, openLogFile } from '../../domain/blackbox/logFile';
import { computeLogIdentity } from '../../domain/blackbox/logIdentity';
import {
  isOnController,
  isWhollyDownloaded,
  type StoredLog,
} from '../../domain/blackbox/storedLog';
import { createTimeSlicer, type YieldIfDue } from '../../domain/timeSlicer';
import type { ByteSource } from '../../domain/byteSource';
import { formatFileStem } from '../../domain/formatFileStem';
import type { SharedFile } from '../../services';
import { getLogPath } from '../../storage/logFileStore';
import {
  assignFlightNumber,
  deleteLogRow,
  findLogByIdentity,
  saveLog,
  updateDownloadedRanges,
} from '../../storage/logRepository';
import type { ModelContext, StorageContext } from '../operationContext';

const COPY_CHUNK_BYTES = 262_144;
/** On the flash, a log is padded to a page boundary. */
const MAX_PADDING_BYTES = 2048;

async function copyToFile(
  { files }: StorageContext,
  source: ByteSource,
  path: string,
  yieldIfDue: YieldIfDue,
): Promise<void> {
  for (let offset = 0; offset < source.sizeBytes; offset += COPY_CHUNK_BYTES) {
    await files.writeRange(path, offset, await source.readRange(offset, COPY_CHUNK_BYTES));
    await yieldIfDue();
  }
}

/** Returns false if the whole log was on the phone already. */
async function importLog(context: ModelContext, fileLog: FileLog, yieldIfDue: YieldIfDue) {
  const { database, files, clock, model } = context;
  const { header, source } = fileLog;
  const identity = await computeLogIdentity(fileLog);
  const knownLog = await findLogByIdentity(database, model.id, identity);
  if (knownLog && isWhollyDownloaded(knownLog)) return false;

  // A shorter file of a known flight adds to its ranges, and leaves the rest to be downloaded.
  const isWholeLog = !knownLog || source.sizeBytes >= knownLog.sizeBytes - MAX_PADDING_BYTES;
  const log: StoredLog = {
    id: context.createId(),
    modelId: model.id,
    identity,
    flightNumber: null,
    header,
    lastFlashAddress: null,
    addedAtMs: clock.getTimeMs(),
    ...knownLog,
    sizeBytes: isWholeLog ? source.sizeBytes : knownLog.sizeBytes,
    durationMs: knownLog?.durationMs ?? (await decodeFlight(fileLog, yieldIfDue)).durationUs / 1000,
    downloadedRanges: mergeRanges([
      ...(isWholeLog ? [] : knownLog.downloadedRanges),
      { start: 0, end: source.sizeBytes },
    ]),
  };
  try {
    await copyToFile(context, source, getLogPath(log), yieldIfDue);
    await saveLog(database, log);
  } catch (error) {
    if (!knownLog) await files.deletePath(getLogPath(log));
    throw error;
  }
  if (!knownLog) await assignFlightNumber(database, log.id);
  return true;
}

/** Returns the number of flights added. A file that is no log changes nothing. */
export async function importLogs(context: ModelContext, file: ByteSource): Promise<number> {
  const yieldIfDue = createTimeSlicer(context.clock);
  let addedCount = 0;
  for (const fileLog of await openLogFile(file, yieldIfDue)) {
    if (await importLog(context, fileLog, yieldIfDue)) addedCount += 1;
  }
  return addedCount;
}

/** `log` must be wholly downloaded. */
export async function createLogFile(
  { files }: StorageContext,
  log: StoredLog,
  modelName: string,
): Promise<SharedFile> {
  const nameParts = [formatFileStem(modelName), 'flight', log.flightNumber];
  return {
    name: `${nameParts.filter(Boolean).join('-')}.bbl`,
    mimeType: 'application/octet-stream',
    bytes: await files.readRange(getLogPath(log), 0, log.sizeBytes),
  };
}

/** Deletes the phone's copy. A log that is still on the flash stays listed. */
export async function deleteLog({ database, files }: StorageContext, log: StoredLog) {
  // The row changes first, so that it never claims bytes that the file lacks.
  if (isOnController(log)) await updateDownloadedRanges(database, log.id, []);
  else await deleteLogRow(database, log.id);
  await files.deletePath(getLogPath(log));
}
