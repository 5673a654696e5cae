export const governor = {
  headSpeeds: {
    title: 'Head speed by bank',
    unit: 'rpm',
    bar: 'Bank {{number}}: {{value}}',
    lastReadBar: 'Bank {{number}}: {{value}}, as last read',
    unread: 'not read',
    lastRead: 'Grey banks are as last read, {{moment}}.',
    neverRead: 'Banks without a value have not been read yet.',
    readAll: 'Read all banks',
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

export const rescuePage = {
  title: 'When you flick the switch',
  chart: 'Blade pitch over time during a rescue',
  seconds: '{{value}} s',
  phases: { pullUp: 'Pull up', climb: 'Climb', hover: 'Hover', exit: 'Hand back' },
  details: {
    pullUp: '{{degrees}} for {{duration}}',
    climb: '{{degrees}} for {{duration}}',
    hover: '{{degrees}} until you release',
    exit: 'over {{duration}}',
  },
  upTo: 'up to {{degrees}}',
  flip: 'If inverted, it turns upright before the climb, within {{duration}}.',
  noFlip: 'If inverted, it climbs and hovers inverted.',
  off: {
    title: 'Rescue is off in bank {{number}}',
    message: 'The rescue switch does nothing while this bank is selected.',
  },
} as const;

export const filters = {
  axis: 'Axis',
  chart: {
    title: 'Vibration that gets through',
    label: 'The share of vibration that passes the {{axis}} filters, from 0 to {{maxHz}} Hz',
    current: 'After filters',
    saved: 'Saved',
    band: 'Stray vibration search',
    atHeadSpeed: 'Calculated for bank {{number}}’s head speed, {{rpm}} rpm.',
    atExampleSpeed: 'Calculated for an example head speed of {{rpm}} rpm.',
    tailOmitted: 'Notches that follow the tail motor are not drawn.',
  },
  presets: {
    CUSTOM: 'Your own notches, under Custom rotor notches.',
    LOW: 'Few notches and the least delay, for a smooth, well-balanced model.',
    MEDIUM: 'Suits most models.',
    HIGH: 'More and wider notches for a rough model, with more delay.',
  },
  overwriteNote: 'Low, Medium and High overwrite the custom notches.',
  overwriteWarning: 'Saving this preset overwrites your custom notches. History can undo it.',
  notches: {
    fromPreset: 'These notches come from the preset.',
    customise: 'Customise',
    summary: 'Notch {{number}} · Q {{q}}',
    unused: 'Notch {{number}}',
    frequency: '{{value}} Hz',
    empty: 'This axis has no rotor notches.',
    add: 'Add a notch',
    remove: 'Remove notch {{number}}',
  },
} as const;

export const motor = {
  neverRuns: 'Swashlink never runs the motor. Test it from the transmitter, with the blades off.',
  rotors: { main: 'Main rotor', tail: 'Tail rotor' },
  ratio: '{{ratio}} : 1',
  ratioLabel: '{{rotor}} ratio',
  directDrive: 'Direct drive',
  speeds: {
    main: 'The motor turns {{ratio}} times for each turn of the rotor.',
    tail: 'The tail turns {{ratio}} times for each turn of the main rotor.',
    tailMotor: 'The tail motor turns {{ratio}} times for each turn of the tail rotor.',
  },
  swapped: 'The first gear is larger than the second. Check that the counts are not swapped.',
  twoStage: {
    open: 'Two stages',
    openLabel: '{{rotor}}: enter two stages',
    title: 'Two-stage gearing',
    description:
      'Count the teeth of both pairs. The two small gears multiply, and so do the two large ones.',
    fields: {
      firstSmall: 'First stage, small gear',
      firstLarge: 'First stage, large gear',
      secondSmall: 'Second stage, small gear',
      secondLarge: 'Second stage, large gear',
    },
    invalid: 'Enter a whole number from 1 to {{max}}.',
    submit: 'Use these gears',
    result: '{{small}} : {{large}}, a ratio of {{ratio}} : 1',
  },
} as const;

export const battery = {
  title: 'Pack in use',
  cellCount_one: '{{count}} cell',
  cellCount_other: '{{count}} cells',
  detectedCells: 'Cells: automatic',
  capacity: '{{capacity}} mAh',
  levels: { min: 'Empty', warning: 'Land', full: 'Charged', max: 'Highest' },
  volts: '{{value}} V',
  caption: 'The levels that you have set, for the whole pack and for each cell.',
  cellCaption:
    'The levels that you have set, for each cell. Enter the cell count to see them for the whole pack.',
  unordered: 'These voltages are out of order. They should rise from empty to highest.',
  profiles: {
    label: 'Saved pack',
    name: 'Pack {{number}}',
    activeName: 'Pack {{number}}, in use',
    use: 'Use pack {{number}}',
  },
} as const;

export const otherPage = {
  controller: 'Flight controller',
  firmware: 'Rotorflight',
  banks: 'Banks',
  bankCounts: '{{pid}} tuning, {{rate}} rates',
  serialNumber: 'Serial number',
} as const;
