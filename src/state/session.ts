import { createStore, type StoreApi } from 'zustand';
import type { Clock, Unsubscribe } from '../domain/clock';
import type { Connection, FcLink } from '../link/fcLink';
import { isLinkError } from '../link/linkError';
import {
  repeatConnectionAttempts,
  waitForAdvertisement,
  waitForRetryInterval,
} from '../operations/reconnect';
import type { Hardware } from '../services';
import type { SessionState } from './sessionState';

interface SessionOptions {
  readonly hardware: Hardware;
  readonly deviceId: string;
  readonly isDemo: boolean;
  readonly clock: Clock;
  readonly foregroundStore: StoreApi<{ readonly isInForeground: boolean }>;
  /** Connects again and prepares the open model. Rejects if another controller answers. */
  readonly openConnection: () => Promise<Connection>;
}

function getConnectedState({ device, controller }: Connection) {
  const isArmed = controller?.status.isArmed ?? device.isArmed;
  return {
    connectionState: 'connected',
    connectionError: null,
    armedState: isArmed ? 'armed' : 'disarmed',
    device,
    activeBanks: controller?.status.activeBanks ?? null,
  } as const;
}

/** The connection to one board, kept through drops until `close`. */
export class Session {
  readonly hardware: Hardware;
  readonly link: FcLink;
  readonly deviceId: string;
  readonly isDemo: boolean;
  readonly store: StoreApi<SessionState>;
  isClosed = false;
  private readonly subscriptions: Unsubscribe[];
  private reconnection: AbortController | null = null;
  private isAttemptRunning = false;

  constructor(
    private readonly options: SessionOptions,
    connection: Connection,
  ) {
    this.hardware = options.hardware;
    this.link = options.hardware.link;
    this.deviceId = options.deviceId;
    this.isDemo = options.isDemo;
    this.store = createStore<SessionState>(() => ({
      ...getConnectedState(connection),
      connectionCount: 1,
      isUpdatingFirmware: false,
    }));
    this.subscriptions = [
      this.link.subscribe('armed', (isArmed) => this.setArmed(isArmed)),
      this.link.subscribe('status', ({ isArmed }) => this.setArmed(isArmed)),
      this.link.subscribe('bank', (activeBanks) => this.store.setState({ activeBanks })),
      this.link.subscribe('device', (device) => this.store.setState({ device })),
      this.link.subscribe('disconnected', () => this.handleDrop()),
      options.foregroundStore.subscribe((state) => this.handleForeground(state.isInForeground)),
    ];
  }

  /** Starts 60 s of reconnection attempts. */
  reconnect(): void {
    this.reconnection?.abort();
    if (this.isClosed) return;
    this.reconnection = new AbortController();
    this.store.setState({ connectionState: 'reconnecting' });
    void this.runReconnection(this.reconnection.signal);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.reconnection?.abort();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.store.setState({ connectionState: 'disconnected' });
    await this.link.disconnect();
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
        if (isLinkError(error, 'armed')) return this.setArmed(true);
        await waitForRetryInterval(this.options.clock, new AbortController().signal);
      }
    }
  }

  private async runReconnection(signal: AbortSignal): Promise<void> {
    const { clock } = this.options;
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
      const connection = await this.options.openConnection();
      if (this.isClosed) return true;
      this.store.setState(({ connectionCount }) => ({
        ...getConnectedState(connection),
        connectionCount: connectionCount + 1,
      }));
      if (!this.isInForeground()) this.handleForeground(false);
      return true;
    } catch (error) {
      this.store.setState({ connectionError: error });
      if (isLinkError(error, 'armed')) this.setArmed(true);
      return isLinkError(error, 'wrongController');
    } finally {
      this.isAttemptRunning = false;
    }
  }
}
