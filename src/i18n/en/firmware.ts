export const firmware = {
  title: 'Firmware update',
  screenTitle: 'Firmware',
  installed: 'Installed',
  newVersion: 'New',
  unknownVersion: 'Unknown version',
  scope:
    'This updates the board itself. Rotorflight and your helicopter’s settings stay as they are.',
  update: 'Update',
  refused: 'Update not started',
  file: {
    title: 'Firmware file',
    choose: 'Choose a file',
    chooseHint: 'firmware.bin from an LDRC RXV2 release',
    chosen: '{{size}} · tap to choose another',
    sample: 'Use the sample firmware',
    sampleHint: 'Made for the simulated board',
    invalid: 'That file cannot be used',
    alreadyInstalled: 'This version is already installed. Updating installs it again.',
    foreignTitle: 'This may not be receiver firmware',
    foreignMessage:
      'The file names no RXV2 version. Another product’s firmware stops the board working until it is flashed over USB.',
    foreignConfirm: 'Install anyway',
  },
  preconditions: {
    title: 'Before you update',
    wifi: 'Receiver WiFi',
    wifiUp: 'On the network “{{networkName}}”',
    wifiDown: 'Not up yet. The update will wait for it.',
    transmitter: 'Transmitter off',
    transmitterStates: {
      off: 'No signal from the transmitter',
      on: 'The transmitter is on. Switch it off.',
      unknown: 'This board cannot tell. Confirm it below.',
      confirmed: 'You confirmed it',
    },
    confirmTransmitter: 'My transmitter is switched off',
    disarmed: 'Model disarmed',
    isDisarmed: 'The board reports no armed model',
    isArmed: 'The model is armed. Disarm it.',
    offline: 'Unknown until the board reconnects',
  },
  steps: {
    prepare: 'Check that it is safe',
    send: 'Send the firmware',
    restart: 'Restart the board',
    confirm: 'Confirm the version',
  },
  stages: {
    checking: 'Checking…',
    waitingForWifi: 'Waiting for the receiver’s WiFi',
    joiningWifi: 'Join the WiFi “{{networkName}}”',
    uploading: 'Sending over WiFi',
    pushing: 'Sending over Bluetooth',
    resuming: 'Reconnecting to carry on',
    verifying: 'Checking what the board received',
    restarting: 'Restarting the board',
    confirming: 'Reconnecting to read the version',
  },
  waitingHint:
    'WiFi stays off if the receiver was powered with the transmitter on. Unplug the battery and plug it in again with the transmitter off. The update then starts by itself.',
  joinSteps: {
    open: { lead: 'Open your phone’s WiFi settings', text: 'Choose “{{networkName}}”.' },
    stay: {
      lead: 'Stay on it without internet',
      text: 'Switch mobile data off, and allow Swashlink to use the local network if asked.',
    },
    return: { lead: 'Come back here', text: 'The update starts as soon as it finds the board.' },
  },
  openWifiSettings: 'Open settings',
  sent: '{{sent}} of {{total}}',
  elapsed: '{{total}} · {{time}} elapsed',
  keepOpen: 'Keep the app open and the board powered.',
  cannotLeave: 'An update is running. Wait for it, or cancel it.',
  result: {
    updated: 'Firmware updated',
    updatedMessage: 'The board has restarted and is ready to use.',
    confirmedVersion: 'Version confirmed by the board',
    unchanged: 'Update not installed',
    previousKept: 'The previous firmware is still in place',
    unconfirmed: 'Update not confirmed',
    unconfirmedMessage:
      'The firmware was sent, but the app did not see the board restart. Unplug the battery, plug it in again, and check the installed version on this page.',
    actions: { updated: 'Done', unchanged: 'Try again', unconfirmed: 'Check the version' },
  },
} as const;

export const firmwareErrors = {
  firmwareNotImage: 'It is not an ESP32 firmware image. Choose the release’s firmware.bin.',
  firmwareWrongSize:
    'It is too small or too large to be receiver firmware. Choose the release’s firmware.bin, about 1.5 MB.',
  firmwareTruncated: 'The end of the file is missing. Download it again.',
  firmwareArmed: 'The model was armed, or its arm switch was on. Disarm it, then try again.',
  firmwareTransmitterOn: 'The transmitter was on. Switch it off, then try again.',
  firmwareTransmitterUnconfirmed:
    'This board cannot tell whether the transmitter is on. Switch it off and confirm it below.',
  firmwareAddressNotPrivate:
    'The board’s WiFi address is not a private one, so nothing was sent. Use the board’s own WiFi or a home network.',
  firmwareCancelled: 'You cancelled the update.',
  firmwareInterrupted: 'The transfer was interrupted. Move closer to the board and try again.',
  firmwareRejected: 'The board did not accept this file. Download it again, then try again.',
  firmwareNotStarted: 'The board restarted without the new firmware. Try again.',
} as const;
