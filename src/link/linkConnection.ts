import type { Clock } from '../domain/clock';
import type { DeviceStatus } from '../domain/hardware';
import type { SafetyRecordStore } from '../domain/safetyRecord';
import type { BleTransport } from './bleTransport';
import { BoardClient } from './boardClient';
import {
  assertCliCommandAllowed,
  sendCliCommand,
  sendCliLeave,
  verifyCliCanOpen,
} from './cliAccess';
import { readVerified, type ControllerSession, type OperationRunner } from './controllerSession';
import type { DiagnosticLog } from './diagnosticLog';
import type { LinkEmitter } from './eventPublisher';
import { EventPublisher, getPilotStatus } from './eventPublisher';
import type { Connection } from './fcLink';
import { identifyController } from './handshake';
import { isLinkError, LinkError } from './linkError';
import { MspClient } from './mspClient';
import { OperationLock } from './operationLock';
import { releaseOverrides } from './overrideControl';
import { isRefusal } from './refusals';
import { RequestChannel } from './requestChannel';
import { SafetyTracker } from './safetyTracker';
import type { RequestPriority } from './settingCalls';
import { getPollDeferralMs, getPollIntervalMs, pollController, StatusPoller } from './statusPoller';

interface ConnectionOptions {
  readonly clock: Clock;
  readonly emitter: LinkEmitter;
  readonly diagnosticLog: DiagnosticLog;
  readonly isTrafficPaused: () => boolean;
}

type Operation<Result> = (session: ControllerSession) => Promise<Result>;

/** Everything that lives as long as one Bluetooth connection. */
export class LinkConnection implements OperationRunner {
  readonly board: BoardClient;
  private readonly lock = new OperationLock();
  private readonly channel: RequestChannel;
  private readonly publisher: EventPublisher;
  private readonly poller: StatusPoller;
  private controllerSession: ControllerSession | null = null;
  private isEstablished = false;
  private isCliOpen = false;

  constructor(
    private readonly deviceId: string,
    private readonly options: ConnectionOptions,
  ) {
    const { clock, diagnosticLog, emitter } = options;
    this.channel = new RequestChannel({ clock, diagnosticLog, onDrop: () => this.handleDrop() });
    this.board = new BoardClient(this.channel, clock, deviceId);
    this.publisher = new EventPublisher(emitter);
    this.poller = new StatusPoller({
      clock,
      getIntervalMs: () => getPollIntervalMs(this.controllerSession),
      getDeferralMs: () => getPollDeferralMs(this.controllerSession),
      pollController: (isFullPoll) => this.runControllerPoll(isFullPoll),
      pollBoard: () => this.runBoardPoll(),
    });
  }

  get session(): ControllerSession {
    if (this.controllerSession === null) {
      throw new LinkError('controllerSilent', `No controller is connected to ${this.deviceId}`);
    }
    return this.controllerSession;
  }

  openChannel(transport: BleTransport, signal: AbortSignal): Promise<void> {
    return this.channel.openConnection(transport, this.deviceId, signal);
  }

  async openController(safetyStore: SafetyRecordStore): Promise<Connection['controller']> {
    const { clock, emitter } = this.options;
    const msp = new MspClient(this.board, (isArmed) => this.publisher.publishArmedState(isArmed));
    const { identity, overrides } = await identifyController(msp);
    const safety = new SafetyTracker(identity.uid, clock);
    await safety.attachStore(safetyStore);
    const reportOverrides: ControllerSession['reportOverrides'] = (newOverrides) =>
      void emitter.emit('overrides', newOverrides);
    this.controllerSession = { clock, board: this.board, msp, identity, safety, reportOverrides };

    const status = getPilotStatus(this.controllerSession);
    this.publisher.publishStatus(status);
    return { identity, status, overrides };
  }

  /** From here on a drop raises `disconnected`. Before, it makes `connect` reject. */
  markEstablished(): void {
    this.assertOpen();
    this.isEstablished = true;
  }

  setPollingEnabled(isEnabled: boolean): void {
    this.poller.setEnabled(isEnabled && this.isEstablished);
  }

  async closeChannel(): Promise<void> {
    this.isEstablished = false;
    this.poller.setEnabled(false);
    await this.endControllerActivity();
    await this.channel.closeConnection();
  }

  /** Waits for the running operation, then leaves the CLI and releases the app's hold. */
  async endControllerActivity(): Promise<void> {
    if (this.controllerSession === null) return;
    const ending = this.runWithSession('pilot', async (session) => {
      if (this.isCliOpen) await this.closeCli(session, false);
      if (session.safety.isHoldRunning) await releaseOverrides(session);
    });
    // A failed release stays in the safety record, and the board leaves an idle CLI by itself.
    await ending.catch(() => undefined);
  }

  readDeviceStatus(priority: RequestPriority): Promise<DeviceStatus> {
    return this.lock.runExclusive(priority, async () => {
      const device = await this.board.readDeviceStatus();
      this.publisher.publishDevice(device);
      return device;
    });
  }

  runOperation<Result>(priority: RequestPriority, operation: Operation<Result>): Promise<Result> {
    return this.runWithSession(priority, async (session) => {
      this.assertTrafficAllowed();
      if (this.isCliOpen) throw new LinkError('cliOpen', 'The CLI blocks MSP until it is left');
      await this.verifyStaleUid(session);
      return operation(session);
    });
  }

  isPilotWaiting(): boolean {
    return this.lock.isPilotWaiting;
  }

  runCliCommand(command: string): Promise<string> {
    return this.runWithSession('pilot', async (session) => {
      this.assertTrafficAllowed();
      assertCliCommandAllowed(command);
      const wasOpen = this.isCliOpen;
      if (!wasOpen) await verifyCliCanOpen(session);
      this.isCliOpen = true;
      return sendCliCommand(session, command).catch((error: unknown) => {
        if (isRefusal(error)) this.isCliOpen = wasOpen;
        throw error;
      });
    });
  }

  leaveCli(shouldSave: boolean): Promise<void> {
    return this.runWithSession('pilot', async (session) => {
      if (this.isCliOpen) await this.closeCli(session, shouldSave);
    });
  }

  private closeCli(session: ControllerSession, shouldSave: boolean): Promise<void> {
    // If the request fails, the board's own refusals of MSP take over.
    this.isCliOpen = false;
    return sendCliLeave(session, shouldSave);
  }

  /** No operation can rely on an earlier one's status, and none publishes its own selections. */
  private runWithSession<Result>(
    priority: RequestPriority,
    operation: Operation<Result>,
  ): Promise<Result> {
    return this.lock.runExclusive(priority, async () => {
      this.assertOpen();
      const { session } = this;
      session.msp.resetArmedState();
      try {
        return await operation(session);
      } finally {
        this.publishState(session);
      }
    });
  }

  /** A dongle with its own power stays connected while its cable moves to another helicopter. */
  private async verifyStaleUid(session: ControllerSession): Promise<void> {
    if (this.board.device.role !== 'dongle' || !session.msp.isUidStale) return;
    await this.dropOnWrongController(readVerified(session));
  }

  private async dropOnWrongController(uidCheck: Promise<unknown>): Promise<void> {
    try {
      await uidCheck;
    } catch (error) {
      if (isLinkError(error, 'wrongController')) this.channel.dropConnection();
      throw error;
    }
  }

  private publishState(session: ControllerSession): void {
    if (this.channel.isOpen) {
      this.publisher.publishDevice(this.board.device);
      this.publisher.publishStatus(getPilotStatus(session));
    } else {
      // The drop can fall between a hold's last reply and the end of its operation.
      session.safety.isHoldRunning = false;
    }
    this.publisher.publishWarnings(session.safety.getWarnings());
  }

  private get isPollingSuspended(): boolean {
    return this.options.isTrafficPaused() || this.isCliOpen;
  }

  private async runControllerPoll(isFullPoll: boolean): Promise<void> {
    if (this.isPollingSuspended || this.controllerSession === null) return;
    if (this.controllerSession.safety.isAwaitingBoardReturn) return;
    await this.dropOnWrongController(
      this.runOperation('background', (session) => pollController(session, isFullPoll)),
    );
  }

  private async runBoardPoll(): Promise<void> {
    if (!this.isPollingSuspended) await this.readDeviceStatus('background');
  }

  private assertOpen(): void {
    if (!this.channel.isOpen) throw new LinkError('disconnected', 'The connection is closed');
  }

  private assertTrafficAllowed(): void {
    if (!this.isEstablished) throw new LinkError('disconnected', 'The connection is closing');
    if (this.options.isTrafficPaused()) {
      throw new LinkError('trafficPaused', 'Controller traffic is paused');
    }
  }

  private handleDrop(): void {
    this.poller.setEnabled(false);
    if (!this.isEstablished) return;
    this.isEstablished = false;
    if (this.controllerSession !== null) this.publishState(this.controllerSession);
    this.options.emitter.emit('disconnected');
  }
}
