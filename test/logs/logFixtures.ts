import { createFlashContent } from '../../dev/simulator/controller/dataflash';
import { createByteSource } from '../../src/domain/byteSource';
import { startLogDownload } from '../../src/state/logs/logActions';
import { getLogStore } from '../../src/state/logs/logStore';
import { getLogTransfers } from '../../src/state/logs/logTransfers';
import { getLogPath } from '../../src/storage/logFileStore';
import { connectAppState } from '../support/connectAppState';
import { createLogBytes } from '../support/flightLogs';

export const FLASH_READ_ID = 71;

/** A short flight without gyro data. Logs with different start times have different identities. */
export function createShortLog(startTimeS: number, durationS = 20): Uint8Array {
  const signals = { headspeed: (timeS) => 1800 + 90 * Math.sin(700 * timeS) };
  return createLogBytes(signals, { startTimeUs: startTimeS * 1e6, durationS });
}

export function joinLogs(...logs: Uint8Array[]): Uint8Array {
  return new Uint8Array(Buffer.concat(logs));
}

export function createLogFile(bytes: Uint8Array) {
  return { name: 'LOG00001.BBL', ...createByteSource(bytes) };
}

/** The state layer, connected over USB to a controller whose flash holds `flashBytes`. */
export async function connectWithFlash(flashBytes: Uint8Array | null, simulatorOptions = {}) {
  const connected = await connectAppState({
    linkType: 'usb',
    createFlashContent: flashBytes ? () => createFlashContent(flashBytes) : undefined,
    ...simulatorOptions,
  });
  const { app, clock, simulator } = connected;
  const getOpenModel = () => app.workspaceStore.getState().openModel;
  const getState = () => getLogStore(getOpenModel()).getState();

  return {
    ...connected,
    getOpenModel,
    getState,
    async searchLogs() {
      getLogTransfers(getOpenModel()).startSearch();
      await clock.advanceUntil(() => getState().searchStatus !== 'running');
      return getState().logs;
    },
    startDownload: (log, goal = 'wholeLog') =>
      startLogDownload(app.services, getOpenModel(), log.id, goal),
    waitForProgress: (fraction: number) =>
      clock.advanceUntil(() => getState().download?.progress?.fraction >= fraction),
    waitForDownloadEnd: () => clock.advanceUntil(() => getState().download === null),
    readLogFile: (log) => getOpenModel().files.readRange(getLogPath(log), 0, log.sizeBytes),
    /** Flies: the link drops, the flash changes, and the link returns. */
    async flyAndLand(newFlashBytes: Uint8Array) {
      const { store } = connected.session;
      simulator.arm();
      await clock.advanceUntil(() => store.getState().connectionState !== 'connected');
      simulator.controller.dataflash.replaceContent(createFlashContent(newFlashBytes));
      simulator.disarm();
      await clock.advanceUntil(() => store.getState().connectionState === 'connected');
    },
  };
}
