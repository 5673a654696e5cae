import { waitForDuration, type Clock, type Unsubscribe } from '../../../src/domain/clock';
import type { DeviceRole } from '../../../src/domain/hardware';
import type { BleConnection, BleConnectionListener } from '../../../src/link/bleTransport';
import type { ControllerPort, MspEndpoint } from '../mspEndpoint';
import { BankGuard } from './bankGuard';
import { isFirmwareBefore, isTransmitterLive, type Board } from './board';
import { ChannelMonitor } from './channelMonitor';
import { CliBridge } from './cliBridge';
import { ControllerClient } from './controllerClient';
import type { RequestFault } from './faults';
import { FirmwareUpdater } from './firmwareUpdater';
import { GattSession, type RequestOutcome } from './gattSession';
import { NOT_FOUND_RESPONSE, type BoardRequest, type BoardResponse, type Routes } from './messages';
import { ARMED_RESPONSE, CONTROLLER_TIMEOUT_RESPONSE, OUT_OF_RANGE_RESPONSE } from './mspRefusals';
import { handleMspRequest } from './mspRoute';
import { createLoggedRequest, type RequestHook } from './requestHooks';
import { createStatusRoutes } from './statusRoutes';
import { createTelemetryRoutes } from './telemetryRoutes';

const RADIO_OFF_DELAY_MS = 900;
const RADIO_ON_DELAY_MS = 500;
const RESTART_DELAY_MS = 300;
const RESTART_DURATION_MS = 4000;
const MINUTE_MS = 60_000;
const REQUEST_ID_PATCH_NUMBER = 746;

export interface ReceiverOptions {
  readonly clock: Clock;
  readonly controller: MspEndpoint | null;
  /** The wire to the controller; null for none. */
  readonly port: ControllerPort | null;
  readonly role: DeviceRole;
  readonly name?: string;
  readonly macAddress?: string;
  readonly rssiDbm?: number;
  readonly mtu?: number;
  readonly onRestart?: () => void;
  readonly getTransmitterChannels?: () => readonly number[] | null;
}

/** An LDRC RXV2 board in any of its roles. */
export class SimulatedReceiver {
  readonly board: Board;
  readonly bankGuard: BankGuard;
  readonly updater: FirmwareUpdater;
  readonly deviceId: string;
  rssiDbm: number;
  /** Fault: every response takes this much longer. */
  responseDelayMs = 0;
  /** Requests that arrived while another one was unanswered. */
  overlapCount = 0;

  private readonly cli: CliBridge;
  private readonly channelMonitor: ChannelMonitor;
  private readonly routes: Routes;
  private readonly requestHooks = new Set<RequestHook>();
  private session: GattSession | null = null;
  private isRadioOn = true;
  private isInRange = true;
  private lastMspTimeMs = -Infinity;
  private cancelRadioChange: Unsubscribe | null = null;

  constructor(private readonly options: ReceiverOptions) {
    const { clock, role, name = 'Untitled', macAddress = '348518AA0001' } = options;
    this.deviceId = macAddress.replace(/..(?!$)/g, '$&:');
    this.rssiDbm = options.rssiDbm ?? -52;
    const board: Board = {
      clock,
      name,
      macAddress,
      role,
      controller: new ControllerClient(clock, options.port, options.controller),
      firmwareVersion: 'RXV2-0.9.933',
      wifiMode: 'accessPoint',
      bootTimeMs: clock.getTimeMs(),
      isArmed: false,
      isArmSwitchOn: false,
      transmitterOffTimeMs: null,
      getTransmitterChannels: options.getTransmitterChannels ?? (() => null),
    };
    this.board = board;
    this.bankGuard = new BankGuard(board);
    this.cli = new CliBridge(board, options.controller);
    this.channelMonitor = new ChannelMonitor(board, (frame) =>
      this.session?.sendStreamFrame(frame),
    );
    this.updater = new FirmwareUpdater(board, {
      scheduleRestart: () => clock.setTimer(() => this.restartBoard(), RESTART_DELAY_MS),
      dropConnection: () => this.dropConnection(),
    });
    this.routes = this.createRoutes();
  }

  isReachable(): boolean {
    return this.isRadioOn && this.isInRange;
  }

  isConnected(): boolean {
    return this.session !== null;
  }

  /** A board that has a client does not advertise. */
  isAdvertising(): boolean {
    return this.isReachable() && !this.isConnected();
  }

  acceptConnection(listener: BleConnectionListener): BleConnection {
    const { board } = this;
    this.session = new GattSession(
      {
        clock: board.clock,
        mtu: this.options.mtu ?? 517,
        idleTimeoutMs: (board.role === 'dongle' ? 3 : 10) * MINUTE_MS,
        getSpeedup: (request) =>
          board.controller.getSpeedup(
            createLoggedRequest(request, board.clock.getTimeMs()).msp?.id,
          ),
        echoesRequestId: !isFirmwareBefore(board, REQUEST_ID_PATCH_NUMBER),
        handleRequest: (request) => this.handleRequest(request),
        handleFirmwareChunk: (chunk) => this.updater.receiveChunk(chunk),
        isIdleTimeoutSuspended: () => board.isArmed || isTransmitterLive(board),
        onOverlap: () => this.overlapCount++,
        onClose: () => {
          this.session = null;
          this.channelMonitor.pauseStream();
        },
      },
      listener,
    );
    this.channelMonitor.resumeStream();
    return this.session;
  }

  addRequestHook(hook: RequestHook): Unsubscribe {
    this.requestHooks.add(hook);
    return () => this.requestHooks.delete(hook);
  }

  dropConnection(): void {
    this.session?.dropConnection();
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) this.dropConnection();
  }

  /** Arming makes the board refuse MSP at once, and turn its radios off about a second later. */
  setArmed(isArmed: boolean): void {
    const { board } = this;
    if (board.isArmed === isArmed) return;
    board.isArmed = isArmed;
    if (isArmed) void board.controller.readStatusInBackground();
    this.scheduleRadioChange(!isArmed, isArmed ? RADIO_OFF_DELAY_MS : RADIO_ON_DELAY_MS);
  }

  /** A receiver abandons a pending bank restore when the transmitter appears. */
  noteTransmitterChange(isOn: boolean): void {
    this.board.transmitterOffTimeMs = isOn ? null : this.board.clock.getTimeMs();
    if (isTransmitterLive(this.board)) this.bankGuard.hold = null;
  }

  /** The board is unreachable for `durationMs`, then runs the image that was installed last. */
  restartBoard(durationMs = RESTART_DURATION_MS): void {
    const { board } = this;
    this.cancelRadioChange?.();
    this.bankGuard.clearBanks();
    this.cli.discardSession();
    this.updater.bootInstalledImage();
    board.bootTimeMs = board.clock.getTimeMs();
    board.transmitterOffTimeMs = null;
    board.controller.abandonExchanges();
    this.options.onRestart?.();
    this.isRadioOn = durationMs === 0;
    if (!this.isRadioOn) this.scheduleRadioChange(true, durationMs);
    this.dropConnection();
  }

  /** Bluetooth and WiFi serve the same routes. */
  async runRoute(request: BoardRequest): Promise<BoardResponse> {
    const route = this.routes[`${request.method} ${request.path}`];
    return route ? route(request) : NOT_FOUND_RESPONSE;
  }

  private scheduleRadioChange(isRadioOn: boolean, delayMs: number): void {
    this.cancelRadioChange?.();
    this.cancelRadioChange = this.board.clock.setTimer(() => {
      this.isRadioOn = isRadioOn;
      if (!isRadioOn) this.dropConnection();
    }, delayMs);
  }

  private createRoutes(): Routes {
    const { board, bankGuard, cli, updater, channelMonitor } = this;
    const context = { board, bankGuard, cli, updater, channelMonitor };
    return {
      'GET /api/msp': async (request) => {
        const response = await handleMspRequest(context, request);
        this.lastMspTimeMs = board.clock.getTimeMs();
        return response;
      },
      ...createStatusRoutes({ ...context, getLastMspTimeMs: () => this.lastMspTimeMs }),
      ...createTelemetryRoutes(board),
      ...channelMonitor.createRoutes(),
      ...cli.createRoutes(),
      ...updater.createRoutes(),
    };
  }

  private async handleRequest(request: BoardRequest): Promise<RequestOutcome> {
    const { board, session } = this;
    const entry = createLoggedRequest(request, board.clock.getTimeMs());
    const fault = [...this.requestHooks].map((hook) => hook(entry)).find(Boolean);
    // A hook can end the connection, and with it a request that has not started.
    const response = this.session === session ? await this.runRouteWithFault(request, fault) : null;
    entry.status = response?.status ?? null;
    const delayMs = this.responseDelayMs + (fault?.kind === 'lateReply' ? fault.delayMs : 0);
    if (delayMs > 0) await waitForDuration(board.clock, delayMs);
    return { response: fault?.kind === 'lostReply' ? null : response, fault };
  }

  private async runRouteWithFault(
    request: BoardRequest,
    fault: RequestFault | undefined,
  ): Promise<BoardResponse | null> {
    if (fault?.kind === 'lostRequest' || fault?.kind === 'dropBeforeRequest') return null;
    if (fault?.kind === 'refuseArmed') return ARMED_RESPONSE;
    if (fault?.kind === 'refuseOutOfRange') return OUT_OF_RANGE_RESPONSE;
    const response = await this.runRoute(request);
    return fault?.kind === 'controllerTimeout' ? CONTROLLER_TIMEOUT_RESPONSE : response;
  }
}
