import type { ByteSource } from '../byteSource';
import { type ByteRange, sliceByteSource } from './byteRanges';
import { findText } from './decoder/byteReading';
import type { LogData } from './decoder/decodeLog';
import { findIntraSequence } from './decoder/intraFrameSearch';
import { START_LINE } from './decoder/logFormat';
import { readLogHeader } from './decoder/logHeader';
import { LogError } from './logError';
import type { YieldIfDue } from '../timeSlicer';

const MAX_FILE_MEGABYTES = 256;
const MAX_LOG_COUNT = 1000;
const CHUNK_BYTES = 131_072;
const ERASED_BYTE = 0xff;

export interface FileLog extends LogData {
  /** The log's bytes within the file, including any padding after it. */
  readonly fileRange: ByteRange;
}

/** A flash image can begin with erased bytes, or with frames whose header has been erased. */
function isPlausibleFileStart(bytes: Uint8Array): boolean {
  return (
    findIntraSequence(bytes, 0) !== undefined ||
    bytes.subarray(-256).every((byte) => byte === ERASED_BYTE)
  );
}

async function findStartOffsets(file: ByteSource, yieldIfDue: YieldIfDue): Promise<number[]> {
  const startOffsets: number[] = [];
  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES + START_LINE.length - 1, file.sizeBytes - offset);
    const bytes = await file.readRange(offset, length);
    startOffsets.push(...findText(bytes, START_LINE).map((index) => offset + index));
    if (offset === 0 && startOffsets.length === 0 && !isPlausibleFileStart(bytes)) break;
    if (startOffsets.length > MAX_LOG_COUNT) {
      throw new LogError('logUnreadable', `File holds more than maxLogCount=${MAX_LOG_COUNT} logs`);
    }
    await yieldIfDue();
  }
  return startOffsets;
}

/** Returns the readable logs of a file, oldest first. Throws a `LogError` if there is none. */
export async function openLogFile(file: ByteSource, yieldIfDue: YieldIfDue): Promise<FileLog[]> {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * 2 ** 20) {
    const message = `File sizeBytes=${file.sizeBytes} exceeds ${MAX_FILE_MEGABYTES} MiB`;
    throw new LogError('logTooLarge', message, { maxMegabytes: MAX_FILE_MEGABYTES });
  }
  const startOffsets = await findStartOffsets(file, yieldIfDue);

  const logs: FileLog[] = [];
  let lastError = new LogError('notALog', `No start line in file of sizeBytes=${file.sizeBytes}`);
  for (const [index, start] of startOffsets.entries()) {
    const fileRange = { start, end: startOffsets[index + 1] ?? file.sizeBytes };
    const source = sliceByteSource(file, fileRange);
    try {
      logs.push({ header: await readLogHeader(source), source, fileRange });
    } catch (error) {
      if (!(error instanceof LogError)) throw error;
      lastError = error;
    }
    await yieldIfDue();
  }
  if (logs.length === 0) throw lastError;
  return logs;
}
