import { waitForDuration, type Clock, type Unsubscribe } from '../../src/domain/clock';
import type {
  Advertisement,
  BleConnection,
  BleConnectionListener,
  BleTransport,
  BluetoothState,
} from '../../src/link/bleTransport';
import type { SimulatedReceiver } from './receiver/simulatedReceiver';

const FIRST_ADVERTISEMENT_DELAY_MS = 100;
const ADVERTISEMENT_INTERVAL_MS = 1000;
const CONNECT_ATTEMPT_MS = 300;
const CONNECT_TIMEOUT_MS = 12_000;

/** The phone's Bluetooth radio, with simulated boards around it. */
export class SimulatedTransport implements BleTransport {
  /** The board that was connected last. */
  lastConnectedReceiver: SimulatedReceiver | undefined;

  private state: BluetoothState = 'ready';
  private readonly stateListeners = new Set<(state: BluetoothState) => void>();

  constructor(
    private readonly clock: Clock,
    private readonly receivers: readonly SimulatedReceiver[],
  ) {}

  setState(state: BluetoothState): void {
    this.state = state;
    if (state !== 'ready') this.receivers.forEach((receiver) => receiver.dropConnection());
    this.stateListeners.forEach((listener) => listener(state));
  }

  observeState(listener: (state: BluetoothState) => void): Unsubscribe {
    this.stateListeners.add(listener);
    listener(this.state);
    return () => this.stateListeners.delete(listener);
  }

  scan(listener: (advertisement: Advertisement) => void): Unsubscribe {
    const reportAdvertisements = () => {
      cancelTimer = this.clock.setTimer(reportAdvertisements, ADVERTISEMENT_INTERVAL_MS);
      for (const { deviceId, board, rssiDbm } of this.listAdvertisingReceivers()) {
        listener({ deviceId, name: board.name, rssiDbm });
      }
    };
    let cancelTimer = this.clock.setTimer(reportAdvertisements, FIRST_ADVERTISEMENT_DELAY_MS);
    return () => cancelTimer();
  }

  async connect(
    deviceId: string,
    listener: BleConnectionListener,
    signal: AbortSignal,
  ): Promise<BleConnection> {
    for (let elapsedMs = 0; elapsedMs < CONNECT_TIMEOUT_MS; elapsedMs += CONNECT_ATTEMPT_MS) {
      if (this.state !== 'ready') throw new Error(`Cannot connect in state=${this.state}`);
      await waitForDuration(this.clock, CONNECT_ATTEMPT_MS);
      if (signal.aborted) throw new Error(`The connection to deviceId=${deviceId} was aborted`);
      const receiver = this.listAdvertisingReceivers().find((other) => other.deviceId === deviceId);
      if (!receiver) continue;
      this.lastConnectedReceiver = receiver;
      return receiver.acceptConnection(listener);
    }
    throw new Error(`No answer from deviceId=${deviceId} within timeoutMs=${CONNECT_TIMEOUT_MS}`);
  }

  private listAdvertisingReceivers(): SimulatedReceiver[] {
    return this.receivers.filter((receiver) => this.state === 'ready' && receiver.isAdvertising());
  }
}
