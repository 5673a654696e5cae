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
    check: 'Throttle hold must be left of the band.',
    band: '{{minUs}} → {{maxUs}} µs',
    automatic: {
      label: 'Automatic throttle range',
      term: 'RC min and max throttle',
      help: 'Works out the channel values for no throttle and for full throttle from the stick travel. Switch it off to enter them yourself.',
    },
  },
  failsafe: {
    description:
      'Where each channel goes 0.3 s after the signal is lost. The model stays armed. To check, save and switch the transmitter off: the bars show the result.',
    aux: 'Switches on signal loss',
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
