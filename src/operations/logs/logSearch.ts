import type { FlashLog } from '../../domain/blackbox/download/logFinder';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { waitForDuration } from '../../domain/clock';
import { LinkError } from '../../link/linkError';
import type { FlashSummary } from '../../msp/logStorage';
import {
  findLogByIdentity,
  listStoredLogs,
  saveFlashAddresses,
  saveLog,
} from '../../storage/logRepository';
import type { OperationContext } from '../operationContext';

const SIZE_POLL_INTERVAL_MS = 500;
/** Longer than the longest grace period. */
const STABLE_SIZE_TIMEOUT_MS = 90_000;

/** The controller keeps logging for a grace period after disarming. */
async function waitForStableFlash({ link, clock }: OperationContext): Promise<FlashSummary> {
  const startTimeMs = clock.getTimeMs();
  let previous = await link.flash.readFlashSummary();
  if (!previous.isSupported) return previous;
  while (clock.getTimeMs() - startTimeMs < STABLE_SIZE_TIMEOUT_MS) {
    await waitForDuration(clock, SIZE_POLL_INTERVAL_MS);
    const summary = await link.flash.readFlashSummary();
    if (summary.isReady && summary.usedBytes === previous.usedBytes) return summary;
    previous = summary;
  }
  throw new LinkError('timeout', `The flash is busy after timeoutMs=${STABLE_SIZE_TIMEOUT_MS}`);
}

/** Finds the flash's logs one by one, newest first. It is valid until the next arming or drop. */
export class LogSearch {
  isFinished = false;
  /** By log id. */
  private readonly addresses = new Map<string, number>();
  private readonly startTimeMs: number;
  private endAddress: number;

  private constructor(
    private readonly context: OperationContext,
    readonly summary: FlashSummary,
  ) {
    this.startTimeMs = context.clock.getTimeMs();
    this.endAddress = summary.isSupported ? summary.usedBytes : 0;
  }

  static async startSearch(context: OperationContext): Promise<LogSearch> {
    return new LogSearch(context, await waitForStableFlash(context));
  }

  /** Undefined if the search has not found the log so far. */
  getAddress(logId: string): number | undefined {
    return this.addresses.get(logId);
  }

  /** Stores the next older log, or finishes the search. */
  async findNextLog(signal: AbortSignal): Promise<void> {
    const { endAddress } = this;
    const [flashLog] = await this.context.link.listLogs({ endAddress, maxCount: 1, signal });
    if (!flashLog) return this.finishSearch();

    const { id, lastFlashAddress } = await this.storeLog(flashLog);
    const address = flashLog.flashRange.start;
    this.addresses.set(id, address);
    this.endAddress = address;
    if (lastFlashAddress === null) return;
    await this.locateOlderLogs(lastFlashAddress, address);
    await this.finishSearch();
  }

  private async storeLog({ identity, header, flashRange, durationMs }: FlashLog) {
    const { database, model } = this.context;
    const knownLog = await findLogByIdentity(database, model.id, identity);
    if (knownLog) return knownLog;
    const log: StoredLog = {
      id: this.context.createId(),
      modelId: model.id,
      identity,
      flightNumber: null,
      header,
      sizeBytes: flashRange.end - flashRange.start,
      durationMs,
      downloadedRanges: [],
      lastFlashAddress: null,
      addedAtMs: this.startTimeMs,
    };
    await saveLog(database, log);
    return log;
  }

  /** An earlier search listed every log before a known one, and an erase moves all of them alike. */
  private async locateOlderLogs(lastAddress: number, address: number): Promise<void> {
    const erasedBytes = lastAddress - address;
    const { database, model } = this.context;
    for (const { id, lastFlashAddress } of await listStoredLogs(database, model.id)) {
      if (lastFlashAddress === null || lastFlashAddress >= lastAddress) continue;
      if (lastFlashAddress >= erasedBytes) this.addresses.set(id, lastFlashAddress - erasedBytes);
    }
  }

  private async finishSearch(): Promise<void> {
    await saveFlashAddresses(this.context.database, this.context.model.id, this.addresses);
    this.isFinished = true;
  }
}
