import type { ApiVersion } from '../../domain/apiVersion';
import { assertNotCancelled, FirmwareError } from '../../domain/firmware/firmwareError';
import { assertModelIdle, getPreconditions } from '../../domain/firmware/preconditions';
import type { DeviceStatus } from '../../domain/hardware';
import { listArmingDisableFlags } from '../../domain/settings/identifiers/armingDisableFlags';
import { waitForRetryInterval } from '../reconnect';
import { isConnectionLoss, type UpdateContext } from './updateContext';
import { isBoardAtAddress } from './wifiRoute';

interface PreparationOptions {
  /** Null when no flight controller is connected. */
  readonly apiVersion: ApiVersion | null;
  /** The pilot's word, which counts only where the hardware cannot tell. */
  readonly isTransmitterConfirmedOff: boolean;
  /** False while the session reconnects, during which the link is not free to use. */
  readonly isSessionConnected: () => boolean;
}

export interface UpdatePlan {
  readonly device: DeviceStatus;
  /** Where to upload the image. Null selects the Bluetooth push. */
  readonly uploadAddress: string | null;
}

async function verifyModelIdle(
  { link }: UpdateContext,
  { apiVersion, isTransmitterConfirmedOff }: PreparationOptions,
): Promise<DeviceStatus> {
  const device = await link.readDeviceStatus();
  const controllerFlags =
    device.transmitter === 'unknown' && apiVersion !== null
      ? listArmingDisableFlags((await link.readStatus()).armingDisableFlags, apiVersion)
      : null;
  const preconditions = getPreconditions(device, controllerFlags);
  assertModelIdle(preconditions);
  if (preconditions.transmitter === 'unknown' && !isTransmitterConfirmedOff) {
    throw new FirmwareError(
      'firmwareTransmitterUnconfirmed',
      `A board in role=${device.role} needs the pilot's confirmation of the transmitter state`,
    );
  }
  return device;
}

/** Returns null while the board's WiFi is down or the phone is not on its network. */
async function attemptPreparation(
  context: UpdateContext,
  options: PreparationOptions,
): Promise<UpdatePlan | null> {
  const device = await verifyModelIdle(context, options);
  if (device.wifi === null) {
    context.reportProgress({ stage: 'waitingForWifi' });
    return null;
  }
  if (!(await context.link.firmware.probeUploadRoute())) return { device, uploadAddress: null };

  const { address, networkName } = device.wifi;
  if (!(await isBoardAtAddress(context, device, address))) {
    context.reportProgress({ stage: 'joiningWifi', networkName });
    return null;
  }
  // The probe can take seconds.
  return { device: await verifyModelIdle(context, options), uploadAddress: address };
}

/**
 * Waits for WiFi and chooses the route. Rejects if the model is armed or the transmitter is on.
 * It waits through drops, because switching the board off and on is one way to get its WiFi.
 */
export async function prepareUpdate(
  context: UpdateContext,
  options: PreparationOptions,
): Promise<UpdatePlan> {
  context.reportProgress({ stage: 'checking' });
  for (;;) {
    try {
      const plan = options.isSessionConnected() ? await attemptPreparation(context, options) : null;
      assertNotCancelled(context.signal);
      if (plan) return plan;
    } catch (error) {
      if (!isConnectionLoss(error)) throw error;
    }
    await waitForRetryInterval(context.clock, context.signal);
    assertNotCancelled(context.signal);
  }
}
