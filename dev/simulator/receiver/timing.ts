import type { LinkType } from '../../../src/domain/hardware';

/** Half of the 45 ms that a Bluetooth request and its response take without their bytes. */
export const BLUETOOTH_LATENCY_MS = 22.5;
export const BLUETOOTH_MS_PER_BYTE = 0.042;
export const STORE_DURATION_MS = 200;

const UART_FRAMING_BYTES = 12;

const EXCHANGE_COSTS: Readonly<Record<LinkType, { requestMs: number; msPerByte: number }>> = {
  crsfStandard: { requestMs: 300, msPerByte: 9 },
  crsfFast: { requestMs: 5, msPerByte: 0.28 },
  uart: { requestMs: 8, msPerByte: 0.087 },
  usb: { requestMs: 16, msPerByte: 0.008 },
};

/** Returns the duration of one MSP exchange between the board and the controller. */
export function getExchangeDurationMs(
  linkType: LinkType,
  requestBytes: number,
  replyBytes: number,
): number {
  const { requestMs, msPerByte } = EXCHANGE_COSTS[linkType];
  const uartBytes = linkType === 'uart' ? requestBytes + UART_FRAMING_BYTES : 0;
  return requestMs + msPerByte * (replyBytes + uartBytes);
}
