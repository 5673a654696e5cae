export const session = {
  firmware: 'Firmware {{version}}',
  roles: { receiver: 'Receiver', dongle: 'Bench dongle', simInterface: 'Simulator interface' },
  states: {
    connected: 'Connected',
    reconnecting: 'Reconnecting',
    disconnected: 'Disconnected',
    review: 'Not connected',
  },
  armedOffline: 'Bluetooth is off in flight, until you disarm.',
  reconnecting: 'Reconnecting…',
  mayBeArmed: 'If you armed, Bluetooth is off until you disarm. Unsaved changes are kept.',
  editsKept: 'Your unsaved changes are kept.',
  checkingArmed: 'Checking that the model is disarmed…',
  review: 'Review — read-only',
  reviewReadAt: 'Last read {{moment}}',
  reviewUnread: 'No settings have been read yet. Connect to read them.',
  dismissWarning: 'I have done this',
  archivedEdits: {
    title: 'Unsaved edits moved to Backups',
    message:
      'The firmware or a related setting has changed. Restore “Unsaved edits” to check and apply them.',
  },
  interruptedSave: {
    title: 'A save was interrupted',
    message_one: '{{activeCount}} of {{count}} change confirmed active.',
    message_other: '{{activeCount}} of {{count}} changes confirmed active.',
    details: 'Details',
    stored: 'Active and stored',
    active: 'Active, but maybe not stored',
    unknown: 'Unknown: open the bank to check',
    inactive: 'Not changed',
  },
} as const;
