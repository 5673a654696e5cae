/** The words that setting labels and values are assembled from. */
export const settingWords = {
  on: 'On',
  off: 'Off',
  none: 'None',
  noText: 'Not set',
  unknownOption: 'Unknown ({{value}})',
  bank: { pid: 'Bank {{number}}', rate: 'Rate bank {{number}}' },
  rotationAxes: { roll: 'Roll', pitch: 'Flip', yaw: 'Pirouette' },
  axisTerms: { roll: '{{term}}', pitch: 'pitch {{term}}', yaw: 'yaw {{term}}' },
  controls: {
    roll: 'Aileron',
    pitch: 'Elevator',
    yaw: 'Rudder',
    collective: 'Collective',
    throttle: 'Throttle',
  },
  auxChannel: 'AUX {{number}}',
  ports: {
    uart: 'UART {{number}}',
    usb: 'USB',
    softSerial: 'Soft serial {{number}}',
    lowPowerUart: 'LPUART 1',
  },
  servoFlags: { normal: 'Normal', reversed: 'Reversed', geometry: 'geometry corrected' },
  listSeparator: ', ',
  unknownSetting: {
    term: 'unknown setting',
    help: 'Swashlink does not know this setting. It may belong to newer firmware.',
  },
} as const;
