import type { SettingTexts } from './settingTexts';

export const receiver = {
  feature_RX_SERIAL: {
    label: 'Receiver on one data wire',
    term: 'serial receiver',
    help: 'Takes all channels from the port given to the receiver, as nearly every modern receiver needs. Only one receiver type can be on.',
  },
  serialrx_provider: {
    label: 'Receiver’s signal type',
    term: 'serial receiver protocol',
    help: 'It must match what the receiver sends. With the wrong one no channels move and the model will not arm.',
  },
  serialrx_inverted: {
    label: 'Flip the receiver signal',
    term: 'serial RX inverted',
    help: 'Inverts the signal from what its protocol normally uses. Switch it on only if the receiver’s pad or an adapter already inverts it.',
  },
  serialrx_halfduplex: {
    label: 'Receiver talks on one wire',
    term: 'serial RX half duplex',
    help: 'Carries channels and telemetry on the port’s transmit pin alone, as F.Port, F.Bus and SRXL2 do. CRSF uses two wires and needs it off.',
  },
  serialrx_pinswap: {
    label: 'Swap the receiver port’s pins',
    term: 'serial RX pin swap',
    help: 'Exchanges the port’s transmit and receive pins, to save rewiring a plug. Not every board can do it.',
  },
  feature_RX_PPM: {
    label: 'Receiver with a PPM wire',
    term: 'PPM receiver',
    help: 'For an older receiver that sends all channels as one pulse train. It is slower than a serial receiver and has no telemetry. Many boards lack it.',
  },
  feature_RX_PARALLEL_PWM: {
    label: 'Receiver with a wire per channel',
    term: 'parallel PWM receiver',
    help: 'For a receiver with a separate servo lead for each channel. Few boards have the inputs for it.',
  },
  feature_RX_MSP: {
    label: 'Sticks from a computer link',
    term: 'MSP receiver',
    help: 'Takes the channels from a device on a configurator port instead of a receiver. Leave it off to fly with a radio.',
  },
  feature_RX_SPI: {
    label: 'Receiver built into the board',
    term: 'SPI receiver',
    help: 'Uses a radio chip on the controller itself. Leave it off unless your board has one.',
  },
  map_A: {
    label: 'Channel that carries aileron',
    term: 'channel map roll',
    help: 'The receiver channel that rolls the model. Move the aileron stick: only its bar should move, and upwards for right.',
  },
  map_E: {
    label: 'Channel that carries elevator',
    term: 'channel map pitch',
    help: 'The receiver channel that tips the nose. Pushing the stick forwards should raise its value; reverse it on the radio if not.',
  },
  map_R: {
    label: 'Channel that carries rudder',
    term: 'channel map yaw',
    help: 'The receiver channel that turns the tail. Right rudder should raise its value.',
  },
  map_C: {
    label: 'Channel that carries collective',
    term: 'channel map collective',
    help: 'The receiver channel for blade pitch. Send it as a straight line from the radio, and set the angles in Rates.',
  },
  map_T: {
    label: 'Channel that carries throttle',
    term: 'channel map throttle',
    help: 'The receiver channel that runs the motor. Check it with the motor unplugged: throttle hold must take it to its lowest value.',
  },
  map_1: {
    label: 'Channel that carries AUX 1',
    term: 'channel map AUX1',
    help: 'The receiver channel used as AUX 1, usually the arm switch. ExpressLRS sends that on channel 5.',
  },
  map_2: {
    label: 'Channel that carries AUX 2',
    term: 'channel map AUX2',
    help: 'The receiver channel used as AUX 2. Switches and adjustments on AUX 2 move with it.',
  },
  map_3: {
    label: 'Channel that carries AUX 3',
    term: 'channel map AUX3',
    help: 'The receiver channel used as AUX 3. Channels above the eighth keep their order.',
  },
  rc_center: {
    label: 'Stick centre',
    term: 'RC center',
    help: 'The channel value of a centred stick: 1500 µs on most radios and 1520 µs on some. If it is wrong, the model turns slowly with your hands off.',
    lowEnd: 'Lower',
    highEnd: 'Higher',
  },
  rc_deflection: {
    label: 'Stick travel',
    term: 'RC deflection',
    help: 'The channel change from centre to full stick. Lower it if the sticks never reach 100%; raise it if they get there early.',
    lowEnd: 'Shorter',
    highEnd: 'Longer',
  },
  deadband: {
    label: 'Stick movement ignored at centre',
    term: 'deadband',
    alias: 'dead zone',
    help: 'Aileron and elevator movement this small counts as centred. Raise it if worn sticks make the model creep; too much makes a hover feel numb.',
    lowEnd: 'None',
    highEnd: 'More',
  },
  yaw_deadband: {
    label: 'Rudder ignored at centre',
    term: 'yaw deadband',
    help: 'Rudder movement this small counts as centred. Raise it if the tail creeps, or if you catch the rudder while working the collective.',
    lowEnd: 'None',
    highEnd: 'More',
  },
  rc_min_throttle: {
    label: 'Channel value for no throttle',
    term: 'RC min throttle',
    help: 'The throttle channel value that counts as 0%. Throttle hold must be at least 10 µs below it, or the model will not arm. On firmware 2.3 and later, 0 works it out from the stick travel.',
    valueNames: { 0: 'Automatic' },
  },
  rc_max_throttle: {
    label: 'Channel value for full throttle',
    term: 'RC max throttle',
    help: 'The throttle channel value that counts as 100%. If your radio cannot reach it, neither can the head speed. On firmware 2.3 and later, 0 works it out from the stick travel.',
    valueNames: { 0: 'Automatic' },
  },
  rc_arm_throttle: {
    label: 'Highest throttle for arming',
    term: 'RC arm throttle',
    help: 'The model arms only with the throttle channel below this. Put it a little above your throttle hold value, and below the value for no throttle.',
    lowEnd: 'Lower',
    highEnd: 'Higher',
  },
  rssi_channel: {
    label: 'Channel with signal strength',
    term: 'RSSI channel',
    help: 'For a receiver that reports its signal strength on a channel; 0 is none. CRSF and FrSky’s two-way links report it by themselves.',
    valueNames: { 0: 'None' },
  },
  feature_RSSI_ADC: {
    label: 'Signal strength from a wire',
    term: 'analogue RSSI',
    help: 'Reads signal strength as a voltage from the receiver. Use it only if that wire is connected.',
  },
  rssi_scale: {
    label: 'Signal strength scale',
    term: 'RSSI scale',
    help: 'Scales the signal strength reading. Raise it if it stays short of 100% with the radio close by.',
    lowEnd: 'Lower',
    highEnd: 'Higher',
  },
  rssi_offset: {
    label: 'Signal strength shift',
    term: 'RSSI offset',
    help: 'Shifts the signal strength reading. Lower it if it does not fall to 0% with the radio off.',
    lowEnd: 'Lower',
    highEnd: 'Higher',
  },
  rssi_invert: {
    label: 'Reverse signal strength',
    term: 'RSSI invert',
    help: 'Switch it on if the reading rises as the signal gets weaker.',
  },
} satisfies SettingTexts;
