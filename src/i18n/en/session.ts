export const session = {
  firmware: 'Firmware {{version}}',
  roles: { receiver: 'Receiver', dongle: 'Bench dongle', simInterface: 'Simulator interface' },
  states: {
    connected: 'Connected',
    reconnecting: 'Reconnecting',
    disconnected: 'Disconnected',
    review: 'Not connected',
  },
  armedOffline: 'Bluetooth is off in flight, and comes back when you disarm.',
  reconnecting: 'Reconnecting…',
  editsKept: 'Your unsaved changes are kept.',
  checkingArmed: 'Checking that the model is disarmed…',
  review: 'Review — read-only',
  reviewReadAt: 'Last read {{moment}}. Connect to edit.',
  reviewUnread: 'No settings have been read yet. Connect to read them.',
  dismissWarning: 'I have done this',
} as const;
