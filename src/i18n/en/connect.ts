export const connect = {
  title: 'Connect',
  backLabel: 'Models',
  connecting: 'Connecting…',
  failed: 'Could not connect',
  steps: {
    bluetooth: 'Open the Bluetooth link',
    device: 'Read the board’s role',
    controller: 'Read firmware and armed state',
  },
  armed: 'The model is armed. Disarm it, then try again.',
  updateRotorflight:
    'Update the flight controller with the Rotorflight Configurator, then try again.',
  otherOptions: 'Other things to try',
  wake: {
    title: 'Wake a new flight controller',
    hint: 'For one that has never been set up',
    confirmTitle: 'Wake the flight controller?',
    confirmMessage:
      'This switches on its receiver input and telemetry, switches off every other feature, and restarts it. Servos can move. Use it only on a new controller, with the motor unplugged and the transmitter off.',
    confirm: 'Wake it',
  },
  boardOnly: {
    title: 'Connect to the board only',
    hint: 'To update its firmware',
  },
} as const;
