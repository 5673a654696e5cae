import type { DeviceStatus, TransmitterState } from '../hardware';
import type { ArmingDisableFlag } from '../settings/identifiers/armingDisableFlags';
import { FirmwareError } from './firmwareError';

export interface UpdatePreconditions {
  readonly wifi: DeviceStatus['wifi'];
  readonly transmitter: TransmitterState;
  readonly isArmed: boolean;
}

/** A dongle cannot hear the transmitter, but its controller reports whether it has a signal. */
function getTransmitterState(
  device: DeviceStatus,
  controllerFlags: readonly ArmingDisableFlag[] | null,
): TransmitterState {
  if (device.transmitter !== 'unknown' || controllerFlags === null) return device.transmitter;
  if (controllerFlags.includes('BOXFAILSAFE')) return 'unknown';
  return controllerFlags.includes('RX_FAILSAFE') ? 'off' : 'on';
}

/** `controllerFlags` is null when no flight controller can be asked. */
export function getPreconditions(
  device: DeviceStatus,
  controllerFlags: readonly ArmingDisableFlag[] | null,
): UpdatePreconditions {
  const transmitter = getTransmitterState(device, controllerFlags);
  return { wifi: device.wifi, transmitter, isArmed: device.isArmed };
}

export function assertModelIdle({ isArmed, transmitter }: UpdatePreconditions): void {
  if (isArmed) throw new FirmwareError('firmwareArmed', 'The model is armed');
  if (transmitter === 'on') {
    throw new FirmwareError('firmwareTransmitterOn', 'The transmitter is on');
  }
}
