import { createStore, type StoreApi } from 'zustand';
import { waitForDuration, type Clock, type Unsubscribe } from '../../domain/clock';
import type { Connection, FcLink, FcLinkEvents } from '../../link/fcLink';
import { isLinkError, LinkError } from '../../link/linkError';
import {
  repeatConnectionAttempts,
  waitForAdvertisement,
  waitForRetryInterval,
} from '../../operations/reconnect';
import type { Hardware } from '../../services';
import { closeEndpoint, connectEndpoint, type Endpoint } from './endpoint';
import type { SessionState } from './sessionState';

const STATUS_RETRY_MS = 1000;

interface SessionOptions {
  readonly endpoint: Endpoint;
  readonly foregroundStore: StoreApi<{ readonly isInForeground: boolean }>;
  /** Runs after each reconnect, before writes unlock. A rejection fails the attempt. */
  readonly prepareConnection: (connection: Connection) => Promise<void>;
  readonly onReconnected: () => void;
  readonly onSafetyWarnings: FcLinkEvents['safety'];
}

function getHardwareState({ device, controller }: Connection) {
  const isArmed = controller?.status.isArmed ?? device.isArmed;
  return {
    armedState: isArmed ? 'armed' : 'disarmed',
    device,
    activeBanks: controller?.status.activeBanks ?? null,
  } as const;
}

/** The connection to one board, kept through drops until `closeSession`. */
export class Session {
  readonly hardware: Hardware;
  readonly link: FcLink;
  readonly deviceId: string;
  readonly isDemo: boolean;
  readonly store: StoreApi<SessionState>;
  isClosed = false;
  private readonly subscriptions: Unsubscribe[];
  private reconnection: AbortController | null = null;
  private readonly clock: Clock;
  private readonly controllerUid: string | undefined;
  private isAttemptRunning = false;
  private isOtherControllerConnected = false;
  private dropCount = 0;

  constructor(
    connection: Connection,
    private readonly options: SessionOptions,
  ) {
    const { hardware, deviceId, kind, storage } = options.endpoint;
    this.hardware = hardware;
    this.link = hardware.link;
    this.deviceId = deviceId;
    this.isDemo = kind === 'demo';
    this.clock = storage.clock;
    this.controllerUid = connection.controller?.identity.uid;
    this.store = createStore<SessionState>(() => ({
      ...getHardwareState(connection),
      connectionState: 'connected',
      connectionError: null,
      connectionCount: 1,
      isUpdatingFirmware: false,
    }));
    this.subscriptions = [
      this.link.subscribe('armed', (isArmed) => this.setArmed(isArmed)),
      this.link.subscribe('status', ({ isArmed }) => this.setArmed(isArmed)),
      this.link.subscribe('bank', (activeBanks) => this.store.setState({ activeBanks })),
      this.link.subscribe('device', (device) => this.store.setState({ device })),
      this.link.subscribe('safety', (warnings) => {
        if (!this.isOtherControllerConnected) options.onSafetyWarnings(warnings);
      }),
      this.link.subscribe('disconnected', () => this.handleDrop()),
      options.foregroundStore.subscribe((state) => this.handleForeground(state.isInForeground)),
    ];
    // The link outlives its sessions, and the app can have left the foreground during the connect.
    this.link.setPollingEnabled(this.isInForeground());
    if (!this.isInForeground()) this.expireDisarmedState();
  }

  /** The link outlives its sessions, so this subscription ends with the session. */
  subscribeToLink<Event extends keyof FcLinkEvents>(
    event: Event,
    listener: FcLinkEvents[Event],
  ): void {
    if (!this.isClosed) this.subscriptions.push(this.link.subscribe(event, listener));
  }

  /** Starts 60 s of reconnection attempts. */
  reconnect(): void {
    this.reconnection?.abort();
    if (this.isClosed) return;
    this.reconnection = new AbortController();
    this.store.setState({ connectionState: 'reconnecting' });
    void this.runReconnection(this.reconnection.signal);
  }

  async closeSession(): Promise<void> {
    // A second disconnect could end the next session's connection.
    if (this.isClosed) return;
    this.isClosed = true;
    this.reconnection?.abort();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.store.setState({ connectionState: 'disconnected' });
    await closeEndpoint(this.options.endpoint);
  }

  private isConnected(): boolean {
    return this.store.getState().connectionState === 'connected';
  }

  private isInForeground(): boolean {
    return this.options.foregroundStore.getState().isInForeground;
  }

  private setArmed(isArmed: boolean): void {
    this.store.setState({ armedState: isArmed ? 'armed' : 'disarmed' });
  }

  private expireDisarmedState(): void {
    if (this.store.getState().armedState === 'disarmed') {
      this.store.setState({ armedState: 'unknown' });
    }
  }

  private handleDrop(): void {
    this.dropCount += 1;
    this.expireDisarmedState();
    this.store.setState({ connectionState: 'disconnected' });
    if (this.isInForeground() && !this.store.getState().isUpdatingFirmware) this.reconnect();
  }

  private handleForeground(isInForeground: boolean): void {
    this.link.setPollingEnabled(isInForeground);
    if (!isInForeground) {
      this.expireDisarmedState();
      this.reconnection?.abort();
    } else if (this.isConnected()) {
      void this.refreshArmedState();
    } else if (!this.store.getState().isUpdatingFirmware) {
      this.reconnect();
    }
  }

  private async refreshArmedState(): Promise<void> {
    while (this.isConnected() && this.isInForeground()) {
      const { activeBanks, isUpdatingFirmware } = this.store.getState();
      try {
        const canAskController = activeBanks !== null && !isUpdatingFirmware;
        const status = await (canAskController
          ? this.link.readStatus()
          : this.link.readDeviceStatus());
        this.setArmed(status.isArmed);
        return;
      } catch (error) {
        if (isLinkError(error, 'armed')) {
          this.setArmed(true);
          return;
        }
        await waitForDuration(this.clock, STATUS_RETRY_MS);
      }
    }
  }

  private async runReconnection(signal: AbortSignal): Promise<void> {
    const { clock } = this;
    const hasEnded = () => signal.aborted || this.isConnected();

    await repeatConnectionAttempts(clock, () => this.attemptConnection(), signal);
    if (hasEnded()) return;
    this.store.setState({ connectionState: 'disconnected' });

    // A flight outlasts the attempts. The board advertises again once the model has landed.
    while (!hasEnded() && this.mayBeFlying()) {
      await waitForAdvertisement(this.link, this.deviceId, signal);
      if (hasEnded() || (await this.attemptConnection())) return;
      await waitForRetryInterval(clock, signal);
    }
  }

  /** The drop often arrives before the armed status, so a live transmitter counts too. */
  private mayBeFlying(): boolean {
    const { armedState, device, connectionError } = this.store.getState();
    if (isLinkError(connectionError, 'wrongController')) return false;
    return armedState === 'armed' || device.transmitter !== 'off';
  }

  /** Returns true when no further attempt is needed. */
  private async attemptConnection(): Promise<boolean> {
    if (this.isAttemptRunning) return false;
    if (this.isConnected()) return true;
    this.isAttemptRunning = true;
    try {
      await this.openConnection();
      return true;
    } catch (error) {
      this.store.setState({ connectionError: error });
      this.expireDisarmedState();
      if (isLinkError(error, 'armed')) this.setArmed(true);
      return isLinkError(error, 'wrongController');
    } finally {
      this.isAttemptRunning = false;
    }
  }

  private async openConnection(): Promise<void> {
    const connection = await connectEndpoint(this.options.endpoint);
    const { dropCount } = this;
    try {
      this.assertOpen();
      this.verifyController(connection);
      this.store.setState(getHardwareState(connection));
      await this.options.prepareConnection(connection);
      this.assertOpen();
      if (this.dropCount !== dropCount) {
        throw new LinkError('disconnected', 'The connection ended while it was being prepared');
      }
    } catch (error) {
      // After `closeSession` the link may already serve another session.
      if (!this.isClosed) await this.link.disconnect();
      throw error;
    }
    this.store.setState(({ connectionCount }) => ({
      connectionState: 'connected',
      connectionError: null,
      connectionCount: connectionCount + 1,
    }));
    if (!this.isInForeground()) this.expireDisarmedState();
    this.options.onReconnected();
  }

  private assertOpen(): void {
    if (this.isClosed)
      throw new LinkError('cancelled', 'The session was closed while it reconnected');
  }

  private verifyController({ controller }: Connection): void {
    const uid = controller?.identity.uid;
    this.isOtherControllerConnected = uid !== this.controllerUid;
    if (!this.isOtherControllerConnected) return;
    throw new LinkError(
      'wrongController',
      `Expected controller uid=${this.controllerUid ?? 'none'}, found uid=${uid ?? 'none'}`,
    );
  }
}
