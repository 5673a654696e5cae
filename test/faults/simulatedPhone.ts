import { EventEmitter } from 'eventemitter3';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSimulatedFetch } from '../../dev/simulator/simulatedFetch';
import type { SimulatedTransport } from '../../dev/simulator/simulatedTransport';
import type { Clock } from '../../src/domain/clock';
import type { BleConnection, BleTransport } from '../../src/link/bleTransport';
import { ReceiverLink } from '../../src/link/receiverLink';
import { createAppState, type AppState } from '../../src/state/appState';
import type { SqlConnection } from '../../src/storage/database';
import type { FileStore } from '../../src/storage/fileStore';
import { createMemoryFileStore } from '../../src/storage/memoryFileStore';

export class DiskError extends Error {}

const waitForever = () => new Promise<never>(() => undefined);

/** One run of the app. Once it is killed, none of its timers, requests or statements completes. */
class AppProcess {
  isAlive = true;
  readonly connections: BleConnection[] = [];

  guardCallback<Arguments extends unknown[]>(callback: (...values: Arguments) => void) {
    return (...values: Arguments) => void (this.isAlive && callback(...values));
  }

  guardTask<Arguments extends unknown[], Result>(task: (...values: Arguments) => Promise<Result>) {
    return (...values: Arguments) => (this.isAlive ? task(...values) : waitForever());
  }

  guardClock(clock: Clock): Clock {
    return {
      getTimeMs: () => clock.getTimeMs(),
      setTimer: (callback, delayMs) => clock.setTimer(this.guardCallback(callback), delayMs),
    };
  }

  guardTransport(transport: BleTransport): BleTransport {
    return {
      observeState: (listener) => transport.observeState(this.guardCallback(listener)),
      scan: (listener) => transport.scan(this.guardCallback(listener)),
      connect: this.guardTask(async (deviceId, listener, signal) => {
        const guardedListener = {
          onNotification: this.guardCallback(listener.onNotification),
          onDisconnect: this.guardCallback(listener.onDisconnect),
        };
        const connection = await transport.connect(deviceId, guardedListener, signal);
        this.connections.push(connection);
        if (this.isAlive) return connection;
        await connection.disconnect();
        return waitForever();
      }),
    };
  }
}

/** A phone whose disk can fail, and whose app can be killed and started again. */
export class SimulatedPhone {
  readonly events = new EventEmitter<{ diskWrite: []; kill: []; foreground: [boolean] }>();
  readonly files = createMemoryFileStore();
  /** Null while the app starts. */
  app: AppState | null = null;
  isInForeground = true;
  failingWriteCount = 0;

  private process = new AppProcess();
  private idCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly transport: SimulatedTransport,
    readonly disk: SqlConnection,
  ) {}

  async startApp(): Promise<void> {
    const { process, transport } = this;
    const clock = process.guardClock(this.clock);
    const services = createFakeServices({
      clock,
      hardware: {
        link: new ReceiverLink({ transport: process.guardTransport(transport), clock }),
        fetch: process.guardTask(
          createSimulatedFetch(clock, () => transport.lastConnectedReceiver),
        ),
        getSimulationControls: () => null,
      },
      files: this.createFileStore(process),
      createId: () => `id-${++this.idCount}`,
      openDatabase: async () => this.createDiskConnection(process),
      observeForeground: (listener) => {
        this.events.on('foreground', process.guardCallback(listener));
        return () => undefined;
      },
    });
    this.app = await createAppState(services);
  }

  /** The pilot opens the app again at once. */
  killApp(): void {
    if (!this.app) return;
    this.stopApp();
    this.events.emit('kill');
    this.process = new AppProcess();
    this.isInForeground = true;
    this.failingWriteCount = 0;
    // The statement fails unless a transaction was open.
    const rollback = this.disk.executeScript('ROLLBACK').catch(() => undefined);
    void rollback.then(() => this.startApp());
  }

  stopApp(): void {
    this.process.isAlive = false;
    this.app = null;
    for (const connection of this.process.connections) void connection.disconnect();
  }

  setForeground(isInForeground: boolean): void {
    if (!this.app || isInForeground === this.isInForeground) return;
    this.isInForeground = isInForeground;
    this.events.emit('foreground', isInForeground);
  }

  private guardWrite<Arguments extends unknown[]>(
    process: AppProcess,
    write: (...values: Arguments) => Promise<void>,
  ) {
    return process.guardTask((...values: Arguments) => {
      this.events.emit('diskWrite');
      if (!process.isAlive) return waitForever();
      if (this.failingWriteCount === 0) return write(...values);
      this.failingWriteCount -= 1;
      return Promise.reject(new DiskError('database or disk is full'));
    });
  }

  private createDiskConnection(process: AppProcess): SqlConnection {
    const { disk } = this;
    const runScript = process.guardTask(disk.executeScript);
    const commit = this.guardWrite(process, disk.executeScript);
    return {
      executeScript: (sql) => (sql === 'COMMIT' ? commit(sql) : runScript(sql)),
      executeStatement: this.guardWrite(process, disk.executeStatement),
      queryRows: process.guardTask(disk.queryRows),
      closeDatabase: async () => undefined,
    };
  }

  private createFileStore(process: AppProcess): FileStore {
    return { ...this.files, writeRange: this.guardWrite(process, this.files.writeRange) };
  }
}
