export const linkErrors = {
  unreachable:
    'The receiver did not answer. Check that it is powered, disarmed, close by and not connected to another phone.',
  disconnected: 'The Bluetooth connection was lost. Move closer and reconnect.',
  timeout: 'The helicopter took too long to answer. Move closer and try again.',
  invalidResponse: 'The helicopter sent a reply that could not be read. Try again.',
  cancelled: 'Cancelled.',
  controllerSilent:
    'The receiver is connected, but the flight controller does not answer. Check its power and wiring.',
  notRotorflight: 'This flight controller does not run Rotorflight.',
  firmwareTooOld: 'Firmware 2.2 or later required',
  boardTooOld:
    'The receiver’s firmware is too old for Swashlink. Update it to 0.9.932 or later from its own web page, then connect again.',
  wrongController: 'A different helicopter answered. Nothing was changed. Connect again.',
  armed: 'Model armed — disarm to edit',
  armedStateUnknown: 'The app cannot tell whether the model is armed. Disarm it and try again.',
  outOfRange: 'The helicopter refused a value as out of range. Choose another and save again.',
  rejected: 'The helicopter refused the request. Check that it is disarmed and try again.',
  receiverBusy: 'The receiver is busy. Wait a moment and try again.',
  needsUsb: 'This needs the USB cable between the receiver and the flight controller.',
  cliOpen: 'The flight controller’s command line is open. Wait for it to restart, then try again.',
  transmitterOn: 'Switch the transmitter off first.',
  telemetryEmpty: 'The receiver needs at least one telemetry sensor. Choose one in Telemetry.',
  forbiddenRequest: 'The app does not send this request, because it is not safe on this link.',
  settingUnavailable: 'This helicopter does not have that setting or bank.',
  flashNotSelected:
    'The flight controller erases its built-in memory only while it records there. Change “Where flights are recorded” first.',
  trafficPaused: 'A firmware update is running. Try again when it has finished.',
  bankChanged: 'The bank switch moved part-way through. Leave it in one position and try again.',
  wrongBankWritten:
    'The bank changed during the save, so a value may have reached another bank. It was not stored. Restart the flight controller to discard it.',
  overrideUnconfirmed:
    'The helicopter did not confirm the hold or its release. Unplug the battery before you fly.',
  restartUnconfirmed:
    'The flight controller did not confirm its restart. Unplug the battery, plug it in again and reconnect.',
  calibrationFailed:
    'The calibration did not finish. Keep the helicopter level and still, and try again.',
} as const;

export const applyErrors = {
  invalidValue: 'A value is not valid for this helicopter, so nothing was saved.',
  changedElsewhere:
    'The helicopter’s setup was changed elsewhere, and these numbers would now mean something else. Nothing was saved. Check the page again.',
  cutsLink: 'This change would cut the app’s own link to the helicopter, so it was not saved.',
  invalidPorts:
    'The flight controller does not accept this combination of ports and would reset all of them. Nothing was saved.',
  invalidChannelMap: 'Two controls would share one receiver channel, so nothing was saved.',
  storageFailed: 'The phone could not record the change first. Free some space and try again.',
} as const;
