import type { RequestFault } from './faults';
import type { BoardRequest } from './messages';
import { parseMspCall, type MspCall } from './mspCall';

export interface LoggedRequest extends BoardRequest {
  readonly timeMs: number;
  /** Set for a well-formed `/api/msp` request. */
  readonly msp: MspCall | undefined;
  /** Null until the board has answered, and for a request that it never ran. */
  status: number | null;
}

/** Runs before the board handles a request. It can change the simulation and return a fault. */
export type RequestHook = (request: LoggedRequest) => RequestFault | undefined;

export function createLoggedRequest(request: BoardRequest, timeMs: number): LoggedRequest {
  const call = request.path === '/api/msp' ? parseMspCall(request) : undefined;
  return { ...request, timeMs, msp: typeof call === 'object' ? call : undefined, status: null };
}
