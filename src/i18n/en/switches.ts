export const switches = {
  add: 'Add a switch',
  addArm: 'Add the arm switch',
  full: 'All 20 switches are in use',
  pickMode: 'What should it do?',
  prompt: 'Move the switch to “on”, and leave it there.',
  follows: 'On whenever {{name}} is on',
  positions: { low: 'low position', middle: 'middle position', high: 'high position' },
  bankSwitchHint: 'Set it up in Adjustments',
  on: 'On',
  off: 'Off',
  noArm: {
    title: 'No arm switch',
    message: 'The motor cannot start until one switch is set to Arm.',
  },
  problems: {
    emptyRange: 'The range ends before it starts, so this switch is never on.',
    armAlwaysOn: 'The range covers every position, so you could not disarm. Narrow it.',
    linkedArm: 'Arm cannot follow another function. Give it a switch of its own.',
    rescueOverlapsArm: 'This overlaps the arm switch, so arming would start a rescue.',
  },
} as const;
