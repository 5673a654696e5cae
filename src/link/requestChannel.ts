import { Mutex } from 'async-mutex';
import type { Clock } from '../domain/clock';
import type { BleConnection, BleConnectionListener, BleTransport } from './bleTransport';
import type { DiagnosticLog } from './diagnosticLog';
import type { BoardResponse, RequestLine } from './framing';
import { encodeRequestFrames, ResponseAssembler } from './framing';
import { LinkError } from './linkError';

/** A call fails this long after its expected duration. */
const TIMEOUT_MARGIN_MS = 3000;
/** The board's longest wait for the controller. An earlier request would lose both responses. */
const LATE_RESPONSE_WINDOW_MS = 14_000;
const MAX_CONSECUTIVE_TIMEOUTS = 2;

export interface BoardRequest extends RequestLine {
  readonly expectedDurationMs: number;
}

export interface ChannelOptions {
  readonly clock: Clock;
  readonly diagnosticLog: DiagnosticLog;
  /** The connection ended without a call of `closeConnection`. */
  readonly onDrop: () => void;
}

interface PendingRequest {
  readonly requestId: number;
  /** Null means that no response will come. */
  readonly settleRequest: (response: BoardResponse | null) => void;
}

/** One Bluetooth connection: one request in flight, matched to its response by id. */
export class RequestChannel {
  private readonly mutex = new Mutex();
  private readonly assembler = new ResponseAssembler();
  private connection: BleConnection | null = null;
  private pendingRequest: PendingRequest | null = null;
  private nextRequestId = 1;
  private consecutiveTimeoutCount = 0;

  constructor(private readonly options: ChannelOptions) {}

  get isOpen(): boolean {
    return this.connection !== null;
  }

  async openConnection(
    transport: BleTransport,
    deviceId: string,
    signal: AbortSignal,
  ): Promise<void> {
    const listener: BleConnectionListener = {
      onNotification: (bytes) => this.handleNotification(bytes),
      onDisconnect: () => this.dropConnection(),
    };
    try {
      this.connection = await transport.connect(deviceId, listener, signal);
    } catch (error) {
      const code = signal.aborted ? 'cancelled' : 'unreachable';
      throw new LinkError(code, `Connection to ${deviceId} failed: ${String(error)}`);
    }
  }

  async closeConnection(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    this.pendingRequest?.settleRequest(null);
    // The transport rejects if the connection has already ended, which is the intended state.
    await connection?.disconnect().catch(() => undefined);
  }

  /** Ends the connection and reports it as lost. */
  dropConnection(): void {
    if (this.connection === null) return;
    void this.closeConnection();
    this.options.onDrop();
  }

  /** After a timeout the call rejects, but the queue stays blocked for the late response. */
  sendRequest(request: BoardRequest): Promise<BoardResponse> {
    return new Promise((resolve, reject) => {
      this.mutex.runExclusive(() => this.runRequest(request, reject)).then(resolve, reject);
    });
  }

  /** Writes frames that have no response, between requests. */
  sendRawFrames(createFrames: (maxWriteBytes: number) => readonly Uint8Array[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const connection = this.getConnection();
      try {
        for (const frame of createFrames(connection.maxWriteBytes)) {
          await connection.write(frame, 'withoutResponse');
        }
      } catch (error) {
        this.dropConnection();
        throw new LinkError('disconnected', `Characteristic write failed: ${String(error)}`);
      }
    });
  }

  private getConnection(): BleConnection {
    if (this.connection === null) throw new LinkError('disconnected', 'The connection is closed');
    return this.connection;
  }

  private async runRequest(
    request: BoardRequest,
    onTimeout: (error: LinkError) => void,
  ): Promise<BoardResponse> {
    const connection = this.getConnection();
    const { clock, diagnosticLog } = this.options;
    const requestText = `${request.method} ${request.path}`;
    const timeoutMs = Math.ceil(request.expectedDurationMs) + TIMEOUT_MARGIN_MS;
    const startTimeMs = clock.getTimeMs();
    const previousTimeoutCount = this.consecutiveTimeoutCount;
    const cancelTimeout = clock.setTimer(() => {
      onTimeout(
        new LinkError('timeout', `No response to ${requestText} within timeoutMs=${timeoutMs}`),
      );
      this.consecutiveTimeoutCount += 1;
      if (this.consecutiveTimeoutCount >= MAX_CONSECUTIVE_TIMEOUTS) this.dropConnection();
    }, timeoutMs);

    const windowMs = Math.max(LATE_RESPONSE_WINDOW_MS, timeoutMs + TIMEOUT_MARGIN_MS);
    const response = await this.exchangeFrames(connection, request, windowMs);
    cancelTimeout();
    const hasTimedOut = this.consecutiveTimeoutCount > previousTimeoutCount;
    if (!hasTimedOut) this.consecutiveTimeoutCount = 0;

    diagnosticLog.addEntry({
      timeMs: startTimeMs,
      request: requestText,
      response: response === null ? 'no response' : `${response.status} ${response.body}`,
      durationMs: clock.getTimeMs() - startTimeMs,
    });
    if (response === null) {
      throw new LinkError('disconnected', `The connection ended during ${requestText}`);
    }
    if (response.requestId === null) {
      throw new LinkError('boardTooOld', `The response to ${requestText} has no request id`);
    }
    return response;
  }

  private exchangeFrames(
    connection: BleConnection,
    request: RequestLine,
    windowMs: number,
  ): Promise<BoardResponse | null> {
    const requestId = this.nextRequestId++;
    return new Promise((resolve) => {
      const cancelWindow = this.options.clock.setTimer(() => settleRequest(null), windowMs);
      const settleRequest = (response: BoardResponse | null) => {
        cancelWindow();
        this.pendingRequest = null;
        resolve(response);
      };
      this.pendingRequest = { requestId, settleRequest };
      writeRequest(connection, request, requestId).catch(() => this.dropConnection());
    });
  }

  private handleNotification(bytes: Uint8Array): void {
    const response = this.assembler.addNotification(bytes);
    const { pendingRequest } = this;
    if (response === null || pendingRequest === null) return;
    // A connection's first response cannot belong to an earlier request, so it needs no id.
    const isFirstWithoutId = pendingRequest.requestId === 1 && response.requestId === null;
    if (response.requestId === pendingRequest.requestId || isFirstWithoutId) {
      pendingRequest.settleRequest(response);
    }
  }
}

async function writeRequest(
  connection: BleConnection,
  request: RequestLine,
  requestId: number,
): Promise<void> {
  const frames = encodeRequestFrames(request, requestId, connection.maxWriteBytes);
  const mode = frames.length === 1 ? 'withoutResponse' : 'withResponse';
  for (const frame of frames) await connection.write(frame, mode);
}
