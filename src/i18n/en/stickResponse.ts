export const stickResponse = {
  title: 'Stick response',
  shortTitle: 'Sticks',
  summary: 'Delay and overshoot',
  analysing: 'Measuring the response…',
  partial: 'measured on part of the flight',
  chart: {
    title: 'After a sudden stick move',
    label: '{{axis}} rate during the half second after a sudden stick move',
    demand: 'What you asked for',
    response: 'What it did',
    rateUnit: '% of the speed you asked for',
    timeUnit: 'ms',
  },
  milliseconds: '{{value}} ms',
  percent: '{{value}}%',
  figures: {
    delay: { label: 'Delay', help: 'Time until it turns at half speed' },
    overshoot: { label: 'Overshoot', help: 'How far past its final speed' },
    trackingError: {
      label: 'Tracking error',
      help: 'How far it strays from the stick',
    },
  },
  readingLabel: 'Reading',
  readings: {
    good: {
      label: 'Good',
      title: '{{axis}} follows the stick well',
      message: 'It starts promptly and settles cleanly. Nothing here calls for a change.',
    },
    overshoots: {
      label: 'Overshoots',
      title: '{{axis}} overshoots',
      message: 'It turns faster than you ask for, then swings back before it settles.',
    },
    slow: {
      label: 'Slow',
      title: '{{axis}} is slow to follow',
      message: 'It takes a moment to start and to stop, so it can feel behind your thumbs.',
    },
    loose: {
      label: 'Loose',
      title: '{{axis}} follows loosely',
      message: 'It starts in time, but strays from the speed that you ask for.',
    },
    tooLittleData: { label: 'No reading' },
  },
  openPage: 'Open {{page}}',
  noReading: {
    notDownloaded: {
      title: 'No reading yet',
      message: 'Too little of this flight is on your phone, or that part has few stick moves.',
    },
    stickMovement: {
      title: 'Too little stick movement',
      message: 'Next flight, give this stick a few brisk pushes, without self-levelling or rescue.',
    },
    notRecorded: {
      title: 'The sticks were not recorded',
      message: 'A reading needs the setpoint and the gyro in the log. Turn both on in Recording.',
    },
    logRate: {
      title: 'The log is too coarse',
      message: 'A reading needs at least 200 samples a second. Raise the rate in Recording.',
    },
    unclearResponse: {
      title: 'No clear response',
      message:
        'The movement in this log has too little to do with the stick, as on the ground or in strong gusts. Try another flight.',
    },
  },
} as const;
