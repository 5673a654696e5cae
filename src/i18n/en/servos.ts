export const servos = {
  shortTitle: 'Servos',
  picker: 'Servo',
  servo: 'Servo {{number}}',
  modifiedServo: 'Servo {{number}}, modified',
  details: 'Throw, rate and slowing',
  roles: {
    centreline: 'swashplate, centre line',
    left: 'swashplate, left',
    right: 'swashplate, right',
    elevator: 'elevator',
    roll: 'roll',
    collective: 'collective',
    tail: 'tail',
    spare: 'spare output',
    bus: 'on the servo bus',
  },
  hold: {
    open: 'Hold this servo',
    angle: 'Arm angle',
    note: 'At 0° the arm should be square. The servo follows a change once you save it.',
  },
  trims: {
    open: 'Hold the swashplate level',
    note: 'Holds collective and cyclic at 0°. The swashplate follows a trim once you save it.',
  },
  type: {
    label: 'Servo {{number}} type',
    term: 'center, limits and rate',
    help: 'Sets the centre, end stops, throw and pulse rate together, because they are only safe as a set. Take the type from the data sheet, and save it before you plug the servo in: the wrong centre or rate can burn it out.',
    hint: 'Replaces its centre, end stops, throw and rate',
    custom: 'Other',
  },
  types: {
    standard: { label: 'Standard digital', description: '1520 µs centre, 333 Hz' },
    narrowBand: { label: 'Narrow band', description: '760 µs centre, 333 to 560 Hz' },
    analogue: { label: 'Analogue', description: '1520 µs centre, 50 Hz' },
  },
  flags: { reversed: 'Move the opposite way', geometryCorrection: 'Even out the arm’s arc' },
  rules: {
    empty: 'No custom mixes',
    description:
      'The swashplate and tail need none. Add one to drive a spare servo, such as retracts, from a channel.',
    add: 'Add a mix',
    remove: 'Remove mix {{number}}',
    noOutput: 'No destination',
    title: '{{input}} → {{output}}',
    subtitle: 'Mix {{number}} · {{operation}} · {{weight}}',
    motorWarning: 'This mix drives a motor, also in throttle hold. Test it with the blades off.',
  },
  bus: {
    description: 'These apply once a port sends S.Bus or F.Bus to the servos.',
    picker: 'Bus channel',
    channel: 'Channel {{number}}',
  },
} as const;

export const travel = {
  envelope: {
    label: 'The cyclic that the limits allow in each direction',
    zeroCollective: 'At 0° collective: up to {{degrees}}°',
    fullCollective: 'At full collective: up to {{degrees}}°',
  },
  directions: {
    collective: { title: 'Reverse the collective', check: 'Stick up must add blade pitch' },
    roll: { title: 'Reverse the roll', check: 'Stick right must tilt the swash right' },
    pitch: { title: 'Reverse the elevator', check: 'Stick forward must tilt it forward' },
    tail: { title: 'Reverse the tail', check: 'Right rudder must push the nose right' },
  },
  inputs: {
    description: 'Limits and strength of the throttle, and of the sources that custom mixes use.',
    picker: 'Mixer input',
  },
} as const;
