export const vibration = {
  title: 'Vibration',
  steadyAt: 'steady at {{rpm}} rpm',
  headSpeed: 'Head speed',
  rpm: '{{rpm}} rpm',
  otherModel: 'This log was recorded by “{{name}}”. Its advice may not fit this helicopter.',
  chart: {
    label: '{{axis}} vibration by frequency, before and after the filters',
    raw: 'Before filters',
    filtered: 'After filters',
    amplitudeUnit: '°/s',
    frequencyUnit: 'Hz',
    waitingTitle: 'No spectrum yet',
    waiting: 'It appears once a few seconds of steady flight are downloaded.',
  },
  peaks: {
    count_one: '{{count}} peak',
    count_other: '{{count}} peaks',
    sources: {
      main: 'Main rotor',
      tail: 'Tail rotor',
      motor: 'Motor',
      frame: 'Frame',
      unknown: 'Unknown source',
    },
    harmonics: {
      main: 'Main ×{{harmonic}}',
      tail: 'Tail ×{{harmonic}}',
      motor: 'Motor ×{{harmonic}}',
    },
    alias: '{{name}} (alias)',
    withFrequency: '{{name}}, {{frequency}} Hz',
    frequency: '{{frequency}} Hz',
    aliasFrequency: '{{frequency}} Hz, really {{trueFrequency}} Hz',
    amplitude: '{{amplitude}} °/s',
    amplitudes: '{{raw}} → {{filtered}} °/s',
    /** The subject of a sentence. */
    subjects: {
      main: 'Main rotor vibration at {{frequency}} Hz',
      tail: 'Tail rotor vibration at {{frequency}} Hz',
      motor: 'Motor vibration at {{frequency}} Hz',
      frame: 'Frame vibration at {{frequency}} Hz',
      unknown: 'Vibration at {{frequency}} Hz',
    },
  },
  titles: {
    suggestion: 'Suggested change',
    applied: 'Change applied',
    withheld: 'Worth a look',
    insufficientData: 'Not enough data for a verdict',
    settingsChanged: 'The filters have changed since',
    mechanical: 'Fix the mechanics first',
    checkGearRatios: 'Check the gear ratios',
    unexplainedPeak: 'One more flight will tell',
    noChange: 'No change needed',
  },
  insufficientData: {
    gyro: 'This log lacks the gyro signal from before or after the filters. Record both, with the head speed, at 1 kHz, and hover for a minute.',
    headSpeed:
      'This log has no head speed, so its peaks can’t be named. Set up an RPM source, record it, and hover for a minute.',
    steadyFlight:
      'A verdict needs about 11 seconds at one steady head speed, and none were found. Hover for a minute and look again.',
    logRate:
      'This log was recorded too slowly to show the rotor’s vibration. Record at 1 kHz and hover for a minute.',
  },
  settingsChanged:
    'This flight used other filter settings than the controller has now. Fly again for advice on the present ones.',
  mechanical: {
    finding:
      '{{subject}} reaches {{raw}} °/s on {{axis}}. That is too strong to filter: it wears the helicopter out.',
    main: 'Check blade balance, tracking and the shafts.',
    tail: 'Check the tail blades, tail shaft and belt.',
    motor: 'Check the motor bearings and the gear mesh.',
    frame: 'Check the skids, fin, boom and belt.',
    unknown: 'Look for loose parts, worn bearings and a loose flight controller.',
  },
  checkGearRatios: {
    notchMissesLine: '{{subject}} gets past the notch that should remove it.',
    tailLineAbsent:
      '{{subject}} gets past the filters, and there is none where the tail rotor should be.',
    mainOrdersShifted: '{{subject}} looks like the main rotor, but doesn’t match the head speed.',
    advice:
      'It measures {{order}} × the head speed. Check the gear ratios and the motor’s pole count.',
  },
  enableRpmFilter:
    '{{subject}} is getting past the filters on {{axis}}. The RPM filter follows the rotors and should remove most of it.',
  lowerNotchMinimum:
    '{{subject}} is getting past on {{axis}}, because the RPM filter fades out at this low head speed. A lower limit keeps it working.',
  raisePreset:
    '{{subject}} is getting past the filters on {{axis}}. A stronger RPM filter should remove most of it.',
  frameResonance:
    '{{subject}} stays the same at two head speeds, so a part is resonating. Inspect the skids, fin, boom and belt first. If all is sound, a fixed notch can remove it.',
  enableDynamicNotch:
    '{{subject}} is getting past the filters on {{axis}}, and matches no rotor or motor. The dynamic notch can find and remove it.',
  lowerLowPass:
    'No single peak gets through, but {{noise}} °/s of general noise does. A slightly lower low-pass filter should calm it.',
  unexplainedPeak:
    '{{subject}} is getting past the filters on {{axis}}, and no safe change fits it. Hover at a second head speed in your next flight, to show whether it follows the rotor.',
  noChange: 'The filters remove every peak in this flight. Leave them as they are.',
  withheld: {
    noFastRpmSource:
      'It needs an RPM sensor or bidirectional DShot first. With ESC telemetry alone, the model would refuse to arm.',
    customNotchTable:
      'You use custom notches, which a preset would overwrite. Add a notch on the Filters page instead.',
    logRateTooLow:
      'This log is too slow to be sure of the frequency. Record at 1 kHz and fly again.',
    loopRateTooLow: 'The dynamic notch needs a PID loop of 1 kHz or more, so no change is offered.',
    frequencyOutOfRange: 'The peak is outside this filter’s safe range, so no change is offered.',
    noFreeNotch: 'Both fixed notches are in use, so no change is offered.',
    notchTooWide: 'The dynamic notch is set wider than is safe, so no change is offered.',
    dynamicLowPass: 'Your low-pass filter is dynamic, so no change is offered.',
    atLimit: 'That filter is already at its safe limit, so look for the cause in the mechanics.',
    settingsUnknown: 'The present filter settings are unknown, so no change is offered.',
  },
  trackingNote: 'The main rotor shakes more than usual. Check blade tracking and balance.',
  links: {
    motor: 'Open gear ratios',
    filters: 'Open Filters',
    blackbox: 'Open recording settings',
  },
  suggestion: {
    limits: 'Within the safe limits, {{min}} to {{max}}',
    replacesCustomNotches: 'This replaces your custom notches. Undo brings them back.',
    inspected: 'I have inspected the frame',
    inspectFirst: 'Confirm your inspection above first',
    apply: 'Apply',
    reject: 'Not now',
    undo: 'Undo',
    reconsider: 'Reconsider',
    applied: 'Applied and verified',
    appliedMessage:
      'The chart shows the flight before this change. Your next flight will show its effect.',
    appliedStatus: 'Fly again to check it',
    undone: 'Undone and verified',
    undoneNote: 'You applied this earlier and took it back.',
    rejectedStatus: 'Left as it is',
    needsConnection: 'Connect to apply',
    checkFailed: 'Couldn’t read the present filters',
  },
} as const;
