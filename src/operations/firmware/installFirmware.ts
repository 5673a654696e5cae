import { waitForDuration } from '../../domain/clock';
import { FirmwareError } from '../../domain/firmware/firmwareError';
import type { UpdateResult } from '../../domain/firmware/updateProgress';
import { isLinkError } from '../../link/linkError';
import { pushImage } from './bluetoothRoute';
import type { UpdatePlan } from './prepareUpdate';
import {
  isConnectionLoss,
  reconnectBoard,
  type Delivery,
  type UpdateContext,
} from './updateContext';
import { uploadImage } from './wifiRoute';

/** The board answers first and restarts afterwards; a connection before that finds the old version. */
const RESTART_DELAY_MS = 3000;

/** Restates a failure of the link in terms of the update. */
export function toUpdateError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  const { message } = error;
  if (isLinkError(error, 'armed')) return new FirmwareError('firmwareArmed', message);
  if (isLinkError(error, 'transmitterOn'))
    return new FirmwareError('firmwareTransmitterOn', message);
  if (isLinkError(error, 'rejected')) return new FirmwareError('firmwareRejected', message);
  return isConnectionLoss(error) ? new FirmwareError('firmwareInterrupted', message) : error;
}

async function confirmVersion(
  context: UpdateContext,
  previousVersion: string,
  delivery: Delivery,
): Promise<UpdateResult> {
  const isAccepted = delivery === 'accepted';
  context.reportProgress({ stage: isAccepted ? 'restarting' : 'verifying' });
  await waitForDuration(context.clock, RESTART_DELAY_MS);
  if (isAccepted) context.reportProgress({ stage: 'confirming' });
  // A cancelled upload can have been complete, so cancelling does not skip this check.
  const device = await reconnectBoard(context, new AbortController().signal);
  const version = device?.firmwareVersion ?? previousVersion;
  if (version !== previousVersion) return { outcome: 'updated', version };

  if (!isAccepted) {
    const code = context.signal.aborted ? 'firmwareCancelled' : 'firmwareInterrupted';
    const error = new FirmwareError(code, 'The board did not acknowledge the image');
    return { outcome: 'unchanged', version, error };
  }
  if (device === null) return { outcome: 'unconfirmed' };
  if (version === context.image.version) return { outcome: 'updated', version };
  const error = new FirmwareError(
    'firmwareNotStarted',
    `The board restarted with version=${version}`,
  );
  return { outcome: 'unchanged', version, error };
}

async function transferAndConfirm(
  context: UpdateContext,
  { device, uploadAddress }: UpdatePlan,
): Promise<UpdateResult> {
  if (uploadAddress !== null) {
    const delivery = await uploadImage(context, uploadAddress);
    return confirmVersion(context, device.firmwareVersion, delivery);
  }
  const delivery = await pushImage(context);
  try {
    await context.link.firmware.restartBoard();
  } catch {
    return { outcome: 'unconfirmed' };
  }
  return confirmVersion(context, device.firmwareVersion, delivery);
}

/**
 * Sends the image, restarts the board and reads its version. Never rejects. The board writes to
 * its inactive slot, so any failure before it accepts the image leaves the previous firmware.
 * Afterwards the link has no controller connection: the caller reconnects.
 */
export async function installFirmware(
  context: UpdateContext,
  plan: UpdatePlan,
): Promise<UpdateResult> {
  const resumeControllerTraffic = await context.link.pauseControllerTraffic();
  try {
    return await transferAndConfirm(context, plan);
  } catch (error) {
    const version = plan.device.firmwareVersion;
    return { outcome: 'unchanged', version, error: toUpdateError(error) };
  } finally {
    resumeControllerTraffic();
  }
}
