export const restore = {
  title: 'Restore',
  sources: { finish: 'Finish the restore', rollBack: 'Roll back the restore' },
  reading: 'Reading the helicopter',
  readingDetail: 'Nothing is changed yet',
  writing: 'Restoring',
  restarting: 'Restarting the flight controller',
  writingDetail: 'Keep the battery in and the phone close',
  stages: {
    read: 'Read the present setup',
    choose: 'Choose what to restore',
    write: 'Write and verify',
  },
  stayHere: 'Wait for the restore to finish',
  leftOut: 'Left out',
  differences: 'Differences',
  selectAll: 'Select all',
  selectNone: 'Select none',
  outdated: 'The helicopter may have changed since this comparison.',
  readAgain: 'Read again',
  noDifferences: {
    title: 'Nothing to restore',
    message: 'The helicopter already holds every value that can be restored.',
  },
  otherHelicopter: {
    title: 'Not from this flight controller',
    message:
      'Only the tuning is offered. Head speed, servos, mixer, orientation, ports and calibration stay as they are.',
  },
  replacement: {
    title: 'Same helicopter, new controller',
    hint: 'Also restores servos, mixer, orientation, ports and calibration',
    warningTitle: 'Check it on the bench before you fly',
    warning:
      'Blades off: calibrate the level, then check the direction of every control and of the gyro. A reversed axis crashes at lift-off.',
  },
  notes: {
    ratesConverted:
      'Firmware 2.2 has no Rotorflight rates. They become the nearest Actual rates, with the same full-stick speeds.',
    governorRedesigned:
      'The governor differs between firmware 2.2 and 2.3. Check its mode, the magnet count and the head speed with the blades off.',
  },
  cli: {
    title: 'Command-line settings',
    term: 'command line',
    commands: 'Commands',
    include: 'Compare the command-line settings too',
    includeHint: 'Restarts the flight controller',
    confirmTitle: 'Restart the flight controller?',
    confirmMessage:
      'Reading the command-line settings restarts it. The servos can move as it does, so keep your hands clear of the head and tail.',
    confirm: 'Read and restart',
  },
  confirm: {
    title_one: 'Restore {{count}} value?',
    title_other: 'Restore {{count}} values?',
    message: 'The present setup is backed up first, so you can go back to it.',
    recoveryMessage: 'The backup from before the first attempt stays in Backups.',
    action: 'Restore now',
  },
  result: {
    restored: 'Restored and verified',
    partial: 'Restored, except for some values',
    failed: 'Nothing was restored',
    count: '{{restoredCount}} of {{count}} verified',
    restoredSection: 'What changed',
    refusedCommands: 'Not accepted by the command line',
    done: 'Done',
    later: 'Decide later',
  },
  skipped: {
    title: 'Stays as it is',
    count_one: '{{count}} setting',
    count_other: '{{count}} settings',
    rareCount: '{{count}} rare settings that have no page here',
    showNames: 'Show their firmware names',
    inBanks_one: '{{name}} (bank {{banks}})',
    inBanks_other: '{{name}} (banks {{banks}})',
  },
  reasons: {
    leftOut: { title: 'Left out by you', detail: 'You unticked their group.' },
    otherHelicopter: {
      title: 'Belongs to this helicopter',
      detail: 'Another helicopter’s values could reverse a control or overspeed the blades.',
    },
    boardSpecific: {
      title: 'Belongs to this board',
      detail: 'These describe the board’s own sensors and pins, so they fit no other board.',
    },
    link: {
      title: 'Protects the connection',
      detail: 'Changing these would cut the link between the flight controller and this phone.',
    },
    invalidPorts: {
      title: 'Ports would conflict',
      detail: 'With the link’s port kept, the firmware would reject these and reset every port.',
    },
    emptyTelemetry: {
      title: 'Telemetry needs a sensor',
      detail: 'The backup has no sensors, and the receiver does not accept an empty list.',
    },
    flightCounter: {
      title: 'Flight counters',
      detail: 'They keep counting instead of going back in time.',
    },
    incompleteRates: {
      title: 'Incomplete rates',
      detail: 'The backup lacks some of the numbers that its rates type needs.',
    },
    meaningChanged: {
      title: 'Means something else on this firmware',
      detail: 'The name is the same, but the old value has no equivalent.',
    },
    unsupportedValue: {
      title: 'Value not available',
      detail: 'This firmware does not offer the backup’s value, or it is outside the limits.',
    },
    unknownKey: { title: 'Unknown on this firmware', detail: 'This firmware has no such setting.' },
    notOnController: {
      title: 'Not on this flight controller',
      detail: 'It has fewer servos, ports, channels or banks than the backup.',
    },
    needsCli: {
      title: 'Only over USB',
      detail:
        'These are read and restored only with a USB cable between the receiver or dongle and the flight controller.',
    },
    commandTooLong: {
      title: 'Too long for the board',
      detail:
        'The board passes on at most 160 characters. Paste these from the exported text in the Configurator.',
    },
    boardDefault: {
      title: 'Left to the board’s default',
      detail: 'The file does not name these, and each board has its own default for them.',
    },
  },
} as const;
