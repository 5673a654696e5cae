import type { Clock } from '../../domain/clock';
import type { FirmwareImage } from '../../domain/firmware/firmwareImage';
import type { UpdateProgress } from '../../domain/firmware/updateProgress';
import type { DeviceStatus } from '../../domain/hardware';
import type { FcLink } from '../../link/fcLink';
import { isLinkError } from '../../link/linkError';
import { repeatConnectionAttempts } from '../reconnect';

export interface UpdateContext {
  readonly link: FcLink;
  readonly fetch: typeof fetch;
  readonly clock: Clock;
  readonly deviceId: string;
  readonly image: FirmwareImage;
  readonly signal: AbortSignal;
  readonly reportProgress: (progress: UpdateProgress) => void;
}

/** `unknown`: the whole image may have arrived, but the board's answer did not. */
export type Delivery = 'accepted' | 'unknown';

export function isConnectionLoss(error: unknown): boolean {
  return isLinkError(error, 'disconnected', 'timeout');
}

/** Returns null if the board stays unreachable for 60 s, or `signal` aborts. */
export async function reconnectBoard(
  { link, clock, deviceId }: UpdateContext,
  signal: AbortSignal,
): Promise<DeviceStatus | null> {
  let device: DeviceStatus | null = null;
  async function attemptConnection(): Promise<boolean> {
    device = await link.connectBoard(deviceId).catch(() => null);
    return device !== null;
  }
  await repeatConnectionAttempts(clock, attemptConnection, signal);
  return device;
}
