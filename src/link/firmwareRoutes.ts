import { concatBytes } from '@noble/hashes/utils.js';
import { range } from 'es-toolkit';
import { z } from 'zod';
import { encodeInteger } from '../msp/integers';
import type { BoardClient } from './boardClient';
import type { FirmwareCalls } from './hardwareCalls';
import { isLinkError } from './linkError';
import { createRefusalError } from './refusals';

/** These routes can erase or verify the board's flash. */
const SLOW_ROUTE_DURATION_MS = 25_000;
const FAST_ROUTE_DURATION_MS = 500;

export const UPLOAD_PATH = '/api/firmware/upload';
const CHUNK_MARKER = Uint8Array.of(0xa5);
const CHUNK_HEADER_BYTES = 5;
const MAX_CHUNK_BYTES = 240;

const pushStatusSchema = z.object({
  active: z.boolean(),
  got: z.number(),
  size: z.number(),
});

function encodePushChunks(offset: number, bytes: Uint8Array, maxWriteBytes: number): Uint8Array[] {
  const dataBytes = Math.min(maxWriteBytes, MAX_CHUNK_BYTES) - CHUNK_HEADER_BYTES;
  return range(0, bytes.length, dataBytes).map((start) =>
    concatBytes(
      CHUNK_MARKER,
      encodeInteger(offset + start, 'uint32'),
      bytes.subarray(start, start + dataBytes),
    ),
  );
}

export function createFirmwareCalls(getBoard: () => BoardClient): FirmwareCalls {
  return {
    async probeUploadRoute() {
      const response = await getBoard().channel.sendRequest({
        method: 'GET',
        path: UPLOAD_PATH,
        expectedDurationMs: FAST_ROUTE_DURATION_MS,
      });
      if (response.status === 200 || response.status === 404) return response.status === 200;
      throw createRefusalError(UPLOAD_PATH, response);
    },
    async beginPush(sizeBytes) {
      const path = `/api/bleota/begin?type=fw&size=${sizeBytes}`;
      await getBoard().sendPost(path, SLOW_ROUTE_DURATION_MS);
    },
    async sendPushData(offset, bytes) {
      await getBoard().channel.sendRawFrames((maxWriteBytes) =>
        encodePushChunks(offset, bytes, maxWriteBytes),
      );
    },
    async readPushStatus() {
      const path = '/api/bleota/status';
      const status = await getBoard().readJson(path, pushStatusSchema, SLOW_ROUTE_DURATION_MS);
      return {
        isActive: status.active,
        receivedBytes: status.got,
        sizeBytes: status.size,
      };
    },
    async endPush() {
      await getBoard().sendPost('/api/bleota/end', SLOW_ROUTE_DURATION_MS);
    },
    async restartBoard() {
      const board = getBoard();
      await board.sendPost('/api/bleota/reboot', FAST_ROUTE_DURATION_MS).catch((error: unknown) => {
        // The board can restart before its response has left.
        if (!isLinkError(error, 'timeout', 'disconnected')) throw error;
      });
    },
  };
}
