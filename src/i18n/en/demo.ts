export const demo = {
  title: 'Demos',
  introduction:
    'Try every page on a simulated helicopter. You need no hardware, and nothing is kept when you leave.',
  name: '{{role}} demo',
  descriptions: {
    receiver: 'At the field: tune a flying helicopter through the receiver that it carries.',
    dongle: 'On the bench: set up a helicopter that flies on any radio, through a plug-in board.',
    simInterface: 'At the PC: watch your sticks while the board drives a flight simulator.',
  },
  controlsHint: 'In a demo, this button works the transmitter: arm, switch banks or drop the link.',
  controls: {
    title: 'Demo controls',
    subtitle: 'Work the simulated transmitter and helicopter',
    transmitter: 'Transmitter',
    armSwitch: 'Arm switch',
    armSwitchHint: 'Locks every setting while armed',
    bankSwitch: 'Bank switch',
    bankPosition: 'Bank switch position {{position}}',
    inRange: 'In Bluetooth range',
    inRangeHint: 'Switch off to drop the link',
    firmware: 'Rotorflight version',
    emptyController: 'Empty controller',
    emptyControllerHint: 'Factory settings, ready for the wizard',
  },
} as const;
