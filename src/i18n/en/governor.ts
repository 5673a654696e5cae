export const governor = {
  headSpeeds: {
    title: 'Head speed by bank',
    unit: 'rpm',
    bar: 'Bank {{number}}: {{value}}',
    lastReadBar: 'Bank {{number}}: {{value}}, as last read',
    unread: 'not read',
    lastRead: 'Grey banks were read {{moment}}.',
    neverRead: 'Banks without a value have not been read yet.',
    readAll: 'Read all',
    readAllLabel: 'Read all banks',
    readAllHint: 'With the transmitter on, reading blocks arming for a moment.',
  },
  notGoverned: {
    title: 'The controller is not holding head speed',
    message: 'Head speed and gains act only with the governor on, in a governor mode.',
  },
  modes: {
    OFF: 'The throttle channel goes straight to the ESC, with no soft spool-up.',
    PASSTHROUGH:
      'The ESC or a throttle curve holds the speed. The controller adds a soft spool-up.',
    STANDARD: 'The controller holds the speed by feedback alone. Needs an rpm signal.',
    MODE1: 'The controller holds the speed and adds power ahead of load. Needs an rpm signal.',
    MODE2: 'Like mode 1, and makes up for a sagging pack. Needs rpm and voltage signals.',
    LIMIT: 'The throttle channel passes through, kept within the bank’s throttle limits.',
    DIRECT: 'The ESC or a throttle curve holds the speed. The controller adds a soft spool-up.',
    ELECTRIC: 'The controller holds the speed. Needs an rpm signal, and the ESC’s governor off.',
    NITRO:
      'The controller holds the speed of an engine with a throttle servo. Needs an rpm signal.',
  },
  bypass: {
    description: 'Throttle against collective while the bypass switch is on. Tap a point.',
    chart: 'Bypass throttle from full negative to full positive collective: {{values}}',
    points: 'Curve point',
    point: 'Point {{number}}',
    negative: 'Full negative',
    centre: 'Zero pitch',
    positive: 'Full positive',
    flatten: 'Make flat',
    flattenHint: 'Gives every point the throttle of the selected one',
    mirror: 'Mirror side',
    mirrorHint: 'Copies the selected point’s half of the curve to the other half',
  },
} as const;
