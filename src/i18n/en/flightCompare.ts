export const flightCompare = {
  title: 'Compare flights',
  shortTitle: 'Compare',
  summary: 'What changed, and did it help?',
  empty: {
    title: 'It takes two flights',
    message: 'Change one thing and fly again, or import another log.',
  },
  from: 'From',
  to: 'To',
  choose: { from: 'Compare from', to: 'Compare to' },
  goBack: 'Go back to {{title}}’s tune',
  changes: {
    title: 'What changed',
    none: 'No recorded setting changed',
    scope:
      'Logs record PIDs, rates, filters and governor gains, but not head speed, servos or rescue.',
    otherFirmware: 'Flown on different firmware',
    otherFirmwareMessage:
      'Firmware {{from}}, then {{to}}. The same number can mean something else on each.',
    unknownFirmware: 'unknown',
  },
  sideBySide: 'Side by side',
  waiting: 'The charts appear once part of a flight is on your phone.',
  partial: 'From the downloaded parts.',
  downloadOf: 'Log of {{title}}',
  sticks: {
    title: 'Stick tracking',
    none: 'No reading on this axis: too little stick movement, or too little of the logs.',
  },
  vibration: {
    title: 'Vibration',
    signal: 'Signal',
    label: '{{axis}} vibration of both flights, by frequency',
    none: 'Neither flight has a steady stretch with this signal.',
    strongest: 'Top peak',
    frequency: 'Frequency',
  },
  headSpeed: {
    title: 'Head speed hold',
    target: 'Target',
    deviation: 'Held within',
    worstDip: 'Worst dip',
    noDip: 'None',
    throttle: 'Throttle',
    needsWholeLog: 'The worst dip needs the whole log.',
  },
} as const;

export const flightTune = {
  title: 'Flight tune',
  link: 'Note and tune',
  summary: 'Mark it as good, or go back to it',
  more: 'More about this flight',
  good: 'Good flight',
  markGood: 'Mark as good',
  markGoodHint: 'Keeps its tune after an erase',
  note: {
    label: 'Note',
    add: 'Add a note',
    addHint: 'Wind, blades, battery, how it felt',
    edit: 'Edit note',
    title: 'Note on {{title}}',
  },
  section: 'Fly it like this again',
  action: 'Go back to this tune',
  needsConnection: 'Connect to go back',
  description:
    'Puts back its PIDs, rates, filters and governor gains. You see the differences first.',
  banks: { pid: 'Into PID bank', rate: 'Into rate bank' },
  bankHint: 'A log doesn’t name its banks, so the closest are picked. Filters apply to every bank.',
  restoreTitle: 'The tune of {{title}}',
  ratesLeftOut: {
    title: 'The rates stay as they are',
    message:
      'This bank uses another rates type than the flight did. Changing it would alter the collective, which a log doesn’t record.',
  },
  readFailed: 'Couldn’t read that rates bank',
  otherModel: 'This log was recorded on “{{name}}”. Its tune may not suit this helicopter.',
  refusalTitle: 'This tune can’t be restored',
  refusals: {
    otherFirmware:
      'It flew on firmware {{logRelease}}, and the helicopter now has {{modelRelease}}. The same numbers mean something else there. A backup from that time can be restored across versions.',
    unknownFirmware:
      'The log doesn’t state a Rotorflight version, so there is no telling what its numbers mean.',
    noSettings: 'The log holds no tuning settings.',
  },
} as const;
