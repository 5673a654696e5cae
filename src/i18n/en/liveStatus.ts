export const liveStatus = {
  title: 'Live status',
  tile: 'Why won’t it arm?',
  arming: 'Arming',
  sensors: 'Sensors',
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
