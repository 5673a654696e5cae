/** `name` says what a rule checks; `title` and `detail` describe its finding. */
const rules = {
  override: {
    name: 'No servo or swashplate hold is left on',
    title: 'A servo or the swashplate is being held',
    detail: 'Firmware 2.3 will not arm. Firmware 2.2 arms, and the swashplate jumps. Release it.',
  },
  narrowBandTravel: {
    name: 'Narrow-band servos have narrow-band travel',
    title: 'Servo {{servoNumber}} would be driven into its stop',
    detail: 'It has a 760 µs centre with the travel of a standard servo. Choose its servo type.',
  },
  servoType: {
    name: 'Servo centre and rate match the data sheet',
    title: 'Servo {{servoNumber}} could burn out',
    detail: 'Its centre or rate does not suit its type. Unplug it and choose its servo type again.',
  },
  swashCalibration: {
    name: 'The swashplate is calibrated',
    title: 'The blades get about a quarter of their pitch',
    detail: 'The swashplate still has its factory calibration. Calibrate it with a pitch gauge.',
  },
  levelCalibration: {
    name: 'Level is calibrated',
    title: 'It will not arm until level is calibrated',
    detail: 'Stand it still with the main shaft vertical, and calibrate in Orientation.',
  },
  servoRate: {
    name: 'Servo rates can be kept',
    title: 'Servo {{servoNumber}} would run slower than set',
    detail:
      'At start-up, servos that share a timer all get the lowest rate, and no rate can outrun its longest pulse.',
  },
  geometryFlags: {
    name: 'Swashplate servos share one geometry setting',
    title: 'The swashplate tilts as the collective moves',
    detail: 'Geometry correction is off for servo {{servoNumber}}. Use it on all three or on none.',
  },
  stickCollective: {
    name: 'Full collective is within its limit',
    title: 'Full collective is clipped in {{banks}}',
    detail: 'The end of the stick does nothing. Ask for less pitch, or widen the travel limit.',
  },
  rescueCollective: {
    name: 'Rescue collective is within its limit',
    title: 'Rescue gets less pitch than it asks for in {{banks}}',
    detail: 'The collective limit clips it, so it pulls up more weakly than you set.',
  },
  totalLimitOff: {
    name: 'A total pitch limit is set',
    title: 'The links can bind at full pitch and cyclic',
    detail: 'Nothing limits the two together. Set the total just short of where they bind.',
  },
  totalLimitLow: {
    name: 'The total pitch limit leaves room for cyclic',
    title: 'No cyclic is left at full collective',
    detail: 'The total pitch limit is not above the collective limit. Raise it.',
  },
  throttleFailsafe: {
    name: 'The motor stops on signal loss',
    title: 'The motor keeps running if the signal is lost',
    detail: 'The throttle failsafe holds or sets a running throttle. Set it to automatic.',
  },
  armSwitch: {
    name: 'There is an arm switch',
    title: 'It will never arm without an arm switch',
    detail: 'Give arming a switch position in Switches.',
  },
  armRange: {
    name: 'The arm switch can disarm',
    title: 'You could not disarm',
    detail: 'The arm range covers every position of its switch. Narrow it to one.',
  },
  rescueOverlap: {
    name: 'Arming and rescue use different positions',
    title: 'Arming also switches rescue on',
    detail: 'Firmware 2.3 refuses to arm, and 2.2 starts a rescue. Move one of the two ranges.',
  },
  throttleHold: {
    name: 'Throttle hold is below the stop line',
    title: 'It will not arm at this throttle',
    detail: 'If throttle hold is on now, lower its value on the radio or raise the stop line.',
  },
  rescueOff: {
    name: 'The rescue switch works in every bank',
    title: 'Rescue does nothing in {{banks}}',
    detail: 'It has a switch, but rescue is off there.',
  },
  rescueSwitch: {
    name: 'Rescue has a switch if it is on',
    title: 'Rescue is on, but has no switch',
    detail: 'You could not call it in flight. Give it a switch position in Switches.',
  },
  loggingSwitch: {
    name: 'Recording has the switch that it needs',
    title: 'No flight is recorded',
    detail: 'Recording waits for a switch that is not assigned. Record whenever armed instead.',
  },
  governorRpmSource: {
    name: 'The governor has a rotor speed signal',
    title: 'It will not arm: the governor has no speed signal',
    detail:
      'It needs an RPM wire or bidirectional DShot, and the motor’s magnet count. ESC telemetry is too slow.',
  },
  rpmFilterSource: {
    name: 'The RPM filter has a rotor speed signal',
    title: 'It will not arm: the RPM filter has no speed signal',
    detail:
      'It needs an RPM wire or bidirectional DShot, and the motor’s magnet count. Otherwise switch it off.',
  },
  governorVoltageSource: {
    name: 'The governor has a voltage reading if it needs one',
    title: 'It will not arm: the governor has no voltage reading',
    detail: 'This governor mode needs the battery voltage. Choose a source, or another mode.',
  },
  governorFeature: {
    name: 'The governor is on if it has a mode',
    title: 'The rotor would start without a soft spool-up',
    detail: 'A governor mode is chosen, but the governor itself is switched off.',
  },
  headSpeed: {
    name: 'Every bank has a head speed',
    title: 'Head speed collapses in {{banks}}',
    detail: 'It is still the factory 1,000 rpm there, while other banks are set.',
  },
  tailMotorPin: {
    name: 'A tail motor has an output',
    title: 'The tail would have no thrust',
    detail: 'The tail is set to a motor, but the board has no pin assigned to a second motor.',
  },
  motorStopPulse: {
    name: 'The motor-off signal is below the running range',
    title: 'The motor could run while disarmed',
    detail: 'The motor-off signal is not below the lowest running throttle. Lower it.',
  },
  motorOverride: {
    name: 'No motor test is left running',
    title: 'A motor test from another tool is still running',
    detail: 'Firmware 2.2 never ends it by itself. Stand clear and unplug the battery.',
  },
  gearRatioUnset: {
    name: 'Gear ratios are entered',
    title: 'Rotor speed reads wrong if it has gears',
    detail:
      'A ratio is still 1:1, which also misplaces the RPM filter. Ignore this on direct drive.',
  },
  gearRatioOrder: {
    name: 'Gear ratios are the right way round',
    title: 'Rotor speed reads wrong',
    detail: 'A ratio has its larger tooth count first, which also misplaces the RPM filter.',
  },
  tailAssist: {
    name: 'Tail assist has a governor',
    title: 'Tail assist has no effect in {{banks}}',
    detail: 'It works through the governor, which is off.',
  },
  lowPassCutoff: {
    name: 'Low-pass filters are at 60 Hz or more',
    title: 'A low-pass filter can make it oscillate',
    detail: 'Below 60 Hz it delays every correction. Raise the cutoff.',
  },
  notchWidth: {
    name: 'Notches have a Q of 2.0 or more',
    title: 'A wide notch can make it oscillate',
    detail: 'Below a Q of 2.0 it delays every correction. Raise the Q.',
  },
  rpmNotchMinimum: {
    name: 'The RPM filter reaches the lowest head speed',
    title: 'Rotor vibration reaches the servos in {{banks}}',
    detail: 'The rotor turns more slowly than the RPM filter’s lowest frequency. Lower it.',
  },
  dynamicNotchMaximum: {
    name: 'Dynamic notches suit the loop rate',
    title: 'Vibration can reach the servos',
    detail: 'At a 1 kHz loop the dynamic notches work only up to 250 Hz. Lower their maximum.',
  },
  restoredRatesType: {
    title: 'The rates would be misread',
    detail: 'The backup is from firmware 2.2 and names no rates type: 270 °/s could become 85.',
  },
  restoredGovernor: {
    title: 'The governor may behave differently',
    detail:
      'Its modes changed after firmware 2.2. Check the mode, magnet count and head speed with the blades off.',
  },
  restoredMechanics: {
    title: 'A control or the gyro may be reversed',
    detail:
      'These servo, mixer or orientation values come from another flight controller. Check every direction before you fly.',
  },
} as const;

export const setupCheck = {
  title: 'Setup check',
  rules,
  banks_one: 'bank {{numbers}}',
  banks_other: 'banks {{numbers}}',
  levels: { stop: 'Stop', warn: 'Warning' },
  card: {
    findings_one: 'Setup check: {{count}} thing to look at',
    findings_other: 'Setup check: {{count}} things to look at',
    clear: 'Setup check: no findings',
    reading: 'Setup check: running',
    unread: 'Setup check: incomplete',
    counts: '{{passedCount}} passed · {{uncheckedCount}} not checked',
  },
  verdicts: {
    stop: { title: 'Do not fly yet', message: 'Fix everything marked Stop first.' },
    warn: { title: 'Worth a look', message: 'None of these stops it from flying.' },
    clear: {
      title: 'Nothing found',
      message: 'This checks the settings. Check the controls yourself before each flight.',
    },
    reading: { title: 'Checking', message: 'The settings are being read from the helicopter.' },
    unread: { title: 'Not fully checked', message: 'Some settings have not been read yet.' },
  },
  wizard: { title: 'A new helicopter?', subtitle: 'The wizard sets it up step by step' },
  reading: 'Reading the helicopter…',
  checkAgain: 'Check again',
  unchecked: 'Not checked',
  passed: 'Passed',
  assumedBanks:
    'The bank switch has not been read, so the checks cover banks 1 to 3 and the active bank. Firmware 2.2 reports it only over USB.',
  missingData: {
    values: 'Not read yet',
    connection: 'Needs a connection',
    transmitter: 'Needs the transmitter on',
    dataSheet: 'The wizard checks this against your servo types',
    unreported: 'The helicopter does not report this',
  },
  missingInBanks: '{{reason}}: {{banks}}',
  confirmation: {
    title: 'This would make it unfit to fly',
    message: 'The setup check would say Stop after this change.',
    confirm: 'Save anyway',
    cancel: 'Go back',
  },
} as const;
