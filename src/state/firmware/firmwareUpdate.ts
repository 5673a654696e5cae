import { createStore } from 'zustand';
import type { NamedByteSource } from '../../domain/byteSource';
import { getErrorCode } from '../../domain/codedError';
import { readFirmwareImage, type FirmwareImage } from '../../domain/firmware/firmwareImage';
import type { UpdateProgress, UpdateResult } from '../../domain/firmware/updateProgress';
import { installFirmware, toUpdateError } from '../../operations/firmware/installFirmware';
import { prepareUpdate } from '../../operations/firmware/prepareUpdate';
import type { UpdateContext } from '../../operations/firmware/updateContext';
import type { AppState } from '../appState';
import type { Session } from '../session/session';

export interface FirmwareUpdateState {
  readonly image: FirmwareImage | null;
  readonly fileError: unknown;
  readonly isTransmitterConfirmedOff: boolean;
  /** Why the last update did not start. */
  readonly refusal: unknown;
  /** Null unless an update is running. */
  readonly progress: UpdateProgress | null;
  readonly transferStartTimeMs: number;
  readonly result: UpdateResult | null;
}

const INITIAL_STATE: FirmwareUpdateState = {
  image: null,
  fileError: null,
  isTransmitterConfirmedOff: false,
  refusal: null,
  progress: null,
  transferStartTimeMs: 0,
  result: null,
};

/** The update of one session's board, from the choice of a file to the result. */
export class FirmwareUpdate {
  readonly store = createStore(() => INITIAL_STATE);
  private abortController: AbortController | null = null;

  constructor(
    private readonly app: AppState,
    private readonly session: Session,
  ) {
    session.store.subscribe(() => {
      if (session.isClosed) this.cancelUpdate();
    });
  }

  /** `getFile` returns null when the pilot cancels. An invalid file keeps the earlier choice. */
  async chooseFile(getFile: () => Promise<NamedByteSource | null>): Promise<void> {
    try {
      const file = await getFile();
      if (!file) return;
      this.store.setState({ image: await readFirmwareImage(file), fileError: null, refusal: null });
    } catch (fileError) {
      this.store.setState({ fileError });
    }
  }

  confirmTransmitterOff(isTransmitterConfirmedOff: boolean): void {
    this.store.setState({ isTransmitterConfirmedOff, refusal: null });
  }

  /** Never rejects: the outcome is the store's `refusal` or `result`. */
  async startUpdate(): Promise<void> {
    const { image } = this.store.getState();
    if (!image || this.abortController) return;
    this.abortController = new AbortController();
    this.store.setState({ fileError: null, refusal: null, result: null });
    const allowScreenSleep = this.app.services.keepScreenAwake();
    try {
      const result = await this.runUpdate(this.createContext(image, this.abortController.signal));
      this.store.setState({ progress: null, result, isTransmitterConfirmedOff: false });
    } catch (error) {
      const refusal = getErrorCode(error) === 'firmwareCancelled' ? null : toUpdateError(error);
      this.store.setState({ progress: null, refusal });
    } finally {
      this.abortController = null;
      allowScreenSleep();
    }
  }

  cancelUpdate(): void {
    this.abortController?.abort();
  }

  /** After a failure the file stays chosen, for another attempt. */
  dismissResult(): void {
    const isUpdated = this.store.getState().result?.outcome === 'updated';
    this.store.setState(isUpdated ? INITIAL_STATE : { result: null });
  }

  private createContext(image: FirmwareImage, signal: AbortSignal): UpdateContext {
    const { link, hardware, deviceId } = this.session;
    return {
      link,
      fetch: hardware.fetch,
      clock: this.app.services.clock,
      deviceId,
      image,
      signal,
      reportProgress: (progress) => this.store.setState({ progress }),
    };
  }

  private async runUpdate(context: UpdateContext): Promise<UpdateResult> {
    const { app, session, store } = this;
    const plan = await prepareUpdate(context, {
      apiVersion: app.workspaceStore.getState().openModel?.model.apiVersion ?? null,
      isTransmitterConfirmedOff: store.getState().isTransmitterConfirmedOff,
      isSessionConnected: () => session.store.getState().connectionState === 'connected',
    });

    store.setState({ transferStartTimeMs: context.clock.getTimeMs() });
    session.store.setState({ isUpdatingFirmware: true });
    const result = await installFirmware(context, plan);
    if (session.isClosed) await session.link.disconnect();
    // In this order the session never reports a writable connection that has no controller.
    session.reconnect();
    session.store.setState({ isUpdatingFirmware: false });
    return result;
  }
}

const updates = new WeakMap<Session, FirmwareUpdate>();

export function getFirmwareUpdate(app: AppState, session: Session): FirmwareUpdate {
  const update = updates.get(session) ?? new FirmwareUpdate(app, session);
  updates.set(session, update);
  return update;
}
