import {
  type ByteRange,
  countBytes,
  getMissingRanges,
  mergeRanges,
} from '../../domain/blackbox/byteRanges';
import {
  countRemainingBytes,
  type DownloadStage,
  planDownloadStep,
} from '../../domain/blackbox/download/downloadPlan';
import type {
  DownloadGoal,
  DownloadProgress,
} from '../../domain/blackbox/download/downloadProgress';
import { estimateDownloadMs } from '../../domain/blackbox/download/downloadTime';
import { type FlightSurvey, surveyFlight } from '../../domain/blackbox/download/flightSurvey';
import { isWhollyDownloaded, type StoredLog } from '../../domain/blackbox/storedLog';
import { createTimeSlicer } from '../../domain/timeSlicer';
import type { LogSink } from '../../link/logAccess';
import { allocateLogFile, getLogPath } from '../../storage/logFileStore';
import { updateDownloadedRanges } from '../../storage/logRepository';
import type { OperationContext } from '../operationContext';
import { decodeStoredLog } from './analyzeLog';

const SAVE_INTERVAL_MS = 1000;

export interface DownloadOptions {
  readonly goal: DownloadGoal;
  readonly signal: AbortSignal;
  /** Called after each save of the log's ranges. */
  readonly onProgress: (log: StoredLog, progress: DownloadProgress) => void;
}

/** Follows the download plan, and writes what arrives to the log's file. */
class PlannedDownload implements LogSink {
  private stage: DownloadStage = 'header';
  private pendingRanges: ByteRange[] = [];
  /** The downloaded byte counts at which the plan expects a verdict and the goal. */
  private targetBytes = { verdict: 0, goal: 0 };
  private receivedBytes = 0;
  private readonly startTimeMs: number;
  private saveTimeMs: number;

  constructor(
    private readonly context: OperationContext,
    private log: StoredLog,
    private readonly options: DownloadOptions,
  ) {
    this.startTimeMs = context.clock.getTimeMs();
    this.saveTimeMs = this.startTimeMs;
  }

  async getNextOffset(): Promise<number | null> {
    for (;;) {
      const [range] = this.pendingRanges;
      if (range) {
        const [missingRange] = getMissingRanges(range, this.log.downloadedRanges);
        if (missingRange) return missingRange.start;
        this.pendingRanges.shift();
      } else if (!(await this.planNextStep())) {
        return null;
      }
    }
  }

  async writeBytes(offset: number, bytes: Uint8Array): Promise<void> {
    const { files, clock } = this.context;
    await files.writeRange(getLogPath(this.log), offset, bytes);
    const range = { start: offset, end: offset + bytes.length };
    const downloadedRanges = mergeRanges([...this.log.downloadedRanges, range]);
    this.log = { ...this.log, downloadedRanges };
    this.receivedBytes += bytes.length;
    const isSaveDue = clock.getTimeMs() - this.saveTimeMs >= SAVE_INTERVAL_MS;
    if (isSaveDue && this.pendingRanges.length > 0) await this.reportProgress();
  }

  async saveRanges(): Promise<void> {
    this.saveTimeMs = this.context.clock.getTimeMs();
    await updateDownloadedRanges(this.context.database, this.log.id, this.log.downloadedRanges);
  }

  /** Returns false once the goal is reached. */
  private async planNextStep(): Promise<boolean> {
    const { goal } = this.options;
    if (isWhollyDownloaded(this.log)) return false;
    const survey = await this.surveyDownloadedRanges();
    const step = planDownloadStep(this.log, survey);
    if (!step || (step.stage === 'remainder' && goal === 'overview')) return false;

    const downloadedBytes = countBytes(this.log.downloadedRanges);
    const remainingBytes = countRemainingBytes(this.log, survey);
    this.stage = step.stage;
    this.pendingRanges = [...step.ranges];
    this.targetBytes = {
      verdict: downloadedBytes + remainingBytes.verdict,
      goal: downloadedBytes + remainingBytes[goal],
    };
    await this.reportProgress();
    return true;
  }

  private async surveyDownloadedRanges(): Promise<FlightSurvey> {
    const { context, log, options } = this;
    const flight = await decodeStoredLog(context, log, options.signal);
    return surveyFlight(flight, createTimeSlicer(context.clock, options.signal));
  }

  private async reportProgress(): Promise<void> {
    await this.saveRanges();
    const { clock, link } = this.context;
    const { linkType } = link.getMspContext();
    const downloadedBytes = countBytes(this.log.downloadedRanges);
    const elapsedMs = clock.getTimeMs() - this.startTimeMs;
    const measurement = { byteCount: this.receivedBytes, elapsedMs };
    const estimateMs = (targetBytes: number) =>
      estimateDownloadMs(Math.max(targetBytes - downloadedBytes, 0), linkType, measurement);

    this.options.onProgress(this.log, {
      stage: this.stage,
      fraction: Math.min(downloadedBytes / this.targetBytes.goal, 1),
      remainingMs: estimateMs(this.targetBytes.goal),
      verdictRemainingMs: estimateMs(this.targetBytes.verdict),
      measurement,
    });
  }
}

/** Downloads the most useful missing ranges first. Whatever has arrived is kept on any failure. */
export async function downloadLogRanges(
  context: OperationContext,
  log: StoredLog,
  flashAddress: number,
  options: DownloadOptions,
): Promise<void> {
  await allocateLogFile(context.files, log, createTimeSlicer(context.clock, options.signal));
  const flashRange = { start: flashAddress, end: flashAddress + log.sizeBytes };
  const download = new PlannedDownload(context, log, options);
  try {
    await context.link.downloadLog({ ...log, flashRange }, download, options.signal);
  } finally {
    await download.saveRanges();
  }
}
