import { createSampleImage } from '../../dev/simulator/receiver/sampleFirmware';
import { createByteSource } from '../../src/domain/byteSource';
import { getFirmwareUpdate } from '../../src/state/firmware/firmwareUpdate';
import { connectAppState } from '../support/connectAppState';

const IMAGE_BYTES = 300_000;

export const OLD_VERSION = 'RXV2-0.9.933';
export const NEW_VERSION = 'RXV2-1.2.3';

export function createFirmwareFile(version = NEW_VERSION) {
  return { name: 'firmware.bin', ...createByteSource(createSampleImage(version, IMAGE_BYTES)) };
}

/** A connected board that takes `route`, with an image of `NEW_VERSION` chosen. */
export async function connectForUpdate(route: 'wifi' | 'bluetooth', options = {}) {
  const context = await connectAppState(options);
  const { app, session, simulator, clock, runUntilSettled } = context;
  const { board, updater } = simulator.receiver;
  updater.hasUploadRoute = route === 'wifi';
  const fetchSpy = jest.spyOn(session.hardware, 'fetch');
  const update = getFirmwareUpdate(app, session);
  await update.chooseFile(async () => createFirmwareFile());
  const getState = () => update.store.getState();

  return {
    ...context,
    board,
    updater,
    update,
    fetchSpy,
    getState,
    listUploads: () => fetchSpy.mock.calls.filter(([, init]) => init.method === 'POST'),
    async runUpdate() {
      await runUntilSettled(update.startUpdate());
      return getState();
    },
    /** Starts the update and returns once `isReached` accepts its progress. */
    async startUpdateUntil(isReached) {
      void update.startUpdate();
      await clock.advanceUntil(() => getState().progress && isReached(getState().progress));
    },
    async finishUpdate() {
      await clock.advanceUntil(() => getState().progress === null);
      return getState();
    },
  };
}

export function isTransferRunning({ stage, sentBytes }) {
  return stage === 'uploading' || sentBytes > IMAGE_BYTES / 2;
}

export function createUnchangedResult(code: string) {
  return { outcome: 'unchanged', version: OLD_VERSION, error: expect.objectContaining({ code }) };
}
