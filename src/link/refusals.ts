import type { BoardResponse } from './framing';
import type { LinkErrorCode } from './linkError';
import { LinkError } from './linkError';

type Refusal = Pick<BoardResponse, 'status' | 'body'>;

/** The board has no error codes, so refusals are told apart by their text. The first match wins. */
const REFUSAL_PATTERNS: readonly (readonly [RegExp, LinkErrorCode])[] = [
  [/^(ARMED|The arm switch)/, 'armed'],
  [/^(busy: the arm switch|Flight controller state unknown)/, 'armedStateUnknown'],
  [/^(busy:|receiver busy)/, 'receiverBusy'],
  [/^(needs the USB|refused: Rotorflight 4\.6 cannot)/, 'needsUsb'],
  [/^refused: the command line/, 'cliOpen'],
  [/^(No flight controller is answering|The flight controller's USB stopped)/, 'controllerSilent'],
  [/^not written:/, 'bankChanged'],
  [/^refused: this would set the/, 'outOfRange'],
  [/^(refused: that telemetry setup|not saved:)/, 'telemetryEmpty'],
  [/^refused:/, 'rejected'],
];

function classifyRefusal({ status, body }: Refusal): LinkErrorCode {
  const match = REFUSAL_PATTERNS.find(([pattern]) => pattern.test(body));
  if (match !== undefined) return match[1];
  // The request reached the controller, so a write may have been applied.
  if (status === 504) return 'timeout';
  if (status === 409 && /transmitter/i.test(body)) return 'transmitterOn';
  return 'rejected';
}

export function createRefusalError(path: string, response: Refusal): LinkError {
  const message = `${path} answered status=${response.status}: ${response.body}`;
  return new LinkError(classifyRefusal(response), message, { status: response.status });
}

/** True if the board answered that the request did not take effect. */
export function isRefusal(error: unknown): error is LinkError {
  return error instanceof LinkError && 'status' in error.parameters && error.code !== 'timeout';
}
