import type { ByteRange } from '../domain/blackbox/byteRanges';
import { createCachedSource } from '../domain/blackbox/download/cachedSource';
import { withCompressionBackoff } from '../domain/blackbox/download/compressionBackoff';
import { findPreviousLog, type FlashLog } from '../domain/blackbox/download/logFinder';
import { LogError } from '../domain/blackbox/logError';
import { computeLogIdentity, getIdentityByteCount } from '../domain/blackbox/logIdentity';
import type { FlashCalls } from './hardwareCalls';
import { isLinkError, LinkError } from './linkError';

/** The link reduces this to its own limit. */
const MAX_READ_BYTES = 4096;

export interface ListLogsOptions {
  /** Lists the logs below this flash address. The default is the used size. */
  readonly endAddress?: number;
  readonly maxCount?: number;
  readonly signal?: AbortSignal;
}

/** Decides what a download reads, and receives it. Offsets are relative to the log's start. */
export interface LogSink {
  /** Null ends the download. */
  getNextOffset(): Promise<number | null>;
  /** A compressed read can deliver more bytes than were needed. */
  writeBytes(offset: number, bytes: Uint8Array): Promise<void>;
}

export type LogLocation = Pick<FlashLog, 'identity' | 'header' | 'flashRange'>;

export interface LogCalls {
  /** Searches the flash backward, so the newest log comes first. Each costs 10 to 20 kB. */
  listLogs(options?: ListLogsOptions): Promise<FlashLog[]>;
  /**
   * Takes a location instead of an index, because an erase of older logs changes every index.
   * Rejects with `logNotOnController`, before any write to `sink`, if other bytes are there now.
   */
  downloadLog(location: LogLocation, sink: LogSink, signal?: AbortSignal): Promise<void>;
}

function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new LinkError('cancelled', 'The log transfer was cancelled');
}

function createChunkReader(flash: FlashCalls, signal: AbortSignal | undefined) {
  return withCompressionBackoff(async (address, allowCompression) => {
    assertNotAborted(signal);
    const readFlash = () => flash.readFlash(address, MAX_READ_BYTES, { allowCompression });
    // A download is thousands of reads, so one lost reply must not end it.
    const bytes = await readFlash().catch((error: unknown) => {
      if (!isLinkError(error, 'timeout', 'invalidResponse')) throw error;
      return readFlash();
    });
    // The caller aborts when the connection changes, after which `address` can mean other bytes.
    assertNotAborted(signal);
    if (bytes.length === 0)
      throw new LinkError('invalidResponse', `No bytes at address=${address}`);
    return bytes;
  });
}

export async function listFlashLogs(
  flash: FlashCalls,
  { endAddress, maxCount = Infinity, signal }: ListLogsOptions = {},
): Promise<FlashLog[]> {
  const sizeBytes = endAddress ?? (await flash.readFlashSummary()).usedBytes;
  const source = createCachedSource(sizeBytes, createChunkReader(flash, signal));
  const logs: FlashLog[] = [];
  while (logs.length < maxCount) {
    const log = await findPreviousLog(source, logs.at(-1)?.flashRange.start ?? sizeBytes);
    if (!log) break;
    logs.push(log);
  }
  return logs;
}

function createLogReader(flash: FlashCalls, { start, end }: ByteRange, signal?: AbortSignal) {
  const readChunk = createChunkReader(flash, signal);
  return async (offset: number) =>
    (await readChunk(start + offset)).subarray(0, end - start - offset);
}

export async function downloadFlashLog(
  flash: FlashCalls,
  { identity, header, flashRange }: LogLocation,
  sink: LogSink,
  signal?: AbortSignal,
): Promise<void> {
  const readLogChunk = createLogReader(flash, flashRange, signal);
  const source = createCachedSource(flashRange.end - flashRange.start, readLogChunk);
  if ((await computeLogIdentity({ header, source })) !== identity) {
    const message = `Log identity=${identity} is not at address=${flashRange.start}`;
    throw new LogError('logNotOnController', message);
  }
  const verifiedByteCount = getIdentityByteCount(header.sizeBytes, source.sizeBytes);
  await sink.writeBytes(0, await source.readRange(0, verifiedByteCount));

  for (;;) {
    const offset = await sink.getNextOffset();
    if (offset === null) return;
    await sink.writeBytes(offset, await readLogChunk(offset));
  }
}
