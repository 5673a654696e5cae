import { CodedError } from '../domain/codedError';

export type LinkErrorCode =
  // Bluetooth
  | 'unreachable'
  | 'disconnected'
  | 'timeout'
  | 'invalidResponse'
  | 'cancelled'
  // Identity
  | 'controllerSilent'
  | 'notRotorflight'
  | 'firmwareTooOld'
  | 'boardTooOld'
  | 'wrongController'
  // Refusals of the board or the controller
  | 'armed'
  | 'armedStateUnknown'
  | 'outOfRange'
  | 'rejected'
  | 'receiverBusy'
  | 'needsUsb'
  | 'cliOpen'
  | 'transmitterOn'
  | 'telemetryEmpty'
  // Guards of the link
  | 'forbiddenRequest'
  | 'settingUnavailable'
  | 'flashNotSelected'
  | 'trafficPaused'
  | 'bankChanged'
  | 'wrongBankWritten'
  | 'overrideUnconfirmed'
  | 'restartUnconfirmed'
  | 'calibrationFailed';

export class LinkError extends CodedError<LinkErrorCode> {}

export function isLinkError(
  error: unknown,
  ...codes: readonly LinkErrorCode[]
): error is LinkError {
  return error instanceof LinkError && codes.includes(error.code);
}
