/** The wire on which a request reaches the flight controller. */
export type ControllerPort = 'crsf' | 'uart' | 'usb';

/** A payload, an MSP error reply, or no reply at all. */
export type MspReply = Uint8Array | 'error' | 'silence';

export interface CliSession {
  runCommand(command: string): string | Promise<string>;
  /** Restarts the controller. */
  leaveCli(shouldSave: boolean): void;
}

/** What the simulated receiver needs from a flight controller. */
export interface MspEndpoint {
  handleRequest(
    id: number,
    payload: Uint8Array,
    port: ControllerPort,
  ): MspReply | Promise<MspReply>;
  /** Returns null if no prompt appears. */
  openCli?(): CliSession | null;
}

export function getReplyPayload(reply: MspReply): Uint8Array | undefined {
  return typeof reply === 'string' ? undefined : reply;
}
