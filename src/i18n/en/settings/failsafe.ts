import type { SettingTexts } from './settingTexts';

export const failsafe = {
  failsafe_delay: {
    label: 'Wait before full failsafe',
    term: 'failsafe guard time',
    help: 'How long the signal must stay lost before the model gives up and disarms. Until then the channels use their signal-loss positions, and you regain control at once if it returns.',
    lowEnd: 'Shorter',
    highEnd: 'Longer',
  },
  failsafe_switch_mode: {
    label: 'What the failsafe switch does',
    term: 'failsafe switch action',
    help: 'A switch set to test failsafe can act like a lost signal, skip the wait, or disarm at once. Try it only with the blades off.',
  },
  failsafe_procedure: {
    label: 'When the signal stays lost',
    term: 'failsafe procedure',
    help: 'What happens after the wait. Disarming at once is the safe choice for a helicopter: the controller cannot land it, and a driven rotor does far more harm.',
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
    help: 'How long the model stays armed and self-levels when failsafe is set to level first. It is unused when failsafe disarms at once.',
    lowEnd: 'Shorter',
    highEnd: 'Longer',
  },
  failsafe_throttle_low_delay: {
    label: 'Treat as landed after',
    term: 'failsafe throttle low delay',
    help: 'If the throttle has been cut this long when the signal is lost, the model just disarms, whatever the procedure.',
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
    help: 'What this channel does 0.3 s after the signal goes. Automatic centres a stick and cuts the throttle. Never hold the throttle, as the motor would keep running.',
  },
  rxfail_row_value: {
    label: '{{row}} signal-loss position',
    term: 'channel fallback value',
    help: 'Where this channel goes when it is set to a fixed position. A rescue channel can be sent to its on position; a throttle value must stop the motor.',
    lowEnd: 'Low',
    highEnd: 'High',
  },
} satisfies SettingTexts;
