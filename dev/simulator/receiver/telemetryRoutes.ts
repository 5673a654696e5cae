import { waitForDuration } from '../../../src/domain/clock';
import { encode16, encode32, getU8 } from '../bytes';
import { Msp } from '../messageIds';
import { getReplyPayload } from '../mspEndpoint';
import { wasTransmitterHeardWithin, type Board } from './board';
import { createJsonResponse, type BoardRequest, type BoardResponse, type Routes } from './messages';

/** Bytes 8 to 11 of the telemetry settings: link rate and ratio. */
export const LINK_SPEEDS = { fast: [1000, 1], standard: [250, 8] } as const;

const SERIAL_RECEIVER_AND_TELEMETRY_FEATURES = 0x408;
const DEFAULT_SENSOR_IDS = [3, 4, 5, 6, 15, 60, 89];
const RESTART_WAIT_MS = 10_000;

const createRefusal = (err: string) => createJsonResponse(409, { ok: false, err });

function findRefusal(board: Board): BoardResponse | undefined {
  if (board.role !== 'receiver') return createRefusal('not on a dongle');
  if (board.controller.port !== 'crsf') return createRefusal('the link is not CRSF');
  const isUnsafe = board.isArmed || wasTransmitterHeardWithin(board, 3000);
  return isUnsafe ? createRefusal('turn the transmitter off first') : undefined;
}

/** Changes the telemetry settings, stores them and waits for the controller's restart. */
async function rewriteTelemetry(
  board: Board,
  change: (telemetryConfig: Uint8Array) => void,
): Promise<BoardResponse> {
  const { controller, clock } = board;
  await controller.probeController();
  const refusal = findRefusal(board);
  if (refusal) return refusal;
  if (getU8(controller.apiVersion, 2) < 9) return createRefusal('needs Rotorflight 2.3');

  const telemetryConfig = getReplyPayload(
    await controller.sendRequest(Msp.telemetryConfig),
  )?.slice();
  if (telemetryConfig) {
    change(telemetryConfig);
    await controller.sendRequest(Msp.setTelemetryConfig, telemetryConfig);
  }
  if (!telemetryConfig || !getReplyPayload(await controller.sendRequest(Msp.store))) {
    return createJsonResponse(504, { ok: false, message: 'no confirmation' });
  }
  await controller.sendInBackground(Msp.reboot);
  await waitForDuration(clock, RESTART_WAIT_MS);
  await controller.probeController();
  return createJsonResponse(200, { ok: true, applied: true, message: 'applied' });
}

async function setSpeed(board: Board, { parameters }: BoardRequest): Promise<BoardResponse> {
  const { mode } = parameters;
  if (board.role !== 'receiver') {
    return createJsonResponse(403, { ok: false, message: 'not on a dongle' });
  }
  if (mode !== 'fast' && mode !== 'standard') {
    return createJsonResponse(400, { ok: false, err: 'bad mode' });
  }
  return rewriteTelemetry(board, (config) => config.set(LINK_SPEEDS[mode].flatMap(encode16), 8));
}

/** Overwrites the whole feature mask, without any reply to go by. */
async function wakeController(board: Board): Promise<BoardResponse> {
  const { controller } = board;
  const refusal = findRefusal(board);
  if (refusal) return refusal;
  if ((await controller.sendInBackground(Msp.apiVersion)) !== 'silence') {
    return createRefusal('the flight controller is already talking');
  }
  const features = Uint8Array.from(encode32(SERIAL_RECEIVER_AND_TELEMETRY_FEATURES));
  await controller.sendInBackground(Msp.setFeatures, features);
  await controller.sendInBackground(Msp.store);
  await controller.sendInBackground(Msp.reboot);
  return createJsonResponse(200, { ok: true, message: 'sent' });
}

export function createTelemetryRoutes(board: Board): Routes {
  return {
    'POST /api/fc/telemetry/speed': (request) => setSpeed(board, request),
    'POST /api/fc/telemetry/restore': () =>
      rewriteTelemetry(board, (config) => {
        const sensorIds = board.controller.usableTelemetryConfig?.subarray(12);
        config.set(board.controller.telemetryConfig.subarray(8, 12), 8);
        config.set(sensorIds ?? DEFAULT_SENSOR_IDS, 12);
      }),
    'POST /api/fc/wake': () => wakeController(board),
  };
}
