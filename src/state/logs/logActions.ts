import type { DownloadGoal } from '../../domain/blackbox/download/downloadProgress';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import type { ByteSource } from '../../domain/byteSource';
import { createLogFile, deleteLog, importLogs } from '../../operations/logs/logFiles';
import type { Services } from '../../services';
import { saveFlashAddresses } from '../../storage/logRepository';
import { getOperationContext, type OpenModel } from '../openModel';
import { getLogStore } from './logStore';
import { getLogTransfers } from './logTransfers';

/** The screen stays on meanwhile, because the download pauses in the background. */
export function startLogDownload(
  services: Services,
  openModel: OpenModel,
  logId: string,
  goal: DownloadGoal,
): void {
  getLogTransfers(openModel).startDownload({ logId, goal, onEnd: services.keepScreenAwake() });
}

/** Returns the number of flights added. */
export function importLogFile(openModel: OpenModel, file: ByteSource): Promise<number> {
  return getLogTransfers(openModel).runExclusive(() => importLogs(openModel, file));
}

export async function shareLog(services: Services, openModel: OpenModel, log: StoredLog) {
  await services.shareFile(await createLogFile(openModel, log, openModel.store.getState().name));
}

export function removeLog(openModel: OpenModel, log: StoredLog): Promise<void> {
  const transfers = getLogTransfers(openModel);
  if (getLogStore(openModel).getState().download?.logId === log.id) transfers.cancelDownload();
  return transfers.runExclusive(() => deleteLog(openModel, log));
}

/** Erases every log on the controller. The phone's copies stay. */
export async function eraseControllerLogs(openModel: OpenModel): Promise<void> {
  const { link, database, model } = getOperationContext(openModel);
  const store = getLogStore(openModel);
  const transfers = getLogTransfers(openModel);
  transfers.cancelDownload();
  store.setState({ isErasing: true });
  try {
    await transfers.runExclusive(async () => {
      transfers.resetSearch();
      await link.flash.eraseFlash();
      await saveFlashAddresses(database, model.id, new Map());
    });
  } finally {
    store.setState({ isErasing: false });
    transfers.startSearch();
  }
}
