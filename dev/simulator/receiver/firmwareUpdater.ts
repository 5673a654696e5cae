import { decodeAscii, getU32 } from '../bytes';
import { wasTransmitterHeardWithin, type Board } from './board';
import {
  createJsonResponse,
  createTextResponse,
  NOT_FOUND_RESPONSE,
  type BoardRequest,
  type BoardResponse,
  type Routes,
} from './messages';
import { ARMED_RESPONSE } from './mspRefusals';
import { getNextPatchVersion } from './sampleFirmware';

export const UPLOAD_PATH = '/api/firmware/upload';

const MAX_IMAGE_BYTES = 4 * 1024 * 1024;
const ESP32_IMAGE_MAGIC = 0xe9;
const CHUNK_HEADER_BYTES = 5;
const STALL_TIMEOUT_MS = 30_000;
const VERSION_PATTERN = /^RXV2-\d+\.\d+\.\d+(-[\w-]+)?/;

interface Transfer {
  readonly image: Uint8Array;
  receivedBytes: number;
  lastChunkTimeMs: number;
}

const createFailure = (status: number, error: string) =>
  createJsonResponse(status, { ok: false, error });

function findImageVersion(image: Uint8Array): string | undefined {
  const firstLetter = 'R'.charCodeAt(0);
  for (let offset = 0; offset < image.length; offset++) {
    if (image[offset] !== firstLetter) continue;
    const match = VERSION_PATTERN.exec(decodeAscii(image.subarray(offset, offset + 48)));
    if (match) return match[0];
  }
  return undefined;
}

/** Firmware updates by Bluetooth push and by WiFi upload. An image runs after the next restart. */
export class FirmwareUpdater {
  /** False is firmware that has only the Bluetooth push. */
  hasUploadRoute = true;
  /** Fault: the image fails the board's check. */
  rejectsImage = false;
  /** Fault: the next WiFi upload breaks off halfway. */
  dropsNextUpload = false;
  /** Fault: the connection drops once a Bluetooth push has delivered this many bytes. */
  dropAfterPushedBytes: number | null = null;
  /** The image in the slot that boots next. */
  installedImage: Uint8Array | null = null;

  private transfer: Transfer | null = null;

  constructor(
    private readonly board: Board,
    private readonly actions: { scheduleRestart(): void; dropConnection(): void },
  ) {}

  isTransferActive(): boolean {
    const idleMs = this.board.clock.getTimeMs() - (this.transfer?.lastChunkTimeMs ?? -Infinity);
    if (idleMs >= STALL_TIMEOUT_MS) this.transfer = null;
    return this.transfer !== null;
  }

  createRoutes(): Routes {
    return {
      'POST /api/bleota/begin': (request) => this.beginTransfer(request),
      'GET /api/bleota/status': () =>
        createJsonResponse(200, {
          active: this.isTransferActive(),
          got: this.transfer?.receivedBytes ?? 0,
          size: this.transfer?.image.length ?? 0,
          error: '',
        }),
      'POST /api/bleota/end': () => this.endTransfer(),
      'POST /api/bleota/reboot': () => {
        if (this.board.isArmed) return ARMED_RESPONSE;
        this.actions.scheduleRestart();
        return createJsonResponse(200, { ok: true, rebooting: true });
      },
      [`GET ${UPLOAD_PATH}`]: () =>
        this.hasUploadRoute
          ? createJsonResponse(200, { ok: true, max_size: MAX_IMAGE_BYTES })
          : NOT_FOUND_RESPONSE,
    };
  }

  /** A chunk at another offset than the expected one is dropped silently. */
  receiveChunk(chunk: Uint8Array): void {
    const transfer = this.isTransferActive() ? this.transfer : null;
    const data = chunk.subarray(CHUNK_HEADER_BYTES);
    if (getU32(chunk, 1) !== transfer?.receivedBytes) return;
    if (transfer.receivedBytes + data.length > transfer.image.length) return;
    transfer.image.set(data, transfer.receivedBytes);
    transfer.receivedBytes += data.length;
    transfer.lastChunkTimeMs = this.board.clock.getTimeMs();
    if (transfer.receivedBytes >= (this.dropAfterPushedBytes ?? Infinity)) {
      this.dropAfterPushedBytes = null;
      this.actions.dropConnection();
    }
  }

  /** `POST` of the raw image over WiFi. On success the board restarts by itself. */
  receiveUpload(image: Uint8Array): BoardResponse {
    if (!this.hasUploadRoute) return NOT_FOUND_RESPONSE;
    const response = this.findRefusal(image.length) ?? this.installImage(image);
    if (response.status === 200) this.actions.scheduleRestart();
    return response;
  }

  /** An image without a version string counts as the next patch release. */
  bootInstalledImage(): void {
    const { board, installedImage } = this;
    this.transfer = null;
    this.installedImage = null;
    if (!installedImage) return;
    board.firmwareVersion =
      findImageVersion(installedImage) ?? getNextPatchVersion(board.firmwareVersion);
  }

  private findRefusal(sizeBytes: number): BoardResponse | undefined {
    const { board } = this;
    if (wasTransmitterHeardWithin(board, 3000)) {
      return createTextResponse(409, 'turn the transmitter off first');
    }
    if (board.isArmed) return ARMED_RESPONSE;
    if (!(sizeBytes > 0 && sizeBytes <= MAX_IMAGE_BYTES)) return createFailure(400, 'bad size');
    return this.isTransferActive() ? createFailure(409, 'transfer already active') : undefined;
  }

  private beginTransfer({ parameters }: BoardRequest): BoardResponse {
    const sizeBytes = Number(parameters.size);
    const refusal = this.findRefusal(sizeBytes);
    if (refusal) return refusal;
    const lastChunkTimeMs = this.board.clock.getTimeMs();
    this.transfer = { image: new Uint8Array(sizeBytes), receivedBytes: 0, lastChunkTimeMs };
    return createJsonResponse(200, { ok: true, chunk: 180 });
  }

  private endTransfer(): BoardResponse {
    const transfer = this.isTransferActive() ? this.transfer : null;
    this.transfer = null;
    if (!transfer) return createFailure(409, 'no transfer');
    if (transfer.receivedBytes < transfer.image.length) return createFailure(500, 'incomplete');
    return this.installImage(transfer.image);
  }

  private installImage(image: Uint8Array): BoardResponse {
    if (this.rejectsImage || image[0] !== ESP32_IMAGE_MAGIC) {
      return createFailure(500, 'invalid image');
    }
    this.installedImage = image;
    return createJsonResponse(200, { ok: true });
  }
}
