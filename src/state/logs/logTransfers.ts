import { Mutex } from 'async-mutex';
import type {
  DownloadGoal,
  DownloadProgress,
} from '../../domain/blackbox/download/downloadProgress';
import { LogError } from '../../domain/blackbox/logError';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import type { Unsubscribe } from '../../domain/clock';
import { isLinkError, LinkError } from '../../link/linkError';
import { downloadLogRanges } from '../../operations/logs/downloadLog';
import { LogSearch } from '../../operations/logs/logSearch';
import {
  defineModelState,
  getOperationContext,
  type OpenModel,
  getModelWriteLock,
} from '../openModel';
import { getWriteLock } from '../session/sessionState';
import { findLog, getLogStore, reloadLogs } from './logStore';

interface DownloadRequest {
  readonly logId: string;
  readonly goal: DownloadGoal;
  /** Called when the download ends, for any reason. */
  readonly onEnd: Unsubscribe;
}

/**
 * Runs a model's flash work, one task at a time: the download first, then the search for older
 * logs. Both wait while the model is armed or disconnected, and continue by themselves.
 */
class LogTransfers {
  private readonly store;
  private readonly mutex = new Mutex();
  private abortController = new AbortController();
  private search: LogSearch | null = null;
  private request: DownloadRequest | null = null;

  constructor(private readonly openModel: OpenModel) {
    this.store = getLogStore(openModel);
    openModel.session?.store.subscribe((state, previous) => {
      const hasLockChanged = (getWriteLock(state) === null) !== (getWriteLock(previous) === null);
      if (openModel.session?.isClosed) this.endDownload();
      if (hasLockChanged) this.handleLockChange();
    });
  }

  startSearch(): void {
    if (this.store.getState().searchStatus !== 'idle') return;
    this.store.setState({ searchStatus: 'running', searchFailure: null });
    if (!this.request) this.restartWork();
  }

  cancelSearch(): void {
    this.store.setState({ searchStatus: 'idle' });
    if (!this.request) this.restartWork();
  }

  /** Replaces any other download, whose bytes are kept. */
  startDownload(request: DownloadRequest): void {
    this.request?.onEnd();
    this.request = request;
    const download = { logId: request.logId, progress: null };
    this.store.setState({ download, downloadFailure: null });
    this.restartWork();
  }

  cancelDownload(): void {
    this.endDownload();
    this.restartWork();
  }

  /** Runs `task` while no transfer touches the logs; the transfers continue afterwards. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    this.abortController.abort();
    const result = this.mutex.runExclusive(() => task().finally(() => reloadLogs(this.openModel)));
    this.restartWork();
    return result;
  }

  /** Forgets every flash address, so that the next search starts over. */
  resetSearch(): void {
    this.search = null;
    this.store.setState(({ searchStatus }) => ({
      flashSummary: null,
      searchStatus: searchStatus === 'running' ? 'running' : 'idle',
    }));
  }

  /** A flight may happen during any lock, and a flight can move every address. */
  private handleLockChange(): void {
    this.resetSearch();
    if (this.request)
      this.store.setState({ download: { logId: this.request.logId, progress: null } });
    this.restartWork();
  }

  private endDownload(): void {
    this.request?.onEnd();
    this.request = null;
    this.store.setState({ download: null });
  }

  private restartWork(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    void this.mutex.runExclusive(async () => {
      if (signal.aborted || getModelWriteLock(this.openModel)) return;
      if (this.request) await this.runDownload(this.request, signal);
      if (this.store.getState().searchStatus === 'running') await this.runSearch(signal);
    });
  }

  /** Continues the search until it finishes or `isDone` holds. */
  private async advanceSearch(signal: AbortSignal, isDone: (search: LogSearch) => boolean) {
    const search =
      this.search ?? (await LogSearch.startSearch(getOperationContext(this.openModel)));
    if (signal.aborted) throw new LinkError('cancelled', 'The log search was cancelled');
    this.search = search;
    this.store.setState({ flashSummary: search.summary });
    while (!search.isFinished && !isDone(search)) {
      await search.findNextLog(signal);
      await reloadLogs(this.openModel);
    }
    return search;
  }

  private async runSearch(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    try {
      const search = await this.advanceSearch(signal, () => false);
      if (search === this.search) this.store.setState({ searchStatus: 'finished' });
    } catch (error) {
      if (isInterruption(error, signal)) return;
      this.store.setState({ searchStatus: 'idle', searchFailure: { error } });
    }
  }

  private async runDownload({ logId, goal }: DownloadRequest, signal: AbortSignal): Promise<void> {
    const { openModel } = this;
    try {
      const search = await this.advanceSearch(
        signal,
        (current) => current.getAddress(logId) !== undefined,
      );
      const address = search.getAddress(logId);
      const log = findLog(openModel, logId);
      if (address === undefined || !log) {
        throw new LogError('logNotOnController', `The flash holds no log with logId=${logId}`);
      }
      await downloadLogRanges(getOperationContext(openModel), log, address, {
        goal,
        signal,
        onProgress: (savedLog, progress) => {
          if (!signal.aborted) this.showProgress(savedLog, progress);
        },
      }).finally(() => reloadLogs(openModel));
    } catch (error) {
      if (isInterruption(error, signal)) return;
      this.store.setState({ downloadFailure: { logId, error } });
    }
    if (!signal.aborted) this.endDownload();
  }

  private showProgress(savedLog: StoredLog, progress: DownloadProgress): void {
    this.store.setState(({ logs }) => ({
      logs: logs?.map((log) => (log.id === savedLog.id ? savedLog : log)) ?? null,
      download: { logId: savedLog.id, progress },
      measurement: progress.measurement,
    }));
  }
}

/** These errors come with a lock, at whose end the work restarts. */
function isInterruption(error: unknown, signal: AbortSignal): boolean {
  return signal.aborted || isLinkError(error, 'disconnected', 'armed');
}

export const getLogTransfers = defineModelState((openModel) => new LogTransfers(openModel));
