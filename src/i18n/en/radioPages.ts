export const switches = {
  add: 'Add a switch',
  addArm: 'Add the arm switch',
  full: 'All 20 switches are in use',
  pickMode: 'What should it do?',
  prompt: 'Move the switch to its “on” position.',
  follows: 'On whenever {{name}} is on',
  on: 'On',
  off: 'Off',
  noArm: {
    title: 'No arm switch',
    message: 'The motor cannot start until one switch is set to Arm.',
  },
  problems: {
    emptyRange: 'The range ends before it starts, so this switch is never on.',
    armAlwaysOn: 'The range covers every position, so you could not disarm. Narrow it.',
    linkedArm: 'Arm cannot follow another function. Give it a switch of its own.',
    rescueOverlapsArm: 'This overlaps the arm switch, so arming would start a rescue.',
  },
} as const;

export const adjustments = {
  add: 'Add an adjustment',
  empty: 'Add an adjustment to tune a gain or the head speed from a knob while you fly.',
  pickFunction: 'What should it change?',
  prompt: 'Turn the knob, or move the switch, from one end to the other.',
  noSlot: 'No free slot was found. Remove an adjustment and save, then try again.',
  unread: 'Not read from the flight controller yet',
  summary: '{{channel}} · {{min}} to {{max}}',
  enabledBy: 'Live only while {{channel}} is in this range',
  kind: 'How {{name}} changes',
  mapped: 'Follows a knob',
  stepped: 'In steps',
  overridesSaved: 'The knob replaces the saved value, in every bank.',
  bankRows: 'The bank switch in detail',
  problems: {
    reversedLimits: 'The lowest value is above the highest. Correct them before you fly.',
    emptyRange: 'A range ends before it starts, so the control does not work as shown.',
    neverEnabled: 'The enabling range is empty, so this adjustment is never live.',
  },
  bankSwitch: {
    label: 'Bank switch',
    term: 'profile selection',
    help: 'One switch that selects the PID bank and the rate bank together. The PID bank also holds the head speed and rescue. It is stored as two adjustments.',
    summary: '{{channel}} selects PID and rate banks 1–{{lastBank}}.',
    none: 'No switch selects the banks, so the model always flies on one.',
    custom: 'The banks are selected in a custom way. See the details below.',
    setUp: 'Set up a bank switch',
    change: 'Change the bank switch',
    prompt: 'Move the bank switch through all its positions.',
    bankCount: 'Banks on the switch',
    banks: '{{count}} banks',
    caution: 'Set the head speed, gains and rescue in every bank that the switch reaches.',
  },
} as const;

export const receiver = {
  map: {
    label: 'Where each control arrives',
    term: 'channel map',
    help: 'Which receiver channel carries each control. Move one stick at a time and check that only its own bar moves: right, forwards and up fill it to the right. The bars follow your choice before you save. Correct a wrong direction on the transmitter.',
    custom: 'Custom order',
    channelOf: '{{name}} channel',
    swap: 'The two controls swap channels',
    invalid: 'Two controls share a channel. Choose an order or any channel to repair the map.',
    orders: {
      rotorflight: 'Rotorflight default',
      expressLrs: 'ExpressLRS',
      futaba: 'Futaba, Hitec',
      spektrum: 'Spektrum, Graupner, JR',
    },
  },
  throttle: {
    check: 'With throttle hold on, the marker must be left of the band.',
    band: '0 → 100%',
    automatic: 'Follow the stick travel (automatic)',
    ends: 'No throttle at {{minUs}} µs, full throttle at {{maxUs}} µs',
  },
  failsafe: {
    description:
      'Where each channel goes 0.3 s after the signal is lost. The model stays armed. To check, save and switch the transmitter off: the bars show the result.',
    aux: 'Switch channels',
    modes: {
      automatic: { label: 'Automatic', description: 'Centres a stick and cuts the throttle' },
      hold: { label: 'Hold last', description: 'Stays where it was when the signal went' },
      set: { label: 'Set position', description: 'Goes to a position that you choose' },
    },
    throttle: {
      hold: 'The motor would keep running after the signal is lost. Choose Automatic.',
      set: 'This position must stop the motor. Automatic always does.',
    },
  },
} as const;

export const telemetry = {
  label: 'Shown on the transmitter',
  term: 'telemetry sensors',
  help: 'The readings that the flight controller sends to the transmitter. They share one link, so fewer readings update faster. The standard telemetry mode sends only the readings that every radio knows; the rest need the Rotorflight mode.',
  usage: '{{used}} of {{total}} in use',
  empty: 'None chosen, so the transmitter shows no readings.',
  removed: '{{name}} (removed)',
  choose: 'Choose readings',
  full: 'Every slot is in use. Remove a reading first.',
} as const;

export const ports = {
  description: 'What is plugged into each socket. Changes take effect after a restart.',
  function: '{{port}} function',
  sharedWith: '{{port}} shared with',
  noFunction: 'None',
  link: { certain: 'The app’s link', possible: 'May be the app’s link' },
  refusals: {
    linkPort: 'The app talks through this port, so changing it would cut the link.',
    secondReceiver: 'A second receiver port could take over from the one that the app uses.',
    linkSetting: 'This change would cut the app’s own link. Make it through a dongle on USB.',
    usbWithoutMsp: 'USB must keep the configurator link.',
    tooManyMspPorts: 'At most three ports can have the configurator link.',
    invalidSharing: 'The flight controller cannot share one port in this way.',
  },
} as const;

export const orientation = {
  angles: 'Exact angles',
  angleSummary: 'Roll {{roll}}° · pitch {{pitch}}° · yaw {{yaw}}°',
  pending: 'Save and restart, then check the movement and calibrate level again.',
  check: 'Check and calibrate',
  checkDescription:
    'Tip the model right, then nose down, then turn it. Each drawing must move the same way.',
} as const;

export const liveStatus = {
  title: 'Live status',
  tile: 'Why won’t it arm?',
  arming: 'Why won’t it arm?',
  armed: 'The model is armed',
  armingUnknown: 'Waiting for the flight controller',
  channels: 'Channels',
  failsafePositions: 'No signal: these positions are not from the transmitter.',
  battery: {
    title: 'Battery',
    titleWithCells: 'Battery · {{cellCount}}S',
    states: {
      ok: 'Good',
      warning: 'Low',
      critical: 'Empty',
      absent: 'Not detected',
      starting: 'Measuring',
      unknown: 'Unknown',
    },
    readings: { voltage: 'Pack', cell: 'Per cell', current: 'Current', used: 'Used' },
  },
  monitor: {
    title: 'Channel monitor',
    tile: 'Sticks and switches',
    sources: {
      receiver: 'These are the channels as the receiver hears them, before the channel order.',
      dongle: 'These are the channels as the flight controller uses them.',
      simInterface: 'These are the channels that the board passes to the flight simulator.',
    },
  },
} as const;
