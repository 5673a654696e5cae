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
    open: 'Enter two stages',
    openLabel: '{{rotor}}: enter two stages',
    title: 'Two-stage gearing',
    description: 'Count the teeth of each gear.',
    fields: {
      firstSmall: 'Small gear, stage 1',
      firstLarge: 'Large gear, stage 1',
      secondSmall: 'Small gear, stage 2',
      secondLarge: 'Large gear, stage 2',
    },
    invalid: 'Enter a whole number from 1 to {{max}}.',
    submit: 'Use these gears',
    result: '{{small}} : {{large}}, a ratio of {{ratio}} : 1',
  },
} as const;
