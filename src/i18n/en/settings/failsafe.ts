import type { SettingTexts } from './settingTexts';

export const failsafe = {
  failsafe_delay: {
    label: 'Wait before second stage',
    term: 'failsafe guard time',
    help: 'The wait before failsafe’s second stage, which Rotorflight has switched off, so it changes nothing in flight. After a lost signal the model stays armed, and each channel goes to its own signal-loss position.',
    lowEnd: 'Shorter',
    highEnd: 'Longer',
  },
  failsafe_switch_mode: {
    label: 'What the failsafe switch does',
    term: 'failsafe switch action',
    help: 'Stored but not used: whatever you choose, a failsafe switch only sends the sticks and throttle to their signal-loss positions. It never disarms, so do not rely on it as a kill switch.',
  },
  failsafe_procedure: {
    label: 'When the signal stays lost',
    term: 'failsafe procedure',
    help: 'Stored but not used: Rotorflight neither disarms nor lands when the signal stays lost. What stops the motor is the throttle channel’s signal-loss setting, so check that one.',
  },
  failsafe_throttle: {
    label: 'Throttle for a failsafe landing',
    term: 'failsafe throttle',
    help: 'Left over from multirotor firmware: the controller stores it but does not use it. The throttle after signal loss comes from that channel’s own failsafe setting.',
    lowEnd: 'Lower',
    highEnd: 'Higher',
  },
  failsafe_off_delay: {
    label: 'Levelling time before disarming',
    term: 'failsafe off delay',
    help: 'How long a failsafe landing would last before disarming. Rotorflight does not run that landing, so this changes nothing.',
    lowEnd: 'Shorter',
    highEnd: 'Longer',
  },
  failsafe_throttle_low_delay: {
    label: 'Treat as landed after',
    term: 'failsafe throttle low delay',
    help: 'How long the throttle would have to be cut for a lost signal to disarm straight away. It belongs to failsafe’s second stage, which Rotorflight does not run.',
    lowEnd: 'Shorter',
    highEnd: 'Longer',
  },
  rx_pulse_min: {
    label: 'Lowest believable channel value',
    term: 'RX pulse min',
    help: 'A stick or throttle channel below this counts as a lost signal. Lower it only if your radio’s extended travel sets off failsafe.',
    lowEnd: 'Lower',
    highEnd: 'Higher',
  },
  rx_pulse_max: {
    label: 'Highest believable channel value',
    term: 'RX pulse max',
    help: 'A stick or throttle channel above this counts as a lost signal. Raise it only if full stick sets off failsafe.',
    lowEnd: 'Lower',
    highEnd: 'Higher',
  },
  rxfail_row_mode: {
    label: '{{row}} on signal loss',
    term: 'channel fallback mode',
    alias: 'failsafe',
    help: 'What this channel does 0.3 s after the signal goes. Automatic centres a stick and cuts the throttle. Never hold the throttle, as the motor would keep running.',
  },
  rxfail_row_value: {
    label: '{{row}} failsafe position',
    term: 'channel fallback value',
    help: 'Where this channel goes when it is set to a fixed position. A rescue channel can be sent to its on position; a throttle value must stop the motor.',
    lowEnd: 'Low',
    highEnd: 'High',
  },
} satisfies SettingTexts;
