export const flights = {
  title: 'Flight {{number}}',
  unnumberedTitle: 'New flight',
  seconds: '{{seconds}} s',
  minutes: '{{minutes}} min',
  minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  kilobytes: '{{size}} kB',
  megabytes: '{{size}} MB',
  axis: 'Axis',
  axes: { roll: 'Roll', pitch: 'Pitch', yaw: 'Yaw' },
  choose: 'Choose a flight',
  symptomHint: 'Felt it too? Try a small change',
  gone: 'This flight is no longer on your phone or the controller',
  loading: 'Opening the flight…',
  download: {
    locating: 'Finding the flight on the controller',
    stages: {
      header: 'Reading the flight’s settings',
      spectrum: 'Downloading steady flight',
      overview: 'Sampling the whole flight',
      remainder: 'Downloading the whole log',
    },
    verdictIn: 'Verdict in about {{duration}}',
    paused: 'Download paused',
    pausedMessage: 'It continues by itself once the model is connected and disarmed.',
    failed: 'The download stopped',
    offers: {
      start: {
        title: 'This flight is not on your phone yet',
        message: 'The vibration check and rough traces need {{size}}: about {{duration}}.',
        action: 'Download',
      },
      resume: {
        title: 'Part of this flight is on your phone',
        message: 'The vibration check and rough traces need {{size}} more: about {{duration}}.',
        action: 'Continue download',
      },
      wholeLog: {
        title: 'See every moment of the flight',
        message: 'Short dips, rescues and sharing need {{size}} more: about {{duration}}.',
        action: 'Download whole log',
      },
    },
    fasterOptions:
      'Faster: connect the board to the flight controller by USB, or copy the log with a computer and import it.',
    unavailable: {
      offline: { title: 'Not on your phone yet', message: 'Connect to the model to download it.' },
      restOffline: {
        title: 'This log is incomplete',
        message: 'Connect to the model to download the rest.',
      },
      erased: {
        title: 'Only this flight’s settings are kept',
        message: 'Its log is no longer on the flight controller.',
      },
      restErased: {
        title: 'This log is incomplete',
        message: 'The rest is no longer on the flight controller.',
      },
    },
  },
  fastTelemetry: {
    title: 'The link to the flight controller is slow',
    offer: 'Fast telemetry is many times quicker.',
    needsTransmitterOff: 'Switch the transmitter off first.',
    needsUsb:
      'Firmware 2.2 cannot switch to fast telemetry from here. Connect the board to the flight controller by USB, or update to 2.3.',
    action: 'Switch to fast telemetry',
    confirmTitle: 'Switch to fast telemetry?',
    confirmMessage:
      'The flight controller saves the new speed and restarts. Servos can move, so keep your hands clear.',
    confirm: 'Switch and restart',
    done: 'Fast telemetry is on',
  },
} as const;
