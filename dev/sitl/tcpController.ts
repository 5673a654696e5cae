import { once } from 'node:events';
import { createConnection, type Socket } from 'node:net';

import { Mutex } from 'async-mutex';

import { encode16, encodeAscii } from '../simulator/bytes';
import type { CliSession, MspEndpoint, MspReply } from '../simulator/mspEndpoint';

const HOST = '127.0.0.1';
const REPLY_TIMEOUT_MS = 2000;
const CLI_TIMEOUT_MS = 20_000;
/** Comment lines of a dump also start with the prompt's characters, so the output must pause too. */
const CLI_PAUSE_MS = 300;
const CLI_PROMPT = '\r\n# ';
/** `$X`, the direction, a flag, the id and the payload size. */
const HEADER_SIZE = 8;
const ERROR_DIRECTION = '!'.charCodeAt(0);

/** CRC-8/DVB-S2, the checksum of MSP v2. */
function computeChecksum(bytes: readonly number[]): number {
  let checksum = 0;
  for (const byte of bytes) {
    checksum ^= byte;
    for (let bit = 0; bit < 8; bit++) {
      checksum = ((checksum << 1) ^ (checksum & 0x80 ? 0xd5 : 0)) & 0xff;
    }
  }
  return checksum;
}

function encodeFrame(id: number, payload: Uint8Array): Uint8Array {
  const content = [0, ...encode16(id), ...encode16(payload.length), ...payload];
  return Uint8Array.of(...encodeAscii('$X<'), ...content, computeChecksum(content));
}

function isFrameComplete(received: Buffer): boolean {
  return received.length > HEADER_SIZE && received.length > HEADER_SIZE + received.readUInt16LE(6);
}

/** A Rotorflight host build on this machine's loopback interface. It can restart at any time. */
export class TcpController implements MspEndpoint {
  private readonly mutex = new Mutex();
  private socket: Socket | null = null;
  private isClosed = false;
  private isCliOpen = false;

  constructor(private readonly port: number) {}

  async handleRequest(id: number, payload: Uint8Array): Promise<MspReply> {
    // A board sends no MSP while the CLI is open: the frame would become part of the next command.
    if (this.isCliOpen) return 'silence';
    const frame = await this.exchangeBytes(
      encodeFrame(id, payload),
      isFrameComplete,
      REPLY_TIMEOUT_MS,
    );
    if (!frame) return 'silence';
    if (frame[2] === ERROR_DIRECTION) return 'error';
    return Uint8Array.from(frame.subarray(HEADER_SIZE, HEADER_SIZE + frame.readUInt16LE(6)));
  }

  openCli(): CliSession {
    const runLine = async (line: string) => {
      const hasPrompt = (received: Buffer) => received.toString().endsWith(CLI_PROMPT);
      const output = await this.exchangeBytes(
        Buffer.from(line),
        hasPrompt,
        CLI_TIMEOUT_MS,
        CLI_PAUSE_MS,
      );
      return output?.toString() ?? '';
    };
    this.isCliOpen = true;
    void runLine('#');
    return {
      runCommand: (command) => runLine(`${command}\n`),
      leaveCli: (shouldSave) => {
        this.isCliOpen = false;
        void runLine(shouldSave ? 'save\n' : 'exit\n');
      },
    };
  }

  /** Waits for the running exchange. */
  async closeSocket(): Promise<void> {
    await this.mutex.waitForUnlock();
    this.isClosed = true;
    this.socket?.destroy();
  }

  private async getSocket(): Promise<Socket | null> {
    if (this.isClosed) return null;
    if (this.socket?.readyState === 'open') return this.socket;
    const socket = createConnection({ host: HOST, port: this.port, noDelay: true });
    socket.on('error', () => socket.destroy());
    this.socket = await once(socket, 'connect').then(
      () => socket,
      () => null,
    );
    return this.socket;
  }

  /** Returns null if the firmware is not listening, restarts or does not answer in time. */
  private exchangeBytes(
    request: Uint8Array,
    isComplete: (received: Buffer) => boolean,
    timeoutMs: number,
    pauseMs = 0,
  ): Promise<Buffer | null> {
    return this.mutex.runExclusive(async () => {
      const socket = await this.getSocket();
      if (!socket) return null;
      return new Promise<Buffer | null>((resolve) => {
        let received = Buffer.alloc(0);
        let pauseTimer: NodeJS.Timeout | undefined;
        // Closing the socket keeps a late reply from answering the next request.
        const timeoutTimer = setTimeout(() => socket.destroy(), timeoutMs);
        const finishRead = (result: Buffer | null) => {
          [timeoutTimer, pauseTimer].forEach(clearTimeout);
          socket.removeAllListeners('data').off('close', handleClose);
          resolve(result);
        };
        const handleClose = () => finishRead(null);
        socket.once('close', handleClose).on('data', (data: Buffer) => {
          received = Buffer.concat([received, data]);
          clearTimeout(pauseTimer);
          if (isComplete(received)) pauseTimer = setTimeout(() => finishRead(received), pauseMs);
        });
        socket.write(request);
      });
    });
  }
}
