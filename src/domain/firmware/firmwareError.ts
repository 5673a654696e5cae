import { CodedError } from '../codedError';

export type FirmwareErrorCode =
  // The file
  | 'firmwareNotImage'
  | 'firmwareWrongSize'
  | 'firmwareTruncated'
  // The preconditions
  | 'firmwareArmed'
  | 'firmwareTransmitterOn'
  | 'firmwareTransmitterUnconfirmed'
  | 'firmwareAddressNotPrivate'
  // The transfer
  | 'firmwareCancelled'
  | 'firmwareInterrupted'
  | 'firmwareRejected'
  | 'firmwareNotStarted';

export class FirmwareError extends CodedError<FirmwareErrorCode> {}

export function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new FirmwareError('firmwareCancelled', 'The update was cancelled');
}
