import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export interface RequestLine {
  readonly method: 'GET' | 'POST';
  /** With its query string. */
  readonly path: string;
}

export interface BoardResponse {
  readonly status: number;
  /** Null when the board echoed no id. */
  readonly requestId: number | null;
  readonly body: string;
}

interface PartialResponse {
  readonly status: number;
  readonly requestId: number | null;
  readonly chunks: Uint8Array[];
  remainingBytes: number;
}

/** `R<status>|<content type>|<body length>|<location>`; the location echoes `#<request id>`. */
const HEADER_PATTERN = /^R(\d{3})\|[^|\n]*\|(\d{1,6})\|(?:#(\d{1,9})|[^\n]*)\n$/;
const HEADER_PREFIX = 'R'.charCodeAt(0);
const CONTINUATION_PREFIX = utf8ToBytes('+');

/** Returns the characteristic writes that carry one request. */
export function encodeRequestFrames(
  { method, path }: RequestLine,
  requestId: number,
  maxWriteBytes: number,
): Uint8Array[] {
  const payload = utf8ToBytes(`${method} ${path}\nX-Req: ${requestId}\n\n`);
  const frames: Uint8Array[] = [];
  let prefix = utf8ToBytes(`Q${payload.length}|`);
  for (let offset = 0; offset < payload.length; prefix = CONTINUATION_PREFIX) {
    const endOffset = offset + maxWriteBytes - prefix.length;
    frames.push(concatBytes(prefix, payload.subarray(offset, endOffset)));
    offset = endOffset;
  }
  return frames;
}

function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

function parseHeader(notification: Uint8Array): PartialResponse | null {
  if (notification[0] !== HEADER_PREFIX) return null;
  const match = HEADER_PATTERN.exec(decodeText(notification));
  if (match === null) return null;
  const [, status, bodyLength, requestId] = match;
  return {
    status: Number(status),
    requestId: requestId === undefined ? null : Number(requestId),
    chunks: [],
    remainingBytes: Number(bodyLength),
  };
}

/** Reassembles responses from notifications. Bodies have no checksum, only a length. */
export class ResponseAssembler {
  private partialResponse: PartialResponse | null = null;

  /** Returns the response that the notification completes. A header abandons an unfinished body. */
  addNotification(notification: Uint8Array): BoardResponse | null {
    const header = parseHeader(notification);
    const response = header ?? this.partialResponse;
    if (response === null) return null;

    if (header === null) {
      response.chunks.push(notification);
      response.remainingBytes -= notification.length;
    }
    this.partialResponse = response.remainingBytes > 0 ? response : null;
    if (response.remainingBytes !== 0) return null;

    const { status, requestId, chunks } = response;
    return { status, requestId, body: decodeText(concatBytes(...chunks)) };
  }
}
