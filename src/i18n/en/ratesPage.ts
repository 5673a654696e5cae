export const ratesPage = {
  axes: { roll: 'Roll', pitch: 'Pitch', yaw: 'Yaw', collective: 'Collective' },
  rotationRate: '{{value}} °/s',
  bladePitch: '{{value}}°',
  rollUnused: 'Roll follows the pitch curve while “{{label}}” is on, so these values do nothing.',
  chart: {
    label: 'Stick curves. At full stick: {{values}}',
    centre: 'Centre',
    halfStick: 'Half stick',
    fullStick: 'Full',
    saved: 'Saved',
  },
  type: {
    term: 'rates type',
    label: 'Rates type',
    choose: 'Your curves are converted, so the helicopter feels the same.',
    help: 'About rates types',
    helpIntroduction:
      'Each type is a different way to describe how fast the helicopter turns for each stick position. The same curve flies the same in all of them, so choose the one whose numbers you find clearest. With the transmitter on, a dot on each curve follows your stick.',
    current: 'In use',
    nothingToSet: 'This rates type has nothing to set.',
    converted:
      'Converted from {{type}}. Differs from the saved curves by up to {{rate}} and {{pitch}} of collective.',
    unknown: 'This rates type is new to the app',
    unknownMessage: 'Its curves cannot be drawn or converted. The numbers are shown as stored.',
  },
  typeHelp: {
    NONE: 'No curve and nothing to set: a straight line to 500 °/s, and 12.5° of collective.',
    BETAFLIGHT:
      'One number scales the whole curve, a second adds speed near full stick, and expo softens the centre. Each affects the top speed or the feel, so watch the chart.',
    RACEFLIGHT:
      'Set a base speed in °/s, then add a percentage of it at full stick. Expo softens the centre without changing the top speed.',
    KISS: 'Like Betaflight, with a gentler expo. Useful if you already know your numbers from a KISS controller.',
    ACTUAL:
      'Set the feel near centre and the top speed separately, both in °/s. Expo moves the bend between them towards full stick. Works with Easy tuning.',
    QUICK:
      'Set the top speed in °/s and a gain for the centre; the curve between them is worked out for you. Expo keeps it flat for longer.',
    ROTORFLIGHT:
      'Set the top speed in °/s, then soften the centre with expo. Shape sets how far out the soft part reaches. Works with Easy tuning.',
  },
  conversion: {
    title: 'Convert to {{type}}',
    subtitle: 'Nothing changes on the helicopter until you save.',
    before: 'Now',
    axis: 'Axis',
    fullStick: 'At full stick',
    difference: 'Off by',
    row: '{{axis}}: from {{oldText}} to {{newText}} at full stick, differs by up to {{difference}}',
    poorMatch: 'This type cannot follow your curves closely. The helicopter will feel different.',
    confirm: 'Convert',
  },
  modes: { label: 'How to tune', easy: 'Easy tuning', every: 'Every setting' },
  easy: {
    unsupported: 'No easy tuning for {{type}} rates',
    unsupportedMessage: 'Convert your curves to use it. You see the difference first.',
    convert: 'Convert to {{type}}',
    percent: '{{value}}%',
    cyclicSpeed: {
      label: 'Flip and roll speed',
      term: 'cyclic rate',
      lowEnd: 'Slower',
      highEnd: 'Faster',
      help: 'How fast the helicopter rolls at full stick. Flips change in proportion, and the curve keeps its shape. About 180 °/s suits learning, 250 sport flying and 400 3D.',
    },
    yawSpeed: {
      label: 'Pirouette speed',
      term: 'yaw rate',
      lowEnd: 'Slower',
      highEnd: 'Faster',
      help: 'How fast the helicopter pirouettes at full rudder. About 270 °/s suits learning, 400 sport flying and 600 3D.',
    },
    calmness: {
      label: 'Calmness around centre',
      term: 'expo or center rate',
      lowEnd: 'Direct',
      highEnd: 'Calm',
      help: 'Softens small movements of aileron, elevator and rudder. Full-stick speeds stay the same. Raise it if hovering feels twitchy; lower it if the helicopter feels vague, then suddenly quick.',
    },
    bladePitch: {
      label: 'Blade pitch at full stick',
      term: 'collective rate',
      lowEnd: 'Gentler',
      highEnd: 'More punch',
      help: 'The collective pitch at the top and bottom of the stick. More climbs harder but loads the motor. It cannot exceed the collective limit in Travel extents.',
    },
    styles: { label: 'Flying style', learning: 'Learning', sport: 'Sport', threeD: '3D' },
  },
} as const;
