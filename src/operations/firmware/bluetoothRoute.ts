import { noop } from 'es-toolkit';
import { assertNotCancelled, FirmwareError } from '../../domain/firmware/firmwareError';
import { assertModelIdle, getPreconditions } from '../../domain/firmware/preconditions';
import { waitForRetryInterval } from '../reconnect';
import {
  isConnectionLoss,
  reconnectBoard,
  type Delivery,
  type UpdateContext,
} from './updateContext';

/** About 128 chunks, which the board's buffers hold between two status requests. */
const WINDOW_BYTES = 30_000;
const MAX_FAILED_WINDOW_COUNT = 20;

/** A transfer that the app did not start may be of another image. The board ends it within 30 s. */
async function beginTransfer({ link, clock, image, signal }: UpdateContext): Promise<void> {
  while ((await link.firmware.readPushStatus()).isActive) {
    await waitForRetryInterval(clock, signal);
    assertNotCancelled(signal);
  }
  await link.firmware.beginPush(image.bytes.length);
}

/** Returns the number of bytes that the board holds. It forgets them after 30 s without a chunk. */
async function resumeTransfer({ link, image }: UpdateContext): Promise<number> {
  const { isActive, receivedBytes } = await link.firmware.readPushStatus();
  if (isActive) return receivedBytes;
  await link.firmware.beginPush(image.bytes.length);
  return 0;
}

/** The board checks the transmitter only when a transfer begins, so the app checks it here. */
async function sendWindow(context: UpdateContext, offset: number): Promise<number> {
  const { link, image } = context;
  await link.firmware.sendPushData(offset, image.bytes.subarray(offset, offset + WINDOW_BYTES));
  assertModelIdle(getPreconditions(await link.readDeviceStatus(), null));
  return resumeTransfer(context);
}

async function recoverConnection(context: UpdateContext, sentBytes: number): Promise<void> {
  context.reportProgress({ stage: 'resuming', sentBytes });
  const device = await reconnectBoard(context, context.signal);
  assertNotCancelled(context.signal);
  if (!device) throw new FirmwareError('firmwareInterrupted', `Dropped at sentBytes=${sentBytes}`);
}

async function sendImage(context: UpdateContext): Promise<void> {
  let sentBytes = 0;
  let failedWindowCount = 0;
  while (sentBytes < context.image.bytes.length) {
    const offset = sentBytes;
    context.reportProgress({ stage: 'pushing', sentBytes });
    try {
      // After a drop the board ignores the chunks that it already has.
      sentBytes = await sendWindow(context, offset);
    } catch (error) {
      if (!isConnectionLoss(error)) throw error;
      await recoverConnection(context, offset);
    }
    assertNotCancelled(context.signal);
    if (sentBytes <= offset) failedWindowCount += 1;
    if (failedWindowCount > MAX_FAILED_WINDOW_COUNT) {
      throw new FirmwareError('firmwareInterrupted', `Stalled at sentBytes=${sentBytes}`);
    }
  }
}

/** Ending an incomplete transfer discards it. Ending a complete one would install it. */
async function discardTransfer({ link }: UpdateContext): Promise<void> {
  const { isActive, receivedBytes, sizeBytes } = await link.firmware.readPushStatus();
  if (isActive && receivedBytes < sizeBytes) await link.firmware.endPush();
}

/** The board runs an accepted image after its next restart. */
export async function pushImage(context: UpdateContext): Promise<Delivery> {
  context.reportProgress({ stage: 'pushing', sentBytes: 0 });
  await beginTransfer(context);
  try {
    await sendImage(context);
  } catch (error) {
    // Until the transfer ends, the board forwards nothing to the controller.
    await discardTransfer(context).catch(noop);
    throw error;
  }

  context.reportProgress({ stage: 'verifying' });
  try {
    await context.link.firmware.endPush();
    return 'accepted';
  } catch (error) {
    if (!isConnectionLoss(error)) throw error;
    await reconnectBoard(context, context.signal);
    return 'unknown';
  }
}
