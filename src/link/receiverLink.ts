import { Mutex } from 'async-mutex';
import { once } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import type { Clock, Unsubscribe } from '../domain/clock';
import type { ControllerStatus, DeviceStatus } from '../domain/hardware';
import type {
  SettingAddress,
  SettingKey,
  SettingValue,
  SettingValues,
} from '../domain/settings/settingValues';
import { formatAddressId } from '../domain/settings/settingValues';
import type { MspContext } from '../msp/requests';
import type { Advertisement, BleTransport, BluetoothState } from './bleTransport';
import { createBoardCalls, sendControllerWake } from './boardRoutes';
import { createControllerCalls } from './controllerControl';
import type { OperationRunner } from './controllerSession';
import { DiagnosticLog } from './diagnosticLog';
import { getPilotStatus } from './eventPublisher';
import type { Connection, ConnectStep, DiagnosticEntry, FcLink, FcLinkEvents } from './fcLink';
import { createFirmwareCalls } from './firmwareRoutes';
import { createFlashCalls } from './flashAccess';
import type { CliCalls, SafetyCalls } from './hardwareCalls';
import { LinkConnection } from './linkConnection';
import { LinkError } from './linkError';
import { downloadFlashLog, listFlashLogs } from './logAccess';
import { createOverrideCalls, releaseOverrides } from './overrideControl';
import { dismissWarning, restoreSafeState } from './safetyRecovery';
import { createMemorySafetyStore } from './safetyTracker';
import type {
  ReadOptions,
  SettingsSnapshot,
  SettingTarget,
  WriteOptions,
  WriteReport,
} from './settingCalls';
import { SettingReader } from './settingReader';
import { writeTargets } from './settingWriter';

/** The `FcLink` to an LDRC RXV2 board over Bluetooth. */
export class ReceiverLink implements FcLink {
  private readonly emitter = new EventEmitter<FcLinkEvents>();
  private readonly diagnosticLog = new DiagnosticLog();
  /** Connecting and disconnecting run one at a time, since the board accepts one client. */
  private readonly connectionMutex = new Mutex();
  /** Ends the wait for an absent board, of every connect that precedes the next `disconnect`. */
  private connectAbortController = new AbortController();
  private connection: LinkConnection | null = null;
  private safetyStore = createMemorySafetyStore();
  private isPollingEnabled = true;
  private pauseCount = 0;

  private readonly runner: OperationRunner = {
    runOperation: async (priority, operation) =>
      this.getConnection().runOperation(priority, operation),
    isPilotWaiting: () => this.connection?.isPilotWaiting() ?? false,
  };

  readonly overrides = createOverrideCalls(this.runner);
  readonly controller = createControllerCalls(this.runner);
  readonly flash = createFlashCalls(this.runner);
  readonly board = createBoardCalls(this.runner, () => this.getConnection().board);
  readonly firmware = createFirmwareCalls(() => this.getConnection().board);

  readonly listLogs = listFlashLogs.bind(null, this.flash);
  readonly downloadLog = downloadFlashLog.bind(null, this.flash);

  readonly cli: CliCalls = {
    runCliCommand: async (command) => this.getConnection().runCliCommand(command),
    leaveCli: async ({ shouldSave }) => this.getConnection().leaveCli(shouldSave),
  };

  readonly safety: SafetyCalls = {
    recoverSafetyState: async (store) => {
      this.safetyStore = store;
      // An operation publishes the warnings when it ends, and they must show during the recovery.
      await this.runner.runOperation('pilot', ({ safety }) => safety.attachStore(store));
      await this.runner.runOperation('pilot', restoreSafeState);
    },
    dismissWarning: (warning) =>
      this.runner.runOperation('pilot', (session) => dismissWarning(session, warning)),
  };

  constructor(private readonly services: { transport: BleTransport; clock: Clock }) {}

  observeBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.services.transport.observeState(listener);
  }

  scan(listener: (advertisement: Advertisement) => void): Unsubscribe {
    return this.services.transport.scan(listener);
  }

  connect(deviceId: string, onStep?: (step: ConnectStep) => void): Promise<Connection> {
    onStep?.('bluetooth');
    return this.openConnection(deviceId, async (connection) => {
      onStep?.('device');
      const device = await connection.readDeviceStatus('pilot');
      if (device.role === 'simInterface') return { device, controller: null };
      onStep?.('controller');
      return { device, controller: await connection.openController(this.safetyStore) };
    });
  }

  connectBoard(deviceId: string): Promise<DeviceStatus> {
    return this.openConnection(deviceId, (connection) => connection.readDeviceStatus('pilot'));
  }

  async wakeController(deviceId: string): Promise<void> {
    await this.connectBoard(deviceId);
    try {
      await sendControllerWake(this.getConnection().board);
    } finally {
      await this.disconnect();
    }
  }

  disconnect(): Promise<void> {
    this.connectAbortController.abort();
    this.connectAbortController = new AbortController();
    return this.connectionMutex.runExclusive(() => this.closeConnection());
  }

  subscribe<Event extends keyof FcLinkEvents>(
    event: Event,
    listener: FcLinkEvents[Event],
  ): Unsubscribe {
    const typedListener = listener as EventEmitter.EventListener<FcLinkEvents, Event>;
    this.emitter.on(event, typedListener);
    return () => void this.emitter.off(event, typedListener);
  }

  setPollingEnabled(isEnabled: boolean): void {
    this.isPollingEnabled = isEnabled;
    this.connection?.setPollingEnabled(isEnabled);
  }

  async pauseControllerTraffic(): Promise<Unsubscribe> {
    this.pauseCount += 1;
    await this.connection?.endControllerActivity();
    return once(() => {
      this.pauseCount -= 1;
    });
  }

  getMspContext(): MspContext {
    return this.getConnection().session.msp.context;
  }

  getDiagnostics(): readonly DiagnosticEntry[] {
    return this.diagnosticLog.getEntries();
  }

  async readDeviceStatus(): Promise<DeviceStatus> {
    return this.getConnection().readDeviceStatus('pilot');
  }

  readStatus(): Promise<ControllerStatus> {
    return this.runner.runOperation('pilot', async (session) => {
      await session.msp.readPlainStatus();
      return getPilotStatus(session);
    });
  }

  async readSetting(key: SettingKey, bank: number | null): Promise<SettingValue> {
    const addressId = formatAddressId({ key, bank });
    const value = (await this.readSettings([{ key, bank }]))[addressId];
    if (value === undefined) {
      throw new LinkError('settingUnavailable', `No setting has address=${addressId}`);
    }
    return value;
  }

  async readSettings(
    addresses: readonly SettingAddress[],
    options: ReadOptions = {},
  ): Promise<SettingValues> {
    return (await this.createReader(options).readAddresses(addresses)).values;
  }

  async readAllSettings(options: ReadOptions = {}): Promise<SettingsSnapshot> {
    return this.createReader(options).readEverything();
  }

  writeSetting(key: SettingKey, bank: number | null, value: SettingValue): Promise<WriteReport> {
    return this.writeSettings([{ key, bank, newValue: value }]);
  }

  writeSettings(
    targets: readonly SettingTarget[],
    options: WriteOptions = {},
  ): Promise<WriteReport> {
    return writeTargets(this.runner, targets, options);
  }

  hold(angleDegrees: number): Promise<void> {
    return this.overrides.holdSwash({
      collectiveDegrees: angleDegrees,
      rollDegrees: 0,
      pitchDegrees: 0,
    });
  }

  release(): Promise<void> {
    return this.runner.runOperation('pilot', releaseOverrides);
  }

  /** A read stays on its connection: after a drop, another controller may be connected. */
  private createReader(options: ReadOptions): SettingReader {
    const connection = this.getConnection();
    return new SettingReader(connection, connection.session.msp, options);
  }

  private getConnection(): LinkConnection {
    if (this.connection === null) throw new LinkError('disconnected', 'No board is connected');
    return this.connection;
  }

  private openConnection<Result>(
    deviceId: string,
    runHandshake: (connection: LinkConnection) => Promise<Result>,
  ): Promise<Result> {
    const { signal } = this.connectAbortController;
    return this.connectionMutex.runExclusive(async () => {
      await this.closeConnection();
      const connection = new LinkConnection(deviceId, {
        clock: this.services.clock,
        emitter: this.emitter,
        diagnosticLog: this.diagnosticLog,
        isTrafficPaused: () => this.pauseCount > 0,
      });
      try {
        await connection.openChannel(this.services.transport, signal);
        const result = await runHandshake(connection);
        connection.markEstablished();
        connection.setPollingEnabled(this.isPollingEnabled);
        this.connection = connection;
        return result;
      } catch (error) {
        await connection.closeChannel();
        throw error;
      }
    });
  }

  private async closeConnection(): Promise<void> {
    await this.connection?.closeChannel();
    this.connection = null;
  }
}
