import { assertNotCancelled, FirmwareError } from '../../domain/firmware/firmwareError';
import { isPrivateAddress } from '../../domain/firmware/isPrivateAddress';
import type { DeviceStatus } from '../../domain/hardware';
import { boardStateSchema } from '../../link/boardState';
import { UPLOAD_PATH } from '../../link/firmwareRoutes';
import { createRefusalError } from '../../link/refusals';
import type { Delivery, UpdateContext } from './updateContext';

const STATE_PATH = '/api/state.json';
const PROBE_TIMEOUT_MS = 5000;
const UPLOAD_TIMEOUT_MS = 180_000;

interface HttpRequest extends Pick<RequestInit, 'method' | 'headers' | 'body'> {
  readonly address: string;
  readonly path: string;
  readonly timeoutMs: number;
}

/** The app's only network call. Returns null after a network failure, a timeout or an abort. */
async function sendHttpRequest(
  { fetch, clock, signal }: UpdateContext,
  { address, path, timeoutMs, ...options }: HttpRequest,
): Promise<{ status: number; body: string } | null> {
  if (!isPrivateAddress(address)) {
    throw new FirmwareError('firmwareAddressNotPrivate', `address=${address} is not private`);
  }
  assertNotCancelled(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const cancelTimer = clock.setTimer(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(`http://${address}${path}`, {
      ...options,
      credentials: 'omit',
      redirect: 'error',
      signal: controller.signal,
    });
    return { status: response.status, body: await response.text() };
  } catch {
    return null;
  } finally {
    cancelTimer();
    signal.removeEventListener('abort', abortRequest);
  }
}

function parseMacAddress(body: string): string | null {
  try {
    return boardStateSchema.parse(JSON.parse(body)).rf.board_mac;
  } catch {
    return null;
  }
}

/** On another network a router or another board can have the same address. */
export async function isBoardAtAddress(
  context: UpdateContext,
  device: DeviceStatus,
  address: string,
): Promise<boolean> {
  const request = { address, path: STATE_PATH, timeoutMs: PROBE_TIMEOUT_MS };
  const response = await sendHttpRequest(context, request);
  return response !== null && parseMacAddress(response.body) === device.macAddress;
}

/** A board that accepts the image restarts by itself. */
export async function uploadImage(context: UpdateContext, address: string): Promise<Delivery> {
  context.reportProgress({ stage: 'uploading' });
  // The board has one radio, and a Bluetooth connection leaves WiFi little of its time.
  await context.link.disconnect();
  const response = await sendHttpRequest(context, {
    address,
    path: UPLOAD_PATH,
    timeoutMs: UPLOAD_TIMEOUT_MS,
    method: 'POST',
    headers: { 'Content-Type': 'application/octet-stream' },
    body: context.image.bytes,
  });
  if (response === null) return 'unknown';
  if (response.status !== 200) throw createRefusalError(UPLOAD_PATH, response);
  return 'accepted';
}
