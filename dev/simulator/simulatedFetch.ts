import { waitForDuration, type Clock } from '../../src/domain/clock';
import { getWifiAddress } from './receiver/board';
import { UPLOAD_PATH } from './receiver/firmwareUpdater';
import { NOT_FOUND_RESPONSE, type BoardResponse } from './receiver/messages';
import type { SimulatedReceiver } from './receiver/simulatedReceiver';

const LATENCY_MS = 50;
const BYTES_PER_MS = 200;

function getBodyBytes(body: RequestInit['body']): Uint8Array {
  if (ArrayBuffer.isView(body))
    return new Uint8Array(body.buffer, body.byteOffset, body.byteLength);
  return body instanceof ArrayBuffer ? new Uint8Array(body) : new Uint8Array();
}

function getUrl(input: RequestInfo | URL): string {
  if (typeof input === 'string') return input;
  return 'url' in input ? input.url : input.href;
}

/** Returns the board's response, or undefined if the connection fails. */
async function sendRequest(
  clock: Clock,
  receiver: SimulatedReceiver,
  url: string,
  init: RequestInit,
): Promise<BoardResponse | undefined> {
  const { board, updater } = receiver;
  const [, host, path = ''] = /^http:\/\/([^/:]+)(?::80)?([^?]*)/.exec(url) ?? [];
  const isReachable = () => receiver.isReachable() && host === getWifiAddress(board);
  if (!isReachable()) return undefined;
  if (init.method !== 'POST') {
    return receiver.runRoute({ method: 'GET', path, parameters: {}, requestId: undefined });
  }
  if (path !== UPLOAD_PATH) return NOT_FOUND_RESPONSE;
  const image = getBodyBytes(init.body);
  const isDropped = updater.dropsNextUpload;
  updater.dropsNextUpload = false;
  await waitForDuration(clock, image.length / BYTES_PER_MS / (isDropped ? 2 : 1));
  const isComplete = !isDropped && !init.signal?.aborted && isReachable();
  return isComplete ? updater.receiveUpload(image) : undefined;
}

/** A `fetch` that reaches only the WiFi of one simulated board, and never the network. */
export function createSimulatedFetch(
  clock: Clock,
  getReceiver: () => SimulatedReceiver | undefined,
): typeof fetch {
  return async (input, init = {}) => {
    const url = getUrl(input);
    const receiver = getReceiver();
    await waitForDuration(clock, LATENCY_MS);
    // A board that restarts during a request never answers it.
    const abort = new Promise<undefined>((resolve) =>
      init.signal?.addEventListener('abort', () => resolve(undefined)),
    );
    const response =
      receiver && (await Promise.race([sendRequest(clock, receiver, url, init), abort]));
    if (!response) throw new TypeError(`Network request failed for url=${url}`);
    const headers = { 'Content-Type': response.contentType };
    return new Response(response.body, { status: response.status, headers });
  };
}
