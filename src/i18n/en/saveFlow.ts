export const saveFlow = {
  confirmations: {
    motor: {
      title: 'Unplug the motor first',
      message:
        'This changes the signal sent to the ESC, and a wrong value can start the motor. Unplug the motor, or take the blades off.',
      confirm: 'The motor is unplugged',
      cancel: 'Cancel',
    },
    servos: {
      title: 'Unplug the servos first',
      message:
        'This changes the pulses sent to the servos. The wrong kind can drive a servo into its stop or burn it out. Check the values against the servo’s data sheet before you plug it in again.',
      confirm: 'The servos are unplugged',
      cancel: 'Cancel',
    },
    restartIncluded: {
      title: 'This needs a restart',
      message:
        'The flight controller will restart. The servos can move as it does, so keep your hands clear of the head and tail.',
      confirm: 'Save and restart',
      cancel: 'Cancel',
    },
    restart: {
      title: 'Restart the flight controller?',
      message:
        'The saved changes take effect after a restart. The servos can move as it restarts, so keep your hands clear of the head and tail.',
      confirm: 'Restart now',
      cancel: 'Later',
    },
    restartToDiscard: {
      title: 'Restart to undo it?',
      message:
        'A restart discards the value that may have reached another bank. The servos can move as it restarts, so keep your hands clear of the head and tail.',
      confirm: 'Restart now',
      cancel: 'Later',
    },
  },
  stayConnected: 'Still saving. Stay connected until it has finished.',
  verified: 'Saved and verified',
  restartVerified: 'Restarted and verified',
  restartPending: 'Saved changes take effect after a restart',
  restart: 'Restart',
  result: {
    verified: 'Saved, with other changes',
    partial: 'Only partly saved',
    failed: 'Not saved',
    mismatch: 'The read-back differs',
    unconfirmed: 'Save not confirmed',
    restartFailed: 'Restart not verified',
    verifiedCount: '{{verifiedCount}} of {{count}} verified',
    mismatches: 'Not accepted',
    mismatchesDescription: 'The helicopter holds a different value from the one you asked for.',
    requested: 'You asked for {{value}}',
    actual: 'It holds {{value}}',
    unconfirmedChanges: 'Not confirmed',
    unconfirmedDescription: 'These may not be stored. Try again when the helicopter is ready.',
    otherChanges: 'Also changed',
    otherChangesDescription: 'The firmware adjusted these to fit your changes.',
    done: 'Done',
  },
} as const;
