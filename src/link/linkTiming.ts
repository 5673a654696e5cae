import type { LinkType } from '../domain/hardware';

interface LegTiming {
  readonly requestMs: number;
  readonly byteMs: number;
}

const BLUETOOTH_TIMING: LegTiming = { requestMs: 45, byteMs: 0.042 };

const CONTROLLER_TIMINGS: Record<LinkType, LegTiming> = {
  crsfStandard: { requestMs: 300, byteMs: 9 },
  crsfFast: { requestMs: 5, byteMs: 0.28 },
  uart: { requestMs: 8, byteMs: 0.087 },
  usb: { requestMs: 16, byteMs: 0.008 },
};

export function estimateBluetoothMs(byteCount: number): number {
  return BLUETOOTH_TIMING.requestMs + BLUETOOTH_TIMING.byteMs * byteCount;
}

/** One exchange between the board and the controller. */
export function estimateExchangeMs(linkType: LinkType, replyBytes: number): number {
  const { requestMs, byteMs } = CONTROLLER_TIMINGS[linkType];
  return requestMs + byteMs * replyBytes;
}
