/** The texts of the live displays and of the controls that several pages share. */
export const radio = {
  noValue: '—',
  pulse: '{{pulseUs}} µs',
  range: '{{startUs}}–{{endUs}} µs',
  rangeWithPulse: '{{ranges}}; now at {{pulse}}',
  receiverChannel: 'Channel {{number}}',
  positions: { low: 'Low', middle: 'Middle', high: 'High' },
  feed: {
    live: 'Live',
    noSignal: 'No signal — switch the transmitter on',
    waiting: 'Reading…',
    stopped: 'Live readings paused',
    failed: 'No reading',
  },
  finder: {
    channel: 'Channel',
    waiting: 'Move the switch',
    range: 'Chosen range',
    position: 'Switch position',
    caution: 'Keep throttle hold on: a switch that is already set up still does its job.',
    inUse: '{{channel}} already controls: {{names}}',
    confirm: 'Use this switch',
  },
  row: {
    remove: 'Remove {{name}}',
    removed: 'Removed when you save',
    keep: 'Keep {{name}}',
    selectSwitch: 'Choose switch',
    selectSwitchOf: 'Choose switch for {{name}}',
    details: 'Fine-tune',
    detailsOf: 'Fine-tune {{name}}',
    mismatch: 'The flight controller did not take this change. Check it and save again.',
  },
  attitude: {
    views: { roll: 'From behind', pitch: 'From the side', yaw: 'From above' },
    axes: { roll: 'Roll', pitch: 'Pitch', yaw: 'Heading' },
    level: 'Level',
    roll: { positive: 'Leaning right', negative: 'Leaning left' },
    pitch: { positive: 'Nose down', negative: 'Nose up' },
  },
  mounting: {
    nose: 'Nose',
    arrow: 'Arrow points',
    top: 'Top faces',
    angled: 'At an angle',
    description: 'Board with its arrow {{arrow}} and its top {{top}}',
    angles: 'Board at roll {{roll}}°, pitch {{pitch}}°, yaw {{yaw}}°',
    directions: {
      forward: 'Forwards',
      right: 'Right',
      backward: 'Backwards',
      left: 'Left',
      up: 'Up',
      down: 'Down',
    },
  },
  calibration: {
    start: 'Calibrate level',
    running: 'Keep it still…',
    confirmTitle: 'Is the main shaft vertical?',
    confirmMessage:
      'Rescue will take this position as level. Keep the helicopter still for a few seconds. The flight controller then resets both drift trims and stores all its settings.',
    confirm: 'Calibrate',
    done: 'Level calibrated and stored',
    blockers: {
      writeLock: 'Calibration needs the model connected and disarmed, with no save running.',
      unstoredWrites:
        'Calibrating would also store changes from a save that did not finish. Save again or cycle the power first.',
      alignmentPending:
        'Save the board’s mounting and restart the flight controller first, or level would be measured the wrong way round.',
    },
  },
} as const;
