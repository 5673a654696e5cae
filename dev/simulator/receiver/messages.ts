import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { decodeAscii } from '../bytes';

export interface BoardRequest {
  readonly method: 'GET' | 'POST';
  readonly path: string;
  /** The query, and the body of a form. */
  readonly parameters: Readonly<Record<string, string>>;
  readonly requestId: string | undefined;
}

export interface BoardResponse {
  readonly status: number;
  readonly contentType: string;
  readonly body: string;
}

export type Route = (request: BoardRequest) => BoardResponse | Promise<BoardResponse>;

/** Keyed by method and path, such as `GET /ping`. */
export type Routes = Readonly<Record<string, Route>>;

const MAX_REQUEST_BYTES = 16_384;

export function createTextResponse(status: number, body: string): BoardResponse {
  return { status, contentType: 'text/plain', body };
}

export const NOT_FOUND_RESPONSE = createTextResponse(404, 'not found');

export function createJsonResponse(status: number, value: object): BoardResponse {
  return { status, contentType: 'application/json', body: JSON.stringify(value) };
}

function parseParameters(text: string): Record<string, string> {
  const decodePart = (part: string) => decodeURIComponent(part.replace(/\+/g, ' '));
  const pairs = text.split('&').filter((pair) => pair !== '');
  return Object.fromEntries(
    pairs.map((pair) => {
      const [name = '', ...valueParts] = pair.split('=');
      return [decodePart(name), decodePart(valueParts.join('='))];
    }),
  );
}

/** Returns undefined for a payload that the board does not answer. */
export function parseRequest(payload: Uint8Array): BoardRequest | undefined {
  const text = decodeAscii(payload);
  const match = /^(\S+) ([^?\n]*)\??(.*)\n/.exec(text);
  if (!match) return undefined;
  const [, method, path = '', query = ''] = match;
  const [head = '', body = ''] = text.split('\n\n');
  const isForm = method === 'POST' && head.includes('application/x-www-form-urlencoded');
  return {
    method: method === 'POST' ? 'POST' : 'GET',
    path,
    parameters: parseParameters(isForm ? `${query}&${body}` : query),
    requestId: /\nX-Req: (.*)/.exec(head)?.[1],
  };
}

/** Returns the header notification, followed by the chunks of the body. */
export function encodeResponse(
  { status, contentType, body }: BoardResponse,
  requestId: string | undefined,
  chunkSize: number,
): Uint8Array[] {
  const bytes = utf8ToBytes(body);
  const location = requestId === undefined ? '' : `#${requestId}`;
  const notifications = [utf8ToBytes(`R${status}|${contentType}|${bytes.length}|${location}\n`)];
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    notifications.push(bytes.slice(offset, offset + chunkSize));
  }
  return notifications;
}

/** Collects a `Q` write and its `+` continuations. */
export class RequestAssembler {
  private pending: { readonly length: number; readonly bytes: Uint8Array } | null = null;

  /** Returns the payload once it is complete. Malformed frames are ignored. */
  addFrame(frame: Uint8Array): Uint8Array | undefined {
    const prefix = /^(?:Q(\d+)\||\+)/.exec(decodeAscii(frame.subarray(0, 8)));
    if (!prefix) return undefined;
    const content = frame.subarray(prefix[0].length);
    if (prefix[1] !== undefined) {
      const length = Number(prefix[1]);
      this.pending = length >= 1 && length <= MAX_REQUEST_BYTES ? { length, bytes: content } : null;
    } else if (this.pending) {
      this.pending = { ...this.pending, bytes: concatBytes(this.pending.bytes, content) };
    }
    if (!this.pending || this.pending.bytes.length < this.pending.length) return undefined;
    const payload = this.pending.bytes.subarray(0, this.pending.length);
    this.pending = null;
    return payload;
  }
}
